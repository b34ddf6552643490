import type { Page } from '@frontline/core';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { itemsOf, type Cursor } from '../api/paging';
import { toApiError, type ApiError } from '../helpers/apiError';
import { useOnline } from './useOnline';

type PagedQuery<Item> = {
  currentData?: InfiniteData<Page<Item>, Cursor>;
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<{
    data?: InfiniteData<Page<Item>, Cursor>;
    error?: unknown;
  }>;
  refetch: () => unknown;
};

export type PagedListState<Item> = {
  items: Item[] | undefined;
  error: ApiError | undefined;
  onRefresh: () => unknown;
  onLoadMore: (() => unknown) | undefined;
  loadingMore: boolean;
};

/** A refresh that starts again and again must not be chased for ever. */
const MAX_TRIES = 3;

/** Asked for during a refresh, the next page is dropped for that refresh, so this asks again. */
async function loadMore<Item>(query: PagedQuery<Item>): Promise<void> {
  const shown = query.currentData?.pages.length ?? 0;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const { data, error } = await query.fetchNextPage();
    if (error || !data?.pages.at(-1)?.nextCursor || data.pages.length > shown)
      return;
  }
}

/** Turns an infinite query's result into the props of `PagedList`. */
export function usePagedList<Item extends { id: string }>(
  query: PagedQuery<Item>,
): PagedListState<Item> {
  const { currentData, error, isFetching } = query;
  const items = useMemo(
    () => currentData && itemsOf(currentData),
    [currentData],
  );
  // The Offline banner already says why a list that shows is not fresh.
  const hidesError = !useOnline() && items !== undefined;
  return {
    items,
    error: error && !isFetching && !hidesError ? toApiError(error) : undefined,
    onRefresh: query.refetch,
    onLoadMore: query.hasNextPage ? () => loadMore(query) : undefined,
    loadingMore: query.isFetchingNextPage,
  };
}
