import type { Span } from '@kursiva/core/rules/spans';

/** How minutes and columns become points. */
export interface Scale {
  hours: Span;
  hourHeight: number;
  columnWidth: number;
}

export const topOf = ({ hours, hourHeight }: Scale, minute: number): number =>
  ((minute - hours.from) * hourHeight) / 60;

export function placeOf(scale: Scale, { from, to }: Span) {
  const top = topOf(scale, from);
  return { top, height: topOf(scale, to) - top };
}
