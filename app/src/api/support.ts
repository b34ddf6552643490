import type { Support } from '@frontline/core';
import { toApiError } from '../helpers/apiError';
import { baseApi, type ApiState, type ApiThunk } from './baseApi';
import { refreshCard } from './cards';
import { request } from './client';
import { feedApi } from './feed';

type Choice = { ideaId: string; mine: boolean };

/** Settles once the idea and its cards show the outcome, so that the button never flips back in between. */
function sendSupport({ ideaId, mine }: Choice): ApiThunk<Support> {
  return async (dispatch) => {
    const url = `/ideas/${ideaId}/support`;
    const support = await dispatch(
      request<Support>({ method: 'PUT', url, data: { mine } }),
    );
    dispatch(
      feedApi.util.updateQueryData('getIdea', ideaId, (idea) => {
        Object.assign(idea, support);
      }),
    );
    await dispatch(refreshCard(ideaId));
    return support;
  };
}

export const { useSetSupportMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setSupport: build.mutation<Support, Choice>({
      async queryFn(choice, { dispatch, getState }) {
        const state = getState as () => ApiState;
        try {
          return {
            data: await sendSupport(choice)(dispatch, state, undefined),
          };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
      invalidatesTags: (_reply, _error, { ideaId }) => [
        { type: 'Idea', id: ideaId },
      ],
    }),
  }),
});
