import type { Measurement, SavingsSum } from '../contract/ideaFields.ts';
import { phrase, word } from '../words/phrase.ts';
import { sharedWords, type SharedCatalog } from '../words/shared.ts';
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

type Directed = Pick<Measurement, 'before' | 'after' | 'better'>;

/** How far it moved the better way. Rounded, or 0.3 − 0.1 would show as 0.19999999999999998. */
function gainOf({ before, after, better }: Directed): number {
  const gain = better === 'higher' ? after - before : before - after;
  return Number(gain.toPrecision(12));
}

export function isWorse(measurement: Directed): boolean {
  return gainOf(measurement) < 0;
}

/** With a `locale`, its numbers are written as that reader writes them. Without, as they are stored. */
export function describeMeasurement(
  measurement: Measurement,
  words: SharedCatalog = sharedWords(),
  locale?: string,
): string {
  const values = { ...measurement, locale };
  const percent = percentChange(measurement);
  return measurement.before === measurement.after
    ? word(words, phrase('measurement.unchanged', values))
    : word(words, phrase('measurement.changed', { ...values, percent }));
}

interface Result {
  verifyResult: string | null;
  resultIsGenerated: boolean;
  measurement: Measurement | null;
}

/** The result of an idea or an attempt for one reader: the team's own words, or the measurement's sentence. */
export function describeResult(
  { verifyResult, resultIsGenerated, measurement }: Result,
  locale: string,
  words: SharedCatalog = sharedWords(),
): string | null {
  return resultIsGenerated && measurement
    ? describeMeasurement(measurement, words, locale)
    : verifyResult;
}

/** A year has 250 working days and 50 working weeks. */
export const PERIODS_PER_YEAR = {
  day: 250,
  week: 50,
  month: 12,
  year: 1,
} as const;

const HOURS_PER_TIME_UNIT: [RegExp, number][] = [
  [/^(s|secs?|seconds?|segs?|segundos?)\.?$/i, 1 / 3600],
  [/^(mins?|minutes?|minutos?)\.?$/i, 1 / 60],
  [/^(h|hrs?|hours?|hs|horas?)\.?$/i, 1],
];

export interface Costs {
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

/** A starting point for the savings estimate, or null where the result is no better or has no price. */
export function explainYearlySavings(
  measurement: Measurement,
  costs: Costs,
): SavingsSum | null {
  const { unit, frequency, unitCost } = measurement;
  const gain = gainOf(measurement);
  const price = unitCost ?? costOfUnit(unit, costs);
  if (!frequency || price === null || gain <= 0) return null;
  const { times, per } = frequency;
  const periods = PERIODS_PER_YEAR[per];
  const total = roundToCents(gain * price * times * periods);
  return { gain, price, times, per, periods, total };
}

export function suggestYearlySavings(
  measurement: Measurement,
  costs: Costs,
): number | null {
  return explainYearlySavings(measurement, costs)?.total ?? null;
}

const FAR_ABOVE_FACTOR = 3;
/** With no suggestion to go by, five people's working year is worth a second look. */
const FAR_ABOVE_HOURS = 10_000;

/** A question to show beside savings that the measurement does not bear out. They are accepted all the same. */
export function querySavings(
  savings: number,
  measurement: Measurement | null,
  costs: Costs,
  words: SharedCatalog = sharedWords(),
): string | null {
  // One that names no direction may be a gain, and past Verify its team can no longer say so.
  if (savings > 0 && measurement?.better && isWorse(measurement))
    return word(words, phrase('query.savingsOfWorseResult'));
  const suggested = measurement && suggestYearlySavings(measurement, costs);
  if (suggested) {
    const factor = Math.floor(savings / suggested);
    return factor >= FAR_ABOVE_FACTOR
      ? word(words, phrase('query.savingsFarAbove', { factor }))
      : null;
  }
  return costs.hourlyCost > 0 && savings > FAR_ABOVE_HOURS * costs.hourlyCost
    ? word(words, phrase('query.savingsLarge', { hours: FAR_ABOVE_HOURS }))
    : null;
}
