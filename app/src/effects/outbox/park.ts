import { t } from 'i18next';
import type { ApiError } from '../../helpers/apiError';
import { showToast } from '../../helpers/toast';
import { isWithdrawal } from '../../reducers/outbox.items';
import { outboxActions } from '../../reducers/outbox.reducer';
import type { OutboxItem } from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';

/** A refusal in the app's own words. */
export function refusal(code: string, message: string): ApiError {
  return { status: 422, code, message, unmet: [] };
}

/** Sets an item aside for its author, unless it has left the queue meanwhile. */
export function park(
  { dispatch, getState }: SessionContext,
  item: OutboxItem,
  { code, message }: ApiError,
  { isQuiet = false } = {},
): void {
  if (!(item.id in getState().outbox.items)) return;
  // After a 401 the session is over, so `dispatch` throws and the item stays queued for its author.
  dispatch(outboxActions.itemRefused({ id: item.id, code, message }));
  if (isQuiet) return;
  const key = isWithdrawal(item) ? 'sync.withdrawalRefused' : 'sync.refused';
  showToast(t(key, { reason: message }), 'error');
}
