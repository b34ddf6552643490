import { newAccountBodySchema, type Account } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import {
  latestAccount,
  useAddAccountMutation,
  useChangeAccountMutation,
} from '../../../api/people';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormTextField } from '../../../components/FormTextField';
import { UnansweredNotice } from '../../../components/UnansweredNotice';
import { useCreate } from '../../../hooks/useCreate';
import { useEdit } from '../../../hooks/useEdit';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSubmit } from '../../../hooks/useSubmit';

const schema = newAccountBodySchema.pick({
  displayName: true,
  employeeNumber: true,
});
type Fields = z.infer<typeof schema>;

type Props = { onAdded: (account: Account) => void; onClose: () => void };

/** Adds someone who has no mailbox. Their role and teams are then set on their page. */
export function AddAccountSheet({ onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const dispatch = useAppDispatch();
  const [addAccount] = useAddAccountMutation();
  const [changeAccount] = useChangeAccountMutation();
  const fields = {
    displayName: { label: t('admin.identity.labels.displayName') },
    employeeNumber: { label: t('admin.identity.labels.employeeNumber') },
  };
  const { save, twoVersions } = useEdit<Pick<Account, keyof Fields>>({
    fields,
    send: (change, id) => changeAccount({ ...change, id }).unwrap(),
    latest: (id) => dispatch(latestAccount(id)),
  });
  const { create, unanswered, startAnother } = useCreate('add-account', {
    send: (typed: Fields, id) => addAccount({ ...typed, id }).unwrap(),
    amend: save,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: unanswered ?? { displayName: '', employeeNumber: '' },
  });
  const [submit, request] = useSubmit(async (typed: Fields) => {
    const account = await create(typed);
    onClose();
    onAdded(account);
  });

  return (
    <ConfirmSheet
      visible
      title={t('admin.addAccount.title')}
      message={t('admin.addAccount.message')}
      confirmLabel={t('admin.addAccount.confirm')}
      disabledReason={offlineReason}
      busy={request.isLoading}
      error={request.error}
      hasEdits={formState.isDirty}
      onConfirm={() => void handleSubmit(submit)()}
      onClose={onClose}
    >
      <UnansweredNotice
        name={unanswered?.displayName}
        onStartAnother={startAnother}
      />
      <FormTextField
        {...fields.displayName}
        control={control}
        name="displayName"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        {...fields.employeeNumber}
        control={control}
        name="employeeNumber"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {twoVersions}
    </ConfirmSheet>
  );
}
