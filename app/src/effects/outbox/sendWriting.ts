import { t } from 'i18next';
import { fetchProfile } from '../../api/session';
import { isTemporary, toApiError, type ApiError } from '../../helpers/apiError';
import { outboxActions } from '../../reducers/outbox.reducer';
import { selectNextItem } from '../../reducers/outbox.selectors';
import { KEEPS_FAILING, type Writing } from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';
import { park, refusal } from './park';
import { sendChoice } from './sendChoice';
import { sendComment } from './sendComment';
import { sendDraft } from './sendDraft';
import { sendReading } from './sendReading';

const { backoffChanged } = outboxActions;

/** How often in a row a working server may fail on one item before that item is parked. */
const MAX_FAULTS = 5;

/** A server that is down, or says with 503 that it is, fails on everything. That is no item's fault. */
async function isFaultOfItem(
  { session }: SessionContext,
  { status }: ApiError,
): Promise<boolean> {
  if (status < 500 || status === 503) return false;
  return fetchProfile(session).then(
    () => true,
    () => false,
  );
}

function send(context: SessionContext, item: Writing): Promise<void> {
  if (item.kind === 'comment') return sendComment(context, item);
  if (item.kind === 'reading') return sendReading(context, item);
  if (item.kind === 'choice') return sendChoice(context, item);
  return sendDraft(context, item);
}

/**
 * Sends drafts, comments and readings one at a time, oldest first. Browser tabs need no lock: each sends an
 * item only after all earlier ones were acknowledged, and the server ignores an id that it has.
 */
export function createWritingSender(
  context: SessionContext,
): () => Promise<boolean> {
  const { dispatch, getState } = context;
  const faults = new Map<string, number>();

  return async () => {
    const item = selectNextItem(getState());
    if (!item) return false;
    const earlierFaults = faults.get(item.id) ?? 0;
    faults.delete(item.id);
    dispatch(backoffChanged(false));
    try {
      await send(context, item);
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!isTemporary(error)) {
        park(context, item, error);
        return true;
      }
      const count = (await isFaultOfItem(context, error))
        ? earlierFaults + 1
        : 0;
      faults.set(item.id, count);
      if (count < MAX_FAULTS) {
        dispatch(backoffChanged(true));
        throw error;
      }
      const reason = refusal(KEEPS_FAILING, t('sync.keepsFailing'));
      park(context, item, reason, { isQuiet: count > MAX_FAULTS });
    }
    return true;
  };
}
