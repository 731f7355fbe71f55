import type { Clock } from '@kursiva/server/ports/clock';

/** A clock that can be set, and runs on from there. */
export class MovableClock implements Clock {
  private shiftMs = 0;

  now(): Date {
    return new Date(Date.now() + this.shiftMs);
  }

  set(now: Date | string): void {
    this.shiftMs = new Date(now).getTime() - Date.now();
  }

  advance(ms: number): void {
    this.shiftMs += ms;
  }
}
