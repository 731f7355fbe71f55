import { plusDays } from '@kursiva/core/rules/dates';
import { LIMITS } from '@kursiva/core/rules/limits';
import type { AnyInput, InputField } from '../permissions/fixture/inputFields';

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2099-12-31';
export const BOUNDARY_DATE_TIMES = [`${MIN_DATE}T00:00`, `${MAX_DATE}T23:59`];

const DATE_AND_TIME_BOUNDARIES = [
  MIN_DATE,
  MAX_DATE,
  '1900-01',
  '2099-12',
  '00:00',
  '23:59',
  ...BOUNDARY_DATE_TIMES,
  `${MIN_DATE}T00:00:00+14:59`,
  `${MAX_DATE}T23:59:59-14:59`,
];

// U+FDFA expands to 18 characters under NFKD, and a lone combining accent folds to none.
const TEXT_BOUNDARIES = [
  '',
  '\u0301',
  '\ufdfa'.repeat(LIMITS.nameLength),
  '\ufdfa'.repeat(LIMITS.noteLength),
];

const UUID = /^[\da-f-]{36}$/;
const DATE = /^\d{4}-\d\d-\d\d$/;
const MONTH_DATE_OR_DATE_TIME = /^\d{4}-\d\d(-\d\d(T\d\d:\d\d)?)?$/;
const CAPITALIZED_NAME = /^\p{Lu}/u;

/** Sets every month, date and date-time in `input` to the matching prefix of `dateTime`. */
export const replaceAllDates = (input: AnyInput, dateTime: string): AnyInput =>
  JSON.parse(JSON.stringify(input), (_key, value) =>
    typeof value === 'string' && MONTH_DATE_OR_DATE_TIME.test(value)
      ? dateTime.slice(0, value.length)
      : value,
  );

export const buildUnknownId = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** Returns a value of the same type as `sample` that is distinct for each `index`. */
function buildDistinctValue(sample: unknown, index: number): unknown {
  if (Array.isArray(sample)) return [buildDistinctValue(sample[0], index)];
  if (typeof sample === 'object' && sample) {
    return Object.fromEntries(
      Object.entries(sample).map(([key, value]) => [key, buildDistinctValue(value, index)]),
    );
  }
  const text = String(sample);
  if (sample === undefined || UUID.test(text)) return buildUnknownId(index);
  if (DATE.test(text)) return plusDays(text, index);
  return CAPITALIZED_NAME.test(text) ? `${text} ${index}` : sample;
}

/** Lists boundary values of all types. The caller keeps those that the field's schema accepts. */
export function listBoundaryCandidates({ schema }: InputField, validValue: unknown): unknown[] {
  const validItems: unknown[] = Array.isArray(validValue) ? validValue : [];
  const longestArray = Array.from(
    { length: schema.maxItems ?? 0 },
    (_, index) => validItems[index] ?? buildDistinctValue(validItems[0], index),
  );
  const isFreeText = schema.maxLength !== undefined;
  return [
    undefined,
    false,
    schema.minimum,
    schema.maximum,
    longestArray,
    ...(schema.enum ?? []),
    ...TEXT_BOUNDARIES,
    ...(isFreeText ? [] : DATE_AND_TIME_BOUNDARIES),
  ];
}
