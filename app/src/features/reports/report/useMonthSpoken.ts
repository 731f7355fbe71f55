import type { MonthFigures } from '@kursiva/core/contract/reports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';

/** A month's figures as one sentence, for a screen reader. */
export function useMonthSpoken() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ month, collectedKurus, dueKurus }: MonthFigures) =>
    t('reports.monthSpoken', {
      month: format.month(month),
      collected: format.money(collectedKurus),
      due: format.money(dueKurus),
    });
}
