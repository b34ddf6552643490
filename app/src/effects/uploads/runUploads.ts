import { isTemporary, toApiError } from '../../helpers/apiError';
import { removeKeptFile } from '../../helpers/device/media/files';
import type { MediaKind } from '../../helpers/media/localMedia';
import { backoffMs, wait } from '../../helpers/wait';
import { outboxActions } from '../../reducers/outbox.reducer';
import { selectDraftItem } from '../../reducers/outbox.selectors';
import { uploadActions, type Upload } from '../../reducers/uploads.reducer';
import {
  selectNextUpload,
  selectStoredUploads,
} from '../../reducers/uploads.selectors';
import type { SessionContext } from '../effect';
import { mirrorToDevice } from '../storage/mirrorToDevice';
import { uploadRecords } from './queueUpload';
import { sendUpload, type Transfer } from './sendUpload';

const {
  uploadEnded,
  uploadFailed,
  uploadRefused,
  uploadRetried,
  uploadsResumed,
  uploadStored,
} = uploadActions;

/** After this many in a row that get no further, it waits for Retry or a new connection. */
const MAX_TRIES = 6;
/** Skips the shortest pauses of the backoff, in which nobody could read why it failed. */
const SKIPPED_BACKOFF_STEPS = 2;
const HELD_MS = 7 * 24 * 60 * 60 * 1000;

/** Sends the files of one kind, one at a time: several at once would all stall on poor Wi-Fi. */
function sendOneByOne(context: SessionContext, kind: MediaKind): void {
  const { dispatch, getState, onChange, run, signal } = context;
  const failures = new Map<string, number>();
  const furthest = new Map<string, number>();
  let transfer: Transfer | undefined;
  let isSending = false;

  function noteFailure({ id, ideaId }: Upload, thrown: unknown) {
    // Its draft has a new id by now, or it was withdrawn.
    if (getState().uploads.items[id]?.ideaId !== ideaId) {
      dispatch(uploadRetried(id));
      return;
    }
    const error = toApiError(thrown);
    if (error.code === 'removed') {
      dispatch(uploadEnded(id));
      return;
    }
    // After a 401 the session is over, so `dispatch` throws and the file waits for its owner.
    if (!isTemporary(error)) {
      dispatch(uploadRefused({ id, code: error.code, message: error.message }));
      // Its draft may have been discarded on another device, and a save finds that out.
      const isDraft = ideaId in getState().outbox.drafts;
      if (
        error.status === 404 &&
        isDraft &&
        !selectDraftItem(getState(), ideaId)
      )
        dispatch(outboxActions.saveQueued({ id: ideaId, now: Date.now() }));
      return;
    }
    const share = getState().uploads.progress[id] ?? 0;
    if (share > (furthest.get(id) ?? 0)) {
      furthest.set(id, share);
      failures.delete(id);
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
      const tried = upload;
      transfer = sendUpload(context, upload);
      await transfer.finished.catch((error) => noteFailure(tried, error));
    }
    transfer = undefined;
    isSending = false;
  }

  function startSending() {
    if (isSending) return;
    isSending = true;
    run(sendAll);
  }

  // It was withdrawn, or another browser tab has sent it.
  onChange(
    (state) => state.uploads.items,
    (items) => {
      if (transfer && !(transfer.id in items)) transfer.stop();
    },
  );
  signal.addEventListener('abort', () => transfer?.stop());
  onChange((state) => selectNextUpload(state, kind), startSending);
  startSending();
}

/** An upload leaves only after its withdrawal is in the outbox, so a restart in between loses neither. */
function dropWithdrawn({ dispatch, getState, onChange }: SessionContext): void {
  function drop() {
    const { withdrawnIds, closedDrafts } = getState().outbox;
    for (const { id, ideaId, parent } of selectStoredUploads(getState())) {
      if (id in withdrawnIds) dispatch(uploadEnded(id));
      // The draft may turn out to have been submitted, and its files must not arrive even then.
      else if (
        closedDrafts[ideaId] === 'discarded' ||
        (parent && parent.id in withdrawnIds)
      )
        dispatch(outboxActions.mediaWithdrawn({ id, ideaId, now: Date.now() }));
    }
  }
  onChange((state) => state.outbox.withdrawnIds, drop);
  onChange((state) => state.outbox.closedDrafts, drop);
  drop();
}

/** A form that is never opened again must not keep its files for ever. */
function dropAbandoned({ dispatch, getState }: SessionContext): void {
  for (const { id, form, position } of selectStoredUploads(getState())) {
    if (form !== undefined && Date.now() - position > HELD_MS)
      dispatch(uploadEnded(id));
  }
}

/** The queue of photos, videos and voice notes. It is apart from the outbox, so that text never waits for it. */
export async function runUploads(context: SessionContext): Promise<void> {
  const { dispatch, onAction, onChange, run } = context;
  await mirrorToDevice(context, {
    records: uploadRecords,
    select: (state) => state.uploads.items,
    stored: uploadStored,
  });

  onAction(uploadEnded.match, ({ payload: id }) =>
    run(() => removeKeptFile(id)),
  );
  dropWithdrawn(context);
  dropAbandoned(context);
  onChange(
    (state) => state.connection.online,
    (online) => online && dispatch(uploadsResumed()),
  );

  // One queue for each kind, so that a photo does not wait behind a video.
  sendOneByOne(context, 'photo');
  sendOneByOne(context, 'video');
  sendOneByOne(context, 'audio');
}
