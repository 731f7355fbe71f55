import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { queueMarks, useMarkQueue } from '@/features/lessons/attendance/markQueue';
import { keepSendingMarks } from '@/features/lessons/attendance/sendMarks';
import { setOffline, useConnection } from '@/store/connection';
import { chooseMembership, startSession, useSession } from '@/store/session';
import { refusal, serve } from '../support/api';
import { accountOf, signInAs } from '../support/render';
import { ada, bora, detailOf, lessonNumber } from './fixtures';

const [first, second, third] = [lessonNumber(1), lessonNumber(2), lessonNumber(3)];
const stored = (outdatedStudentIds: string[] = []) => ({ ...detailOf(first), outdatedStudentIds });
const queue = () => useMarkQueue.getState();
const drained = () => waitFor(() => expect(queue().waiting).toEqual([]));

let stopSending: () => void;

beforeEach(async () => {
  useMarkQueue.setState(useMarkQueue.getInitialState());
  await signInAs('teacher', 'parent');
  setOffline(true);
  stopSending = keepSendingMarks();
});

afterEach(() => stopSending());

test('three queued marks, the second’s lesson cancelled: two are stored and one refusal is kept', async () => {
  const requests = serve({
    markAttendance: ({ input }) =>
      input.id === second.id ? refusal('lesson_cancelled') : stored(),
  });
  for (const lesson of [first, second, third]) queueMarks(lesson, [ada], 'present');
  expect(requests).toEqual([]);

  setOffline(false);
  await drained();
  expect(requests.map(({ input }) => input.id)).toEqual([first.id, second.id, third.id]);
  expect(queue().refused).toMatchObject([
    { lesson: { id: second.id }, refusal: { code: 'lesson_cancelled' } },
  ]);
});

test('a mark whose answer was lost is sent again unchanged, also after a restart', async () => {
  const lost = serve({
    markAttendance: () => Promise.reject(new TypeError('Network request failed')),
  });
  setOffline(false);
  queueMarks(first, [ada], 'absent');
  await waitFor(() => expect(useConnection.getState().offline).toBe(true));

  const onDisk = await AsyncStorage.getItem('kursiva.marks');
  useMarkQueue.setState(useMarkQueue.getInitialState());
  await AsyncStorage.setItem('kursiva.marks', onDisk!);
  await useMarkQueue.persist.rehydrate();
  const repeated = serve({ markAttendance: () => stored() });
  setOffline(false);

  await drained();
  expect(repeated).toEqual(lost);
  expect(repeated).toMatchObject([
    { headers: { 'Idempotency-Key': expect.any(String) }, input: { seenStart: first.start } },
  ]);
});

test('a correction builds on the user’s own earlier mark, but not on someone else’s', async () => {
  const requests = serve({ markAttendance: () => stored([bora.studentId]) });
  queueMarks(first, [ada, bora], 'present');
  queueMarks(first, [ada], 'absent');
  queueMarks(first, [bora], null);
  setOffline(false);

  await drained();
  expect(requests.slice(1).map(({ input }) => input.marks)).toMatchObject([
    [{ studentId: ada.studentId, mark: 'absent', seenRevision: 1 }],
    [{ studentId: bora.studentId, mark: null, seenRevision: 0 }],
  ]);
  // The clearing was outdated too, but the server shows no mark either, so nothing was lost.
  expect(queue().refused).toMatchObject([{ places: [bora], mark: 'present' }]);
});

test('a server fault keeps that lesson’s marks in order and holds up no other lesson', async () => {
  const requests = serve({
    markAttendance: ({ input }) => (input.id === first.id ? refusal('server_error') : stored()),
  });
  for (const lesson of [first, first, second]) queueMarks(lesson, [ada], 'present');
  setOffline(false);

  await waitFor(() => expect(queue().stalled).toBe(true));
  expect(requests.map(({ input }) => input.id)).toEqual([first.id, second.id]);
  expect(queue().waiting).toHaveLength(2);
  expect(queue().refused).toEqual([]);
});

test('marks go out under the membership that made them', async () => {
  const requests = serve({ markAttendance: () => stored() });
  queueMarks(first, [ada], 'present');
  chooseMembership('parent');
  setOffline(false);
  await drained();
  expect(requests).toMatchObject([{ headers: { 'X-Membership-Id': 'teacher' } }]);
});

test('an expired sign-in keeps the marks for the same user, and for nobody else', async () => {
  serve({ markAttendance: () => refusal('signed_out') });
  queueMarks(first, [ada], 'present');
  setOffline(false);
  await waitFor(() => expect(useSession.getState().token).toBeNull());

  const requests = serve({ markAttendance: () => stored() });
  const other = accountOf('teacher');
  await startSession('other token', { ...other, user: { ...other.user, id: 'other' } }, null);
  expect(queue().waiting).toHaveLength(1);

  await signInAs('teacher');
  await drained();
  expect(requests).toMatchObject([{ headers: { Authorization: 'Bearer token' } }]);
});
