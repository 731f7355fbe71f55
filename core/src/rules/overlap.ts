import { MINUTE_MS } from './dates';

/** A stretch of time for which teachers, rooms and students are wanted. */
export interface Claim {
  start: Date;
  durationMin: number;
  resourceIds: readonly string[];
}

export const endOf = ({ start, durationMin }: Omit<Claim, 'resourceIds'>): Date =>
  new Date(start.getTime() + durationMin * MINUTE_MS);

/** Each claim that wants a resource while an earlier one of the list still holds it. */
export function overlapsAmong<Item extends Claim>(claims: readonly Item[]) {
  const overlaps: { earlier: Item; later: Item; resourceId: string }[] = [];
  const lastToEnd = new Map<string, Item>();
  for (const later of [...claims].sort((a, b) => a.start.getTime() - b.start.getTime())) {
    for (const resourceId of later.resourceIds) {
      const earlier = lastToEnd.get(resourceId);
      if (earlier && later.start < endOf(earlier)) overlaps.push({ earlier, later, resourceId });
      if (!earlier || endOf(earlier) < endOf(later)) lastToEnd.set(resourceId, later);
    }
  }
  return overlaps;
}
