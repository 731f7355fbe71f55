import { DEFAULT_TIMEZONE } from '@kursiva/core/contract/institution';
import { searchKey } from '@kursiva/core/rules/searchKey';

/** Phones cannot list their zones, so these are offered and any other can be typed. */
const COMMON_TIMEZONES = [
  DEFAULT_TIMEZONE,
  'Asia/Famagusta',
  'Asia/Baku',
  'Asia/Dubai',
  'Asia/Tashkent',
  'Europe/Amsterdam',
  'Europe/Berlin',
  'Europe/Brussels',
  'Europe/London',
  'Europe/Paris',
  'Europe/Sofia',
  'Europe/Vienna',
  'America/New_York',
  'America/Los_Angeles',
  'Australia/Sydney',
];

export function timezoneOptions(typed: string) {
  const matches = COMMON_TIMEZONES.filter((zone) =>
    searchKey(zone).includes(searchKey(typed).replaceAll(' ', '_')),
  );
  const zones =
    matches.length === 0 && typed.includes('/') ? [typed.trim().replaceAll(' ', '_')] : matches;
  return zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
}
