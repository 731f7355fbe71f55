import type { Page } from '@kursiva/core/contract/fields';
import type { Read } from './useRead';

/** The read of one record that has no endpoint of its own, taken from the read of its whole list. */
export function itemIn<Item extends { id: string }>(
  list: Read<Page<Item>>,
  id: string,
): Read<Item> {
  const data = list.data?.items.find((item) => item.id === id);
  return { ...list, data, refusal: list.data && !data ? { code: 'not_found' } : list.refusal };
}
