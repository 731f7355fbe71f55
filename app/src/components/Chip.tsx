import { Children, isValidElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row, useIsWide } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { colors, radius, shadows, sizes, space, tones, type Tone } from '@/constants/theme';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Given for a choice, left out for an action. */
  selected?: boolean;
  /** One of several choices that can be on together. */
  multiple?: boolean;
  /** Floats over other content. */
  raised?: boolean;
  /** Reduces the horizontal padding, for a chip whose width a `ChipGrid` sets. */
  dense?: boolean;
  tone?: Tone;
  icon?: IconName;
  iconAfter?: IconName;
}

export function Chip({
  label,
  selected,
  multiple,
  raised,
  dense,
  tone,
  icon,
  iconAfter,
  style,
  ...rest
}: ChipProps) {
  const textTone = selected ? 'inverse' : tone;
  const choiceRole = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-label={label}
      aria-checked={selected}
      style={[styles.target, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Row
        gap={5}
        style={[
          styles.chip,
          tone && { backgroundColor: tones[tone].tint },
          raised && styles.raised,
          dense && styles.dense,
          selected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={15} tone={textTone} />}
        <Text variant="label" tone={textTone} numberOfLines={1}>
          {label}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={15} tone={textTone} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      // A mouse has no other way to scroll sideways.
      showsHorizontalScrollIndicator={useIsWide()}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGridProps extends ViewProps {
  columnCount: number;
}

/** Lays out chips in equal columns. A chip with a longer label takes the width that it needs. */
export function ChipGrid({ columnCount, children, ...rest }: ChipGridProps) {
  // Just under 100%, so that rounding never wraps the last column.
  const minWidth = `${99.9 / columnCount}%` as const;
  return (
    <Row wrap gap={0} style={styles.grid} {...rest}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((chip) => (
          <View key={chip.key} style={[styles.gridCell, { minWidth }]}>
            {chip}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  disabled: { opacity: 0.45 },
  chip: {
    minHeight: 36,
    minWidth: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.card,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dense: { paddingHorizontal: space.tight },
  raised: { backgroundColor: colors.page, boxShadow: shadows.floating },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.gutter,
    marginVertical: -space.tight,
  },
  grid: { marginHorizontal: -space.tight },
  gridCell: { maxWidth: '100%', paddingHorizontal: space.tight },
  rowContent: { gap: space.small, paddingHorizontal: space.gutter },
});
