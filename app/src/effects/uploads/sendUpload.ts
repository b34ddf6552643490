import { t } from 'i18next';
import { cacheMedia, uploadMedia } from '../../api/media';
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
  { dispatch }: SessionContext,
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
    const media = await dispatch(
      uploadMedia(upload, {
        file: { uri, mimeType },
        control,
        onProgress: (share) => dispatch(uploadProgressed({ id, share })),
      }),
    );
    if (!control.signal.aborted) await dispatch(cacheMedia(media));
    dispatch(uploadEnded(id));
  }

  return { id, finished: send(), stop: () => control.abort() };
}
