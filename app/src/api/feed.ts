import type {
  FeedFilter,
  Idea,
  IdeaCard,
  IdeasQuery,
  Page,
} from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

export const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFeed: build.infiniteQuery<Page<IdeaCard>, FeedFilter, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/ideas',
        params: { filter, cursor },
      }),
      providesTags: ['Feed'],
      // Structural sharing compares by position, and would copy every card that a live event has shifted.
      structuralSharing: false,
      extraOptions: { keepOffline: true },
    }),
    searchIdeas: build.infiniteQuery<
      Page<IdeaCard>,
      Omit<IdeasQuery, 'cursor'>,
      Cursor
    >({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: search, pageParam: cursor }) => ({
        url: '/ideas',
        params: { ...search, cursor },
      }),
      providesTags: ['Feed', 'Search'],
    }),
    getIdea: build.query<Idea, string>({
      query: (id) => `/ideas/${encodeURIComponent(id)}`,
      providesTags: (_idea, _error, id) => [{ type: 'Idea', id }],
      extraOptions: { keepOffline: true },
    }),
  }),
});

export const {
  useGetFeedInfiniteQuery,
  useSearchIdeasInfiniteQuery,
  useGetIdeaQuery,
} = feedApi;
