import {
  barredFromVoting,
  isOpenToOrganization,
  PEERS_THAT_DECIDE,
  type Ballot,
  type Teammate,
} from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';

/** From other teams, only this many are named and asked. Everyone still finds the idea in their queue. */
const OUTSIDERS_ASKED = 20;
const MAX_ASKED = 50;

type Team = Params<{ orgId: string; teamId: string }>;
type Asking = Params<{
  orgId: string;
  teamId: string;
  ideaId: string;
  except: string[];
}>;

// A look-up for each member, so that a limit stops the scan of a team of thousands.
const activeMembersOf = (team: Team): RawBuilder<unknown> => sql`
  select "userId" as id, role, "hasSignedIn" from team_members, lateral (
    select role, "firstSignedInAt" is not null as "hasSignedIn" from users
    where "orgId" = team_members."orgId" and id = "userId" and active limit 1) person
  where "orgId" = ${team.orgId} and "teamId" = ${team.teamId}`;

const selectPeers = prepare(
  (_db, team: Team) => sql<Teammate>`
    ${activeMembersOf(team)} and role = 'member' and "hasSignedIn" limit ${sql.lit(PEERS_THAT_DECIDE)}`,
);

/** As many of a team's peers as `isOpenToOrganization` needs, for any idea. */
export function listPeers(
  { db, orgId }: Scope,
  teamId: string,
): Promise<Teammate[]> {
  return selectPeers(db, { orgId, teamId });
}

/** Starting from the idea's own id, and wrapping round, spreads the asking over everyone. */
function inTurn(
  people: RawBuilder<unknown>,
  asking: Asking,
  count: number,
): RawBuilder<unknown> {
  const from = (side: '>' | '<=') => sql`(
    select id from (${people}) people where id ${sql.raw(side)} ${asking.ideaId} and id <> all(${asking.except})
    order by id limit ${sql.lit(count)})`;
  return sql`${from('>')} union all ${from('<=')}`;
}

const selectTeammates = prepare(
  (_db, asking: Asking) => sql<{ id: string }>`
    ${inTurn(sql`${activeMembersOf(asking)} and "hasSignedIn"`, asking, MAX_ASKED)}
    union all ${inTurn(sql`${activeMembersOf(asking)} and not "hasSignedIn"`, asking, MAX_ASKED)}
    limit ${sql.lit(MAX_ASKED)}`,
);

const selectOutsiders = prepare(
  (_db, asking: Asking) => sql<{ id: string }>`
    ${inTurn(sql`select id from users where "orgId" = ${asking.orgId} and active`, asking, OUTSIDERS_ASKED)}
    limit ${sql.lit(OUTSIDERS_ASKED)}`,
);

export interface Verifiers {
  openToOrganization: boolean;
  /** Who could still confirm: teammates who have signed in, then the other teammates, then outsiders. */
  candidateIds: string[];
}

export async function findVerifiers(
  scope: Scope,
  idea: Ballot & { id: string; teamId: string },
): Promise<Verifiers> {
  const { db, orgId } = scope;
  const asking = { orgId, teamId: idea.teamId, ideaId: idea.id };
  const except = [...barredFromVoting(idea), ...idea.confirmerIds];
  const [peers, teammates] = await Promise.all([
    listPeers(scope, idea.teamId),
    selectTeammates(db, { ...asking, except }),
  ]);
  const openToOrganization = isOpenToOrganization(idea, peers);
  const candidateIds = teammates.map(({ id }) => id);
  if (openToOrganization) {
    const outsiders = await selectOutsiders(db, {
      ...asking,
      except: [...except, ...candidateIds],
    });
    candidateIds.push(...outsiders.map(({ id }) => id));
  }
  return { openToOrganization, candidateIds: candidateIds.slice(0, MAX_ASKED) };
}
