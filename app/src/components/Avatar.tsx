import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';

/** The first letters of the first and last word, in Turkish capitals: `ipek ışık` gives `İI`. */
function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .replace(/i/g, 'İ')
    .toUpperCase();
}

interface AvatarProps {
  name?: string;
  /** Shown in place of initials, for a group or a thing. */
  icon?: IconName;
  size?: number;
}

export function Avatar({ name = '', icon, size = 42 }: AvatarProps) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      {icon ? (
        <Icon name={icon} size={size * 0.46} tone="inverse" />
      ) : (
        <Text
          variant="strong"
          tone="inverse"
          allowFontScaling={false}
          style={{ fontSize: size / 3, lineHeight: size / 2 }}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ink },
});
