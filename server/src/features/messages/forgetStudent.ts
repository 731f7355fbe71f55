import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { notifications, smsMessages } from '../../db/tables/messages';

export async function forgetStudent(
  { db }: InstitutionContext,
  { id }: { id: string },
): Promise<void> {
  const namesStudent = arrayContains(smsMessages.studentIds, [id]);
  await db.delete(notifications).where(eq(notifications.studentId, id));
  await db
    .delete(smsMessages)
    .where(and(namesStudent, sql`cardinality(${smsMessages.studentIds}) = 1`));
  // A text shared with a sibling stays as a record. It may hold an earlier spelling of the name, so
  // all of its wording goes; if it is still waiting, it is worded afresh when it is sent.
  await db
    .update(smsMessages)
    .set({
      body: sql`case when ${smsMessages.kind} = 'invite' then ${smsMessages.body} else '' end`,
      studentIds: sql`array_remove(${smsMessages.studentIds}, ${id}::uuid)`,
    })
    .where(namesStudent);
}
