import { renderHook, waitFor } from '@testing-library/react-native';
import { prefetch } from '@/api/reads';
import { useFilters, useTimetable } from '@/features/lessons/calendar/useTimetable';
import { setClock } from '@/store/clock';
import { lessonNumber } from '../lessons/fixtures';
import { serve } from '../support/api';
import { OnScreen, signInAs } from '../support/render';

const lessons = [lessonNumber(1, { start: '2027-01-06T11:00:00+03:00' })];

async function loadTimetableOffline(monday: string) {
  serve({});
  const { result } = renderHook(() => useTimetable(monday, useFilters({})), { wrapper: OnScreen });
  await waitFor(() => expect(result.current.refusal?.code).toBe('unavailable'));
  return result.current.data;
}

beforeEach(async () => {
  setClock('2027-01-05T09:00:00+03:00');
  await signInAs('teacher');
  serve({ getTeacherHome: () => ({ lessons }) });
  await prefetch('getTeacherHome', {});
});

test('offline, a teacher’s calendar takes the current week from the cached home', async () => {
  expect((await loadTimetableOffline('2027-01-04'))?.lessons).toEqual(lessons);
});

test('offline, a week that the cached home does not cover is not shown as empty', async () => {
  expect(await loadTimetableOffline('2027-01-18')).toBeUndefined();
});
