import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  addLessons,
  localDate,
  localTime,
  minutesAt,
  move,
  someLength,
  someRoom,
  someScope,
  someStart,
  type Action,
  type Game,
} from './game';
import * as rules from './model';
import { WEEK, type Lesson } from './model';

function newLesson(game: Game) {
  const { pick, model, branchId } = game;
  const group = pick([undefined, undefined, ...model.groups]);
  const studentId = group ? null : pick(game.studentIds);
  const terms = {
    teacherId: group?.teacherId ?? pick(game.teacherIds),
    groupId: group?.id ?? null,
    room: someRoom(game),
    durationMin: someLength(game),
  };
  const lesson: Lesson = {
    ...terms,
    id: '',
    start: someStart(game),
    series: null,
    week: 0,
    makeupOfId: null,
    cancelled: false,
    roster: (group?.memberIds ?? [studentId!]).map(rules.seat),
  };
  return { lesson, input: { ...terms, branchId, studentId, start: localTime(lesson.start) } };
}

function reschedule(
  { model }: Game,
  lesson: Lesson,
  scope: 'one' | 'following',
  { start, ...change }: Partial<Lesson>,
) {
  const input = { ...change, id: lesson.id, scope, start: start ? localTime(start) : undefined };
  return move('rescheduleLesson', input, () => {
    const reached = rules.reachedBy(model, lesson, scope);
    if (reached.length === 0) rules.requireScheduled(lesson);
    for (const each of reached) {
      Object.assign(each, change, start && { start: start + (each.week - lesson.week) * WEEK });
    }
  });
}

export const lessonActions = {
  book(game) {
    const { lesson, input } = newLesson(game);
    return move('createLessons', input, (answer) => addLessons(game.model, [lesson], answer));
  },

  bookSeries(game) {
    const { lesson, input } = newLesson(game);
    const weeks = game.pick([
      [0, 1],
      [0, 1, 2],
      [0, 2],
    ]);
    const repeatUntil = localDate(lesson.start + weeks.at(-1)! * WEEK);
    const skipDates = weeks.includes(1) ? [] : [localDate(lesson.start + WEEK)];
    return move('createLessons', { ...input, repeatUntil, skipDates }, (answer) =>
      addLessons(
        game.model,
        rules.weeksOf(game.model, { ...lesson, series: randomUUID() }, weeks),
        answer,
      ),
    );
  },

  async bookOfferedSeries(game) {
    const { model, owner, pick } = game;
    const { lesson, input } = newLesson(game);
    const series = { ...input, repeatUntil: localDate(3 * WEEK - 1) };
    const slot = pick((await owner.call('findFreeSlots', series)).slots);
    const first = {
      ...lesson,
      room: slot.room,
      start: minutesAt(slot.start),
      series: randomUUID(),
    };
    expect(first.start).toBeGreaterThan(model.now);
    expect(rules.closedDayOver(model, first)).toBeUndefined();
    return move('createLessons', { ...series, ...slot }, (answer) => {
      expect(answer, 'an offered slot is saved').toBeDefined();
      const weeks = [0, 1, 2].filter((week) => first.start + week * WEEK < 3 * WEEK);
      addLessons(model, rules.weeksOf(model, first, weeks), answer);
    });
  },

  extend({ model, pick }) {
    const lesson = pick(model.lessons.filter(({ makeupOfId }) => !makeupOfId));
    const held = model.lessons.filter(({ series }) => series && series === lesson.series);
    const week = Math.max(0, ...held.map((each) => each.week)) + 1;
    const repeatUntil = localDate(lesson.start + (week - lesson.week) * WEEK);
    return move('extendSeries', { id: lesson.id, repeatUntil }, (answer) => {
      lesson.series ??= randomUUID();
      const group = model.groups.find(({ id }) => id === lesson.groupId);
      const roster = (group?.memberIds ?? [lesson.roster[0]!.studentId]).map(rules.seat);
      const fresh = { ...lesson, roster, cancelled: false, closedBy: undefined };
      addLessons(model, rules.weeksOf(model, fresh, [week]), answer);
    });
  },

  reschedule: (game) =>
    reschedule(
      game,
      game.pick(game.model.lessons),
      someScope(game),
      game.pick([
        { start: someStart(game) },
        { start: someStart(game), durationMin: someLength(game) },
        { teacherId: game.pick(game.teacherIds) },
        { room: someRoom(game) },
      ]),
    ),

  async moveToOffer(game) {
    const lesson = game.pick(game.model.lessons.filter(rules.isScheduled));
    const edit = { id: lesson.id, scope: someScope(game) };
    const slot = game.pick((await game.owner.call('findRescheduleSlots', edit)).slots);
    // The editor sends a room only if it differs.
    const room = slot.room === lesson.room ? {} : { room: slot.room };
    const check = await game.owner.call('checkReschedule', { ...edit, ...room, start: slot.start });
    expect(check.clashes, 'an offered slot is free').toEqual([]);
    return reschedule(game, lesson, edit.scope, { ...room, start: minutesAt(slot.start) });
  },

  remove(game) {
    const { model } = game;
    const [lesson, scope] = [game.pick(model.lessons), someScope(game)];
    return move('removeLesson', { id: lesson.id, scope }, () => {
      const removed = rules
        .reachedBy(model, lesson, scope)
        .filter((each) => rules.isRemovable(model, each));
      if (removed.length === 0) rules.requireScheduled(lesson);
      rules.refuseIf(rules.isScheduled(lesson) && !removed.includes(lesson), 'lesson_has_marks');
      for (const each of removed) rules.remove(model, each);
    });
  },

  cancel({ model, pick }) {
    const lesson = pick(
      pick([
        model.lessons,
        model.lessons.filter(({ makeupOfId, groupId }) => makeupOfId ?? groupId),
      ]),
    );
    return move('cancelLesson', { id: lesson.id, reason: 'Hasta' }, () =>
      rules.cancel(model, lesson),
    );
  },

  restore({ model, pick }) {
    const lesson = pick(model.lessons.filter(({ cancelled }) => cancelled));
    return move('restoreLesson', { id: lesson.id }, () => rules.restore(model, lesson));
  },

  mark({ model, pick }) {
    const eventful = model.lessons.filter(
      ({ makeupOfId, roster }) => makeupOfId ?? roster.some(({ mark }) => mark),
    );
    const lesson = pick(pick([model.lessons, eventful]));
    const mark = pick(['present', 'absent', 'excused', 'excused', null] as const);
    const marks = pick([lesson.roster, [pick(lesson.roster)]]).map(({ studentId }) => ({
      studentId,
      mark,
    }));
    return move('markAttendance', { id: lesson.id, marks }, () => {
      for (const { studentId } of marks) rules.setMark(model, lesson, studentId, mark);
    });
  },
} satisfies Record<string, Action>;
