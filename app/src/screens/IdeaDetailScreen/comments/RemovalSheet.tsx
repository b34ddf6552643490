import { commentRemovalBodySchema, type Comment } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemoveCommentMutation } from '../../../api/comments';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormTextField } from '../../../components/FormTextField';
import { useSavedText } from '../../../hooks/useSavedFields';

type Props = { comment: Comment; onClose: () => void };

export function RemovalSheet({
  comment: { id, ideaId },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [removeComment, { isLoading, error }] = useRemoveCommentMutation();
  const [typed, keep] = useSavedText(`removal:${id}`);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(commentRemovalBodySchema),
    defaultValues: { reason: typed },
  });
  const confirm = handleSubmit(async ({ reason }) => {
    const result = await removeComment({ id, ideaId, reason });
    if (result.error) return;
    keep('');
    onClose();
  });

  return (
    <ConfirmSheet
      visible
      danger
      title={t('comments.removeTitle')}
      confirmLabel={t('common.remove')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('comments.reason')}
        hint={t('comments.removeHint')}
        multiline
        minLines={2}
        onChangeText={keep}
      />
    </ConfirmSheet>
  );
}
