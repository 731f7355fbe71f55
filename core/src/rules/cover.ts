import type { CoverChoices, CoverPreview } from '../contract/teacherAway';
import { groupBy } from './groupBy';

export type CoverLesson = CoverPreview['lessons'][number];

export const POOL = 'pool';

/** For each lesson's id, who takes it: a substitute's id, the teacher's own, or `POOL`. */
export type Picks = Record<string, string | undefined>;

export const NO_PICKS: Picks = {};

/** Those of some lessons that can go to a substitute. The pool and their own teacher take them all. */
export function lessonsOpenTo(
  { teacherId, substitutes }: CoverPreview,
  taker: string,
  lessons: readonly CoverLesson[],
): CoverLesson[] {
  if (taker === POOL || taker === teacherId) return [...lessons];
  const position = substitutes.findIndex(({ id }) => id === taker);
  return lessons.filter(({ free }) => free.includes(position));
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

const isColleague = ({ teacherId }: CoverPreview, taker: string | undefined) =>
  taker !== undefined && taker !== POOL && taker !== teacherId;

export function tallyOf(preview: CoverPreview, picks: Picks) {
  const takers = Object.values(picks);
  return {
    covered: takers.filter((taker) => isColleague(preview, taker)).length,
    pooled: takers.filter((taker) => taker === POOL).length,
    undecided: takers.filter((taker) => !taker).length,
  };
}

/** The colleague who takes most of a group's lessons, and so most likely the group. */
export function successorFor(preview: CoverPreview, picks: Picks, groupId: string) {
  const ofGroup = preview.lessons.filter((lesson) => lesson.groupId === groupId);
  return sharesOf(picks, ofGroup).find(({ taker }) => isColleague(preview, taker))?.taker;
}
