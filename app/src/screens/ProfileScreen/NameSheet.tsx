import { profileChangeBodySchema } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeProfileMutation } from '../../api/profile';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/FormTextField';
import { useMe } from '../../hooks/useMe';
import { useOfflineReason } from '../../hooks/useOfflineReason';

type Props = { onClose: () => void };

export function NameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useMe();
  const offlineReason = useOfflineReason();
  const [changeProfile, { isLoading, error }] = useChangeProfileMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileChangeBodySchema),
    defaultValues: { displayName },
  });
  const save = handleSubmit(async (change) => {
    if ((await changeProfile(change)).data) onClose();
  });

  return (
    <ConfirmSheet
      visible
      title={t('profile.changeName')}
      confirmLabel={t('common.save')}
      busy={isLoading}
      disabledReason={offlineReason}
      error={error}
      onConfirm={save}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => save()}
      />
    </ConfirmSheet>
  );
}
