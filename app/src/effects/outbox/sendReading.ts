import { baseApi } from '../../api/baseApi';
import { postReading, readingsApi } from '../../api/readings';
import { toApiError } from '../../helpers/apiError';
import { outboxActions } from '../../reducers/outbox.reducer';
import type { ReadingItem } from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';
import { sendWithdrawals } from './sendWithdrawals';

/** Delivers a reading, or rejects with an `ApiError`. */
export async function sendReading(
  context: SessionContext,
  item: ReadingItem,
): Promise<void> {
  const { dispatch } = context;
  const id = item.ideaId;
  // A cycle that was taken back and marked again would be refused as a double.
  if (item.clip) await sendWithdrawals(context, id);
  try {
    const stored = await dispatch(postReading(item));
    // Otherwise it would be missing from the chart until the list has been fetched again.
    dispatch(
      readingsApi.util.updateQueryData('getReadings', id, ({ pages }) => {
        const listed = pages.flatMap(({ items }) => items);
        if (!listed.some((reading) => reading.id === stored.id))
          pages[0]?.items.unshift(stored);
      }),
    );
  } catch (error) {
    if (toApiError(error).code !== 'removed') throw error;
  }
  dispatch(outboxActions.itemRemoved(item.id));
  dispatch(
    baseApi.util.invalidateTags([
      { type: 'Readings', id },
      { type: 'Idea', id },
    ]),
  );
}
