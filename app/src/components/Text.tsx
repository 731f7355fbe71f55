import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { textColors, typography, type TextTone, type TextVariant } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Equal-width figures, for sums and times. */
  tabular?: boolean;
  /** Takes the rest of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  align,
  tabular,
  grow,
  style,
  ...rest
}: TextProps) {
  const face = typography[variant];
  return (
    <NativeText
      // Titles are large already; reading text follows the system's size much further.
      maxFontSizeMultiplier={face.fontSize >= typography.heading.fontSize ? 1.3 : 2}
      style={[
        face,
        { color: textColors[tone], textAlign: align },
        tabular && styles.tabular,
        grow ? styles.grow : styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
  wrap: { flexShrink: 1 },
});
