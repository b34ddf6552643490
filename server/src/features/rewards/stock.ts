import type { Reward } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import type { Write } from '../../platform/scope.ts';

export function lockReward({ db, orgId }: Write, id: string): Promise<Reward> {
  return db
    .selectFrom('rewards')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => refusal('not_found.reward'));
}

/** Unlimited stock is null, and stays so. */
export async function moveStock(
  tx: Write,
  rewardId: string,
  by: number,
): Promise<void> {
  await tx.db
    .updateTable('rewards')
    .set((eb) => ({ stock: eb('stock', '+', by) }))
    .where('orgId', '=', tx.orgId)
    .where('id', '=', rewardId)
    .execute();
}
