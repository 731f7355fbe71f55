import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { audit, sum } from './audit';
import { openDesk } from './desk';

const server = sharedServer();

// Each month has two lessons per student, on the 10th and the 26th. Worked out on paper:
// - Hourly, 50 minutes: ₺850 → 708,33 a lesson, and from February ₺1.000 → 833,33. One November lesson is excused.
// - Package of 4, ₺3.000: used up on 26 October, 26 December and 26 February, each renewal due a week
//   later. "Do not renew" in April makes the fourth the last, so May's and June's lessons are not priced.
// - Fixed, ₺10.000 in 9: 1.111,11 each, and the spare kuruş first.
// - Monthly, ₺2.000, with ₺1.200 for September. The student leaves the group in May.
const DUE: Record<string, [hourly: number, inPackages: number, fixed: number, monthly: number]> = {
  '2027-09': [141_666, 300_000, 111_112, 120_000],
  '2027-10': [141_666, 0, 111_111, 200_000],
  '2027-11': [70_833, 300_000, 111_111, 200_000],
  '2027-12': [141_666, 0, 111_111, 200_000],
  '2028-01': [141_666, 300_000, 111_111, 200_000],
  '2028-02': [166_666, 0, 111_111, 200_000],
  '2028-03': [166_666, 300_000, 111_111, 200_000],
  '2028-04': [166_666, 0, 111_111, 200_000],
  '2028-05': [166_666, 0, 111_111, 200_000],
  '2028-06': [166_666, 0, 0, 0],
};

/** The excused lesson was paid in November and corrected in December, whose lessons its credit paid. */
const COLLECTED_BEYOND_DUE: Record<string, number> = { '2027-11': 70_833, '2027-12': -70_833 };

test('a school year under all four plan types adds up to the sums worked out on paper', async () => {
  server.clock.set('2027-09-01T08:00:00+03:00');
  const desk = await openDesk(server);
  const { owner, school } = desk;
  const others = await Promise.all(['Nil', 'Çağrı', 'Ada'].map((name) => school.addStudent(name)));
  const studentIds = [desk.studentId, ...others.map(({ id }) => id)];
  const [ipek, nil, cagri, ada] = studentIds as [string, string, string, string];
  const { id: groupId } = await desk.group([cagri, ada]);

  const firstDue = '2027-09-15';
  const hourly = await desk.plan({ studentId: ipek, firstDue });
  const ofFour = await desk.plan({
    studentId: nil,
    firstDue,
    type: 'package',
    packageSize: 4,
    amountKurus: 300_000,
  });
  await desk.plan({
    studentId: cagri,
    groupId,
    firstDue,
    type: 'fixed',
    instalments: 9,
    amountKurus: 1_000_000,
  });
  await desk.plan({
    studentId: ada,
    groupId,
    firstDue,
    type: 'monthly',
    amountKurus: 200_000,
    firstMonthKurus: 120_000,
  });

  let latestOfIpek = { id: '' };
  const onTheFirst: Record<string, () => Promise<unknown>> = {
    '2027-12': () => desk.mark(latestOfIpek, 'excused'),
    '2028-02': () => owner.call('updatePlan', { id: hourly.id, amountKurus: 100_000 }),
    '2028-04': () => owner.call('updatePlan', { id: ofFour.id, renews: false }),
    '2028-05': () => owner.call('removeGroupMember', { id: groupId, studentId: ada }),
  };

  for (const month of Object.keys(DUE)) {
    server.clock.set(`${month}-01T08:30:00+03:00`);
    await server.sweep();
    await onTheFirst[month]?.();

    for (const day of [`${month}-10`, `${month}-26`]) {
      server.clock.set(`${day}T08:00:00+03:00`);
      latestOfIpek = await desk.hold(`${day}T10:00`, { durationMin: 50 });
      await desk.hold(`${day}T11:00`, { studentId: nil });
      const { id, roster } = await desk.book(`${day}T12:00`, { groupId });
      const marks = roster.map(({ studentId }) => ({ studentId, mark: 'absent' as const }));
      await owner.call('markAttendance', { id, marks });
    }

    if (month === '2027-12') await owner.call('spendCredit', { studentId: ipek });
    const unpaid = await desk.charges({ status: 'unpaid' });
    const due = unpaid.filter((charge) => charge.dueDate.startsWith(month));
    await desk.collect(
      due,
      sum(due, (charge) => charge.amountKurus - charge.paidKurus),
    );
  }

  const { charges, credits, report } = await audit(desk, studentIds);
  for (const [month, expected] of Object.entries(DUE)) {
    const ofMonth = charges.filter((charge) => charge.dueDate.startsWith(month));
    const paidBy = (id: string) =>
      sum(ofMonth, (charge) => (charge.studentId === id ? charge.paidKurus : 0));
    const dueKurus = sum(expected, Number);
    expect(studentIds.map(paidBy), month).toEqual(expected);
    expect(report.months).toContainEqual({
      month,
      dueKurus,
      collectedKurus: dueKurus + (COLLECTED_BEYOND_DUE[month] ?? 0),
    });
  }
  expect(report).toMatchObject({ dueKurus: 5_390_827, collectedKurus: 5_390_827 });
  expect(credits).toEqual([]);
  expect(await desk.unpriced()).toHaveLength(4);
});
