import type { FeedFilter, IdeaCard, Page } from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import {
  FIRST_PAGE_KEY,
  PAGE_SIZE,
  readTimeCursor,
  toPage,
  type TimeKey,
} from '../../platform/database/paging.ts';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { prepareCardList } from './cardLists.ts';
import {
  ideaIdsOf,
  IN_FEED,
  viewerOf,
  type Viewer,
} from '../idea/conditions.ts';

type FeedParams = Params<Viewer & TimeKey>;
type Rows = RawBuilder<unknown>;

const MAX_VOTES_COUNTED = 100;

function newest(params: FeedParams, condition: Rows, limit: number): Rows {
  return sql`(
    select * from ideas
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

function mineInOtherTeams(params: FeedParams): Rows {
  return sql`id = any(array(${ideaIdsOf(params)} and "teamId" <> all(${params.teamIds})))`;
}

/** Each finds the filter's newest `limit` ideas past the cursor, and maybe more, by the indexes that suit it. */
const CANDIDATES: Record<
  FeedFilter,
  (params: FeedParams, limit: number) => Rows
> = {
  all: (params, limit) => sql`(
    ${newestOfMyTeams(params, IN_FEED.all(params), limit)}
    union all ${newest(params, sql`${mineInOtherTeams(params)} and ${IN_FEED.all(params)}`, limit)})`,
  mine: (params, limit) => newest(params, IN_FEED.mine(params), limit),
  verify: (params, limit) => sql`(
    ${newestOfMyTeams(params, sql`not "openToOrganization" and ${IN_FEED.verify(params)}`, limit)}
    union all ${newest(params, sql`"openToOrganization" and ${IN_FEED.verify(params)}`, limit)})`,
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

export async function listFeed(
  scope: CallerScope,
  filter: FeedFilter,
  cursor?: string,
): Promise<Page<IdeaCard>> {
  const cards = await FEEDS[filter](scope, readTimeCursor(cursor));
  return toPage(cards, ({ lastActivityAt, id }) => [lastActivityAt, id]);
}

const selectVotesOwed = prepare(
  (_db, params: FeedParams) =>
    sql<{
      count: number;
    }>`select count(*) from ${CANDIDATES.verify(params, MAX_VOTES_COUNTED)} ideas`,
);

export async function countVotesOwed(scope: CallerScope): Promise<number> {
  const [time, id] = FIRST_PAGE_KEY;
  const [owed] = await selectVotesOwed(scope.db, {
    ...viewerOf(scope),
    time,
    id,
  });
  return Math.min(owed?.count ?? 0, MAX_VOTES_COUNTED);
}
