import { randomUUID } from 'node:crypto';
import {
  isOnIdea,
  MAX_TASKS_ON_IDEA,
  type NewTaskBody,
  type Task,
  type TaskChangeBody,
} from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import {
  transact,
  type CallerScope,
  type CallerWrite,
} from '../../platform/scope.ts';
import { activityTime, announce, recordActivity } from '../idea/activity.ts';
import {
  lockIdeaHead,
  refuseIfArchived,
  type IdeaHead,
} from '../idea/queries.ts';
import { notify } from '../inbox/notify.ts';
import { lookUpPeople } from '../directory/people.ts';
import { requirePeople } from '../directory/requirePeople.ts';
import {
  findTask,
  presentTask,
  TASK_COLUMNS,
  type TaskRow,
} from './queries.ts';

function authorise({ caller }: CallerWrite, idea: IdeaHead): void {
  if (!isOnIdea(caller.id, idea)) throw refusal('forbidden.changeTasks');
  refuseIfArchived(idea);
}

async function lockTask(
  tx: CallerWrite,
  id: string,
): Promise<{ idea: IdeaHead; task: TaskRow }> {
  const unlocked = await findTask(tx, id);
  if (!unlocked) throw refusal('not_found.task');
  const idea = await lockIdeaHead(tx, unlocked.ideaId);
  const task = await findTask(tx, id);
  if (!task) throw refusal('not_found.task');
  authorise(tx, idea);
  return { idea, task };
}

/** Checks the person who is given a task, and tells them. */
async function assign(
  tx: CallerWrite,
  idea: IdeaHead,
  { assigneeId, text, done }: Pick<TaskRow, 'assigneeId' | 'text' | 'done'>,
): Promise<void> {
  if (assigneeId === null) return;
  await requirePeople(tx, [assigneeId]);
  const people = await lookUpPeople(tx, [assigneeId]);
  if (!people.isActive(assigneeId) || !isOnIdea(assigneeId, idea))
    throw refusal('assignee_not_on_idea');
  if (done || idea.step === 'draft') return;
  await notify(tx, {
    kind: 'task_assigned',
    recipientIds: [assigneeId],
    actorId: tx.caller.id,
    ideaId: idea.id,
    title: idea.title,
    detail: text,
  });
}

export function addTask(
  scope: CallerScope,
  ideaId: string,
  { id = randomUUID(), text, assigneeId = null, dueDate = null }: NewTaskBody,
): Promise<Task> {
  return transact(scope, async (tx) => {
    const { db, orgId } = tx;
    const idea = await lockIdeaHead(tx, ideaId);
    const tasks = await db
      .selectFrom('tasks')
      .select(TASK_COLUMNS)
      .where('orgId', '=', orgId)
      .where('ideaId', '=', ideaId)
      .execute();
    const earlier = tasks.find((task) => task.id === id);
    if (earlier) return presentTask(tx, earlier);
    authorise(tx, idea);
    if (tasks.length >= MAX_TASKS_ON_IDEA)
      throw refusal('too_many_tasks', { limit: MAX_TASKS_ON_IDEA });

    const task = {
      id,
      ideaId,
      text,
      assigneeId,
      dueDate,
      done: false,
      createdAt: activityTime(tx, idea),
    };
    await assign(tx, idea, task);
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('tasks')
      .values({ ...task, orgId })
      .onConflict((clash) => clash.doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw refusal('id_taken.task');
    await recordActivity(tx, idea, 'tasks');
    return presentTask(tx, task);
  });
}

export function changeTask(
  scope: CallerScope,
  id: string,
  change: TaskChangeBody,
): Promise<Task> {
  return transact(scope, async (tx) => {
    const { idea, task: before } = await lockTask(tx, id);
    const task = { ...before, ...change };
    if (task.assigneeId !== before.assigneeId) await assign(tx, idea, task);
    // Whoever finished it may have left the idea since.
    else if (!task.done && task.assigneeId && !isOnIdea(task.assigneeId, idea))
      task.assigneeId = null;
    await tx.db
      .updateTable('tasks')
      .set(task)
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await recordActivity(tx, idea, 'tasks');
    return presentTask(tx, task);
  });
}

export function deleteTask(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    const { idea } = await lockTask(tx, id);
    await tx.db
      .deleteFrom('tasks')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    announce(tx, idea, 'tasks');
  });
}
