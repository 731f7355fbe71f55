import { at, dateOf, HOUR_MS, plusDays, timeOf } from './dates';
import type { Zone } from './zone';

export const WINDOW_OPENS = '09:00';
export const WINDOW_CLOSES = '20:00';

/** When "the evening before" begins: early enough for the one retry to fit in the window too. */
const EVENING = '19:00';

/** The first instant, from `instant` on, at which an automatic SMS may go out. */
export function firstSendingTime(instant: Date, zone: Zone): Date {
  const local = zone.momentOf(instant);
  const time = timeOf(local);
  if (time >= WINDOW_OPENS && time < WINDOW_CLOSES) return instant;
  return zone.instantOf(at(plusDays(dateOf(local), time < WINDOW_OPENS ? 0 : 1), WINDOW_OPENS));
}

export const isSendingTime = (instant: Date, zone: Zone): boolean =>
  firstSendingTime(instant, zone) <= instant;

/** A reminder that falls at night waits for the morning, unless the lesson would have begun. */
export function lessonReminderTime(start: Date, hoursBefore: number, zone: Zone): Date {
  const waited = firstSendingTime(new Date(start.getTime() - hoursBefore * HOUR_MS), zone);
  return waited < start ? waited : zone.instantOf(at(plusDays(zone.dateOf(waited), -1), EVENING));
}

/** No lesson that starts after this can be due its reminder yet. */
export function latestStartToRemind(now: Date, hoursBefore: number, zone: Zone): Date {
  const usual = new Date(now.getTime() + hoursBefore * HOUR_MS);
  if (timeOf(zone.momentOf(now)) < EVENING) return usual;
  const nextMorning = zone.instantOf(at(plusDays(zone.dateOf(now), 1), WINDOW_OPENS));
  return usual > nextMorning ? usual : nextMorning;
}
