import { createSelector } from '@reduxjs/toolkit';
import type { DeviceState } from '.';
import type { MediaKind } from '../helpers/media/localMedia';
import type { UploadStatus } from '../helpers/media/uploadStatus';
import { selectIsOnServer } from './outbox.selectors';
import type { Upload } from './uploads.reducer';

export const selectStoredUploads = createSelector(
  [(state: DeviceState) => state.uploads.items],
  (items): Upload[] =>
    Object.values(items).sort((a, b) => a.position - b.position),
);

/** Without the files that a form still holds, which nobody has asked to send. */
export const selectUploads = createSelector([selectStoredUploads], (uploads) =>
  uploads.filter(({ form }) => form === undefined),
);

/** The file itself is at fault, so sending it again cannot help. */
const FINAL_CODES = [
  'unsupported_media',
  'damaged_media',
  'media_limit',
  'empty_file',
  'file_gone',
];

/** Whether its idea, and its comment if it has one, have reached the server. */
function selectHasHome(state: DeviceState, { ideaId, parent }: Upload) {
  const { items, withdrawnIds } = state.outbox;
  if (parent && (parent.id in items || parent.id in withdrawnIds)) return false;
  return selectIsOnServer(state, ideaId);
}

export function selectUploadStatus(
  state: DeviceState,
  upload: Upload,
): UploadStatus {
  const { id, form, refusal, refusalCode = '' } = upload;
  if (form !== undefined) return { is: 'held' };
  const share = state.uploads.progress[id];
  const fault = state.uploads.faults[id];
  if (share !== undefined) return { is: 'sending', share };
  if (refusal !== null) {
    const is = FINAL_CODES.includes(refusalCode) ? 'unusable' : 'failed';
    return { is, reason: refusal };
  }
  if (fault !== undefined) return { is: 'failed', reason: fault };
  if (!state.connection.online) return { is: 'offline' };
  return { is: selectHasHome(state, upload) ? 'queued' : 'draft' };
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
