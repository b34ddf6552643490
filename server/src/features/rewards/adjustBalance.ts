import type { AdjustmentBody, PointEntry } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { lookUpPeople } from '../directory/people.ts';
import { notify } from '../inbox/notify.ts';
import { lockBalance, recordAdjustment } from '../points/ledger.ts';
import { findEntry } from '../points/queries.ts';
import { mayPayOutTo } from './queries.ts';

/** Leaves a balance room to earn, well inside its column's range. */
const MAX_ADJUSTED_BALANCE = 1_000_000_000;

/** Adds an entry to someone's ledger. Sending the same id again moves nothing more. */
export function adjustBalance(
  scope: CallerScope,
  { id = crypto.randomUUID(), userId, amount, reason }: AdjustmentBody,
): Promise<PointEntry> {
  return transact(scope, async (tx) => {
    await lockKey(tx, id);
    const balance = await lockBalance(tx, userId);
    const earlier = await findEntry(tx, id);
    if (earlier) {
      const isSame =
        earlier.adjustedBy?.id === tx.caller.id &&
        earlier.userId === userId &&
        earlier.amount === amount;
      if (isSame) return earlier;
      throw refusal('id_taken.adjustment', { amount: earlier.amount });
    }
    if (!(await mayPayOutTo(tx, userId)))
      throw refusal('forbidden.adjustOwnBalance');
    const directory = await lookUpPeople(tx, [userId, tx.caller.id]);
    const name = directory.person(userId).displayName;
    if (!directory.isActive(userId))
      throw refusal('deactivated.frozen', { name });
    if (balance + amount < 0)
      throw refusal('balance_below_zero', { name, balance });
    if (amount > 0 && balance + amount > MAX_ADJUSTED_BALANCE)
      throw refusal('balance_too_high', { limit: MAX_ADJUSTED_BALANCE });

    await recordAdjustment(tx, { id, userId, amount, note: reason });
    await recordAdminAction(tx, 'log.pointsAdjusted', { name, amount, reason });
    await notify(tx, {
      kind: 'points_adjusted',
      recipientIds: [userId],
      actorId: tx.caller.id,
      ideaId: null,
      title: reason,
      points: amount,
    });
    return {
      id,
      userId,
      amount,
      reason: 'adjustment',
      note: reason,
      adjustedBy: directory.person(tx.caller.id),
      ideaId: null,
      ideaTitle: null,
      step: null,
      redemptionId: null,
      rewardName: null,
      createdAt: tx.now.toISOString(),
    };
  });
}
