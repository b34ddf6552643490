import { peopleOn, type IdeaCard } from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { viewerOf, visibleTo, type Viewer } from '../idea/conditions.ts';
import { CARD_COLUMNS, cardExtras, toCard, type CardRow } from './cards.ts';

// Inside JSON, a time would have PostgreSQL's spelling instead of the API's.
const STORED_COLUMNS = sql.join(
  CARD_COLUMNS.map((column) =>
    column.endsWith('At')
      ? sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${sql.ref(column)}`
      : sql.ref(column),
  ),
);

/** Prepares a list of cards, given a query for rows of `ideas` in order. */
export function prepareCardList<Values extends object>(
  source: (params: Params<Viewer> & Params<Values>) => RawBuilder<unknown>,
): (scope: CallerScope, values: Values) => Promise<IdeaCard[]> {
  // One JSON value, which Node reads faster than the driver reads hundreds of fields.
  const select = prepare((_db, both: Params<Viewer & Values>) => {
    const params = both as Params<Viewer> & Params<Values>;
    return sql<{ rows: CardRow[] | null }>`
      select json_agg(card) as rows
      from (select ${STORED_COLUMNS}, ${cardExtras(params)} from (${source(params)}) ideas) card`;
  });

  return async (scope, values) => {
    const [result] = await select(scope.db, { ...viewerOf(scope), ...values });
    const rows = result?.rows ?? [];
    const directory = await lookUpPeople(scope, rows.flatMap(peopleOn));
    return rows.map((row) => toCard(scope, row, directory));
  };
}

const listByIds = prepareCardList<{ ids: string[] }>(
  (params) => sql`
    select * from ideas where "orgId" = ${params.orgId} and id = any(${params.ids}) and ${visibleTo(params)}
    order by array_position(${params.ids}, id)`,
);

/** In the order given, leaving out those that the caller may not see. */
export function findCards(
  scope: CallerScope,
  ids: string[],
): Promise<IdeaCard[]> {
  return listByIds(scope, { ids });
}
