import { createSelector } from '@reduxjs/toolkit';
import type { DeviceState } from '.';
import type { MediaKind } from '../helpers/media/localMedia';
import type { UploadStatus } from '../helpers/media/uploadStatus';
import { selectIsOnServer } from './outbox.selectors';
import type { Upload } from './uploads.reducer';

export const selectUploads = createSelector(
  [(state: DeviceState) => state.uploads.items],
  (items): Upload[] =>
    Object.values(items).sort((a, b) => a.position - b.position),
);

export function selectUploadStatus(
  state: DeviceState,
  { id, ideaId, refusal }: Upload,
): UploadStatus {
  const share = state.uploads.progress[id];
  const fault = state.uploads.faults[id];
  if (share !== undefined) return { is: 'sending', share };
  if (refusal !== null) return { is: 'failed', reason: refusal };
  if (fault !== undefined) return { is: 'failed', reason: fault };
  if (!state.connection.online) return { is: 'offline' };
  return { is: selectIsOnServer(state, ideaId) ? 'queued' : 'draft' };
}

/** The oldest file of this kind that can go now. One that has failed holds up no other. */
export function selectNextUpload(
  state: DeviceState,
  kind: MediaKind,
): Upload | undefined {
  return selectUploads(state).find(
    (upload) =>
      upload.kind === kind && selectUploadStatus(state, upload).is === 'queued',
  );
}
