import type { Media } from '@frontline/core';
import type { Upload } from '../reducers/uploads.reducer';
import type { ApiThunk } from './baseApi';
import { request } from './client';
import { feedApi } from './feed';
import { sendFile, type FileTransfer } from './sendFile';

type MediaKey = Pick<Media, 'id' | 'ideaId'>;

function mediaPath({ id, ideaId }: MediaKey): string {
  return `/ideas/${ideaId}/media/${id}`;
}

export function uploadMedia(
  { id, ideaId, step, parent, caption }: Upload,
  transfer: FileTransfer,
): ApiThunk<Media> {
  return sendFile({
    ...transfer,
    method: 'POST',
    url: parent
      ? `/${parent.type}s/${parent.id}/media`
      : `/ideas/${ideaId}/media`,
    fields: { id, ...(step && { step }), ...(caption && { caption }) },
  });
}

/** The server remembers the id, and refuses the file if it is still on its way. */
export function deleteMedia(key: MediaKey, reason?: string): ApiThunk<unknown> {
  return request({ method: 'DELETE', url: mediaPath(key), data: { reason } });
}

/** Resolves once a file that has just arrived shows in its place. A step's needs no fetch for that. */
export function cacheMedia(media: Media): ApiThunk<void> {
  const { util } = feedApi;
  return async (dispatch) => {
    if (media.parent) {
      const type = media.parent.type === 'comment' ? 'Comments' : 'Idea';
      dispatch(util.invalidateTags([{ type, id: media.ideaId }]));
      await Promise.all(dispatch(util.getRunningQueriesThunk()));
      return;
    }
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
