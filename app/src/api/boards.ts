import type {
  Agenda,
  Board,
  BoardCard,
  BoardStep,
  HuddleBody,
  NewWallLink,
  NewWallLinkBody,
  Page,
  WallLink,
} from '@frontline/core';
import { baseApi } from './baseApi';
import { byCursor, type Cursor } from './paging';

type OfTeam = { teamId: string };

const teamPath = (teamId: string) => `/teams/${encodeURIComponent(teamId)}`;

export const {
  useGetBoardQuery,
  useGetBoardCardsInfiniteQuery,
  useGetAgendaQuery,
  useFinishHuddleMutation,
  useGetWallLinksQuery,
  useMakeWallLinkMutation,
  useRevokeWallLinkMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBoard: build.query<Board, string>({
      query: (teamId) => `${teamPath(teamId)}/board`,
      providesTags: ['Board'],
      extraOptions: { keepOffline: true },
    }),
    getBoardCards: build.infiniteQuery<
      Page<BoardCard>,
      OfTeam & { step: BoardStep },
      Cursor
    >({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { teamId, step }, pageParam: cursor }) => ({
        url: `${teamPath(teamId)}/board/cards`,
        params: { step, cursor },
      }),
      providesTags: ['Board'],
    }),
    // No tag: a huddle's order must not shift while it is held, and the next one asks afresh.
    getAgenda: build.query<Agenda, OfTeam & { today: string }>({
      query: ({ teamId, today }) => ({
        url: `${teamPath(teamId)}/huddle`,
        params: { today },
      }),
      keepUnusedDataFor: 0,
    }),
    finishHuddle: build.mutation<unknown, OfTeam & HuddleBody>({
      query: ({ teamId, ...data }) => ({
        method: 'POST',
        url: `${teamPath(teamId)}/huddles`,
        data,
      }),
    }),
    getWallLinks: build.query<Page<WallLink>, string>({
      query: (teamId) => `${teamPath(teamId)}/wall-links`,
      providesTags: ['WallLinks'],
    }),
    makeWallLink: build.mutation<NewWallLink, OfTeam & NewWallLinkBody>({
      query: ({ teamId, ...data }) => ({
        method: 'POST',
        url: `${teamPath(teamId)}/wall-links`,
        data,
      }),
      invalidatesTags: ['WallLinks'],
    }),
    revokeWallLink: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/wall-links/${id}` }),
      invalidatesTags: ['WallLinks'],
    }),
  }),
});
