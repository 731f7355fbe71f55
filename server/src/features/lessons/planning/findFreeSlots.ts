import type { Parsed } from '@kursiva/core/contract';
import type { SlotOffers } from '@kursiva/core/contract/planning';
import { dateOf } from '@kursiva/core/rules/dates';
import { weeklyDates } from '@kursiva/core/rules/recurrence';
import type { MemberContext } from '../../../context';
import { found } from '../../../db/queries';
import { draftLessons } from '../draftLessons';
import { resourcesOf } from '../findClashes';
import { findOpenItemsOfOneLesson } from '../makeups/findItems';
import { draftReschedule } from '../rescheduleLesson';
import { findLesson, idsOf } from '../storedLessons';
import { dayLost, makeupWish } from './firstFreeSlots';
import { searchSlots, type SlotWish } from './searchSlots';

const MOST_OFFERS = 6;

const offersFor = async (context: MemberContext, wish: SlotWish, movingIds?: string[]) =>
  found(
    await searchSlots(context, [wish], { most: MOST_OFFERS, movingIds, includeFreeRooms: true }),
  );

export async function findFreeSlots(
  context: MemberContext,
  input: Parsed<'findFreeSlots'>,
): Promise<SlotOffers> {
  // Dates skipped because they clash at this time need no skipping at another.
  const draft = await draftLessons(context, { ...input, skipDates: [] });
  const { branchId, teacherId, roomId, durationMin } = draft;
  const requestedStart = draft.occurrences[0]?.start ?? input.start;
  const resourceIds = [teacherId, ...draft.studentIds];
  const weeks = weeklyDates(dateOf(requestedStart), input.repeatUntil ?? dateOf(requestedStart));
  const lostLesson = draft.makeupOfId ? await findLesson(context, draft.makeupOfId) : undefined;
  return offersFor(context, {
    branchId,
    teacherId,
    roomId,
    requestedStart,
    lessons: weeks.map((_, week) => ({ week, durationMin, resourceIds })),
    until: input.repeatUntil,
    avoid: lostLesson && dayLost(context, lostLesson),
  });
}

export async function findRescheduleSlots(
  context: MemberContext,
  input: Parsed<'findRescheduleSlots'>,
): Promise<SlotOffers> {
  const { edited, moved } = await draftReschedule(context, { ...input, skipDates: [] });
  const { teacherId, roomId } = found(moved);
  const wish = {
    branchId: edited.branchId,
    teacherId,
    roomId,
    requestedStart: input.start ?? context.zone.momentOf(edited.start),
    lessons: moved.map((lesson) => ({
      week: (lesson.seriesWeek ?? 0) - (edited.seriesWeek ?? 0),
      durationMin: lesson.durationMin,
      // A week with a room of its own keeps that room unless the edit names one.
      resourceIds: resourcesOf(lesson).filter((id) => id !== roomId),
    })),
  };
  return offersFor(context, wish, idsOf(moved));
}

export async function findMakeupSlots(
  context: MemberContext,
  { makeupItemIds, start }: Parsed<'findMakeupSlots'>,
): Promise<SlotOffers> {
  const { lostLesson, studentIds } = await findOpenItemsOfOneLesson(context, makeupItemIds);
  const wish = makeupWish(context, { ...lostLesson, studentIds });
  return offersFor(context, { ...wish, requestedStart: start ?? wish.requestedStart });
}
