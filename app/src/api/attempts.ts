import type { Attempt, Page } from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

export const { useGetAttemptsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAttempts: build.infiniteQuery<Page<Attempt>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: ideaId, pageParam: cursor }) => ({
        url: `/ideas/${ideaId}/attempts`,
        params: { cursor },
      }),
      providesTags: (_pages, _error, id) => [{ type: 'Timeline', id }],
    }),
  }),
});
