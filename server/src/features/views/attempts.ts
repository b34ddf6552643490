import type { Attempt, Page, PairField } from '@frontline/core';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import type { IdeaHead } from '../idea/queries.ts';
import { listVerifications } from './verifications.ts';

/** Few, since each can hold two long texts. */
const ATTEMPTS_PAGE_SIZE = 5;

/** A side of the pair, unless its file has been removed since. */
const ifKept = <Side extends PairField>(side: Side) =>
  sql<
    string | null
  >`(select id from media where "orgId" = attempts."orgId" and "ideaId" = attempts."ideaId" and id = ${sql.ref(side)})`.as(
    side,
  );

function selectAttempts({ db, orgId }: Scope, ideaId: string) {
  return db
    .selectFrom('attempts')
    .select([
      'round',
      'outcome',
      'experimentText',
      'experimentDate',
      'verifyResult',
      'resultIsGenerated',
      'measurement',
      ifKept('beforeMediaId'),
      ifKept('afterMediaId'),
      'endedAt',
    ])
    .where('orgId', '=', orgId)
    .where('ideaId', '=', ideaId)
    .orderBy('round', 'desc');
}

async function withVotes(
  scope: CallerScope,
  idea: IdeaHead,
  attempts: Omit<Attempt, 'votes'>[],
): Promise<Attempt[]> {
  const votes = await listVerifications(
    scope,
    idea,
    attempts.map(({ round }) => round),
  );
  return attempts.map((attempt) => ({
    ...attempt,
    votes: votes.filter(({ round }) => round === attempt.round),
  }));
}

// Neither of these checks that the caller may see the idea.

/** An idea's earlier rounds, newest first. */
export async function listAttempts(
  scope: CallerScope,
  idea: IdeaHead,
  cursor?: string,
): Promise<Page<Attempt>> {
  const rows = await selectAttempts(scope, idea.id)
    .where('round', '<', readCursor(cursor, z.int32()) ?? 2 ** 31 - 1)
    .limit(ATTEMPTS_PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(
    rows,
    ({ round }) => round,
    ATTEMPTS_PAGE_SIZE,
  );
  return { items: await withVotes(scope, idea, items), nextCursor };
}

/** The first page, and the latest reject, which further rounds must not hide from verifiers. */
export async function listLatestAttempts(
  scope: CallerScope,
  idea: IdeaHead,
): Promise<Attempt[]> {
  const { items, nextCursor } = await listAttempts(scope, idea);
  if (!nextCursor || items.some(({ outcome }) => outcome === 'rejected'))
    return items;
  const rejected = await selectAttempts(scope, idea.id)
    .where('outcome', '=', 'rejected')
    .limit(1)
    .execute();
  return [...items, ...(await withVotes(scope, idea, rejected))];
}
