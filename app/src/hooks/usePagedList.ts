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
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

export type PagedListState<Item> = {
  items: Item[] | undefined;
  error: ApiError | undefined;
  onRefresh: () => unknown;
  onLoadMore: (() => unknown) | undefined;
  loadingMore: boolean;
};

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
    onLoadMore: query.hasNextPage ? query.fetchNextPage : undefined,
    loadingMore: query.isFetchingNextPage,
  };
}
