import { refusals } from '@kursiva/core/contract';
import {
  lesson as lessonRecord,
  type Lesson,
  type LessonDetail,
} from '@kursiva/core/contract/lessonRecords';
import { useRead, type Read } from '@/api/useRead';
import { useOffline } from '@/store/connection';
import { readerOf, useReadCache, type CacheEntry } from '@/store/readCache';
import { useMembership } from '@/store/session';

/** A lesson that is known only from a list lacks the detail. */
export type ShownLesson = Lesson & Partial<LessonDetail>;

function lessonWithin(value: unknown, lessonId: string): object | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if ('roster' in value) return 'id' in value && value.id === lessonId ? value : undefined;
  for (const part of Object.values(value)) {
    const lesson = lessonWithin(part, lessonId);
    if (lesson) return lesson;
  }
  return undefined;
}

function freshestCopy(
  entries: ReadonlyMap<string, CacheEntry>,
  membershipId: string,
  lessonId: string,
) {
  const freshestFirst = [...entries]
    .filter(([key]) => readerOf(key) === membershipId)
    .sort(([, one], [, other]) => (other.savedAt ?? 0) - (one.savedAt ?? 0));
  return lessonWithin(
    freshestFirst.map(([, { json, answer }]) => json?.includes(lessonId) && answer),
    lessonId,
  );
}

/** Shows at once, and offline, any lesson that a cached week or home holds. */
export function useLesson(lessonId: string): Read<ShownLesson> {
  const membership = useMembership();
  const read = useRead('getLesson', { id: lessonId });
  const isCurrent = !useOffline() && read.data !== undefined && !read.refusal;
  const cached = useReadCache(({ entries }) =>
    isCurrent ? undefined : freshestCopy(entries, membership.id, lessonId),
  );
  const copy = lessonRecord.safeParse(cached).data;
  const isGone = read.refusal && refusals[read.refusal.code].status < 500;
  return { ...read, data: copy && !isGone ? { ...read.data, ...copy } : read.data };
}
