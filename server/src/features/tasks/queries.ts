import type { DueTask, Page, Task } from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { type Directory, lookUpPeople } from '../directory/people.ts';
import { findIdeaHead } from '../idea/queries.ts';

const DUE_TASKS_SHOWN = 5;

export const TASK_COLUMNS = [
  'id',
  'ideaId',
  'text',
  'assigneeId',
  'dueDate',
  'done',
  'createdAt',
] as const;
export type TaskRow = Omit<Task, 'assignee'>;

function toTask(row: TaskRow, people: Directory): Task {
  const { assigneeId } = row;
  return {
    ...row,
    assignee: assigneeId === null ? null : people.person(assigneeId),
  };
}

export async function presentTask(scope: Scope, row: TaskRow): Promise<Task> {
  return toTask(row, await lookUpPeople(scope, [row.assigneeId]));
}

const selectTasks = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('tasks')
      .select(TASK_COLUMNS)
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .orderBy('createdAt'),
);

export async function listTasks(
  scope: CallerScope,
  ideaId: string,
): Promise<Page<Task>> {
  await findIdeaHead(scope, ideaId);
  const rows = await selectTasks(scope.db, { orgId: scope.orgId, ideaId });
  const people = await lookUpPeople(
    scope,
    rows.map(({ assigneeId }) => assigneeId),
  );
  return { items: rows.map((row) => toTask(row, people)), nextCursor: null };
}

export function findTask(
  { db, orgId }: Scope,
  id: string,
): Promise<TaskRow | undefined> {
  return db
    .selectFrom('tasks')
    .select(TASK_COLUMNS)
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
}

const selectDueTasks = prepare(
  (db, params: Params<{ orgId: string; userId: string }>) =>
    db
      .selectFrom('tasks')
      .innerJoin('ideas', (join) =>
        join
          .onRef('ideas.orgId', '=', 'tasks.orgId')
          .onRef('ideas.id', '=', 'tasks.ideaId'),
      )
      .select(['tasks.id', 'ideaId', 'title as ideaTitle', 'text', 'dueDate'])
      .where('tasks.orgId', '=', params.orgId)
      .where('assigneeId', '=', params.userId)
      .where(sql<boolean>`not done and step not in ('draft', 'archived')`)
      .orderBy('dueDate')
      .orderBy('tasks.createdAt')
      .limit(sql.lit(DUE_TASKS_SHOWN)),
);

/** The caller's open tasks, soonest first and those without a date last. */
export function listDueTasks({
  db,
  orgId,
  caller,
}: CallerScope): Promise<DueTask[]> {
  return selectDueTasks(db, { orgId, userId: caller.id });
}
