import type { FeedFilter, IdeaCard, Page } from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import {
  BEYOND_ALL,
  PAGE_SIZE,
  readTimeCursor,
  toPage,
  type TimeKey,
} from '../../platform/database/paging.ts';
import { prepare } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { prepareCardList, type Shelf } from './cardLists.ts';
import { needsVoteOf, viewerOf, visibleTo, type Viewer } from './cards.ts';

type FeedParams = Viewer & TimeKey;
type Rows = RawBuilder<unknown>;

const MAX_VOTES_COUNTED = 100;

function newest(params: FeedParams, condition: Rows, limit: number): Rows {
  return sql`(
    select *, xmin from ideas
    where "orgId" = ${params.orgId} and ${condition} and ("lastActivityAt", id) < (${params.time}, ${params.id})
    order by "lastActivityAt" desc, id desc limit ${sql.lit(limit)})`;
}

/** One short index scan for each team, however many ideas the teams have. */
function newestOfMyTeams(
  params: FeedParams,
  condition: Rows,
  limit: number,
): Rows {
  const ofTeam = newest(
    params,
    sql`"teamId" = team.id_of and ${condition}`,
    limit,
  );
  return sql`(select found.* from unnest(${params.teamIds}::uuid[]) team(id_of), lateral ${ofTeam} found)`;
}

/** Each holds at least the filter's newest `limit` ideas past the cursor. */
const CANDIDATES: Record<
  FeedFilter,
  (params: FeedParams, limit: number) => Rows
> = {
  all: (params, limit) =>
    newestOfMyTeams(
      params,
      sql`step <> 'archived' and ${visibleTo(params)}`,
      limit,
    ),
  mine: (params, limit) =>
    newest(
      params,
      sql`id = any(array(select "ideaId" from idea_people where "orgId" = ${params.orgId} and "userId" = ${params.userId})) and ${visibleTo(params)}`,
      limit,
    ),
  verify: (params, limit) => sql`(
    ${newestOfMyTeams(params, sql`not "openToOrganization" and ${needsVoteOf(params)}`, limit)}
    union all ${newest(params, sql`"openToOrganization" and ${needsVoteOf(params)}`, limit)})`,
};

function prepareFeed(filter: FeedFilter) {
  return prepareCardList<TimeKey>(
    (
      params,
    ) => sql`select * from ${CANDIDATES[filter](params, PAGE_SIZE + 1)} ideas
      order by "lastActivityAt" desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}`,
  );
}

const FEEDS = {
  all: prepareFeed('all'),
  mine: prepareFeed('mine'),
  verify: prepareFeed('verify'),
};

/** Kept with the names that its cards show, so that a change to one empties it. */
function shelfOfTeams({
  orgId,
  caller,
  services,
}: CallerScope): Promise<Shelf> {
  return services.accountCache.remember(
    orgId,
    `feed of ${caller.teamIds.join()}`,
    () => ({ cards: new Map() }),
  );
}

export async function listFeed(
  scope: CallerScope,
  filter: FeedFilter,
  cursor?: string,
): Promise<Page<IdeaCard>> {
  // Everyone in a team opens the app on the same page.
  const shelf =
    filter === 'all' && !cursor ? await shelfOfTeams(scope) : undefined;
  const cards = await FEEDS[filter](scope, readTimeCursor(cursor), shelf);
  return toPage(cards, ({ lastActivityAt, id }) => [lastActivityAt, id]);
}

const selectVotesOwed = prepare(
  (_db, params: FeedParams) =>
    sql<{
      count: number;
    }>`select count(*) from ${CANDIDATES.verify(params, MAX_VOTES_COUNTED)} ideas`,
);

export async function countVotesOwed(scope: CallerScope): Promise<number> {
  const [time, id] = BEYOND_ALL;
  const [owed] = await selectVotesOwed(scope.db, {
    ...viewerOf(scope),
    time,
    id,
  });
  return Math.min(owed?.count ?? 0, MAX_VOTES_COUNTED);
}
