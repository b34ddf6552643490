import type { Comment } from '@frontline/core';
import { useMemo } from 'react';
import { newId } from '../helpers/newId';
import { outboxActions } from '../reducers/outbox.reducer';
import {
  refusalOf,
  selectQueue,
  type SendStatus,
} from '../reducers/outbox.selectors';
import type { CommentItem } from '../reducers/outbox.types';
import { useAppDispatch, useAppSelector } from './useStore';

const { commentEdited, commentQueued, commentWithdrawn, ideaRetried } =
  outboxActions;

export type UnsentComment = {
  id: string;
  text: string;
  mentionIds: string[];
  createdAt: string;
  status: SendStatus;
  /** The server's reason, while the status is `attention`. */
  refusal: string | null;
};

type CommentActions = {
  /** Gives the new comment's id. */
  send: (text: string, mentionIds?: string[]) => string;
  edit: (id: string, text: string, mentionIds?: string[]) => void;
  retry: () => void;
  /** Takes a comment back, whether or not it has been sent. */
  withdraw: (id: string) => void;
};

function describe(
  item: CommentItem,
  status: SendStatus,
  refusal: string | null,
): UnsentComment {
  const { id, text, mentionIds, position } = item;
  const createdAt = new Date(position).toISOString();
  return { id, text, mentionIds, createdAt, status, refusal };
}

/**
 * Lays the outbox over an idea's comments from the server. `listed` is those without the ones that
 * were taken back or edited here, and `unsent` is this person's that are missing from it, oldest first.
 */
export function useOutboxComments(
  ideaId: string,
  fetched: readonly Comment[] | undefined,
): CommentActions & { listed: Comment[] | undefined; unsent: UnsentComment[] } {
  const dispatch = useAppDispatch();
  const queue = useAppSelector(selectQueue);
  const sent = useAppSelector((state) => state.outbox.sentComments);
  const withdrawnIds = useAppSelector((state) => state.outbox.withdrawnIds);

  const thread = useMemo(() => {
    const queued = queue.filter((item) => item.kind === 'comment');
    const edited = [...sent, ...queued].filter((item) => item.earlierTexts);
    const listed = fetched?.filter(
      ({ id, text }) =>
        !(id in withdrawnIds) &&
        !edited.some((item) => item.id === id && item.text !== text),
    );
    const isMissing = (item: CommentItem) =>
      item.ideaId === ideaId && !listed?.some(({ id }) => id === item.id);
    const unsent = [
      ...sent.filter(isMissing).map((item) => describe(item, 'sent', null)),
      ...queued.filter(isMissing).map((item) => {
        const refusal = refusalOf(queue, item);
        return describe(
          item,
          refusal === null ? 'waiting' : 'attention',
          refusal,
        );
      }),
    ];
    return { listed, unsent };
  }, [ideaId, queue, sent, withdrawnIds, fetched]);

  const actions = useMemo<CommentActions>(
    () => ({
      send(text, mentionIds = []) {
        const id = newId();
        dispatch(
          commentQueued({ id, ideaId, text, mentionIds, now: Date.now() }),
        );
        return id;
      },
      edit: (id, text, mentionIds = []) =>
        dispatch(commentEdited({ id, text, mentionIds })),
      retry: () => dispatch(ideaRetried(ideaId)),
      withdraw: (id) =>
        dispatch(commentWithdrawn({ id, ideaId, now: Date.now() })),
    }),
    [dispatch, ideaId],
  );

  return { ...actions, ...thread };
}
