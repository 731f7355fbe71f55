import { z } from 'zod';
import { LANGUAGES } from '../rules/language';
import { LIMITS } from '../rules/limits';
import { readTypedPhone } from '../rules/phone';

// A check's message is a refusal code, which `checkInput` hands on for the field.

export const id = z.guid().toLowerCase();

export const ids = (most: number = LIMITS.largestPage) =>
  z
    .array(id)
    .max(most)
    .overwrite((list) => [...new Set(list)]);

/** Control characters other than white space, and surrogate halves, which cannot be stored. */
const UNSTORABLE = /[^\P{Cc}\s]|\p{Cs}/u;

const text = z
  .string()
  .refine((typed) => !UNSTORABLE.test(typed), 'bad_characters')
  .overwrite((typed) => typed.replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, ''))
  .normalize()
  .trim();

const line = text.overwrite((typed) => typed.replace(/\s+/g, ' ')).max(LIMITS.nameLength);

export const name = line.min(1);
export const searchText = line;
export const reason = text.min(1).max(LIMITS.noteLength);

/** A field that may be left out, and that is cleared by `null` or by a blank form field. */
export const clearable = <Output>(field: z.ZodType<Output, string>) =>
  z
    .string()
    .nullable()
    .transform((typed) => typed?.trim() || null)
    .pipe(field.nullable())
    .optional();

const inKnownYears = (value: string) => value >= '1900' && value < '2100';

export const localDate = z.iso
  .date({ error: 'invalid_date', abort: true })
  .refine(inKnownYears, { error: 'invalid_date', abort: true });

export const localMonth = z
  .string()
  .regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, { error: 'invalid_date', abort: true });

export const localTime = z.iso.time({ precision: -1, error: 'invalid_time', abort: true });

export const localDateTime = z
  .string()
  .regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d(:00)?$/, { error: 'invalid_start', abort: true })
  .refine((value) => localDate.safeParse(value.slice(0, 10)).success, {
    error: 'invalid_date',
    abort: true,
  })
  .overwrite((value) => value.slice(0, 16));

// For response fields computed from an input, which may fall after 2099: a plan's last instalment.
export const computedDate = z.iso.date();
export const computedMonth = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const computedDateTime = z.iso.datetime({ local: true, precision: -1 });

/** The bounds on year, fraction and UTC offset keep a timestamp within what PostgreSQL parses. */
const STORABLE_TIMESTAMP = /^[12][^.]+(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/;

export const moment = z.iso
  .datetime({ offset: true })
  .refine((value) => STORABLE_TIMESTAMP.test(value), 'invalid_date');

export const inputMoment = moment.refine(inKnownYears, 'invalid_date');

/** An amount that a user enters. */
export const amountKurus = z
  .int()
  .min(1, 'amount_out_of_range')
  .max(LIMITS.amountKurus, 'amount_out_of_range');

/** An amount or a total in an answer. */
export const kurus = z.int();
export const count = z.int().nonnegative();

/** Text as people type it, which `read` turns into its one stored form. */
export const typedAs = (read: (typed: string) => string | undefined, code: string) =>
  text
    .min(1)
    .max(254)
    .transform((typed, context) => {
      const value = read(typed);
      if (value === undefined) context.addIssue(code);
      return value ?? z.NEVER;
    });

export const phone = typedAs(readTypedPhone, 'invalid_phone');

export const language = z.enum(LANGUAGES);

/** A yes or no that may travel in a query. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const nothing = z.object({});

export const pageFields = {
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.largestPage).default(LIMITS.pageSize),
};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
