import type { Media } from '@frontline/core';
import { baseApi, type ApiThunk } from './baseApi';
import { request } from './client';
import { feedApi } from './feed';
import { sendFile, type FileTransfer } from './sendFile';

type MediaKey = Pick<Media, 'id' | 'ideaId'>;

function mediaPath({ id, ideaId }: MediaKey): string {
  return `/ideas/${ideaId}/media/${id}`;
}

export function uploadMedia(
  {
    id,
    ideaId,
    step,
    caption,
  }: MediaKey & Pick<Media, 'step'> & { caption: string },
  transfer: FileTransfer,
): ApiThunk<Media> {
  return sendFile({
    ...transfer,
    method: 'POST',
    url: `/ideas/${ideaId}/media`,
    fields: { id, step, ...(caption && { caption }) },
  });
}

/** Deletes a file that arrived after its upload was cancelled. */
export function withdrawMedia(key: MediaKey): ApiThunk<unknown> {
  return request({ method: 'DELETE', url: mediaPath(key), data: {} });
}

/** Shows a file that has just arrived in its idea, without fetching the idea again. */
export function cacheMedia(media: Media): ApiThunk<void> {
  const { util } = feedApi;
  return async (dispatch) => {
    // Wait for a running request: its older reply would overwrite this.
    await dispatch(util.getRunningQueryThunk('getIdea', media.ideaId));
    dispatch(
      util.updateQueryData('getIdea', media.ideaId, (idea) => {
        if (!idea.media.some(({ id }) => id === media.id))
          idea.media.push(media);
      }),
    );
  };
}

const refreshIdea = (
  _reply: unknown,
  _error: unknown,
  { ideaId }: MediaKey,
) => [{ type: 'Idea' as const, id: ideaId }];

export const { useSetCaptionMutation, useRemoveMediaMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      setCaption: build.mutation<Media, MediaKey & { caption: string }>({
        query: ({ caption, ...key }) => ({
          method: 'PATCH',
          url: mediaPath(key),
          data: { caption },
        }),
        invalidatesTags: refreshIdea,
      }),
      removeMedia: build.mutation<unknown, MediaKey & { reason?: string }>({
        query: ({ reason, ...key }) => ({
          method: 'DELETE',
          url: mediaPath(key),
          data: { reason },
        }),
        invalidatesTags: refreshIdea,
      }),
    }),
  });
