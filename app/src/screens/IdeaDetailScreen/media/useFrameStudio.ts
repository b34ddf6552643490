import { MEDIA_LIMITS, type CycleStep, type Idea } from '@frontline/core';
import { useTranslation } from 'react-i18next';
import { queueUpload } from '../../../effects/uploads/queueUpload';
import { releaseFile } from '../../../helpers/device/media/files';
import type { PickedFile } from '../../../helpers/media/localMedia';
import { showToast } from '../../../helpers/toast';
import { useAppDispatch } from '../../../hooks/useStore';
import { useHostedCapture } from './CaptureHost';
import { usePlaces } from './usePlace';

/** Takes over the frame's file. `onQueued` gets the id that the photo will have on the server. */
export type OpenFrame = (
  frame: PickedFile,
  step: CycleStep,
  onQueued?: (mediaId: string) => void,
) => void;

/** Opens a frame of a video for review and mark-up, and attaches it to a step as a photo. */
export function useFrameStudio(
  idea: Pick<Idea, 'id' | 'round' | 'media'>,
): OpenFrame {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const capture = useHostedCapture();
  const placeOf = usePlaces(idea.id, idea.media);
  const max = MEDIA_LIMITS.perStep;

  return (frame, step, onQueued) => {
    const target = { ideaId: idea.id, step, round: idea.round, isDraft: false };
    if (placeOf(target).count >= max) {
      releaseFile(frame.uri);
      showToast(t('media.stepFull', { max }), 'error');
      return;
    }
    void capture.takeFiles(
      {
        purpose: step,
        accepts: 'photos',
        room: 1,
        async onUse(photo) {
          const id = await dispatch(queueUpload(target, photo));
          onQueued?.(id);
        },
      },
      [frame],
    );
  };
}
