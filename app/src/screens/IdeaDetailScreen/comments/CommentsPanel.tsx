import type { Comment, Idea } from '@frontline/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetCommentsInfiniteQuery } from '../../../api/comments';
import { ShowMore } from '../../../components/ShowMore';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { useOutboxComments } from '../../../hooks/useOutboxComments';
import { usePagedList } from '../../../hooks/usePagedList';
import { colors } from '../../../theme';
import { CommentItem } from './CommentItem';
import type { ComposerRef } from './Composer';
import { NewComment } from './NewComment';
import { styles } from './styles';
import { UnsentItem } from './UnsentItem';
import { WithdrawSheet } from './WithdrawSheet';

type Props = {
  idea: Idea;
  /** The value from when the screen opened, since opening the idea updates it. */
  lastSeenAt: string | null | undefined;
};

/** Newest first, below the field: however long the thread, what changed is in view. */
export function CommentsPanel({ idea, lastSeenAt }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const composer = useRef<ComposerRef>(null);
  const thread = usePagedList(useGetCommentsInfiniteQuery(idea.id));
  const outbox = useOutboxComments(idea.id, thread.items);
  const comments = outbox.listed;
  const [withdrawing, setWithdrawing] = useState<{
    id: string;
    isSent: boolean;
  }>();
  const isEmpty =
    (comments?.length ?? idea.commentCount) + outbox.unsent.length === 0;
  const isNew = ({ authorId, createdAt }: Comment) =>
    lastSeenAt !== undefined &&
    createdAt > (lastSeenAt ?? '') &&
    authorId !== me.id;

  return (
    <View style={styles.thread}>
      <NewComment ref={composer} idea={idea} onSend={outbox.send} />
      {[...outbox.unsent].reverse().map((comment) => (
        <UnsentItem
          key={comment.id}
          idea={idea}
          comment={comment}
          onEdit={outbox.edit}
          onRetry={outbox.retry}
          onDiscard={(id) => setWithdrawing({ id, isSent: false })}
        />
      ))}
      {comments?.map((comment) => (
        <CommentItem
          key={comment.id}
          idea={idea}
          comment={comment}
          isNew={isNew(comment)}
          onDelete={(id) => setWithdrawing({ id, isSent: true })}
          onReply={(author) => composer.current?.replyTo(author)}
        />
      ))}
      {isEmpty ? (
        <Text centered color={colors.textMuted} style={styles.empty}>
          {t(idea.can.comment ? 'comments.empty' : 'comments.emptyClosed')}
        </Text>
      ) : (
        !comments && !thread.error && <Skeleton count={1} />
      )}
      <ShowMore
        list={thread}
        label={t('comments.earlier')}
        disabled={!online}
      />
      {/* Here and not in the comment, which may arrive and be replaced while this asks. */}
      {withdrawing && (
        <WithdrawSheet
          isSent={withdrawing.isSent}
          onConfirm={() => outbox.withdraw(withdrawing.id)}
          onClose={() => setWithdrawing(undefined)}
        />
      )}
    </View>
  );
}
