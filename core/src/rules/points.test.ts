import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  DEFAULT_POINT_RULES,
  payoutsForLeaving,
  splitPoints,
  totalShares,
} from './points.ts';

test('a split adds up, is equal for the collaborators, and leaves the remainder to the first', () => {
  fc.assert(
    fc.property(
      fc.nat(10_000),
      fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: 10 }),
      (total, userIds) => {
        const [first, ...others] = splitPoints(total, userIds).map(
          ({ amount }) => amount,
        );
        const share = Math.floor(total / userIds.length);
        expect(others).toEqual(others.map(() => share));
        expect(first).toBe(total - share * others.length);
      },
    ),
    { seed: 1 },
  );
});

test('the step and the bonus are split apart, and a paid step pays nothing', () => {
  const pay = (paidSteps) =>
    totalShares(
      payoutsForLeaving(
        'review',
        paidSteps,
        ['a', 'b', 'c', 'd'],
        DEFAULT_POINT_RULES,
      ),
    );
  expect(pay([]).map(({ amount }) => amount)).toEqual([13, 9, 9, 9]);
  expect(pay(['review'])).toEqual([]);
});
