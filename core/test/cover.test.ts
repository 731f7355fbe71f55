import { expect, test } from 'vitest';
import {
  choicesOf,
  picksFor,
  POOL,
  standingPicks,
  successorFor,
  tallyOf,
  type CoverLesson,
} from '../src/rules/cover';

const lesson = (id: string, ...free: number[]) => ({ id, groupId: 'guitar', free }) as CoverLesson;

const preview = {
  teacherId: 'deniz',
  substitutes: ['ece', 'mert'].map((id) => ({ id, name: id, branchIds: [] })),
  lessons: [lesson('a', 0), lesson('b', 0, 1), lesson('c', 1), lesson('d')],
};

test('a colleague who is picked for all takes only the lessons for which they are free', () => {
  expect(picksFor(preview, 'mert', preview.lessons)).toEqual({ b: 'mert', c: 'mert' });
  expect(Object.keys(picksFor(preview, POOL, preview.lessons))).toHaveLength(4);
});

test('a pick whose substitute has become busy is undecided, and does not fall into the pool', () => {
  const picks = standingPicks(preview, { a: 'mert', b: 'mert', c: 'deniz', gone: 'ece' }, POOL);
  expect(tallyOf(preview, picks)).toEqual({ covered: 1, pooled: 1, undecided: 1 });
  expect(choicesOf(preview, picks)).toEqual([
    { substituteId: 'mert', lessonIds: ['b'] },
    { substituteId: 'deniz', lessonIds: ['c'] },
    { substituteId: null, lessonIds: ['d'] },
  ]);
});

test('a group is suggested to the colleague who takes most of its lessons', () => {
  expect(successorFor(preview, { a: 'ece', b: 'mert', c: 'mert' }, 'guitar')).toBe('mert');
  expect(successorFor(preview, { a: POOL, b: 'deniz' }, 'guitar')).toBeUndefined();
});
