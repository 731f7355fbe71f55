import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, space, tones, type TextTone } from '@/constants/theme';

const FILLS = { soft: colors.card, primary: colors.ink, plain: colors.clear };

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof FILLS;
  tone?: TextTone;
  /** A count in the corner; zero shows nothing. */
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  tone,
  badge = 0,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={badge > 0 ? `${label} (${badge})` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: FILLS[variant] }, disabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone ?? (variant === 'primary' ? 'inverse' : 'ink')} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" tone="inverse" allowFontScaling={false}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.tight,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.danger.text,
  },
});
