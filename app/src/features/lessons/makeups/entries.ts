import type { PoolEntry } from '@kursiva/core/contract/makeups';
import type { Routes } from '@/navigation/routes';

export const itemIdsOf = ({ items }: { items: { id: string }[] }): string[] =>
  items.map(({ id }) => id);

/** Opens the editor on an entry's students, with its first free slot filled in. */
export const editorParamsFor = (entry: PoolEntry): Routes['LessonEditor'] => ({
  makeupOf: entry.lostLesson.id,
  makeupItemIds: itemIdsOf(entry),
  start: entry.firstFreeSlot?.start,
  room: entry.firstFreeSlot?.room ?? undefined,
});
