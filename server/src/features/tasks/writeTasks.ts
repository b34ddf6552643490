import {
  abilitiesOnTask,
  isAskedOf,
  isOnIdea,
  MAX_TASKS_ON_IDEA,
  mayGiveTask,
  type NewTaskBody,
  type Task,
  type TaskChangeBody,
} from '@frontline/core';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { checkedChange } from '../../platform/http/conflicts.ts';
import { refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { activityTime } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaHead, refuseIfArchived } from '../idea/queries.ts';
import { refuseIfRemovedId, removeForGood } from '../idea/removals.ts';
import { tell } from '../idea/tell.ts';
import { handTo, type Holder, listHolderIds, UNTAKEN } from './holders.ts';
import {
  lockTask,
  recordTaskChange,
  saveTask,
  tellOfTask,
} from './lockTask.ts';
import { findTask, getTask, listTaskRows, type TaskRow } from './queries.ts';

async function tellHolders(
  tx: CallerWrite,
  idea: IdeaHead,
  task: Holder & { text: string },
): Promise<void> {
  await tell(tx, idea, 'task_assigned', await listHolderIds(tx, task), {
    detail: task.text,
  });
}

/** Whoever had an open task must not go on with it. Those who have it now hear that instead. */
async function tellFormerHolders(
  tx: CallerWrite,
  idea: IdeaHead,
  former: TaskRow,
  holder: Holder = { assigneeId: null, teamId: null },
): Promise<void> {
  if (former.done) return;
  const keptIds = await listHolderIds(tx, holder);
  const formerIds = (await listHolderIds(tx, former)).filter(
    (id) => !keptIds.includes(id),
  );
  await tell(tx, idea, 'task_withdrawn', formerIds, { detail: former.text });
}

export function addTask(
  scope: CallerScope,
  ideaId: string,
  body: NewTaskBody,
): Promise<Task> {
  const { id = randomUUID(), text, dueDate = null } = body;
  const { assigneeId = null, teamId = null } = body;
  return transact(scope, async (tx) => {
    await lockKey(tx, id);
    const idea = await lockIdea(tx, ideaId);
    const tasks = await listTaskRows(tx, ideaId);
    if (tasks.some((task) => task.id === id)) return getTask(tx, idea, id);
    await refuseIfRemovedId(tx, id);
    refuseIfArchived(idea);
    if (!mayGiveTask(tx.caller, idea)) throw refusal('forbidden.giveTask');
    if (tasks.length >= MAX_TASKS_ON_IDEA)
      throw refusal('too_many_tasks', { limit: MAX_TASKS_ON_IDEA });

    const task = {
      ...(await handTo(tx, idea, { assigneeId, teamId })),
      orgId: tx.orgId,
      id,
      ideaId,
      text,
      dueDate,
      createdAt: activityTime(tx, idea),
    };
    const { numInsertedOrUpdatedRows } = await tx.db
      .insertInto('tasks')
      .values(task)
      .onConflict((clash) => clash.doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw refusal('id_taken.task');
    await recordTaskChange(tx, idea);
    await tellHolders(tx, idea, task);
    return getTask(tx, idea, id);
  });
}

/** Who has the task after this change, if that is someone else. */
function newHolder(before: Holder, sent: Partial<Holder>): Holder | undefined {
  const { assigneeId = before.assigneeId, teamId = before.teamId } = sent;
  const isNewPerson = assigneeId !== before.assigneeId;
  const isNewTeam = teamId !== before.teamId;
  if (!isNewPerson && !isNewTeam) return undefined;
  return {
    assigneeId: isNewPerson || teamId === null ? assigneeId : null,
    teamId: isNewTeam || assigneeId === null ? teamId : null,
  };
}

/** Whoever finished a task may have left the idea, or the company, since. */
async function hasLostAssignee(
  tx: CallerWrite,
  idea: IdeaHead,
  { assigneeId, askedAsOutsider }: TaskRow,
): Promise<boolean> {
  if (assigneeId === null) return false;
  if (!askedAsOutsider && !isOnIdea(assigneeId, idea)) return true;
  return !(await lookUpPeople(tx, [assigneeId])).isActive(assigneeId);
}

/** Whoever was asked may send only `done`. */
export function changeTask(
  scope: CallerScope,
  id: string,
  body: TaskChangeBody,
): Promise<Task> {
  return transact(scope, async (tx) => {
    const { idea, task: before } = await lockTask(tx, id);
    refuseIfArchived(idea);
    const can = abilitiesOnTask(tx.caller, idea, before);
    const { expected, done, ...fields } = body;
    if (!(Object.keys(fields).length > 0 ? can.edit : can.finish))
      throw refusal('forbidden.changeTasks');

    const change = checkedChange(before, body);
    const holder = newHolder(before, change);
    const task: TaskRow = {
      ...before,
      ...change,
      ...(holder && (await handTo(tx, idea, holder))),
    };
    if (isDeepStrictEqual(task, before)) return getTask(tx, idea, id);
    const isFinished = task.done && !before.done;
    const isReopened = before.done && !task.done;
    if (isReopened && (await hasLostAssignee(tx, idea, task)))
      Object.assign(task, UNTAKEN);
    if (isFinished && task.assigneeId === null && isAskedOf(tx.caller, task))
      Object.assign(task, {
        assigneeId: tx.caller.id,
        askedAsOutsider: !isOnIdea(tx.caller.id, idea),
      });

    await saveTask(tx, idea, task);
    if (isFinished) await tellOfTask(tx, idea, 'task_done', task);
    if (holder) await tellFormerHolders(tx, idea, before, holder);
    if (isReopened || (holder && !task.done)) await tellHolders(tx, idea, task);
    return getTask(tx, idea, id);
  });
}

export async function deleteTask(
  scope: CallerScope,
  id: string,
): Promise<void> {
  const wasThere = await removeForGood(scope, id, findTask, async (tx) => {
    const { idea, task } = await lockTask(tx, id);
    refuseIfArchived(idea);
    if (!abilitiesOnTask(tx.caller, idea, task).edit)
      throw refusal('forbidden.changeTasks');
    await tx.db
      .deleteFrom('tasks')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await recordTaskChange(tx, idea);
    await tellFormerHolders(tx, idea, task);
  });
  if (!wasThere) throw refusal('not_found.task');
}
