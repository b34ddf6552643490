import { lockOrganization } from '../../../platform/lockOrganization.ts';
import type { Write } from '../../../platform/scope.ts';

/** For someone who has entered a code that was mailed to this address. */
export async function recordProvedAddress(
  tx: Write,
  userId: string,
  email: string,
): Promise<void> {
  await lockOrganization(tx);
  await tx.db
    .updateTable('users')
    .set({ provedEmail: email })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', userId)
    .execute();
}
