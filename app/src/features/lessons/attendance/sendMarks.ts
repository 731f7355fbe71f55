import { refusals, type Answer } from '@kursiva/core/contract';
import type { RosterPlace } from '@kursiva/core/contract/lessonRecords';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { call } from '@/api/client';
import { mayKeep, queryKey } from '@/api/reads';
import { useConnection } from '@/store/connection';
import { cacheAnswer } from '@/store/readCache';
import { useSession } from '@/store/session';
import { useMarkQueue, type Marking, type RefusedMarking } from './markQueue';

const RETRY_MS = 15_000;

function mayPassLater({ code }: Refusal): boolean {
  const { status } = refusals[code];
  return status === 401 || status === 429 || status >= 500;
}

function finish(marking: Marking, refusedPart?: RefusedMarking): void {
  useMarkQueue.setState(({ waiting, refused }) => {
    const wasDiscarded = !waiting.some(({ id }) => id === marking.id);
    return {
      waiting: waiting.filter(({ id }) => id !== marking.id),
      refused: refusedPart && !wasDiscarded ? [...refused, refusedPart] : refused,
    };
  });
}

/** A correction made behind a mark that was just stored builds on that mark's revision. */
function advanceRevisions(lessonId: string, stored: RosterPlace[]): void {
  const advanced = (place: RosterPlace) =>
    stored.some(
      ({ studentId, revision }) => studentId === place.studentId && revision === place.revision,
    )
      ? { ...place, revision: place.revision + 1 }
      : place;
  useMarkQueue.setState(({ waiting }) => ({
    waiting: waiting.map((later) =>
      later.lesson.id === lessonId ? { ...later, places: later.places.map(advanced) } : later,
    ),
  }));
}

function takeAnswer(marking: Marking, { outdatedStudentIds, ...lesson }: Answer<'markAttendance'>) {
  const key = queryKey(marking.membershipId, 'getLesson', { id: lesson.id });
  if (mayKeep(key)) cacheAnswer(key, lesson, true);
  const outdated = marking.places.filter(({ studentId }) => outdatedStudentIds.includes(studentId));
  const overruled = outdated.filter(({ studentId }) =>
    lesson.roster.some((kept) => kept.studentId === studentId && kept.mark !== marking.mark),
  );
  finish(marking, overruled.length > 0 ? { ...marking, places: overruled } : undefined);
  advanceRevisions(
    lesson.id,
    marking.places.filter((place) => !outdated.includes(place)),
  );
}

/** Answers whether the server has dealt with the marking, one way or the other. */
async function send(marking: Marking): Promise<boolean> {
  const { id, membershipId, lesson, places, mark, markedAt } = marking;
  const marks = places.map(({ studentId, revision }) => ({
    studentId,
    mark,
    markedAt,
    seenRevision: revision,
  }));
  const outcome = await call(
    'markAttendance',
    { id: lesson.id, seenStart: lesson.start, marks },
    { membershipId, idempotencyKey: id },
  );
  if (outcome.ok) takeAnswer(marking, outcome.answer);
  else if (mayPassLater(outcome.refusal)) return false;
  else finish(marking, { ...marking, refusal: outcome.refusal });
  return true;
}

let sending = false;

/** One at a time and in order. A lesson whose marks fail to go holds up no other lesson's. */
async function sendWaitingMarks(): Promise<void> {
  if (sending) return;
  sending = true;
  const heldLessonIds = new Set<string>();
  while (!useConnection.getState().offline) {
    const ownId = useSession.getState().account?.user.id;
    const next = useMarkQueue
      .getState()
      .waiting.find(({ userId, lesson }) => userId === ownId && !heldLessonIds.has(lesson.id));
    if (!next) break;
    if (!(await send(next))) heldLessonIds.add(next.lesson.id);
  }
  const stalled = heldLessonIds.size > 0;
  if (stalled !== useMarkQueue.getState().stalled) useMarkQueue.setState({ stalled });
  sending = false;
}

/** Sends marks as they are made, when the server is back and after a sign-in, until stopped. */
export function keepSendingMarks(): () => void {
  const trySending = () => void sendWaitingMarks();
  const stops = [useMarkQueue, useConnection, useSession].map((store) =>
    store.subscribe(trySending),
  );
  const retries = setInterval(trySending, RETRY_MS);
  trySending();
  return () => {
    for (const stop of stops) stop();
    clearInterval(retries);
  };
}
