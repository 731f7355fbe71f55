import type { Lesson, Mark, RosterPlace } from '@kursiva/core/contract/lessonRecords';
import type { Refusal } from '@kursiva/core/contract/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { newIdempotencyKey } from '@/api/useWrite';
import { serverNow } from '@/store/clock';
import { useOffline } from '@/store/connection';
import { membershipOf, useSession } from '@/store/session';

/** The marks of one tap. Every mark goes through the queue, online or not. */
export interface Marking {
  /** Also its idempotency key. */
  id: string;
  userId: string;
  membershipId: string;
  lesson: Pick<Lesson, 'id' | 'start'>;
  /** As they were shown at the tap. */
  places: RosterPlace[];
  mark: Mark | null;
  markedAt: string;
}

export interface RefusedMarking extends Marking {
  /** Left out when the server kept a newer mark. */
  refusal?: Refusal;
}

interface MarkQueue {
  /** Oldest first. They outlast an expired sign-in, and are sent only as the user who made them. */
  waiting: Marking[];
  refused: RefusedMarking[];
  /** The last try left marks unsent. */
  stalled: boolean;
}

export const useMarkQueue = create<MarkQueue>()(
  persist((): MarkQueue => ({ waiting: [], refused: [], stalled: false }), {
    name: 'kursiva.marks',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ waiting, refused }) => ({ waiting, refused }),
  }),
);

export function queueMarks({ id, start }: Lesson, places: RosterPlace[], mark: Mark | null): void {
  const membership = membershipOf(useSession.getState());
  if (!membership) return;
  const marking: Marking = {
    id: newIdempotencyKey(),
    userId: membership.userId,
    membershipId: membership.id,
    lesson: { id, start },
    places,
    mark,
    markedAt: serverNow().toISOString(),
  };
  useMarkQueue.setState(({ waiting }) => ({ waiting: [...waiting, marking] }));
}

/** Empties these lists of the signed-in user's marks. */
export function forgetOwnMarks(...lists: ('waiting' | 'refused')[]): void {
  const ownId = useSession.getState().account?.user.id;
  for (const list of lists) {
    useMarkQueue.setState((queue) => ({
      [list]: queue[list].filter(({ userId }) => userId !== ownId),
    }));
  }
}

export function useOwnMarks(list: 'waiting' | 'refused'): RefusedMarking[] {
  const ownId = useSession((session) => session.account?.user.id);
  return useMarkQueue(useShallow((queue) => queue[list].filter(({ userId }) => userId === ownId)));
}

export const countMarks = (markings: Marking[]): number =>
  new Set(
    markings.flatMap(({ lesson, places }) => places.map(({ studentId }) => lesson.id + studentId)),
  ).size;

/** False while marks are simply on their way, which is not worth a warning. */
export function useMarksHeldUp(): boolean {
  const offline = useOffline();
  return useMarkQueue(({ stalled }) => stalled) || offline;
}
