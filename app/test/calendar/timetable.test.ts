import { timeAt } from '@kursiva/core/rules/dates';
import {
  dayColumns,
  emptySlots,
  hoursShown,
  teacherColumns,
  tracesIn,
  type Timetable,
} from '@/features/lessons/calendar/timetable';

const lesson = (start, durationMin, fields = {}) => ({
  id: start,
  start: `2027-01-${start}:00+03:00`,
  durationMin,
  status: 'scheduled',
  teacherId: 'mert',
  teacherName: 'Mert',
  ...fields,
});

const timetable = (fields) =>
  ({
    lessons: [],
    closedDays: [],
    branches: ['kadikoy', 'moda'].map((id) => ({ id, opensAt: '09:00', closesAt: '21:00' })),
    teachers: [
      { id: 'deniz', name: 'Deniz', branchIds: ['kadikoy'] },
      { id: 'mert', name: 'Mert', branchIds: ['kadikoy', 'moda'] },
    ],
    ...fields,
  }) as Timetable;

const written = (spans) => spans.map(({ from, to }) => `${timeAt(from)}-${timeAt(to)}`);
const monday = (table) => dayColumns(table, ['2027-01-04'])[0];

test('a lesson across midnight stands on both days', () => {
  const table = timetable({ lessons: [lesson('04T23:30', 90)] });
  const days = dayColumns(table, ['2027-01-04', '2027-01-05', '2027-01-06']);
  expect(days.map(({ live }) => written(live))).toEqual([['23:30-00:00'], ['00:00-01:00'], []]);
  expect(hoursShown(table.branches, days)).toEqual({ from: 0, to: 1440 });
});

test('the hours widen for a lesson before opening', () => {
  const table = timetable({ lessons: [lesson('04T07:45', 15)] });
  expect(written([hoursShown(table.branches, [monday(table)])])).toEqual(['07:00-21:00']);
});

test('slots start when a lesson ends, and a cancelled lesson covers none', () => {
  const cancelled = { status: 'cancelled' };
  const day = monday(
    timetable({
      lessons: [
        lesson('04T10:15', 30),
        lesson('04T09:15', 60),
        lesson('04T10:00', 30, cancelled),
        lesson('04T11:00', 60, cancelled),
      ],
    }),
  );
  expect(written(emptySlots(day.live, { from: 540, to: 720 }))).toEqual([
    '09:00-09:15',
    '10:45-11:00',
    '11:00-11:30',
    '11:30-12:00',
  ]);
  expect(written(tracesIn(day))).toEqual(['11:00-12:00']);
});

test('those who teach that day come first, a teacher who has left among them', () => {
  const table = timetable({
    lessons: [
      lesson('04T10:00', 60),
      lesson('04T09:00', 60, { teacherId: 'ece', teacherName: 'Ece' }),
    ],
  });
  expect(teacherColumns(table, monday(table)).map(({ teacher }) => teacher.name)).toEqual([
    'Mert',
    'Ece',
    'Deniz',
  ]);
});

test('closing one branch closes only the columns of those who teach nowhere else', () => {
  const closedDay = {
    name: 'Tadilat',
    branchId: 'kadikoy',
    firstDay: '2027-01-04',
    lastDay: '2027-01-04',
    fromTime: '13:00',
  };
  const table = timetable({ closedDays: [closedDay] });
  expect(monday(table).closure).toBeUndefined();
  expect(teacherColumns(table, monday(table)).map(({ closure }) => closure)).toEqual([
    { name: 'Tadilat', from: 780 },
    undefined,
  ]);
});
