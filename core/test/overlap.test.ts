import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../src/rules/dates';
import { endOf, overlapsAmong, type Claim } from '../src/rules/overlap';

const claim = fc.record({
  start: fc.nat(40).map((quarter) => new Date(quarter * 15 * MINUTE_MS)),
  durationMin: fc.constantFrom(15, 60, 240),
  resourceIds: fc.subarray(['teacher', 'room', 'student']),
});

const clash = (a: Claim, b: Claim) =>
  a !== b &&
  a.start < endOf(b) &&
  b.start < endOf(a) &&
  a.resourceIds.some((id) => b.resourceIds.includes(id));

test('overlaps are reported exactly when there are some, and each is real', () => {
  fc.assert(
    fc.property(fc.array(claim, { maxLength: 6 }), (claims) => {
      const overlaps = overlapsAmong(claims);
      expect(overlaps.length > 0).toBe(claims.some((a) => claims.some((b) => clash(a, b))));
      expect(overlaps.every(({ earlier, later }) => clash(earlier, later))).toBe(true);
    }),
    { seed: 7, numRuns: 500 },
  );
});
