import { grouped } from './format.ts';

/** Refusals about points and rewards. */
export const points = {
  'id_taken.order': 'Another order has this id',
  'forbidden.fulfilOwnOrder': 'Another admin has to fulfil your own order',
  'forbidden.correctOwnSavings':
    'Another admin has to correct the savings of your own idea',
  'forbidden.adjustOwnBalance': 'Another admin has to adjust your own balance',
  'id_taken.adjustment': ({ amount }: { amount: number }) =>
    `An earlier try went through, and moved a balance by ${amount}. Check the history before you adjust again.`,
  'deactivated.frozen': ({ name }: { name: string }) =>
    `${name} is deactivated, so their points are frozen`,
  balance_below_zero: ({ name, balance }: { name: string; balance: number }) =>
    `The balance of ${name} is ${grouped(balance)}, and cannot go below zero`,
  balance_too_high: ({ limit }: { limit: number }) =>
    `An adjustment cannot take a balance past ${grouped(limit)}`,
  cost_changed: ({ cost }: { cost: number }) =>
    `This reward now costs ${cost} points`,
  already_settled: ({ status }: { status: 'fulfilled' | 'refused' }) =>
    `This order has already been ${status}`,
};
