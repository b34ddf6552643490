import type { Comment } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCommentMutation } from '../../../api/comments';
import { RequestSheet } from '../../../components/RequestSheet';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

type Props = { comment: Comment; onClose: () => void };

export function DeleteSheet({
  comment: { id, ideaId },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [deleteComment] = useDeleteCommentMutation();

  return (
    <RequestSheet
      danger
      title={t('comments.deleteTitle')}
      message={t('comments.deleteHint')}
      confirmLabel={t('common.delete')}
      disabledReason={offlineReason}
      onSubmit={() => deleteComment({ id, ideaId }).unwrap()}
      onClose={onClose}
    />
  );
}
