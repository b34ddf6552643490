import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

type Props = {
  what: 'draft' | 'edits' | 'numbers' | 'place';
  visible: boolean;
  onDiscard: () => void;
  onClose: () => void;
};

/** Asks before something that was typed on this device is thrown away. */
export function DiscardSheet({
  what,
  onDiscard,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t(`discard.${what}.title`)}
      message={t(`discard.${what}.message`)}
      confirmLabel={t('common.discard')}
      onConfirm={() => {
        sheet.onClose();
        onDiscard();
      }}
    />
  );
}
