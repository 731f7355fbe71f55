import { plusDays, type LocalDate } from '@kursiva/core/rules/dates';
import { tr as planningTexts } from '../../app/src/i18n/catalogues/planning';
import type { Caller } from '../caller';

/**
 * Creates closed days for the holidays up to 120 days after `today`.
 * Holidays within 3 days of `today` are skipped, so that the demo opens on a day with lessons.
 */
export async function acceptHolidays(owner: Caller, today: LocalDate): Promise<void> {
  const { items } = await owner.call('listHolidays', {});
  const days = items
    .filter(({ firstDay }) => firstDay < plusDays(today, 120))
    .filter(
      ({ firstDay, lastDay }) => lastDay < plusDays(today, -3) || firstDay > plusDays(today, 3),
    )
    .map(({ key, isClosed, ...period }) => ({
      ...period,
      name: planningTexts.holidays.names[key],
    }));
  if (days.length > 0) await owner.call('createClosedDays', { days });
}
