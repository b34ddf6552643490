import { mediaSchema, type Media } from '@frontline/core';
import { sizeOf } from '../helpers/device/media/files';
import { parseJson } from '../helpers/parseJson';
import type { Upload } from '../reducers/uploads.reducer';
import type { ApiThunk } from './baseApi';
import { request } from './client';
import { feedApi } from './feed';
import { sendFile, type FileTransfer } from './sendFile';
import { CHUNK_BYTES, sendResumable } from './sendResumable';

type MediaKey = Pick<Media, 'id' | 'ideaId'>;

function mediaPath({ id, ideaId }: MediaKey): string {
  return `/ideas/${ideaId}/media/${id}`;
}

/** Asks the server, not the cache. */
export function fetchMedia(key: MediaKey): ApiThunk<Media> {
  return request({ url: mediaPath(key) });
}

function fieldsOf(upload: Upload): Record<string, string> {
  const { id, step, round, caption, position, trim } = upload;
  const fields = {
    ...{ id, step, round, position },
    caption: caption || undefined,
    trimStart: trim?.start,
    trimEnd: trim?.end,
  };
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );
}

/** A file that fits one chunk goes in one request, and a larger one so that it can resume. */
export function uploadMedia(
  upload: Upload,
  transfer: FileTransfer,
): ApiThunk<Media> {
  const { id, ideaId, parent, kind } = upload;
  const fields = fieldsOf(upload);
  if (sizeOf(transfer.file.uri) <= CHUNK_BYTES) {
    const holder = parent ? `${parent.type}s/${parent.id}` : `ideas/${ideaId}`;
    const url = `/${holder}/media`;
    return sendFile({ ...transfer, method: 'POST', url, fields });
  }
  const holderField = `${parent?.type ?? 'idea'}Id`;
  const metadata = { ...fields, kind, [holderField]: parent?.id ?? ideaId };
  return async (dispatch) => {
    const reply = await dispatch(sendResumable({ ...transfer, id, metadata }));
    return parseJson(mediaSchema, reply) ?? dispatch(fetchMedia(upload));
  };
}

/** The server remembers the id, drops any part that it has, and refuses the file if it is still on its way. */
export function deleteMedia(key: MediaKey, reason?: string): ApiThunk<unknown> {
  return request({ method: 'DELETE', url: mediaPath(key), data: { reason } });
}

export function moveMedia(key: MediaKey, position: number): ApiThunk<Media> {
  return request({ method: 'PATCH', url: mediaPath(key), data: { position } });
}

/** Resolves once a file that has just arrived or moved shows in its place. A step's needs no fetch for that. */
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
        const known = idea.media.find(({ id }) => id === media.id);
        if (known) known.position = media.position;
        else idea.media.push(media);
        idea.media.sort((a, b) => a.position - b.position);
      }),
    );
  };
}
