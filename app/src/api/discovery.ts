import type { IdeaCard, Page, YourTurn } from '@frontline/core';
import { baseApi } from './baseApi';

export const { useGetYourTurnQuery, useGetSimilarIdeasQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getYourTurn: build.query<YourTurn, void>({
        query: () => '/your-turn',
        providesTags: ['YourTurn'],
        extraOptions: { keepOffline: true },
      }),
      getSimilarIdeas: build.query<Page<IdeaCard>, string>({
        query: (q) => ({ url: '/ideas/similar', params: { q } }),
        providesTags: ['Similar'],
      }),
    }),
  });
