import type { Parsed } from '@kursiva/core/contract';
import type { MemberContext } from '../../../context';
import { isAnyOf } from '../../../db/queries';
import { makeupItems } from '../../../db/tables/lessons';
import { refuse } from '../../../http/refuse';
import { requireEnrolled } from '../bookable';
import { findItems, findOpenItems } from './findItems';
import { closeItems, reopenItems } from './itemChanges';
import { loadItemsById } from './loadItems';

export async function closeMakeups(
  context: MemberContext,
  { itemIds, reason }: Parsed<'closeMakeups'>,
) {
  await findOpenItems(context, itemIds);
  await closeItems(context, isAnyOf(makeupItems.id, itemIds), reason);
  return { items: await loadItemsById(context, itemIds) };
}

export async function reopenMakeups(context: MemberContext, { itemIds }: Parsed<'reopenMakeups'>) {
  const items = await findItems(context, itemIds);
  if (items.some(({ closedReason }) => closedReason === null)) refuse('makeup_not_reopenable');
  await requireEnrolled(
    context,
    items.map(({ studentId }) => studentId),
  );
  await reopenItems(context, isAnyOf(makeupItems.id, itemIds));
  return { items: await loadItemsById(context, itemIds) };
}
