import type { Comment } from '@frontline/core';
import { t } from 'i18next';
import { baseApi } from '../../api/baseApi';
import { commentsApi, correctComment, postComment } from '../../api/comments';
import { toApiError } from '../../helpers/apiError';
import { outboxActions } from '../../reducers/outbox.reducer';
import type { CommentItem } from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';
import { refusal } from './park';

const { commentSent, commentsListed, itemRemoved, otherTextShown } =
  outboxActions;

/** The server keeps the first text that it got under an id, so a later edit has to follow it. */
async function sendEdit(
  { dispatch }: SessionContext,
  item: CommentItem,
  { text }: Comment,
) {
  if (!item.earlierTexts || text === item.text) return;
  if (!item.earlierTexts.includes(text)) {
    dispatch(otherTextShown({ id: item.id, text }));
    throw refusal('edit_conflict', t('sync.commentChanged', { text }));
  }
  await dispatch(correctComment({ ...item, expected: { text } }));
}

/** Delivers a comment, or rejects with an `ApiError`. One that is edited meanwhile stays queued. */
export async function sendComment(
  context: SessionContext,
  item: CommentItem,
): Promise<void> {
  const { dispatch } = context;
  try {
    const stored = await dispatch(postComment(item));
    // Only a comment that has been deleted or removed has no text.
    if (stored.text === '') dispatch(itemRemoved(item.id));
    else await sendEdit(context, item, stored);
    dispatch(commentSent(item));
  } catch (error) {
    if (toApiError(error).code !== 'removed') throw error;
    dispatch(itemRemoved(item.id));
  }
  dispatch(
    baseApi.util.invalidateTags([{ type: 'Comments', id: item.ideaId }]),
  );
}

/**
 * A sent comment shows above its thread only until the thread has been fetched again. If it is not
 * in that reply, it is on a later page or has been deleted.
 */
export function forgetListedComments({
  dispatch,
  getState,
  onAction,
}: SessionContext): void {
  const { getComments } = commentsApi.endpoints;
  const sentBefore = new Map<string, string[]>();

  onAction(getComments.matchPending, ({ meta: { arg } }) => {
    const isNextPage = 'direction' in arg && arg.direction !== undefined;
    if (isNextPage) return;
    const ids = getState()
      .outbox.sentComments.filter(({ ideaId }) => ideaId === arg.originalArgs)
      .map(({ id }) => id);
    sentBefore.set(arg.originalArgs, ids);
  });
  onAction(getComments.matchFulfilled, ({ meta: { arg } }) => {
    const ids = sentBefore.get(arg.originalArgs);
    sentBefore.delete(arg.originalArgs);
    if (ids?.length) dispatch(commentsListed(ids));
  });
  onAction(getComments.matchRejected, ({ meta: { arg, condition } }) => {
    if (!condition) sentBefore.delete(arg.originalArgs);
  });
}
