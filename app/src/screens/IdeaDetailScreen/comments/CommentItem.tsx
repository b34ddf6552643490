import type { Comment, Idea, Person } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatRelativeTime } from '../../../helpers/format';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { colors } from '../../../theme';
import { CommentEditor } from './CommentEditor';
import { CommentFrame } from './CommentFrame';
import { splitAtMentions } from './mentions';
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

type Mode = 'reading' | 'choosing' | 'removing';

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
  if (editing.original !== undefined) {
    return (
      <CommentFrame author={author} when={when}>
        <CommentEditor
          comment={comment}
          people={idea.people}
          original={editing.original}
          onClose={editing.stop}
        />
      </CommentFrame>
    );
  }

  const isChoosing = mode === 'choosing';
  const canChange = isMine && can.comment;
  const closingFirst = (act: () => void) => () => {
    close();
    act();
  };
  const names = mentions.map(({ displayName }) => displayName);
  return (
    <CommentFrame
      author={author}
      when={when}
      isNew={isNew}
      corner={
        (can.comment || can.moderate) && (
          <IconButton
            icon={isChoosing ? 'chevron-up' : 'more-horizontal'}
            color={colors.textMuted}
            label={t('comments.actions', { name: author.displayName })}
            onPress={() => setMode(isChoosing ? 'reading' : 'choosing')}
          />
        )
      }
    >
      <Text selectable>
        {splitAtMentions(text, names).map((part, place) =>
          place % 2 === 0 ? (
            part
          ) : (
            <Text key={place} variant="strong" color={colors.action}>
              {part}
            </Text>
          ),
        )}
      </Text>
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
        </View>
      )}
      {mode === 'removing' && (
        <RemovalSheet comment={comment} onClose={close} />
      )}
    </CommentFrame>
  );
}
