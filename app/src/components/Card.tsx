import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

export interface CardProps {
  /** Makes the whole card one button. A card that holds buttons uses a bare `ListRow` instead. */
  onPress?: () => unknown;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, ...rest }: CardProps) {
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.card, style]} {...rest} />
  ) : (
    <View role={rest['aria-label'] ? 'group' : undefined} style={[styles.card, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
