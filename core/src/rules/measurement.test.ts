import { expect, test } from 'vitest';
import { describeMeasurement, suggestYearlySavings } from './measurement.ts';

const costs = { currency: 'EUR', hourlyCost: 30 };
const daily = {
  what: 'Changeover',
  before: 40,
  after: 30,
  unit: 'min',
  frequency: { times: 2, per: 'day' },
};

test.each([
  [{}, 'Changeover fell from 40 to 30 min (-25%).'],
  [{ before: 3, after: 4, unit: '' }, 'Changeover rose from 3 to 4 (+33.3%).'],
  [{ before: 0 }, 'Changeover rose from 0 to 30 min.'],
  [{ after: 40 }, 'Changeover stayed at 40 min.'],
])('the sentence for %o', (changes, sentence) => {
  expect(describeMeasurement({ ...daily, ...changes })).toBe(sentence);
});

test.each([
  [{}, 2500],
  [{ unit: 'eur', frequency: { times: 1, per: 'month' } }, 120],
  [{ unit: 'boxes', before: 30, after: 40, unitCost: 0.5 }, 2500],
  [{ unit: 'boxes' }, null],
  [{ after: 50 }, null],
  [{ frequency: null }, null],
])('yearly savings for %o', (changes, savings) => {
  expect(suggestYearlySavings({ ...daily, ...changes }, costs)).toBe(savings);
});
