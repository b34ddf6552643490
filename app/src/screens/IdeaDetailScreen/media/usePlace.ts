import { MEDIA_LIMITS, type Media } from '@frontline/core';
import type { CaptureRequest } from '../../../components/media/capture/useCapture';
import { pickingFor } from '../../../effects/uploads/interruptedPick';
import {
  queueUpload,
  type UploadTarget,
} from '../../../effects/uploads/queueUpload';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useUploads, type UnsentFile } from '../../../hooks/useUploads';

/** The files of one step, parent or form. */
export type Place = {
  ideaId: string;
  attached: Media[];
  unsent: UnsentFile[];
  /** How many of its places are taken. A file that the server has refused takes none. */
  count: number;
  /** For the camera, to add to this place. */
  adding: Pick<CaptureRequest, 'room' | 'onUse' | 'onPicking'>;
  retry: (id: string) => void;
  withdraw: (id: string, reason?: string) => void;
};

function isFor(target: UploadTarget, file: Media | UnsentFile): boolean {
  if ('form' in target) return 'form' in file && file.form === target.form;
  if ('parent' in target) return file.parent?.id === target.parent.id;
  return !file.parent && file.step === target.step;
}

/** Lays what this device has added and taken back over the server's `media`, for any place of one idea. */
export function usePlaces(
  ideaId: string,
  media: Media[],
): (target: UploadTarget) => Place {
  const dispatch = useAppDispatch();
  const { uploads, retry, withdraw } = useUploads(ideaId);
  const withdrawnIds = useAppSelector((state) => state.outbox.withdrawnIds);

  return (target) => {
    const attached = media.filter(
      (item) => isFor(target, item) && !(item.id in withdrawnIds),
    );
    // The server may have a file whose reply was lost.
    const unsent = uploads.filter(
      (upload) =>
        isFor(target, upload) && !attached.some(({ id }) => id === upload.id),
    );
    const coming = unsent.filter(({ refusal }) => refusal === null);
    // A colleague may take the last place while a file waits here.
    const count = Math.min(
      MEDIA_LIMITS.perStep,
      attached.length + coming.length,
    );

    return {
      ideaId,
      attached,
      unsent,
      count,
      adding: {
        room: MEDIA_LIMITS.perStep - count,
        onUse: (file) =>
          dispatch(queueUpload(target, file, attached.at(-1)?.position)),
        onPicking: (isPicking) =>
          dispatch(pickingFor(isPicking ? target : null)),
      },
      retry,
      withdraw,
    };
  };
}

export function usePlace(target: UploadTarget, media: Media[]): Place {
  return usePlaces(target.ideaId, media)(target);
}
