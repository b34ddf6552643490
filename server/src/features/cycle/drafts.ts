import { peopleOn, unmetRules, type NewIdeaBody } from '@frontline/core';
import { refusal, refuseUnmet } from '../../platform/http/errors.ts';
import {
  transact,
  type CallerScope,
  type CallerWrite,
} from '../../platform/scope.ts';
import { deleteFilesOfIdea } from '../media/queries.ts';
import { announce, recordActivity } from '../idea/activity.ts';
import { abilitiesOf } from '../idea/authorise.ts';
import {
  findIdea,
  lockIdea,
  lockIdeaHead,
  type IdeaRow,
} from '../idea/queries.ts';
import { revised, saveIdea } from './saveIdea.ts';
import { resolveTeams } from '../directory/teams.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';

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
    const { db, orgId, caller } = tx;
    const [team] = await resolveTeams(tx, teamId ? [teamId] : caller.teamIds);
    if (!team) throw refusal('not_found.team');
    if (
      fields.sourceIdeaId &&
      !(await abilitiesOf(tx, await findIdea(tx, fields.sourceIdeaId))).copy
    ) {
      throw refusal('not_verified');
    }
    const now = tx.now.toISOString();
    const draft = await db
      .insertInto('ideas')
      .values({
        ...fields,
        orgId,
        id,
        teamId: team.id,
        step: 'draft',
        authorId: caller.id,
        lastActorId: caller.id,
        createdAt: now,
        updatedAt: now,
        stepChangedAt: now,
        lastActivityAt: now,
      })
      // The same request, sent twice at once.
      .onConflict((clash) => clash.doNothing())
      .returningAll()
      .executeTakeFirst();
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
    await tx.db
      .deleteFrom('ideas')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    announce(tx, draft, 'deleted');
  });
}
