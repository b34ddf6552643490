import { type NewIdeaBody, peopleOn, unmetRules } from '@frontline/core';
import { sql } from 'kysely';
import { refusal, refuseUnmet } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { resolveTeams } from '../directory/teams.ts';
import { announce, recordActivity } from '../idea/activity.ts';
import { abilitiesOf } from '../idea/authorise.ts';
import { lockIdea, lockIdeaHead } from '../idea/lock.ts';
import { findIdea, type IdeaRow, refuseIfUpdated } from '../idea/queries.ts';
import { refuseIfRemovedId, removeForGood } from '../idea/removals.ts';
import { deleteIdea, insertDraft } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { deleteFilesOfIdea } from '../media/changeMedia.ts';
import { revised, saveIdea } from './saveIdea.ts';
import { lockKey } from '../../platform/lockKey.ts';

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
    if (
      fields.sourceIdeaId &&
      !(await abilitiesOf(tx, await findIdea(tx, fields.sourceIdeaId))).copy
    ) {
      throw refusal('not_verified');
    }
    const draft = await insertDraft(tx, { ...fields, id, teamId: team.id });
    announce(tx, draft, 'idea');
    return id;
  });
}

async function creditSource(
  tx: CallerWrite,
  copy: IdeaRow,
  sourceId: string,
): Promise<void> {
  const source = await lockIdeaHead(tx, sourceId);
  if (source.step === 'archived') return;
  const team = await tx.db
    .selectFrom('teams')
    .select('name')
    .where('orgId', '=', tx.orgId)
    .where('id', '=', copy.teamId)
    .executeTakeFirstOrThrow();
  await addToTimeline(tx, source, { kind: 'copied', note: team.name });
  await recordActivity(tx, source, 'idea');
  await tell(tx, source, 'copied', peopleOn(source), { detail: team.name });
}

/** Moves a draft to Relate, which pays nothing. Submitting again changes nothing. */
export function submitDraft(
  scope: CallerScope,
  id: string,
  expectedUpdatedAt?: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const draft = await lockIdea(tx, id);
    if (draft.authorId !== tx.caller.id) throw refusal('forbidden.submit');
    if (draft.step !== 'draft') return;
    if (expectedUpdatedAt) refuseIfUpdated(draft, expectedUpdatedAt);
    refuseUnmet(unmetRules('relate', draft, 0));
    const idea = revised(tx, draft, {
      step: 'relate',
      submittedAt: tx.now.toISOString(),
    });
    if (idea.sourceIdeaId) await creditSource(tx, idea, idea.sourceIdeaId);
    await saveIdea(tx, draft, idea);
    await addToTimeline(tx, idea, { kind: 'submitted' });
    await tell(tx, idea, 'added', idea.collaboratorIds);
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
