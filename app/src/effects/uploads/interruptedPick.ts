import { MEDIA_LIMITS } from '@frontline/core';
import type { UnknownAction } from '@reduxjs/toolkit';
import { prepareBatch } from '../../helpers/device/media/prepare';
import { interruptedPick } from '../../helpers/device/media/sources';
import { parseJson } from '../../helpers/parseJson';
import { showToast } from '../../helpers/toast';
import { fieldsSaved } from '../../reducers/savedFields.reducer';
import type { SessionContext } from '../effect';
import { queueUpload, uploadTarget, type UploadTarget } from './queueUpload';

const PICK_TARGET_ID = 'pickingFor';

/** Notes on the device where the files go while the library is open. Null when it has closed. */
export function pickingFor(target: UploadTarget | null): UnknownAction {
  const value = target ? { target: JSON.stringify(target) } : undefined;
  return fieldsSaved({ id: PICK_TARGET_ID, value });
}

/** Android may end the app behind its picker. What was chosen is attached at the next start. */
export function finishInterruptedPick({
  dispatch,
  getState,
  run,
}: SessionContext): void {
  const note = getState().savedFields[PICK_TARGET_ID]?.target ?? null;
  const target = parseJson(uploadTarget, note);
  if (!target) return;
  dispatch(pickingFor(null));
  run(async () => {
    const files = await interruptedPick();
    const { ready, refusals } = await prepareBatch(files, MEDIA_LIMITS.perStep);
    for (const media of ready) {
      await dispatch(queueUpload(target, { ...media, caption: '' }));
    }
    if (refusals.length > 0) showToast(refusals.join('\n'), 'error');
  });
}
