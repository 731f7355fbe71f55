import { MINUTE_MS } from '@kursiva/core/rules/dates';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTick } from '@/store/clock';
import { markReadsStale } from '@/store/readCache';

const spellOf = ({ nowMs }: { nowMs: number }) => Math.floor(nowMs / (5 * MINUTE_MS));

/** A home stands open at the desk all day, and past midnight, so it asks again every five minutes. */
export function useStaysCurrent(): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    // A tick, as opposed to the clock being set by an answer, leaves the skew as it was.
    return useTick.subscribe((clock, before) => {
      if (clock.skewMs === before.skewMs && spellOf(clock) !== spellOf(before)) markReadsStale();
    });
  }, [focused]);
}
