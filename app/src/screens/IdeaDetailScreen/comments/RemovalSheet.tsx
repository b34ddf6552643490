import { commentRemovalBodySchema, type Comment } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveCommentMutation } from '../../../api/comments';
import { RequestSheet } from '../../../components/RequestSheet';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useSavedText } from '../../../hooks/useSavedFields';

type Props = { comment: Comment; onClose: () => void };

export function RemovalSheet({
  comment: { id, ideaId },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [removeComment] = useRemoveCommentMutation();
  const [typed, keep] = useSavedText(`removal:${id}`);

  const remove = async (reason: string) => {
    await removeComment({ id, ideaId, reason }).unwrap();
    keep('');
  };

  return (
    <RequestSheet
      danger
      title={t('comments.removeTitle')}
      confirmLabel={t('common.remove')}
      disabledReason={offlineReason}
      field={{
        label: t('comments.reason'),
        hint: t('comments.removeHint'),
        initial: typed,
        rule: commentRemovalBodySchema.shape.reason,
        multiline: true,
        onChangeText: keep,
      }}
      onSubmit={remove}
      onClose={onClose}
    />
  );
}
