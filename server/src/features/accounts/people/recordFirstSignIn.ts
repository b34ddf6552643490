import type { Write } from '../../../platform/scope.ts';
import { getAccount } from '../../directory/accounts.ts';
import { refreshVotingScope } from '../../idea/flags.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';

/** From now on the person counts as one of their teams' verifiers. */
export async function recordFirstSignIn(
  tx: Write,
  userId: string,
): Promise<void> {
  // Two teammates who arrive together must each count the other.
  await lockOrganization(tx);
  await tx.db
    .updateTable('users')
    .set({
      firstSignedInAt: tx.now.toISOString(),
      invitationRefused: false,
      invitationUnsent: false,
    })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', userId)
    .execute();
  await refreshVotingScope(tx, (await getAccount(tx, userId)).teamIds);
  tx.publish({ type: 'peopleChanged' }, [userId]);
}
