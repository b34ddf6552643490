import {
  checkDueAfter,
  DAY_MS,
  DAYS_UNTIL_CHECK,
  type Idea,
  isInQueueOf,
  mayFollowUp,
  type peerReviewShape,
  takesConcerns,
  whyNotCheck,
  whyNotVote,
  type YourTurn,
} from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { type IdeaKey, type IdeaRow, selectIdea } from '../idea/queries.ts';
import { findOwnLastCheckAt, listLatestChecks } from './checkViews.ts';
import { listOpenConcerns } from './concernViews.ts';
import { listQuestions } from './questionViews.ts';

const FOLLOW_UPS_SHOWN = 10;
const CHECKS_OWED_SHOWN = 20;

const selectRelated = prepare((db, key: IdeaKey) =>
  selectIdea(db, key).select(['id', 'title', 'step']),
);

const selectConcernCount = prepare((db, key: IdeaKey) =>
  selectIdea(db, key).select('openConcernCount'),
);

const selectFollowUps = prepare((db, key: IdeaKey) =>
  db
    .selectFrom('ideas')
    .select(['id', 'title', 'step'])
    .where('orgId', '=', key.orgId)
    .where('followsIdeaId', '=', key.id)
    .where(sql<boolean>`step <> 'draft'`)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(FOLLOW_UPS_SHOWN)),
);

type RequestsOf = Params<{ orgId: string; userId: string; since: string }>;

/** A request that nobody answers lapses after 30 days. */
function requestsOfCaller({ orgId, caller, now }: CallerScope) {
  const since = new Date(now.getTime() - DAYS_UNTIL_CHECK * DAY_MS);
  return { orgId, userId: caller.id, since: since.toISOString() };
}

const selectRequest = prepare(
  (db, params: RequestsOf & Params<{ ideaId: string }>) =>
    db
      .selectFrom('check_requests')
      .select('askedAt')
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .where('userId', '=', params.userId)
      .where('askedAt', '>', params.since),
);

async function describeHold(
  scope: CallerScope,
  idea: IdeaRow,
): Promise<Idea['hold']> {
  const { db, orgId, now } = scope;
  const { id, completedAt, holdOutcome: outcome } = idea;
  if (completedAt === null) return null;
  const dueAt = checkDueAfter(completedAt);
  const mayBeAsked =
    idea.step === 'done' && !outcome && dueAt <= now.toISOString();
  const [requests, checks, followUps] = await Promise.all([
    mayBeAsked
      ? selectRequest(db, { ...requestsOfCaller(scope), ideaId: id })
      : [],
    outcome ? listLatestChecks(scope, idea) : [],
    outcome ? selectFollowUps(db, { orgId, id }) : [],
  ]);
  return { dueAt, askedOfMe: requests.length > 0, outcome, checks, followUps };
}

/** An idea with none of this costs no query. */
export async function describePeerReview(
  scope: CallerScope,
  idea: IdeaRow,
): Promise<Pick<Idea, keyof typeof peerReviewShape>> {
  const { db, orgId, caller, now } = scope;
  const { id, sourceIdeaId, followsIdeaId, openToOrganization } = idea;
  const [questions, concerns, sources, hold, followed, ownLastCheckAt] =
    await Promise.all([
      idea.questionCount > 0 ? listQuestions(scope, idea) : [],
      idea.openConcernCount > 0 ? listOpenConcerns(scope, id) : [],
      sourceIdeaId ? selectConcernCount(db, { orgId, id: sourceIdeaId }) : [],
      describeHold(scope, idea),
      followsIdeaId ? selectRelated(db, { orgId, id: followsIdeaId }) : [],
      idea.holdOutcome ? findOwnLastCheckAt(scope, id) : undefined,
    ]);
  return {
    questions,
    passedByMe: idea.passerIds.includes(caller.id),
    concerns,
    sourceHasConcern: sources.some((source) => source.openConcernCount > 0),
    hold,
    follows: followed[0] ?? null,
    peerCan: {
      ask: !whyNotVote(caller, idea, { vote: 'reject', openToOrganization }),
      pass: isInQueueOf(caller, idea, openToOrganization),
      raiseConcern: takesConcerns(idea.step),
      check: !whyNotCheck(caller.id, idea, { now, ownLastCheckAt }),
      followUp: mayFollowUp(idea),
    },
  };
}

const selectChecksOwed = prepare(
  (_db, params: RequestsOf) => sql<YourTurn['checksOwed'][number]>`
    select idea.* from check_requests request, lateral (
      select id, title from ideas where "orgId" = request."orgId" and id = request."ideaId" and step = 'done' limit 1) idea
    where "orgId" = ${params.orgId} and "userId" = ${params.userId} and "askedAt" > ${params.since}
    order by "askedAt" limit ${sql.lit(CHECKS_OWED_SHOWN)}`,
);

/** Oldest first. */
export function listChecksOwed(
  scope: CallerScope,
): Promise<YourTurn['checksOwed']> {
  return selectChecksOwed(scope.db, requestsOfCaller(scope));
}
