import type { AffectedLesson } from '@kursiva/core/contract/affectedLesson';
import type { CoverChoices, CoverPreview } from '@kursiva/core/contract/teacherAway';
import { dateOf } from '@kursiva/core/rules/dates';
import { dayAt, isFreeIn, spanOf } from '@kursiva/core/rules/spans';
import type { MemberContext } from '../../../context';
import { findTeacher } from '../../../db/lookups';
import { requireTeachingAt } from '../bookable';
import { cancelLessons } from '../cancelLessons';
import { moveLessons, type LessonMove } from '../moveLessons';
import { idsOf } from '../storedLessons';
import { requirePreviewed } from './affectedLessons';
import { loadBookings } from './loadDiaries';
import { isOnDuty, loadActiveTeachers } from './loadSurroundings';

/** A teacher's lessons, earliest first, each with the colleagues who could take it. */
export async function previewCover(
  context: MemberContext,
  teacher: { id: string; branchIds: string[] },
  lessons: AffectedLesson[],
): Promise<CoverPreview> {
  const timed = lessons.map((lesson) => ({
    lesson,
    span: spanOf(lesson.start, lesson.durationMin),
  }));
  const [first, last] = [timed[0], timed.at(-1)];
  const concerned = (id: string) =>
    teacher.branchIds.includes(id) && context.scope.branchIds.includes(id);
  const active = await loadActiveTeachers(context, dateOf(first?.lesson.start ?? context.today));
  const colleagues = [...active.values()].filter(
    ({ id, branchIds }) => id !== teacher.id && branchIds.some(concerned),
  );
  const substitutes = colleagues.map(({ id, name, branchIds }) => ({
    id,
    name,
    branchIds: branchIds.filter(concerned),
  }));
  if (!first || !last) return { teacherId: teacher.id, substitutes, lessons: [] };

  const days = { firstDay: dayAt(first.span.from), lastDay: dayAt(last.span.to) };
  const diaryOf = await loadBookings(
    context,
    colleagues.map(({ id }) => ({ id, ...days })),
  );
  return {
    teacherId: teacher.id,
    substitutes,
    lessons: timed.map(({ lesson, span }) => ({
      ...lesson,
      free: colleagues.flatMap((colleague, position) =>
        isOnDuty(colleague, lesson.branchId, span) && isFreeIn(diaryOf(colleague.id), span)
          ? position
          : [],
      ),
    })),
  };
}

interface Cover {
  /** The teacher whose lessons these are. */
  id: string;
  choices: CoverChoices;
  reason: string;
}

/** Sends each lesson where it was chosen to go. A choice for one that has gone since is passed over. */
export async function coverLessons(
  context: MemberContext,
  lessons: AffectedLesson[],
  { id, choices, reason }: Cover,
): Promise<{ covered: number; pooled: number }> {
  requirePreviewed(
    lessons,
    choices.flatMap((choice) => choice.lessonIds),
  );
  const moves: LessonMove[] = [];
  const pooledIds: string[] = [];

  for (const { substituteId, lessonIds } of choices) {
    const named = new Set(lessonIds);
    const chosen = lessons.filter((lesson) => named.has(lesson.id));
    if (substituteId === null) {
      pooledIds.push(...idsOf(chosen));
      continue;
    }
    if (substituteId === id) continue;
    const substitute = await findTeacher(context, substituteId);
    for (const lesson of chosen) {
      requireTeachingAt(substitute, lesson.branchId);
      moves.push({ id: lesson.id, teacherId: substituteId });
    }
  }

  await moveLessons(context, moves);
  await cancelLessons(context, pooledIds, reason);
  return { covered: moves.length, pooled: pooledIds.length };
}
