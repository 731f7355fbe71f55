import type { Notification, NotificationKind } from '@kursiva/core/contract/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Stack, Text, type IconName } from '@/components';
import { colors, space, tones, type Tone } from '@/constants/theme';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

const LOOKS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  lesson_cancelled: { icon: 'close', tone: 'danger' },
  lesson_moved: { icon: 'time-outline', tone: 'info' },
  lesson_changed: { icon: 'create-outline', tone: 'info' },
  lesson_handed_over: { icon: 'swap-horizontal', tone: 'info' },
  lesson_restored: { icon: 'arrow-undo-outline', tone: 'accent' },
  makeup_proposed: { icon: 'repeat', tone: 'warning' },
  makeup_declined: { icon: 'repeat', tone: 'danger' },
  makeup_booked: { icon: 'repeat', tone: 'accent' },
  payment_due: { icon: 'wallet-outline', tone: 'warning' },
  payment_overdue: { icon: 'alert', tone: 'danger' },
  payment_received: { icon: 'checkmark', tone: 'success' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { kind, count, subjectName, start, amountKurus, dueDate, createdAt, read } = notification;
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const { icon, tone } = LOOKS[kind];

  const title = t(`messages.kinds.${kind}`, { count });
  const when = start && `${format.relativeDay(start, today)} ${format.time(start)}`;
  const details = dotted(
    subjectName,
    when && (count > 1 ? t('messages.startingWith', { when }) : when),
    amountKurus !== null && format.money(amountKurus),
    dueDate && t('messages.dueOn', { date: format.shortDate(dueDate, today) }),
  );
  const received = format.relativeDateTime(createdAt, today);

  return (
    <Card
      aria-label={[title, details, received, !read && t('messages.unread')]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={read && styles.read}
    >
      <Row>
        <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} tone={tone} />
        </View>
        <Stack grow gap={space.hair}>
          <Text variant={read ? 'medium' : 'strong'}>{title}</Text>
          <Text variant="small">{details}</Text>
          <Text variant="caption" tone="secondary">
            {received}
          </Text>
        </Stack>
        {!read && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  read: { backgroundColor: colors.page, borderColor: colors.rule },
  disc: { width: 42, height: 42, borderRadius: 21, alignItems: 'center', justifyContent: 'center' },
  unreadDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent },
});
