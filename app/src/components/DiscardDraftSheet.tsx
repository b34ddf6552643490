import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

type Props = { visible: boolean; onDiscard: () => void; onClose: () => void };

export function DiscardDraftSheet({
  onDiscard,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t('newIdea.discardTitle')}
      message={t('newIdea.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => {
        sheet.onClose();
        onDiscard();
      }}
    />
  );
}
