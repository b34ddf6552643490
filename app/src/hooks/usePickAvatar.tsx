import { useState, type ReactElement } from 'react';
import { uploadAvatar } from '../api/profile';
import { useCapture } from '../components/media/capture/useCapture';
import { releaseFile } from '../helpers/device/media/files';
import type { LocalMedia } from '../helpers/media/localMedia';
import { useAppDispatch } from './useStore';

type AvatarPicker = {
  pick: () => void;
  isUploading: boolean;
  /** Why the chosen file was turned down. */
  error: string | undefined;
  /** The sheet, the camera and any note on permissions. Render it below the button. */
  sheet: ReactElement;
};

/** Takes or picks a profile photo. It is not queued: a failure shows beside the photo, to try again. */
export function usePickAvatar(): AvatarPicker {
  const dispatch = useAppDispatch();
  const [isUploading, setUploading] = useState(false);

  async function upload(file: LocalMedia) {
    setUploading(true);
    await dispatch(uploadAvatar(file)).finally(() => setUploading(false));
    releaseFile(file.uri);
  }

  const { chooseSource, refusal, notes, overlay } = useCapture();
  return {
    pick: () =>
      chooseSource({
        purpose: 'avatar',
        accepts: 'avatar',
        room: 1,
        onUse: upload,
      }),
    isUploading,
    error: refusal,
    sheet: (
      <>
        {notes}
        {overlay}
      </>
    ),
  };
}
