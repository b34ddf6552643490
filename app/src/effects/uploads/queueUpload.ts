import type { CycleStep } from '@frontline/core';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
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
  uploadActions,
  type Upload,
} from '../../reducers/uploads.reducer';
import { selectUploads } from '../../reducers/uploads.selectors';
import type { RootState } from '../effect';

export const uploadRecords = deviceRecords('upload', storedUpload);

/** `isDraft` also creates the draft, if nothing has been typed into it yet. */
export type UploadTarget = {
  ideaId: string;
  step: CycleStep;
  isDraft: boolean;
};

/** Resolves once the file is safe on the device. If it rejects, the caller still has the file. */
export function queueUpload(
  { ideaId, step, isDraft }: UploadTarget,
  { uri, ...media }: CaptionedMedia,
): ThunkAction<Promise<void>, RootState, unknown, UnknownAction> {
  return async (dispatch, getState) => {
    const { server, user } = getState().session;
    if (server === null || user === null) return;
    if (isDraft) {
      const draft = { id: ideaId, changes: {}, now: Date.now() };
      dispatch(outboxActions.draftEdited(draft));
    }

    const id = newId();
    const last = selectUploads(getState()).at(-1)?.position ?? 0;
    const position = Math.max(Date.now(), last + 1);
    const upload: Upload = {
      ...media,
      id,
      ideaId: currentDraftId(getState().outbox, ideaId),
      step,
      position,
      refusal: null,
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
  };
}
