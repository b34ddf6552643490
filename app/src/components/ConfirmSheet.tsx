import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  busy?: boolean;
  disabledReason?: string | false | null;
  error?: unknown;
  /** Closing would drop what was typed, so any way out but Cancel asks first. */
  hasEdits?: boolean;
  children?: ReactNode;
};

/** A question or a short form, with Cancel beside its one action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  danger,
  busy,
  disabledReason,
  error,
  hasEdits,
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet
      {...sheet}
      onDismiss={hasEdits ? () => setIsAsking(true) : undefined}
      footer={
        <>
          <ErrorNotice error={error} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={sheet.onClose}
            />
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={busy}
              disabledReason={disabledReason}
              onPress={onConfirm}
            />
          </ButtonRow>
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
      {isAsking && (
        <ConfirmSheet
          visible
          danger
          title={t('discard.edits.title')}
          message={t('discard.edits.message')}
          confirmLabel={t('common.discard')}
          onConfirm={sheet.onClose}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Sheet>
  );
}
