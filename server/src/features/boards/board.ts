import {
  canLeadHuddle,
  canManageWalls,
  CYCLE_STEPS,
  DAY_MS,
  type Board,
  type BoardCard,
  type BoardStep,
  type CycleStep,
  type Page,
  type Step,
} from '@frontline/core';
import { sql } from 'kysely';
import * as z from 'zod';
import {
  PAGE_SIZE,
  readCursor,
  readTimeCursor,
  timeKeySchema,
  toPage,
  type TimeKey,
} from '../../platform/database/paging.ts';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { listTasksAskedOf } from '../tasks/queries.ts';
import {
  firstOfTeam,
  prepareCardLists,
  STUCK_FIRST,
  UNDER_WAY,
  type Sql,
} from './boardCards.ts';
import { requireTeam } from './team.ts';

const CARDS_OF_COLUMN = 10;
const WINS_SHOWN = 6;
const NEWEST_SHOWN = 3;
const NEW_FOR_DAYS = 7;

const LATEST_WIN_FIRST = sql`"completedAt" desc, id desc`;

type OfTeam = { teamId: string };

const columnKeySchema = z.tuple([z.boolean(), timeKeySchema]);
const BEFORE_COLUMN: z.infer<typeof columnKeySchema> = [
  false,
  ['-infinity', '00000000-0000-0000-0000-000000000000'],
];
const columnKey = (card: BoardCard) => [
  !card.hasConcern,
  [card.updatedAt, card.id],
];
const winKey = (card: BoardCard) => [card.completedAt, card.id];

const selectCounts = prepare(
  (db, params: Params<{ orgId: string; teamId: string }>) =>
    db
      .selectFrom('step_counts')
      .select(['step', 'count'])
      .where('orgId', '=', params.orgId)
      .where('teamId', '=', params.teamId),
);

const findFirstPages = prepareCardLists<
  OfTeam & { newSince: string },
  BoardStep | 'newest'
>((params) => ({
  ...(Object.fromEntries(
    CYCLE_STEPS.map((step) => [
      step,
      firstOfTeam(
        params,
        sql`step = ${sql.lit(step)}`,
        STUCK_FIRST,
        CARDS_OF_COLUMN + 1,
      ),
    ]),
  ) as Record<CycleStep, Sql>),
  done: firstOfTeam(
    params,
    sql`step = 'done'`,
    LATEST_WIN_FIRST,
    WINS_SHOWN + 1,
  ),
  newest: firstOfTeam(
    params,
    sql`${UNDER_WAY} and "submittedAt" > ${params.newSince}`,
    sql`"submittedAt" desc, id desc`,
    NEWEST_SHOWN,
  ),
}));

export async function getBoard(
  scope: CallerScope,
  teamId: string,
): Promise<Board> {
  const { db, orgId, caller, now } = scope;
  const team = await requireTeam(scope, teamId);
  const newSince = new Date(+now - NEW_FOR_DAYS * DAY_MS).toISOString();
  const cardsOf = await findFirstPages(scope, { teamId, newSince });
  const counts = await selectCounts(db, { orgId, teamId });
  const countOf = (step: Step) =>
    counts.find((total) => total.step === step)?.count ?? 0;
  const { tasks, hasMoreTasks } = await listTasksAskedOf(scope, teamId);
  return {
    team,
    columns: CYCLE_STEPS.map((step) => ({
      step,
      count: countOf(step),
      ...toPage(cardsOf(step), columnKey, CARDS_OF_COLUMN),
    })),
    wins: {
      count: countOf('done'),
      ...toPage(cardsOf('done'), winKey, WINS_SHOWN),
    },
    requests: { items: tasks, hasMore: hasMoreTasks },
    newest: cardsOf('newest'),
    can: {
      leadHuddle: canLeadHuddle(caller, teamId),
      manageWalls: canManageWalls(caller),
    },
  };
}

const findColumnPage = prepareCardLists<
  OfTeam & TimeKey & { step: CycleStep; isSafe: boolean },
  'page'
>((params) => ({
  page: firstOfTeam(
    params,
    sql`${UNDER_WAY} and step = ${params.step} and (${STUCK_FIRST}) > (${params.isSafe}, ${params.time}, ${params.id})`,
    STUCK_FIRST,
    PAGE_SIZE + 1,
  ),
}));

const findWinsPage = prepareCardLists<OfTeam & TimeKey, 'page'>((params) => ({
  page: firstOfTeam(
    params,
    sql`step = 'done' and ("completedAt", id) < (${params.time}, ${params.id})`,
    LATEST_WIN_FIRST,
    PAGE_SIZE + 1,
  ),
}));

export async function listBoardCards(
  scope: CallerScope,
  teamId: string,
  { step, cursor }: { step: BoardStep; cursor?: string },
): Promise<Page<BoardCard>> {
  await requireTeam(scope, teamId);
  if (step === 'done') {
    const key = readTimeCursor(cursor);
    const cardsOf = await findWinsPage(scope, { teamId, ...key });
    return toPage(cardsOf('page'), winKey);
  }
  const [isSafe, [time, id]] =
    readCursor(cursor, columnKeySchema) ?? BEFORE_COLUMN;
  const values = { teamId, step, isSafe, time, id };
  return toPage((await findColumnPage(scope, values))('page'), columnKey);
}
