import type {
  Page,
  PointsPage,
  RedeemBody,
  Redemption,
  Reward,
} from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

const pagesOf = (url: string) => ({
  infiniteQueryOptions: byCursor,
  query: ({ pageParam: cursor }: { pageParam: Cursor }) => ({
    url,
    params: { cursor },
  }),
  extraOptions: { keepOffline: true },
});

export const {
  useGetPointsInfiniteQuery,
  useGetRewardsInfiniteQuery,
  useGetMyOrdersInfiniteQuery,
  useRedeemMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPoints: build.infiniteQuery<PointsPage, void, Cursor>({
      ...pagesOf('/points'),
      providesTags: ['Points'],
    }),
    getRewards: build.infiniteQuery<Page<Reward>, void, Cursor>({
      ...pagesOf('/rewards'),
      providesTags: ['Rewards'],
    }),
    getMyOrders: build.infiniteQuery<Page<Redemption>, void, Cursor>({
      ...pagesOf('/redemptions'),
      providesTags: ['Redemptions'],
    }),
    redeem: build.mutation<Redemption, Required<RedeemBody>>({
      query: (data) => ({ method: 'POST', url: '/redemptions', data }),
      // Also after a refusal, which means that the cached cost, stock or balance is out of date.
      invalidatesTags: ['Points', 'Rewards', 'Redemptions', 'Me'],
    }),
  }),
});
