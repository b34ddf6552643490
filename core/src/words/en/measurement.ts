import { withUnit, written } from '../numbers.ts';
import { grouped } from './format.ts';

interface Reading {
  what: string;
  after: number;
  unit: string;
  locale?: string;
}

interface Change extends Reading {
  before: number;
  percent: number | null;
}

export const measurement = {
  'measurement.unchanged': (reading: Reading) =>
    `${reading.what} stayed at ${withUnit(reading)}.`,
  'measurement.changed': (change: Change) => {
    const { what, before, after, percent, locale } = change;
    const share =
      percent === null
        ? ''
        : ` (${percent > 0 ? '+' : ''}${written(percent || 0, locale)}%)`;
    return `${what} ${after > before ? 'rose' : 'fell'} from ${written(before, locale)} to ${withUnit(change)}${share}.`;
  },

  'query.trialFarAhead': ({ days }: { days: number }) =>
    `That is ${grouped(days)} days from now. Is the date right?`,
  'query.savingsOfWorseResult':
    'The measurement got worse. Are there really savings?',
  'query.savingsFarAbove': ({ factor }: { factor: number }) =>
    `That is ${grouped(factor)} times what the measurement suggests. Is it right?`,
  'query.savingsLarge': ({ hours }: { hours: number }) =>
    `That is more than ${grouped(hours)} hours of work would cost. Is it right?`,
};
