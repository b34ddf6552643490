import { t } from 'i18next';
import { cacheMedia, uploadMedia, withdrawMedia } from '../../api/media';
import { findKeptFile } from '../../helpers/device/media/files';
import { uploadActions, type Upload } from '../../reducers/uploads.reducer';
import type { SessionContext } from '../effect';

const { uploadArrived, uploadBrokeOff, uploadProgressed } = uploadActions;

export type Transfer = {
  id: string;
  /** Rejects with an `ApiError`. */
  finished: Promise<void>;
  /** Breaks it off, and leaves the server with whatever it has. */
  stop: () => void;
  /** Sees to it that the server ends up without the file. */
  withdraw: () => void;
};

/** One try at one file. */
export function sendUpload(
  { dispatch }: SessionContext,
  upload: Upload,
): Transfer {
  const { id, mimeType } = upload;
  const control = new AbortController();
  let hasLeft = false;
  let isWithdrawn = false;

  async function send() {
    dispatch(uploadProgressed({ id, share: 0 }));
    const uri = await findKeptFile(id);
    if (uri === null) {
      dispatch(uploadBrokeOff({ id, message: t('media.upload.gone') }));
      return;
    }
    const media = await dispatch(
      uploadMedia(upload, {
        file: { uri, mimeType },
        control,
        onProgress(share) {
          hasLeft = share >= 1;
          dispatch(uploadProgressed({ id, share }));
        },
      }),
    );
    if (!isWithdrawn) await dispatch(cacheMedia(media));
    if (isWithdrawn) {
      await dispatch(withdrawMedia(media));
    } else {
      dispatch(uploadArrived(id));
    }
  }

  return {
    id,
    finished: send(),
    stop: () => control.abort(),
    withdraw() {
      isWithdrawn = true;
      // With the last byte gone, hanging up would not keep the server from storing it.
      if (!hasLeft) control.abort();
    },
  };
}
