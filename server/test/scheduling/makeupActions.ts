import { expect } from 'vitest';
import {
  itemIdsOf,
  localTime,
  minutesAt,
  move,
  someLength,
  someRoom,
  someStart,
  type Action,
} from './game';
import * as rules from './model';

/** Adds a make-up. `copy` is the lost lesson with a new id and whatever else differs. */
function serve(model: rules.Model, items: rules.Item[], copy: rules.Lesson) {
  const roster = items.map(({ studentId }) => rules.seat(studentId));
  const makeupOfId = items[0]!.lessonId;
  model.lessons.push({
    ...copy,
    roster,
    makeupOfId,
    series: null,
    cancelled: false,
    closedBy: undefined,
  });
  for (const item of items) item.newLessonId = copy.id;
}

export const makeupActions = {
  grant({ model, pick }) {
    const { lesson, studentId } = pick(
      model.lessons.flatMap((each) =>
        each.roster
          .filter(({ mark }) => mark === 'excused')
          .map((place) => ({ ...place, lesson: each })),
      ),
    );
    return move('grantMakeup', { lessonId: lesson.id, studentId, reason: 'Sınav' }, () =>
      rules.grant(model, lesson, studentId),
    );
  },

  bookMakeup(game) {
    const { model, pick } = game;
    const item = pick(model.items);
    const lost = rules.lessonOf(model, item.lessonId);
    const items = pick([[item], model.items.filter(({ lessonId }) => lessonId === lost.id)]);
    const start = someStart(game);
    const terms = {
      teacherId: pick(game.teacherIds),
      room: someRoom(game),
      durationMin: someLength(game),
    };
    const input = {
      ...terms,
      branchId: game.branchId,
      start: localTime(start),
      makeupItemIds: itemIdsOf(game, items),
    };
    return move('createLessons', input, (answer) => {
      rules.refuseIf(!items.every(rules.isOpen), 'makeup_not_open');
      serve(model, items, { ...lost, ...terms, id: answer?.lessons[0]?.id ?? 'not saved', start });
    });
  },

  async approveOfferedMakeup(game) {
    const { model, pick } = game;
    const lost = rules.lessonOf(model, pick(model.items.filter(rules.isOpen)).lessonId);
    const items = model.items.filter((item) => item.lessonId === lost.id && rules.isOpen(item));
    const itemIds = itemIdsOf(game, items);
    const teacher = game.teachers.get(lost.teacherId)!;
    const slot = pick((await teacher.call('findMakeupSlots', { makeupItemIds: itemIds })).slots);
    await teacher.call('proposeMakeup', { itemIds, ...slot });
    return move('approveProposal', { itemIds }, (answer) => {
      expect(answer, 'an offered slot is saved').toBeDefined();
      serve(model, items, {
        ...lost,
        id: answer!.id,
        room: slot.room,
        start: minutesAt(slot.start),
      });
    });
  },

  closeItem(game) {
    const item = game.pick(game.model.items);
    return move('closeMakeups', { itemIds: itemIdsOf(game, [item]), reason: 'İstemedi' }, () => {
      rules.refuseIf(!rules.isOpen(item), 'makeup_not_open');
      item.closedByHand = true;
    });
  },

  reopenItem(game) {
    const item = game.pick(
      game.pick([game.model.items, game.model.items.filter(({ closedByHand }) => closedByHand)]),
    );
    return move('reopenMakeups', { itemIds: itemIdsOf(game, [item]) }, () => {
      rules.refuseIf(!item.closedByHand, 'makeup_not_reopenable');
      item.closedByHand = false;
    });
  },
} satisfies Record<string, Action>;
