import { useEffect, useMemo } from 'react';
import { newId } from '../helpers/newId';
import { outboxActions } from '../reducers/outbox.reducer';
import {
  refusalOf,
  selectQueue,
  type SendStatus,
} from '../reducers/outbox.selectors';
import type { CommentItem } from '../reducers/outbox.types';
import { useAppDispatch, useAppSelector } from './useStore';

const {
  commentEdited,
  commentQueued,
  commentsShown,
  ideaRetried,
  itemDiscarded,
} = outboxActions;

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
  send: (text: string, mentionIds?: string[]) => void;
  /** Edit, Retry and Discard are for comments that need attention. */
  edit: (id: string, text: string, mentionIds?: string[]) => void;
  retry: () => void;
  discard: (id: string) => void;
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
 * This person's comments on an idea that are not among those `shown` from the server, oldest
 * first. They belong at the end of the list.
 */
export function useOutboxComments(
  ideaId: string,
  shown: readonly { id: string }[] | undefined,
): CommentActions & { unsent: UnsentComment[] } {
  const dispatch = useAppDispatch();
  const queue = useAppSelector(selectQueue);
  const sent = useAppSelector((state) => state.outbox.sentComments);
  const shownIds = useMemo(() => new Set(shown?.map(({ id }) => id)), [shown]);

  useEffect(() => {
    const ids = sent.map(({ id }) => id).filter((id) => shownIds.has(id));
    if (ids.length > 0) dispatch(commentsShown(ids));
  }, [dispatch, sent, shownIds]);

  const unsent = useMemo(() => {
    const isMissing = (item: CommentItem) =>
      item.ideaId === ideaId && !shownIds.has(item.id);
    const queued = queue
      .filter((item) => item.kind === 'comment')
      .filter(isMissing);
    return [
      ...sent.filter(isMissing).map((item) => describe(item, 'sent', null)),
      ...queued.map((item) => {
        const refusal = refusalOf(queue, item);
        return describe(
          item,
          refusal === null ? 'waiting' : 'attention',
          refusal,
        );
      }),
    ];
  }, [ideaId, queue, sent, shownIds]);

  const actions = useMemo<CommentActions>(
    () => ({
      send: (text, mentionIds = []) =>
        dispatch(
          commentQueued({
            id: newId(),
            ideaId,
            text,
            mentionIds,
            now: Date.now(),
          }),
        ),
      edit: (id, text, mentionIds = []) =>
        dispatch(commentEdited({ id, text, mentionIds })),
      retry: () => dispatch(ideaRetried(ideaId)),
      discard: (id) => dispatch(itemDiscarded(id)),
    }),
    [dispatch, ideaId],
  );

  return { ...actions, unsent };
}
