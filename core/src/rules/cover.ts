import type { CoverChoices, CoverPreview } from '../contract/teacherAway';
import { groupBy } from './groupBy';

export type CoverLesson = CoverPreview['lessons'][number];

export const POOL = 'pool';

/** For each lesson's id, a substitute's id or `POOL`. */
export type Picks = Record<string, string | undefined>;

export const NO_PICKS: Picks = {};

/** Those of some lessons that can go to a substitute. The pool takes them all. */
export function lessonsOpenTo(
  { substitutes }: CoverPreview,
  taker: string,
  lessons: readonly CoverLesson[],
): CoverLesson[] {
  const position = substitutes.findIndex(({ id }) => id === taker);
  return lessons.filter(({ free }) => taker === POOL || free.includes(position));
}

/** Gives a taker every one of these lessons that they can take. */
export const picksFor = (
  preview: CoverPreview,
  taker: string,
  lessons: readonly CoverLesson[],
): Picks => Object.fromEntries(lessonsOpenTo(preview, taker, lessons).map(({ id }) => [id, taker]));

/** The picks that hold for this preview. One whose substitute has become busy has to be made again. */
export function standingPicks(preview: CoverPreview, picks: Picks, unpicked?: typeof POOL): Picks {
  return Object.fromEntries(
    preview.lessons.map((lesson) => {
      const taker = picks[lesson.id] ?? unpicked;
      const holds = taker && lessonsOpenTo(preview, taker, [lesson]).length > 0;
      return [lesson.id, holds ? taker : undefined];
    }),
  );
}

/** Who takes how many of some lessons, the largest share first. */
export function sharesOf(picks: Picks, lessons: readonly CoverLesson[]) {
  return [...groupBy(lessons, ({ id }) => picks[id])]
    .map(([taker, taken]) => ({ taker, lessonIds: taken.map(({ id }) => id) }))
    .sort((a, b) => b.lessonIds.length - a.lessonIds.length);
}

export const choicesOf = ({ lessons }: CoverPreview, picks: Picks): CoverChoices =>
  sharesOf(picks, lessons).flatMap(({ taker, lessonIds }) =>
    taker ? { substituteId: taker === POOL ? null : taker, lessonIds } : [],
  );

export function tallyOf(picks: Picks) {
  const takers = Object.values(picks);
  const pooled = takers.filter((taker) => taker === POOL).length;
  const undecided = takers.filter((taker) => !taker).length;
  return { pooled, undecided, covered: takers.length - pooled - undecided };
}

/** The colleague who takes most of a group's lessons, and so most likely the group. */
export function successorFor({ lessons }: CoverPreview, picks: Picks, groupId: string) {
  const ofGroup = lessons.filter((lesson) => lesson.groupId === groupId);
  return sharesOf(picks, ofGroup).find(({ taker }) => taker && taker !== POOL)?.taker;
}
