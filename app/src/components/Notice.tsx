import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { sizes, space, tones, type Tone } from '@/constants/theme';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};

export interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  onPress?: () => unknown;
  /** Details and buttons, under the message. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon, title, text, onPress, children }: NoticeProps) {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
      <Card
        onPress={onPress}
        style={[styles.notice, onPress && styles.target, { backgroundColor: tones[tone].tint }]}
      >
        <Row gap={10} align={onPress ? 'center' : 'flex-start'}>
          <Icon name={icon ?? ICONS[tone]} size={18} tone={tone} />
          <Stack grow gap={space.hair}>
            {title ? (
              <Text variant={text || children ? 'smallStrong' : 'label'} tone={tone}>
                {title}
              </Text>
            ) : null}
            {text ? (
              <Text variant={title ? 'small' : 'label'} tone={title ? 'ink' : tone}>
                {text}
              </Text>
            ) : null}
          </Stack>
          {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
        </Row>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 11, borderWidth: 0 },
  target: { minHeight: sizes.target, justifyContent: 'center' },
});
