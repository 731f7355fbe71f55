import type { Notification } from '@kursiva/core/contract/messages';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { usePagedRead } from '@/api/usePagedRead';
import { useWrite } from '@/api/useWrite';
import { IconButton, Screen } from '@/components';
import { PagedList } from '@/components/data';
import { NotificationRow } from './NotificationRow';
import { useOpenSubject } from './useOpenSubject';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const list = usePagedRead('listNotifications', {});
  const markAllRead = useWrite('markNotificationsRead');
  const openSubject = useOpenSubject();
  const unread = list.data?.unreadCount ?? 0;
  const subtitle =
    unread > 0
      ? t('messages.unreadCount', { amount: unread > 99 ? '99+' : unread })
      : t('messages.allRead');

  function open(notification: Notification) {
    // The subject opens at once, offline too. If this call is lost, the row just stays unread.
    if (!notification.read) void call('markNotificationsRead', { ids: [notification.id] });
    openSubject(notification);
  }

  return (
    <Screen
      back
      scroll={false}
      flush
      title={t('messages.notifications')}
      subtitle={list.data && subtitle}
      actions={
        unread > 0 &&
        !markAllRead.disabledReason && (
          <IconButton
            icon="checkmark-done"
            label={t('messages.markAllRead')}
            onPress={() => markAllRead.send({})}
          />
        )
      }
    >
      <PagedList
        read={list}
        keyOf={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => open(notification)} />
        )}
        empty={{
          icon: 'notifications-outline',
          text: t('messages.noNotifications'),
          detail: t('messages.noNotificationsDetail'),
        }}
      />
    </Screen>
  );
}
