import type { Account } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeAccountMutation } from '../../../api/people';
import { Button } from '../../../components/Button';
import { RequestSheet } from '../../../components/RequestSheet';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

type Props = { account: Account };

export function ActivationButton({
  account: { id, active, displayName },
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [changeAccount] = useChangeAccountMutation();
  const offered = active ? 'deactivate' : 'reactivate';
  // Kept while the sheet is open: a refresh must not turn the question into its opposite.
  const [asked, setAsked] = useState<typeof offered>();
  return (
    <>
      <Button
        variant="secondary"
        icon={active ? 'user-x' : 'user-check'}
        label={t(`admin.people.${offered}`)}
        onPress={() => setAsked(offered)}
      />
      {asked && (
        <RequestSheet
          danger={asked === 'deactivate'}
          title={t(`admin.people.${asked}Title`, { name: displayName })}
          message={t(`admin.people.${asked}Message`)}
          confirmLabel={t(`admin.people.${asked}`)}
          disabledReason={offlineReason}
          onSubmit={() =>
            changeAccount({ id, active: asked === 'reactivate' }).unwrap()
          }
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
