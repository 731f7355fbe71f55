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
  // A time in the future says nothing of the mark's age, so it overrules nobody else.
  const clockIsWrong = arriving.markedAt.getTime() > now.getTime() + CLOCK_TOLERANCE_MS;
  return clockIsWrong ? arriving.userId !== stored.markedBy : arriving.markedAt < stored.markedAt;
}
