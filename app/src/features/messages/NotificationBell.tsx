import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';

/** The count comes with the home screen's own answer. */
export function NotificationBell({ unreadCount }: { unreadCount: number | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('messages.notifications')}
      badge={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
