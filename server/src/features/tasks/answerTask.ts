import {
  type DeclineTaskBody,
  isAskedOf,
  isOnIdea,
  type TakeTaskBody,
  type Task,
} from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { type IdeaHead, refuseIfArchived } from '../idea/queries.ts';
import { UNTAKEN } from './holders.ts';
import { lockTask, saveTask, tellOfTask } from './lockTask.ts';
import { getTask, type TaskRow } from './queries.ts';

async function requireAsked(
  tx: CallerWrite,
  idea: IdeaHead,
  task: TaskRow,
): Promise<void> {
  if (!isAskedOf(tx.caller, task)) throw refusal('forbidden.answerTask');
  refuseIfArchived(idea);
  if (task.done) throw refusal('task_done');
  const { assigneeId } = task;
  if (assigneeId === null || assigneeId === tx.caller.id) return;
  const people = await lookUpPeople(tx, [assigneeId]);
  throw refusal('edit_conflict.taskTaken', {
    name: people.person(assigneeId).displayName,
  });
}

/** Of a team, the first to take a task has it. Taking it again changes only the promise. */
export function takeTask(
  scope: CallerScope,
  id: string,
  body: TakeTaskBody,
): Promise<Task> {
  return transact(scope, async (tx) => {
    const { idea, task } = await lockTask(tx, id);
    await requireAsked(tx, idea, task);
    const { promisedDate = task.promisedDate } = body;
    if (!task.taken || promisedDate !== task.promisedDate) {
      await saveTask(tx, idea, {
        ...task,
        assigneeId: tx.caller.id,
        askedAsOutsider: !isOnIdea(tx.caller.id, idea),
        taken: true,
        promisedDate,
        remindedAt: promisedDate ? null : task.remindedAt,
      });
      await tellOfTask(tx, idea, 'task_taken', task);
    }
    return getTask(tx, idea, id);
  });
}

/** The task goes back to the idea's people, as nobody's. A member of a team declines for all of it. */
export function declineTask(
  scope: CallerScope,
  id: string,
  { reason = null }: DeclineTaskBody,
): Promise<Task> {
  return transact(scope, async (tx) => {
    const { idea, task } = await lockTask(tx, id);
    if (task.declinedById !== tx.caller.id) {
      await requireAsked(tx, idea, task);
      await saveTask(tx, idea, {
        ...task,
        ...UNTAKEN,
        teamId: null,
        declinedById: tx.caller.id,
        declineReason: reason,
      });
      await tellOfTask(tx, idea, 'task_declined', task);
    }
    return getTask(tx, idea, id);
  });
}
