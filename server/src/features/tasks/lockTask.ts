import { peopleOn, type InboxKind } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerWrite } from '../../platform/scope.ts';
import { announce, recordActivity } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { findTask, type TaskRow } from './queries.ts';
import { findWaitingColumns } from './waiting.ts';

/** Locks the task's idea, then reads the task as it stands under that lock. */
export async function lockTask(
  tx: CallerWrite,
  id: string,
): Promise<{ idea: IdeaRow; task: TaskRow }> {
  const unlocked = await findTask(tx, id);
  if (!unlocked) throw refusal('not_found.task');
  const idea = await lockIdea(tx, unlocked.ideaId);
  const task = await findTask(tx, id);
  if (!task) throw refusal('not_found.task');
  return { idea, task };
}

/** Follows every write to the locked idea's tasks. */
export async function recordTaskChange(
  tx: CallerWrite,
  idea: IdeaRow,
): Promise<void> {
  const waiting = await findWaitingColumns(tx, idea);
  await recordActivity(tx, idea, 'tasks', waiting);
  if (
    waiting.waitingOnTeamId !== idea.waitingOnTeamId ||
    waiting.waitingOnUserId !== idea.waitingOnUserId
  )
    announce(tx, idea, 'idea');
}

export async function saveTask(
  tx: CallerWrite,
  idea: IdeaRow,
  { orgId, id, ...columns }: TaskRow,
): Promise<void> {
  await tx.db
    .updateTable('tasks')
    .set(columns)
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
  await recordTaskChange(tx, idea);
}

/** Whoever asked and whoever has it hear what became of a task. So do the idea's people, unless it was one of their own who acted. */
export function tellOfTask(
  tx: CallerWrite,
  idea: IdeaRow,
  kind: InboxKind,
  { askedById, assigneeId, text }: TaskRow,
): Promise<void> {
  const people = peopleOn(idea);
  const recipientIds = people.includes(tx.caller.id) ? [] : people;
  for (const id of [askedById, assigneeId]) if (id) recipientIds.push(id);
  return tell(tx, idea, kind, recipientIds, { detail: text });
}
