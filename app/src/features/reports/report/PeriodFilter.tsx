import type { LocalDate } from '@kursiva/core/rules/dates';
import { lastMonths, schoolYearSoFar, type Period } from '@kursiva/core/rules/reportPeriod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Divider, Sheet } from '@/components';
import { useNow } from '@/store/clock';
import { ChipCloud } from '../layout';
import { CustomPeriod } from './CustomPeriod';

const presetsOn = (today: LocalDate) =>
  [
    ['thisMonth', lastMonths(1, today)],
    ['sixMonths', lastMonths(6, today)],
    ['twelveMonths', lastMonths(12, today)],
    ['schoolYear', schoolYearSoFar(today)],
  ] as const;

/** In some months two presets are the same period, so a choice has a name. */
export interface PeriodChoice extends Period {
  name: ReturnType<typeof presetsOn>[number][0] | 'custom';
}

interface PeriodFilterProps {
  chosen: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodFilter({ chosen, onChange }: PeriodFilterProps) {
  const { t } = useTranslation();
  const { today } = useNow();
  const [open, setOpen] = useState(false);
  const label = t(`reports.periods.${chosen.name}`);

  function choose(choice: PeriodChoice) {
    setOpen(false);
    onChange(choice);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`${t('reports.period')}: ${label}`}
        iconAfter="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('reports.period')} onClose={() => setOpen(false)}>
          <ChipCloud>
            {presetsOn(today).map(([name, period]) => (
              <Chip
                key={name}
                label={t(`reports.periods.${name}`)}
                selected={name === chosen.name}
                onPress={() => choose({ ...period, name })}
              />
            ))}
          </ChipCloud>
          <Divider />
          <CustomPeriod
            period={chosen}
            onChoose={(period) => choose({ ...period, name: 'custom' })}
          />
        </Sheet>
      )}
    </>
  );
}
