import type { Redemption, SettleBody } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { listAdminIds } from '../audit/admins.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { lookUpPeople } from '../directory/people.ts';
import { markOrderHandled } from '../inbox/markRead.ts';
import { notify } from '../inbox/notify.ts';
import { refundOrder } from '../points/ledger.ts';
import { mayPayOutTo, REDEMPTION_COLUMNS } from './queries.ts';
import { moveStock } from './stock.ts';

/** An order leaves pending once. A refusal returns what was paid, and the item to the stock that it came from. */
export function settleOrder(
  scope: CallerScope,
  id: string,
  { status, note = null }: SettleBody,
): Promise<Redemption> {
  return transact(scope, async (tx) => {
    const { db, orgId, caller } = tx;
    // Locks are taken in one order: the order, the reward, then the balance.
    const { tookStock, ...order } = await db
      .selectFrom('redemptions')
      .select([...REDEMPTION_COLUMNS, 'tookStock'])
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => refusal('not_found.order'));
    if (order.status !== 'pending')
      throw refusal('already_settled', { status: order.status });
    if (status === 'fulfilled' && !(await mayPayOutTo(tx, order.userId)))
      throw refusal('forbidden.fulfilOwnOrder');

    const outcome = { status, note, settledAt: tx.now.toISOString() };
    await db
      .updateTable('redemptions')
      .set({ ...outcome, settledBy: caller.id })
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .execute();
    if (status === 'refused') {
      if (tookStock) await moveStock(tx, order.rewardId, 1);
      await refundOrder(tx, order);
    }
    const buyer = (await lookUpPeople(tx, [order.userId])).person(order.userId);
    await recordAdminAction(
      tx,
      status === 'refused' ? 'log.orderRefused' : 'log.orderFulfilled',
      { reward: order.rewardName, buyer: buyer.displayName },
    );
    await markOrderHandled(tx, id, await listAdminIds(tx));
    await notify(tx, {
      kind: `order_${status}`,
      recipientIds: [buyer.id],
      actorId: caller.id,
      ideaId: null,
      orderId: id,
      title: order.rewardName,
      detail: note,
    });
    tx.publish({ type: 'points' }, [buyer.id]);
    tx.publish({ type: 'rewards' });
    return { ...order, ...outcome };
  });
}
