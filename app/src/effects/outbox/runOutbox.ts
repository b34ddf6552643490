import { t } from 'i18next';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { deviceRecords } from '../../helpers/device/records';
import { showToast } from '../../helpers/toast';
import { backoffMs } from '../../helpers/wait';
import { isComplete } from '../../reducers/draftRules';
import { outboxActions } from '../../reducers/outbox.reducer';
import {
  hasUnsentChanges,
  selectDraftItem,
  selectNextItem,
} from '../../reducers/outbox.selectors';
import { outboxItem, storedDraft } from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';
import { mirrorToDevice } from '../storage/mirrorToDevice';
import { sendItem } from './sendItem';

const { draftStored, itemStored, itemRefused, saveQueued, backoffChanged } =
  outboxActions;

/** A draft is on the device with each keystroke, and goes to the server when typing pauses. */
const TYPING_PAUSE_MS = 1500;
/** The browser tab that wrote something sends it. Other tabs wait this long before they do. */
const OTHER_TAB_MS = 5000;

function queueChangedDrafts({
  dispatch,
  getState,
  onChange,
  signal,
}: SessionContext) {
  function queue() {
    for (const draft of Object.values(getState().outbox.drafts)) {
      const isQueued = selectDraftItem(getState(), draft.id) !== undefined;
      if (!isQueued && hasUnsentChanges(draft) && isComplete(draft.fields)) {
        dispatch(saveQueued({ id: draft.id, now: Date.now() }));
      }
    }
  }

  let pause: ReturnType<typeof setTimeout> | undefined;
  onChange(
    (state) => state.outbox.drafts,
    (_, action) => {
      clearTimeout(pause);
      pause = setTimeout(
        queue,
        draftStored.match(action) ? OTHER_TAB_MS : TYPING_PAUSE_MS,
      );
    },
  );
  signal.addEventListener('abort', () => clearTimeout(pause));
  queue();
}

/**
 * Sends one item at a time, oldest first. Browser tabs need no lock: each sends an item only after
 * all earlier ones were acknowledged, and the server ignores an id that it already has.
 */
function sendInOrder(context: SessionContext) {
  const { dispatch, getState, onChange, run, signal } = context;
  let isSending = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const nextItem = () =>
    getState().connection.online ? selectNextItem(getState()) : undefined;

  async function sendAll() {
    for (let item = nextItem(); item; item = nextItem()) {
      try {
        await sendItem(context, item);
        failures = 0;
      } catch (thrown) {
        const error = toApiError(thrown);
        if (isTemporary(error)) {
          dispatch(backoffChanged(true));
          startSendingIn(backoffMs(failures++));
          break;
        }
        // After a 401 the session is over, so `dispatch` throws and the item stays queued for its author.
        dispatch(itemRefused({ id: item.id, refusal: error.message }));
        showToast(t('sync.refused', { reason: error.message }), 'error');
      }
    }
    isSending = false;
  }

  function startSendingIn(ms: number) {
    clearTimeout(retry);
    if (!signal.aborted) retry = setTimeout(startSending, ms);
  }

  function startSending() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retry);
    run(async () => {
      dispatch(backoffChanged(false));
      await sendAll();
    });
  }

  onChange(
    (state) => state.outbox.items,
    (_, action) => {
      if (itemStored.match(action)) startSendingIn(OTHER_TAB_MS);
      else startSending();
    },
  );
  onChange((state) => state.connection.online, startSending);
  signal.addEventListener('abort', () => clearTimeout(retry));
  startSending();
}

export async function runOutbox(context: SessionContext): Promise<void> {
  // Drafts first: if the app is killed between two writes, an item may lack its draft, which is
  // harmless, but a draft never loses its item.
  await mirrorToDevice(context, {
    records: deviceRecords('draft', storedDraft),
    select: (state) => state.outbox.drafts,
    stored: draftStored,
  });
  await mirrorToDevice(context, {
    records: deviceRecords('outbox', outboxItem),
    select: (state) => state.outbox.items,
    stored: itemStored,
  });
  queueChangedDrafts(context);
  sendInOrder(context);
}
