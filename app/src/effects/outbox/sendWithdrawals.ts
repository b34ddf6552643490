import { t } from 'i18next';
import { baseApi, type ApiThunk, type TagType } from '../../api/baseApi';
import { deleteComment } from '../../api/comments';
import { deleteDraft } from '../../api/drafts';
import { deleteMedia } from '../../api/media';
import { deleteReading } from '../../api/readings';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { outboxActions } from '../../reducers/outbox.reducer';
import { selectWithdrawals } from '../../reducers/outbox.selectors';
import type { Withdrawal } from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';
import { tryEach } from '../keepTrying';
import { park, refusal } from './park';

/** It is gone already, or never arrived and now never will. */
const DONE_CODES = ['not_found', 'removed', 'comment_removed'];

const OUTDATES: Record<Withdrawal['kind'], TagType[]> = {
  discard: ['Feed'],
  deleteComment: ['Comments'],
  deleteMedia: ['Idea', 'Comments'],
  deleteReading: ['Idea', 'Readings'],
};

function requestFor(item: Withdrawal): ApiThunk<unknown> {
  switch (item.kind) {
    case 'discard':
      return deleteDraft(item.ideaId);
    case 'deleteComment':
      return deleteComment(item.targetId);
    case 'deleteReading':
      return deleteReading(item.targetId);
    case 'deleteMedia':
      return deleteMedia(
        { id: item.targetId, ideaId: item.ideaId },
        item.reason,
      );
  }
}

async function sendWithdrawal(context: SessionContext, item: Withdrawal) {
  const { dispatch } = context;
  const id = item.ideaId;
  try {
    await dispatch(requestFor(item));
    dispatch(outboxActions.itemRemoved(item.id));
  } catch (thrown) {
    const error = toApiError(thrown);
    if (isTemporary(error)) throw error;
    if (DONE_CODES.includes(error.code))
      dispatch(outboxActions.itemRemoved(item.id));
    else if (error.code === 'submitted')
      park(context, item, refusal(error.code, t('sync.wasSubmitted')));
    else park(context, item, error);
  }
  const tags = OUTDATES[item.kind].map((type) =>
    type === 'Feed' ? type : { type, id },
  );
  dispatch(baseApi.util.invalidateTags(tags));
}

/**
 * Tells the server of everything that was taken back, or of what was on one idea. The server
 * remembers each id, so a withdrawal may overtake what it withdraws, and waits for nothing.
 */
export async function sendWithdrawals(
  context: SessionContext,
  ideaId?: string,
): Promise<boolean> {
  const waiting = selectWithdrawals(context.getState()).filter(
    (item) =>
      item.refusal === null && (ideaId === undefined || item.ideaId === ideaId),
  );
  await tryEach(waiting, (item) => sendWithdrawal(context, item));
  return waiting.length > 0;
}
