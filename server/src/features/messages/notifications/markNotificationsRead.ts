import type { Parsed } from '@kursiva/core/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { isAnyOf } from '../../../db/queries';
import { notifications } from '../../../db/tables/messages';
import { getUnreadCount } from '../unreadCount';

export async function markNotificationsRead(
  context: MemberContext,
  { ids }: Parsed<'markNotificationsRead'>,
) {
  await context.db
    .update(notifications)
    .set({ readAt: context.now })
    .where(
      and(
        eq(notifications.membershipId, context.scope.membershipId),
        isNull(notifications.readAt),
        ids && isAnyOf(notifications.id, ids),
      ),
    );
  return getUnreadCount(context);
}
