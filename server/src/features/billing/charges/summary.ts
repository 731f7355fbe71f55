import type { Answer, Parsed } from '@kursiva/core/contract';
import { firstDayOf, lastDayOf, monthOf } from '@kursiva/core/rules/dates';
import { and, eq, lte } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { found } from '../../../db/queries';
import { visibleMoney } from '../../../db/scope';
import { charges } from '../../../db/tables/billing';
import { paymentParts } from '../../../db/tables/payments';
import { isUnpaid, overdueTotal, unpaidTotal } from '../moneySql';
import { countUnpriced } from '../plans/lessonPricing';
import { collectedBetween, creditHeld } from '../totals';

export async function monthsMoney(context: MemberContext, branchId?: string) {
  const { db, scope, today } = context;
  const [from, to] = [firstDayOf(monthOf(today)), lastDayOf(monthOf(today))];
  const [collectedKurus, owed] = await Promise.all([
    collectedBetween(context, { from, to, branchId }),
    db
      .select({ remainingKurus: unpaidTotal, overdueKurus: overdueTotal(today) })
      .from(charges)
      .where(and(visibleMoney(scope, charges, branchId), isUnpaid, lte(charges.dueDate, to)))
      .then(found),
  ]);
  return { ...owed, collectedKurus, expectedKurus: collectedKurus + owed.remainingKurus };
}

export async function getCollectionsSummary(
  context: MemberContext,
  { branchId }: Parsed<'getCollectionsSummary'>,
): Promise<Answer<'getCollectionsSummary'>> {
  const [money, creditKurus, unpricedCount] = await Promise.all([
    monthsMoney(context, branchId),
    creditHeld(context, branchId ? eq(paymentParts.branchId, branchId) : undefined),
    countUnpriced(context, branchId),
  ]);
  return { month: monthOf(context.today), ...money, creditKurus, unpricedCount };
}
