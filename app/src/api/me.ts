import type { Me, Page, Team } from '@frontline/core';
import { baseApi } from './baseApi';

export const meApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<Me, void>({
      query: () => '/me',
      providesTags: ['Me'],
    }),
    getTeams: build.query<Team[], void>({
      query: () => '/teams',
      transformResponse: (page: Page<Team>) => page.items,
      providesTags: ['Teams'],
      extraOptions: { keepOffline: true },
    }),
  }),
});

export const { useGetTeamsQuery } = meApi;
