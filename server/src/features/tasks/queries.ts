import {
  abilitiesOnTask,
  type DueTask,
  type Page,
  type Task,
  type TaskSummary,
} from '@frontline/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { type Directory, lookUpPeople } from '../directory/people.ts';
import { findIdeaHead, type IdeaHead } from '../idea/queries.ts';

export type TaskRow = Selectable<Tables['tasks']>;
type NamedRow = TaskRow & { teamName: string | null };
type DueRow = NamedRow & { ideaTitle: string };

const MAX_DUE_TASKS = 200;
const MAX_TASKS_ON_BOARD = 50;

const teamName = sql<string | null>`(
  select name from teams where "orgId" = tasks."orgId" and id = tasks."teamId")`.as(
  'teamName',
);

/** The order of `openTasksInOrder`. */
const SOONEST_FIRST = sql`coalesce("promisedDate", "dueDate"), tasks."createdAt", tasks.id`;

function toSummary(row: NamedRow, people: Directory): TaskSummary {
  return {
    id: row.id,
    ideaId: row.ideaId,
    text: row.text,
    assignee: row.assigneeId === null ? null : people.person(row.assigneeId),
    team:
      row.teamId && row.teamName
        ? { id: row.teamId, name: row.teamName }
        : null,
    taken: row.taken,
    dueDate: row.dueDate,
    promisedDate: row.promisedDate,
  };
}

function peopleIn(row: TaskRow): (string | null)[] {
  return [row.assigneeId, row.askedById, row.declinedById];
}

function toTask(
  { caller }: CallerScope,
  idea: IdeaHead,
  row: NamedRow,
  people: Directory,
): Task {
  return {
    ...toSummary(row, people),
    assigneeId: row.assigneeId,
    teamId: row.teamId,
    askedBy: row.askedById === null ? null : people.person(row.askedById),
    declined:
      row.declinedById === null
        ? null
        : { by: people.person(row.declinedById), reason: row.declineReason },
    done: row.done,
    createdAt: row.createdAt,
    can: abilitiesOnTask(caller, idea, row),
  };
}

export async function getTask(
  scope: CallerScope,
  idea: IdeaHead,
  id: string,
): Promise<Task> {
  const row = await scope.db
    .selectFrom('tasks')
    .selectAll()
    .select(teamName)
    .where('orgId', '=', scope.orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return toTask(scope, idea, row, await lookUpPeople(scope, peopleIn(row)));
}

const selectTasks = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('tasks')
      .selectAll()
      .select(teamName)
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .orderBy('createdAt'),
);

/** Oldest first. */
export function listTaskRows(
  { db, orgId }: Scope,
  ideaId: string,
): Promise<NamedRow[]> {
  return selectTasks(db, { orgId, ideaId });
}

export async function listTasks(
  scope: CallerScope,
  ideaId: string,
): Promise<Page<Task>> {
  const idea = await findIdeaHead(scope, ideaId);
  const rows = await listTaskRows(scope, ideaId);
  const people = await lookUpPeople(scope, rows.flatMap(peopleIn));
  return {
    items: rows.map((row) => toTask(scope, idea, row, people)),
    nextCursor: null,
  };
}

export function findTask(
  { db, orgId }: Scope,
  id: string,
): Promise<TaskRow | undefined> {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
}

function lookUpAssignees(scope: Scope, rows: TaskRow[]): Promise<Directory> {
  return lookUpPeople(
    scope,
    rows.map(({ assigneeId }) => assigneeId),
  );
}

const selectNextTasks = prepare(
  (db, params: Params<{ orgId: string; ideaIds: string[] }>) =>
    db
      .selectFrom('tasks')
      .distinctOn('ideaId')
      .selectAll()
      .select(teamName)
      .where('orgId', '=', params.orgId)
      .where(sql<boolean>`"ideaId" = any(${params.ideaIds}) and not done`)
      .orderBy('ideaId')
      .orderBy(SOONEST_FIRST),
);

/** The soonest open task of each of these ideas that has one, by the idea's id. */
export async function findNextTasks(
  scope: Scope,
  ideaIds: string[],
): Promise<Map<string, TaskSummary>> {
  const rows = await selectNextTasks(scope.db, { orgId: scope.orgId, ideaIds });
  const people = await lookUpAssignees(scope, rows);
  return new Map(rows.map((row) => [row.ideaId, toSummary(row, people)]));
}

/** Each of `holders` has an index, and no task meets both. */
function selectOpenTasks(
  db: Db,
  orgId: Params<{ orgId: string }>['orgId'],
  holders: [RawBuilder<boolean>, RawBuilder<boolean>],
) {
  const heldBy = (holder: RawBuilder<boolean>) =>
    db
      .selectFrom('tasks')
      .selectAll()
      .where('orgId', '=', orgId)
      .where(sql<boolean>`not done and ${holder}`);
  return db
    .selectFrom(heldBy(holders[0]).unionAll(heldBy(holders[1])).as('tasks'))
    .innerJoin('ideas', (join) =>
      join
        .onRef('ideas.orgId', '=', 'tasks.orgId')
        .onRef('ideas.id', '=', 'tasks.ideaId'),
    )
    .selectAll('tasks')
    .select([teamName, 'title as ideaTitle'])
    .where(sql<boolean>`step not in ('draft', 'archived')`)
    .orderBy(SOONEST_FIRST);
}

async function toDueTasks(scope: Scope, rows: DueRow[]): Promise<DueTask[]> {
  const people = await lookUpAssignees(scope, rows);
  return rows.map((row) => ({
    ...toSummary(row, people),
    ideaTitle: row.ideaTitle,
  }));
}

const selectDueTasks = prepare(
  (db, params: Params<{ orgId: string; userId: string; teamIds: string[] }>) =>
    selectOpenTasks(db, params.orgId, [
      sql`"assigneeId" = ${params.userId}`,
      sql`"teamId" = any(${params.teamIds}) and "assigneeId" is null`,
    ]).limit(sql.lit(MAX_DUE_TASKS + 1)),
);

/** The caller's open tasks and those that wait for one of their teams to take them, soonest first. */
export async function listDueTasks(
  scope: CallerScope,
): Promise<{ tasks: DueTask[]; hasMoreTasks: boolean }> {
  const { db, orgId, caller } = scope;
  const rows = await selectDueTasks(db, {
    orgId,
    userId: caller.id,
    teamIds: caller.teamIds,
  });
  return {
    tasks: await toDueTasks(scope, rows.slice(0, MAX_DUE_TASKS)),
    hasMoreTasks: rows.length > MAX_DUE_TASKS,
  };
}

const selectTasksOfTeam = prepare(
  (db, { orgId, teamId }: Params<{ orgId: string; teamId: string }>) =>
    selectOpenTasks(db, orgId, [
      sql`"teamId" = ${teamId}`,
      sql`"teamId" is null and "askedAsOutsider" and "assigneeId" = any(array(
        select "userId" from team_members where "orgId" = ${orgId} and "teamId" = ${teamId}))`,
    ])
      .where(
        sql<boolean>`(tasks."teamId" is not null or ideas."teamId" <> ${teamId})`,
      )
      .limit(sql.lit(MAX_TASKS_ON_BOARD + 1)),
);

/** The open tasks that are asked of a team, and those that other teams' ideas ask of its members, soonest first. */
export async function listTasksAskedOf(
  scope: Scope,
  teamId: string,
): Promise<{ tasks: DueTask[]; hasMoreTasks: boolean }> {
  const rows = await selectTasksOfTeam(scope.db, {
    orgId: scope.orgId,
    teamId,
  });
  return {
    tasks: await toDueTasks(scope, rows.slice(0, MAX_TASKS_ON_BOARD)),
    hasMoreTasks: rows.length > MAX_TASKS_ON_BOARD,
  };
}
