import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import {
  BLANK,
  bookingOf,
  changesTo,
  skipping,
  usualStart,
  valuesOf,
} from '@/features/lessons/editor/lessonValues';

const series = { ...BLANK, studentId: 'ela', start: '2027-01-11T10:00', repeatUntil: '2027-03-01' };

test('skipped dates add up, outlast a later end date, and lapse with another time', () => {
  const once = { ...series, skipped: skipping(series, ['2027-02-08']) };
  const twice = { ...once, skipped: skipping(once, ['2027-01-11']) };
  expect(bookingOf({ ...twice, repeatUntil: '2027-06-07' }).skipDates).toEqual([
    '2027-01-11',
    '2027-02-08',
  ]);
  expect(bookingOf({ ...twice, start: '2027-01-11T12:00' }).skipDates).toEqual([]);
  expect(bookingOf({ ...twice, repeatUntil: null }).skipDates).toEqual([]);
});

test('a group lesson does not send the student or plan chosen before the switch', () => {
  const booking = bookingOf({ ...series, kind: 'group', groupId: 'gitar', planId: 'piano' });
  expect(booking).toHaveProperty('groupId', 'gitar');
  expect(booking).not.toHaveProperty('studentId');
  expect(booking).not.toHaveProperty('planId');
});

test('a reschedule sends only what changed', () => {
  const lesson = {
    teacherId: 'deniz',
    room: 'Salon',
    start: '2027-01-11T10:00:00+03:00',
    durationMin: 60,
  } as Lesson;
  expect(changesTo(lesson, valuesOf(lesson))).toEqual({});
  expect(changesTo(lesson, { ...valuesOf(lesson), room: null })).toEqual({ room: null });
});

test.each([
  ['2027-01-04T14:20', undefined, '2027-01-04T15:00'],
  ['2027-01-04T00:30', undefined, '2027-01-04T09:00'],
  ['2027-01-04T23:30', undefined, '2027-01-05T09:00'],
  ['2027-01-04T23:30', '2027-01-04', '2027-01-05T09:00'],
  ['2027-01-04T14:20', '2027-01-09', '2027-01-09T09:00'],
])('opened at %s for %s, a new lesson starts at %s', (now, date, start) => {
  expect(usualStart(now, { opensAt: '09:00', closesAt: '21:00' }, date)).toBe(start);
});
