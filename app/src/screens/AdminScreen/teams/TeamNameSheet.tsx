import { teamNameBodySchema, type Team } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateTeamMutation,
  useRenameTeamMutation,
} from '../../../api/people';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormTextField } from '../../../components/FormTextField';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { newId } from '../../../helpers/newId';

type Props = {
  /** Without one, a team is created. */
  team?: Team;
  onClose: () => void;
};

export function TeamNameSheet({ team, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [id] = useState(() => team?.id ?? newId());
  const creation = useCreateTeamMutation();
  const renaming = useRenameTeamMutation();
  const [saveTeam, { isLoading, error }] = team ? renaming : creation;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(teamNameBodySchema),
    defaultValues: { name: team?.name ?? '' },
  });
  const save = handleSubmit(async ({ name }) => {
    if ((await saveTeam({ id, name })).data) onClose();
  });

  return (
    <ConfirmSheet
      visible
      title={t(team ? 'admin.teams.rename' : 'admin.teams.create')}
      confirmLabel={t('common.save')}
      busy={isLoading}
      disabledReason={offlineReason}
      error={error}
      onConfirm={save}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('admin.name')}
        autoFocus
        onSubmitEditing={() => save()}
      />
    </ConfirmSheet>
  );
}
