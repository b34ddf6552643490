import type { Colleague, Idea, Page } from '@frontline/core';
import type { Dispatch } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { feedApi } from './feed';

type Membership = { ideaId: string; userId: string };

/** Each of these writes replies with the idea, so the screen needs no second request. */
function showReply(
  _change: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Idea }> },
): void {
  queryFulfilled.then(
    ({ data: value }) =>
      dispatch(
        feedApi.util.upsertQueryEntries([
          { endpointName: 'getIdea', arg: value.id, value },
        ]),
      ),
    // Whoever made the change shows its failure.
    () => undefined,
  );
}

export const {
  useFindColleaguesQuery,
  useAddCollaboratorMutation,
  useRemoveCollaboratorMutation,
  useAskToJoinMutation,
  useDropJoinRequestMutation,
  useSetHelpWantedMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    findColleagues: build.query<Page<Colleague>, string>({
      query: (q) => ({ url: '/people', params: { q } }),
      providesTags: ['People'],
    }),
    addCollaborator: build.mutation<Idea, Membership>({
      query: ({ ideaId, userId }) => ({
        method: 'POST',
        url: `/ideas/${ideaId}/collaborators`,
        data: { userId },
      }),
      onQueryStarted: showReply,
    }),
    removeCollaborator: build.mutation<Idea, Membership>({
      query: ({ ideaId, userId }) => ({
        method: 'DELETE',
        url: `/ideas/${ideaId}/collaborators/${userId}`,
      }),
      onQueryStarted: showReply,
    }),
    askToJoin: build.mutation<Idea, string>({
      query: (ideaId) => ({
        method: 'POST',
        url: `/ideas/${ideaId}/join-requests`,
      }),
      onQueryStarted: showReply,
    }),
    dropJoinRequest: build.mutation<Idea, Membership>({
      query: ({ ideaId, userId }) => ({
        method: 'DELETE',
        url: `/ideas/${ideaId}/join-requests/${userId}`,
      }),
      onQueryStarted: showReply,
    }),
    setHelpWanted: build.mutation<
      Idea,
      Pick<Idea, 'id' | 'updatedAt' | 'helpWanted'>
    >({
      query: ({ id, updatedAt, helpWanted }) => ({
        method: 'PATCH',
        url: `/ideas/${id}`,
        data: { helpWanted, expectedUpdatedAt: updatedAt },
      }),
      onQueryStarted: showReply,
    }),
  }),
});
