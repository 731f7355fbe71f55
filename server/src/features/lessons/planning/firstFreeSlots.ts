import type { FreeSlot } from '@kursiva/core/contract/freeSlot';
import { daySpan } from '@kursiva/core/rules/spans';
import type { InstitutionContext } from '../../../context';
import { searchSlots, type SlotWish } from './searchSlots';

/** A lost lesson, with those of its students who are to make it up. */
export interface LostLesson {
  branchId: string;
  teacherId: string;
  roomId: string | null;
  start: Date;
  durationMin: number;
  studentIds: readonly string[];
}

/** No make-up is offered on this day: whatever lost the lesson probably lasts all of it. */
export const dayLost = ({ zone }: InstitutionContext, { start }: { start: Date }) =>
  daySpan(zone.dateOf(start));

export function makeupWish(context: InstitutionContext, lost: LostLesson): SlotWish {
  const { branchId, teacherId, roomId, durationMin, studentIds } = lost;
  return {
    branchId,
    teacherId,
    roomId,
    requestedStart: context.zone.momentOf(lost.start),
    lessons: [{ week: 0, durationMin, resourceIds: [teacherId, ...studentIds] }],
    avoid: dayLost(context, lost),
  };
}

export async function firstFreeSlots(
  context: InstitutionContext,
  lostLessons: readonly LostLesson[],
): Promise<(FreeSlot | null)[]> {
  const wishes = lostLessons.map((lost) => makeupWish(context, lost));
  const offers = await searchSlots(context, wishes, { most: 1 });
  return offers.map(({ slots }) => slots[0] ?? null);
}
