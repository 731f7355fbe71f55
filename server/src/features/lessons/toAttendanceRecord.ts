import type { Zone } from '@kursiva/core/rules/zone';
import type { places } from '../../db/tables/lessons';

/** Returns undefined if `place` has no mark. */
export function toAttendanceRecord(place: typeof places.$inferSelect | undefined, zone: Zone) {
  if (!place?.mark) return undefined;
  const { id, lessonId, studentId, mark, markedBy, markedAt } = place;
  return { id, lessonId, studentId, mark, markedBy, markedAt: markedAt && zone.momentOf(markedAt) };
}
