import {
  EVIDENCE_FIELDS,
  isOpenToOrganization,
  peopleOn,
  pointsForVote,
  whyNotVerifier,
  type Verification,
  type VoteBody,
} from '@frontline/core';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import {
  transact,
  type CallerScope,
  type CallerWrite,
} from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { payForVote } from '../points/ledger.ts';
import { getPointRules } from '../points/pointRules.ts';
import { changedSince } from './effectiveEdits.ts';
import { lockIdea, refuseIfArchived, type IdeaRow } from '../idea/queries.ts';
import { closeRound } from './rounds.ts';
import { revised, saveIdea } from './saveIdea.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { listVotes, toVerification, type VoteRow } from '../idea/votes.ts';
import { listActiveTeammates } from '../idea/votingScope.ts';

async function checkVote(
  tx: CallerWrite,
  idea: IdeaRow,
  { vote, round = idea.round, expectedUpdatedAt = idea.updatedAt }: VoteBody,
): Promise<void> {
  const open = isOpenToOrganization(
    idea,
    await listActiveTeammates(tx, idea.teamId),
  );
  const reason = whyNotVerifier(tx.caller, idea, open);
  if (reason) throw new HttpError(reason);
  if (
    round !== idea.round ||
    changedSince(idea, expectedUpdatedAt, EVIDENCE_FIELDS).length > 0
  )
    throw refusal('idea_updated');
  refuseIfArchived(idea);
  if (idea.step !== 'verify') throw refusal('not_at_verify');
  if (idea.confirmerIds.includes(tx.caller.id)) throw refusal('already_voted');
  if (vote === 'confirm' && idea.verifyResult === null)
    throw refusal('verifyResult.nothingToConfirm');
}

async function recordVote(
  tx: CallerWrite,
  ideaId: string,
  body: VoteBody,
): Promise<VoteRow> {
  const { db, orgId, caller } = tx;
  const idea = await lockIdea(tx, ideaId);
  const myVotes = (await listVotes(tx, ideaId)).filter(
    ({ verifierId }) => verifierId === caller.id,
  );
  const replayed = myVotes.find(({ id }) => id === body.id);
  if (replayed) return replayed;
  await checkVote(tx, idea, body);

  const { id = crypto.randomUUID(), vote, comment = null } = body;
  const amount = pointsForVote(myVotes.length, await getPointRules(tx));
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
    ordinal: myVotes.length,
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
