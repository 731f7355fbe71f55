import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, type CardProps } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { colors, sizes, space, type TextTone } from '@/constants/theme';

export interface ListRowProps extends Pick<CardProps, 'onPress' | 'aria-label'> {
  title: string;
  subtitle?: string | null;
  tone?: TextTone;
  icon?: IconName;
  /** An `Avatar` or a `TimeBox`. */
  leading?: ReactNode;
  /** Stacked at the right. Without it, a row that can be pressed shows a chevron. */
  trailing?: ReactNode;
  /** Without a card of its own, for a row inside one. */
  bare?: boolean;
}

export function ListRow({
  title,
  subtitle,
  tone,
  icon,
  leading,
  trailing,
  bare,
  ...card
}: ListRowProps) {
  return (
    <Card {...card} style={[styles.row, bare && styles.bare]}>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      {leading}
      <Stack grow gap={0}>
        <Text variant="strong" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing ? (
        <Stack gap={space.tight} align="flex-end" style={styles.trailing}>
          {trailing}
        </Stack>
      ) : (
        card.onPress && <Icon name="chevron-forward" tone="muted" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  bare: {
    minHeight: sizes.target,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 0,
    backgroundColor: colors.clear,
  },
  trailing: { maxWidth: '50%' },
});
