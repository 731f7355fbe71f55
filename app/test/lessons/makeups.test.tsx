import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { LessonEditorScreen } from '@/features/lessons/editor/LessonEditorScreen';
import { MakeupPoolScreen } from '@/features/lessons/makeups/MakeupPoolScreen';
import type { ScreenProps } from '@/navigation/routes';
import { refusal, serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';
import { STUB_ID } from '../support/stubHandlers';
import { ada, detailOf, lessonNumber } from './fixtures';

const lostLesson = lessonNumber(1, { status: 'cancelled' });
const teacher = {
  id: lostLesson.teacherId,
  name: lostLesson.teacherName,
  branchIds: [lostLesson.branchId],
};
const openItem = {
  id: STUB_ID,
  studentName: ada.name,
  reason: 'Snow',
  status: 'open',
  lessonStart: lostLesson.start,
  ageDays: 3,
};

beforeEach(async () => {
  // FlashList lays out on a timer, which would otherwise fire outside act().
  jest.useFakeTimers();
  await signInAs('owner');
});

test.each([
  ['is fully booked', [teacher], 'No free time soon'],
  ['was deactivated', [], 'Choose another teacher'],
  ['moved to another branch', [{ ...teacher, branchIds: [STUB_ID] }], 'Choose another teacher'],
])(
  'a pool entry without a free slot says why when its teacher %s',
  async (_, activeTeachers, expectedText) => {
    serve({
      listBranches: () => ({ items: [], nextCursor: null }),
      listTeachers: () => ({ items: activeTeachers, nextCursor: null }),
      listMakeupPool: () => ({
        items: [{ id: openItem.id, lostLesson, items: [openItem], firstFreeSlot: null }],
        nextCursor: null,
        counts: { open: 1, scheduled: 0 },
      }),
    });

    renderOnScreen(<MakeupPoolScreen {...({ route: {} } as ScreenProps<'MakeupPool'>)} />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the editor shows a refusal once when both the check and the save return it', async () => {
  const requests = serve({
    listBranches: () => ({ items: [], nextCursor: null }),
    listTeachers: () => ({ items: [teacher], nextCursor: null }),
    getLesson: () => ({ ...detailOf(lostLesson), makeups: [openItem] }),
    checkLessons: () => refusal('makeup_not_open'),
    findFreeSlots: () => refusal('makeup_not_open'),
    createLessons: () => refusal('makeup_not_open'),
  });
  const params = { makeupOf: lostLesson.id, start: '2027-01-11T10:00' };
  renderOnScreen(
    <LessonEditorScreen {...({ route: { params } } as ScreenProps<'LessonEditor'>)} />,
  );
  await screen.findByText(/already/);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Save lesson' }));
  await waitFor(() =>
    expect(requests.filter(({ name }) => name === 'checkLessons')).toHaveLength(2),
  );

  expect(screen.getAllByText(/already/)).toHaveLength(1);
});
