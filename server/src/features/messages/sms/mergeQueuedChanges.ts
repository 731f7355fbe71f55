import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import { arrayOf } from '../../../db/queries';
import { smsMessages, type LessonTopic } from '../../../db/tables/messages';
import type { LessonRecipient } from './lessonSms';
import type { SmsRow } from './queueSms';

export type ChangeTopic = Exclude<LessonTopic, 'upcoming'>;
type LessonChange = LessonRecipient & { topic: ChangeTopic };
type QueuedSms = Pick<SmsRow, 'parentId' | 'topic' | 'knownStarts'>;

/** Removes `lessonIds` from the queued lesson-change SMS, and returns those SMS as they were. */
async function dequeueChanges(
  { db, institution }: InstitutionContext,
  lessonIds: string[],
): Promise<QueuedSms[]> {
  const { parentId, topic, knownStarts } = smsMessages;
  const isQueuedChange = and(
    eq(smsMessages.institutionId, institution.id),
    isNotNull(smsMessages.nextTryAt),
    inArray(topic, ['cancelled', 'moved', 'restored']),
    sql`${knownStarts} ?| ${arrayOf('text', lessonIds)}`,
  );
  const queued = await db
    .select({ parentId, topic, knownStarts })
    .from(smsMessages)
    .where(isQueuedChange);
  if (queued.length > 0) {
    await db
      .update(smsMessages)
      .set({ knownStarts: sql`${knownStarts} - ${arrayOf('text', lessonIds)}` })
      .where(isQueuedChange);
  }
  return queued;
}

/** The net effect of `queued` followed by `change`, or undefined if they cancel out. */
function mergeChange(change: LessonChange, queued?: QueuedSms): LessonChange | undefined {
  const knownStartMs = queued?.knownStarts?.[change.lessonId];
  if (!queued || !knownStartMs) return change;

  // The last SMS that the parent received was a cancellation.
  if (queued.topic === 'restored') {
    if (change.topic === 'cancelled') return undefined;
    return { ...change, topic: 'restored', formerStart: undefined };
  }

  if (change.topic === 'cancelled') return { ...change, start: new Date(knownStartMs) };
  if (change.start.getTime() === knownStartMs) return undefined;
  return { ...change, topic: 'moved', formerStart: new Date(knownStartMs) };
}

/** Merges a change with any unsent SMS about the same lesson, so each parent gets the net change. */
export async function mergeQueuedChanges(
  context: InstitutionContext,
  topic: ChangeTopic,
  recipients: LessonRecipient[],
): Promise<LessonChange[]> {
  if (recipients.length === 0) return [];
  const lessonIds = [...new Set(recipients.map((recipient) => recipient.lessonId))];
  const queuedMessages = await dequeueChanges(context, lessonIds);
  return recipients.flatMap((recipient) => {
    const queued = queuedMessages.find(
      (sms) => sms.parentId === recipient.parentId && sms.knownStarts?.[recipient.lessonId],
    );
    return mergeChange({ ...recipient, topic }, queued) ?? [];
  });
}
