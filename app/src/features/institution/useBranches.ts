import type { Input } from '@kursiva/core/contract';
import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Branch, Teacher } from '@kursiva/core/contract/institution';
import { useEffect } from 'react';
import { refreshAccount } from '@/api/client';
import { usePagedRead } from '@/api/usePagedRead';
import { skip } from '@/api/useRead';
import { usePreferences } from '@/store/preferences';
import { useMembership } from '@/store/session';

/** Every branch of a staff member or a teacher. Undefined until they have loaded. */
export function useBranches(): Branch[] | undefined {
  const { role, branchIds } = useMembership();
  const input = isStaff(role) || role === 'teacher' ? {} : skip;
  const branches = usePagedRead('listBranches', input, { all: true }).data?.items;

  // The owner can reassign a manager's branches while the manager's app is open.
  const isMembershipStale =
    role === 'manager' &&
    branches !== undefined &&
    (branches.length !== branchIds.length || branches.some(({ id }) => !branchIds.includes(id)));
  useEffect(() => {
    if (isMembershipStale) void refreshAccount();
  }, [isMembershipStale]);

  return branches;
}

/** Every teacher that staff may see. Undefined until they have loaded. */
export function useTeachers(filter: Input<'listTeachers'> = {}): Teacher[] | undefined {
  const { role } = useMembership();
  return usePagedRead('listTeachers', isStaff(role) ? filter : skip, { all: true }).data?.items;
}

/** The branch that staff filter every screen by. Undefined stands for all of theirs. */
export function useBranchId(): string | undefined {
  const { role, branchIds } = useMembership();
  const chosen = usePreferences((preferences) => preferences.branchId);
  return chosen && (role === 'owner' || branchIds.includes(chosen)) ? chosen : undefined;
}

/** Names branches by their ids, leaving out those that the reader may not see. */
export function useBranchNames(): (branchIds: string[]) => string {
  const branches = useBranches() ?? [];
  return (branchIds) =>
    branches
      .filter(({ id }) => branchIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
}

/** The branch that a new record starts in: the filtered one, or the only one. */
export function useLikelyBranchId(): string | undefined {
  const branches = useBranches();
  return useBranchId() ?? (branches?.length === 1 ? branches[0]?.id : undefined);
}
