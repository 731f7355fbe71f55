import type { z } from 'zod';
import type { Language } from '../rules/language';
import { formatMoney } from '../rules/money';
import { refusals, type RefusalCode } from './index';

export interface RefusalDetails {
  /** The input that caused the refusal, beside which a form shows it. */
  field?: string;
  /** With `invalid_input`: what is wrong with each input. */
  fields?: Record<string, Refusal>;
  [detail: string]: unknown;
}

/** Why a request was not carried out. On the wire it also has an English `message`. */
export interface Refusal extends RefusalDetails {
  code: RefusalCode;
}

export const isRefusalCode = (code: unknown): code is RefusalCode =>
  typeof code === 'string' && Object.hasOwn(refusals, code);

/** Details whose name ends in `Kurus` are written as money. */
export function refusalText(refusal: Refusal, language: Language): string {
  return refusals[refusal.code][language].replace(/{{(\w+)}}/g, (_, name: string) =>
    name.endsWith('Kurus') ? formatMoney(Number(refusal[name])) : String(refusal[name]),
  );
}

function refusalFor(issue: z.core.$ZodIssue): Refusal {
  const isBlank = issue.input === undefined || issue.input === null || issue.input === '';
  if (isBlank && issue.code !== 'custom') return { code: 'required' };
  if (isRefusalCode(issue.message)) return { code: issue.message };
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'string') return { code: 'too_long', limit };
    return { code: issue.origin === 'array' ? 'too_many' : 'too_large', limit };
  }
  if (issue.code === 'too_small') {
    const isEmpty = issue.origin === 'string' || issue.origin === 'array';
    return isEmpty ? { code: 'required' } : { code: 'too_small', limit: Number(issue.minimum) };
  }
  return { code: 'invalid_value' };
}

const MOST_FIELDS_NAMED = 20;

/** Checks input the same way for a form and for the server: its value, or each field's refusal. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): { value: z.output<Schema> } | { fields: Record<string, Refusal> } {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const fields: Record<string, Refusal> = {};
  for (const issue of result.error.issues.slice(0, MOST_FIELDS_NAMED)) {
    fields[issue.path.join('.')] ??= refusalFor(issue);
  }
  return { fields };
}
