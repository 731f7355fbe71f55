import { closureOn } from '@kursiva/core/rules/closedDays';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { usePeriodText } from '@/features/lessons/planning/closedDays/usePeriodText';
import { dotted } from '@/i18n/dotted';
import type { Timetable } from './timetable';

/** Names what is closed on the days in view, also where it is only one of several branches. */
export function ClosedDayNotice({
  timetable,
  dates,
}: {
  timetable: Timetable;
  dates: LocalDate[];
}) {
  const { t } = useTranslation();
  const periodText = usePeriodText();
  const { branches, closedDays } = timetable;
  const lines = closedDays.flatMap((day) => {
    const branch = branches.find(({ id }) => id === day.branchId);
    if ((day.branchId && !branch) || !dates.some((date) => closureOn([day], date))) return [];
    return dotted(
      `${t('calendar.closed')}: ${day.name}`,
      branches.length > 1 && branch?.name,
      periodText(day),
    );
  });
  return lines.length > 0 && <Notice tone="neutral" icon="lock-closed" text={lines.join('\n')} />;
}
