import type { ChargeTitle, CollectionLine } from '@kursiva/core/contract/charges';
import { isStaff } from '@kursiva/core/contract/endpoint';
import {
  daysBetween,
  firstDayOf,
  monthOf,
  type LocalDate,
  type LocalMonth,
} from '@kursiva/core/rules/dates';
import type { ChargeOrigin } from '@kursiva/core/rules/pricing';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import { isUnpaid } from './lines';

const HALF_A_YEAR_DAYS = 180;

/** What a charge is called and why it exists, in the vocabulary of staff or of a family. */
export function useChargeWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const reader = isStaff(useMembership().role) ? 'staff' : 'family';

  const monthName = (month: LocalMonth) =>
    Math.abs(daysBetween(today, firstDayOf(month))) < HALF_A_YEAR_DAYS
      ? format.monthName(month)
      : format.month(month);

  function originTitle(origin: ChargeOrigin): string {
    switch (origin.kind) {
      case 'lesson':
        return t('charges.title.lesson', { date: format.shortDate(origin.start, today) });
      case 'package':
        return t(origin.number > 1 ? 'charges.title.renewal' : 'charges.title.package', origin);
      case 'instalment':
        return origin.of > 1 ? t('charges.title.instalment', origin) : t('charges.title.courseFee');
      case 'month':
        return t('charges.title.month', { month: monthName(origin.month) });
      case 'one_off':
        return origin.description || t('charges.title.oneOff');
    }
  }

  function why(origin: ChargeOrigin): string {
    switch (origin.kind) {
      case 'lesson':
        return t('charges.why.lesson', {
          date: format.dateLong(origin.start),
          time: format.time(origin.start),
          duration: format.duration(origin.durationMin),
        });
      case 'package':
        return t(origin.number > 1 ? 'charges.why.package' : 'charges.why.firstPackage', {
          number: origin.number,
          lessons: t('common.lessons', { count: origin.size }),
        });
      case 'instalment':
        return origin.of > 1 ? t('charges.why.instalment', origin) : t('charges.why.courseFee');
      case 'month':
        return t('charges.why.month', { month: format.month(origin.month) });
      case 'one_off':
        return t('charges.why.oneOff');
    }
  }

  const title = ({ origin, planLabel }: ChargeTitle) => dotted(planLabel, originTitle(origin));

  function lineTitle({ charge, chargeIds }: CollectionLine): string {
    if (chargeIds.length === 1) return title(charge);
    const month = monthName(monthOf(charge.dueDate));
    return dotted(
      charge.planLabel,
      t('charges.title.lessons', { month, lessons: chargeIds.length }),
    );
  }

  const due = (date: LocalDate) =>
    date === today
      ? t(`charges.${reader}.dueToday`)
      : t(`charges.${reader}.due`, { date: format.shortDate(date, today) });

  const standing = (line: CollectionLine) =>
    dotted(
      line.status === 'overdue'
        ? t('charges.daysLate', { count: daysBetween(line.charge.dueDate, today) })
        : due(line.charge.dueDate),
      isUnpaid(line) &&
        line.paidKurus > 0 &&
        t('charges.partPaid', { amount: format.money(line.paidKurus) }),
      isUnpaid(line) && line.charge.cardPaymentUnderWay && t('charges.cardUnderWay'),
    );

  return {
    reader,
    monthName,
    /** 2/3. taksit */
    originTitle,
    /** Piyano · 2/3. taksit */
    title,
    /** The same, or: Piyano · Ocak ayında 4 ders */
    lineTitle,
    /** One sentence. */
    why,
    /** vade 15 Oca */
    due,
    /** 6 gün gecikti · ₺200,00 ödendi */
    standing,
  } as const;
}
