import {
  EVIDENCE_FIELDS,
  isOpenToOrganization,
  peopleOn,
  pointsForVote,
  type Verification,
  type VoteBody,
  whyNotVote,
} from '@frontline/core';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaRow } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { listPeers } from '../idea/verifiers.ts';
import {
  countCallersVotes,
  findCallersVote,
  toVerification,
  type VoteRow,
} from '../idea/votes.ts';
import { payForVote } from '../points/ledger.ts';
import { getPointRules } from '../points/pointRules.ts';
import { changedSince } from './effectiveEdits.ts';
import { closeRound } from './rounds.ts';
import { revised, saveIdea } from './saveIdea.ts';

async function checkVote(
  tx: CallerWrite,
  idea: IdeaRow,
  { vote, round = idea.round, expectedUpdatedAt = idea.updatedAt }: VoteBody,
): Promise<void> {
  const peers = await listPeers(tx, idea.teamId);
  const reason = whyNotVote(tx.caller, idea, {
    vote,
    openToOrganization: isOpenToOrganization(idea, peers),
    isOutdated:
      round !== idea.round ||
      changedSince(idea, expectedUpdatedAt, EVIDENCE_FIELDS).length > 0,
  });
  if (reason) throw new HttpError(reason);
}

async function recordVote(
  tx: CallerWrite,
  ideaId: string,
  body: VoteBody,
): Promise<VoteRow> {
  const { db, orgId, caller } = tx;
  const idea = await lockIdea(tx, ideaId);
  const replayed = body.id && (await findCallersVote(tx, ideaId, body.id));
  if (replayed) return replayed;
  await checkVote(tx, idea, body);

  const { id = crypto.randomUUID(), vote, comment = null } = body;
  const earlierVotes = await countCallersVotes(tx, ideaId);
  const amount = pointsForVote(earlierVotes, await getPointRules(tx));
  const row = await db
    .insertInto('votes')
    .values({
      orgId,
      id,
      ideaId,
      verifierId: caller.id,
      round: idea.round,
      vote,
      comment,
      pointsEarned: amount,
      createdAt: tx.now.toISOString(),
    })
    .onConflict((clash) => clash.columns(['orgId', 'id']).doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => refusal('id_taken.vote'));
  await payForVote(tx, {
    ideaId,
    userId: caller.id,
    amount,
    ordinal: earlierVotes,
  });

  const voted =
    vote === 'confirm'
      ? { ...idea, confirmerIds: [...idea.confirmerIds, caller.id] }
      : revised(tx, idea, {
          step: 'experiment',
          ...(await closeRound(tx, idea, 'rejected')),
        });
  await saveIdea(tx, idea, voted);
  const kind = vote === 'confirm' ? 'confirmed' : 'rejected';
  await addToTimeline(tx, idea, {
    kind,
    note: comment,
    points: [{ userId: caller.id, amount }],
  });
  await tell(tx, idea, kind, peopleOn(idea), { detail: comment });
  return row;
}

/** Counts a confirm, or with a reject sends the idea back to Experiment. Either pays the voter. */
export async function castVote(
  scope: CallerScope,
  ideaId: string,
  body: VoteBody,
): Promise<Verification> {
  const row = await transact(scope, (tx) => recordVote(tx, ideaId, body));
  return toVerification(row, await lookUpPeople(scope, [row.verifierId]));
}
