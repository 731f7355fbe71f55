import type { LocalMonth } from '@kursiva/core/rules/dates';

const KURUS_IN_LIRA = 100;
const LOWEST_TOP_LIRA = 100;

/** Each halves into a round number, for the line across the middle. */
const ROUND_TOPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** The least round amount that no bar exceeds. */
export function axisTopKurus(highestKurus: number): number {
  const lira = Math.max(highestKurus / KURUS_IN_LIRA, LOWEST_TOP_LIRA);
  const magnitude = 10 ** Math.floor(Math.log10(lira));
  const top = ROUND_TOPS.find((round) => round * magnitude >= lira) ?? 10;
  return top * magnitude * KURUS_IN_LIRA;
}

/** 15.000.000 kuruş is 150 thousand lira. */
export function inLargeUnits(kurus: number): { value: number; unit?: 'thousands' | 'millions' } {
  const lira = kurus / KURUS_IN_LIRA;
  if (lira >= 1_000_000) return { value: lira / 1_000_000, unit: 'millions' };
  return lira >= 1000 ? { value: lira / 1000, unit: 'thousands' } : { value: lira };
}

export const LABEL_WIDTH = 31;

/** As many as have room, at even steps that include each January. */
export function monthsToName(months: LocalMonth[], monthWidth: number): LocalMonth[] {
  const step = [1, 2, 3, 6].find((apart) => apart * monthWidth >= LABEL_WIDTH) ?? 12;
  return months.filter((month) => (Number(month.slice(5)) - 1) % step === 0);
}
