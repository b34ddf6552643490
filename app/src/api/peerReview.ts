import type {
  Check,
  Concern,
  NewCheckBody,
  NewConcernBody,
  NewQuestionBody,
  Question,
} from '@frontline/core';
import type { ApiThunk } from './baseApi';
import { refreshCard } from './cards';
import { feedApi } from './feed';

type OnIdea<Body = unknown> = { ideaId: string } & Body;

const postToIdea =
  (list: string) =>
  ({ ideaId, ...data }: OnIdea) => ({
    method: 'POST',
    url: `/ideas/${ideaId}/${list}`,
    data,
  });

/** Also after a refusal, which means that the cached idea is out of date. */
const outdatesIdea = {
  invalidatesTags: (_reply: unknown, _error: unknown, { ideaId }: OnIdea) => [
    { type: 'Idea', id: ideaId } as const,
    { type: 'Timeline', id: ideaId } as const,
    'YourTurn' as const,
  ],
  async onQueryStarted(
    { ideaId }: OnIdea,
    request: {
      dispatch: (thunk: ApiThunk<void>) => unknown;
      queryFulfilled: Promise<unknown>;
    },
  ) {
    // Whoever made the request shows its failure.
    await request.queryFulfilled.catch(() => null);
    await request.dispatch(refreshCard(ideaId));
  },
};

export const {
  useAskQuestionMutation,
  useAnswerQuestionMutation,
  usePassIdeaMutation,
  useRaiseConcernMutation,
  useCloseConcernMutation,
  useCheckIdeaMutation,
} = feedApi.injectEndpoints({
  endpoints: (build) => ({
    askQuestion: build.mutation<Question, OnIdea<NewQuestionBody>>({
      ...outdatesIdea,
      query: postToIdea('questions'),
    }),
    answerQuestion: build.mutation<
      Question,
      OnIdea<{ id: string; text: string }>
    >({
      ...outdatesIdea,
      query: ({ id, text }) => ({
        method: 'POST',
        url: `/questions/${id}/answer`,
        data: { text },
      }),
    }),
    passIdea: build.mutation<unknown, OnIdea<{ round: number }>>({
      ...outdatesIdea,
      query: postToIdea('passes'),
    }),
    raiseConcern: build.mutation<Concern, OnIdea<NewConcernBody>>({
      ...outdatesIdea,
      query: postToIdea('concerns'),
    }),
    closeConcern: build.mutation<Concern, OnIdea<{ id: string; note: string }>>(
      {
        ...outdatesIdea,
        query: ({ id, note }) => ({
          method: 'POST',
          url: `/concerns/${id}/close`,
          data: { note },
        }),
      },
    ),
    checkIdea: build.mutation<Check, OnIdea<NewCheckBody>>({
      ...outdatesIdea,
      query: postToIdea('checks'),
    }),
  }),
});
