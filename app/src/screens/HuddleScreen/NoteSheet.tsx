import { newCommentBodySchema } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestSheet } from '../../components/RequestSheet';
import { useOutboxComments } from '../../hooks/useOutboxComments';
import { useSavedText } from '../../hooks/useSavedFields';

type Props = { ideaId: string; onClose: () => void };

/** A note is a comment, and so goes through the outbox. */
export function NoteSheet({ ideaId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { send } = useOutboxComments(ideaId, undefined);
  const [typed, keep] = useSavedText(`huddle-note:${ideaId}`);
  return (
    <RequestSheet
      title={t('huddle.leaveNote')}
      confirmLabel={t('huddle.post')}
      field={{
        label: t('huddle.note'),
        hint: t('huddle.noteHint'),
        initial: typed,
        rule: newCommentBodySchema.shape.text,
        multiline: true,
        autoFocus: true,
        onChangeText: keep,
      }}
      onSubmit={async (text) => {
        send(text);
        keep('');
      }}
      onClose={onClose}
    />
  );
}
