import {
  type RedeemBody,
  type Redemption,
  unmetOrderRules,
} from '@frontline/core';
import { refusal, refuseUnmet } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { listAdminIds } from '../audit/admins.ts';
import { notify } from '../inbox/notify.ts';
import { chargeForOrder, lockBalance } from '../points/ledger.ts';
import { REDEMPTION_COLUMNS } from './queries.ts';
import { lockReward, moveStock } from './stock.ts';

/** Takes the points and one from the stock together. Sending the same id again orders nothing more. */
export function redeem(
  scope: CallerScope,
  { id = crypto.randomUUID(), rewardId, expectedCost }: RedeemBody,
): Promise<Redemption> {
  return transact(scope, async (tx) => {
    const { db, orgId, caller } = tx;
    // The reward, then the balance: a refund locks them in the same order.
    const reward = await lockReward(tx, rewardId);
    const balance = await lockBalance(tx, caller.id);
    const earlier = await db
      .selectFrom('redemptions')
      .select(REDEMPTION_COLUMNS)
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier?.userId === caller.id) return earlier;
    // Inserting would wait for whoever is settling that order, while they wait for the reward.
    if (earlier) throw refusal('id_taken.order');
    if (expectedCost !== undefined && expectedCost !== reward.cost) {
      throw refusal('cost_changed', { cost: reward.cost });
    }
    refuseUnmet(unmetOrderRules(reward, balance));

    const order = await db
      .insertInto('redemptions')
      .values({
        orgId,
        id,
        userId: caller.id,
        rewardId,
        rewardName: reward.name,
        cost: reward.cost,
        cashValue: reward.cashValue,
        tookStock: reward.stock !== null,
        status: 'pending',
        createdAt: tx.now.toISOString(),
      })
      .onConflict((clash) => clash.doNothing())
      .returning(REDEMPTION_COLUMNS)
      .executeTakeFirstOrThrow(() => refusal('id_taken.order'));
    await moveStock(tx, rewardId, -1);
    await chargeForOrder(tx, order);
    const adminIds = await listAdminIds(tx);
    await notify(tx, {
      kind: 'order_placed',
      recipientIds: adminIds,
      actorId: caller.id,
      ideaId: null,
      orderId: id,
      title: reward.name,
    });
    tx.publish({ type: 'admin' }, adminIds);
    tx.publish({ type: 'rewards' });
    return order;
  });
}
