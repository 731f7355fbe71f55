import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';

export interface EmptyStateProps {
  icon: IconName;
  text: string;
  detail?: string;
  /** The next thing to do: a button, or the props of one. */
  action?: ButtonProps | ReactElement | false | null;
}

export function EmptyState({ icon, text, detail, action }: EmptyStateProps) {
  return (
    <Stack align="center" gap={space.card} style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} tone="secondary" />
      </View>
      <Stack gap={space.tight} style={styles.words}>
        <Text variant="medium" align="center">
          {text}
        </Text>
        {detail ? (
          <Text variant="small" tone="secondary" align="center">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {action && ('label' in action ? <Button small {...action} /> : action)}
    </Stack>
  );
}

interface FailedProps {
  message?: string;
  onRetry: () => unknown;
}

export function Failed({ message, onRetry }: FailedProps) {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-offline-outline"
        text={message ?? t('kit.failed')}
        action={{ label: t('kit.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 36 },
  disc: {
    width: 68,
    height: 68,
    borderRadius: 34,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  words: { width: '100%', maxWidth: 320 },
});
