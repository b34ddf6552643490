import {
  barredFromVoting,
  CONFIRMS_NEEDED,
  countConfirms,
  isOpenToOrganization,
  MAX_PEERS_TO_COUNT,
  type VotingPeople,
  type Teammate,
  unavailableToVote,
} from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { IS_PEER } from './conditions.ts';

/** From other teams, only this many are named and asked. Everyone still finds the idea in their queue. */
const OUTSIDERS_ASKED = 20;
const MAX_ASKED = 50;

type Team = Params<{ orgId: string; teamId: string }>;
type VerifierQuery = Params<{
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
    ${activeMembersOf(team)} and ${IS_PEER} limit ${sql.lit(MAX_PEERS_TO_COUNT)}`,
);

/** As many of a team's peers as `isOpenToOrganization` needs, for any idea. */
export function listPeers(
  { db, orgId }: Scope,
  teamId: string,
): Promise<Teammate[]> {
  return selectPeers(db, { orgId, teamId });
}

/** Starting from the idea's own id, and wrapping round, spreads the asking over everyone. */
function rotatedByIdeaId(
  people: RawBuilder<unknown>,
  query: VerifierQuery,
  count: number,
): RawBuilder<unknown> {
  const from = (side: '>' | '<=') => sql`(
    select id from (${people}) people where id ${sql.raw(side)} ${query.ideaId} and id <> all(${query.except})
    order by id limit ${sql.lit(count)})`;
  return sql`${from('>')} union all ${from('<=')}`;
}

const selectTeammates = prepare(
  (_db, query: VerifierQuery) => sql<{ id: string }>`
    ${rotatedByIdeaId(sql`${activeMembersOf(query)} and "hasSignedIn"`, query, MAX_ASKED)}
    union all ${rotatedByIdeaId(sql`${activeMembersOf(query)} and not "hasSignedIn"`, query, MAX_ASKED)}
    limit ${sql.lit(MAX_ASKED)}`,
);

const selectOutsiders = prepare(
  (_db, query: VerifierQuery) => sql<{ id: string }>`
    ${rotatedByIdeaId(sql`select id from users where "orgId" = ${query.orgId} and active`, query, OUTSIDERS_ASKED)}
    limit ${sql.lit(OUTSIDERS_ASKED)}`,
);

export interface Verifiers {
  openToOrganization: boolean;
  /** Who could still confirm: teammates who have signed in, then the other teammates, then outsiders. Those who passed come last, and only if too few are left. */
  candidateIds: string[];
}

export async function findVerifiers(
  scope: Scope,
  idea: VotingPeople & { id: string; teamId: string },
): Promise<Verifiers> {
  const { db, orgId } = scope;
  const query = { orgId, teamId: idea.teamId, ideaId: idea.id };
  const except = [...unavailableToVote(idea), ...idea.confirmerIds];
  const [peers, teammates] = await Promise.all([
    listPeers(scope, idea.teamId),
    selectTeammates(db, { ...query, except }),
  ]);
  const openToOrganization = isOpenToOrganization(idea, peers);
  const candidateIds = teammates.map(({ id }) => id);
  if (openToOrganization) {
    const outsiders = await selectOutsiders(db, {
      ...query,
      except: [...except, ...candidateIds],
    });
    candidateIds.push(...outsiders.map(({ id }) => id));
  }
  if (countConfirms(idea) + candidateIds.length < CONFIRMS_NEEDED) {
    const barred = barredFromVoting(idea);
    const { passerIds = [] } = idea;
    const { isActive } = await lookUpPeople(scope, passerIds);
    candidateIds.push(
      ...passerIds.filter((id) => isActive(id) && !barred.includes(id)),
    );
  }
  return { openToOrganization, candidateIds: candidateIds.slice(0, MAX_ASKED) };
}
