import type { Answer, Parsed } from '@kursiva/core/contract';
import { isOutdated } from '@kursiva/core/rules/attendance';
import { eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { arrayOf } from '../../db/queries';
import { places } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { getLesson } from './getLesson';
import { withdrawGrants } from './makeups/grants';
import { settleLessons } from './settleLessons';
import { findLesson, type StoredLesson } from './storedLessons';
import { toAttendanceRecord } from './toAttendanceRecord';

type Marking = Parsed<'markAttendance'>;

function wasMovedSince({ start, movedAt }: StoredLesson, { seenStart, marks }: Marking): boolean {
  if (seenStart) return Date.parse(seenStart) !== start.getTime();
  return marks.some(({ markedAt }) => markedAt && movedAt && new Date(markedAt) < movedAt);
}

/** The stored time never runs ahead of the server's clock, nor back before the mark it replaces. */
async function storeMarks({ db, now, userId }: MemberContext, { id, marks }: Marking) {
  const column = (field: 'studentId' | 'mark' | 'markedAt') =>
    marks.map((given) => given[field] ?? null);
  await db.execute(sql`
    update places
    set mark = given.mark, marked_by = ${userId}, revision = revision + 1,
      client_marked_at = given.marked_at,
      marked_at = least(${now}, greatest(coalesce(given.marked_at, ${now}), places.marked_at))
    from unnest(${arrayOf('uuid', column('studentId'))}, ${arrayOf('text', column('mark'))},
      ${arrayOf(
        'timestamptz',
        column('markedAt').map((time) => time && new Date(time)),
      )}) given (student_id, mark, marked_at)
    where places.lesson_id = ${id} and places.student_id = given.student_id`);
}

export async function markAttendance(
  context: MemberContext,
  input: Marking,
): Promise<Answer<'markAttendance'>> {
  const { db, now, userId } = context;
  const lesson = await findLesson(context, input.id);
  if (lesson.status === 'cancelled') refuse('lesson_cancelled');
  if (wasMovedSince(lesson, input)) refuse('lesson_moved');

  const loadRoster = () => db.select().from(places).where(eq(places.lessonId, lesson.id));
  const roster = await loadRoster();
  const judged = input.marks.map((given) => {
    const place =
      roster.find(({ studentId }) => studentId === given.studentId) ??
      refuse('not_on_roster', { field: 'marks', studentId: given.studentId });
    const markedAt = given.markedAt ? new Date(given.markedAt) : undefined;
    return {
      ...given,
      endsGrant: place.makeupGranted && given.mark !== place.mark,
      outdated: isOutdated({ userId, markedAt, seenRevision: given.seenRevision }, place, now),
    };
  });
  const studentsOf = (marks: typeof judged) => marks.map(({ studentId }) => studentId);
  const accepted = judged.filter(({ outdated }) => !outdated);

  await withdrawGrants(context, lesson, studentsOf(accepted.filter(({ endsGrant }) => endsGrant)));
  await storeMarks(context, { id: lesson.id, marks: accepted });
  await settleLessons(context, [lesson.id]);
  return {
    ...(await getLesson(context, lesson)),
    attendance: (await loadRoster()).flatMap(
      (place) => toAttendanceRecord(place, context.zone) ?? [],
    ),
    outdatedStudentIds: studentsOf(judged.filter(({ outdated }) => outdated)),
  };
}
