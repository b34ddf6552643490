import type { Colleague, Idea, Page } from '@frontline/core';
import { baseApi } from './baseApi';
import { ideaWrite } from './ideas';

type Membership = { ideaId: string; userId: string };

export const {
  useFindColleaguesQuery,
  useAddCollaboratorMutation,
  useRemoveCollaboratorMutation,
  useAskToJoinMutation,
  useDropJoinRequestMutation,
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
      ...ideaWrite,
    }),
    removeCollaborator: build.mutation<Idea, Membership>({
      query: ({ ideaId, userId }) => ({
        method: 'DELETE',
        url: `/ideas/${ideaId}/collaborators/${userId}`,
      }),
      ...ideaWrite,
    }),
    askToJoin: build.mutation<Idea, string>({
      query: (ideaId) => ({
        method: 'POST',
        url: `/ideas/${ideaId}/join-requests`,
      }),
      onQueryStarted: ideaWrite.onQueryStarted,
    }),
    dropJoinRequest: build.mutation<Idea, Membership>({
      query: ({ ideaId, userId }) => ({
        method: 'DELETE',
        url: `/ideas/${ideaId}/join-requests/${userId}`,
      }),
      ...ideaWrite,
    }),
  }),
});
