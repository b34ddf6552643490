import type { Account } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeAccountMutation } from '../../../api/people';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

type Props = { account: Account };

export function ActivationButton({
  account: { id, active, displayName },
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [changeAccount, { isLoading, error, reset }] =
    useChangeAccountMutation();
  const offered = active ? 'deactivate' : 'reactivate';
  // Kept while the sheet is open: a refresh must not turn the question into its opposite.
  const [asked, setAsked] = useState<typeof offered>();
  const close = () => {
    setAsked(undefined);
    reset();
  };
  const confirm = async () => {
    if ((await changeAccount({ id, active: asked === 'reactivate' })).data)
      close();
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={active ? 'user-x' : 'user-check'}
        label={t(`admin.people.${offered}`)}
        onPress={() => setAsked(offered)}
      />
      {asked && (
        <ConfirmSheet
          visible
          danger={asked === 'deactivate'}
          title={t(`admin.people.${asked}Title`, { name: displayName })}
          message={t(`admin.people.${asked}Message`)}
          confirmLabel={t(`admin.people.${asked}`)}
          busy={isLoading}
          disabledReason={offlineReason}
          error={error}
          onConfirm={confirm}
          onClose={close}
        />
      )}
    </>
  );
}
