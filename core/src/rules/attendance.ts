import { MINUTE_MS } from './dates';

/** From 0 to 1. Excused absences count neither way. */
export const attendanceRate = ({ present, absent }: { present: number; absent: number }) =>
  present + absent > 0 ? present / (present + absent) : null;

/** How far ahead a caller's clock may run and still be believed. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

interface StoredMark {
  revision: number;
  markedBy: string | null;
  markedAt: Date | null;
  clientMarkedAt: Date | null;
}

interface ArrivingMark {
  userId: string;
  markedAt?: Date;
  seenRevision?: number;
}

/** Whether a mark that arrives now may be older than the stored mark or clearing. */
export function isOutdated(arriving: ArrivingMark, stored: StoredMark, now: Date): boolean {
  if (arriving.seenRevision !== undefined) return arriving.seenRevision !== stored.revision;
  if (!arriving.markedAt || !stored.markedAt) return false;
  // A future `markedAt` is comparable only with timestamps from the same user's clock.
  const skewMs = arriving.markedAt.getTime() - now.getTime();
  if (arriving.userId !== stored.markedBy) {
    return skewMs > CLOCK_TOLERANCE_MS || arriving.markedAt < stored.markedAt;
  }
  if (skewMs > 0 && stored.clientMarkedAt) return arriving.markedAt < stored.clientMarkedAt;
  return arriving.markedAt < stored.markedAt;
}
