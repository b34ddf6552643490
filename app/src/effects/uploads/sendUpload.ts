import { t } from 'i18next';
import { cacheMedia, moveMedia, uploadMedia } from '../../api/media';
import { findKeptFile } from '../../helpers/device/media/files';
import { uploadActions, type Upload } from '../../reducers/uploads.reducer';
import type { SessionContext } from '../effect';

const { uploadEnded, uploadProgressed, uploadRefused } = uploadActions;

export type Transfer = {
  id: string;
  /** Rejects with an `ApiError`. */
  finished: Promise<void>;
  /** Aborts the request. If the server already has the file, it keeps it. */
  stop: () => void;
};

/** One try at one file. */
export function sendUpload(
  { dispatch, getState }: SessionContext,
  upload: Upload,
): Transfer {
  const { id, mimeType } = upload;
  const control = new AbortController();

  async function send() {
    dispatch(uploadProgressed({ id, share: 0 }));
    const uri = await findKeptFile(id);
    if (uri === null) {
      dispatch(
        uploadRefused({
          id,
          code: 'file_gone',
          message: t('media.upload.gone'),
        }),
      );
      return;
    }
    let media = await dispatch(
      uploadMedia(upload, {
        file: { uri, mimeType },
        signal: control.signal,
        onProgress: (share) => dispatch(uploadProgressed({ id, share })),
      }),
    );
    // It was reordered after its first bytes had left.
    const position = getState().uploads.items[id]?.position ?? media.position;
    if (position !== media.position) {
      media = await dispatch(moveMedia(media, position)).catch(() => media);
    }
    if (!control.signal.aborted) await dispatch(cacheMedia(media));
    dispatch(uploadEnded(id));
  }

  return { id, finished: send(), stop: () => control.abort() };
}
