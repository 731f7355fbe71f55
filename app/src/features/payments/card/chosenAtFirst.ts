import type { CollectionLine } from '@kursiva/core/contract/charges';
import type { Routes } from '@/navigation/routes';

/** The charges that the screen was opened for; or else all that is overdue; or else what is due next. */
export function chosenAtFirst(
  oldestFirst: CollectionLine[],
  { chargeIds, studentId }: Routes['CardPayment'] = {},
): CollectionLine[] {
  if (chargeIds)
    return oldestFirst.filter((line) => line.chargeIds.some((id) => chargeIds.includes(id)));
  const lines = oldestFirst.filter(({ charge }) => !studentId || charge.studentId === studentId);
  return lines.filter(
    ({ status, charge }) => status === 'overdue' || charge.dueDate === lines[0]?.charge.dueDate,
  );
}
