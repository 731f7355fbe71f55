import { contract } from '@kursiva/core/contract';
import { checkInput } from '@kursiva/core/contract/refusal';
import { monthsOf, type Period } from '@kursiva/core/rules/reportPeriod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Columns, SelectField } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

const YEARS_AHEAD = 1;
const YEARS_OFFERED = 12;

interface CustomPeriodProps {
  period: Period;
  onChoose: (period: Period) => void;
}

export function CustomPeriod({ period, onChoose }: CustomPeriodProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const latestYear = Number(useNow().today.slice(0, 4)) + YEARS_AHEAD;
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => String(latestYear - back));
  const [draft, setDraft] = useState(period);
  const checked = checkInput(contract.getReport.input, draft);
  const refusal = 'fields' in checked ? checked.fields.to : undefined;

  return (
    <>
      {(['from', 'to'] as const).map((end) => {
        const [year, month] = draft[end].split('-');
        const field = {
          value: draft[end],
          onChange: (chosen: string) => setDraft({ ...draft, [end]: chosen }),
        };
        return (
          <Columns key={end} least={120}>
            <SelectField
              {...field}
              label={t(`reports.${end}.month`)}
              options={monthsOf({ from: `${year}-01`, to: `${year}-12` }).map((value) => ({
                value,
                label: format.monthName(value),
              }))}
            />
            <SelectField
              {...field}
              label={t(`reports.${end}.year`)}
              options={years.map((label) => ({ value: `${label}-${month}`, label }))}
            />
          </Columns>
        );
      })}
      <Button
        label={t('reports.showReport')}
        disabledReason={refusal && format.refusal(refusal)}
        onPress={() => onChoose(draft)}
      />
    </>
  );
}
