import type {
  Comment,
  CommentEditBody,
  Page,
  ReactionBody,
} from '@frontline/core';
import { baseApi, type ApiThunk } from './baseApi';
import { request } from './client';
import { byCursor, type Cursor } from './paging';

type Target = { id: string; ideaId: string };

const commentsOfIdea = (
  _reply: unknown,
  _error: unknown,
  { ideaId }: Target,
) => [{ type: 'Comments' as const, id: ideaId }];

/** Only the outbox sends a new comment, so this has no hook. */
export function postComment({
  id,
  ideaId,
  text,
  mentionIds,
}: Target & CommentEditBody): ApiThunk<Comment> {
  return request({
    method: 'POST',
    url: `/ideas/${ideaId}/comments`,
    data: { id, text, mentionIds },
  });
}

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
      invalidatesTags: commentsOfIdea,
    }),
    deleteComment: build.mutation<unknown, Target>({
      query: ({ id }) => ({ method: 'DELETE', url: `/comments/${id}` }),
      invalidatesTags: commentsOfIdea,
    }),
    removeComment: build.mutation<unknown, Target & { reason: string }>({
      query: ({ id, reason }) => ({
        method: 'POST',
        url: `/admin/comments/${id}/removal`,
        data: { reason },
      }),
      invalidatesTags: commentsOfIdea,
    }),
    react: build.mutation<unknown, Target & ReactionBody>({
      query: ({ id, emoji, mine }) => ({
        method: 'PUT',
        url: `/comments/${id}/reaction`,
        data: { emoji, mine },
      }),
      invalidatesTags: commentsOfIdea,
    }),
  }),
});
