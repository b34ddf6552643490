import type {
  AdvancedIdea,
  Idea,
  IdeaChangeBody,
  Page,
  SavingsCorrectionBody,
  TimelineEntry,
  Verification,
  VoteBody,
} from '@frontline/core';
import { createAction, type Dispatch } from '@reduxjs/toolkit';
import { isTemporary } from '../helpers/apiError';
import type { ApiThunk } from './baseApi';
import { refreshCard } from './cards';
import { feedApi } from './feed';
import { latest } from './latest';
import { byCursor, type Cursor } from './paging';

type OnIdea<Body = unknown> = { ideaId: string } & Body;

const post =
  (action: string) =>
  ({ ideaId, ...data }: OnIdea) => ({
    method: 'POST',
    url: `/ideas/${ideaId}/${action}`,
    data,
  });

const timelineOf = (ideaId: string) =>
  ({ type: 'Timeline', id: ideaId }) as const;

/** The server's reply to a write made on this device, as opposed to a fetch or a live update. */
export const ideaWritten = createAction<Idea>('ideas/written');

/** A write answers with the idea, which then needs no second request. */
async function cacheReply(
  _request: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Idea }> },
): Promise<void> {
  // Whoever made the request shows its failure.
  const reply = await queryFulfilled.catch(() => null);
  if (!reply) return;
  cacheWritten(dispatch, reply.data);
}

function cacheWritten(dispatch: Dispatch, idea: Idea): void {
  dispatch(ideaWritten(idea));
  dispatch(
    feedApi.util.upsertQueryEntries([
      { endpointName: 'getIdea', arg: idea.id, value: idea },
    ]),
  );
}

/** Stands in for a lost reply: fetches the idea, and gives it if it shows that the write took effect. */
export function findWritten(
  ideaId: string,
  tookEffect: (idea: Idea) => boolean,
): ApiThunk<Idea | undefined> {
  return async (dispatch) => {
    const idea = await dispatch(latest.idea(ideaId));
    if (!tookEffect(idea)) return undefined;
    cacheWritten(dispatch, idea);
    return idea;
  };
}

export const ideaWrite = {
  onQueryStarted: cacheReply,
  invalidatesTags: (_idea: unknown, _error: unknown, { ideaId }: OnIdea) => [
    timelineOf(ideaId),
  ],
};

export const {
  useEditIdeaMutation,
  useAdvanceIdeaMutation,
  useArchiveIdeaMutation,
  useRestoreIdeaMutation,
  useCorrectSavingsMutation,
  useNudgeVerifierMutation,
  useVoteMutation,
  useMarkIdeaSeenMutation,
  useGetTimelineInfiniteQuery,
  usePrefetch,
} = feedApi.injectEndpoints({
  endpoints: (build) => ({
    editIdea: build.mutation<Idea, OnIdea<IdeaChangeBody>>({
      ...ideaWrite,
      query: ({ ideaId, ...data }) => ({
        method: 'PATCH',
        url: `/ideas/${ideaId}`,
        data,
      }),
    }),
    advanceIdea: build.mutation<AdvancedIdea, OnIdea<IdeaChangeBody>>({
      ...ideaWrite,
      query: post('advance'),
      invalidatesTags: (idea, error, { ideaId }) =>
        idea || (error && isTemporary(error))
          ? [timelineOf(ideaId), 'Me', 'Points', 'YourTurn']
          : [],
    }),
    archiveIdea: build.mutation<Idea, OnIdea<{ reason: string | null }>>({
      ...ideaWrite,
      query: post('archive'),
    }),
    restoreIdea: build.mutation<Idea, OnIdea>({
      ...ideaWrite,
      query: post('restore'),
    }),
    correctSavings: build.mutation<Idea, OnIdea<SavingsCorrectionBody>>({
      ...ideaWrite,
      query: ({ ideaId, ...data }) => ({
        method: 'POST',
        url: `/admin/ideas/${ideaId}/savings`,
        data,
      }),
    }),
    nudgeVerifier: build.mutation<Idea, OnIdea<{ userId: string }>>({
      ...ideaWrite,
      query: post('nudges'),
    }),
    vote: build.mutation<Verification, OnIdea<VoteBody>>({
      query: post('votes'),
      // Also after a refusal, which means that the cached idea is out of date.
      invalidatesTags: (_vote, _error, { ideaId }) => [
        { type: 'Idea', id: ideaId },
        timelineOf(ideaId),
        'Me',
        'Points',
        'YourTurn',
      ],
      async onQueryStarted({ ideaId }, { dispatch, queryFulfilled }) {
        if (!(await queryFulfilled.catch(() => null)))
          return dispatch(refreshCard(ideaId));
        dispatch(
          feedApi.util.updateQueryData('getFeed', 'verify', ({ pages }) => {
            for (const page of pages) {
              page.items = page.items.filter(({ id }) => id !== ideaId);
            }
          }),
        );
      },
    }),
    markIdeaSeen: build.mutation<unknown, OnIdea>({
      query: post('seen'),
      async onQueryStarted({ ideaId }, { dispatch, queryFulfilled }) {
        if (!(await queryFulfilled.catch(() => null))) return;
        await dispatch(refreshCard(ideaId));
      },
    }),
    getTimeline: build.infiniteQuery<Page<TimelineEntry>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: ideaId, pageParam: cursor }) => ({
        url: `/ideas/${ideaId}/timeline`,
        params: { cursor },
      }),
      providesTags: (_pages, _error, ideaId) => [timelineOf(ideaId)],
      extraOptions: { keepOffline: true },
    }),
  }),
});
