import { isOpenToOrganization, type Teammate } from '@frontline/core';
import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare.ts';
import type { Scope, Write } from '../../platform/scope.ts';

const selectTeammates = prepare(
  (db, params: { orgId: string; teamId: string }) =>
    db
      .selectFrom('team_members')
      .innerJoin('users', (join) =>
        join
          .onRef('users.orgId', '=', 'team_members.orgId')
          .onRef('users.id', '=', 'team_members.userId'),
      )
      .select([
        'id',
        'role',
        sql<boolean>`"firstSignedInAt" is not null`.as('hasSignedIn'),
      ])
      .where('team_members.orgId', '=', params.orgId)
      .where('teamId', '=', params.teamId)
      .where('active', '=', true),
);

export function listActiveTeammates(
  { db, orgId }: Scope,
  teamId: string,
): Promise<Teammate[]> {
  return selectTeammates(db, { orgId, teamId });
}

// Each queue has an index of its own.
const selectWaiting = prepare(
  (db, params: { orgId: string; teamId: string }) => {
    const inQueue = (isOpen: boolean) =>
      db
        .selectFrom('ideas')
        .select([
          'id',
          'authorId',
          'collaboratorIds',
          'paidUserIds',
          'confirmerIds',
          'openToOrganization',
        ])
        .where('orgId', '=', params.orgId)
        .where('teamId', '=', params.teamId)
        .where(
          sql<boolean>`"awaitingVotes" and "openToOrganization" = ${sql.lit(isOpen)}`,
        );
    return inQueue(true).unionAll(inQueue(false));
  },
);

/**
 * Moves these teams' waiting ideas between the team's queue and the organization's. Call it
 * whenever someone joins or leaves a team, first signs in, or changes role or active state.
 */
export async function refreshVotingScope(
  tx: Write,
  teamIds: Iterable<string>,
): Promise<void> {
  for (const teamId of new Set(teamIds)) {
    const waiting = await selectWaiting(tx.db, { orgId: tx.orgId, teamId });
    if (waiting.length === 0) continue;
    const teammates = await listActiveTeammates(tx, teamId);
    for (const idea of waiting) {
      const openToOrganization = isOpenToOrganization(idea, teammates);
      if (openToOrganization === idea.openToOrganization) continue;
      await tx.db
        .updateTable('ideas')
        .set({ openToOrganization })
        .where('orgId', '=', tx.orgId)
        .where('id', '=', idea.id)
        .execute();
      tx.publish({ type: 'idea', ideaId: idea.id, teamId, change: 'idea' });
    }
  }
}
