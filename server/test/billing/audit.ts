import { expect } from 'vitest';
import { everyPage, type Desk } from './desk';

export const PERIOD = { from: '2026-07', to: '2029-06' };

export const sum = <Item>(items: readonly Item[], kurusOf: (item: Item) => number) =>
  items.reduce((total, item) => total + kurusOf(item), 0);

const kurusIn = (cell = '') => Number(cell.replace(',', ''));

async function readCsv({ owner }: Desk, name: 'exportCharges' | 'exportPayments' | 'exportReport') {
  const text = await (await owner.send(name, { ...PERIOD, language: 'en' })).text();
  const [headings = [], ...rows] = text
    .trim()
    .split('\r\n')
    .map((line) => line.split(';'));
  return {
    totalOf: (heading: string) => sum(rows, (row) => kurusIn(row[headings.indexOf(heading)])),
    row: (title: string) =>
      rows
        .find(([first]) => first === title)
        ?.slice(1)
        .map(kurusIn),
  };
}

/** Checks that the books are whole, and that every view of them agrees to the kuruş. */
export async function audit(desk: Desk, studentIds: readonly string[]) {
  const { owner } = desk;
  const limit = 200;
  const [charges, lines, payments, payBacks, credits, summary, dashboard, report] =
    await Promise.all([
      desk.charges(),
      everyPage((cursor) => owner.call('listCollections', { status: 'unpaid', limit, cursor })),
      everyPage((cursor) => owner.call('listPayments', { limit, cursor })),
      everyPage((cursor) => owner.call('listPayBacks', { limit, cursor })),
      owner.call('listCredits', {}),
      owner.call('getCollectionsSummary', {}),
      owner.call('getDashboard', {}),
      owner.call('getReport', PERIOD),
    ]);
  const standing = charges.filter((charge) => charge.status !== 'void');
  const movements = [
    ...payments
      .filter((payment) => !payment.reversal)
      .map((payment) => ({ at: payment.receivedAt!, kurus: payment.amountKurus })),
    ...payBacks
      .filter((payBack) => !payBack.undone)
      .map((payBack) => ({ at: payBack.paidAt, kurus: -payBack.amountKurus })),
  ];
  const collectedIn = (month: string) =>
    sum(movements, ({ at, kurus }) => (at.startsWith(month) ? kurus : 0));
  const dueIn = (month: string) =>
    sum(standing, (charge) => (charge.dueDate.startsWith(month) ? charge.amountKurus : 0));
  const unpaidOf = (some: readonly { amountKurus: number; paidKurus: number }[]) =>
    sum(some, (charge) => charge.amountKurus - charge.paidKurus);
  const [collected, due] = [collectedIn(''), dueIn('')];
  const creditKurus = sum(credits.items, (credit) => credit.creditKurus);

  expect(collected).toBe(sum(charges, (charge) => charge.paidKurus) + creditKurus);
  const allocations = payments.flatMap((payment) => payment.allocations);
  for (const { id, status, amountKurus, paidKurus } of charges) {
    expect(paidKurus).toBeLessThanOrEqual(status === 'void' ? 0 : amountKurus);
    expect(sum(allocations, (one) => (one.chargeId === id ? one.amountKurus : 0))).toBe(paidKurus);
  }
  for (const payment of payments) {
    const pieces = [
      ...payment.allocations.map((allocation) => allocation.amountKurus),
      ...payment.parts.flatMap((part) => [part.creditKurus, part.paidBackKurus]),
    ];
    expect(Math.min(...pieces)).toBeGreaterThanOrEqual(0);
    expect(sum(pieces, Number)).toBe(payment.reversal ? 0 : payment.amountKurus);
  }

  const thisMonth = {
    collectedKurus: collectedIn(summary.month),
    overdueKurus: unpaidOf(standing.filter((charge) => charge.dueDate < dashboard.today)),
  };
  expect(dashboard).toMatchObject(thisMonth);
  expect(summary).toMatchObject({ ...thisMonth, creditKurus });
  expect(unpaidOf(lines)).toBe(unpaidOf(standing));
  expect(report).toMatchObject({ dueKurus: due, collectedKurus: collected });
  expect(report.months).toEqual(
    report.months.map(({ month }) => ({
      month,
      dueKurus: dueIn(month),
      collectedKurus: collectedIn(month),
    })),
  );

  const [chargesFile, paymentsFile, reportFile, statements] = await Promise.all([
    readCsv(desk, 'exportCharges'),
    readCsv(desk, 'exportPayments'),
    readCsv(desk, 'exportReport'),
    Promise.all(studentIds.map((studentId) => owner.call('getStatement', { studentId, limit: 1 }))),
  ]);
  expect(chargesFile.totalOf('Due (TL)')).toBe(due);
  expect(chargesFile.totalOf('Remaining (TL)')).toBe(unpaidOf(standing));
  expect(paymentsFile.totalOf('Collected (TL)')).toBe(collected);
  expect(reportFile.row('Total')).toEqual([due, collected]);
  expect(statements.map(({ items }) => items[0]?.balanceKurus ?? 0)).toEqual(
    studentIds.map((id) => {
      const isTheirs = (row: { studentId: string }) => row.studentId === id;
      return unpaidOf(standing.filter(isTheirs)) - (credits.items.find(isTheirs)?.creditKurus ?? 0);
    }),
  );

  return { charges, payments, payBacks, credits: credits.items, report };
}
