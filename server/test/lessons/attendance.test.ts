import type { GivenMark } from '@kursiva/core/contract/lessons';
import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';
import { createTimetable, MONDAY } from './timetable';

const server = sharedServer();

test('the last mark makes a lesson done, and clearing one makes it scheduled again', async () => {
  const { owner, book, addGroup, mark, ada, bora } = await createTimetable(server);
  const lesson = await book({ groupId: (await addGroup()).id });
  await mark(lesson, 'present');
  expect((await mark(lesson, 'absent', ada.id)).status).toBe('scheduled');
  expect((await mark(lesson, 'excused', bora.id)).status).toBe('done');
  expect((await owner.refusal('cancelLesson', { id: lesson.id, reason: 'Kar' })).code).toBe(
    'lesson_done',
  );

  const corrected = await mark(lesson, 'present', ada.id);
  expect(corrected.roster.map((place) => `${place.name} ${place.mark}`)).toEqual([
    'Ada Yılmaz present',
    'Bora Tan excused',
    'İpek Işık present',
  ]);
  expect((await mark(lesson, null)).status).toBe('scheduled');
});

test('marking answers with the lesson’s attendance records', async () => {
  const { book, addGroup, mark, ipek } = await createTimetable(server);
  const lesson = await book({ groupId: (await addGroup()).id });
  expect((await mark(lesson, 'absent')).attendance).toEqual([
    {
      id: expect.any(String),
      lessonId: lesson.id,
      studentId: ipek.id,
      mark: 'absent',
      markedBy: expect.any(String),
      markedAt: expect.stringMatching(/^2027-01-04T.*\+03:00$/),
    },
  ]);
});

test('a mark for someone who is not on the roster refuses the whole request', async () => {
  const { owner, book, read, ipek, ada } = await createTimetable(server);
  const lesson = await book();
  const marks = [ipek, ada].map(({ id }) => ({ studentId: id, mark: 'present' as const }));
  expect((await owner.refusal('markAttendance', { id: lesson.id, marks })).code).toBe(
    'not_on_roster',
  );
  expect((await read(lesson)).status).toBe('scheduled');
});

describe('a mark that waited on a phone', () => {
  const at = (time: string) => `${MONDAY}T${time}:00+03:00`;

  async function arrange() {
    const school = await createTimetable(server);
    const lesson = await school.book();
    const teacher = await school.join('teacher', { personId: school.deniz.id });
    server.clock.set(at('12:00'));
    const queued = (given: Partial<GivenMark>) => ({
      id: lesson.id,
      marks: [{ studentId: school.ipek.id, mark: 'present' as const, ...given }],
    });
    const replay = async (given: Partial<GivenMark>) => {
      const { roster, outdatedStudentIds } = await teacher.call('markAttendance', queued(given));
      return { mark: roster[0]?.mark, outdated: outdatedStudentIds.length > 0 };
    };
    return { ...school, lesson, teacher, queued, replay };
  }

  test.each(['absent', null] as const)(
    'never overwrites a newer %s, whatever its clock says',
    async (newer) => {
      const { lesson, mark, replay } = await arrange();
      await mark(lesson, 'excused');
      await mark(lesson, newer);
      server.clock.set(at('13:00'));
      for (const given of [
        { markedAt: at('10:05') },
        { markedAt: '2031-01-01T00:00:00Z' },
        { markedAt: at('12:59'), seenRevision: 0 },
      ]) {
        expect(await replay(given)).toEqual({ mark: newer, outdated: true });
      }
    },
  );

  test('is stored in the order in which it was made', async () => {
    const { replay } = await arrange();
    await replay({ mark: 'absent', markedAt: at('10:05') });
    expect(await replay({ markedAt: at('10:20') })).toEqual({ mark: 'present', outdated: false });
    expect(await replay({ mark: 'absent', markedAt: at('10:05') })).toEqual({
      mark: 'present',
      outdated: true,
    });
  });

  test('corrects the mark that it saw, even from a slow clock', async () => {
    const { lesson, mark, replay } = await arrange();
    await mark(lesson, 'absent');
    expect(await replay({ markedAt: at('08:00'), seenRevision: 1 })).toEqual({
      mark: 'present',
      outdated: false,
    });
  });

  test('with a time in the future does not lock out later corrections', async () => {
    const { owner, queued, replay } = await arrange();
    await replay({ markedAt: '2031-01-01T00:00:00Z' });
    server.clock.set(at('13:00'));
    const corrected = await owner.call(
      'markAttendance',
      queued({ mark: 'absent', markedAt: at('12:30') }),
    );
    expect(corrected.roster).toMatchObject([{ mark: 'absent' }]);
  });

  test('from a clock that runs ahead does not overwrite that phone’s newer mark', async () => {
    const { replay } = await arrange();
    await replay({ markedAt: at('18:20') });
    const absentAt = (time: string) => replay({ mark: 'absent', markedAt: at(time) });
    expect(await absentAt('18:10')).toEqual({ mark: 'present', outdated: true });
    expect(await absentAt('18:30')).toEqual({ mark: 'absent', outdated: false });
  });

  test('is refused if its lesson has since been moved or cancelled', async () => {
    const { owner, teacher, lesson, queued, cancel } = await arrange();
    await owner.call('rescheduleLesson', { id: lesson.id, start: '2027-01-12T10:00' });
    for (const input of [
      queued({ markedAt: at('10:05') }),
      { ...queued({}), seenStart: lesson.start },
    ]) {
      expect((await teacher.refusal('markAttendance', input)).code).toBe('lesson_moved');
    }
    await cancel(lesson);
    expect((await teacher.refusal('markAttendance', queued({}))).code).toBe('lesson_cancelled');
  });

  test('still counts after a change of room', async () => {
    const { owner, lesson, replay } = await arrange();
    await owner.call('rescheduleLesson', { id: lesson.id, room: 'Salon' });
    expect((await replay({ markedAt: at('10:05') })).mark).toBe('present');
  });
});
