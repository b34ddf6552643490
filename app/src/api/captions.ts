import type { CaptionBody, Media } from '@frontline/core';
import { t } from 'i18next';
import type { ApiError } from '../helpers/apiError';
import { baseApi, type ApiThunk } from './baseApi';
import { latest } from './latest';

type MediaKey = Pick<Media, 'id' | 'ideaId'>;

/** Asks the server, not the cache. */
export function fetchMedia({ id, ideaId }: MediaKey): ApiThunk<Media> {
  return async (dispatch) => {
    const idea = await dispatch(latest.idea(ideaId));
    const item = idea.media.find((media) => media.id === id);
    if (item) return item;
    throw {
      status: 404,
      code: 'not_found',
      message: t('conflict.gone'),
      unmet: [],
    } satisfies ApiError;
  };
}

export const { useEditCaptionMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    editCaption: build.mutation<Media, MediaKey & Partial<CaptionBody>>({
      query: ({ id, ideaId, ...data }) => ({
        method: 'PATCH',
        url: `/ideas/${ideaId}/media/${id}`,
        data,
      }),
      invalidatesTags: (_reply, _error, { ideaId }) => [
        { type: 'Idea', id: ideaId },
      ],
    }),
  }),
});
