import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetTeamSummariesQuery } from '../../../api/people';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import type { AdminScreenProps } from '../../../constants/routes';
import { TeamNameSheet } from './TeamNameSheet';

export function TeamsScreen({
  navigation,
}: AdminScreenProps<'AdminTeams'>): ReactElement {
  const { t } = useTranslation();
  const { data: teams, error, refetch } = useGetTeamSummariesQuery();
  const [isCreating, setCreating] = useState(false);

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('admin.teams.create')}
          onPress={() => setCreating(true)}
        />
      }
    >
      <PagedList
        items={teams}
        error={error}
        onRefresh={refetch}
        gap={0}
        // There is always the general team.
        empty={null}
        renderItem={({ id, name, activeMemberCount, managerIds }) => (
          <ListRow
            icon="users"
            title={name}
            subtitle={`${t('admin.teams.members', { count: activeMemberCount })} · ${t('admin.teams.managers', { count: managerIds.length })}`}
            onPress={() => navigation.navigate('AdminTeam', { id })}
          />
        )}
      />
      {isCreating && <TeamNameSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
