import type { Comment } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCommentMutation } from '../../../api/comments';
import { ConfirmSheet } from '../../../components/ConfirmSheet';

type Props = { comment: Comment; onClose: () => void };

export function DeleteSheet({
  comment: { id, ideaId },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [deleteComment, { isLoading, error }] = useDeleteCommentMutation();

  async function confirm() {
    const result = await deleteComment({ id, ideaId });
    if (!result.error) onClose();
  }

  return (
    <ConfirmSheet
      visible
      danger
      title={t('comments.deleteTitle')}
      message={t('comments.deleteHint')}
      confirmLabel={t('common.delete')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
