import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { call, PATIENCE_MS } from '@/api/client';
import { HEARTBEAT_MS, keepInStep } from '@/api/keepInStep';
import { usePagedRead } from '@/api/usePagedRead';
import { skip, useRead } from '@/api/useRead';
import { Text } from '@/components';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { useConnection } from '@/store/connection';
import { markReadsStale, restoreReadCache, useReadCache } from '@/store/readCache';
import { refusal, serve } from '../support/api';
import { OnScreen, renderOnScreen, signInAs } from '../support/render';

const wrapper = OnScreen;
const readStudent = (options = {}) =>
  renderHook(() => useRead('getStudent', { id: 'ada' }, options), { wrapper });
const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(() => signInAs('owner'));
afterEach(() => jest.useRealTimers());

test('a saved answer is there on the first render after a restart, and stays while offline', async () => {
  serve({ getStudent: () => ({ name: 'Ada' }) });
  const first = readStudent();
  await waitFor(() => expect(first.result.current.data).toEqual({ name: 'Ada' }));
  first.unmount();

  useReadCache.setState({ entries: new Map() });
  await restoreReadCache();
  serve({});
  const { result } = readStudent();
  expect(result.current.data).toEqual({ name: 'Ada' });
  await waitFor(() => expect(result.current.refusal).toEqual({ code: 'unavailable' }));
  expect(result.current.data).toEqual({ name: 'Ada' });
});

test('a write refreshes the read, and an answer from before it does not overwrite the new one', async () => {
  let answerLate;
  serve({ getStudent: () => new Promise((resolve) => (answerLate = resolve)) });
  const { result } = readStudent();

  serve({ getStudent: () => ({ name: 'After' }), updateStudent: () => ({}) });
  await act(() => call('updateStudent', { id: 'ada', name: 'After' }));
  await waitFor(() => expect(result.current.data).toEqual({ name: 'After' }));
  await act(async () => {
    answerLate({ name: 'Before' });
    await new Promise((resolve) => setTimeout(resolve, 20));
  });
  expect(result.current.data).toEqual({ name: 'After' });
});

test.each(['not_found', 'forbidden'] as const)(
  'a record that now answers %s leaves the device',
  async (code) => {
    serve({ getStudent: () => ({ name: 'Ada' }) });
    const { result } = readStudent();
    await waitFor(async () => expect(await stored()).toContain('Ada'));

    serve({ getStudent: () => refusal(code) });
    act(markReadsStale);
    await waitFor(() =>
      expect(result.current).toMatchObject({ data: undefined, refusal: { code } }),
    );
    expect(await stored()).not.toContain('Ada');
  },
);

test('an answer that is not to be persisted lives only while it is shown', async () => {
  serve({ getStudent: () => ({ name: 'Ada' }) });
  const { result, unmount } = readStudent({ persist: false });
  await waitFor(() => expect(result.current.data).toBeDefined());
  expect(await stored()).not.toContain('Ada');
  unmount();
  expect(useReadCache.getState().entries.size).toBe(0);
});

test('a skipped read asks nothing, and a debounced one asks only for the last input', async () => {
  const requests = serve({ listStudents: ({ input }) => ({ total: String(input.q).length }) });
  const { result, rerender } = renderHook(
    (q: string) =>
      useRead('listStudents', q ? { q } : skip, { debounceMs: 30, keepPrevious: true }),
    { wrapper, initialProps: '' },
  );
  for (const q of ['i', 'ip']) rerender(q);
  await waitFor(() => expect(result.current.data).toEqual({ total: 2 }));
  rerender('ipek');
  expect(result.current).toMatchObject({ data: { total: 2 }, loading: true });
  await waitFor(() => expect(result.current).toMatchObject({ data: { total: 4 }, loading: false }));
  expect(requests.map(({ input }) => input.q)).toEqual(['ip', 'ipek']);
});

test('a slow server counts as offline, and a failed read is asked again once it is back', async () => {
  jest.useFakeTimers();
  let cut;
  serve({ getStudent: () => new Promise((_, reject) => (cut = reject)) });
  const { result } = readStudent();
  await act(() => jest.advanceTimersByTimeAsync(PATIENCE_MS.slow));
  expect(useConnection.getState().offline).toBe(true);
  await act(async () => cut());

  const stop = keepInStep();
  serve({
    getHealth: () => ({}),
    getAccount: () => refusal('server_error'),
    getStudent: () => ({ name: 'Ada' }),
  });
  await act(() => jest.advanceTimersByTimeAsync(HEARTBEAT_MS));
  await waitFor(() => expect(result.current.data).toEqual({ name: 'Ada' }));
  expect(useConnection.getState().offline).toBe(false);
  stop();
});

test('a screen that an outdated answer crashes is drawn from a fresh one on retry', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function Name() {
    return <Text>{useRead('getStudent', { id: 'ada' }).data?.name.trim()}</Text>;
  }
  serve({ getStudent: () => ({ fullName: 'Ada' }) });
  renderOnScreen(
    <CrashBoundary back={false}>
      <Name />
    </CrashBoundary>,
  );
  await screen.findByText('This screen could not be shown.');

  serve({ getStudent: () => ({ name: 'Ada' }) });
  fireEvent.press(screen.getByRole('button'));
  expect(await screen.findByText('Ada')).toBeOnTheScreen();
  logged.mockRestore();
});

describe('a list in pages', () => {
  const serveNumbers = (length: number, first = 0) =>
    serve({
      listStudents: ({ input: { cursor = 0, limit = 50 } }) => {
        const end = Number(cursor) + Number(limit);
        const items = Array.from({ length }, (_, index) => first + index).slice(
          Number(cursor),
          end,
        );
        return { items, nextCursor: end < length ? String(end) : null };
      },
    });

  test('keeps as many items through a refresh as were loaded', async () => {
    serveNumbers(500);
    const { result } = renderHook(() => usePagedRead('listStudents', {}), { wrapper });
    await waitFor(() => expect(result.current.data?.items).toHaveLength(50));
    act(() => {
      result.current.loadMore();
      result.current.loadMore();
    });
    await waitFor(() => expect(result.current.loadingMore).toBe(false));

    serveNumbers(500, 1000);
    act(markReadsStale);
    await waitFor(() => expect(result.current.data?.items[0]).toBe(1000));
    expect(result.current.data?.items).toEqual(
      Array.from({ length: 100 }, (_, index) => 1000 + index),
    );
  });

  test('can be loaded whole', async () => {
    const requests = serveNumbers(450);
    const { result } = renderHook(() => usePagedRead('listStudents', {}, { all: true }), {
      wrapper,
    });
    await waitFor(() => expect(result.current.data?.items).toHaveLength(450));
    expect(requests).toHaveLength(3);
  });
});
