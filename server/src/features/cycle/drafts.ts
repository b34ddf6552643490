import { type NewIdeaBody, whyNotCopy } from '@frontline/core';
import { sql } from 'kysely';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { resolveTeams } from '../directory/teams.ts';
import { announce } from '../idea/activity.ts';
import { lockIdeaHead } from '../idea/lock.ts';
import { findIdea } from '../idea/queries.ts';
import { refuseIfRemovedId, removeForGood } from '../idea/removals.ts';
import { deleteIdea, insertDraft } from '../idea/row.ts';
import { deleteFilesOfIdea } from '../media/changeMedia.ts';
import { requireSlip } from '../peerReview/followUps.ts';

const MAX_DRAFTS = 100;

async function findAuthorId(
  { db, orgId }: CallerWrite,
  id: string,
): Promise<string | undefined> {
  const idea = await db
    .selectFrom('ideas')
    .select('authorId')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  return idea?.authorId;
}

async function refusePastDraftLimit(tx: CallerWrite): Promise<void> {
  const { db, orgId, caller } = tx;
  await lockKey(tx, `drafts of ${caller.id}`);
  const { count } = await db
    .selectFrom('ideas')
    .select(sql<number>`count(*)`.as('count'))
    .where('orgId', '=', orgId)
    .where('authorId', '=', caller.id)
    .where(sql<boolean>`step = 'draft'`)
    .executeTakeFirstOrThrow();
  if (count >= MAX_DRAFTS)
    throw refusal('too_many_drafts', { limit: MAX_DRAFTS });
}

/** Returns the draft's id. Sending the same id again changes nothing. */
export function createDraft(
  scope: CallerScope,
  { id = crypto.randomUUID(), teamId, ...fields }: NewIdeaBody,
): Promise<string> {
  return transact(scope, async (tx) => {
    await lockKey(tx, id);
    const authorId = await findAuthorId(tx, id);
    if (authorId === tx.caller.id) return id;
    if (authorId) throw refusal('id_taken.idea');
    await refuseIfRemovedId(tx, id);
    await refusePastDraftLimit(tx);
    const [team] = await resolveTeams(
      tx,
      teamId ? [teamId] : tx.caller.teamIds,
    );
    if (!team) throw refusal('not_found.team');
    if (fields.followsIdeaId) await requireSlip(tx, fields.followsIdeaId);
    const source =
      fields.sourceIdeaId && (await findIdea(tx, fields.sourceIdeaId));
    const reason = source && whyNotCopy(source);
    if (reason) throw new HttpError(reason);
    const draft = await insertDraft(tx, {
      ...(source && { proposal: source.experimentText }),
      ...fields,
      id,
      teamId: team.id,
    });
    announce(tx, draft, 'idea');
    return id;
  });
}

export async function discardDraft(
  scope: CallerScope,
  id: string,
): Promise<void> {
  const wasThere = await removeForGood(scope, id, findAuthorId, async (tx) => {
    const draft = await lockIdeaHead(tx, id);
    if (draft.step !== 'draft') throw refusal('submitted.discard');
    await deleteFilesOfIdea(tx, id);
    await deleteIdea(tx, id);
    announce(tx, draft, 'deleted');
  });
  if (!wasThere) throw refusal('not_found.idea');
}
