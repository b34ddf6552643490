import { isOnIdea, MAX_PEOPLE_ON_IDEA } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { abilitiesOf, requireOnIdea } from '../idea/authorise.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { unassignTasks } from '../tasks/waiting.ts';
import { dropJoinRequest, handRequestsToAdmins } from './joinRequests.ts';
import { findColleague, lockOpenIdea } from './people.ts';
import { revised, saveIdea } from './saveIdea.ts';

/** Also accepts that person's request to join. Adding someone twice changes nothing. */
export function addCollaborator(
  scope: CallerScope,
  id: string,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockOpenIdea(tx, id);
    const colleague = await findColleague(tx, userId);
    const can = await abilitiesOf(tx, idea);
    if (!can.answerRequests) requireOnIdea(tx, idea, 'addPeople');
    if (isOnIdea(userId, idea)) return;
    if (!can.invite) throw refusal('full.idea', { limit: MAX_PEOPLE_ON_IDEA });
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
    const changed = revised(tx, idea, {
      collaboratorIds: idea.collaboratorIds.filter((other) => other !== userId),
    });
    await saveIdea(tx, idea, changed);
    await unassignTasks(tx, idea, userId);
    await addToTimeline(
      tx,
      idea,
      isLeaving ? { kind: 'left' } : { kind: 'removed', subjectId: userId },
    );
    await tell(tx, idea, 'removed', [userId]);
    if (isLeaving) await handRequestsToAdmins(tx, changed);
  });
}
