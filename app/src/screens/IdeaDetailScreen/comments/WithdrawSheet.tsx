import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';

type Props = { isSent: boolean; onConfirm: () => void; onClose: () => void };

export function WithdrawSheet({
  isSent,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible
      danger
      title={t(isSent ? 'comments.deleteTitle' : 'discard.comment.title')}
      message={t('comments.deleteHint')}
      confirmLabel={t(isSent ? 'common.delete' : 'common.discard')}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onClose={onClose}
    />
  );
}
