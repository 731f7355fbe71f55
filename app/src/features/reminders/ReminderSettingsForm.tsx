import { reminderChoices, type ReminderSettings } from '@kursiva/core/contract/reminders';
import { WINDOW_CLOSES, WINDOW_OPENS } from '@kursiva/core/rules/sendingWindow';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Field, ListRow, Stack, toast } from '@/components';
import { FormScreen, FormStepper, FormSwitch, useEndpointForm } from '@/components/form';
import { space } from '@/constants/theme';
import { SmsBubble } from '@/features/messages/SmsBubble';
import { SmsNotSetUp } from '@/features/messages/SmsNotSetUp';
import { useFormat } from '@/i18n/useFormat';
import { useMembership } from '@/store/session';

const REMINDERS = [
  {
    toggle: 'lessonReminders',
    timing: 'hoursBeforeLesson',
    texts: ['lesson', 'cancelled', 'moved'],
  },
  { toggle: 'dueReminders', timing: 'daysBeforeDue', texts: ['due'] },
  { toggle: 'overdueReminders', timing: 'daysAfterDue', texts: ['overdue'] },
] as const;

export function ReminderSettingsForm({ settings }: { settings: ReminderSettings }) {
  const { smsSetUp, sentToday, dailyCap, previews, ...choices } = settings;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const readOnly = useMembership().role !== 'owner';
  const form = useEndpointForm('updateReminderSettings', {
    values: choices,
    onSaved: () => toast(t('common.saved')),
  });
  const chosen = useWatch({ control: form.control });

  return (
    <FormScreen
      form={form}
      title={t('messages.settings.title')}
      subtitle={t('messages.settings.subtitle', { opens: WINDOW_OPENS, closes: WINDOW_CLOSES })}
      submit={{ disabledReason: readOnly ? t('messages.settings.ownerOnly') : undefined }}
    >
      {smsSetUp ? (
        <ListRow
          icon="chatbubbles-outline"
          title={t('messages.log.title')}
          subtitle={t('messages.settings.usage', {
            sent: format.count(sentToday),
            cap: format.count(dailyCap),
          })}
          onPress={() => navigation.navigate('SmsLog')}
        />
      ) : (
        <SmsNotSetUp />
      )}
      {REMINDERS.map(({ toggle, timing, texts }) => (
        <Card key={toggle}>
          <FormSwitch
            form={form}
            name={toggle}
            label={t(`messages.settings.${toggle}`)}
            hint={t(`messages.settings.${toggle}Hint`)}
            disabled={readOnly}
          />
          {chosen[toggle] && (
            <>
              <Divider />
              <FormStepper
                form={form}
                name={timing}
                label={t(`messages.settings.${timing}`)}
                min={Number(reminderChoices.shape[timing].minValue)}
                max={Number(reminderChoices.shape[timing].maxValue)}
                disabled={readOnly}
              />
              <Field label={t('messages.settings.preview')}>
                <Stack gap={space.small}>
                  {texts.map((text) => (
                    <SmsBubble key={text} text={previews[text]} />
                  ))}
                </Stack>
              </Field>
            </>
          )}
        </Card>
      ))}
    </FormScreen>
  );
}
