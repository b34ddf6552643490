import type {
  AdminAction,
  NewRewardBody,
  Order,
  Organization,
  OrganizationChangeBody,
  Page,
  PointRules,
  PointRulesChangeBody,
  Redemption,
  Reward,
  RewardChangeBody,
  SettleBody,
  Setup,
} from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

export const {
  useGetAllRewardsInfiniteQuery,
  useCreateRewardMutation,
  useChangeRewardMutation,
  useGetOrdersInfiniteQuery,
  useSettleOrderMutation,
  useGetPointRulesQuery,
  useChangePointRulesMutation,
  useChangeOrganizationMutation,
  useGetAdminActionsInfiniteQuery,
  useGetSetupQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAllRewards: build.infiniteQuery<Page<Reward>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/admin/rewards',
        params: { cursor },
      }),
      providesTags: ['Rewards'],
    }),
    createReward: build.mutation<Reward, NewRewardBody>({
      query: (data) => ({ method: 'POST', url: '/admin/rewards', data }),
      invalidatesTags: ['Rewards'],
    }),
    changeReward: build.mutation<Reward, RewardChangeBody & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/admin/rewards/${id}`,
        data,
      }),
      invalidatesTags: ['Rewards'],
    }),
    getOrders: build.infiniteQuery<Page<Order>, Order['status'], Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: status, pageParam: cursor }) => ({
        url: '/admin/redemptions',
        params: { status, cursor },
      }),
      providesTags: ['Redemptions'],
    }),
    settleOrder: build.mutation<Redemption, SettleBody & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/admin/redemptions/${id}`,
        data,
      }),
      invalidatesTags: ['Redemptions', 'Rewards'],
    }),
    getPointRules: build.query<PointRules, void>({
      query: () => '/admin/point-rules',
      providesTags: ['PointRules'],
    }),
    changePointRules: build.mutation<PointRules, PointRulesChangeBody>({
      query: (data) => ({ method: 'PATCH', url: '/admin/point-rules', data }),
      invalidatesTags: ['PointRules'],
    }),
    changeOrganization: build.mutation<Organization, OrganizationChangeBody>({
      query: (data) => ({ method: 'PATCH', url: '/admin/organization', data }),
      invalidatesTags: ['Me', 'Dashboard'],
    }),
    getSetup: build.query<Setup, void>({
      query: () => '/admin/setup',
      providesTags: ['Teams', 'People', 'Rewards'],
    }),
    getAdminActions: build.infiniteQuery<Page<AdminAction>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/admin/actions',
        params: { cursor },
      }),
      providesTags: ['Audit'],
    }),
  }),
});
