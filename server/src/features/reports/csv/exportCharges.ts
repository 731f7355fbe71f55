import type { ChargeStatus } from '@kursiva/core/contract/charges';
import { dateOf, timeOf, type LocalDate } from '@kursiva/core/rules/dates';
import type { ChargeOrigin } from '@kursiva/core/rules/pricing';
import { and, sql } from 'drizzle-orm';
import { visibleMoney } from '../../../db/scope';
import { charges } from '../../../db/tables/billing';
import { branches } from '../../../db/tables/institution';
import { students } from '../../../db/tables/students';
import type { Handler } from '../../../http/handler';
import { chargeStatus, isDue, isUnpaid, planLabel, remainingKurus } from '../../billing/moneySql';
import { dayInPeriod } from '../loadReport';
import { csvFile, dateCell, inBatches, type Columns } from './csvFile';
import type { Words } from './words';

type Row = Record<'id' | 'student' | 'branch' | 'amount' | 'due' | 'paid' | 'remaining', string> & {
  day: LocalDate;
  plan: string | null;
  origin: ChargeOrigin;
  status: ChargeStatus;
};

function describe(origin: ChargeOrigin, words: Words): string {
  switch (origin.kind) {
    case 'lesson': {
      const when = `${dateCell(dateOf(origin.start))} ${timeOf(origin.start)}`;
      return words.lesson(when, origin.durationMin);
    }
    case 'package':
      return words.package(origin.number, origin.size);
    case 'instalment':
      return words.instalment(origin.number, origin.of);
    case 'month':
      return words.monthlyFee(words.monthName(origin.month));
    case 'one_off':
      return origin.description;
  }
}

const columnsIn = (words: Words): Columns<Row> => [
  [words.dueDate, (row) => dateCell(row.day)],
  [words.student, (row) => row.student || words.deletedStudent],
  [words.branch, (row) => row.branch],
  [words.plan, (row) => row.plan],
  [words.description, (row) => describe(row.origin, words)],
  [words.status, (row) => words.chargeStatuses[row.status]],
  [words.amount, (row) => BigInt(row.amount)],
  [words.due, (row) => BigInt(row.due)],
  [words.paid, (row) => BigInt(row.paid)],
  [words.remaining, (row) => BigInt(row.remaining)],
  [words.reference, (row) => row.id],
];

/** A void charge is listed with nothing due, so each column adds up to what the app shows. */
export const exportCharges: Handler<'exportCharges'> = (context, filter) =>
  csvFile(context, 'charges', filter, ({ db, scope, today }, words) =>
    inBatches(
      db,
      columnsIn(words),
      sql`select ${charges.id}, ${charges.dueDate} as day, ${charges.origin},
          ${students.name} as student, ${branches.name} as branch,
          ${planLabel} as plan, ${chargeStatus(today)} as status,
          ${charges.amountKurus} as amount, ${charges.paidKurus} as paid,
          case when ${isDue} then ${charges.amountKurus} else 0 end as due,
          case when ${isUnpaid} then ${remainingKurus} else 0 end as remaining
        from ${charges}
        join ${students} on ${students.id} = ${charges.studentId}
        join ${branches} on ${branches.id} = ${charges.branchId}
        where ${and(visibleMoney(scope, charges, filter.branchId), dayInPeriod(charges.dueDate, filter))}
        order by day, student, ${charges.createdAt}, ${charges.id}`,
    ),
  );
