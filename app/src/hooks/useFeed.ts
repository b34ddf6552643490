import type { FeedFilter, IdeaCard } from '@frontline/core';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useGetFeedInfiniteQuery } from '../api/feed';
import type { RootState } from '../effects/effect';
import { usePagedList, type PagedListState } from './usePagedList';
import { useAppSelector } from './useStore';

/** A draft on this device is only an id and a picture, so that typing re-renders its own card and no list. */
export type FeedRow =
  IdeaCard | { id: string; onDevice: true; thumbnailUrl?: string | null };

function selectDraftIds({ outbox }: RootState): string[] {
  return Object.values(outbox.drafts)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .map(({ id }) => id);
}

/** The server's Feed with this device's drafts laid over it, as the props of `PagedList`. */
export function useFeed(filter: FeedFilter): PagedListState<FeedRow> {
  const list = usePagedList(useGetFeedInfiniteQuery(filter));
  const draftIds = useAppSelector(selectDraftIds, shallowEqual);
  const closed = useAppSelector((state) => state.outbox.closedDrafts);
  const cards = list.items;

  const items = useMemo(() => {
    if (filter === 'verify' || (!cards && draftIds.length === 0)) return cards;
    const isReplaced = ({ id, step }: IdeaCard) =>
      draftIds.includes(id) || (step === 'draft' && id in closed);
    return [
      ...draftIds.map((id) => ({
        id,
        onDevice: true as const,
        thumbnailUrl: cards?.find((card) => card.id === id)?.thumbnailUrl,
      })),
      ...(cards ?? []).filter((card) => !isReplaced(card)),
    ];
  }, [filter, cards, draftIds, closed]);

  return { ...list, items };
}
