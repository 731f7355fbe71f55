import type { Parsed } from '@kursiva/core/contract';
import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { wallClockOf } from '@kursiva/core/rules/dates';
import { isDeepStrictEqual } from 'node:util';
import type { MemberContext } from '../../../context';
import { found, isAnyOf } from '../../../db/queries';
import { makeupItems } from '../../../db/tables/lessons';
import { refuse } from '../../../http/refuse';
import { announceProposal } from '../../messages/announceProposal';
import { findRoomId } from '../bookable';
import { createLessons } from '../createLessons';
import { refuseClashes, resourcesOf } from '../findClashes';
import { findOpenItems, findOpenItemsOfOneLesson } from './findItems';
import { NO_PROPOSAL } from './itemChanges';
import { loadItemsById } from './loadItems';

export async function proposeMakeup(context: MemberContext, input: Parsed<'proposeMakeup'>) {
  const { itemIds } = input;
  const { items, lostLesson, studentIds } = await findOpenItemsOfOneLesson(context, itemIds);
  const { branchId, teacherId, durationMin } = lostLesson;
  const start = context.zone.instantOf(input.start);
  if (start < context.now) refuse('proposal_in_past', { field: 'start' });
  const roomId = await findRoomId(context, branchId, input.room);
  const resourceIds = resourcesOf({ teacherId, roomId, studentIds });
  await refuseClashes(context, [{ lessonId: null, start, durationMin, resourceIds }]);

  await context.db
    .update(makeupItems)
    .set({ proposedStart: start, proposedRoomId: roomId })
    .where(isAnyOf(makeupItems.id, itemIds));
  await announceProposal(context, 'proposed', { itemId: found(items).id, start });
  return { items: await loadItemsById(context, itemIds) };
}

export async function approveProposal(
  context: MemberContext,
  input: Parsed<'approveProposal'>,
): Promise<Lesson> {
  const { lostLesson } = await findOpenItemsOfOneLesson(context, input.itemIds);
  const items = await loadItemsById(context, input.itemIds);
  const proposal = found(items).proposal ?? refuse('proposal_changed');
  const start = wallClockOf(proposal.start);
  const isShared = items.every((item) => isDeepStrictEqual(item.proposal, proposal));
  if (!isShared || (input.start ?? start) !== start) refuse('proposal_changed');

  const { branchId, teacherId, durationMin } = lostLesson;
  const { lessons } = await createLessons(context, {
    branchId,
    teacherId,
    durationMin,
    start,
    room: proposal.room,
    makeupItemIds: input.itemIds,
    skipDates: [],
  });
  return found(lessons);
}

export async function declineProposal(
  context: MemberContext,
  { itemIds }: Parsed<'declineProposal'>,
) {
  const items = await findOpenItems(context, itemIds);
  const { id: itemId, proposedStart: start } = found(items);
  if (!start) refuse('proposal_changed');
  await context.db.update(makeupItems).set(NO_PROPOSAL).where(isAnyOf(makeupItems.id, itemIds));
  await announceProposal(context, 'declined', { itemId, start });
  return { items: await loadItemsById(context, itemIds) };
}
