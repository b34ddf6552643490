import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatRelativeTime } from '../../../helpers/format';
import { useMe } from '../../../hooks/useMe';
import type { UnsentComment } from '../../../hooks/useOutboxComments';
import { colors } from '../../../theme';
import { Attachments } from '../media/Attachments';
import { CommentFrame } from './CommentFrame';
import { CommentText } from './CommentText';
import { Composer } from './Composer';
import { styles } from './styles';
import { useCommentEditing } from './useCommentEditing';

const APPEARANCE = {
  waiting: { icon: 'clock', tone: 'warning' },
  sent: { icon: 'check', tone: 'success' },
  attention: { icon: 'alert-circle', tone: 'danger' },
} as const;

type Props = {
  idea: Idea;
  comment: UnsentComment;
  onEdit: (id: string, text: string, mentionIds: string[]) => void;
  onRetry: () => void;
  onDiscard: (id: string) => void;
};

/** A comment that is still in the outbox, or on its way from there into the thread. */
export function UnsentItem({
  idea,
  comment,
  onEdit,
  onRetry,
  onDiscard,
}: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { id, text, status, refusal } = comment;
  const editing = useCommentEditing(id);
  const isEditing = editing.original !== undefined;
  useAnnouncement(refusal ?? undefined);
  // The outbox has ids but no names, so an edit keeps the mentions unless it drops every `@`.
  const keptIn = (edited: string) =>
    /[@＠]/.test(edited) ? comment.mentionIds : [];

  return (
    <CommentFrame author={me} when={formatRelativeTime(comment.createdAt)}>
      {isEditing ? (
        <Composer
          id={id}
          people={idea.people}
          editing={{ text, mentioned: {}, onClose: editing.stop }}
          onSubmit={(edited, mentionIds) =>
            onEdit(id, edited, [...new Set([...keptIn(edited), ...mentionIds])])
          }
        />
      ) : (
        <CommentText
          text={text}
          mentions={idea.people.filter((person) =>
            comment.mentionIds.includes(person.id),
          )}
        />
      )}
      <Attachments ideaId={idea.id} parent={{ type: 'comment', id }} />
      <View style={styles.actions}>
        <Pill label={t(`comments.status.${status}`)} {...APPEARANCE[status]} />
      </View>
      {refusal ? (
        <Text role="alert" variant="meta" color={colors.danger}>
          {refusal}
        </Text>
      ) : null}
      {!isEditing && (
        <View style={styles.actions}>
          <Button
            variant="quiet"
            icon="edit-2"
            label={t('common.edit')}
            onPress={() => editing.start(text)}
          />
          {status === 'attention' && (
            <Button
              variant="quiet"
              icon="refresh-cw"
              label={t('common.retry')}
              onPress={onRetry}
            />
          )}
          <Button
            variant="quiet"
            icon="trash-2"
            label={t('common.discard')}
            onPress={() => onDiscard(id)}
          />
        </View>
      )}
    </CommentFrame>
  );
}
