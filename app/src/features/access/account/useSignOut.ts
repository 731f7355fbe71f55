import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { confirm } from '@/components';
import { endSession } from '@/store/session';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  return async () => {
    const confirmed = await confirm({
      title: t('access.signOutTitle'),
      message: t('access.signOutMessage'),
      confirmLabel: t('access.signOut'),
    });
    if (!confirmed) return;
    // The device forgets the token whether or not the server can be told.
    void call('signOut', {});
    await endSession();
  };
}
