import { membershipOf, useSession } from '@/store/session';
import type { Visitor } from './addresses';

export const useVisitor = (): Visitor =>
  useSession(
    (session) => membershipOf(session)?.role ?? (session.account ? 'newcomer' : 'signedOut'),
  );
