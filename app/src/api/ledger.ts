import type {
  AdjustmentBody,
  LinkedIdea,
  Page,
  PointEntry,
  PointsPage,
} from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

export const {
  useGetPointsOfPersonInfiniteQuery,
  useGetIdeasOfPersonInfiniteQuery,
  useAdjustBalanceMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPointsOfPerson: build.infiniteQuery<PointsPage, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/admin/people/${id}/points`,
        params: { cursor },
      }),
      providesTags: ['People'],
    }),
    getIdeasOfPerson: build.infiniteQuery<Page<LinkedIdea>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/admin/people/${id}/ideas`,
        params: { cursor },
      }),
      providesTags: ['People'],
    }),
    adjustBalance: build.mutation<PointEntry, AdjustmentBody>({
      query: (data) => ({
        method: 'POST',
        url: '/admin/point-adjustments',
        data,
      }),
      invalidatesTags: ['People', 'Redemptions', 'Points', 'Me'],
    }),
  }),
});
