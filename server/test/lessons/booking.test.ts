import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, MONDAY, startsOf } from './timetable';

const server = sharedServer();

describe('a single lesson', () => {
  test('goes in as local time and comes out with the offset and its names', async () => {
    const { book, ipek } = await createTimetable(server);
    expect(await book({ start: '2027-02-01T00:30', room: ' STUDYO ' })).toMatchObject({
      start: '2027-02-01T00:30:00+03:00',
      status: 'scheduled',
      title: 'İpek Işık',
      teacherName: 'Deniz Aksoy',
      room: 'Stüdyo',
      seriesId: null,
      roster: [{ studentId: ipek.id, name: 'İpek Işık', mark: null }],
    });
  });

  test('a clash names the date, the time, who or what is busy, and with whom', async () => {
    const { owner, book, draft, calendar } = await createTimetable(server);
    const held = await book({ room: 'Salon' });
    const overlapping = draft({ start: `${MONDAY}T10:30`, room: 'Salon' });
    const when = { date: MONDAY, start: held.start, durationMin: 60, lessonId: held.id };

    const { clashes } = await owner.call('checkLessons', overlapping);
    expect(clashes).toMatchObject([
      { ...when, kind: 'teacher', name: 'Deniz Aksoy', withName: 'İpek Işık' },
      { ...when, kind: 'room', name: 'Salon', withName: 'İpek Işık' },
      { ...when, kind: 'student', name: 'İpek Işık', withName: 'Deniz Aksoy' },
    ]);
    expect(await owner.refusal('createLessons', overlapping)).toMatchObject({
      status: 409,
      code: 'lesson_clash',
      clashes,
    });
    expect(await calendar()).toHaveLength(1);
  });

  test('lessons that touch, or that share only the lack of a room, do not clash', async () => {
    const { book, calendar, mert, ada } = await createTimetable(server);
    await book();
    await book({ start: `${MONDAY}T11:00` });
    await book({ start: `${MONDAY}T09:00` });
    await book({ teacherId: mert.id, studentId: ada.id });
    expect(await calendar()).toHaveLength(4);
  });

  test('a group’s member is busy, also past midnight', async () => {
    const { owner, book, draft, addGroup, mert, ada } = await createTimetable(server);
    await book({ groupId: (await addGroup()).id, start: `${MONDAY}T23:30` });
    const { clashes } = await owner.call(
      'checkLessons',
      draft({ teacherId: mert.id, studentId: ada.id, start: '2027-01-12T00:15' }),
    );
    expect(clashes).toMatchObject([
      { date: '2027-01-12', kind: 'student', name: 'Ada Yılmaz', withName: 'Gitar B' },
    ]);
  });

  test('a done lesson holds its slot and a cancelled one frees it', async () => {
    const { owner, book, draft, lose, mark } = await createTimetable(server);
    await lose();
    await mark(await book(), 'present');
    expect((await owner.refusal('createLessons', draft())).code).toBe('lesson_clash');
  });

  test('someone who may not see the other lesson is told only that the teacher is busy, and when', async () => {
    const school = await createTimetable(server);
    const other = await school.addBranch();
    const teacher = await school.addTeacher('Ece Şahin', [school.branchId, other.id]);
    const student = await school.addStudent('Nil Güneş', other.id);
    const held = await school.book({
      branchId: other.id,
      teacherId: teacher.id,
      studentId: student.id,
    });
    const manager = await school.join('manager');

    const refusal = await manager.refusal('createLessons', school.draft({ teacherId: teacher.id }));
    expect(refusal.clashes).toMatchObject([
      { name: 'Ece Şahin', start: held.start, lessonId: null, withName: null },
    ]);
    expect(JSON.stringify(refusal)).not.toMatch(new RegExp(`Nil|${held.id}|${student.id}`));
  });

  test('20 users save overlapping lessons for one teacher at once: one is saved', async () => {
    const school = await createTimetable(server);
    const entrants = await Promise.all(
      Array.from({ length: 20 }, async (_, index) => ({
        manager: await school.join('manager'),
        input: school.draft({
          studentId: (await school.addStudent()).id,
          start: `${MONDAY}T10:${10 + index}`,
        }),
      })),
    );
    const answers = await Promise.all(
      entrants.map(({ manager, input }) => manager.send('createLessons', input)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
    expect(await school.calendar()).toHaveLength(1);
  });

  test('the database itself refuses a double booking', async () => {
    const { book, deniz, mert, ada } = await createTimetable(server);
    await book();
    await book({ teacherId: mert.id, studentId: ada.id });
    await expect(
      server.query('update bookings set resource_id = $1 where resource_id = $2', [
        deniz.id,
        mert.id,
      ]),
    ).rejects.toMatchObject({ constraint: 'no_double_booking' });
  });
});

describe('a weekly series', () => {
  test('is refused whole if any date clashes, and saved once that date is skipped', async () => {
    const { owner, book, bookSeries, draft, calendar, ada } = await createTimetable(server);
    await book({ studentId: ada.id, start: '2027-01-25T10:45' });
    const { clashes } = await owner.refusal('createLessons', draft({ repeatUntil: '2027-02-01' }));
    expect(clashes).toMatchObject([{ date: '2027-01-25', kind: 'teacher' }]);
    expect(await calendar()).toHaveLength(1);

    const series = await bookSeries({ skipDates: ['2027-01-25'] });
    expect(startsOf(series)).toEqual(['01-11T10:00', '01-18T10:00', '02-01T10:00']);
    expect([...new Set(series.map(({ seriesId }) => seriesId))]).toEqual([expect.any(String)]);
  });

  test.each([
    ['Europe/Berlin', '2027-03-22', '2027-03-29', '+01:00', '+02:00'],
    ['America/New_York', '2027-10-31', '2027-11-07', '-04:00', '-05:00'],
    ['Australia/Lord_Howe', '2027-03-30', '2027-04-06', '+11:00', '+10:30'],
  ])(
    'keeps its wall-clock time when the clocks change in %s',
    async (timezone, first, last, before, after) => {
      const { owner, bookAll } = await createTimetable(server, { timezone });
      const at = (time: string) => [`${first}T${time}:00${before}`, `${last}T${time}:00${after}`];
      const series = await bookAll({ start: `${first}T17:00`, repeatUntil: last });
      expect(series.map(({ start }) => start)).toEqual(at('17:00'));
      const moved = await owner.call('rescheduleLesson', {
        id: series[0]!.id,
        start: `${first}T18:00`,
        scope: 'following',
      });
      expect(moved.lessons.map(({ start }) => start)).toEqual(at('18:00'));
    },
  );

  test('skips closed days and says so, while a single lesson is only warned', async () => {
    const { owner, draft } = await createTimetable(server);
    await owner.call('createClosedDays', {
      days: [{ name: 'Yarıyıl', firstDay: '2027-01-18', lastDay: '2027-01-25', fromTime: '13:00' }],
    });

    const saved = await owner.call('createLessons', draft({ repeatUntil: '2027-02-01' }));
    expect(startsOf(saved.lessons)).toEqual(['01-11T10:00', '01-18T10:00', '02-01T10:00']);
    expect(saved.closedDays).toEqual([{ date: '2027-01-25', name: 'Yarıyıl', skipped: true }]);
    expect(await owner.call('createLessons', draft({ start: '2027-01-25T10:00' }))).toMatchObject({
      lessons: [{ status: 'scheduled' }],
      closedDays: [{ date: '2027-01-25', skipped: false }],
    });
  });

  test('may last two years and no longer', async () => {
    const { owner, bookAll, draft } = await createTimetable(server);
    const { fields } = await owner.refusal('createLessons', draft({ repeatUntil: '2029-01-12' }));
    expect(fields).toEqual({ repeatUntil: { code: 'series_too_long' } });
    expect(await bookAll({ repeatUntil: '2029-01-11' })).toHaveLength(105);
  });
});

test('bad input is refused with its cause, and nothing is stored', async () => {
  const school = await createTimetable(server);
  const { owner, draft, ipek } = school;
  const stranger = await createTimetable(server);
  const otherBranch = await school.addBranch();
  const elsewhere = await school.addTeacher('Ece Şahin', [otherBranch.id]);
  const group = await school.addGroup();
  await owner.call('updateTeacher', { id: school.mert.id, active: false });

  const cases: [Parameters<typeof draft>[0], string][] = [
    [{ durationMin: 14 }, 'too_small'],
    [{ durationMin: 241 }, 'too_large'],
    [{ start: '2027-02-30T10:00', repeatUntil: '2027-06-01' }, 'invalid_date'],
    [{ start: 'soon', repeatUntil: '2027-06-01' }, 'invalid_start'],
    [{ start: `${MONDAY}T10:00:00+01:00` }, 'invalid_start'],
    [{ repeatUntil: 'June' }, 'invalid_date'],
    [{ repeatUntil: '2027-01-10' }, 'ends_before_start'],
    [{ repeatUntil: MONDAY, skipDates: [MONDAY] }, 'no_lesson_dates'],
    [{ studentId: undefined }, 'student_or_group'],
    [{ studentId: ipek.id, groupId: group.id }, 'student_or_group'],
    [{ room: 'Bahçe' }, 'unknown_room'],
    [{ teacherId: school.mert.id }, 'teacher_inactive'],
    [{ teacherId: elsewhere.id }, 'teacher_not_in_branch'],
    [
      { teacherId: elsewhere.id, branchId: otherBranch.id, groupId: group.id },
      'group_in_other_branch',
    ],
    [{ teacherId: stranger.deniz.id }, 'not_found'],
    [{ studentId: stranger.ipek.id }, 'not_found'],
    [{ makeupItemIds: (await stranger.lose()).itemIds }, 'not_found'],
  ];
  for (const [fields, code] of cases) {
    const refusal = await owner.refusal('createLessons', draft(fields));
    expect((Object.values(refusal.fields ?? {})[0] ?? refusal).code, JSON.stringify(fields)).toBe(
      code,
    );
  }
  expect(await school.calendar()).toEqual([]);
});
