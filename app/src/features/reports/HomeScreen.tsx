import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '@/api/useRead';
import { Screen, Skeleton, useIsWide } from '@/components';
import { Loaded } from '@/components/data';
import { useDisplayName } from '@/features/access/account/useDisplayName';
import { NotificationBell } from '@/features/messages/NotificationBell';
import { givenName } from './givenName';
import { useStaysCurrent } from './useStaysCurrent';

interface HomeScreenProps<Home> {
  read: Read<Home>;
  subtitle: string;
  /** Beside the bell. */
  action?: ReactNode;
  /** Above the content, also while that loads. */
  top?: ReactNode;
  children: (home: Home) => ReactNode;
}

/** What every role's home has: the greeting, the bell, and the states of its one read. */
export function HomeScreen<Home extends { unreadCount: number }>({
  read,
  subtitle,
  action,
  top,
  children,
}: HomeScreenProps<Home>) {
  const { t } = useTranslation();
  const name = useDisplayName();
  useStaysCurrent();
  return (
    <Screen
      title={name ? t('homes.helloName', { name: givenName(name) }) : t('homes.hello')}
      subtitle={subtitle}
      actions={
        <>
          {action}
          <NotificationBell unreadCount={read.data?.unreadCount} />
        </>
      }
      fullWidth={useIsWide()}
      onRefresh={read.refresh}
      refreshing={read.refreshing}
    >
      {top}
      <Loaded read={read} skeleton={<Skeleton summary />}>
        {children}
      </Loaded>
    </Screen>
  );
}
