import type { Board, BoardCard, DueTask } from '@frontline/core';

export type WallColumn = Pick<Board['columns'][number], 'step' | 'count'> & {
  cards: BoardCard[];
  /** How many of its ideas no page shows. */
  leftOut: number;
};

export type WallPage =
  | { kind: 'board'; columns: WallColumn[] }
  | { kind: 'newest' | 'wins'; cards: BoardCard[] }
  | { kind: 'requests'; tasks: DueTask[] };

/** How much fits on one page. */
export type Room = { columns: number; rows: number };

const LARGE_CARDS_ON_PAGE = 2;

function inGroups<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** A short column keeps its cards in view while a long one turns. */
function boardPages(columns: Board['columns'], rows: number): WallPage[] {
  const turns = columns.map(({ items }) => inGroups(items, rows));
  const length = Math.max(...turns.map((groups) => groups.length));
  return Array.from({ length }, (_, turn) => ({
    kind: 'board',
    columns: columns.map(({ step, count, items }, index) => {
      const groups = turns[index] ?? [];
      const cards = groups[turn % groups.length] ?? [];
      return { step, count, cards, leftOut: count - items.length };
    }),
  }));
}

export function pagesOf(board: Board, room: Room): WallPage[] {
  const { columns, requests, newest, wins } = board;
  const onColumns = columns.flatMap(({ items }) => items.map(({ id }) => id));
  const hidesNewest = newest.some(({ id }) => !onColumns.includes(id));
  const large = (kind: 'newest' | 'wins', cards: BoardCard[]) =>
    inGroups(cards, LARGE_CARDS_ON_PAGE).map((group) => ({
      kind,
      cards: group,
    }));
  return [
    ...inGroups(columns, room.columns).flatMap((group) =>
      boardPages(group, room.rows),
    ),
    ...large('newest', hidesNewest ? newest : []),
    ...inGroups(requests.items, 2 * room.rows).map((tasks) => ({
      kind: 'requests' as const,
      tasks,
    })),
    ...large('wins', wins.items),
  ];
}
