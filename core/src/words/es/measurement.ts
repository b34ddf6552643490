import type { measurement as english } from '../en/measurement.ts';
import { withUnit, written } from '../numbers.ts';
import { grouped } from './format.ts';

export const measurement: typeof english = {
  // What was measured may be singular or plural, so no verb agrees with it.
  'measurement.unchanged': (reading) =>
    `${reading.what}: sin cambio, ${withUnit(reading)}.`,
  'measurement.changed': (change) => {
    const { what, before, percent, locale } = change;
    const share =
      percent === null
        ? ''
        : ` (${percent > 0 ? '+' : ''}${written(percent || 0, locale)}%)`;
    return `${what}: de ${written(before, locale)} a ${withUnit(change)}${share}.`;
  },

  'query.trialFarAhead': ({ days }) =>
    `Faltan ${grouped(days)} días para esa fecha. ¿Es correcta?`,
  'query.savingsOfWorseResult': 'La medición empeoró. ¿De verdad hay ahorro?',
  'query.savingsFarAbove': ({ factor }) =>
    `Es ${grouped(factor)} veces lo que indica la medición. ¿Es correcto?`,
  'query.savingsLarge': ({ hours }) =>
    `Es más de lo que cuestan ${grouped(hours)} horas de trabajo. ¿Es correcto?`,
};
