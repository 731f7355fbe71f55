import type { ClosedPeriod } from '@kursiva/core/rules/closedDays';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';

/** "8 – 11 March 2027, first day from 13:00" */
export function usePeriodText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ firstDay, lastDay, fromTime }: ClosedPeriod): string => {
    const isOneDay = firstDay === lastDay;
    const days = isOneDay ? format.dayWithYear(firstDay) : format.dateRange(firstDay, lastDay);
    if (!fromTime) return days;
    return `${days}, ${t(`planning.closed.${isOneDay ? 'from' : 'firstDayFrom'}`, { time: fromTime })}`;
  };
}
