import type { ReactElement, ReactNode } from 'react';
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
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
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
    </Sheet>
  );
}
