import { ideaAt } from './ideas.ts';
import type { Account } from './organization.ts';

/** Pays someone the only way there is: by one advance, under a rule set to that amount. */
export async function earnPoints(
  admin: Account,
  person: Account,
  amount: number,
) {
  await admin.api.put('/admin/point-rules', {
    step_advanced: amount,
    verified_peer: 5,
    completed: 30,
  });
  return ideaAt('experiment', { author: person });
}

export function addReward(admin: Account, fields: object = {}) {
  return admin.api.post('/admin/rewards', {
    name: 'Canteen voucher',
    description: 'One lunch.',
    cost: 50,
    kind: 'gift_card',
    stock: 3,
    ...fields,
  });
}
