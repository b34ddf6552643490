import type { Role } from '@frontline/core';
import type { Write } from '../../platform/scope.ts';

export interface NewPerson {
  email: string;
  displayName: string;
  role: Role;
  /** With none, they join General. */
  teamIds: string[];
}

/** Returns the new person's id. */
export async function addPerson(
  { db, orgId, now }: Write,
  { teamIds, ...person }: NewPerson,
): Promise<string> {
  const id = crypto.randomUUID();
  await db
    .insertInto('users')
    .values({ ...person, orgId, id, createdAt: now.toISOString() })
    .execute();
  const teams = db.selectFrom('teams').where('orgId', '=', orgId);
  await db
    .insertInto('team_members')
    .columns(['orgId', 'teamId', 'userId'])
    .expression(
      (teamIds.length > 0
        ? teams.where('id', 'in', teamIds)
        : teams.where('isGeneral', '=', true)
      ).select((eb) => [
        'orgId',
        'id',
        eb.cast(eb.val(id), 'uuid').as('userId'),
      ]),
    )
    .execute();
  return id;
}
