import type { Idea } from '@frontline/core';
import { Fragment, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCommentsInfiniteQuery } from '../../../api/comments';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Panel } from '../../../components/Panel';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../helpers/format';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { useOutboxComments } from '../../../hooks/useOutboxComments';
import { usePagedList } from '../../../hooks/usePagedList';
import { tones } from '../../../theme';
import { CommentItem } from './CommentItem';
import { Composer, type ComposerRef } from './Composer';
import { styles } from './styles';
import { UnsentItem } from './UnsentItem';

type Props = { idea: Idea };

export function CommentsPanel({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const composer = useRef<ComposerRef>(null);
  const {
    items: newestFirst,
    error,
    onRefresh,
    onLoadMore,
    loadingMore,
  } = usePagedList(useGetCommentsInfiniteQuery(idea.id));
  const outbox = useOutboxComments(idea.id, newestFirst);
  // Opening the idea moves `lastSeenAt`, and the mark must stay while it is being read.
  const [lastSeenAt] = useState(idea.lastSeenAt);
  const comments = [...(newestFirst ?? [])].reverse();
  const firstNew = comments.find(
    ({ authorId, createdAt }) =>
      lastSeenAt !== null && createdAt > lastSeenAt && authorId !== me.id,
  );
  const isEmpty =
    (newestFirst?.length ?? idea.commentCount) + outbox.unsent.length === 0;

  return (
    <Panel
      title={t('comments.title')}
      action={
        idea.commentCount > 0 && (
          <Text variant="meta">{formatNumber(idea.commentCount)}</Text>
        )
      }
    >
      {isEmpty ? (
        <Text variant="meta">
          {t(idea.can.comment ? 'comments.empty' : 'comments.emptyClosed')}
        </Text>
      ) : (
        !newestFirst && !error && <Skeleton count={1} />
      )}
      <ErrorNotice error={error} onRetry={onRefresh} />
      {onLoadMore && (
        <Button
          variant="quiet"
          icon="chevrons-up"
          label={t('comments.earlier')}
          busy={loadingMore}
          disabled={!online}
          onPress={onLoadMore}
        />
      )}
      {comments.map((comment) => (
        <Fragment key={comment.id}>
          {comment === firstNew && (
            <Text
              variant="label"
              color={tones.accent.text}
              style={styles.newMark}
            >
              {t('comments.new')}
            </Text>
          )}
          <CommentItem
            idea={idea}
            comment={comment}
            onReply={(author) => composer.current?.replyTo(author)}
          />
        </Fragment>
      ))}
      {outbox.unsent.map((comment) => (
        <UnsentItem
          key={comment.id}
          idea={idea}
          comment={comment}
          onEdit={outbox.edit}
          onRetry={outbox.retry}
          onDiscard={outbox.discard}
        />
      ))}
      {idea.can.comment && (
        <Composer
          ref={composer}
          id={idea.id}
          people={idea.people}
          onSubmit={outbox.send}
        />
      )}
    </Panel>
  );
}
