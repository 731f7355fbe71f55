import { membershipOf, useAccount, useSession } from '@/store/session';

/** The account's own name or, if it has none, the name in the institution's records. */
export function useDisplayName(): string | undefined {
  const { user } = useAccount();
  const personName = useSession((session) => membershipOf(session)?.personName);
  return user.name ?? personName ?? undefined;
}
