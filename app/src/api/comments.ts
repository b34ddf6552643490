import type {
  Comment,
  CommentEditBody,
  Page,
  ReactionBody,
} from '@frontline/core';
import { baseApi, type ApiThunk } from './baseApi';
import { request } from './client';
import { fetchListed } from './latest';
import { byCursor, type Cursor } from './paging';

type Target = { id: string; ideaId: string };

const commentsOfIdea = (
  _reply: unknown,
  _error: unknown,
  { ideaId }: Target,
) => [{ type: 'Comments' as const, id: ideaId }];

function editRequest({
  id,
  text,
  mentionIds,
  expected,
}: Target & CommentEditBody) {
  const data = { text, mentionIds, expected };
  return { method: 'PATCH', url: `/comments/${id}`, data };
}

export function fetchComment({ id, ideaId }: Target): ApiThunk<Comment> {
  return fetchListed(`/ideas/${ideaId}/comments?order=newest`, id);
}

// Only the outbox sends these three, so they have no hook.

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

export function correctComment(
  edit: Target & CommentEditBody,
): ApiThunk<Comment> {
  return request(editRequest(edit));
}

export function deleteComment(id: string): ApiThunk<unknown> {
  return request({ method: 'DELETE', url: `/comments/${id}` });
}

export const commentsApi = baseApi.injectEndpoints({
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
      query: editRequest,
      invalidatesTags: commentsOfIdea,
    }),
    removeComment: build.mutation<unknown, Target & { reason: string }>({
      query: ({ id, reason }) => ({
        method: 'POST',
        url: `/admin/comments/${id}/removal`,
        data: { reason },
      }),
      invalidatesTags: (_reply, _error, { ideaId }) => [
        { type: 'Comments', id: ideaId },
        'Reports',
      ],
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

export const {
  useGetCommentsInfiniteQuery,
  useEditCommentMutation,
  useRemoveCommentMutation,
  useReactMutation,
} = commentsApi;
