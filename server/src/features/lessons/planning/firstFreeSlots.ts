import type { FreeSlot } from '@kursiva/core/contract/freeSlot';
import { dateOf } from '@kursiva/core/rules/dates';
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

/** Near the lost lesson's own time, but not on its day: whatever lost it probably lasts all day. */
export function makeupWish({ zone }: InstitutionContext, lost: LostLesson): SlotWish {
  const { branchId, teacherId, roomId, durationMin, studentIds } = lost;
  const wanted = zone.momentOf(lost.start);
  return {
    branchId,
    teacherId,
    roomId,
    wanted,
    lessons: [{ week: 0, durationMin, resourceIds: [teacherId, ...studentIds] }],
    avoid: daySpan(dateOf(wanted)),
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
