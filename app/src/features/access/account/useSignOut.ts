import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { confirm } from '@/components';
import { countMarks, forgetOwnMarks, useOwnMarks } from '@/features/lessons/attendance/markQueue';
import { endSession } from '@/store/session';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const count = countMarks(useOwnMarks('waiting'));
  return async () => {
    const confirmed = await confirm({
      title: t('access.signOutTitle'),
      message:
        count > 0 ? t('lessons.queue.lostBySigningOut', { count }) : t('access.signOutMessage'),
      danger: count > 0,
      confirmLabel: t('access.signOut'),
    });
    if (!confirmed) return;
    forgetOwnMarks('waiting', 'refused');
    // The device forgets the token whether or not the server can be told.
    void call('signOut', {});
    await endSession();
  };
}
