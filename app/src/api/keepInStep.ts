import type { Account } from '@kursiva/core/contract/access';
import { AppState } from 'react-native';
import { removeLeftoverCopies } from '@/platform/temporaryCopies';
import { forgetSharedFile } from '@/platform/shareFile';
import { tickClock, useClock } from '@/store/clock';
import { useConnection } from '@/store/connection';
import { prefer, usePreferences } from '@/store/preferences';
import { forgetReadsWhere, markReadsStale, readerOf, restoreReadCache } from '@/store/readCache';
import { membershipOf, restoreSession, useSession } from '@/store/session';
import { call, refreshAccount } from './client';
import { mayKeep } from './reads';

export const HEARTBEAT_MS = 3_000;

const forgetLostMemberships = () => forgetReadsWhere((key) => !mayKeep(key));

/** Clears the cache of each membership that lost a branch, since it holds that branch's records. */
function forgetLostBranches(account: Account, previousAccount: Account): void {
  for (const { id, branchIds } of account.memberships) {
    const previous = previousAccount.memberships.find((membership) => membership.id === id);
    if (previous?.branchIds.some((branchId) => !branchIds.includes(branchId))) {
      forgetReadsWhere((key) => readerOf(key) === id);
      markReadsStale();
    }
  }
}

/** Loads what the device remembers. A part that cannot be read starts empty. */
export async function restoreStores(): Promise<void> {
  await Promise.allSettled([
    restoreSession(),
    restoreReadCache(),
    removeLeftoverCopies(),
    useClock.persist.rehydrate(),
    usePreferences.persist.rehydrate(),
  ]);
  forgetLostMemberships();
  tickClock();
}

/** Keeps the stores in step with each other and with the server, until the result is called. */
export function keepInStep(): () => void {
  const stopFollowingSession = useSession.subscribe((session, before) => {
    forgetLostMemberships();
    if (session.account && before.account) forgetLostBranches(session.account, before.account);
    if (before.token && !session.token) forgetSharedFile();
    if (membershipOf(session)?.id !== membershipOf(before)?.id) prefer({ branchId: null });
    const language = session.account?.user.language;
    if (language && language !== before.account?.user.language) prefer({ language });
  });

  const stopFollowingConnection = useConnection.subscribe(({ offline }) => {
    if (!offline) void refreshAccount();
  });

  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    tickClock();
    markReadsStale();
    void refreshAccount();
  });

  let probing = false;
  const heartbeat = setInterval(async () => {
    tickClock();
    if (probing || !useConnection.getState().offline) return;
    probing = true;
    await call('getHealth', {});
    probing = false;
  }, HEARTBEAT_MS);

  void refreshAccount();

  return () => {
    stopFollowingSession();
    stopFollowingConnection();
    appState.remove();
    clearInterval(heartbeat);
  };
}
