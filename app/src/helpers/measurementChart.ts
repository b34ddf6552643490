import { percentChange, type Measurement } from '@frontline/core';
import { t } from 'i18next';
import { formatNumber } from './format';

export type MeasurementChart = {
  /** Such as `−25%`. Null where the measurement started from 0. */
  change: string | null;
  bars: {
    side: 'before' | 'after';
    label: string;
    reading: string;
    percent: number;
  }[];
};

/** A measurement as two bars, for the screen and the printed story alike. */
export function measurementChart(measurement: Measurement): MeasurementChart {
  const change = percentChange(measurement);
  const longest =
    Math.max(Math.abs(measurement.before), Math.abs(measurement.after)) || 1;
  return {
    change:
      change === null
        ? null
        : `${['−', '', '+'][Math.sign(change) + 1]}${formatNumber(Math.abs(change))}%`,
    bars: (['before', 'after'] as const).map((side) => ({
      side,
      label: t(`measuring.${side}`),
      reading: `${formatNumber(measurement[side])} ${measurement.unit}`.trim(),
      percent: (Math.abs(measurement[side]) / longest) * 100,
    })),
  };
}
