import type { Comment, Idea, Person } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ReportSheet } from '../../../components/Report';
import { Text } from '../../../components/Text';
import { formatRelativeTime } from '../../../helpers/format';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { colors } from '../../../theme';
import { Attachments } from '../media/Attachments';
import { CommentEditor } from './CommentEditor';
import { CommentFrame } from './CommentFrame';
import { CommentText } from './CommentText';
import { Reactions } from './Reactions';
import { RemovalSheet } from './RemovalSheet';
import { styles } from './styles';
import { useCommentEditing } from './useCommentEditing';

type Props = {
  idea: Idea;
  comment: Comment;
  isNew: boolean;
  onDelete: (id: string) => void;
  onReply: (author: Person) => void;
};

type Mode = 'reading' | 'choosing' | 'removing' | 'reporting';

export function CommentItem({
  idea,
  comment,
  isNew,
  onDelete,
  onReply,
}: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const isMine = useMe().id === comment.authorId;
  const [mode, setMode] = useState<Mode>('reading');
  const editing = useCommentEditing(comment.id);
  const { id, author, text, mentions, removedReason } = comment;
  const { can } = idea;
  const close = () => setMode('reading');
  const time = formatRelativeTime(comment.createdAt);
  const when = comment.editedAt ? t('comments.edited', { time }) : time;

  if (removedReason !== null) {
    return (
      <CommentFrame author={author} when={when}>
        <Text variant="meta">
          {t('comments.removed', { reason: removedReason })}
        </Text>
      </CommentFrame>
    );
  }
  const files = (
    <Attachments
      ideaId={idea.id}
      parent={{ type: 'comment', id }}
      media={comment.media}
      canAdd={can.comment && editing.original !== undefined}
      addLabel={t('comments.attach')}
    />
  );
  if (editing.original !== undefined) {
    return (
      <CommentFrame author={author} when={when}>
        <CommentEditor
          comment={comment}
          people={idea.people}
          original={editing.original}
          onClose={editing.stop}
        />
        {files}
      </CommentFrame>
    );
  }

  const isChoosing = mode === 'choosing';
  const canChange = isMine && can.comment;
  const closingFirst = (act: () => void) => () => {
    close();
    act();
  };
  return (
    <CommentFrame
      author={author}
      when={when}
      isNew={isNew}
      corner={
        (can.comment || can.moderate || !isMine) && (
          <IconButton
            icon={isChoosing ? 'chevron-up' : 'more-horizontal'}
            color={colors.textMuted}
            label={t('comments.actions', { name: author.displayName })}
            onPress={() => setMode(isChoosing ? 'reading' : 'choosing')}
          />
        )
      }
    >
      <CommentText text={text} mentions={mentions} />
      {files}
      <Reactions
        comment={comment}
        showAll={isChoosing && can.comment && online}
        disabled={!can.comment || !online}
        onReact={close}
      />
      {isChoosing && (
        <View style={styles.actions}>
          {!isMine && can.comment && (
            <Button
              variant="quiet"
              icon="corner-up-left"
              label={t('comments.reply')}
              onPress={closingFirst(() => onReply(author))}
            />
          )}
          {canChange && (
            <Button
              icon="edit-2"
              label={t('common.edit')}
              variant="quiet"
              disabled={!online}
              onPress={closingFirst(() => editing.start(text))}
            />
          )}
          {canChange && (
            <Button
              icon="trash-2"
              label={t('common.delete')}
              variant="quiet"
              onPress={closingFirst(() => onDelete(id))}
            />
          )}
          {!canChange && can.moderate && (
            <Button
              icon="slash"
              label={t('common.remove')}
              variant="quiet"
              disabled={!online}
              onPress={() => setMode('removing')}
            />
          )}
          {!isMine && !can.moderate && (
            <Button
              icon="flag"
              label={t('reports.report')}
              variant="quiet"
              disabled={!online}
              onPress={() => setMode('reporting')}
            />
          )}
        </View>
      )}
      {mode === 'reporting' && (
        <ReportSheet targetType="comment" targetId={id} onClose={close} />
      )}
      {mode === 'removing' && (
        <RemovalSheet comment={comment} onClose={close} />
      )}
    </CommentFrame>
  );
}
