import type { Measurement } from '../contract/ideaFields.ts';
import { phrase, word } from '../words/phrase.ts';
import { sharedEnglish, type SharedCatalog } from '../words/shared.ts';
import { roundToCents } from './amount.ts';

/** The change in percent of `before`, or null where `before` is 0. */
export function percentChange({
  before,
  after,
}: Pick<Measurement, 'before' | 'after'>): number | null {
  return before === 0
    ? null
    : Math.round(((after - before) / Math.abs(before)) * 1000) / 10;
}

export function describeMeasurement(
  measurement: Measurement,
  words: SharedCatalog = sharedEnglish,
): string {
  const percent = percentChange(measurement);
  return measurement.before === measurement.after
    ? word(words, phrase('measurement.unchanged', measurement))
    : word(words, phrase('measurement.changed', { ...measurement, percent }));
}

/** A year has 250 working days and 50 working weeks. */
export const PERIODS_PER_YEAR = {
  day: 250,
  week: 50,
  month: 12,
  year: 1,
} as const;

const HOURS_PER_TIME_UNIT: [RegExp, number][] = [
  [/^(s|secs?|seconds?)\.?$/i, 1 / 3600],
  [/^(mins?|minutes?)\.?$/i, 1 / 60],
  [/^(h|hrs?|hours?)\.?$/i, 1],
];

interface Costs {
  currency: string;
  hourlyCost: number;
}

/** What one unit is worth where the unit itself says so: time, or money. */
export function costOfUnit(
  unit: string,
  { currency, hourlyCost }: Costs,
): number | null {
  if (unit.toUpperCase() === currency) return 1;
  const hours = HOURS_PER_TIME_UNIT.find(([spelling]) =>
    spelling.test(unit),
  )?.[1];
  return hours === undefined ? null : hours * hourlyCost;
}

/** A starting point for the savings estimate, or null where the measurement cannot give one. */
export function suggestYearlySavings(
  measurement: Measurement,
  costs: Costs,
): number | null {
  const { before, after, unit, frequency, unitCost } = measurement;
  // More output is a gain when the team has priced it; more time or money spent is not.
  const gain = unitCost == null ? before - after : Math.abs(before - after);
  const price = unitCost ?? costOfUnit(unit, costs);
  if (!frequency || price === null || gain <= 0) return null;
  return roundToCents(
    gain * price * frequency.times * PERIODS_PER_YEAR[frequency.per],
  );
}
