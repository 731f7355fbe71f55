import { beforeEach, describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { openDesk, type Desk } from './desk';

const server = sharedServer();
let desk: Desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

async function cancelAndMakeUp(lost: { id: string }, before: () => Promise<unknown>) {
  await desk.owner.call('cancelLesson', { id: lost.id, reason: 'Hasta' });
  await before();
  const { items } = await desk.owner.call('listMakeups', { status: 'open' });
  return desk.hold('2027-02-02T10:00', { durationMin: 30, makeupItemIds: [items[0]!.id] });
}

describe('hourly', () => {
  test('present and absent are charged; excused, cancelled and unmarked are not', async () => {
    await desk.plan();
    await desk.hold('2027-01-05T10:00', { durationMin: 50 });
    await desk.mark(await desk.book('2027-02-01T00:30'), 'absent');
    await desk.mark(await desk.book('2027-01-07T10:00'), 'excused');
    await desk.book('2027-01-08T10:00');
    const { id } = await desk.book('2027-01-09T10:00');
    await desk.owner.call('cancelLesson', { id, reason: 'Hasta' });

    expect(await desk.ledger()).toEqual(['2027-01-31 70833 pending', '2027-02-28 85000 pending']);
  });

  test('a paid lesson that becomes excused leaves credit, which the same charge takes back', async () => {
    const plan = await desk.plan();
    const lesson = await desk.hold('2027-01-05T10:00', { durationMin: 50 });
    const { id } = (await desk.charges())[0]!;
    await desk.collect([{ id }], 70_833);

    await desk.mark(lesson, 'excused');
    expect(await desk.charges()).toMatchObject([{ id, status: 'void', paidKurus: 0 }]);
    expect(await desk.balance()).toMatchObject({ unpaidKurus: 0, creditKurus: 70_833 });

    await desk.owner.call('updatePlan', { id: plan.id, amountKurus: 120_000 });
    await desk.mark(lesson, 'present');
    expect(await desk.charges()).toMatchObject([{ id, status: 'paid', amountKurus: 70_833 }]);
    expect((await desk.balance()).creditKurus).toBe(0);
    const { events } = await desk.owner.call('getCharge', { id });
    expect(events.map((event) => [event.kind, event.amountKurus, event.by])).toEqual([
      ['issued', null, 'Selin Aydın'],
      ['paid', 70_833, 'Selin Aydın'],
      ['voided', null, 'Selin Aydın'],
      ['to_credit', 70_833, 'Selin Aydın'],
      ['revived', null, 'Selin Aydın'],
      ['retaken', 70_833, 'Selin Aydın'],
    ]);
  });

  test('a charge that comes back takes only its own money, and only what is still credit', async () => {
    await desk.plan();
    const lesson = await desk.hold('2027-01-05T10:00');
    const [fee] = await desk.charges();
    await desk.collect([fee!], 85_000);
    await desk.mark(lesson, null);
    const book = await desk.charge(25_000);
    await desk.owner.call('spendCredit', { studentId: desk.studentId, chargeIds: [book.id] });
    const other = await desk.charge(40_000);
    await desk.collect([other], 40_000);
    await desk.owner.call('voidCharge', { id: other.id, reason: 'Yanlış' });

    await desk.mark(lesson, 'present');
    expect(await desk.owner.call('getCharge', { id: fee!.id })).toMatchObject({
      paidKurus: 60_000,
    });
    expect((await desk.balance()).creditKurus).toBe(40_000);
  });

  test('a charge voided by hand stays void', async () => {
    await desk.plan();
    const lesson = await desk.hold('2027-01-05T10:00');
    const { id } = (await desk.charges())[0]!;
    await desk.owner.call('voidCharge', { id, reason: 'Deneme dersi' });
    await desk.mark(lesson, 'excused');
    await desk.mark(lesson, 'present');

    expect(await desk.ledger()).toEqual(['2027-01-31 85000 void']);
    expect(await desk.owner.refusal('voidCharge', { id, reason: 'Yine' })).toMatchObject({
      code: 'charge_void',
    });
  });

  test('a new price leaves issued charges alone', async () => {
    const { id } = await desk.plan();
    const first = await desk.hold('2027-01-05T10:00');
    await desk.owner.call('updatePlan', { id, amountKurus: 100_000 });
    await desk.mark(first, 'absent');
    await desk.hold('2027-01-12T10:00');

    expect(await desk.ledger()).toEqual(['2027-01-31 85000 pending', '2027-01-31 100000 pending']);
  });

  test('a charge follows its lesson to another month, and another length is another charge', async () => {
    await desk.plan();
    const lesson = await desk.hold('2027-01-05T10:00');
    const change = async (given: object) => {
      await desk.mark(lesson, null);
      await desk.owner.call('rescheduleLesson', { id: lesson.id, ...given });
      await desk.mark(lesson, 'present');
    };

    await change({ start: '2027-02-02T10:00' });
    expect(await desk.charges()).toMatchObject([
      { dueDate: '2027-02-28', origin: { start: '2027-02-02T10:00:00+03:00' } },
    ]);
    await change({ durationMin: 30 });
    expect((await desk.ledger()).sort()).toEqual([
      '2027-02-28 42500 pending',
      '2027-02-28 85000 void',
    ]);
  });
});

describe('package', () => {
  const ofTwo = { type: 'package', packageSize: 2, amountKurus: 160_000 } as const;
  const use = async () => (await desk.plans())[0]!.packageUse;

  test('renews when it is used up, and a correction takes the renewal back', async () => {
    await desk.plan(ofTwo);
    await desk.hold('2027-01-05T10:00');
    await desk.mark(await desk.book('2027-01-06T10:00'), 'excused');
    expect(await use()).toEqual({ number: 1, used: 1, renews: true });
    expect(await desk.ledger()).toEqual(['2027-01-04 160000 pending']);

    const last = await desk.book('2027-01-12T10:00');
    await desk.mark(last, 'absent');
    expect((await desk.ledger())[1]).toBe('2027-01-19 160000 pending');
    await desk.mark(last, 'excused');
    expect((await desk.ledger())[1]).toBe('2027-01-19 160000 void');

    await desk.hold('2027-01-19T10:00');
    expect(await desk.ledger()).toEqual(['2027-01-04 160000 pending', '2027-01-26 160000 pending']);
  });

  test('"Do not renew" lets the package run out, and can be undone', async () => {
    const { id } = await desk.plan(ofTwo);
    await desk.hold('2027-01-05T10:00');
    await desk.owner.call('updatePlan', { id, renews: false });
    await desk.hold('2027-01-06T10:00');
    const beyond = await desk.hold('2027-01-07T10:00');

    expect(await desk.plans()).toMatchObject([
      { live: false, packageUse: { used: 2, renews: false } },
    ]);
    expect(await desk.ledger()).toHaveLength(1);
    expect(await desk.unpriced()).toEqual([beyond.id]);
    const pricing = {
      studentId: desk.studentId,
      lessonIds: [beyond.id],
      pricing: 'priced' as const,
      planId: id,
    };
    expect(await desk.owner.refusal('priceLessons', pricing)).toMatchObject({
      code: 'package_has_no_room',
      left: 0,
    });

    await desk.owner.call('updatePlan', { id, renews: true });
    await desk.owner.call('priceLessons', pricing);
    expect(await use()).toEqual({ number: 2, used: 1, renews: true });
    expect((await desk.ledger())[1]).toBe('2027-01-13 160000 pending');
  });

  test('a correction that overfills the last package leaves its latest lesson not priced', async () => {
    const { id } = await desk.plan(ofTwo);
    await desk.owner.call('updatePlan', { id, renews: false });
    const excused = await desk.book('2027-01-05T10:00');
    await desk.mark(excused, 'excused');
    await desk.hold('2027-01-06T10:00');
    const latest = await desk.hold('2027-01-07T10:00');

    await desk.mark(excused, 'present');
    expect(await desk.unpriced()).toEqual([latest.id]);
    await desk.mark(excused, 'excused');
    expect(await desk.unpriced()).toEqual([]);
  });

  test.each([
    [2, 'void'],
    [3, 'pending'],
  ])('ended after %i lessons, its renewal is %s', async (held, status) => {
    const { id } = await desk.plan(ofTwo);
    for (let day = 1; day <= held; day++) await desk.hold(`2027-01-0${day}T10:00`);
    await desk.owner.call('endPlan', { id });

    expect(await desk.ledger()).toEqual([
      '2027-01-04 160000 pending',
      `2027-01-09 160000 ${status}`,
    ]);
  });

  test('ended, it still owes a renewal that was due by then', async () => {
    const { id } = await desk.plan(ofTwo);
    for (const day of [1, 2]) await desk.hold(`2027-01-0${day}T10:00`);
    server.clock.set('2027-01-10T09:00:00+03:00');
    await desk.owner.call('endPlan', { id });

    expect((await desk.ledger())[1]).toBe('2027-01-09 160000 overdue');
    expect(await use()).toEqual({ number: 2, used: 0, renews: false });
  });

  test('ended, it takes a lesson before its end that is marked late, and none after', async () => {
    const { id } = await desk.plan(ofTwo);
    for (const day of [1, 2]) await desk.hold(`2027-01-0${day}T10:00`);
    await desk.owner.call('endPlan', { id });
    expect(await use()).toEqual({ number: 1, used: 2, renews: false });
    await desk.hold('2027-01-03T10:00');
    const later = await desk.hold('2027-01-05T10:00');

    expect((await desk.ledger())[1]).toBe('2027-01-09 160000 pending');
    expect(await desk.unpriced()).toEqual([later.id]);
  });

  test('ended and used up, it is not renewed by pricing a later lesson', async () => {
    const { id } = await desk.plan(ofTwo);
    for (const day of [1, 2]) await desk.hold(`2027-01-0${day}T10:00`);
    await desk.owner.call('endPlan', { id });
    const later = await desk.hold('2027-01-05T10:00');

    const refusal = await desk.owner.refusal('priceLessons', {
      studentId: desk.studentId,
      lessonIds: [later.id],
      pricing: 'priced',
      planId: id,
    });
    expect(refusal).toMatchObject({ code: 'package_has_no_room', left: 0 });
  });

  test('ended and resumed, it keeps "Do not renew"', async () => {
    const { id } = await desk.plan(ofTwo);
    await desk.owner.call('updatePlan', { id, renews: false });
    await desk.owner.call('endPlan', { id });
    await desk.owner.call('resumePlan', { id });

    expect(await use()).toMatchObject({ renews: false });
  });
});

describe('which plan a lesson uses', () => {
  test('a plan made after the timetable bills it, but takes no lesson that is done', async () => {
    const done = await desk.hold('2027-01-02T10:00');
    const planned = await desk.book('2027-01-05T10:00');
    await desk.plan();
    await desk.mark(done, 'absent');
    await desk.mark(planned, 'present');

    expect(await desk.charges()).toMatchObject([{ origin: { lessonId: planned.id } }]);
    expect(await desk.unpriced()).toEqual([done.id]);
  });

  test('of two private plans the chosen one bills, and with no choice neither', async () => {
    await desk.plan({ label: 'Piyano' });
    const english = await desk.plan({ label: 'İngilizce', amountKurus: 60_000 });
    await desk.hold('2027-01-05T10:00', { planId: english.id });
    const undecided = await desk.hold('2027-01-06T10:00');

    expect(await desk.charges()).toMatchObject([{ planLabel: 'İngilizce', amountKurus: 60_000 }]);
    expect(await desk.unpriced()).toEqual([undecided.id]);
  });

  test.each([
    ['keeps_lessons', 85_000],
    ['ends', 60_000],
  ] as const)(
    'when a second plan is made and the first %s, a planned lesson costs %i',
    async (otherPlan, amountKurus) => {
      await desk.plan();
      const planned = await desk.book('2027-01-05T10:00');
      await desk.plan({ amountKurus: 60_000, otherPlan });
      await desk.mark(planned, 'present');

      expect(await desk.charges()).toMatchObject([{ amountKurus }]);
    },
  );

  test('a group lesson uses the group’s plan, once everyone is marked', async () => {
    const other = await desk.school.addStudent('Ada Yılmaz');
    const { id: groupId } = await desk.group([desk.studentId, other.id]);
    await desk.plan();
    await desk.plan({ groupId, amountKurus: 30_000 });
    const lesson = await desk.hold('2027-01-05T10:00', { groupId });
    expect(await desk.ledger()).toEqual([]);

    await desk.mark(lesson, 'present', other.id);
    expect(await desk.charges()).toMatchObject([{ planLabel: 'Koro', amountKurus: 30_000 }]);
    expect(await desk.unpriced()).toEqual([lesson.id]);
  });

  test('an ended plan bills lessons up to its end, however late they are marked', async () => {
    const { id } = await desk.plan();
    server.clock.set('2027-01-10T09:00:00+03:00');
    await desk.owner.call('endPlan', { id });
    await desk.hold('2027-01-08T10:00');
    const later = await desk.hold('2027-01-11T10:00');

    expect(await desk.ledger()).toEqual(['2027-01-31 85000 pending']);
    expect(await desk.unpriced()).toEqual([later.id]);
  });

  test('the editor cannot choose an ended plan or another student’s', async () => {
    const ended = await desk.plan();
    await desk.owner.call('endPlan', { id: ended.id });
    const others = await desk.plan({ studentId: (await desk.school.addStudent('Ada')).id });

    await expect(desk.book('2027-01-05T10:00', { planId: ended.id })).rejects.toThrow('plan_ended');
    await expect(desk.book('2027-01-05T10:00', { planId: others.id })).rejects.toThrow('404');
  });

  test('a make-up is billed by its own date and length under the lost lesson’s ended plan', async () => {
    const old = await desk.plan();
    await cancelAndMakeUp(await desk.book('2027-01-05T10:00'), async () => {
      await desk.owner.call('endPlan', { id: old.id });
      await desk.plan({ amountKurus: 200_000 });
    });

    expect(await desk.ledger()).toEqual(['2027-02-28 42500 pending']);
  });

  test('a make-up for a lesson without a plan finds one as any lesson does', async () => {
    await cancelAndMakeUp(await desk.book('2027-01-05T10:00'), desk.plan);
    expect(await desk.ledger()).toEqual(['2027-02-28 42500 pending']);
  });

  describe('a private make-up for a group lesson uses the group’s plan', () => {
    async function bookGroupLesson() {
      const classmate = await desk.school.addStudent('Ada');
      const { id: groupId } = await desk.group([classmate.id]);
      return { groupId, lesson: await desk.book('2027-01-14T10:00', { groupId }) };
    }

    async function joinWithMonthlyPlan(groupId: string) {
      await desk.owner.call('addGroupMember', { id: groupId, studentId: desk.studentId });
      await desk.plan({ type: 'monthly', groupId, amountKurus: 150_000 });
    }

    async function holdMakeup() {
      const { items } = await desk.owner.call('listMakeups', { studentId: desk.studentId });
      await desk.hold('2027-01-12T10:00', { makeupItemIds: [items[0]!.id] });
    }

    test('if it is held before the group lesson is done', async () => {
      const { owner, studentId } = desk;
      const { groupId, lesson } = await bookGroupLesson();
      await joinWithMonthlyPlan(groupId);
      await desk.mark(lesson, 'excused');
      await owner.call('grantMakeup', { lessonId: lesson.id, studentId, reason: 'Sınav' });
      await holdMakeup();

      expect(await desk.unpriced()).toEqual([]);
    });

    test('if the student joined after the cancellation', async () => {
      const { groupId, lesson } = await bookGroupLesson();
      await desk.plan({ type: 'hourly' });
      await desk.owner.call('cancelLesson', { id: lesson.id, reason: 'Kar' });
      await joinWithMonthlyPlan(groupId);
      await holdMakeup();

      expect(await desk.ledger()).toEqual(['2027-01-04 150000 pending']);
    });
  });

  test('undoing a cancellation leaves the plan open again', async () => {
    const lesson = await desk.book('2027-01-05T10:00');
    await desk.owner.call('cancelLesson', { id: lesson.id, reason: 'Yanlışlıkla' });
    await desk.owner.call('restoreLesson', { id: lesson.id });
    await desk.plan();
    await desk.mark(lesson, 'present');

    expect(await desk.ledger()).toEqual(['2027-01-31 85000 pending']);
  });
});

describe('lessons that are not priced', () => {
  test('are given a plan or marked free, and either is undone', async () => {
    const { id } = await desk.hold('2027-01-02T10:00');
    const plan = await desk.plan();
    const picked = { studentId: desk.studentId, lessonIds: [id] };
    const counted = async () => (await desk.owner.call('getCollectionsSummary', {})).unpricedCount;
    expect(await counted()).toBe(1);

    await desk.owner.call('priceLessons', { ...picked, pricing: 'free' });
    await desk.mark({ id }, 'absent');
    expect([await counted(), await desk.unpriced('free')]).toEqual([0, [id]]);

    await desk.owner.call('priceLessons', { ...picked, pricing: 'priced', planId: plan.id });
    expect(await desk.ledger()).toEqual(['2027-01-31 85000 pending']);
    expect([await desk.unpriced('free'), await desk.unpriced('priced')]).toEqual([[], [id]]);

    await desk.owner.call('priceLessons', { ...picked, pricing: 'unpriced' });
    expect([await desk.ledger(), await counted()]).toEqual([['2027-01-31 85000 void'], 1]);
  });

  test('take neither a plan for another kind of lesson, nor a lesson that is not done', async () => {
    const done = await desk.hold('2027-01-02T10:00');
    const planned = await desk.book('2027-01-05T10:00');
    const { id: planId } = await desk.plan({ groupId: (await desk.group()).id });
    const refusal = (lessonId: string) =>
      desk.owner.refusal('priceLessons', {
        studentId: desk.studentId,
        lessonIds: [lessonId],
        pricing: 'priced',
        planId,
      });

    expect((await refusal(done.id)).code).toBe('plan_does_not_fit');
    expect((await refusal(planned.id)).status).toBe(404);
  });

  test('include those of a plan removed as a mistake, whose money is credit', async () => {
    const { id } = await desk.plan();
    const lesson = await desk.hold('2027-01-05T10:00');
    await desk.collect(await desk.charges(), 50_000);
    await desk.owner.call('removePlan', { id });

    expect([await desk.plans(), await desk.unpriced()]).toEqual([[], [lesson.id]]);
    expect(await desk.balance()).toMatchObject({ unpaidKurus: 0, creditKurus: 50_000 });
  });
});
