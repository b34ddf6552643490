import { expect, test } from 'vitest';
import { queryTrialDate } from './cycle.ts';
import {
  costOfUnit,
  describeMeasurement,
  describeResult,
  explainYearlySavings,
  querySavings,
  suggestYearlySavings,
} from './measurement.ts';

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
  [{ unit: 'boxes', after: 50, unitCost: 0.5, better: 'higher' }, 2500],
  [{ unit: 'boxes', after: 50, unitCost: 0.5 }, null],
  [{ better: 'higher' }, null],
  [{ unit: 'boxes' }, null],
  [{ after: 50 }, null],
  [{ frequency: null }, null],
])('yearly savings for %o', (changes, savings) => {
  expect(suggestYearlySavings({ ...daily, ...changes }, costs)).toBe(savings);
});

test('the sum shows its gain as a person would write it', () => {
  expect(
    explainYearlySavings(
      { ...daily, before: 0.3, after: 0.1, unit: 'h' },
      costs,
    ),
  ).toEqual({
    gain: 0.2,
    price: 30,
    times: 2,
    per: 'day',
    periods: 250,
    total: 3000,
  });
});

test.each([
  ['en', true, 'Scrap fell from 1,125 to 1.125 kg (-99.9%).'],
  ['de', true, 'Scrap fell from 1.125 to 1,125 kg (-99,9%).'],
  ['de', false, 'As the team wrote it'],
])(
  'a result for a reader in %s, generated: %s',
  (locale, resultIsGenerated, sentence) => {
    const measurement = {
      what: 'Scrap',
      before: 1125,
      after: 1.125,
      unit: 'kg',
    };
    const verifyResult = 'As the team wrote it';
    expect(
      describeResult({ verifyResult, resultIsGenerated, measurement }, locale),
    ).toBe(sentence);
  },
);

test.each([
  [7499, daily, null],
  [
    25_000,
    daily,
    'That is 10 times what the measurement suggests. Is it right?',
  ],
  [
    1,
    { ...daily, after: 50, better: 'lower' as const },
    'The measurement got worse. Are there really savings?',
  ],
  [0, { ...daily, after: 50, better: 'lower' as const }, null],
  [1, { ...daily, after: 50 }, null],
  [300_000, null, null],
  [
    300_001,
    null,
    'That is more than 10,000 hours of work would cost. Is it right?',
  ],
])(
  'savings of %d are queried only where they look wrong',
  (savings, measurement, query) => {
    expect(querySavings(savings, measurement, costs)).toBe(query);
  },
);

test.each([
  ['2020-01-01', null],
  ['2027-02-05', null],
  ['2028-01-06', 'That is 365 days from now. Is the date right?'],
])('a trial dated %s', (date, query) => {
  expect(queryTrialDate(date, '2027-01-06')).toBe(query);
});

test.each([
  ['seg', 1 / 60],
  ['segundos', 1 / 60],
  ['minutos', 1],
  ['hs', 60],
  ['Horas', 60],
  ['m', null],
])('the Spanish unit %s', (unit, cost) => {
  expect(costOfUnit(unit, { currency: 'EUR', hourlyCost: 60 })).toBe(cost);
});
