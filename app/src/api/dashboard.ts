import type {
  Dashboard,
  DashboardQuery,
  Page,
  TeamFigures,
} from '@frontline/core';
import { timeZone } from '../helpers/format';
import { baseApi } from './baseApi';

export const { useGetDashboardQuery, useGetTeamFiguresQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getDashboard: build.query<Dashboard, DashboardQuery>({
        query: (params) => ({
          url: '/dashboard',
          params: { ...params, timeZone },
        }),
        providesTags: ['Dashboard'],
      }),
      getTeamFigures: build.query<Page<TeamFigures>, DashboardQuery>({
        query: (params) => ({ url: '/dashboard/teams', params }),
        providesTags: ['Dashboard', 'People'],
      }),
    }),
  });
