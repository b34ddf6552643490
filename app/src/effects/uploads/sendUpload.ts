import { t } from 'i18next';
import { cacheMedia, uploadMedia, withdrawMedia } from '../../api/media';
import { findKeptFile } from '../../helpers/device/media/files';
import { uploadActions, type Upload } from '../../reducers/uploads.reducer';
import type { SessionContext } from '../effect';

const { uploadSucceeded, uploadFailed, uploadProgressed } = uploadActions;

export type Transfer = {
  id: string;
  /** Rejects with an `ApiError`. */
  finished: Promise<void>;
  /** Aborts the request. If the server already has the file, it keeps it. */
  stop: () => void;
  /** Cancels the upload, and deletes the file from the server if it arrives anyway. */
  withdraw: () => void;
};

/** One try at one file. */
export function sendUpload(
  { dispatch }: SessionContext,
  upload: Upload,
): Transfer {
  const { id, mimeType } = upload;
  const control = new AbortController();
  let isFullySent = false;
  let isWithdrawn = false;

  async function send() {
    dispatch(uploadProgressed({ id, share: 0 }));
    const uri = await findKeptFile(id);
    if (uri === null) {
      dispatch(uploadFailed({ id, message: t('media.upload.gone') }));
      return;
    }
    const media = await dispatch(
      uploadMedia(upload, {
        file: { uri, mimeType },
        control,
        onProgress(share) {
          isFullySent = share >= 1;
          dispatch(uploadProgressed({ id, share }));
        },
      }),
    );
    if (!isWithdrawn) await dispatch(cacheMedia(media));
    if (isWithdrawn) {
      await dispatch(withdrawMedia(media));
    } else {
      dispatch(uploadSucceeded(id));
    }
  }

  return {
    id,
    finished: send(),
    stop: () => control.abort(),
    withdraw() {
      isWithdrawn = true;
      // Once the last byte is sent, aborting would not stop the server from storing it.
      if (!isFullySent) control.abort();
    },
  };
}
