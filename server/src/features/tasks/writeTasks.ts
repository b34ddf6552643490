import {
  isOnIdea,
  MAX_TASKS_ON_IDEA,
  type NewTaskBody,
  type Task,
  type TaskChangeBody,
} from '@frontline/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { checkedChange } from '../../platform/http/conflicts.ts';
import { refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
  type Write,
} from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { requirePeople } from '../directory/requirePeople.ts';
import { activityTime, announce, recordActivity } from '../idea/activity.ts';
import { lockIdeaHead } from '../idea/lock.ts';
import { type IdeaHead, refuseIfArchived } from '../idea/queries.ts';
import { refuseIfRemovedId, removeForGood } from '../idea/removals.ts';
import { tell } from '../idea/tell.ts';
import {
  findTask,
  presentTask,
  TASK_COLUMNS,
  type TaskRow,
} from './queries.ts';
import { lockKey } from '../../platform/lockKey.ts';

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
  if (!done)
    await tell(tx, idea, 'task_assigned', [assigneeId], { detail: text });
}

export function addTask(
  scope: CallerScope,
  ideaId: string,
  { id = randomUUID(), text, assigneeId = null, dueDate = null }: NewTaskBody,
): Promise<Task> {
  return transact(scope, async (tx) => {
    const { db, orgId } = tx;
    await lockKey(tx, id);
    const idea = await lockIdeaHead(tx, ideaId);
    const tasks = await db
      .selectFrom('tasks')
      .select(TASK_COLUMNS)
      .where('orgId', '=', orgId)
      .where('ideaId', '=', ideaId)
      .execute();
    const earlier = tasks.find((task) => task.id === id);
    if (earlier) return presentTask(tx, earlier);
    await refuseIfRemovedId(tx, id);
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
    const task = { ...before, ...checkedChange(before, change) };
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

export async function deleteTask(
  scope: CallerScope,
  id: string,
): Promise<void> {
  const wasThere = await removeForGood(scope, id, findTask, async (tx) => {
    const { idea } = await lockTask(tx, id);
    await tx.db
      .deleteFrom('tasks')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    announce(tx, idea, 'tasks');
  });
  if (!wasThere) throw refusal('not_found.task');
}

/** Frees the open tasks of someone who leaves the locked idea. What they finished stays theirs. */
export async function unassignTasks(
  tx: Write,
  idea: IdeaHead,
  userId: string,
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('tasks')
    .set({ assigneeId: null })
    .where('orgId', '=', tx.orgId)
    .where('ideaId', '=', idea.id)
    .where('assigneeId', '=', userId)
    .where(sql<boolean>`not done`)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) announce(tx, idea, 'tasks');
}
