import { and } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { found, isAnyOf } from '../../../db/queries';
import { makeupItems } from '../../../db/tables/lessons';
import { refuse } from '../../../http/refuse';
import { findLesson } from '../storedLessons';
import { visibleItems } from './loadItems';

/** All of these items, or a 404. */
export async function findItems({ db, scope }: MemberContext, itemIds: readonly string[]) {
  const items = await db
    .select()
    .from(makeupItems)
    .where(and(isAnyOf(makeupItems.id, itemIds), visibleItems(scope)));
  return items.length === itemIds.length ? items : refuse('not_found');
}

export async function findOpenItems(context: MemberContext, itemIds: readonly string[]) {
  const items = await findItems(context, itemIds);
  return items.every(({ status }) => status === 'open') ? items : refuse('makeup_not_open');
}

/** What one make-up lesson may serve. */
export async function findOpenItemsOfOneLesson(context: MemberContext, itemIds: readonly string[]) {
  const items = await findOpenItems(context, itemIds);
  const { lessonId } = found(items);
  if (items.some((item) => item.lessonId !== lessonId)) refuse('makeup_items_differ');
  return {
    items,
    studentIds: items.map(({ studentId }) => studentId),
    lostLesson: await findLesson(context, lessonId),
  };
}
