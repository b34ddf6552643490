import type { Board, BoardCard, BoardStep } from '@frontline/core';
import { useState } from 'react';
import { useGetBoardCardsInfiniteQuery } from '../../api/boards';
import { usePagedList, type PagedListState } from '../../hooks/usePagedList';
import { columnOf } from './lanes';

/** A column is the board's own first page until someone wants more, and from then on a list of its own. */
export function useColumn(
  board: Board,
  step: BoardStep,
): PagedListState<BoardCard> & { items: BoardCard[] } {
  const [extended, setExtended] = useState<BoardStep>();
  const wantsMore = extended === step;
  const list = usePagedList(
    useGetBoardCardsInfiniteQuery(
      { teamId: board.team.id, step },
      { skip: !wantsMore },
    ),
  );
  if (wantsMore && list.items) return { ...list, items: list.items };
  const { items, nextCursor } = columnOf(board, step);
  return {
    items,
    error: wantsMore ? list.error : undefined,
    onRefresh: wantsMore ? list.onRefresh : () => undefined,
    onLoadMore: nextCursor ? () => setExtended(step) : undefined,
    loadingMore: wantsMore && !list.error,
  };
}
