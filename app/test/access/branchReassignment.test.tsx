import { renderHook, waitFor } from '@testing-library/react-native';
import { keepInStep } from '@/api/keepInStep';
import { useBranches, useBranchId } from '@/features/institution/useBranches';
import { prefer } from '@/store/preferences';
import { cacheAnswer, cacheKey, entryAt } from '@/store/readCache';
import { setAccount, startSession } from '@/store/session';
import { serve } from '../support/api';
import { accountOf, OnScreen } from '../support/render';

function createManagerAccount(branchIds: string[]) {
  const account = accountOf('manager');
  const memberships = account.memberships.map((membership) => ({ ...membership, branchIds }));
  return { ...account, memberships };
}

beforeEach(() => startSession('token', createManagerAccount(['kadikoy']), null));

test.each([
  ['drops a branch that the manager lost', ['besiktas'], 'kadikoy', undefined],
  ['accepts a branch that the manager gained', ['besiktas', 'kadikoy'], 'besiktas', 'besiktas'],
])('the branch filter %s while the app is open', async (_, branchIds, selectedId, expectedId) => {
  serve({
    getAccount: () => createManagerAccount(branchIds),
    listBranches: () => ({ items: branchIds.map((id) => ({ id })), nextCursor: null }),
  });
  prefer({ branchId: selectedId });

  const { result } = renderHook(() => ({ branches: useBranches(), branchId: useBranchId() }), {
    wrapper: OnScreen,
  });

  await waitFor(() => expect(result.current.branchId).toBe(expectedId));
});

test.each([
  ['is cleared when the manager loses a branch', ['besiktas'], undefined],
  ['is kept when the manager gains a branch', ['besiktas', 'kadikoy'], 'cached'],
])('the read cache %s', (_, branchIds, expectedAnswer) => {
  const unsubscribe = keepInStep();
  const key = cacheKey('manager', '/api/students');
  cacheAnswer(key, 'cached', true);

  setAccount(createManagerAccount(branchIds));
  unsubscribe();

  expect(entryAt(key)?.answer).toBe(expectedAnswer);
});
