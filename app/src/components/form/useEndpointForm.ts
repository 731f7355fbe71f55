import type { Answer, EndpointName } from '@kursiva/core/contract';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { useRef, useState } from 'react';
import {
  set,
  useForm,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { Attachment } from '@/api/upload';
import { useAttempt } from '@/api/useWrite';
import { useFormat } from '@/i18n/useFormat';
import { checkDraft, type Draft } from './checkDraft';

/** Where a refusal is kept that belongs to no field on the screen. */
export const NOTICE = 'formNotice';

interface FormOptions<Name extends EndpointName, Values> {
  /** What the form starts with. When fresher values arrive, what the user changed stays. */
  values: Values;
  /** Needed where the values are not the endpoint's input as they stand. */
  toInput?: (values: Values) => Draft<Name>;
  /** For an upload. */
  file?: Attachment;
  onSaved?: (answer: Answer<Name>, values: Values) => unknown;
  /**
   * Answers true for a refusal that the screen shows in its own way. `resubmit` sends the form
   * again with more input, such as a confirmation.
   */
  onRefused?: (refusal: Refusal, resubmit: (more: Draft<Name>) => void) => boolean;
}

export interface EndpointForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setValue' | 'clearErrors'
> {
  submit: () => void;
  busy: boolean;
  disabledReason: string | undefined;
  /** Whether the values are those of the last successful save. */
  isSaved: () => boolean;
  /** The fields that are on the screen, and so can show a refusal. */
  shownFields: Set<string>;
}

/** A form that the endpoint's own schema checks, and that shows each refusal beside its cause. */
export function useEndpointForm<Name extends EndpointName, Values extends FieldValues>(
  name: Name,
  { values, toInput, file, onSaved, onRefused }: FormOptions<Name, Values>,
): EndpointForm<Values> {
  const format = useFormat();
  const [shownFields] = useState(() => new Set<string>());
  const savedValues = useRef<string>(undefined);

  const check = (typed: Values, more?: Draft<Name>) =>
    checkDraft(name, { ...(toInput?.(typed) ?? typed), ...more });

  const errorsFor = (fields: Record<string, Refusal>) =>
    Object.entries(fields).map(([path, refusal]) => ({
      place: [...shownFields].find((field) => `${path}.`.startsWith(`${field}.`)) ?? NOTICE,
      error: { type: refusal.code, message: format.refusal(refusal) },
    }));

  const { control, getValues, setValue, setError, clearErrors, handleSubmit, reset } =
    useForm<Values>({
      values,
      resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
      resolver(typed) {
        const checked = check(typed);
        if ('input' in checked) return { values: typed, errors: {} };
        const errors: FieldErrors<Values> = {};
        for (const { place, error } of errorsFor(checked.fields)) set(errors, place, error);
        return { values: {}, errors };
      },
    });

  const { attempt, busy, disabledReason } = useAttempt(name);

  function show(refusal: Refusal) {
    const fields = refusal.fields ?? { [refusal.field ?? NOTICE]: refusal };
    for (const [index, { place, error }] of errorsFor(fields).entries()) {
      setError(place as Path<Values>, error, { shouldFocus: index === 0 });
    }
  }

  async function save(typed: Values, more?: Draft<Name>): Promise<void> {
    const checked = check(typed, more);
    const outcome = 'input' in checked ? await attempt(checked.input, file) : undefined;
    if (!outcome) return;
    if (!outcome.ok) {
      if (!onRefused?.(outcome.refusal, (added) => void save(typed, added))) show(outcome.refusal);
      return;
    }
    reset(getValues(), { keepDirtyValues: false, keepFieldsRef: true });
    savedValues.current = JSON.stringify(getValues());
    await onSaved?.(outcome.answer, typed);
  }

  return {
    control,
    getValues,
    setValue,
    clearErrors,
    submit: () => void handleSubmit((typed) => save(typed))(),
    busy,
    disabledReason,
    isSaved: () => savedValues.current === JSON.stringify(getValues()),
    shownFields,
  };
}
