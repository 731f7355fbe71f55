import { contract, type EndpointName, type Input } from '@kursiva/core/contract';
import { checkInput, type Refusal } from '@kursiva/core/contract/refusal';
import { readTypedAmount } from '@kursiva/core/rules/money';
import { skip, type Skip } from '@/api/useRead';

/** An endpoint's input as a form holds it: any field may still be blank or mistyped. */
export type Draft<Name extends EndpointName> = Name extends unknown
  ? { [Field in keyof Input<Name>]?: unknown }
  : never;

/** Checks a draft by the contract. Text in a field named `…Kurus` is read as a typed amount. */
export function checkDraft<Name extends EndpointName>(
  name: Name,
  draft: object,
): { input: Input<Name> } | { fields: Record<string, Refusal> } {
  const input: Record<string, unknown> = { ...draft };
  const amountProblems: Record<string, Refusal> = {};
  for (const [field, typed] of Object.entries(input)) {
    if (!field.endsWith('Kurus') || typeof typed !== 'string') continue;
    const amount = typed.trim() ? readTypedAmount(typed) : { kurus: undefined };
    if ('kurus' in amount) input[field] = amount.kurus;
    else amountProblems[field] = { code: amount.problem };
  }
  const checked = checkInput(contract[name].input, input);
  if ('fields' in checked) return { fields: { ...checked.fields, ...amountProblems } };
  return { input: input as Input<Name> };
}

/** For a check or a preview while the user is still choosing: the input once it is valid. */
export function validInput<Name extends EndpointName>(
  name: Name,
  draft: Draft<Name>,
): Input<Name> | Skip {
  const checked = checkDraft(name, draft);
  return 'input' in checked ? checked.input : skip;
}
