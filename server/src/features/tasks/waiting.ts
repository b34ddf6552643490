import {
  dayOfTask,
  isCycleStep,
  isHeldOutside,
  openTasksInOrder,
} from '@frontline/core';
import { sql } from 'kysely';
import type { Scope, Write } from '../../platform/scope.ts';
import { announce } from '../idea/activity.ts';
import { lockIdeaForJob } from '../idea/lock.ts';
import type { IdeaHead, IdeaRow } from '../idea/queries.ts';
import { updateIdea } from '../idea/row.ts';
import { UNTAKEN } from './holders.ts';
import { listTaskRows, type TaskRow } from './queries.ts';

type WaitingColumns = Pick<
  IdeaRow,
  'waitingOnTeamId' | 'waitingOnUserId' | 'nextTaskDay'
>;

function awaitedAmong(open: TaskRow[], idea: IdeaHead): TaskRow[] {
  return isCycleStep(idea.step)
    ? open.filter((task) => isHeldOutside(task, idea))
    : [];
}

/** The open tasks that others hold for an idea that is under way, soonest first. */
export async function listAwaitedTasks(
  scope: Scope,
  idea: IdeaHead,
): Promise<TaskRow[]> {
  return awaitedAmong(
    openTasksInOrder(await listTaskRows(scope, idea.id)),
    idea,
  );
}

/** Store these whenever an idea's tasks, step or people change. */
export async function findWaitingColumns(
  scope: Scope,
  idea: IdeaHead,
): Promise<WaitingColumns> {
  const open = openTasksInOrder(await listTaskRows(scope, idea.id));
  const [next] = awaitedAmong(open, idea);
  return {
    nextTaskDay: open[0] ? dayOfTask(open[0]) : null,
    waitingOnTeamId: next?.teamId ?? null,
    waitingOnUserId: next && !next.teamId ? next.assigneeId : null,
  };
}

function openTasksOf(userId: string) {
  return sql<boolean>`"assigneeId" = ${userId} and not done`;
}

/**
 * Frees the open tasks of someone who leaves the locked idea. What they took for a team goes back
 * to it, and what they finished stays theirs.
 */
export async function unassignTasks(
  tx: Write,
  { id: ideaId }: Pick<IdeaHead, 'id'>,
  userId: string,
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('tasks')
    .set(UNTAKEN)
    .where('orgId', '=', tx.orgId)
    .where('ideaId', '=', ideaId)
    .where(openTasksOf(userId))
    .executeTakeFirstOrThrow();
  const idea = numUpdatedRows > 0 && (await lockIdeaForJob(tx, ideaId));
  if (!idea) return;
  await updateIdea(tx, ideaId, await findWaitingColumns(tx, idea));
  announce(tx, idea, 'tasks');
  announce(tx, idea, 'idea');
}

/** Frees every open task of someone who can no longer sign in. Hold the organization's lock alone. */
export async function unassignAllTasks(
  tx: Write,
  userId: string,
): Promise<void> {
  const ideas = await tx.db
    .selectFrom('tasks')
    .select('ideaId as id')
    .distinct()
    .where('orgId', '=', tx.orgId)
    .where(openTasksOf(userId))
    .execute();
  for (const idea of ideas) await unassignTasks(tx, idea, userId);
}
