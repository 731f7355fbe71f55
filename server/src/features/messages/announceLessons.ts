import type { NotificationKind } from '@kursiva/core/contract/messages';
import { DAY_MS } from '@kursiva/core/rules/dates';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { sql } from 'drizzle-orm';
import type { InstitutionContext } from '../../context';
import { arrayOf } from '../../db/queries';
import { familyOf, staffOf, teacherOf } from './notifications/audience';
import { draftLessonSms, findAffectedRecipients } from './sms/lessonSms';
import { mergeQueuedChanges, type ChangeTopic } from './sms/mergeQueuedChanges';
import { queueSms } from './sms/queueSms';

const NOTIFICATION_OF = {
  cancelled: 'lesson_cancelled',
  moved: 'lesson_moved',
  restored: 'lesson_restored',
  makeup_booked: 'makeup_booked',
} satisfies Record<string, NotificationKind>;

type LessonNews = keyof typeof NOTIFICATION_OF;

/** A lesson as it was before the action. */
interface KnownLesson {
  id: string;
  start: Date;
  teacherId: string;
}

const DAYS_TOLD_BY_SMS = 7;

/**
 * Tells everyone concerned about one action, after it is written: one notification and at most one
 * SMS each, however many lessons it touched. `moved` also covers a new teacher or room.
 */
export async function announceLessons(
  context: InstitutionContext,
  news: LessonNews,
  lessonsBefore: readonly KnownLesson[],
): Promise<void> {
  if (lessonsBefore.length === 0) return;
  await notify(context, news, lessonsBefore);
  if (news !== 'makeup_booked') await textParents(context, news, lessonsBefore);
}

async function notify(
  context: InstitutionContext,
  news: LessonNews,
  known: readonly KnownLesson[],
) {
  const column = (type: 'uuid' | 'timestamptz', name: keyof KnownLesson) =>
    arrayOf(
      type,
      known.map((lesson) => lesson[name]),
    );
  await context.db.execute(sql`
    with touched as (
      select lesson.id, lesson.branch_id, lesson.student_id, lesson.teacher_id, lesson.start,
        nullif(known.teacher_id, lesson.teacher_id) as former_teacher_id,
        case when ${news === 'moved'} and known.start = lesson.start then 'lesson_changed'
          else ${NOTIFICATION_OF[news]} end as kind
      from unnest(${column('uuid', 'id')}, ${column('timestamptz', 'start')}, ${column('uuid', 'teacherId')})
        as known (id, start, teacher_id)
      join lessons lesson on lesson.id = known.id
    )
    insert into notifications (membership_id, kind, count, branch_id, student_id, lesson_id, start, created_at)
    select distinct on (told.id, told.kind, told.child_id)
      told.id, told.kind, count(*) over (partition by told.id, told.kind, told.child_id),
      touched.branch_id, coalesce(told.child_id, touched.student_id), touched.id, touched.start,
      ${context.now}::timestamptz
    from touched, lateral (
      select id, touched.kind, null::uuid as child_id from (
        ${staffOf(context, sql`touched.branch_id`)} union all ${teacherOf(context, sql`touched.teacher_id`)}) at_work
      union all
      select id, 'lesson_handed_over', null from (${teacherOf(context, sql`touched.former_teacher_id`)}) former
      union all
      select at_home.id, touched.kind, place.student_id
      from places place, lateral (${familyOf(sql`place.student_id`)}) at_home
      where place.lesson_id = touched.id
    ) told
    order by told.id, told.kind, told.child_id, touched.start`);
}

async function textParents(
  context: InstitutionContext,
  topic: ChangeTopic,
  known: readonly KnownLesson[],
) {
  const { services, now } = context;
  if (!services.sms) return;
  const isSoon = (start?: Date) =>
    start && start > now && start.getTime() <= now.getTime() + DAYS_TOLD_BY_SMS * DAY_MS;
  const knownStarts = Object.fromEntries(known.map(({ id, start }) => [id, start.getTime()]));
  const recipients = await findAffectedRecipients(context, topic, knownStarts);
  const changes = await mergeQueuedChanges(context, topic, recipients);
  const drafts = [...groupBy(changes, (row) => `${row.parentId}:${row.topic}`).values()]
    .filter((rows) => rows.some((row) => isSoon(row.start) || isSoon(row.formerStart)))
    .map((rows) => draftLessonSms(context, rows[0].topic, rows));
  await queueSms(context, drafts);
}
