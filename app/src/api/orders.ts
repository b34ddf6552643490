import type { Order, Redemption } from '@frontline/core';
import { baseApi } from './baseApi';

export const { useGetMyOrderQuery, useGetOrderQuery } = baseApi.injectEndpoints(
  {
    endpoints: (build) => ({
      getMyOrder: build.query<Redemption, string>({
        query: (id) => `/redemptions/${encodeURIComponent(id)}`,
        providesTags: ['Redemptions'],
        extraOptions: { keepOffline: true },
      }),
      getOrder: build.query<Order, string>({
        query: (id) => `/admin/redemptions/${encodeURIComponent(id)}`,
        providesTags: ['Redemptions'],
      }),
    }),
  },
);
