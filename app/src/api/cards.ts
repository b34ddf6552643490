import { isInFeed, type IdeaCard, type Page } from '@frontline/core';
import { createNextState } from '@reduxjs/toolkit';
import { toApiError } from '../helpers/apiError';
import type { ApiState, ApiThunk } from './baseApi';
import { request } from './client';
import { feedApi } from './feed';

function removeCard(pages: Page<IdeaCard>[], id: string): void {
  for (const page of pages) {
    if (page.items.some((card) => card.id === id)) {
      page.items = page.items.filter((card) => card.id !== id);
    }
  }
}

function replaceCard(pages: Page<IdeaCard>[], card: IdeaCard): void {
  for (const { items } of pages) {
    const index = items.findIndex(({ id }) => id === card.id);
    if (index >= 0) items[index] = card;
  }
}

/** Newest activity first. A card older than all that are loaded comes with a later page. */
function insertCard(pages: Page<IdeaCard>[], card: IdeaCard): void {
  for (const { items, nextCursor } of pages) {
    const index = items.findIndex(({ lastActivityAt, id }) =>
      lastActivityAt === card.lastActivityAt
        ? id < card.id
        : lastActivityAt < card.lastActivityAt,
    );
    if (index >= 0 || nextCursor === null) {
      items.splice(index >= 0 ? index : items.length, 0, card);
      return;
    }
  }
}

/** Whether a loaded list shows this idea. */
export function selectIsListed(state: ApiState, id: string): boolean {
  const { endpoints, util } = feedApi;
  const lists = [
    ...util
      .selectCachedArgsForQuery(state, 'getFeed')
      .map((filter) => endpoints.getFeed.select(filter)(state)),
    ...util
      .selectCachedArgsForQuery(state, 'searchIdeas')
      .map((search) => endpoints.searchIdeas.select(search)(state)),
  ];
  return lists.some(({ data }) =>
    data?.pages.some(({ items }) => items.some((card) => card.id === id)),
  );
}

/** Fetches one idea's card and puts it into, or takes it out of, every list that is loaded. */
export function refreshCard(id: string): ApiThunk<void> {
  const { util } = feedApi;
  return async (dispatch, getState) => {
    let card: IdeaCard | undefined;
    try {
      card = await dispatch(request<IdeaCard>({ url: `/ideas/${id}/card` }));
    } catch (error) {
      if (toApiError(error).status !== 404) {
        dispatch(util.invalidateTags(['Feed']));
        return;
      }
    }

    // Wait for running list requests: an older reply would overwrite this card.
    const { token } = getState().session;
    const filters = util.selectCachedArgsForQuery(getState(), 'getFeed');
    await Promise.all(
      filters.map((filter) =>
        dispatch(util.getRunningQueryThunk('getFeed', filter)),
      ),
    );
    const { user: me, token: tokenNow } = getState().session;
    if (!me || tokenNow !== token) return;

    for (const filter of filters) {
      const { data } = feedApi.endpoints.getFeed.select(filter)(getState());
      if (!data) continue;
      const value = createNextState(data, ({ pages }) => {
        removeCard(pages, id);
        if (card && isInFeed(filter, card, me)) insertCard(pages, card);
      });
      // `updateQueryData` would clone the cards that move, and so re-render them all.
      dispatch(
        util.upsertQueryEntries(
          [{ endpointName: 'getFeed', arg: filter, value }],
          { keepRequestState: true, keepUnusedDataTimer: true },
        ),
      );
    }
    for (const search of util.selectCachedArgsForQuery(
      getState(),
      'searchIdeas',
    )) {
      dispatch(
        util.updateQueryData('searchIdeas', search, ({ pages }) =>
          card ? replaceCard(pages, card) : removeCard(pages, id),
        ),
      );
    }
  };
}
