import {
  dateOf,
  MINUTE_MS,
  wallClockOf,
  type LocalDate,
  type LocalDateTime,
  type Moment,
} from '@kursiva/core/rules/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const ISTANBUL_OFFSET_MS = 180 * MINUTE_MS;

interface Clock {
  /** How far the server's clock is ahead of the device's. */
  skewMs: number;
  /** How far the institution's wall clock is ahead of UTC. */
  offsetMs: number;
}

export const useClock = create<Clock>()(
  persist(() => ({ skewMs: 0, offsetMs: ISTANBUL_OFFSET_MS }), {
    name: 'kursiva.clock',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The server's time at the last tick. It stands apart, so that ticking writes nothing to disk. */
export const useTick = create(() => ({ nowMs: Date.now(), skewMs: 0 }));

/** The server's time at this moment, also offline. For event handlers; screens use `useNow`. */
export const serverNow = (): Date => new Date(Date.now() + useClock.getState().skewMs);

export const tickClock = () =>
  void useTick.setState({ nowMs: serverNow().getTime(), skewMs: useClock.getState().skewMs });

export function setClock(serverTime: Moment): void {
  const nowMs = Date.parse(serverTime);
  const wallClockMs = Date.parse(serverTime.replace(/[+-]\d\d:\d\d$/, 'Z'));
  useClock.setState({ skewMs: nowMs - Date.now(), offsetMs: wallClockMs - nowMs });
  tickClock();
}

/** The institution's wall clock and the server's instant, to the minute. */
export function useNow(): { now: LocalDateTime; today: LocalDate; instant: Date } {
  const minuteMs = useTick(({ nowMs }) => nowMs - (nowMs % MINUTE_MS));
  const offsetMs = useClock((clock) => clock.offsetMs);
  const now = wallClockOf(new Date(minuteMs + offsetMs).toISOString());
  return { now, today: dateOf(now), instant: new Date(minuteMs) };
}
