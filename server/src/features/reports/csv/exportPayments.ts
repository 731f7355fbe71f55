import type { PaymentMethod } from '@kursiva/core/contract/charges';
import { timeOf, type LocalDate } from '@kursiva/core/rules/dates';
import type { Zone } from '@kursiva/core/rules/zone';
import { and, sql } from 'drizzle-orm';
import { authorName } from '../../../db/lookups';
import { visibleMoney } from '../../../db/scope';
import { branches } from '../../../db/tables/institution';
import { takings } from '../../../db/tables/payments';
import { students } from '../../../db/tables/students';
import type { Handler } from '../../../http/handler';
import { dayInPeriod } from '../loadReport';
import { csvFile, dateCell, inBatches, type Columns } from './csvFile';
import type { Words } from './words';

type Row = Record<'id' | 'student' | 'branch' | 'kurus' | 'at', string> & {
  kind: 'payment' | 'pay_back';
  day: LocalDate;
  method: PaymentMethod;
  struck: boolean;
  author: string | null;
};

const columnsIn = (words: Words, zone: Zone): Columns<Row> => [
  [words.date, (row) => dateCell(row.day)],
  [words.time, (row) => timeOf(zone.momentOf(new Date(row.at)))],
  [words.student, (row) => row.student || words.deletedStudent],
  [words.branch, (row) => row.branch],
  [words.kind, (row) => words.takingKinds[row.kind]],
  [words.method, (row) => words.methods[row.method]],
  [words.status, (row) => (row.struck ? words.struck : words.standing)],
  [words.amount, (row) => BigInt(row.kurus)],
  [words.collected, (row) => (row.struck ? 0n : BigInt(row.kurus))],
  // The author of a card payment is a parent, whose account is no business of this file.
  [
    words.recordedBy,
    (row) => (row.kind === 'payment' && row.method === 'online' ? null : row.author),
  ],
  [words.reference, (row) => row.id],
];

/** A row for each student's part of a payment or pay-back. A reversed one collects nothing. */
export const exportPayments: Handler<'exportPayments'> = (context, filter) =>
  csvFile(context, 'payments', filter, ({ db, scope, zone }, words) =>
    inBatches(
      db,
      columnsIn(words, zone),
      sql`select ${takings.id}, ${takings.kind}, ${takings.day}, to_json(${takings.at}) as at,
          ${takings.method}, ${takings.kurus}, ${takings.struck},
          ${students.name} as student, ${branches.name} as branch,
          ${authorName(takings.userId)} as author
        from ${takings}
        join ${students} on ${students.id} = ${takings.studentId}
        join ${branches} on ${branches.id} = ${takings.branchId}
        where ${and(visibleMoney(scope, takings, filter.branchId), dayInPeriod(takings.day, filter))}
        order by ${takings.at}, ${takings.id}, student, ${takings.partId}`,
    ),
  );
