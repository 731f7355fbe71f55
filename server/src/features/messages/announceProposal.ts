import { sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { staffOf, teacherOf } from './notifications/audience';

interface Proposal {
  itemId: string;
  start: Date;
}

/** Staff hear of a teacher's proposal, and the lost lesson's teacher hears if it is declined. */
export async function announceProposal(
  context: InstitutionContext,
  news: 'proposed' | 'declined',
  { itemId, start }: Proposal,
): Promise<void> {
  const audience =
    news === 'proposed'
      ? staffOf(context, sql`item.branch_id`)
      : teacherOf(context, sql`lost.teacher_id`);
  await context.db.execute(sql`
    insert into notifications (membership_id, kind, branch_id, student_id, lesson_id, start, created_at)
    select told.id, ${`makeup_${news}`}, item.branch_id, item.student_id, lost.id, ${start}, ${context.now}
    from makeup_items item join lessons lost on lost.id = item.lesson_id, lateral (${audience}) told
    where item.id = ${itemId}`);
}
