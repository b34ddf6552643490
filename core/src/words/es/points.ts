import type { points as english } from '../en/points.ts';
import { count, grouped } from './format.ts';

export const points: typeof english = {
  'id_taken.order': 'Otro pedido ya tiene este id',
  'forbidden.fulfilOwnOrder':
    'Tu propio pedido lo tiene que marcar como listo otro administrador',
  'forbidden.correctOwnSavings':
    'El ahorro de tu propia idea lo tiene que corregir otro administrador',
  'forbidden.adjustOwnBalance':
    'Tu propio saldo lo tiene que ajustar otro administrador',
  'id_taken.adjustment': ({ amount }) =>
    `Un intento anterior sí llegó y cambió un saldo en ${amount}. Mira el historial antes de ajustar de nuevo.`,
  'deactivated.frozen': ({ name }) =>
    `La cuenta de ${name} está desactivada, así que sus puntos están congelados`,
  balance_below_zero: ({ name, balance }) =>
    `El saldo de ${name} es ${grouped(balance)} y no puede bajar de cero`,
  balance_too_high: ({ limit }) =>
    `Un ajuste no puede subir un saldo a más de ${grouped(limit)}`,
  cost_changed: ({ cost }) =>
    `Este premio ahora cuesta ${count(cost, 'punto')}`,
  already_settled: ({ status }) =>
    `Este pedido ya ${status === 'fulfilled' ? 'está listo' : 'fue rechazado'}`,
};
