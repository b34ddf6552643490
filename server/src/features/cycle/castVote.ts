import {
  CONFIRMS_NEEDED,
  countConfirms,
  EVIDENCE_FIELDS,
  filesFixedByConfirm,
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
import { evidenceMarkOf } from '../idea/evidenceMark.ts';
import { lockIdea } from '../idea/lock.ts';
import { listStepFiles } from '../idea/pictures.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { listPeers } from '../idea/verifiers.ts';
import {
  countCallersVotes,
  findCallersVote,
  toVerification,
  type VoteRow,
} from '../idea/votes.ts';
import { listMedia, listMediaOfParents } from '../media/queries.ts';
import { raiseConcernOfReject } from '../peerReview/concerns.ts';
import { payForVote } from '../points/ledger.ts';
import { getPointRules } from '../points/pointRules.ts';
import { describeReadings } from '../readings/queries.ts';
import { changedSince } from './effectiveEdits.ts';
import { sendBack } from './rounds.ts';
import { revised, saveIdea } from './saveIdea.ts';

async function findEvidenceMark(
  tx: CallerWrite,
  idea: IdeaRow,
): Promise<string> {
  const { readings } = await describeReadings(tx, idea);
  return evidenceMarkOf(idea, await listMedia(tx, idea), readings.series);
}

async function checkVote(
  tx: CallerWrite,
  idea: IdeaRow,
  {
    vote,
    round = idea.round,
    evidenceMark,
    expectedUpdatedAt = idea.updatedAt,
  }: VoteBody,
): Promise<void> {
  const peers = await listPeers(tx, idea.teamId);
  const reason = whyNotVote(tx.caller, idea, {
    vote,
    openToOrganization: isOpenToOrganization(idea, peers),
    isOutdated:
      round !== idea.round ||
      changedSince(idea, expectedUpdatedAt, EVIDENCE_FIELDS).length > 0 ||
      (evidenceMark !== undefined &&
        evidenceMark !== (await findEvidenceMark(tx, idea))),
  });
  if (reason) throw new HttpError(reason);
}

async function withConfirm(tx: CallerWrite, idea: IdeaRow): Promise<IdeaRow> {
  const confirmerIds = [...idea.confirmerIds, tx.caller.id];
  const isEnough = countConfirms({ ...idea, confirmerIds }) >= CONFIRMS_NEEDED;
  return {
    ...idea,
    confirmerIds,
    passerIds: idea.passerIds.filter((id) => id !== tx.caller.id),
    fixedMediaIds: filesFixedByConfirm(idea, await listStepFiles(tx, idea.id)),
    sentBack: idea.sentBack && !isEnough,
  };
}

async function recordVote(
  tx: CallerWrite,
  idea: IdeaRow,
  body: VoteBody,
): Promise<VoteRow> {
  const { db, orgId, caller } = tx;
  const ideaId = idea.id;
  await checkVote(tx, idea, body);

  const { id = crypto.randomUUID(), vote, comment = null } = body;
  const earlierVotes = await countCallersVotes(tx, ideaId);
  const amount = await payForVote(tx, {
    ideaId,
    userId: caller.id,
    amount: pointsForVote(earlierVotes, await getPointRules(tx)),
    ordinal: earlierVotes,
  });
  const row = await db
    .insertInto('votes')
    .values({
      orgId,
      id,
      ideaId,
      verifierId: caller.id,
      round: idea.round,
      vote,
      basis: vote === 'confirm' ? body.basis : undefined,
      comment,
      pointsEarned: amount,
      createdAt: tx.now.toISOString(),
    })
    .onConflict((clash) => clash.columns(['orgId', 'id']).doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => refusal('id_taken.vote'));

  const voted =
    vote === 'confirm'
      ? await withConfirm(tx, idea)
      : revised(tx, idea, await sendBack(tx, idea));
  await saveIdea(tx, idea, voted);
  const kind = vote === 'confirm' ? 'confirmed' : 'rejected';
  await addToTimeline(tx, idea, {
    kind,
    note: comment,
    points: [{ userId: caller.id, amount }],
  });
  await tell(tx, idea, kind, peopleOn(idea), { detail: comment });
  if (countConfirms(voted) === CONFIRMS_NEEDED)
    await tell(tx, idea, 'enough_confirms', peopleOn(idea));
  if (vote === 'reject' && body.unsafe)
    await raiseConcernOfReject(tx, ideaId, comment);
  return row;
}

/** Counts a confirm, or with a reject sends the idea back to Experiment. Either pays the voter. */
export function castVote(
  scope: CallerScope,
  ideaId: string,
  body: VoteBody,
): Promise<Verification> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, ideaId);
    const replayed = body.id && (await findCallersVote(tx, ideaId, body.id));
    const row = replayed || (await recordVote(tx, idea, body));
    return toVerification(
      row,
      await lookUpPeople(tx, [row.verifierId]),
      await listMediaOfParents(tx, idea, replayed ? [row.id] : []),
    );
  });
}
