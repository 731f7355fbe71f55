import type { Answer, EndpointName, Input } from '@kursiva/core/contract';
import type { MakeupItem } from '@kursiva/core/contract/lessonRecords';
import type { Caller } from '../../../dev/caller';
import { DAY, refuseIf, type Item, type Lesson, type Model } from './model';

/** What an action chooses from. */
export interface Game {
  owner: Caller;
  branchId: string;
  teacherIds: string[];
  /** Each teacher, signed in. */
  teachers: Map<string, Caller>;
  studentIds: string[];
  model: Model;
  /** The server's items as last read, for their ids. */
  items: MakeupItem[];
  /** One of the options, by the step's dice. With none to choose from, the step is passed over. */
  pick: <Option>(options: readonly Option[]) => Option;
}

/** A request, and the same change made to the model. `apply` gets the answer for its new ids only. */
export interface Move {
  name: EndpointName;
  input: object;
  apply: (answer: never) => void;
}

export type Action = (game: Game) => Move | Promise<Move>;

export const move = <Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  apply: (answer: Answer<Name> | undefined) => void,
): Move => ({ name, input, apply });

const ORIGIN = Date.parse('2027-01-04T00:00Z');

export const localTime = (minutes: number) =>
  new Date(ORIGIN + minutes * 60_000).toISOString().slice(0, 16);
export const localDate = (minutes: number) => localTime(minutes).slice(0, 10);
export const minutesAt = (time: string) => (Date.parse(`${time.slice(0, 16)}Z`) - ORIGIN) / 60_000;
export const midnightBefore = (minutes: number) => Math.floor(minutes / DAY) * DAY;

// Few days, hours and rooms, so that lessons often get in each other's way.
export const someStart = ({ pick }: Game) =>
  pick([1, 2, 8, 9]) * DAY + pick([600, 630, 660, 710, 780]);
export const someLength = ({ pick }: Game) => pick([30, 50, 60, 120]);
export const someRoom = ({ pick }: Game) => pick([null, 'Salon', 'Stüdyo']);
export const someScope = ({ pick }: Game) => pick(['one', 'following'] as const);

export const itemIdsOf = (game: Game, items: Item[]) =>
  items.map(
    ({ lessonId, studentId }) =>
      game.items.find((item) => item.lessonId === lessonId && item.studentId === studentId)!.id,
  );

export function addLessons(
  model: Model,
  lessons: Lesson[],
  answer?: { lessons: { id: string }[] },
) {
  refuseIf(lessons.length === 0, 'no_lesson_dates');
  lessons.forEach((lesson, position) => (lesson.id = answer?.lessons[position]?.id ?? 'not saved'));
  model.lessons.push(...lessons);
}
