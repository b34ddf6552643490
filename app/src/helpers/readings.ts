import { roundMean } from '@frontline/core';
import { formatNumber, locale } from './format';

const hundredths = new Intl.NumberFormat(locale, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
  useGrouping: false,
});

export function formatReading(value: number, unit: string): string {
  return `${formatNumber(value)} ${unit}`.trim();
}

export function formatMean(mean: number, unit: string): string {
  return formatReading(roundMean(mean), unit);
}

/** Seconds as a stopwatch shows them: 0:07.25, 12:00.00. */
export function formatStopwatch(seconds: number): string {
  const ticks = Math.max(0, Math.round(seconds * 100));
  const rest = hundredths.format((ticks % 6000) / 100);
  return `${Math.floor(ticks / 6000)}:${rest.padStart(5, '0')}`;
}
