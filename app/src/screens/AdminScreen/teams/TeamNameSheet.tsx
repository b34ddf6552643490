import {
  teamNameBodySchema,
  type Team,
  type TeamNameBody,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { latest } from '../../../api/latest';
import {
  useCreateTeamMutation,
  useRenameTeamMutation,
} from '../../../api/people';
import { RequestSheet } from '../../../components/RequestSheet';
import { UnansweredNotice } from '../../../components/UnansweredNotice';
import { useCreate } from '../../../hooks/useCreate';
import { useEdit } from '../../../hooks/useEdit';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useAppDispatch } from '../../../hooks/useStore';

type Props = {
  /** Without one, a team is created. */
  team?: Team;
  onClose: () => void;
};

export function TeamNameSheet({ team, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const dispatch = useAppDispatch();
  const [seen] = useState(team);
  const [createTeam] = useCreateTeamMutation();
  const [renameTeam] = useRenameTeamMutation();
  const { save, twoVersions } = useEdit<TeamNameBody>({
    fields: { name: { label: t('admin.name') } },
    send: ({ name = '', ...change }, id) =>
      renameTeam({ id, name, ...change }).unwrap(),
    latest: (id) => dispatch(latest.team(id)),
  });
  const { create, unanswered, startAnother } = useCreate('create-team', {
    send: (fields: TeamNameBody, id) => createTeam({ id, ...fields }).unwrap(),
    amend: save,
  });

  return (
    <RequestSheet
      title={t(team ? 'admin.teams.rename' : 'admin.teams.create')}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      field={{
        label: t('admin.name'),
        initial: (seen ?? unanswered)?.name ?? '',
        rule: teamNameBodySchema.shape.name,
        autoFocus: true,
      }}
      onSubmit={(name) => (seen ? save(seen, { name }) : create({ name }))}
      onClose={onClose}
    >
      {!seen && (
        <UnansweredNotice
          name={unanswered?.name}
          onStartAnother={startAnother}
        />
      )}
      {twoVersions}
    </RequestSheet>
  );
}
