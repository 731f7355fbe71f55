import { use } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BannerReasonsContext } from '@/components/BannerReasonsContext';
import { Icon, type IconName } from '@/components/Icon';
import { useIsCompact } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, sizes, space, textColors, tones } from '@/constants/theme';

const LOOKS = {
  primary: { fill: colors.ink, edge: colors.ink, tone: 'inverse' },
  secondary: { fill: colors.page, edge: colors.border, tone: 'ink' },
  accent: { fill: colors.accent, edge: colors.accent, tone: 'ink' },
  danger: { fill: colors.page, edge: colors.border, tone: 'danger' },
  /** The last step of something that cannot be undone. */
  destructive: { fill: tones.danger.text, edge: tones.danger.text, tone: 'inverse' },
  plain: { fill: colors.clear, edge: colors.clear, tone: 'ink' },
} as const;

const DISABLED = { fill: colors.rule, edge: colors.rule, tone: 'secondary' } as const;

export interface ButtonProps {
  label: string;
  onPress?: () => unknown;
  variant?: keyof typeof LOOKS;
  small?: boolean;
  icon?: IconName;
  iconAfter?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Why it cannot be pressed. Giving a reason disables the button, unless `disabled` is false. */
  disabledReason?: string | null;
  /** Takes the rest of a row. */
  grow?: boolean;
  /** For a screen reader, where the label alone does not say which row is meant. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  small,
  icon,
  iconAfter,
  busy = false,
  disabledReason,
  disabled,
  grow,
  'aria-label': spokenLabel,
  style,
}: ButtonProps) {
  const isDisabled = disabled ?? Boolean(disabledReason);
  const reason = (isDisabled && disabledReason) || undefined;
  const bannerReasons = use(BannerReasonsContext);
  // Small buttons repeat in every row of a list, so they leave those reasons to the banner.
  const showsReason = reason && !(small && bannerReasons.includes(reason));
  const isCompact = useIsCompact();
  const { fill, edge, tone } = isDisabled ? DISABLED : LOOKS[variant];
  const iconSize = small ? 17 : 20;
  return (
    <View style={[styles.frame, grow && styles.grow, style]}>
      <Touchable
        aria-label={spokenLabel ?? label}
        aria-busy={busy}
        accessibilityHint={reason}
        disabled={isDisabled || busy}
        onPress={() => onPress?.()}
        style={[
          styles.button,
          small && styles.small,
          small && isCompact && styles.compact,
          variant !== 'plain' && { backgroundColor: fill, borderColor: edge },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={textColors[tone]} />
        ) : (
          icon && <Icon name={icon} size={iconSize} tone={tone} />
        )}
        <Text
          variant="strong"
          tone={tone}
          align="center"
          style={small ? styles.smallLabel : styles.label}
        >
          {label}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={iconSize} tone={tone} />}
      </Touchable>
      {showsReason && (
        <Text variant={small ? 'caption' : 'small'} tone="secondary" align="center">
          {reason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6, maxWidth: '100%' },
  grow: { flex: 1 },
  button: {
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  small: { minHeight: sizes.target, paddingHorizontal: space.card, borderRadius: radius.box },
  compact: { minWidth: 72, gap: 5, paddingHorizontal: 9 },
  label: { fontSize: 16 },
  smallLabel: { fontSize: 14, lineHeight: 17 },
});
