import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetTeamSummariesQuery } from '../../../api/people';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { LoadingOrError } from '../../../components/LoadingOrError';
import type { AdminScreenProps } from '../../../constants/routes';
import { Candidates } from './Candidates';
import { Members } from './Members';

export function TeamScreen({
  route,
}: AdminScreenProps<'AdminTeam'>): ReactElement {
  const { t } = useTranslation();
  const teams = useGetTeamSummariesQuery();
  const [isAdding, setAdding] = useState(false);
  if (!teams.data) return <LoadingOrError query={teams} />;
  const team = teams.data.find(({ id }) => id === route.params.id);
  if (!team)
    return <EmptyState icon="users" title={t('admin.teams.missing')} />;

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          icon={isAdding ? 'check' : 'user-plus'}
          label={t(isAdding ? 'common.done' : 'admin.teams.addPeople')}
          onPress={() => setAdding(!isAdding)}
        />
      }
    >
      {isAdding ? <Candidates team={team} /> : <Members team={team} />}
    </Screen>
  );
}
