import type { Reading, ReadingsPage } from '@frontline/core';
import type { ChoiceItem, ReadingItem } from '../reducers/outbox.types';
import { baseApi, type ApiThunk } from './baseApi';
import { request } from './client';
import { byCursor, type Cursor } from './paging';

// Only the outbox sends these three, so they have no hook.

export function postReading(item: ReadingItem): ApiThunk<Reading> {
  const { id, phase, value, unit, method, clip, round, takenAt, utcOffset } =
    item;
  return request({
    method: 'POST',
    url: `/ideas/${item.ideaId}/readings`,
    data: { id, phase, value, unit, method, clip, round, takenAt, utcOffset },
  });
}

export function deleteReading(id: string): ApiThunk<unknown> {
  return request({ method: 'DELETE', url: `/readings/${id}` });
}

export function choosePicture(choice: ChoiceItem): ApiThunk<unknown> {
  const { ideaId, side, mediaId, expectedUpdatedAt } = choice;
  return request({
    method: 'PATCH',
    url: `/ideas/${ideaId}`,
    data: { [side]: mediaId, expectedUpdatedAt },
  });
}

export const readingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReadings: build.infiniteQuery<ReadingsPage, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: ideaId, pageParam: cursor }) => ({
        url: `/ideas/${ideaId}/readings`,
        params: { cursor },
      }),
      providesTags: (_pages, _error, id) => [{ type: 'Readings', id }],
      extraOptions: { keepOffline: true },
    }),
  }),
});

export const { useGetReadingsInfiniteQuery } = readingsApi;
