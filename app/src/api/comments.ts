import type {
  Comment,
  CommentEditBody,
  Page,
  ReactionBody,
} from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

type Target = { id: string; ideaId: string };

const thread = (_reply: unknown, _error: unknown, { ideaId }: Target) => [
  { type: 'Comments' as const, id: ideaId },
];

/** New comments are not sent from here: they go through the outbox. */
export const {
  useGetCommentsInfiniteQuery,
  useEditCommentMutation,
  useDeleteCommentMutation,
  useRemoveCommentMutation,
  useReactMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getComments: build.infiniteQuery<Page<Comment>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: ideaId, pageParam: cursor }) => ({
        url: `/ideas/${ideaId}/comments`,
        params: { order: 'newest', cursor },
      }),
      providesTags: (_pages, _error, id) => [{ type: 'Comments', id }],
      extraOptions: { keepOffline: true },
    }),
    editComment: build.mutation<Comment, Target & CommentEditBody>({
      query: ({ id, text, mentionIds }) => ({
        method: 'PATCH',
        url: `/comments/${id}`,
        data: { text, mentionIds },
      }),
      invalidatesTags: thread,
    }),
    deleteComment: build.mutation<unknown, Target>({
      query: ({ id }) => ({ method: 'DELETE', url: `/comments/${id}` }),
      invalidatesTags: thread,
    }),
    removeComment: build.mutation<unknown, Target & { reason: string }>({
      query: ({ id, reason }) => ({
        method: 'POST',
        url: `/admin/comments/${id}/removal`,
        data: { reason },
      }),
      invalidatesTags: thread,
    }),
    react: build.mutation<unknown, Target & ReactionBody>({
      query: ({ id, emoji, mine }) => ({
        method: 'PUT',
        url: `/comments/${id}/reaction`,
        data: { emoji, mine },
      }),
      invalidatesTags: thread,
    }),
  }),
});
