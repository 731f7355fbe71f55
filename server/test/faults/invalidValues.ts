import { LIMITS } from '@kursiva/core/rules/limits';
import { buildUnknownId, MAX_DATE, MIN_DATE } from './boundaryValues';

// Placeholders for the values on which JSON.stringify or encodeURIComponent throws.
const DEEP_NESTING = 'DEEP_NESTING';
const LONE_SURROGATE = 'LONE_SURROGATE';

const NESTING_DEPTH = 10_000;
const DEEPLY_NESTED_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

export const expandBodyPlaceholders = (json: string) =>
  json.replaceAll(LONE_SURROGATE, '\\ud800').replaceAll(`"${DEEP_NESTING}"`, DEEPLY_NESTED_JSON);

export const expandUrlPlaceholders = (url: string) =>
  url.replaceAll(LONE_SURROGATE, '%ED%A0%80').replaceAll(DEEP_NESTING, '%5B'.repeat(2000));

/** No field accepts these. */
export const ALWAYS_INVALID_VALUES = [
  'a\u0000b',
  `a${LONE_SURROGATE}`,
  DEEP_NESTING,
  'ğ'.repeat(1001),
];

/** An object on which `String()` and `Number()` throw. */
export const NON_COERCIBLE_OBJECT = { toString: null };

const SQL_METACHARACTERS = '%_\\\'"{,}$1';
const UNUSUAL_NUMBERS = [-1, 0, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

/** Each has the wrong type or range for most fields. */
export const MISTYPED_VALUES = [
  null,
  true,
  '',
  [],
  [[null]],
  SQL_METACHARACTERS,
  ...UNUSUAL_NUMBERS,
];

const INVALID_DATES = ['2027-02-30', '0000-01-01', '99999-01-01', '2027-13-01'];

/** For each date or time format, a `valid` sample that identifies its fields, and `invalid` values. */
export const DATE_FORMATS = [
  { valid: '2027-01-04', invalid: INVALID_DATES },
  { valid: '2027-01', invalid: ['0000-01', '99999-01', '2027-13'] },
  { valid: '10:00', invalid: ['24:00', '09:60', '9:00'] },
  {
    valid: '2027-01-04T10:00',
    invalid: [...INVALID_DATES.map((date) => `${date}T10:00`), '2027-01-04T24:00'],
  },
  {
    valid: '2027-01-04T10:00:00Z',
    invalid: [...INVALID_DATES.map((date) => `${date}T10:00:00Z`), '2027-01-04T10:00:00+23:59'],
  },
];

const UNKNOWN_ID = buildUnknownId(0);
const FORGED_SORT_KEYS = [
  null,
  'a\u0000',
  '\ud800',
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-14:00',
  `${MIN_DATE}T00:00:00+23:59`,
  `${MIN_DATE}T00:00:00.${'0'.repeat(200)}Z`,
];
const FORGED_CURSOR_PAYLOADS = [
  ...UNUSUAL_NUMBERS,
  UNKNOWN_ID,
  [],
  [UNKNOWN_ID, 'not a UUID'],
  ...FORGED_SORT_KEYS.flatMap((key) => [
    [key, UNKNOWN_ID],
    [key, UNKNOWN_ID, '', UNKNOWN_ID],
    [MAX_DATE, UNKNOWN_ID, key, UNKNOWN_ID],
  ]),
];

/** Undecodable cursors, and decodable ones in each list's shape that the server never issued. */
export const FORGED_CURSORS = [
  '!',
  'W'.repeat(1000),
  ...FORGED_CURSOR_PAYLOADS.map((payload) =>
    Buffer.from(JSON.stringify(payload)).toString('base64url'),
  ),
];

export const MALFORMED_HEADERS: Record<string, string>[] = [
  { Authorization: `Bearer ${'ÿ.'.repeat(2000)}` },
  { 'X-Membership-Id': 'not a UUID' },
  {
    'Idempotency-Key': 'ÿ'.repeat(5000),
    'X-Forwarded-For': 'not an address',
    'Accept-Encoding': '*;q=0, ;q=x',
    'Accept-Language': 'ÿ',
    Accept: ';;',
    Origin: 'null',
    Range: 'bytes=9-1',
  },
  { 'Content-Type': 'application/json; charset=windows-1254' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': ';' },
  { 'Content-Encoding': 'gzip' },
];

export const MALFORMED_BODIES = ['{"name":', '[]', 'null', '"text"'];

export const OVERSIZED_BODY = JSON.stringify({ name: 'a'.repeat(LIMITS.jsonBodyBytes) });
