import { isStalled, peopleOn, type IdeaCard } from '@frontline/core';
import { sql, type RawBuilder } from 'kysely';
import { prepare } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import {
  CARD_COLUMNS,
  needsVoteOf,
  TEAM_NAME,
  toCard,
  unreadBy,
  viewerOf,
  visibleTo,
  type CardRow,
  type Marks,
  type Viewer,
} from './cards.ts';

/** The cards that a list last held, by version. Colleagues who read the same list share it. */
export interface Shelf {
  cards: Map<string, ShelvedCard>;
}

interface ShelvedCard {
  card: IdeaCard;
  /** The card under each mix of marks that someone has needed. Frozen, so that each is serialised once. */
  marked: IdeaCard[];
}

function withMarks(
  { card, marked }: ShelvedCard,
  marks: Marks & { stalled: boolean },
): IdeaCard {
  const mix =
    Number(marks.unread) +
    2 * Number(marks.needsMyVote) +
    4 * Number(marks.stalled);
  return (marked[mix] ??= Object.freeze({ ...card, ...marks }));
}

/** The row is left out where the shelf has that version. */
type Listed = [
  version: string,
  unread: boolean,
  needsMyVote: boolean,
  row: CardRow | null,
];

// PostgreSQL gives a row a new `xmin` whenever it is written.
const VERSION = sql`id || '/' || xmin`;

const ROW = sql`json_build_object('teamName', ${TEAM_NAME}, ${sql.join(
  CARD_COLUMNS.map((column) =>
    column.endsWith('At')
      ? sql`${sql.lit(column)}, to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : sql`${sql.lit(column)}, ${sql.ref(column)}`,
  ),
)})`;

/**
 * Prepares a list of cards, given a query for rows of `ideas` with their `xmin`, in order. The database
 * always decides what is listed and how it is marked; a shelf only spares rebuilding unchanged cards.
 */
export function prepareCardList<Params extends object>(
  source: (params: Viewer & Params) => RawBuilder<unknown>,
): (scope: CallerScope, params: Params, shelf?: Shelf) => Promise<IdeaCard[]> {
  // One JSON value, which Node reads faster than the driver reads hundreds of fields.
  const select = prepare(
    (_db, params: Viewer & Params & { shelved: string }) => sql<{
      listed: Listed[] | null;
    }>`
      select json_agg(json_build_array(${VERSION}, ${unreadBy(params)}, ${needsVoteOf(params)},
        case when strpos(${params.shelved}, ${VERSION} || ',') = 0 then ${ROW} end)) as listed
      from (${source(params)}) ideas`,
  );

  return async (scope, params, shelf = { cards: new Map() }) => {
    const shelved = shelf.cards;
    const [result] = await select(scope.db, {
      ...viewerOf(scope),
      ...params,
      shelved: `${[...shelved.keys()].join()},`,
    });
    const listed = result?.listed ?? [];
    const rows = listed.flatMap(([, , , row]) => row ?? []);
    const directory = await lookUpPeople(scope, rows.flatMap(peopleOn));
    const current = new Map<string, ShelvedCard>();
    const cards = listed.map(([version, unread, needsMyVote, row]) => {
      const entry = row
        ? {
            card: toCard(scope, row, { unread, needsMyVote }, directory),
            marked: [],
          }
        : (shelved.get(version) as ShelvedCard);
      if (rows.length > 0) current.set(version, entry);
      const stalled = isStalled(entry.card, scope.caller.stallDays, scope.now);
      return row
        ? entry.card
        : withMarks(entry, { unread, needsMyVote, stalled });
    });
    if (rows.length > 0) shelf.cards = current;
    return cards;
  };
}

const listByIds = prepareCardList<{ ids: string[] }>(
  (
    params,
  ) => sql`select *, xmin from ideas where "orgId" = ${params.orgId} and id = any(${params.ids}) and ${visibleTo(params)}
    order by array_position(${params.ids}, id)`,
);

/** In the order given, leaving out those that the caller may not see. */
export function findCards(
  scope: CallerScope,
  ids: string[],
): Promise<IdeaCard[]> {
  return listByIds(scope, { ids });
}
