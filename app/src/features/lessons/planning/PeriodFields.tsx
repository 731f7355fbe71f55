import { closedPeriod } from '@kursiva/core/contract/closedDays';
import { checkInput } from '@kursiva/core/contract/refusal';
import type { ClosedPeriod } from '@kursiva/core/rules/closedDays';
import { daysBetween, plusDays } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { Columns, DateField, TimeField } from '@/components';
import { useFormat } from '@/i18n/useFormat';

interface PeriodFieldsProps {
  value: ClosedPeriod;
  onChange: (period: ClosedPeriod) => void;
  /** Lets the first day be half a day. */
  withTime?: boolean;
}

/** A range of days. Moving its first day moves all of it. */
export function PeriodFields({ value, onChange, withTime }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const checked = checkInput(closedPeriod, value);
  const errorOf = (field: keyof ClosedPeriod) => {
    const refusal = 'fields' in checked ? checked.fields[field] : undefined;
    return refusal && format.refusal(refusal);
  };
  const length = Math.max(daysBetween(value.firstDay, value.lastDay), 0);

  return (
    <>
      <Columns>
        <DateField
          label={t('planning.firstDay')}
          value={value.firstDay}
          error={errorOf('firstDay')}
          onChange={(firstDay) =>
            onChange({ ...value, firstDay, lastDay: plusDays(firstDay, length) })
          }
        />
        <DateField
          label={t('planning.lastDay')}
          value={value.lastDay}
          min={value.firstDay}
          error={errorOf('lastDay')}
          onChange={(lastDay) => onChange({ ...value, lastDay })}
        />
      </Columns>
      {withTime && (
        <TimeField
          label={t('planning.closed.fromTime')}
          placeholder={t('planning.closed.allDay')}
          value={value.fromTime}
          onChange={(fromTime) => onChange({ ...value, fromTime })}
          onClear={() => onChange({ ...value, fromTime: null })}
        />
      )}
    </>
  );
}
