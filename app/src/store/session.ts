import type { Account } from '@kursiva/core/contract/access';
import type { Membership } from '@kursiva/core/contract/membership';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tokenStorage } from '@/platform/storage';

interface Session {
  token: string | null;
  account: Account | null;
  membershipId: string | null;
}

const SIGNED_OUT: Session = { token: null, account: null, membershipId: null };

export const useSession = create<Session>()(
  persist(() => SIGNED_OUT, {
    name: 'kursiva.session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account, membershipId }) => ({ account, membershipId }),
    skipHydration: true,
  }),
);

/** The chosen membership or, once that is revoked, the first that is left. */
export const membershipOf = ({ account, membershipId }: Session): Membership | undefined =>
  account?.memberships.find(({ id }) => id === membershipId) ?? account?.memberships[0];

export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([
    tokenStorage.read().catch(() => null),
    useSession.persist.rehydrate(),
  ]);
  // An iPhone's keychain outlives the app, so a token alone does not count as signed in.
  useSession.setState(token && useSession.getState().account ? { token } : SIGNED_OUT);
}

export async function startSession(token: string, account: Account, membershipId: string | null) {
  useSession.setState({ token, account, membershipId });
  await tokenStorage.write(token);
}

export async function endSession(): Promise<void> {
  useSession.setState(SIGNED_OUT);
  await tokenStorage.erase();
}

export function setAccount(account: Account): void {
  useSession.setState((session) => (session.token ? { account } : {}));
}

export const chooseMembership = (membershipId: string) =>
  void useSession.setState({ membershipId });

/** Adds a membership that was just made or changed, and switches to it. */
export function enterMembership(membership: Membership): void {
  useSession.setState(({ account }) => {
    if (!account) return {};
    const others = account.memberships.filter(({ id }) => id !== membership.id);
    return {
      account: { ...account, memberships: [...others, membership] },
      membershipId: membership.id,
    };
  });
}

/** A screen can be drawn once more while it closes after a sign-out: it keeps its last value. */
function useSignedIn<Value>(select: (session: Session) => Value | null | undefined): Value {
  const current = useSession(select);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const value = current ?? last;
  if (!value) throw new Error('This screen is only for someone who is signed in.');
  return value;
}

export const useAccount = (): Account => useSignedIn((session) => session.account);
export const useMembership = (): Membership => useSignedIn(membershipOf);
