import { StyleSheet, Text } from 'react-native';

import { colors, fonts, textColors } from '@/constants/theme';

interface WordmarkProps {
  size?: number;
  tone?: 'ink' | 'inverse';
}

export function Wordmark({ size = 26, tone = 'ink' }: WordmarkProps) {
  return (
    <Text
      role="img"
      aria-label="Kursiva"
      allowFontScaling={false}
      style={[styles.bold, { fontSize: size, lineHeight: size * 1.25, color: textColors[tone] }]}
    >
      kurs<Text style={styles.light}>iva</Text>
      <Text style={styles.stop}>.</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.display },
  light: { fontFamily: fonts.displayLight },
  stop: { color: colors.accent },
});
