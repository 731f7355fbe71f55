import type { Charge, CollectionLine } from '@kursiva/core/contract/charges';
import { sumKurus } from '@kursiva/core/rules/money';

type Owed = Pick<Charge, 'amountKurus' | 'paidKurus' | 'status'>;

export const isUnpaid = ({ status }: Owed): boolean => status === 'pending' || status === 'overdue';

export const remainingOf = (owed: Owed): number =>
  isUnpaid(owed) ? owed.amountKurus - owed.paidKurus : 0;

/** One charge by itself, for the parts that show or collect lines. */
export const lineOf = (charge: Charge): CollectionLine => ({
  charge,
  chargeIds: [charge.id],
  amountKurus: charge.amountKurus,
  paidKurus: charge.paidKurus,
  status: charge.status,
});

export const lineKey = (line: CollectionLine): string => line.charge.id;

/** Charges that fall due together, as one line. Void ones count for nothing. */
export function joinedLine(charges: Charge[]): CollectionLine | undefined {
  const live = charges.filter(({ status }) => status !== 'void');
  const first = live.find(isUnpaid) ?? live[0];
  return (
    first && {
      charge: first,
      chargeIds: live.map(({ id }) => id),
      amountKurus: sumKurus(live, (charge) => charge.amountKurus),
      paidKurus: sumKurus(live, (charge) => charge.paidKurus),
      status: first.status,
    }
  );
}

/** Both lists by due date, without any of `others` that would count a charge twice. */
export function withOtherLines(
  lines: CollectionLine[],
  others: CollectionLine[],
): CollectionLine[] {
  const taken = new Set(lines.flatMap((line) => line.chargeIds));
  const placeOf = (line: CollectionLine) => line.charge.dueDate + lineKey(line);
  return [...lines, ...others.filter((line) => !line.chargeIds.some((id) => taken.has(id)))].sort(
    (a, b) => (placeOf(a) < placeOf(b) ? -1 : 1),
  );
}
