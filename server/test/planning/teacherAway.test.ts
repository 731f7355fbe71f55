import type { CoverPreview } from '@kursiva/core/contract/teacherAway';
import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, idsOf } from './timetable';

const server = sharedServer();
const TUESDAY = { from: '2027-01-05', to: '2027-01-05', reason: 'Öğretmen hasta' };

const freeNames = ({ lessons, substitutes }: CoverPreview) =>
  lessons.map(({ free }) => free.map((position) => substitutes[position]!.name));

const choice = (substitute: { id: string } | null, ...lessons: { id: string }[]) => ({
  substituteId: substitute?.id ?? null,
  lessonIds: idsOf(lessons),
});

describe('a teacher away', () => {
  test('the preview offers colleagues who are active, at that branch, not away and free', async () => {
    const { owner, addBranch, addTeacher, book, branchId, deniz, mert, bora } =
      await createTimetable(server);
    const other = await addBranch();
    const ece = await addTeacher('Ece Şahin', [branchId, other.id]);
    await addTeacher('Başka Şube', [other.id]);
    await owner.call('updateTeacher', { id: (await addTeacher('Ayrılan')).id, active: false });
    await owner.call('createAbsence', { id: (await addTeacher('İzinli')).id, ...TUESDAY });
    for (const start of ['05T10:00', '05T12:00', '05T14:00', '06T10:00'])
      await book(`2027-01-${start}`);
    await book('2027-01-05T11:00', { teacherId: mert.id, studentId: bora.id, durationMin: 75 });
    await book('2027-01-05T14:45', { teacherId: ece.id, studentId: bora.id, branchId: other.id });

    expect(freeNames(await owner.call('previewAbsence', { id: deniz.id, ...TUESDAY }))).toEqual([
      ['Ece Şahin', 'Mert Kaya'],
      ['Ece Şahin'],
      ['Mert Kaya'],
    ]);
  });

  test('one confirmation sends each lesson to its substitute or into the pool, unless it is kept', async () => {
    const { owner, bookOne, lessons, openItems, deniz, mert } = await createTimetable(server);
    const covered = await bookOne('2027-01-05T10:00');
    const pooled = await bookOne('2027-01-05T12:00');
    const kept = await bookOne('2027-01-05T19:00');
    const otherDay = await bookOne('2027-01-06T12:00');

    const absence = await owner.call('createAbsence', {
      id: deniz.id,
      ...TUESDAY,
      choices: [choice(mert, covered), choice(null, pooled, otherDay), choice(deniz, kept)],
    });

    expect(absence).toMatchObject({ covered: 1, pooled: 1 });
    expect(await lessons()).toMatchObject([
      { teacherId: mert.id, status: 'scheduled' },
      { teacherId: deniz.id, status: 'cancelled' },
      { teacherId: deniz.id, status: 'scheduled' },
      { teacherId: deniz.id, status: 'scheduled' },
    ]);
    expect(await openItems()).toMatchObject([{ lessonId: pooled.id, reason: 'Öğretmen hasta' }]);
  });

  test('a busy or unfit substitute, or a lesson without a choice, changes nothing', async () => {
    const { owner, addBranch, addTeacher, book, bookOne, lessons, deniz, mert, bora } =
      await createTimetable(server);
    const [first, second] = [await bookOne('2027-01-05T10:00'), await bookOne('2027-01-05T12:00')];
    await book('2027-01-05T12:30', { teacherId: mert.id, studentId: bora.id });
    const elsewhere = await addTeacher('Ece Şahin', [(await addBranch()).id]);
    const before = await lessons();
    const refusalOf = async (...choices: ReturnType<typeof choice>[]) =>
      (
        await owner.refusal('createAbsence', {
          id: deniz.id,
          ...TUESDAY,
          choices: [choice(null, first), ...choices],
        })
      ).code;

    expect(await refusalOf(choice(mert, second))).toBe('lesson_clash');
    expect(await refusalOf(choice(elsewhere, second))).toBe('teacher_not_in_branch');
    expect(await refusalOf(choice(mert, first))).toBe('invalid_input');
    expect(await refusalOf()).toBe('preview_outdated');
    expect(await lessons()).toEqual(before);
    expect((await owner.call('listAbsences', { id: deniz.id })).items).toEqual([]);
  });

  test('a longer absence replaces the one within it, and only its own staff withdraw it', async () => {
    const { owner, deniz } = await createTimetable(server);
    const stranger = (await createTimetable(server)).owner;
    await owner.call('createAbsence', { id: deniz.id, ...TUESDAY });
    const { id } = await owner.call('createAbsence', {
      id: deniz.id,
      ...TUESDAY,
      to: '2027-01-08',
    });

    expect((await stranger.refusal('removeAbsence', { id })).status).toBe(404);
    expect((await owner.call('listAbsences', { id: deniz.id })).items).toMatchObject([
      { id, to: '2027-01-08' },
    ]);
    await owner.call('removeAbsence', { id });
    expect((await owner.call('listAbsences', { id: deniz.id })).items).toEqual([]);
  });
});

describe('a handover', () => {
  test('moves hundreds of lessons and the groups, after which the teacher can be deactivated', async () => {
    const { owner, addGroup, book, bookOne, deniz, mert, ipek, bora } =
      await createTimetable(server);
    const group = await addGroup([ipek, bora]);
    const past = await bookOne('2027-01-02T10:00');
    for (const day of ['05', '06', '07'])
      await book(`2027-01-${day}T10:00`, { repeatUntil: '2028-07-01' });
    await book('2027-01-08T10:00', { groupId: group.id, repeatUntil: '2028-07-01' });
    await book('2027-06-01T10:00', { teacherId: mert.id, studentId: bora.id });

    const preview = await owner.call('previewHandover', { id: deniz.id });
    const handover = {
      id: deniz.id,
      reason: 'Öğretmen değişikliği',
      choices: [
        choice(mert, ...preview.lessons.filter(({ free }) => free.length > 0)),
        choice(null, ...preview.lessons.filter(({ free }) => free.length === 0)),
      ],
    };
    expect((await owner.refusal('handOver', handover)).code).toBe('preview_outdated');
    const result = await owner.call('handOver', {
      ...handover,
      groups: [{ groupId: group.id, teacherId: mert.id }],
    });

    expect(result).toEqual({ covered: 311, pooled: 1, groups: 1, canDeactivate: true });
    expect((await owner.call('getGroup', { id: group.id })).teacherId).toBe(mert.id);
    expect((await owner.call('getLesson', { id: past.id })).teacherId).toBe(deniz.id);
    expect((await owner.call('updateTeacher', { id: deniz.id, active: false })).active).toBe(false);
  });

  test('from a later date leaves the teacher their lessons until then', async () => {
    const { owner, book, lessons, deniz, mert } = await createTimetable(server);
    const weeks = await book('2027-01-05T10:00', { repeatUntil: '2027-01-19' });

    const result = await owner.call('handOver', {
      id: deniz.id,
      from: '2027-01-12',
      reason: 'Ayrılıyor',
      choices: [choice(mert, ...weeks)],
    });

    expect(result).toMatchObject({ covered: 2, canDeactivate: false });
    expect((await lessons()).map(({ teacherId }) => teacherId)).toEqual([
      deniz.id,
      mert.id,
      mert.id,
    ]);
  });

  test('by a manager shows and touches only their own branches', async () => {
    const { owner, addBranch, addGroup, addTeacher, bookOne, branchId, join, mert } =
      await createTimetable(server);
    const other = await addBranch();
    const { id: teacherId } = await addTeacher('Ece Şahin', [branchId, other.id]);
    await addTeacher('Başka Şube', [other.id]);
    await addGroup([], { branchId: other.id, teacherId });
    const here = await bookOne('2027-01-05T10:00', { teacherId });
    const there = await bookOne('2027-01-05T12:00', { teacherId, branchId: other.id });
    const manager = await join('manager');

    expect(await manager.call('previewHandover', { id: teacherId })).toMatchObject({
      lessons: [{ id: here.id }],
      substitutes: [{ name: 'Deniz Aksoy' }, { name: 'Mert Kaya' }],
      groups: [],
    });
    const result = await manager.call('handOver', {
      id: teacherId,
      reason: 'Ayrılıyor',
      choices: [choice(mert, here), choice(null, there)],
    });
    expect(result).toEqual({ covered: 1, pooled: 0, groups: 0, canDeactivate: false });
    expect(await owner.call('getLesson', { id: there.id })).toMatchObject({
      teacherId,
      status: 'scheduled',
    });
  });
});
