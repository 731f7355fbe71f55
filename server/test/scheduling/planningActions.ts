import type { CoverPreview } from '@kursiva/core/contract/teacherAway';
import { expect } from 'vitest';
import { localDate, midnightBefore, move, type Action, type Game } from './game';
import * as rules from './model';
import { DAY, type Lesson } from './model';

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();

/** Sends each lesson to any teacher or to the pool, having checked whom the preview calls free. */
function cover({ model, pick, teacherIds }: Game, lessons: Lesson[], preview: CoverPreview) {
  expect(idsOf(preview.lessons)).toEqual(idsOf(lessons));
  for (const { id, free } of preview.lessons) {
    for (const position of free) {
      const tried = structuredClone(model);
      rules.lessonOf(tried, id).teacherId = preview.substitutes[position]!.id;
      expect(rules.hasDoubleBooking(tried), 'an offered substitute is free').toBe(false);
    }
  }
  const choices = lessons.map(({ id }) => ({
    lessonIds: [id],
    substituteId: pick([null, ...teacherIds]),
  }));
  const apply = () =>
    lessons.forEach((lesson, position) => {
      const { substituteId } = choices[position]!;
      if (substituteId) lesson.teacherId = substituteId;
      else rules.cancel(model, lesson);
    });
  return { choices, apply };
}

export const planningActions = {
  join({ model, pick, studentIds }) {
    const [group, studentId] = [pick(model.groups), pick(studentIds)];
    return move('addGroupMember', { id: group.id, studentId }, () =>
      rules.join(model, group, studentId),
    );
  },

  leave({ model, pick }) {
    const group = pick(model.groups);
    const studentId = pick(group.memberIds);
    return move('removeGroupMember', { id: group.id, studentId }, () =>
      rules.leave(model, group, studentId),
    );
  },

  async leaveSchoolAndReturn({ model, owner, pick, studentIds }) {
    const id = pick(studentIds);
    await owner.call('letStudentLeave', { id, instalmentsNotDue: 'keep' });
    return move('updateStudent', { id, active: true }, () => rules.leaveSchool(model, id));
  },

  editGroup({ model, pick, teacherIds }) {
    const group = pick(model.groups);
    const change = { teacherId: pick(teacherIds), capacity: pick([2, 4, 5]) };
    return move('updateGroup', { id: group.id, ...change }, () => {
      rules.refuseIf(change.capacity < group.memberIds.length, 'capacity_below_members');
      for (const lesson of rules.lessonsFollowing(model, group).filter(rules.isScheduled)) {
        if (lesson.teacherId === group.teacherId) lesson.teacherId = change.teacherId;
      }
      Object.assign(group, change);
    });
  },

  closeDays({ model, pick }) {
    const first = midnightBefore(pick(model.lessons).start);
    const last = first + pick([0, DAY]);
    const fromTime = pick([null, '11:00']);
    const start = first + (fromTime ? 11 * 60 : 0);
    const period = { start, durationMin: last + DAY - start };
    const lost = rules.lessonsLostTo(model, period);
    const days = [
      { name: 'Tatil', firstDay: localDate(first), lastDay: localDate(last), fromTime },
    ];
    return move('createClosedDays', { days, lessonIds: idsOf(lost) }, (answer) => {
      const isRepeat = model.closedDays.some(
        (day) => day.start <= start && day.start + day.durationMin >= last + DAY,
      );
      rules.refuseIf(isRepeat, 'already_closed');
      const id = answer?.closedDays[0]?.id ?? 'not saved';
      model.closedDays.push({ id, ...period });
      model.closedDays.sort((a, b) => a.start - b.start || a.durationMin - b.durationMin);
      for (const lesson of lost) {
        rules.cancel(model, lesson);
        lesson.closedBy = id;
      }
    });
  },

  async reopenDays({ model, owner, pick }) {
    const { id } = pick(model.closedDays);
    const { lessons } = await owner.call('previewReopening', { id });
    expect(idsOf(lessons)).toEqual(idsOf(model.lessons.filter(({ closedBy }) => closedBy === id)));
    return move('removeClosedDay', { id, restoreLessons: true }, (answer) => {
      expect(answer, 'days can always be opened again').toBeDefined();
      model.closedDays = model.closedDays.filter((day) => day.id !== id);
      for (const shown of lessons.filter(({ obstacle }) => !obstacle)) {
        rules.restore(model, rules.lessonOf(model, shown.id));
      }
      for (const { obstacle, ...shown } of lessons) {
        const lesson = rules.lessonOf(model, shown.id);
        lesson.closedBy = rules.closedDayOver(model, lesson)?.id;
        expect(lesson.closedBy !== undefined).toBe(obstacle === 'still_closed');
        if (obstacle)
          expect(rules.couldReturn(model, lesson), `${obstacle} is a real obstacle`).toBe(false);
      }
    });
  },

  async teacherAway(game) {
    const { model, owner, pick } = game;
    const { teacherId: id, start } = pick(model.lessons);
    const day = { id, start: midnightBefore(start), durationMin: DAY };
    const days = { id, from: localDate(start), to: localDate(start) };
    const missed = rules.lessonsLostTo(model, day).filter(({ teacherId }) => teacherId === id);
    const { choices, apply } = cover(game, missed, await owner.call('previewAbsence', days));
    return move('createAbsence', { ...days, choices, reason: 'Hasta' }, () => {
      model.absences.push(day);
      apply();
    });
  },

  async handOver(game) {
    const { model, owner, pick, teacherIds } = game;
    const id = pick(teacherIds);
    const teacherId = pick(teacherIds.filter((other) => other !== id));
    const led = model.groups.filter((group) => group.teacherId === id);
    const taught = model.lessons.filter(
      (lesson) => lesson.teacherId === id && rules.isScheduled(lesson) && lesson.start >= model.now,
    );
    const { choices, apply } = cover(game, taught, await owner.call('previewHandover', { id }));
    const groups = led.map((group) => ({ groupId: group.id, teacherId }));
    return move('handOver', { id, choices, groups, reason: 'Ayrılıyor' }, () => {
      for (const group of led) group.teacherId = teacherId;
      apply();
    });
  },
} satisfies Record<string, Action>;
