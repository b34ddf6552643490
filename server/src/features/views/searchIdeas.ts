import {
  DAY_MS,
  type IdeaCard,
  type ideasQuerySchema,
  type Page,
} from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { PLAN_AFRESH } from '../../platform/database/driver.ts';
import {
  FIRST_PAGE_KEY,
  PAGE_SIZE,
  readCursor,
  timeKeySchema,
  toPage,
} from '../../platform/database/paging.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { findCards } from './cardLists.ts';
import { ideaIdsOf, inQueueOf, viewerOf } from '../idea/conditions.ts';
import { resolveTeams } from '../directory/teams.ts';
import { readTerms, toQuery } from '../search/terms.ts';
import { IN_TITLE } from '../search/words.ts';

type Search = z.infer<typeof ideasQuerySchema>;
type Condition = RawBuilder<unknown>;

interface Hit {
  ideaId: string;
  listedAt: string;
}

interface SearchPlan {
  filters: Condition[];
  match: Condition | undefined;
  limit: number;
  rank?: Condition;
}

const LATEST_TRIED = 800;
const cursorSchema = z.tuple([z.int().min(0).max(1), timeKeySchema]);
const SIMILAR_CANDIDATES = 12;
const SIMILAR_SHOWN = 3;

/**
 * The newest ideas that pass the filters and match. The planner cannot tell a rare word from a common
 * one, so this decides: a common word fills the page from the latest ideas, and a rare one is cheap
 * in the text index. It runs as the owner, since row-level security would keep that index from being
 * used. It yields only ids, and their cards are read behind the fence.
 */
async function findHits(
  { orgId, services }: CallerScope,
  { filters, match, limit, rank }: SearchPlan,
): Promise<Hit[]> {
  const ours = sql`select * from idea_index listed where "orgId" = ${orgId}`;
  const passes = sql.join(filters, sql` and `);
  const newest = sql`"listedAt" desc, "ideaId" desc`;
  const hits = match
    ? sql`
      with latest as (
        select * from (${ours} and ${passes} order by ${newest} limit ${sql.lit(LATEST_TRIED)}) tried
        where ${match} order by ${newest} limit ${limit}
      )
      select * from latest where (select count(*) from latest) = ${limit}
      union all (
        select * from (${ours} and ${match} offset 0) listed
        where (select count(*) from latest) < ${limit} and ${passes} order by ${newest} limit ${limit}
      )`
    : sql`${ours} and ${passes} order by ${newest} limit ${limit}`;
  const { rows } = await sql<Hit>`${sql.raw(PLAN_AFRESH)}
    select "ideaId", "listedAt" from (${hits}) hits
    order by ${rank ? sql`${rank} desc,` : sql``} ${newest}`.execute(
    services.database.system,
  );
  return rows;
}

function filtersOf(
  scope: CallerScope,
  { filter, step, teamId, doneWithinDays }: Search,
): Condition[] {
  const filters = [step ? sql`step = ${step}` : sql`step <> 'archived'`];
  if (teamId) filters.push(sql`"teamId" = ${teamId}`);
  if (doneWithinDays) {
    filters.push(
      sql`step = 'done' and "listedAt" >= ${new Date(scope.now.getTime() - doneWithinDays * DAY_MS).toISOString()}`,
    );
  }
  const viewer = viewerOf(scope);
  if (filter === 'mine') filters.push(sql`"ideaId" in (${ideaIdsOf(viewer)})`);
  if (filter === 'verify') {
    filters.push(
      sql`step = 'verify' and exists (select from ideas where "orgId" = listed."orgId" and id = listed."ideaId" and ${inQueueOf(viewer)})`,
    );
  }
  return filters;
}

/** Ideas with every word in their title come first, then those with every word anywhere. */
async function tiersOf(
  scope: CallerScope,
  typed: string | undefined,
): Promise<SearchPlan['match'][]> {
  if (!typed) return [undefined];
  const terms = await readTerms(scope, typed);
  if (terms.length === 0) return [];
  const significant = terms.some(({ isCommon }) => !isCommon)
    ? terms.filter(({ isCommon }) => !isCommon)
    : terms;
  const matches = (marker: string): Condition =>
    sql`document @@ ${significant.map((term) => toQuery(term, marker)).join(' & ')}::tsquery`;
  return [matches(IN_TITLE), sql`${matches('')} and not ${matches(IN_TITLE)}`];
}

export async function searchIdeas(
  scope: CallerScope,
  search: Search,
): Promise<Page<IdeaCard>> {
  const [firstTier, key] = readCursor(search.cursor, cursorSchema) ?? [
    0,
    FIRST_PAGE_KEY,
  ];
  if (search.teamId) await resolveTeams(scope, [search.teamId]);
  const filters = filtersOf(scope, search);
  const hits: (Hit & { tier: number })[] = [];
  for (const [tier, match] of (await tiersOf(scope, search.q)).entries()) {
    if (tier < firstTier || hits.length > PAGE_SIZE) continue;
    const [time, id] = tier === firstTier ? key : FIRST_PAGE_KEY;
    const found = await findHits(scope, {
      filters: [...filters, sql`("listedAt", "ideaId") < (${time}, ${id})`],
      match,
      limit: PAGE_SIZE + 1 - hits.length,
    });
    hits.push(...found.map((hit) => ({ ...hit, tier })));
  }
  const { items, nextCursor } = toPage(hits, ({ tier, listedAt, ideaId }) => [
    tier,
    [listedAt, ideaId],
  ]);
  return {
    items: await findCards(
      scope,
      items.map(({ ideaId }) => ideaId),
    ),
    nextCursor,
  };
}

/** Ideas that share two significant words with the text, one of them in their title; the most shared first. */
export async function findSimilarIdeas(
  scope: CallerScope,
  typed: string,
): Promise<Page<IdeaCard>> {
  const terms = (await readTerms(scope, typed)).filter(
    ({ isCommon, spellings }) =>
      !isCommon && !/^\w{1,2}$/.test(spellings.join()),
  );
  if (terms.length === 0) return { items: [], nextCursor: null };
  const inTitle = terms.map((term) => toQuery(term, IN_TITLE));
  const anywhere = terms.map((term) => toQuery(term));
  const pairs = inTitle.map((query, index) =>
    terms.length === 1
      ? query
      : `${query} & (${anywhere.toSpliced(index, 1).join(' | ')})`,
  );
  const shared = [...inTitle, ...anywhere].map(
    (query) => sql`(document @@ ${query}::tsquery)::int`,
  );
  const hits = await findHits(scope, {
    filters: [sql`step <> 'archived'`],
    match: sql`document @@ ${pairs.join(' | ')}::tsquery`,
    limit: SIMILAR_CANDIDATES,
    rank: sql.join(shared, sql` + `),
  });
  return {
    items: await findCards(
      scope,
      hits.slice(0, SIMILAR_SHOWN).map(({ ideaId }) => ideaId),
    ),
    nextCursor: null,
  };
}
