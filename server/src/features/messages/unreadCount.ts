import { and, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import type { Scope } from '../../db/scope';

/** The bell shows "99+" beyond this, so counting further would only cost time. */
const MOST_COUNTED = 100;

/** A member's notifications, less those about a branch or a child that is no longer theirs. */
export function ownNotifications(scope: Scope): SQL | undefined {
  return and(
    sql`notifications.membership_id = ${scope.membershipId}`,
    scope.role === 'manager' ? isAnyOf(sql`notifications.branch_id`, scope.branchIds) : undefined,
    scope.role === 'parent' ? isAnyOf(sql`notifications.student_id`, scope.studentIds) : undefined,
  );
}

/** A subquery that can stand in any select list, so that a home screen stays one request. */
export const unreadCount = (scope: Scope): SQL<number> =>
  sql`(select count(*)::int from (
    select from notifications where ${ownNotifications(scope)} and notifications.read_at is null
    limit ${sql.raw(String(MOST_COUNTED))}) unread)`;

export async function getUnreadCount({ db, scope }: MemberContext) {
  const { rows } = await db.execute<{ count: number }>(sql`select ${unreadCount(scope)} as count`);
  return { unreadCount: rows[0]?.count ?? 0 };
}
