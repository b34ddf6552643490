import { DASHBOARD_PERIODS, type DashboardQuery } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDashboardQuery } from '../../api/dashboard';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { SelectField } from '../../components/SelectField';
import { Skeleton } from '../../components/Skeleton';
import type { RootNavigation, RootParams } from '../../constants/routes';
import { useTeamChoices } from '../../hooks/useTeamChoices';
import { Figures } from './Figures';
import { HeldSavings } from './HeldSavings';
import { IdeasByStep } from './IdeasByStep';
import { Trend } from './Trend';

export function ImpactScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const teams = useTeamChoices();
  const [teamId, setTeamId] = useState('');
  const [days, setDays] = useState<DashboardQuery['days']>(30);
  const {
    currentData: dashboard,
    error,
    refetch,
  } = useGetDashboardQuery({ teamId, days });
  const openIdeas = (search: RootParams['Search']) =>
    navigation.navigate('Search', { ...search, ...(teamId && { teamId }) });

  return (
    <Screen>
      <SelectField
        hideLabel
        label={t('search.team')}
        options={[{ value: '', label: t('search.allTeams') }, ...teams]}
        value={teamId}
        onChange={setTeamId}
      />
      <Segmented
        label={t('impact.period')}
        options={DASHBOARD_PERIODS.map((value) => ({
          value,
          label: t('impact.days', { count: value }),
        }))}
        value={days}
        onChange={setDays}
      />
      <ErrorNotice error={error} onRetry={refetch} />
      {!dashboard && !error && <Skeleton />}
      {dashboard?.completedCount === 0 && (
        <EmptyState
          icon="trending-up"
          title={t('impact.empty')}
          hint={t('impact.emptyHint')}
        />
      )}
      {dashboard && dashboard.completedCount > 0 && (
        <>
          <Figures
            dashboard={dashboard}
            onOpen={() => openIdeas({ doneWithinDays: days })}
          />
          <HeldSavings dashboard={dashboard} days={days} />
          <Trend dashboard={dashboard} days={days} />
        </>
      )}
      {dashboard && (
        <IdeasByStep
          counts={dashboard.ideasByStep}
          onOpen={(step) => openIdeas({ step })}
        />
      )}
    </Screen>
  );
}
