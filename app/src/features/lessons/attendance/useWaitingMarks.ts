import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { useMarksHeldUp, useOwnMarks } from './markQueue';

/** A lesson as it will be once its waiting marks are stored, and whose marks those are. */
export function useWaitingMarks<Shown extends Lesson>(stored: Shown) {
  const heldUp = useMarksHeldUp();
  const marks = new Map(
    useOwnMarks('waiting')
      .filter(({ lesson }) => lesson.id === stored.id && stored.status !== 'cancelled')
      .flatMap(({ places, mark }) => places.map(({ studentId }) => [studentId, { mark }] as const)),
  );
  const roster = stored.roster.map((place) => ({ ...place, ...marks.get(place.studentId) }));
  const status = roster.every(({ mark }) => mark) ? 'done' : 'scheduled';
  const lesson: Shown = marks.size > 0 ? { ...stored, roster, status } : stored;
  return { lesson, waitingStudentIds: heldUp ? [...marks.keys()] : [] };
}
