import { lockOrganization } from '../../platform/lockOrganization.ts';
import { transact, type CallerScope } from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { notify } from '../inbox/notify.ts';
import { endSessionsOf } from '../sessions/sessions.ts';
import { getHolder, nameOf } from './holders.ts';

/** For a lost phone: ends all that its finder could use, or could have made with it. */
export function signOutEverywhere(
  scope: CallerScope,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const { db, orgId, caller } = tx;
    await lockOrganization(tx);
    const person = await getHolder(tx, userId);
    const theirs = { orgId, userId };
    await endSessionsOf(tx, userId);
    await db
      .deleteFrom('passkeys')
      .where((eb) => eb.and(theirs))
      .execute();
    await db
      .deleteFrom('sign_in_cards')
      .where((eb) => eb.and(theirs))
      .execute();
    // On a shared device the caller has just shown that the PIN is their own.
    if (!caller.sharedDeviceId)
      await db
        .deleteFrom('pins')
        .where((eb) => eb.and({ ...theirs, setOnOwnDevice: true }))
        .execute();
    if (userId === caller.id) return;
    await recordAdminAction(tx, 'log.signedOutEverywhere', nameOf(person));
    await notify(tx, {
      kind: 'signed_out',
      recipientIds: [userId],
      actorId: caller.id,
      ideaId: null,
      title: '',
    });
  });
}
