import {
  CONFIRMS_NEEDED,
  countConfirms,
  CYCLE_STEPS,
  daysSince,
  isUnanswered,
  peopleOn,
  type BoardCard,
} from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { viewerOf, type Viewer } from '../idea/conditions.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { findNextTasks } from '../tasks/queries.ts';
import {
  CARD_COLUMNS,
  cardExtras,
  toCard,
  type CardRow,
} from '../views/cards.ts';

const BOARD_COLUMNS = [
  'submittedAt',
  'answeredAt',
  'stepChangedAt',
  'completedAt',
  'awaitingVotes',
  'confirmerIds',
  'paidUserIds',
] as const;

type BoardRow = CardRow & Pick<IdeaRow, (typeof BOARD_COLUMNS)[number]>;

export type Sql = RawBuilder<unknown>;
export type TeamParams = Params<{ orgId: string; teamId: string }>;

/** Spelled out, as the board's indexes are, so that a prepared query can use them. */
export const UNDER_WAY: Sql = sql`step in (${sql.join(CYCLE_STEPS.map((step) => sql.lit(step)))})`;

/** The order of a column. */
export const STUCK_FIRST: Sql = sql`"openConcernCount" = 0, "updatedAt", id`;

/** A short scan of one index, however many ideas the team has. */
export function firstOfTeam(
  { orgId, teamId }: TeamParams,
  condition: Sql,
  order: Sql,
  limit: number,
): Sql {
  return sql`(
    select * from ideas where "orgId" = ${orgId} and "teamId" = ${teamId} and ${condition}
    order by ${order} limit ${sql.lit(limit)})`;
}

const COLUMNS = sql.join(
  [...new Set([...CARD_COLUMNS, ...BOARD_COLUMNS])].map((name) =>
    sql.ref(name),
  ),
);

/** Prepares several lists of cards as one query, given a query for each one's rows of `ideas` in order. */
export function prepareCardLists<Values extends object, List extends string>(
  sources: (params: Params<Viewer> & Params<Values>) => Record<List, Sql>,
): (
  scope: CallerScope,
  values: Values,
) => Promise<(list: List) => BoardCard[]> {
  const select = prepare((_db, both: Params<Viewer & Values>) => {
    const params = both as Params<Viewer> & Params<Values>;
    const lists = Object.entries<Sql>(sources(params)).map(
      ([list, rows]) =>
        sql`select ${sql.lit(list)} as list, row_number() over () as place, * from ${rows} found`,
    );
    return sql<BoardRow & { list: List }>`
      select list, ${COLUMNS}, ${cardExtras(params)}
      from (${sql.join(lists, sql` union all `)}) ideas order by place`;
  });

  return async (scope, values) => {
    const rows = await select(scope.db, { ...viewerOf(scope), ...values });
    const directory = await lookUpPeople(scope, rows.flatMap(peopleOn));
    const nextTasks = await findNextTasks(
      scope,
      rows.map(({ id }) => id),
    );

    function toBoardCard(row: BoardRow): BoardCard {
      const { unread, needsMyVote, supportedByMe, ...card } = toCard(
        scope,
        row,
        directory,
      );
      return {
        ...card,
        completedAt: row.completedAt,
        daysInStep: daysSince(row.stepChangedAt, scope.now),
        unanswered: isUnanswered(row, scope.now),
        confirmsMissing: row.awaitingVotes
          ? CONFIRMS_NEEDED - countConfirms(row)
          : 0,
        nextTask: nextTasks.get(row.id) ?? null,
      };
    }
    return (list) => rows.filter((row) => row.list === list).map(toBoardCard);
  };
}
