import { isAnyOf } from '@reduxjs/toolkit';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { removeKeptFile } from '../../helpers/device/media/files';
import type { MediaKind } from '../../helpers/media/localMedia';
import { backoffMs, wait } from '../../helpers/wait';
import { uploadActions } from '../../reducers/uploads.reducer';
import {
  selectNextUpload,
  selectUploads,
} from '../../reducers/uploads.selectors';
import type { SessionContext } from '../effect';
import { mirrorToDevice } from '../storage/mirrorToDevice';
import { uploadRecords } from './queueUpload';
import { sendUpload, type Transfer } from './sendUpload';

const {
  uploadSucceeded,
  uploadFailed,
  uploadCancelled,
  uploadRefused,
  uploadRetried,
  uploadsResumed,
  uploadStored,
} = uploadActions;

/** Each try starts from the first byte, so after these it waits for Retry or a new connection. */
const MAX_TRIES = 6;
/** Skips the shortest pauses of the backoff, in which nobody could read why it failed. */
const SKIPPED_BACKOFF_STEPS = 2;

/** Sends the files of one kind, one at a time: several at once would all stall on poor Wi-Fi. */
function sendOneByOne(context: SessionContext, kind: MediaKind): void {
  const { dispatch, getState, onAction, onChange, run, signal } = context;
  const failures = new Map<string, number>();
  let transfer: Transfer | undefined;
  let isSending = false;

  function noteFailure(id: string, thrown: unknown) {
    const error = toApiError(thrown);
    // After a 401 the session is over, so `dispatch` throws and the file waits for its owner.
    if (!isTemporary(error)) {
      dispatch(uploadRefused({ id, message: error.message }));
      return;
    }
    dispatch(uploadFailed({ id, message: error.message }));
    const count = (failures.get(id) ?? 0) + 1;
    failures.set(id, count);
    if (count >= MAX_TRIES) return;
    run(async () => {
      await wait(backoffMs(SKIPPED_BACKOFF_STEPS + count), signal);
      const isLatest = failures.get(id) === count;
      if (isLatest && id in getState().uploads.faults) {
        dispatch(uploadRetried(id));
      }
    });
  }

  const next = () => selectNextUpload(getState(), kind);

  async function sendAll() {
    for (let upload = next(); upload; upload = next()) {
      const { id } = upload;
      transfer = sendUpload(context, upload);
      await transfer.finished.catch((error) => noteFailure(id, error));
    }
    transfer = undefined;
    isSending = false;
  }

  function startSending() {
    if (isSending) return;
    isSending = true;
    run(sendAll);
  }

  onAction(uploadCancelled.match, ({ payload: id }) => {
    if (transfer?.id === id) transfer.withdraw();
  });
  // Another browser tab has sent or cancelled it.
  onAction(uploadStored.match, ({ payload: { id, value } }) => {
    if (transfer?.id === id && !value) transfer.stop();
  });
  signal.addEventListener('abort', () => transfer?.stop());
  onChange((state) => selectNextUpload(state, kind), startSending);
  startSending();
}

/** The queue of photos and videos. It is apart from the outbox, so that text never waits for it. */
export async function runUploads(context: SessionContext): Promise<void> {
  const { dispatch, getState, onAction, onChange, run } = context;
  await mirrorToDevice(context, {
    records: uploadRecords,
    select: (state) => state.uploads.items,
    stored: uploadStored,
  });

  onAction(isAnyOf(uploadSucceeded, uploadCancelled), ({ payload: id }) =>
    run(() => removeKeptFile(id)),
  );
  onChange(
    (state) => state.outbox.closedDrafts,
    (closed) => {
      for (const { id, ideaId } of selectUploads(getState())) {
        if (closed[ideaId] === 'discarded') dispatch(uploadCancelled(id));
      }
    },
  );
  onChange(
    (state) => state.connection.online,
    (online) => online && dispatch(uploadsResumed()),
  );

  // One queue for each kind, so that a photo does not wait behind a video.
  sendOneByOne(context, 'photo');
  sendOneByOne(context, 'video');
}
