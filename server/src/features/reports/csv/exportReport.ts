import type { Report } from '@kursiva/core/contract/reports';
import { isAnyOf } from '../../../db/queries';
import { branches } from '../../../db/tables/institution';
import type { Handler } from '../../../http/handler';
import { loadReport } from '../loadReport';
import { csvFile, type Cell } from './csvFile';
import type { Words } from './words';

const decimalCell = (value: number): Cell => BigInt(Math.round(value * 100));

function moneyTable(report: Report, words: Words): Cell[][] {
  return [
    [words.month, words.due, words.collected],
    ...report.months.map(({ month, dueKurus, collectedKurus }) => [
      words.monthName(month),
      BigInt(dueKurus),
      BigInt(collectedKurus),
    ]),
    [words.total, BigInt(report.dueKurus), BigInt(report.collectedKurus)],
  ];
}

function attendanceTable({ attendance }: Report, words: Words): Cell[][] {
  const { present, absent, excused, rate } = attendance;
  return [
    [...words.marks, words.attendanceRate],
    [present, absent, excused, rate === null ? null : decimalCell(rate * 100)],
  ];
}

function teacherTable({ teachers }: Report, words: Words): Cell[][] {
  return [
    [words.teacher, ...words.lessonCounts],
    ...teachers.map(({ name, done, minutesDone, scheduled, cancelled }) => [
      name,
      done,
      decimalCell(minutesDone / 60),
      scheduled,
      cancelled,
    ]),
  ];
}

export const exportReport: Handler<'exportReport'> = async (context, filter) => {
  const report = await loadReport(context, filter);
  return csvFile(context, 'report', filter, async function* (snapshot, words) {
    const { db, scope, institution } = snapshot;
    const covered = await db
      .select({ name: branches.name })
      .from(branches)
      .where(isAnyOf(branches.id, filter.branchId ? [filter.branchId] : scope.branchIds))
      .orderBy(branches.name);
    yield [
      [words.institution, institution.name],
      [words.branch, covered.map(({ name }) => name).join(', ')],
      [words.period, `${words.monthName(filter.from)} – ${words.monthName(filter.to)}`],
    ];

    for (const table of [moneyTable, attendanceTable, teacherTable]) {
      yield [[], ...table(report, words)];
    }
  });
};
