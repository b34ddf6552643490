import type { PeopleCount } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import type { CallerScope, CallerWrite } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { logged } from '../../directory/accounts.ts';
import { requirePeople } from '../../directory/requirePeople.ts';
import { refreshVotingScope } from '../../idea/flags.ts';
import { handOverWork } from '../people/handOverWork.ts';
import { inParts } from '../people/inParts.ts';

/** Each takes several statements. */
const DEACTIVATIONS_A_WRITE = 25;

async function deactivate(
  tx: CallerWrite,
  userIds: string[],
): Promise<string[]> {
  const people = await tx.db
    .updateTable('users')
    .set({ active: false, inviteRequestId: null })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', sql<string>`any(${userIds})`)
    .where('active', '=', true)
    .returning(['id', 'displayName', 'email', 'employeeNumber'])
    .execute();
  const ids = people.map(({ id }) => id);
  if (ids.length === 0) return [];
  for (const person of people)
    await recordAdminAction(tx, 'log.deactivated', logged(person));
  await handOverWork(tx, ids);
  const memberships = await tx.db
    .selectFrom('team_members')
    .select('teamId')
    .where('orgId', '=', tx.orgId)
    .where('userId', '=', sql<string>`any(${ids})`)
    .execute();
  await refreshVotingScope(
    tx,
    memberships.map(({ teamId }) => teamId),
  );
  tx.publish({ type: 'peopleChanged' }, ids);
  return ids;
}

/** The caller cannot be among them, so an admin is always left. */
export async function deactivatePeople(
  scope: CallerScope,
  userIds: string[],
): Promise<PeopleCount> {
  const ids = [...new Set(userIds)];
  if (ids.includes(scope.caller.id)) throw refusal('own_account');
  await requirePeople(scope, ids);
  const done = await inParts(scope, ids, deactivate, DEACTIVATIONS_A_WRITE);
  return { count: done.length };
}
