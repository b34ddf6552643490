import type { Page, ReportBody, ReportedItem } from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

type Removal = { id: string; ideaId: string; reason: string };

export const {
  useReportMutation,
  useGetReportsInfiniteQuery,
  useDismissReportsMutation,
  useRemoveReportedFileMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<unknown, ReportBody>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: ['Reports'],
    }),
    getReports: build.infiniteQuery<Page<ReportedItem>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/admin/reports',
        params: { cursor },
      }),
      providesTags: ['Reports'],
    }),
    dismissReports: build.mutation<unknown, string>({
      query: (id) => ({
        method: 'POST',
        url: `/admin/reports/${id}/dismissal`,
      }),
      invalidatesTags: ['Reports'],
    }),
    removeReportedFile: build.mutation<unknown, Removal>({
      query: ({ id, ideaId, reason }) => ({
        method: 'DELETE',
        url: `/ideas/${ideaId}/media/${id}`,
        data: { reason },
        // Another admin may have been quicker.
        validateStatus: (status) => status === 200 || status === 404,
      }),
      invalidatesTags: (_reply, _error, { ideaId }) => [
        'Reports',
        { type: 'Idea', id: ideaId },
        { type: 'Comments', id: ideaId },
      ],
    }),
  }),
});
