import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../src/rules/dates';
import {
  firstSendingTime,
  isSendingTime,
  latestStartToRemind,
  lessonReminderTime,
} from '../src/rules/sendingWindow';
import { zoneOf } from '../src/rules/zone';

test.each([
  ['2027-03-27T08:59:59+01:00', '2027-03-27T09:00:00+01:00'],
  ['2027-03-27T09:00:00+01:00', '2027-03-27T09:00:00+01:00'],
  ['2027-03-27T19:59:59+01:00', '2027-03-27T19:59:59+01:00'],
  ['2027-03-27T20:00:00+01:00', '2027-03-28T09:00:00+02:00'],
])('a text due at %s in Berlin goes at %s', (due, sent) => {
  expect(firstSendingTime(new Date(due), zoneOf('Europe/Berlin'))).toEqual(new Date(sent));
});

test('every lesson’s reminder falls in the window, before the lesson, where the sweep looks', () => {
  const anyLesson = fc.record({
    minuteOfYear: fc.nat(365 * 24 * 60),
    hours: fc.integer({ min: 1, max: 72 }),
    timezone: fc.constantFrom('Europe/Istanbul', 'Europe/Berlin', 'America/New_York'),
  });
  const holds = fc.property(anyLesson, ({ minuteOfYear, hours, timezone }) => {
    const zone = zoneOf(timezone);
    const start = new Date(Date.UTC(2027, 0) + minuteOfYear * MINUTE_MS);
    const time = lessonReminderTime(start, hours, zone);
    return (
      isSendingTime(time, zone) && time < start && start <= latestStartToRemind(time, hours, zone)
    );
  });
  fc.assert(holds, { seed: 6, numRuns: 2000 });
});
