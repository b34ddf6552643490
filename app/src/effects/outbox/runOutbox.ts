import { deviceRecords } from '../../helpers/device/records';
import {
  clashingFields,
  hasUnsentChanges,
  isComplete,
} from '../../reducers/draftRules';
import { outboxActions } from '../../reducers/outbox.reducer';
import {
  selectDraftItem,
  selectNextItem,
} from '../../reducers/outbox.selectors';
import { outboxItem, storedDraft } from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';
import { keepTrying } from '../keepTrying';
import { mirrorToDevice } from '../storage/mirrorToDevice';
import { forgetListedComments } from './sendComment';
import { sendWithdrawals } from './sendWithdrawals';
import { createWritingSender } from './sendWriting';

const { draftStored, failingItemsRetried, itemStored, saveQueued } =
  outboxActions;

/** A draft is on the device with each keystroke, and goes to the server when typing pauses. */
const TYPING_PAUSE_MS = 1500;
/** The browser tab that wrote something sends it. Other tabs wait this long before they do. */
const OTHER_TAB_MS = 5000;
const FAILING_RETRY_MS = 5 * 60_000;

function queueChangedDrafts({
  dispatch,
  getState,
  onChange,
  signal,
}: SessionContext) {
  function queue() {
    for (const draft of Object.values(getState().outbox.drafts)) {
      const isQueued = selectDraftItem(getState(), draft.id) !== undefined;
      const canGo =
        isComplete(draft.fields) && clashingFields(draft).length === 0;
      if (!isQueued && canGo && hasUnsentChanges(draft)) {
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

/** The fault may have been mended, so an item that the server kept failing on is not left for good. */
function retryFailingItems({ dispatch, onChange, signal }: SessionContext) {
  const retry = () => dispatch(failingItemsRetried());
  retry();
  const timer = setInterval(retry, FAILING_RETRY_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  onChange(
    (state) => state.connection.online,
    (online) => online && retry(),
  );
}

/** Keeps one of the outbox's two lines moving while there is a connection. */
function runLine(context: SessionContext, sendNext: () => Promise<boolean>) {
  const { getState, onChange } = context;
  const start = keepTrying(
    context,
    async () => getState().connection.online && sendNext(),
  );
  onChange(
    (state) => state.outbox.items,
    (_, action) => start(itemStored.match(action) ? OTHER_TAB_MS : 0),
  );
  onChange(
    (state) => state.connection.online,
    () => start(),
  );
  // A choice of Before or After waits for its photo.
  onChange(
    (state) => selectNextItem(state)?.kind === 'choice',
    (isDue) => isDue && start(),
  );
  start();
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
  forgetListedComments(context);
  retryFailingItems(context);

  runLine(context, () => sendWithdrawals(context));
  runLine(context, createWritingSender(context));
}
