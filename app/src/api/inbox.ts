import type { InboxPage } from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

export const {
  useGetInboxInfiniteQuery,
  useMarkReadMutation,
  useMarkAllReadMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getInbox: build.infiniteQuery<InboxPage, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ url: '/inbox', params: { cursor } }),
      providesTags: ['Inbox'],
      extraOptions: { keepOffline: true },
    }),
    markRead: build.mutation<unknown, string>({
      query: (id) => ({ method: 'POST', url: `/inbox/${id}/read` }),
      invalidatesTags: ['Inbox', 'YourTurn'],
    }),
    markAllRead: build.mutation<unknown, void>({
      query: () => ({ method: 'POST', url: '/inbox/read' }),
      invalidatesTags: ['Inbox', 'YourTurn'],
    }),
  }),
});
