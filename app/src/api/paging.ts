import type { Page } from '@frontline/core';
import type { InfiniteData } from '@reduxjs/toolkit/query';

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list. The endpoint sends `pageParam` as `cursor`. */
export const byCursor = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: { nextCursor: Cursor }): Cursor =>
    nextCursor,
};

/** The items of all pages, once each: one can move to a later page between two requests. */
export function itemsOf<Item extends { id: string }>(
  data: InfiniteData<Page<Item>, Cursor>,
): Item[] {
  const seen = new Set<string>();
  return data.pages
    .flatMap((page) => page.items)
    .filter(({ id }) => !seen.has(id) && seen.add(id));
}
