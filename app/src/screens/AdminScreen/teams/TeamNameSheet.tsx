import { teamNameBodySchema, type Team } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateTeamMutation,
  useRenameTeamMutation,
} from '../../../api/people';
import { RequestSheet } from '../../../components/RequestSheet';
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
  const [saveTeam] = team ? renaming : creation;

  return (
    <RequestSheet
      title={t(team ? 'admin.teams.rename' : 'admin.teams.create')}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      field={{
        label: t('admin.name'),
        initial: team?.name ?? '',
        rule: teamNameBodySchema.shape.name,
        autoFocus: true,
      }}
      onSubmit={(name) => saveTeam({ id, name }).unwrap()}
      onClose={onClose}
    />
  );
}
