import { tzOffset } from '@date-fns/tz';
import {
  at,
  dateOf,
  DAY_MS,
  MINUTE_MS,
  plusDays,
  timeAt,
  type LocalDate,
  type LocalDateTime,
  type Moment,
} from './dates';

/** Converts between instants and one time zone's wall clock. For the server: it needs full Intl. */
export interface Zone {
  momentOf(instant: Date): Moment;
  dateOf(instant: Date): LocalDate;
  /** A time that the clocks skip moves forward; one that they repeat is the first. */
  instantOf(local: LocalDateTime): Date;
  startOf(date: LocalDate): Date;
  /** The first instant of the next day. */
  endOf(date: LocalDate): Date;
}

const MOST_DAYS_REMEMBERED = 10_000;

function createZone(timezone: string): Zone {
  // Intl is slow, so it is asked once per day, and per instant only on days when the clocks change.
  const midnightOffsets = new Map<number, number>();

  function offsetOnDay(day: number): number {
    if (midnightOffsets.size > MOST_DAYS_REMEMBERED) midnightOffsets.clear();
    const offset = midnightOffsets.get(day) ?? tzOffset(timezone, new Date(day * DAY_MS));
    midnightOffsets.set(day, offset);
    return offset;
  }

  function offsetAt(time: number): number {
    const day = Math.floor(time / DAY_MS);
    const offset = offsetOnDay(day);
    return Math.round(
      offset === offsetOnDay(day + 1) ? offset : tzOffset(timezone, new Date(time)),
    );
  }

  function momentOf(instant: Date): Moment {
    const offset = offsetAt(instant.getTime());
    const wallClock = new Date(instant.getTime() + offset * MINUTE_MS).toISOString().slice(0, 19);
    return `${wallClock}${offset < 0 ? '-' : '+'}${timeAt(Math.abs(offset))}`;
  }

  function instantOf(local: LocalDateTime): Date {
    const wallClock = Date.parse(`${local.slice(0, 16)}Z`);
    const before = offsetAt(wallClock - DAY_MS);
    const after = offsetAt(wallClock + DAY_MS);
    const fitting = [before, after].find(
      (offset) => offsetAt(wallClock - offset * MINUTE_MS) === offset,
    );
    return new Date(wallClock - (fitting ?? before) * MINUTE_MS);
  }

  return {
    momentOf,
    instantOf,
    dateOf: (instant) => dateOf(momentOf(instant)),
    startOf: (date) => instantOf(at(date, '00:00')),
    endOf: (date) => instantOf(at(plusDays(date, 1), '00:00')),
  };
}

const zones = new Map<string, Zone>();

export function zoneOf(timezone: string): Zone {
  const zone = zones.get(timezone) ?? createZone(timezone);
  zones.set(timezone, zone);
  return zone;
}

/** The IANA name as Intl spells it, or nothing if there is no such zone. */
export function canonicalTimezone(typed: string): string | undefined {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    // A bare offset is no zone, and PostgreSQL would read its sign the other way round.
    return /^[+-]/.test(timeZone) ? undefined : timeZone;
  } catch {
    return undefined;
  }
}
