import { DASHBOARD_PERIODS, type DashboardQuery } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useGetDashboardQuery,
  useGetTeamFiguresQuery,
} from '../../api/dashboard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { SelectField } from '../../components/SelectField';
import { Skeleton } from '../../components/Skeleton';
import { useIsWide } from '../../components/useIsWide';
import type { RootNavigation, RootParams } from '../../constants/routes';
import { useMe } from '../../hooks/useMe';
import { useTeamChoices } from '../../hooks/useTeamChoices';
import { ByTeam } from './ByTeam';
import { Figures } from './Figures';
import { HeldSavings } from './HeldSavings';
import { IdeasByStep } from './IdeasByStep';
import { PrintedImpact } from './PrintedImpact';
import { styles } from './styles';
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
  const byTeam = useGetTeamFiguresQuery({ teamId, days });
  const teamFigures = byTeam.currentData?.items;
  const { organization } = useMe();
  const [isOnPaper, setIsOnPaper] = useState(false);
  const isWide = useIsWide();
  const row = [styles.stack, isWide && styles.sideBySide];
  const column = [styles.stack, isWide && styles.grow];
  const openIdeas = (search: RootParams['Search']) =>
    navigation.navigate('Search', { ...search, ...(teamId && { teamId }) });

  if (isOnPaper && dashboard && teamFigures) {
    const team =
      teams.find(({ value }) => value === teamId)?.label ??
      t('search.allTeams');
    return (
      <PrintedImpact
        report={{
          organization: organization.name,
          team,
          days,
          dashboard,
          teams: teamFigures,
        }}
        onClose={() => setIsOnPaper(false)}
      />
    );
  }
  return (
    <Screen fullWidth>
      <View style={row}>
        <View style={column}>
          <SelectField
            hideLabel
            label={t('search.team')}
            options={[{ value: '', label: t('search.allTeams') }, ...teams]}
            value={teamId}
            onChange={setTeamId}
          />
        </View>
        <View style={column}>
          <Segmented
            label={t('impact.period')}
            options={DASHBOARD_PERIODS.map((value) => ({
              value,
              label: t('impact.days', { count: value }),
            }))}
            value={days}
            onChange={setDays}
          />
        </View>
      </View>
      <ErrorNotice error={error} onRetry={refetch} />
      {!dashboard && !error && <Skeleton />}
      {dashboard?.completedCount === 0 && (
        <EmptyState
          icon="trending-up"
          title={t('impact.empty')}
          hint={t('impact.emptyHint')}
        />
      )}
      {dashboard && (
        <View style={row}>
          {dashboard.completedCount > 0 && (
            <View style={column}>
              <Figures
                dashboard={dashboard}
                onOpen={() => openIdeas({ doneWithinDays: days })}
              />
              <HeldSavings dashboard={dashboard} days={days} />
            </View>
          )}
          <View style={column}>
            {dashboard.completedCount > 0 && (
              <Trend dashboard={dashboard} days={days} />
            )}
            <IdeasByStep
              counts={dashboard.ideasByStep}
              onOpen={(step) => openIdeas({ step })}
            />
          </View>
        </View>
      )}
      {dashboard && (
        <ErrorNotice error={byTeam.error} onRetry={byTeam.refetch} />
      )}
      {dashboard && teamFigures && (
        <>
          <ByTeam teams={teamFigures} />
          <Button
            variant="secondary"
            icon="printer"
            label={t('impact.print')}
            onPress={() => setIsOnPaper(true)}
          />
        </>
      )}
    </Screen>
  );
}
