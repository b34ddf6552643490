import type {
  Idea,
  Me,
  Order,
  Page,
  Passkey,
  PointRules,
  Reward,
  Task,
  Team,
  TimelineEntry,
} from '@frontline/core';
import { t } from 'i18next';
import type { ApiError } from '../helpers/apiError';
import type { ApiThunk } from './baseApi';
import { request } from './client';

/** Reads a list from the server, page by page, until an item matches. */
function findListed<Item>(
  url: string,
  matches: (item: Item) => boolean,
): ApiThunk<Item | undefined> {
  return async (dispatch) => {
    let cursor: string | null | undefined;
    do {
      const page: Page<Item> = await dispatch(
        request({ url, params: { cursor } }),
      );
      const item = page.items.find(matches);
      if (item) return item;
      cursor = page.nextCursor;
    } while (cursor);
    return undefined;
  };
}

/** For a thing that has no address of its own. Rejects if the list no longer has it. */
export function fetchListed<Item>(url: string, id: string): ApiThunk<Item> {
  return async (dispatch) => {
    const item = await dispatch(
      findListed<Item & { id: string }>(url, (listed) => listed.id === id),
    );
    if (item) return item;
    throw {
      status: 404,
      code: 'not_found',
      message: t('conflict.gone'),
      unmet: [],
    } satisfies ApiError;
  };
}

/**
 * What the server holds at this moment: `await dispatch(latest.team(id))`. After a conflict or a
 * lost reply, the cache and any request that is already under way may be older.
 */
export const latest = {
  me: () => request<Me>({ url: '/me' }),
  passkeys: () => request<Page<Passkey>>({ url: '/me/passkeys' }),
  pointRules: () => request<PointRules>({ url: '/admin/point-rules' }),
  idea: (id: string) => request<Idea>({ url: `/ideas/${id}` }),
  timelineEntry: (ideaId: string, matches: (entry: TimelineEntry) => boolean) =>
    findListed(`/ideas/${ideaId}/timeline`, matches),
  reward: (id: string) => fetchListed<Reward>('/admin/rewards', id),
  team: (id: string) => fetchListed<Team>('/teams', id),
  task: (ideaId: string, id: string) =>
    fetchListed<Task>(`/ideas/${ideaId}/tasks`, id),
  order: (id: string) => request<Order>({ url: `/admin/redemptions/${id}` }),
};
