import type {
  Account,
  AccountChangeBody,
  AccountsQuery,
  InviteBody,
  InviteResult,
  NewAccountBody,
  NewTeamBody,
  Page,
  Team,
  TeamSummary,
} from '@frontline/core';
import { baseApi, type ApiThunk } from './baseApi';
import { request } from './client';
import { byCursor, type Cursor } from './paging';

type Membership = { teamId: string; userId: string; isMember: boolean };

const invalidatesTags = ['People', 'Teams'] as const;

/** What the server holds at this moment, where the cache may be older. */
export function latestAccount(id: string): ApiThunk<Account> {
  return request<Account>({ url: `/admin/people/${id}` });
}

/** People and teams as an admin sees them. */
export const {
  useGetAccountsInfiniteQuery,
  useGetAccountQuery,
  useInviteMutation,
  useAddAccountMutation,
  useChangeAccountMutation,
  useResendInvitationMutation,
  useWithdrawInvitationMutation,
  useGetTeamSummariesQuery,
  useCreateTeamMutation,
  useRenameTeamMutation,
  useSetMembershipMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccounts: build.infiniteQuery<Page<Account>, AccountsQuery, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/admin/people',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['People'],
    }),
    getAccount: build.query<Account, string>({
      query: (id) => `/admin/people/${encodeURIComponent(id)}`,
      providesTags: ['People'],
    }),
    invite: build.mutation<InviteResult[], InviteBody>({
      query: (data) => ({ method: 'POST', url: '/admin/people', data }),
      transformResponse: (page: Page<InviteResult>) => page.items,
      invalidatesTags,
    }),
    addAccount: build.mutation<Account, NewAccountBody>({
      query: (data) => ({ method: 'POST', url: '/admin/accounts', data }),
      invalidatesTags,
    }),
    changeAccount: build.mutation<Account, AccountChangeBody & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/admin/people/${id}`,
        data,
      }),
      invalidatesTags: [...invalidatesTags, 'Me'],
    }),
    resendInvitation: build.mutation<Account, string>({
      query: (id) => ({
        method: 'POST',
        url: `/admin/people/${id}/invitation`,
      }),
      invalidatesTags: ['People'],
    }),
    withdrawInvitation: build.mutation<unknown, string>({
      query: (id) => ({
        method: 'DELETE',
        url: `/admin/people/${id}/invitation`,
      }),
      invalidatesTags,
    }),
    getTeamSummaries: build.query<TeamSummary[], void>({
      query: () => '/admin/teams',
      transformResponse: (page: Page<TeamSummary>) => page.items,
      providesTags: ['Teams'],
    }),
    createTeam: build.mutation<Team, NewTeamBody>({
      query: (data) => ({ method: 'POST', url: '/admin/teams', data }),
      invalidatesTags: ['Teams'],
    }),
    renameTeam: build.mutation<Team, Pick<Team, 'id' | 'name'>>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/admin/teams/${id}`,
        data,
      }),
      invalidatesTags: ['Teams', 'Me'],
    }),
    setMembership: build.mutation<Account, Membership>({
      query: ({ teamId, userId, isMember }) => ({
        method: isMember ? 'PUT' : 'DELETE',
        url: `/admin/teams/${teamId}/members/${userId}`,
      }),
      invalidatesTags,
    }),
  }),
});
