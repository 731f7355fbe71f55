import { and, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { MemberContext } from '../../context';
import { arrayOf, isAnyOf } from '../../db/queries';
import { visibleLessons } from '../../db/scope';
import { lessons } from '../../db/tables/lessons';
import { refuse } from '../../http/refuse';
import { announceLessons } from '../messages/announceLessons';
import { syncBookings } from './bookings';
import { refuseClashes, resourcesOf, type WantedSlot } from './findClashes';
import { idsOf, requireScheduled, selectLessons, type StoredLesson } from './storedLessons';

/** What is left out stays as it is. The caller has checked that the teacher and room can be booked. */
export interface LessonMove {
  id: string;
  start?: Date;
  durationMin?: number;
  teacherId?: string;
  roomId?: string | null;
}

export const afterMove = (lesson: StoredLesson, move: Omit<LessonMove, 'id'>): StoredLesson => ({
  ...lesson,
  start: move.start ?? lesson.start,
  durationMin: move.durationMin ?? lesson.durationMin,
  teacherId: move.teacherId ?? lesson.teacherId,
  roomId: move.roomId === undefined ? lesson.roomId : move.roomId,
});

export const slotOf = (lesson: StoredLesson): WantedSlot => ({
  lessonId: lesson.id,
  start: lesson.start,
  durationMin: lesson.durationMin,
  resourceIds: resourcesOf(lesson),
});

/** Gives scheduled lessons a new time, length, teacher or room: all of them, or none. */
export async function moveLessons(
  context: MemberContext,
  moves: readonly LessonMove[],
): Promise<void> {
  if (moves.length === 0) return;
  const lessonIds = idsOf(moves);
  const stored = await selectLessons(
    context,
    and(isAnyOf(lessons.id, lessonIds), visibleLessons(context.scope)),
  );
  stored.forEach(requireScheduled);
  const before = new Map(stored.map((lesson) => [lesson.id, lesson]));
  const moved = moves.map((move) => afterMove(before.get(move.id) ?? refuse('not_found'), move));
  await refuseClashes(context, moved.map(slotOf));

  const column = (field: keyof LessonMove) => moved.map((lesson) => lesson[field]);
  await context.db.execute(sql`
    update lessons
    set start = moved.start, duration_min = moved.duration_min, teacher_id = moved.teacher_id,
      room_id = moved.room_id,
      moved_at = case when moved.start = lessons.start then moved_at else ${context.now} end
    from unnest(${arrayOf('uuid', lessonIds)}, ${arrayOf('timestamptz', column('start'))},
      ${arrayOf('int', column('durationMin'))}, ${arrayOf('uuid', column('teacherId'))},
      ${arrayOf('uuid', column('roomId'))}) moved (id, start, duration_min, teacher_id, room_id)
    where lessons.id = moved.id`);
  await syncBookings(context, lessonIds);

  const changed = moved.filter((lesson) => !isDeepStrictEqual(lesson, before.get(lesson.id)));
  await announceLessons(
    context,
    'moved',
    changed.flatMap(({ id }) => before.get(id) ?? []),
  );
}
