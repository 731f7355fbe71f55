import type { SmsKind } from '@kursiva/core/contract/messages';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { InstitutionContext } from '../../../context';
import type { KnownStarts, smsMessages } from '../../../db/tables/messages';

export type SmsRow = typeof smsMessages.$inferSelect;

/** The worker's task that sends an institution's messages. */
export const DELIVERY_TASK = 'deliver_sms';

export interface SmsDraft {
  parentId: string | null;
  phone: string;
  kind: SmsKind;
  topic: SmsRow['topic'];
  body: string;
  branchIds: string[];
  studentIds: string[];
  knownStarts?: KnownStarts;
  chargeIds?: string[];
  invitationId?: string;
  nextTryAt: Date;
  expiresAt: Date;
}

/** The branches and students that a text is about, which decide who may read it in the log. */
export const subjectsOf = (rows: readonly { branchId: string; studentId: string }[]) => ({
  branchIds: [...new Set(rows.map((row) => row.branchId))],
  studentIds: [...new Set(rows.map((row) => row.studentId))],
});

/**
 * Stores messages in the caller's transaction, and wakes the worker when that commits. With no
 * sender nothing is stored, so nothing can seem to have been sent. Returns the messages' ids.
 */
export async function queueSms(
  { db, services, institution, now }: InstitutionContext,
  drafts: readonly SmsDraft[],
): Promise<string[]> {
  if (!services.sms || drafts.length === 0) return [];
  const messages = drafts.map((draft) => ({ ...draft, id: randomUUID() }));
  await db.execute(sql`
    with draft as (
      select * from jsonb_to_recordset(${JSON.stringify(messages)}::jsonb) as draft (
        id uuid, "parentId" uuid, phone text, kind text, topic text, body text,
        "branchIds" uuid[], "studentIds" uuid[], "knownStarts" jsonb, "chargeIds" uuid[],
        "invitationId" uuid, "nextTryAt" timestamptz, "expiresAt" timestamptz)
    ), stored as (
      insert into sms_messages (id, parent_id, phone, kind, topic, body, branch_ids, student_ids,
        known_starts, invitation_id, next_try_at, expires_at, institution_id, created_at)
      select id, "parentId", phone, kind, topic, body, "branchIds", "studentIds",
        "knownStarts", "invitationId", "nextTryAt", "expiresAt", ${institution.id}, ${now}
      from draft
    ), linked as (
      insert into sms_charges (message_id, charge_id) select id, unnest("chargeIds") from draft
    )
    select graphile_worker.add_job(
      ${DELIVERY_TASK}::text, ${JSON.stringify({ institutionId: institution.id })}::json,
      max_attempts := 1, job_key := ${`${DELIVERY_TASK} ${institution.id}`}::text)`);
  return messages.map((message) => message.id);
}
