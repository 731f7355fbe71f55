import { create } from 'zustand';
import { skip, useRead } from '@/api/useRead';
import { useMembership } from '@/store/session';

interface Child {
  id: string;
  name: string;
}

const useChoice = create<{ studentId?: string }>(() => ({}));

export const chooseChild = (studentId: string) => useChoice.setState({ studentId });

/**
 * The child that every tab of a family shows; a student is their own. `child` is undefined until a
 * parent's `home` has loaded.
 */
export function useChosenChild() {
  const { role, personId, personName } = useMembership();
  const home = useRead('getParentHome', role === 'parent' ? {} : skip);
  const { studentId } = useChoice();
  const children: Child[] =
    role === 'student' && personId
      ? [{ id: personId, name: personName ?? '' }]
      : (home.data?.children ?? []);
  return { home, children, child: children.find(({ id }) => id === studentId) ?? children[0] };
}
