import { DAY_MS } from '@kursiva/core/rules/dates';
import type { NonEmpty } from '@kursiva/core/rules/groupBy';
import { firstSendingTime } from '@kursiva/core/rules/sendingWindow';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { InstitutionContext } from '../../../context';
import type { Db } from '../../../db/connect';
import { isAnyOf } from '../../../db/queries';
import { lessons, places } from '../../../db/tables/lessons';
import type { KnownStarts, LessonTopic } from '../../../db/tables/messages';
import { parentLinks, parents, students } from '../../../db/tables/students';
import { subjectsOf, type SmsDraft } from './queueSms';
import { reachableParent, recipientColumns } from './recipients';
import { lessonText } from './texts';

/** One row for each lesson, enrolled student on its roster and parent who takes SMS, earliest first. */
export function findLessonRecipients(db: Db, where: SQL | undefined) {
  return db
    .select({
      ...recipientColumns,
      lessonId: lessons.id,
      branchId: lessons.branchId,
      start: lessons.start,
    })
    .from(lessons)
    .innerJoin(places, eq(places.lessonId, lessons.id))
    .innerJoin(students, and(eq(students.id, places.studentId), students.active))
    .innerJoin(parentLinks, eq(parentLinks.studentId, places.studentId))
    .innerJoin(parents, reachableParent)
    .where(where)
    .orderBy(lessons.start, students.name);
}

export type LessonRecipient = Awaited<ReturnType<typeof findLessonRecipients>>[number] & {
  /** Where it differs from `start`. */
  formerStart?: Date;
};

/** Those for whom news of these lessons is still true and ahead, while lesson reminders are on. */
export async function findAffectedRecipients(
  { db, institution, now }: InstitutionContext,
  topic: LessonTopic,
  knownStarts: KnownStarts,
  onlyParent?: SQL,
): Promise<LessonRecipient[]> {
  const recipients = await findLessonRecipients(
    db,
    and(
      isAnyOf(lessons.id, Object.keys(knownStarts)),
      topic === 'cancelled'
        ? sql`${lessons.status} = 'cancelled'`
        : sql`${lessons.status} = 'scheduled'`,
      sql`not exists (select from reminder_settings chosen
        where chosen.institution_id = ${institution.id} and not chosen.lesson_reminders)`,
      onlyParent,
    ),
  );
  return recipients.flatMap((recipient) => {
    const known = new Date(knownStarts[recipient.lessonId] ?? recipient.start);
    const hasMoved = known.getTime() !== recipient.start.getTime();
    if (topic === 'cancelled') return known > now ? { ...recipient, start: known } : [];
    if (topic === 'moved') {
      const isAhead = known > now || recipient.start > now;
      return hasMoved && isAhead ? { ...recipient, formerStart: known } : [];
    }
    return recipient.start > now && !(topic === 'upcoming' && hasMoved) ? recipient : [];
  });
}

/** One parent's text about one or more lessons. */
export function draftLessonSms(
  { institution, zone, now }: InstitutionContext,
  topic: LessonTopic,
  recipients: NonEmpty<LessonRecipient>,
): SmsDraft {
  const [{ parentId, phone, start, formerStart = start }] = recipients;
  const knownStarts = Object.fromEntries(
    recipients.map((row) => [row.lessonId, (row.formerStart ?? row.start).getTime()]),
  );
  const morning = firstSendingTime(now, zone);
  // News of a change cannot wait for the morning if the family would have set out by then.
  const cannotWait =
    topic !== 'upcoming' && [start, formerStart].some((time) => time > now && time <= morning);
  return {
    parentId,
    phone,
    kind: 'lesson',
    topic,
    knownStarts,
    ...subjectsOf(recipients),
    body: lessonText(institution, topic, {
      studentNames: recipients.map((row) => row.studentName),
      start: zone.momentOf(start),
      formerStart: zone.momentOf(formerStart),
      count: Object.keys(knownStarts).length,
    }),
    nextTryAt: cannotWait ? now : morning,
    expiresAt: topic === 'upcoming' ? start : new Date(now.getTime() + 7 * DAY_MS),
  };
}
