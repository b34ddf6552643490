import type { Dashboard, DashboardQuery } from '@frontline/core';
import { baseApi } from './baseApi';

export const { useGetDashboardQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query<Dashboard, DashboardQuery>({
      query: (params) => ({ url: '/dashboard', params }),
      providesTags: ['Dashboard'],
    }),
  }),
});
