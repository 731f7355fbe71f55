import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { LoadedScreen } from '@/components/data';
import { ReminderSettingsForm } from './ReminderSettingsForm';

export function ReminderSettingsScreen() {
  const { t } = useTranslation();
  const read = useRead('getReminderSettings', {});
  return (
    <LoadedScreen read={read} title={t('messages.settings.title')}>
      {(settings) => <ReminderSettingsForm settings={settings} />}
    </LoadedScreen>
  );
}
