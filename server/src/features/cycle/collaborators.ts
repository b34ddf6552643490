import {
  isCycleStep,
  isOnIdea,
  MAX_PEOPLE_ON_IDEA,
  mayAskToJoin,
  peopleOn,
} from '@frontline/core';
import { type HttpError, refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { announce } from '../idea/activity.ts';
import { abilitiesOf, requireOnIdea } from '../idea/authorise.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaRow, refuseIfArchived } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { unassignTasks } from '../tasks/writeTasks.ts';
import { revised, saveIdea } from './saveIdea.ts';

async function findColleague(
  { db, orgId }: CallerWrite,
  userId: string,
): Promise<{ displayName: string; active: boolean }> {
  return db
    .selectFrom('users')
    .select(['displayName', 'active'])
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => refusal('not_found.person'));
}

async function lockOpenIdea(tx: CallerWrite, id: string): Promise<IdeaRow> {
  const idea = await lockIdea(tx, id);
  refuseIfArchived(idea);
  if (!isCycleStep(idea.step) && idea.step !== 'draft')
    throw refusal('done.changePeople');
  return idea;
}

function full(): HttpError {
  return refusal('full.idea', { limit: MAX_PEOPLE_ON_IDEA });
}

async function dropJoinRequest(
  { db, orgId }: CallerWrite,
  ideaId: string,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom('join_requests')
    .where('orgId', '=', orgId)
    .where('ideaId', '=', ideaId)
    .where('userId', '=', userId)
    .execute();
}

/** Also accepts that person's request to join. Adding someone twice changes nothing. */
export function addCollaborator(
  scope: CallerScope,
  id: string,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockOpenIdea(tx, id);
    const colleague = await findColleague(tx, userId);
    if (!(await abilitiesOf(tx, idea)).invite) {
      requireOnIdea(tx, idea, 'addPeople');
      if (!isOnIdea(userId, idea)) throw full();
    }
    if (isOnIdea(userId, idea)) return;
    if (!colleague.active)
      throw refusal('deactivated.colleague', { name: colleague.displayName });
    await dropJoinRequest(tx, id, userId);
    await saveIdea(
      tx,
      idea,
      revised(tx, idea, { collaboratorIds: [...idea.collaboratorIds, userId] }),
    );
    await addToTimeline(tx, idea, { kind: 'joined', subjectId: userId });
    await tell(tx, idea, 'added', [userId]);
    if (!isOnIdea(tx.caller.id, idea))
      await recordAdminAction(tx, 'log.collaboratorAdded', {
        name: colleague.displayName,
        title: idea.title,
      });
  });
}

/** A collaborator leaves, or the author removes one. Points already paid stay. */
export function removeCollaborator(
  scope: CallerScope,
  id: string,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockOpenIdea(tx, id);
    await findColleague(tx, userId);
    const isLeaving = userId === tx.caller.id;
    if (!isLeaving && !(await abilitiesOf(tx, idea)).removePeople)
      throw refusal('forbidden.removeCollaborator');
    if (userId === idea.authorId) throw refusal('author.leave');
    if (!isOnIdea(userId, idea)) return;
    await saveIdea(
      tx,
      idea,
      revised(tx, idea, {
        collaboratorIds: idea.collaboratorIds.filter(
          (other) => other !== userId,
        ),
      }),
    );
    await unassignTasks(tx, idea, userId);
    await addToTimeline(
      tx,
      idea,
      isLeaving ? { kind: 'left' } : { kind: 'removed', subjectId: userId },
    );
  });
}

export function askToJoin(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockOpenIdea(tx, id);
    if (isOnIdea(tx.caller.id, idea)) return;
    if (!mayAskToJoin(tx.caller.id, idea)) throw full();
    const isNew = await tx.db
      .insertInto('join_requests')
      .values({
        orgId: tx.orgId,
        ideaId: id,
        userId: tx.caller.id,
        createdAt: tx.now.toISOString(),
      })
      .onConflict((clash) => clash.doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (!isNew) return;
    announce(tx, idea, 'idea');
    await tell(tx, idea, 'join_requested', peopleOn(idea));
  });
}

/** Withdraws one's own request to join, or declines another's. */
export function endJoinRequest(
  scope: CallerScope,
  id: string,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    await findColleague(tx, userId);
    if (userId !== tx.caller.id && !(await abilitiesOf(tx, idea)).invite)
      requireOnIdea(tx, idea, 'declineRequest');
    await dropJoinRequest(tx, id, userId);
    announce(tx, idea, 'idea');
  });
}
