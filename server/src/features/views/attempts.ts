import type { Attempt, Page } from '@frontline/core';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging.ts';
import type { Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { listVotes, toVerification } from '../idea/votes.ts';

/** Few, since each can hold two long texts. */
const ATTEMPTS_PAGE_SIZE = 5;

/** An idea's earlier rounds, newest first. It does not check that the caller may see the idea. */
export async function listAttempts(
  scope: Scope,
  ideaId: string,
  cursor?: string,
): Promise<Page<Attempt>> {
  const beforeRound = readCursor(cursor, z.int32()) ?? 2 ** 31 - 1;
  const rows = await scope.db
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
    .where('orgId', '=', scope.orgId)
    .where('ideaId', '=', ideaId)
    .where('round', '<', beforeRound)
    .orderBy('round', 'desc')
    .limit(ATTEMPTS_PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(
    rows,
    ({ round }) => round,
    ATTEMPTS_PAGE_SIZE,
  );
  const votes = await listVotes(
    scope,
    ideaId,
    items.map(({ round }) => round),
  );
  const directory = await lookUpPeople(
    scope,
    votes.map(({ verifierId }) => verifierId),
  );
  return {
    items: items.map((attempt) => ({
      ...attempt,
      votes: votes
        .filter(({ round }) => round === attempt.round)
        .map((vote) => toVerification(vote, directory)),
    })),
    nextCursor,
  };
}
