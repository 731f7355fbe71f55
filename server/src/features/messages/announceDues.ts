import { sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { familyOf } from './notifications/audience';

/** For each student, one notification about the charges that are coming and one about the overdue. */
export async function announceDues(
  { db, now, today }: InstitutionContext,
  chargeIds: readonly string[],
): Promise<void> {
  await db.execute(sql`
    with owed as (
      select distinct on (student_id, kind) id, kind, branch_id, student_id, due_date,
        count(*) over same as count, sum(amount_kurus - paid_kurus) over same as kurus
      from charges, lateral (
        select case when due_date < ${today} then 'payment_overdue' else 'payment_due' end as kind) stage
      where ${isAnyOf(sql`id`, chargeIds)}
      window same as (partition by student_id, kind)
      order by student_id, kind, due_date
    )
    insert into notifications (membership_id, kind, count, branch_id, student_id, charge_id, due_date, amount_kurus, created_at)
    select told.id, owed.kind, owed.count, owed.branch_id, owed.student_id, owed.id, owed.due_date, owed.kurus, ${now}
    from owed, lateral (${familyOf(sql`owed.student_id`)}) told`);
}
