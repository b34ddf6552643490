import type { Comment, Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchComment, useEditCommentMutation } from '../../../api/comments';
import { mergeText } from '../../../helpers/mergeText';
import { useEdit } from '../../../hooks/useEdit';
import { useSavedFields } from '../../../hooks/useSavedFields';
import { useAppDispatch } from '../../../hooks/useStore';
import { Composer } from './Composer';
import { idsMentionedIn, namesById } from './mentions';

type Props = {
  comment: Comment;
  people: Idea['people'];
  /** The text that the edit began from. */
  original: string;
  onClose: () => void;
};

/** Edits a comment that is on the server, and asks if another device has changed it meanwhile. */
export function CommentEditor({
  comment: { id, ideaId, mentions },
  people,
  original,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [editComment] = useEditCommentMutation();
  const [typed] = useSavedFields(`comment:${id}`);
  const { text: _typedText, ...picked } = typed ?? {};
  const mentioned = namesById(mentions);

  const { save, twoVersions } = useEdit<{ text: string }>({
    fields: { text: { label: t('comments.text'), merge: mergeText } },
    send: ({ text = original, expected }) => {
      // The text that is stored may hold the names from both versions.
      const mentionIds = idsMentionedIn(text, { ...mentioned, ...picked });
      return editComment({ id, ideaId, text, mentionIds, expected }).unwrap();
    },
    latest: () => dispatch(fetchComment({ id, ideaId })),
  });

  return (
    <>
      <Composer
        id={id}
        people={people}
        editing={{ text: original, mentioned, onClose }}
        onSubmit={(text) => save({ text: original }, { text })}
      />
      {twoVersions}
    </>
  );
}
