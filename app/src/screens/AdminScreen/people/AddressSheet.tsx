import { emailSchema, type Account } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { latestAccount, useChangeAccountMutation } from '../../../api/people';
import { RequestSheet } from '../../../components/RequestSheet';
import { useEdit } from '../../../hooks/useEdit';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useAppDispatch } from '../../../hooks/useStore';

type Props = { account: Account; onClose: () => void };

/** Corrects the address of an unused invitation. */
export function AddressSheet({ account, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const dispatch = useAppDispatch();
  const [seen] = useState(account);
  const [changeAccount] = useChangeAccountMutation();
  const label = t('admin.invitation.address');
  const { save, twoVersions } = useEdit<{ email: string | null }>({
    fields: { email: { label } },
    send: (change, id) => changeAccount({ ...change, id }).unwrap(),
    latest: (id) => dispatch(latestAccount(id)),
  });

  return (
    <RequestSheet
      title={t('admin.invitation.correct')}
      message={t('admin.invitation.correctMessage')}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      field={{
        label,
        initial: seen.email ?? '',
        rule: emailSchema,
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
        autoFocus: true,
      }}
      onSubmit={(email) => save(seen, { email })}
      onClose={onClose}
    >
      {twoVersions}
    </RequestSheet>
  );
}
