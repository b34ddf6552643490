import type { Comment, Idea } from '@frontline/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCommentsInfiniteQuery } from '../../../api/comments';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Panel } from '../../../components/Panel';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { useOutboxComments } from '../../../hooks/useOutboxComments';
import { usePagedList } from '../../../hooks/usePagedList';
import { CommentItem } from './CommentItem';
import { Composer, type ComposerRef } from './Composer';
import { UnsentItem } from './UnsentItem';

type Props = {
  idea: Idea;
  /** As it was when the screen opened, since looking at the idea moves it. */
  lastSeenAt: string | null | undefined;
};

/** Newest first, below the field: however long the thread, what changed is in view. */
export function CommentsPanel({ idea, lastSeenAt }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const composer = useRef<ComposerRef>(null);
  const {
    items: comments,
    error,
    onRefresh,
    onLoadMore,
    loadingMore,
  } = usePagedList(useGetCommentsInfiniteQuery(idea.id));
  const outbox = useOutboxComments(idea.id, comments);
  const isEmpty =
    (comments?.length ?? idea.commentCount) + outbox.unsent.length === 0;
  const isNew = ({ authorId, createdAt }: Comment) =>
    lastSeenAt !== undefined &&
    createdAt > (lastSeenAt ?? '') &&
    authorId !== me.id;

  return (
    <Panel>
      {idea.can.comment && (
        <Composer
          ref={composer}
          id={idea.id}
          people={idea.people}
          onSubmit={outbox.send}
        />
      )}
      {[...outbox.unsent].reverse().map((comment) => (
        <UnsentItem
          key={comment.id}
          idea={idea}
          comment={comment}
          onEdit={outbox.edit}
          onRetry={outbox.retry}
          onDiscard={outbox.discard}
        />
      ))}
      {comments?.map((comment) => (
        <CommentItem
          key={comment.id}
          idea={idea}
          comment={comment}
          isNew={isNew(comment)}
          onReply={(author) => composer.current?.replyTo(author)}
        />
      ))}
      {isEmpty ? (
        <Text variant="meta">
          {t(idea.can.comment ? 'comments.empty' : 'comments.emptyClosed')}
        </Text>
      ) : (
        !comments && !error && <Skeleton count={1} />
      )}
      <ErrorNotice error={error} onRetry={onRefresh} />
      {onLoadMore && (
        <Button
          variant="secondary"
          label={t('comments.earlier')}
          busy={loadingMore}
          disabled={!online}
          onPress={onLoadMore}
        />
      )}
    </Panel>
  );
}
