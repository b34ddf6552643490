import type { NewRewardBody, Reward, RewardChangeBody } from '@frontline/core';
import { transact, type CallerScope } from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { lockReward } from './queries.ts';

function describe({ name, cost, stock }: Reward): string {
  return `"${name}" (${cost} points, ${stock === null ? 'unlimited' : `${stock} in stock`})`;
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
    await recordAdminAction(tx, `Added the reward ${describe(reward)}`);
    tx.publish({ type: 'rewards' });
    return reward;
  });
}

/** Orders already placed keep the name and cost that they had. */
export function changeReward(
  scope: CallerScope,
  id: string,
  changes: RewardChangeBody,
): Promise<Reward> {
  return transact(scope, async (tx) => {
    const before = await lockReward(tx, id);
    if (Object.keys(changes).length === 0) return before;
    await tx.db
      .updateTable('rewards')
      .set(changes)
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    const reward = { ...before, ...changes };
    const verb =
      reward.active === before.active
        ? 'Edited'
        : reward.active
          ? 'Brought back'
          : 'Retired';
    await recordAdminAction(tx, `${verb} the reward ${describe(reward)}`);
    tx.publish({ type: 'rewards' });
    return reward;
  });
}
