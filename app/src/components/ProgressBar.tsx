import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. The figure itself belongs in a text beside the bar. */
  value: number;
  onInk?: boolean;
  color?: string;
}

export function ProgressBar({ value, onInk, color = colors.accent }: ProgressBarProps) {
  const percent = Math.min(Math.max(value || 0, 0), 1) * 100;
  return (
    <View
      aria-hidden
      style={[styles.bar, { backgroundColor: onInk ? colors.trackOnInk : colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
