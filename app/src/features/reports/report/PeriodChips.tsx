import { lastMonths, schoolYearSoFar, type Period } from '@kursiva/core/rules/reportPeriod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components';
import { useNow } from '@/store/clock';
import { PeriodSheet } from './PeriodSheet';

interface PeriodChipsProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChips({ period, onChange }: PeriodChipsProps) {
  const { t } = useTranslation();
  const { today } = useNow();
  const presets = [
    ['sixMonths', lastMonths(6, today)],
    ['thisMonth', lastMonths(1, today)],
    ['schoolYear', schoolYearSoFar(today)],
    ['twelveMonths', lastMonths(12, today)],
  ] as const;
  // In some months two presets are the same period, so the chosen one is kept by name.
  const [chosen, setChosen] = useState<(typeof presets)[number][0] | null>('sixMonths');
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <ChipRow>
        {presets.map(([name, preset]) => (
          <Chip
            key={name}
            label={t(`reports.periods.${name}`)}
            selected={name === chosen}
            onPress={() => {
              setChosen(name);
              onChange(preset);
            }}
          />
        ))}
        <Chip
          label={t('reports.choosePeriod')}
          icon="calendar-outline"
          selected={chosen === null}
          onPress={() => setChoosing(true)}
        />
      </ChipRow>
      {choosing && (
        <PeriodSheet
          period={period}
          onClose={() => setChoosing(false)}
          onChoose={(custom) => {
            setChoosing(false);
            setChosen(null);
            onChange(custom);
          }}
        />
      )}
    </>
  );
}
