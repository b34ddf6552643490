import type { Attempt, Page } from '@frontline/core';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging.ts';
import type { Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { listVotes, toVerification } from '../idea/votes.ts';

/** Few, since each can hold two long texts. */
const ATTEMPTS_PAGE_SIZE = 5;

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
      'endedAt',
    ])
    .where('orgId', '=', orgId)
    .where('ideaId', '=', ideaId)
    .orderBy('round', 'desc');
}

async function withVotes(
  scope: Scope,
  ideaId: string,
  attempts: Omit<Attempt, 'votes'>[],
): Promise<Attempt[]> {
  const votes = await listVotes(
    scope,
    ideaId,
    attempts.map(({ round }) => round),
  );
  const directory = await lookUpPeople(
    scope,
    votes.map(({ verifierId }) => verifierId),
  );
  return attempts.map((attempt) => ({
    ...attempt,
    votes: votes
      .filter(({ round }) => round === attempt.round)
      .map((vote) => toVerification(vote, directory)),
  }));
}

// Neither of these checks that the caller may see the idea.

/** An idea's earlier rounds, newest first. */
export async function listAttempts(
  scope: Scope,
  ideaId: string,
  cursor?: string,
): Promise<Page<Attempt>> {
  const rows = await selectAttempts(scope, ideaId)
    .where('round', '<', readCursor(cursor, z.int32()) ?? 2 ** 31 - 1)
    .limit(ATTEMPTS_PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(
    rows,
    ({ round }) => round,
    ATTEMPTS_PAGE_SIZE,
  );
  return { items: await withVotes(scope, ideaId, items), nextCursor };
}

/** The first page, and the latest reject, which further rounds must not hide from verifiers. */
export async function listLatestAttempts(
  scope: Scope,
  ideaId: string,
): Promise<Attempt[]> {
  const { items, nextCursor } = await listAttempts(scope, ideaId);
  if (!nextCursor || items.some(({ outcome }) => outcome === 'rejected'))
    return items;
  const rejected = await selectAttempts(scope, ideaId)
    .where('outcome', '=', 'rejected')
    .limit(1)
    .execute();
  return [...items, ...(await withVotes(scope, ideaId, rejected))];
}
