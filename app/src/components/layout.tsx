import { Children, isValidElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { colors, sizes, space } from '@/constants/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.narrowBelow;
}

/** True on phones up to 384 points wide, and on wider ones with large text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.compactBelow;
}

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = space.gap, align, grow, style, ...rest }: StackProps) {
  return (
    <View
      style={[{ rowGap: gap, columnGap: gap, alignItems: align }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ align = 'center', justify, wrap, style, ...rest }: RowProps) {
  return (
    <Stack
      align={align}
      style={[styles.row, { justifyContent: justify }, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

interface ColumnsProps {
  /** Below this width a column moves to the next line. */
  least?: number;
  gap?: number;
  children: ReactNode;
}

/** Equal columns of fields, buttons or cards, which stack on small phones and with large text. */
export function Columns({ least = 140, gap = 10, children }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="stretch" gap={gap}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: least * fontScale }]}>
            {child}
          </View>
        ))}
    </Row>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.border },
});
