import {
  type Ballot,
  barredFromVoting,
  isOpenToOrganization,
} from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';
import { listActiveTeammates } from '../directory/teams.ts';

/** From other teams, only this many are named and asked. Everyone still finds the idea in their queue. */
const OUTSIDERS_ASKED = 20;
const MAX_ASKED = 50;

// Starting from the idea's own id spreads the asking over the organization.
const selectOutsiders = prepare(
  (
    _db,
    params: Params<{ orgId: string; ideaId: string; except: string[] }>,
  ) => {
    const from = (side: '>' | '<=') => sql`(
    select id from users
    where "orgId" = ${params.orgId} and id ${sql.raw(side)} ${params.ideaId} and active and id <> all(${params.except})
    order by id limit ${sql.lit(OUTSIDERS_ASKED)})`;
    return sql<{
      id: string;
    }>`${from('>')} union all ${from('<=')} limit ${sql.lit(OUTSIDERS_ASKED)}`;
  },
);

export interface Verifiers {
  openToOrganization: boolean;
  /** Who could still confirm, teammates first. */
  candidateIds: string[];
}

export async function findVerifiers(
  scope: Scope,
  idea: Ballot & { id: string; teamId: string },
): Promise<Verifiers> {
  const teammates = await listActiveTeammates(scope, idea.teamId);
  const openToOrganization = isOpenToOrganization(idea, teammates);
  const out = [...barredFromVoting(idea), ...idea.confirmerIds];
  const candidateIds = teammates
    .filter(({ id }) => !out.includes(id))
    .sort(
      (a, b) =>
        Number(b.hasSignedIn) - Number(a.hasSignedIn) ||
        Number(a.id < idea.id) - Number(b.id < idea.id) ||
        a.id.localeCompare(b.id),
    )
    .map(({ id }) => id);
  if (openToOrganization) {
    const outsiders = await selectOutsiders(scope.db, {
      orgId: scope.orgId,
      ideaId: idea.id,
      except: [...out, ...candidateIds],
    });
    candidateIds.push(...outsiders.map(({ id }) => id));
  }
  return { openToOrganization, candidateIds: candidateIds.slice(0, MAX_ASKED) };
}
