import type { PeopleCount } from '@frontline/core';
import { sql } from 'kysely';
import {
  transact,
  type CallerScope,
  type Scope,
} from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { inParts } from '../people/inParts.ts';
import { queueInvitations } from '../people/invitationMail.ts';
import { awaitsInvitation } from './queries.ts';

function selectUninvited({ db, orgId }: Scope) {
  return db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('orgId', '=', orgId)
    .where(awaitsInvitation);
}

/** Mails everyone whose address came from a roster and has had no invitation, once. */
export async function inviteUninvited(
  scope: CallerScope,
): Promise<PeopleCount> {
  const waiting = await transact(scope, (tx) => selectUninvited(tx).execute());
  const invited = await inParts(scope, waiting, async (tx, part) => {
    const people = await selectUninvited(tx)
      .where('id', '=', sql<string>`any(${part.map(({ id }) => id)})`)
      .execute();
    const ids = people.map(({ id }) => id);
    if (ids.length === 0) return [];
    await queueInvitations(tx, people, tx.caller);
    await recordAdminAction(tx, 'log.rosterInvited', { count: ids.length });
    tx.publish({ type: 'peopleChanged' }, ids);
    return ids;
  });
  return { count: invited.length };
}
