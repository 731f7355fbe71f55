import type { LocalDate } from '@kursiva/core/rules/dates';
import { latestSeriesEnd } from '@kursiva/core/rules/recurrence';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components';
import { FormDate } from '@/components/form';
import type { LessonForm } from './useLessonForm';

/** A month, two common packages, a term and a school year. */
export const USUAL_WEEKS = [4, 8, 12, 18, 36];

export function RepeatUntilField({
  form,
  first,
  optional,
}: LessonForm & { first: LocalDate; optional?: boolean }) {
  const { t } = useTranslation();
  return (
    <FormDate
      form={form}
      name="repeatUntil"
      label={t('lessonEditor.repeatUntil')}
      placeholder={t('lessonEditor.noRepeat')}
      min={first}
      max={latestSeriesEnd(first)}
      optional={optional}
    />
  );
}

/** Sets the end date in one tap. */
export function RepeatShortcuts({
  values,
  change,
  ends,
}: LessonForm & { ends: { label: string; date: LocalDate | null }[] }) {
  return (
    <ChipRow>
      {ends.map(({ label, date }) => (
        <Chip
          key={label}
          label={label}
          selected={values.repeatUntil === date}
          onPress={() => change({ repeatUntil: date })}
        />
      ))}
    </ChipRow>
  );
}
