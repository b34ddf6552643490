import { CYCLE_STEPS, mediaParentSchema } from '@frontline/core';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import * as z from 'zod';
import { deviceRecords } from '../../helpers/device/records';
import {
  keepFile,
  releaseFile,
  removeKeptFile,
} from '../../helpers/device/media/files';
import type { CaptionedMedia } from '../../helpers/media/localMedia';
import { newId } from '../../helpers/newId';
import { currentDraftId } from '../../reducers/outbox.items';
import { outboxActions } from '../../reducers/outbox.reducer';
import {
  storedUpload,
  UNREVIEWED,
  uploadActions,
  type Upload,
} from '../../reducers/uploads.reducer';
import { selectStoredUploads } from '../../reducers/uploads.selectors';
import type { RootState } from '../effect';

export const uploadRecords = deviceRecords('upload', storedUpload);

const ideaId = z.string();

/** `isDraft` also creates the draft, if nothing has been typed into it yet. */
const stepTarget = z.object({
  ideaId,
  step: z.enum(CYCLE_STEPS),
  isDraft: z.boolean(),
  /** So that a file which arrives after a reject stays with its attempt. */
  round: z.number().optional(),
});
export type StepTarget = z.infer<typeof stepTarget>;

export const uploadTarget = z.union([
  stepTarget,
  z.object({ ideaId, parent: mediaParentSchema }),
  z.object({ ideaId, form: z.string() }),
]);
export type UploadTarget = z.infer<typeof uploadTarget>;

function placeOf(
  target: UploadTarget,
): Pick<Upload, 'step' | 'round' | 'parent' | 'form'> {
  if ('step' in target) return { step: target.step, round: target.round };
  return 'parent' in target ? { parent: target.parent } : { form: target.form };
}

/** Gives the file's id once the file is safe on the device. If it rejects, the caller still has the file. */
export function queueUpload(
  target: UploadTarget,
  { uri, heldBecause, ...media }: CaptionedMedia,
  /** The position of a file that it must follow, whatever this device's clock says. */
  after = 0,
): ThunkAction<Promise<string>, RootState, unknown, UnknownAction> {
  return async (dispatch, getState) => {
    const { server, user } = getState().session;
    if (server === null || user === null) throw new Error(t('sync.failed'));
    if ('isDraft' in target && target.isDraft) {
      const draft = { id: target.ideaId, changes: {}, now: Date.now() };
      dispatch(outboxActions.draftEdited(draft));
    }

    const id = newId();
    const last = selectStoredUploads(getState()).at(-1)?.position ?? 0;
    const position = Math.max(Date.now(), last + 1, after + 1);
    const upload: Upload = {
      ...media,
      id,
      ideaId: currentDraftId(getState().outbox, target.ideaId),
      ...placeOf(target),
      position,
      refusal: null,
      // A form's files wait for their author anyway.
      ...(heldBecause &&
        !('form' in target) && {
          refusal: heldBecause,
          refusalCode: UNREVIEWED,
        }),
    };
    try {
      await keepFile(id, uri);
      await uploadRecords.write({ server, user }, id, upload);
    } catch {
      await removeKeptFile(id).catch(() => undefined);
      throw new Error(t('media.noRoom'));
    }
    releaseFile(uri);

    // If the session changed meanwhile, the upload stays stored until its owner signs in again.
    if (getState().session.user?.id === user.id) {
      dispatch(uploadActions.uploadStored({ id, value: upload }));
    }
    return id;
  };
}
