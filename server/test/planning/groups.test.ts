import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, idsOf } from './timetable';

const server = sharedServer();

describe('seats', () => {
  test('a member beyond capacity and a capacity below the members are refused', async () => {
    const { owner, addGroup, ipek, bora, nil } = await createTimetable(server);
    const { id } = await addGroup([ipek, bora], { capacity: 2 });

    expect(await owner.refusal('addGroupMember', { id, studentId: nil.id })).toMatchObject({
      status: 409,
      code: 'group_full',
      capacity: 2,
    });
    expect(await owner.refusal('addGroupMember', { id, studentId: ipek.id })).toMatchObject({
      code: 'already_in_group',
    });
    expect(await owner.refusal('updateGroup', { id, capacity: 1, name: 'Yeni' })).toMatchObject({
      code: 'capacity_below_members',
      field: 'capacity',
      members: 2,
    });
    expect(await owner.call('updateGroup', { id, capacity: 3 })).toMatchObject({
      name: 'Gitar A',
      capacity: 3,
    });
    expect((await owner.call('addGroupMember', { id, studentId: nil.id })).memberIds).toHaveLength(
      3,
    );

    for (const capacity of [0, 51, 3.5]) {
      expect((await owner.refusal('updateGroup', { id, capacity })).fields).toHaveProperty(
        'capacity',
      );
    }
  });

  test('a newcomer whose own lesson clashes is refused, and told which', async () => {
    const { owner, addGroup, book, mert, bora } = await createTimetable(server);
    const { id } = await addGroup([]);
    await book('2027-01-05T17:00', { groupId: id, repeatUntil: '2027-01-26' });
    await book('2027-01-19T17:30', { teacherId: mert.id, studentId: bora.id });

    expect(await owner.refusal('addGroupMember', { id, studentId: bora.id })).toMatchObject({
      code: 'lesson_clash',
      clashes: [{ date: '2027-01-19', kind: 'student', name: 'Bora Tan', withName: 'Mert Kaya' }],
    });
    expect((await owner.call('getGroup', { id })).memberIds).toEqual([]);
  });

  test('joining and leaving change the future rosters and their make-ups, not the past', async () => {
    const { owner, addGroup, book, cancel, lessons, openItems, ipek, bora } =
      await createTimetable(server);
    const { id } = await addGroup([ipek]);
    const weeks = await book('2027-01-01T17:00', { groupId: id, repeatUntil: '2027-01-15' });
    await cancel(weeks[2]!.id);

    await owner.call('addGroupMember', { id, studentId: bora.id });
    await owner.call('removeGroupMember', { id, studentId: ipek.id });

    const rosters = (await lessons()).map(({ roster }) => roster.map(({ name }) => name));
    expect(rosters).toEqual([['İpek Işık'], ['Bora Tan'], ['Bora Tan']]);
    expect(await openItems()).toMatchObject([{ studentId: bora.id }]);
    expect(await owner.refusal('removeGroupMember', { id, studentId: ipek.id })).toMatchObject({
      status: 404,
    });
  });

  test('leaving ends the plan for that group, and voids only its instalments', async () => {
    const { owner, addGroup, ipek, bora } = await createTimetable(server);
    const { id } = await addGroup([ipek, bora]);
    const terms = {
      studentId: ipek.id,
      type: 'fixed',
      amountKurus: 90_000,
      instalments: 3,
      firstDue: '2027-01-01',
    } as const;
    const forGroup = await owner.call('createPlan', { ...terms, groupId: id });
    const forPiano = await owner.call('createPlan', terms);
    expect((await owner.call('getGroup', { id })).members).toMatchObject([
      { name: 'Bora Tan', plan: null },
      { name: 'İpek Işık', plan: { id: forGroup.id, type: 'fixed', amountKurus: 90_000 } },
    ]);

    await owner.call('removeGroupMember', { id, studentId: ipek.id, voidInstalmentsNotDue: true });

    const plans = await owner.call('listPlans', { studentId: ipek.id });
    expect(idsOf(plans.items.filter(({ live }) => live))).toEqual([forPiano.id]);
    const voided = await owner.call('listCharges', { status: 'void' });
    expect(voided.items.map(({ planId }) => planId)).toEqual([forGroup.id, forGroup.id]);
  });
});

describe('editing', () => {
  test('a new teacher takes the future lessons, except a week that a substitute has', async () => {
    const { owner, addGroup, addTeacher, book, lessons, mert, ipek } =
      await createTimetable(server);
    const { id } = await addGroup([ipek]);
    const weeks = await book('2027-01-01T17:00', {
      groupId: id,
      repeatUntil: '2027-01-22',
      room: 'Salon',
    });
    await owner.call('rescheduleLesson', {
      id: weeks[2]!.id,
      teacherId: (await addTeacher('Ece Şahin')).id,
    });

    await owner.call('updateGroup', { id, teacherId: mert.id });

    expect((await lessons()).map(({ teacherName }) => teacherName)).toEqual([
      'Deniz Aksoy',
      'Mert Kaya',
      'Ece Şahin',
      'Mert Kaya',
    ]);
    expect(await owner.call('getGroup', { id })).toMatchObject({
      nextLessonAt: '2027-01-08T17:00:00+03:00',
      schedule: [
        {
          lessonId: weeks[1]!.id,
          lessons: 2,
          lastStart: '2027-01-22T17:00:00+03:00',
          room: 'Salon',
        },
        { lessonId: weeks[2]!.id, lessons: 1, teacherName: 'Ece Şahin' },
      ],
    });
  });

  test('a busy teacher cannot take the lessons, but can take the group without them', async () => {
    const { owner, addGroup, book, bookOne, deniz, mert } = await createTimetable(server);
    const { id } = await addGroup([]);
    const lesson = await bookOne('2027-01-05T17:00', { groupId: id });
    await book('2027-01-05T17:30', { teacherId: mert.id });

    expect(await owner.refusal('updateGroup', { id, teacherId: mert.id })).toMatchObject({
      clashes: [{ name: 'Mert Kaya' }],
    });
    expect((await owner.call('getGroup', { id })).teacherId).toBe(deniz.id);

    await owner.call('updateGroup', { id, teacherId: mert.id, moveLessons: false });
    expect((await owner.call('getLesson', { id: lesson.id })).teacherId).toBe(deniz.id);
  });

  test('a group moves to a branch only with a teacher there and no future lessons', async () => {
    const { owner, addGroup, addBranch, addTeacher, bookOne } = await createTimetable(server);
    const { id } = await addGroup([]);
    const lesson = await bookOne('2027-01-05T17:00', { groupId: id });
    const { id: branchId } = await addBranch();
    const { id: teacherId } = await addTeacher('Ece Şahin', [branchId]);

    expect((await owner.refusal('updateGroup', { id, branchId })).code).toBe(
      'teacher_not_in_branch',
    );
    expect((await owner.refusal('updateGroup', { id, branchId, teacherId })).code).toBe(
      'group_has_lessons',
    );
    await owner.call('removeLesson', { id: lesson.id });
    expect(await owner.call('updateGroup', { id, branchId, teacherId })).toMatchObject({
      branchId,
      teacherId,
    });
  });

  test('a removed group keeps its past, frees its future and waits for its make-ups', async () => {
    const { owner, addGroup, book, cancel, lessons, deniz, ipek } = await createTimetable(server);
    const { id } = await addGroup([ipek]);
    const weeks = await book('2027-01-01T17:00', { groupId: id, repeatUntil: '2027-01-15' });
    await owner.call('createPlan', {
      studentId: ipek.id,
      groupId: id,
      type: 'monthly',
      amountKurus: 200_000,
      firstDue: '2027-01-15',
    });
    const items = await cancel(weeks[0]!.id);

    expect(await owner.refusal('removeGroup', { id })).toMatchObject({
      code: 'group_has_makeups',
      items: 1,
    });
    expect(await lessons()).toHaveLength(3);

    await owner.call('closeMakeups', { itemIds: idsOf(items), reason: 'Grup kapandı' });
    await owner.call('removeGroup', { id });

    expect(await lessons()).toMatchObject([{ id: weeks[0]!.id, title: 'Gitar A' }]);
    expect((await owner.call('listGroups', {})).items).toEqual([]);
    expect((await owner.call('listPlans', { studentId: ipek.id })).items).toMatchObject([
      { live: false },
    ]);
    expect((await owner.call('listCharges', {})).items).toMatchObject([{ status: 'pending' }]);
    expect((await owner.refusal('addGroupMember', { id, studentId: ipek.id })).status).toBe(404);
    expect((await owner.call('updateTeacher', { id: deniz.id, active: false })).active).toBe(false);
  });
});

describe('reading', () => {
  test('groups come in Turkish order, page by page, and by member', async () => {
    const { owner, addGroup, ipek } = await createTimetable(server);
    for (const name of ['Şan', 'Çello', 'Davul']) await addGroup([], { name });
    await addGroup([ipek], { name: 'Solfej' });

    const first = await owner.call('listGroups', { limit: 3 });
    const second = await owner.call('listGroups', { cursor: first.nextCursor! });
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
      'Çello',
      'Davul',
      'Solfej',
      'Şan',
    ]);
    expect((await owner.call('listGroups', { studentId: ipek.id })).items).toMatchObject([
      { name: 'Solfej' },
    ]);
  });

  test('a manager reaches neither another branch’s group nor its student’s plan', async () => {
    const { owner, addGroup, addBranch, addTeacher, addStudent, join, ipek } =
      await createTimetable(server);
    const { id: branchId } = await addBranch();
    const guest = await addStudent('Ada Yılmaz', branchId);
    const own = await addGroup([guest]);
    await owner.call('createPlan', {
      studentId: guest.id,
      groupId: own.id,
      type: 'fixed',
      amountKurus: 100,
      firstDue: '2027-01-15',
    });
    const { id } = await addGroup([guest], {
      branchId,
      teacherId: (await addTeacher('Ece Şahin', [branchId])).id,
    });
    const manager = await join('manager');

    expect(idsOf((await manager.call('listGroups', {})).items)).toEqual([own.id]);
    expect((await manager.call('getGroup', { id: own.id })).members).toMatchObject([
      { inScope: false, plan: null },
    ]);
    const refusals = await Promise.all([
      manager.refusal('getGroup', { id }),
      manager.refusal('updateGroup', { id, name: 'Yeni' }),
      manager.refusal('removeGroup', { id }),
      manager.refusal('addGroupMember', { id, studentId: ipek.id }),
      manager.refusal('removeGroupMember', { id, studentId: guest.id }),
      manager.refusal('removeGroupMember', {
        id: own.id,
        studentId: guest.id,
        voidInstalmentsNotDue: true,
      }),
    ]);
    expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
  });
});
