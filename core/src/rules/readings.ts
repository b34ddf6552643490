import type {
  Clip,
  Phase,
  PhaseSummary,
  Reading,
  Series,
} from '../contract/readings.ts';
import type { Step } from './cycle.ts';
import { isOnIdea } from './permissions.ts';

export const MAX_READINGS_ON_IDEA = 500;
export const MAX_UNITS_ON_IDEA = 5;

/** The unit of the stopwatch and of a cycle in a video. */
export const SECONDS = 's';

/** A reading's unit as its idea already spells it, so that "Defects" and "defects" are one series. */
export function seriesUnit(typed: string, known: readonly string[]): string {
  if (/^(s|secs?|seconds?|segs?|segundos?)\.?$/i.test(typed)) return SECONDS;
  const folded = typed.toLowerCase();
  return known.find((unit) => unit.toLowerCase() === folded) ?? typed;
}

export function mayLogReadings(
  userId: string,
  idea: { step: Step; authorId: string; collaboratorIds: string[] },
): boolean {
  return (
    isOnIdea(userId, idea) && idea.step !== 'draft' && idea.step !== 'archived'
  );
}

/** The change is still to come at Relate, and has been made from Verify on. In between, a baseline comes first. */
export function likelyPhase(step: Step, series: readonly Series[]): Phase {
  if (step === 'relate') return 'before';
  if (step !== 'experiment') return 'after';
  return series.some(({ before }) => before.count > 0) ? 'after' : 'before';
}

export function clipSeconds({ start, end }: Omit<Clip, 'mediaId'>): number {
  return Math.round((end - start) * 1000) / 1000;
}

/** Marks by hand are rough, so neighbouring cycles may overlap a little. */
export function isSameCycle(one: Clip, other: Clip): boolean {
  const shared =
    Math.min(one.end, other.end) - Math.max(one.start, other.start);
  const shorter = Math.min(clipSeconds(one), clipSeconds(other));
  return one.mediaId === other.mediaId && shared > shorter / 2;
}

/** A mean as a person would write it: two decimals, or three digits of a small one. */
export function roundMean(mean: number): number {
  return Number(Math.abs(mean) < 1 ? mean.toPrecision(3) : mean.toFixed(2));
}

type Counted = Pick<Reading, 'phase' | 'value' | 'unit'> & {
  takerId: string;
  day: string;
};

function summarizePhase(
  readings: readonly Counted[],
  phase: Phase,
): PhaseSummary {
  const own = readings.filter((reading) => reading.phase === phase);
  const sum = own.reduce((total, { value }) => total + value, 0);
  return {
    count: own.length,
    // Fewer digits than a double holds, so that 0.1, 0.2 and 0.3 average to 0.2.
    mean: own.length > 0 ? Number((sum / own.length).toPrecision(15)) : null,
  };
}

export function seriesOf(unit: string, readings: readonly Counted[]): Series {
  const own = readings.filter((reading) => reading.unit === unit);
  return {
    unit,
    before: summarizePhase(own, 'before'),
    after: summarizePhase(own, 'after'),
    days: new Set(own.map(({ day }) => day)).size,
    people: new Set(own.map(({ takerId }) => takerId)).size,
  };
}

export function countOf({ before, after }: Series): number {
  return before.count + after.count;
}

export function hasBothPhases({ before, after }: Series): boolean {
  return before.count > 0 && after.count > 0;
}

/** One series for each unit, the main one first. */
export function summarizeReadings(readings: readonly Counted[]): Series[] {
  return [...new Set(readings.map(({ unit }) => unit))]
    .map((unit) => seriesOf(unit, readings))
    .sort(
      (a, b) =>
        Number(hasBothPhases(b)) - Number(hasBothPhases(a)) ||
        countOf(b) - countOf(a) ||
        (a.unit < b.unit ? -1 : 1),
    );
}

/** The series that a result rests on: the one in its unit, or else the main one. */
export function seriesBehind(
  series: readonly Series[],
  resultUnit: string | undefined,
): Series | undefined {
  const units = series.map(({ unit }) => unit);
  const unit =
    resultUnit === undefined ? undefined : seriesUnit(resultUnit, units);
  return series.find((one) => one.unit === unit) ?? series[0];
}

/** A result may round its means, by up to this share. */
const ROUNDING = 0.05;

/** Whether a result in the series' unit claims other figures than its readings give. */
export function differsFromMeans(
  result: { before: number; after: number; unit: string },
  series: Series,
): boolean {
  const differs = (phase: Phase): boolean => {
    const mean = series[phase].mean ?? 0;
    return Math.abs(result[phase] - mean) > Math.abs(mean) * ROUNDING;
  };
  return (
    hasBothPhases(series) &&
    seriesUnit(result.unit, [series.unit]) === series.unit &&
    (differs('before') || differs('after'))
  );
}

/** Whether a result may be called measured: its readings cover both phases, and it keeps to their means. */
export function backsResult(
  series: Series,
  result: Parameters<typeof differsFromMeans>[0] | null,
): boolean {
  return hasBothPhases(series) && !(result && differsFromMeans(result, series));
}
