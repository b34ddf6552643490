import { type NewIdeaBody, peopleOn, unmetRules } from '@frontline/core';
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
import { findIdea, type IdeaRow } from '../idea/queries.ts';
import { deleteIdea, insertDraft } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { deleteFilesOfIdea } from '../media/changeMedia.ts';
import { revised, saveIdea } from './saveIdea.ts';

/** Whether the caller has already made the idea with this id. */
async function isReplay(
  { db, orgId, caller }: CallerWrite,
  id: string,
): Promise<boolean> {
  const earlier = await db
    .selectFrom('ideas')
    .select('authorId')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier && earlier.authorId !== caller.id) throw refusal('id_taken.idea');
  return earlier !== undefined;
}

/** Returns the draft's id. Sending the same id again changes nothing. */
export function createDraft(
  scope: CallerScope,
  { id = crypto.randomUUID(), teamId, ...fields }: NewIdeaBody,
): Promise<string> {
  return transact(scope, async (tx) => {
    if (await isReplay(tx, id)) return id;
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
    // Without one, the same request was sent twice at once.
    if (draft) announce(tx, draft, 'idea');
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
export function submitDraft(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    const draft = await lockIdea(tx, id);
    if (draft.authorId !== tx.caller.id) throw refusal('forbidden.submit');
    if (draft.step !== 'draft') return;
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

export function discardDraft(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    const draft = await lockIdeaHead(tx, id);
    if (draft.step !== 'draft') throw refusal('submitted.discard');
    await deleteFilesOfIdea(tx, id);
    await deleteIdea(tx, id);
    announce(tx, draft, 'deleted');
  });
}
