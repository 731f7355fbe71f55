import type { ReminderState } from '@kursiva/core/contract/reminders';
import { dateOf } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, Stack, Text, toast, useIsCompact } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { markReadsStale } from '@/store/readCache';
import { failsSoon } from './failsSoon';

interface ReminderButtonProps {
  charge: ReminderState & { id: string };
  /** All the charges of a line, which go into one text. */
  chargeIds?: string[];
}

export function ReminderButton({ charge, chargeIds }: ReminderButtonProps) {
  const { id, lastReminderAt, reminderBlock } = charge;
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const isCompact = useIsCompact();
  const reminder = useWrite('sendReminder');

  async function send() {
    const queued = await reminder.send({ id, otherChargeIds: chargeIds });
    if (!queued) return;
    toast(t('messages.reminder.onItsWay'));
    if (await failsSoon(queued.messages)) {
      toast(t('messages.reminder.failed'), 'danger');
      markReadsStale();
    }
  }

  const when =
    lastReminderAt &&
    (dateOf(lastReminderAt) === today
      ? format.time(lastReminderAt)
      : format.relativeDateTime(lastReminderAt, today));

  if (reminderBlock === 'reminded_recently') {
    return (
      <Button
        small
        label={t('messages.reminder.sentAt', { when })}
        disabledReason={t('messages.reminder.onceADay')}
      />
    );
  }
  return (
    <Stack gap={space.tight}>
      <Button
        small
        variant="secondary"
        icon={isCompact ? undefined : 'chatbubble-outline'}
        label={t('messages.reminder.send')}
        busy={reminder.busy}
        disabledReason={
          reminder.disabledReason ?? (reminderBlock && format.refusal({ code: reminderBlock }))
        }
        onPress={send}
      />
      {when && (
        <Text variant="caption" tone="secondary" align="center">
          {t('messages.reminder.lastSent', { when })}
        </Text>
      )}
    </Stack>
  );
}
