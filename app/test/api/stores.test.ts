import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { call } from '@/api/client';
import { keepInStep, restoreStores } from '@/api/keepInStep';
import { prefetch } from '@/api/reads';
import { useNow } from '@/store/clock';
import {
  CACHE_BOUNDS,
  cacheAnswer,
  entryAt,
  MAX_STORED_BYTES,
  readerOf,
  useReadCache,
  watchEntry,
} from '@/store/readCache';
import { chooseMembership, endSession, membershipOf, useSession } from '@/store/session';
import { refusal, serve } from '../support/api';
import { accountOf, signInAs } from '../support/render';

const savedReads = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('kursiva.read'));
const readers = () => [...useReadCache.getState().entries.keys()].map(readerOf);

let stop;
beforeEach(async () => {
  stop = keepInStep();
  await signInAs('teacher', 'parent');
});
afterEach(() => stop());

describe('the token', () => {
  test('is kept in the keychain alone, and sent with the chosen membership', async () => {
    const requests = serve({ listStudents: () => ({}) });
    chooseMembership('parent');
    useSession.setState({ token: null });
    await restoreStores();
    await call('listStudents', {});

    expect(requests[0]?.headers).toEqual({
      Authorization: 'Bearer token',
      'X-Membership-Id': 'parent',
    });
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      'token',
    );
  });

  test('does not sign anyone in after a reinstall', async () => {
    useSession.setState({ token: null, account: null });
    await AsyncStorage.clear();
    await restoreStores();
    expect(useSession.getState().token).toBeNull();
  });

  test('is erased with the cache when the server no longer knows it', async () => {
    serve({ listStudents: () => ({}), getStudent: () => refusal('signed_out') });
    await prefetch('listStudents', {});
    await call('getStudent', { id: 'ada' });
    expect(await SecureStore.getItemAsync('kursiva.token')).toBeNull();
    expect(await savedReads()).toEqual([]);
  });
});

describe('the cache', () => {
  test('forgets a revoked membership and keeps the other', async () => {
    serve({ listStudents: () => ({}) });
    await prefetch('listStudents', {});
    chooseMembership('parent');
    await prefetch('listStudents', {});
    expect(readers()).toEqual(['teacher', 'parent']);

    serve({ listStudents: () => refusal('no_membership'), getAccount: () => accountOf('teacher') });
    await prefetch('listStudents', {});
    expect(membershipOf(useSession.getState())?.role).toBe('teacher');
    expect(readers()).toEqual(['teacher']);
    expect(await savedReads()).toHaveLength(1);
  });

  test('drops an answer that arrives after signing out', async () => {
    serve({ listStudents: () => endSession().then(() => ({})) });
    await prefetch('listStudents', {});
    expect(await savedReads()).toEqual([]);
  });

  test('keeps within its bounds by dropping the oldest answers that no screen shows', async () => {
    const release = watchEntry('teacher 0', true);
    for (let key = 0; key < CACHE_BOUNDS.entries + 10; key++)
      cacheAnswer(`teacher ${key}`, key, true);
    expect([0, 9, 10].map((key) => entryAt(`teacher ${key}`)?.answer)).toEqual([0, undefined, 10]);
    release();

    for (const key of ['a', 'b'])
      cacheAnswer(`teacher ${key}`, key.repeat(CACHE_BOUNDS.characters * 0.6), true);
    expect(await savedReads()).toEqual(['kursiva.read teacher b']);
  });

  test('keeps a response in memory only if its UTF-8 size exceeds the Android row limit', async () => {
    const twoByteText = 'ş'.repeat(MAX_STORED_BYTES / 2);
    cacheAnswer('teacher week', 'outdated', true);
    cacheAnswer('teacher week', twoByteText, true);
    expect(entryAt('teacher week')?.answer).toBe(twoByteText);
    expect(await savedReads()).toEqual([]);
  });
});

test('now is the institution’s, whatever the device’s clock and zone', async () => {
  const headers = { 'X-Institution-Time': '2031-02-01T00:30:10+03:00' };
  serve({ listStudents: () => new Response('{}', { headers }) });
  const { result } = renderHook(useNow);
  await act(() => call('listStudents', {}));
  expect(result.current).toEqual({
    now: '2031-02-01T00:30',
    today: '2031-02-01',
    instant: new Date('2031-01-31T21:30:00Z'),
  });
});
