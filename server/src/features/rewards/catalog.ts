import { isDeepStrictEqual } from 'node:util';
import type { NewRewardBody, Reward, RewardChangeBody } from '@frontline/core';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { lockReward } from './stock.ts';
import { checkedChange } from '../../platform/http/conflicts.ts';

function termsOf({ name, cost, stock, cashValue }: Reward) {
  return { name, cost, stock, ...(cashValue !== null && { cashValue }) };
}

export function createReward(
  scope: CallerScope,
  { id = crypto.randomUUID(), stock = null, ...fields }: NewRewardBody,
): Promise<Reward> {
  return transact(scope, async (tx) => {
    const reward = await tx.db
      .insertInto('rewards')
      .values({ ...fields, orgId: tx.orgId, id, stock, active: true })
      .onConflict((clash) => clash.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!reward) return lockReward(tx, id);
    await recordAdminAction(tx, 'log.rewardAdded', termsOf(reward));
    tx.publish({ type: 'rewards' });
    return reward;
  });
}

/** Orders already placed keep the name and cost that they had. */
export function changeReward(
  scope: CallerScope,
  id: string,
  body: RewardChangeBody,
): Promise<Reward> {
  return transact(scope, async (tx) => {
    const before = await lockReward(tx, id);
    const changes = checkedChange(before, body);
    const reward = { ...before, ...changes };
    if (isDeepStrictEqual(reward, before)) return before;
    await tx.db
      .updateTable('rewards')
      .set(changes)
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    const action =
      reward.active === before.active
        ? 'log.rewardEdited'
        : reward.active
          ? 'log.rewardBroughtBack'
          : 'log.rewardRetired';
    await recordAdminAction(tx, action, termsOf(reward));
    tx.publish({ type: 'rewards' });
    return reward;
  });
}
