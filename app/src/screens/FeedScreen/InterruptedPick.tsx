import { MEDIA_LIMITS } from '@frontline/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useCapture } from '../../components/media/capture/useCapture';
import { takePickTarget } from '../../effects/uploads/interruptedPick';
import { queueUpload } from '../../effects/uploads/queueUpload';
import { interruptedPick } from '../../helpers/device/media/sources';
import { useAppDispatch } from '../../hooks/useStore';

/**
 * Android may end the app behind its picker. What was chosen opens for review at the next start,
 * since its owner may have meant to blur it first.
 */
export function InterruptedPick(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { takeFiles, refusal, overlay } = useCapture();

  const resume = useEffectEvent(async () => {
    const target = dispatch(takePickTarget());
    if (!target) return;
    await takeFiles(
      {
        purpose: 'interrupted',
        accepts: 'pictures',
        room: MEDIA_LIMITS.perStep,
        onUse: (file) => dispatch(queueUpload(target, file)),
      },
      await interruptedPick().catch(() => []),
    );
  });
  useEffect(() => void resume(), []);

  return (
    <>
      <ErrorNotice error={refusal} />
      {overlay}
    </>
  );
}
