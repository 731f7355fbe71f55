import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { queryKey } from '@/api/reads';
import { Button } from '@/components';
import { useSignOut } from '@/features/access/account/useSignOut';
import { queueMarks, useMarkQueue } from '@/features/lessons/attendance/markQueue';
import { LessonDetailScreen } from '@/features/lessons/detail/LessonDetailScreen';
import type { ScreenProps } from '@/navigation/routes';
import { cacheAnswer } from '@/store/readCache';
import { refusal, serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';
import { ada, bora, detailOf, lessonNumber } from './fixtures';

const waiting = () => useMarkQueue.getState().waiting;
const press = (name: string) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const mark = (student: string, name: string) =>
  act(
    async () =>
      void fireEvent.press(within(screen.getByLabelText(student)).getByRole('radio', { name })),
  );

/** Opens a lesson that only the cached home knows. */
function openFromHome(lesson: Lesson) {
  cacheAnswer(queryKey('teacher', 'getTeacherHome', {}), { lessons: [lesson] }, true);
  const props = { route: { params: { lessonId: lesson.id } } } as ScreenProps<'LessonDetail'>;
  renderOnScreen(<LessonDetailScreen {...props} />);
}

beforeEach(async () => {
  useMarkQueue.setState(useMarkQueue.getInitialState());
  await signInAs('teacher');
});

test('offline, a lesson never opened before can be marked, and its marks show as waiting', async () => {
  openFromHome(lessonNumber(1));
  await screen.findByText('Only attendance works offline.');
  expect(screen.getByRole('button', { name: 'Cancel lesson' })).toBeDisabled();

  await mark('Ada Yılmaz', 'Absent');
  await press('Everyone else present');
  expect(screen.getAllByText('Waiting')).toHaveLength(2);
  expect(screen.getByText('Done')).toBeOnTheScreen();

  await mark('Ada Yılmaz', 'Absent');
  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  expect(waiting().map((marking) => `${marking.places[0]?.name} ${marking.mark}`)).toEqual([
    'Ada Yılmaz absent',
    'Bora Tan present',
    'Ada Yılmaz null',
  ]);
});

test('offline, the freshest cached copy wins over a detail that was read earlier', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1);
  const before = lessonNumber(1);
  cacheAnswer(queryKey('teacher', 'getLesson', { id: before.id }), detailOf(before), true);
  clock.mockRestore();

  openFromHome({ ...before, start: '2020-01-06T15:00:00+03:00' });
  await screen.findByText('Only attendance works offline.');
  await press('Everyone present');
  expect(waiting()).toMatchObject([{ lesson: { start: '2020-01-06T15:00:00+03:00' } }]);
});

test('a lesson that the server no longer has is not shown from the cache', async () => {
  serve({ getLesson: () => refusal('not_found') });
  openFromHome(lessonNumber(1));
  await screen.findByText(/was not found/);
  expect(screen.queryByText('Ada Yılmaz')).toBeNull();
});

test('marking a lesson that has not started asks first, until the user agrees', async () => {
  openFromHome(lessonNumber(1, { start: '2099-01-05T11:00:00+03:00' }));
  await mark('Ada Yılmaz', 'Present');
  await press('Cancel');
  expect(waiting()).toEqual([]);

  await mark('Ada Yılmaz', 'Present');
  await press('Mark anyway');
  await mark('Bora Tan', 'Excused');
  expect(waiting()).toHaveLength(2);
});

test('signing out warns of unsent marks, and then forgets them', async () => {
  const Leave = () => <Button label="Leave" onPress={useSignOut()} />;
  queueMarks(lessonNumber(1), [ada, bora], 'present');
  renderOnScreen(<Leave />);
  await press('Leave');
  expect(screen.getByText(/2 attendance marks have not been sent/)).toBeOnTheScreen();
  expect(waiting()).toHaveLength(1);
  await press('Sign out');
  await waitFor(() => expect(waiting()).toEqual([]));
});
