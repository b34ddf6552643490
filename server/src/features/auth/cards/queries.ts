import type { CardHolders, CardHoldersQuery } from '@frontline/core';
import { sql } from 'kysely';
import type { Scope } from '../../../platform/scope.ts';
import { resolveTeams } from '../../directory/teams.ts';

const MAX_LISTED = 200;

/** Those who still need a card come first, so a team of any size is printed by asking again. */
export async function listCardHolders(
  scope: Scope,
  { teamId, userId }: CardHoldersQuery,
): Promise<CardHolders> {
  const { db, orgId, now } = scope;
  let query = db
    .selectFrom('users')
    .leftJoin('sign_in_cards as card', (join) =>
      join
        .onRef('card.orgId', '=', 'users.orgId')
        .onRef('card.userId', '=', 'users.id')
        .on('card.kind', '=', 'printed')
        .on('card.sessionHash', 'is', null)
        .on('card.expiresAt', '>', now.toISOString()),
    )
    .where('users.orgId', '=', orgId)
    .where('active', '=', true);
  if (userId) query = query.where('users.id', '=', userId);
  if (teamId) {
    await resolveTeams(scope, [teamId]);
    query = query.where(
      sql<boolean>`users.id in (select "userId" from team_members where "orgId" = ${orgId} and "teamId" = ${teamId})`,
    );
  }
  const rows = await query
    .select(['users.id as userId', 'displayName', 'employeeNumber'])
    .select([
      'card.expiresAt as cardExpiresAt',
      sql<boolean>`"firstSignedInAt" is not null`.as('hasSignedIn'),
      sql<number>`count(*) over ()`.as('total'),
    ])
    .orderBy(sql`"firstSignedInAt" is not null or card."expiresAt" is not null`)
    .orderBy('searchName')
    .limit(MAX_LISTED)
    .execute();
  return {
    items: rows.map(({ total: _total, ...holder }) => holder),
    others: (rows[0]?.total ?? 0) - rows.length,
  };
}
