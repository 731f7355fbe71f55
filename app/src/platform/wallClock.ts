import {
  at,
  dateOf,
  MINUTE_MS,
  timeOf,
  wallClockOf,
  type LocalDate,
} from '@kursiva/core/rules/dates';

export type PickerMode = 'date' | 'time' | 'datetime';

export interface PickerProps {
  mode: PickerMode;
  label: string;
  value: string | null;
  /** The value as the field words it, for a screen reader. */
  text: string;
  min?: LocalDate;
  max?: LocalDate;
  onChange: (value: string) => void;
  onActive: (active: boolean) => void;
}

/**
 * The phones' pickers work on instants. Running them in UTC, which has no daylight-saving gaps,
 * makes the digits that they show the digits that we store, whatever zone the device is in.
 */
export const PICKER_ZONE = 'UTC';

/** With `maximumDate` but no `minimumDate`, Android's dialog rejects dates before 1970. */
export const EARLIEST_DATE = '1900-01-01';

export function toPickerDate(mode: PickerMode, value: string): Date {
  const wallClock = { date: at(value, '12:00'), time: at('2000-01-01', value), datetime: value }[
    mode
  ];
  return new Date(`${wallClockOf(wallClock)}:00Z`);
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  const read = { date: dateOf, time: timeOf, datetime: wallClockOf }[mode];
  return read(date.toISOString());
}

/** What a phone's picker opens on: the value, or else the present hour, kept within the bounds. */
export function pickerRange({ mode, value, min = EARLIEST_DATE, max }: PickerProps) {
  const now = new Date();
  const present = new Date(now.getTime() - now.getTimezoneOffset() * MINUTE_MS).setUTCMinutes(
    0,
    0,
    0,
  );
  const minimumDate = toPickerDate('datetime', at(min, '00:00'));
  const maximumDate = max ? toPickerDate('datetime', at(max, '23:59')) : undefined;
  const initialMs = value ? toPickerDate(mode, value).getTime() : present;
  const clampedMs = Math.min(
    Math.max(initialMs, minimumDate.getTime()),
    maximumDate?.getTime() ?? Infinity,
  );
  return { value: new Date(clampedMs), minimumDate, maximumDate };
}
