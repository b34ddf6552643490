import type { CaptionBody, Media } from '@frontline/core';
import { baseApi } from './baseApi';

type MediaKey = Pick<Media, 'id' | 'ideaId'>;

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
        { type: 'Comments', id: ideaId },
      ],
    }),
  }),
});
