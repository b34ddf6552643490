import type { TeamFigures } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FigureLine } from '../../components/FigureLine';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useIsWide } from '../../components/useIsWide';
import { colors, spacing } from '../../theme';
import { TEAM_COLUMNS, teamFigure } from './teamColumns';

type Props = { teams: TeamFigures[] };

function TeamName({ team }: { team: TeamFigures }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="strong" color={colors.indigo}>
        {team.name}
      </Text>
      <Text variant="meta">
        {t('impact.teamPeople', { count: team.peopleCount })}
      </Text>
    </View>
  );
}

function TeamTable({ teams }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="table" aria-label={t('impact.byTeam')}>
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="label" style={styles.name}>
          {t('impact.team')}
        </Text>
        {TEAM_COLUMNS.map((column) => (
          <Text
            key={column}
            role="columnheader"
            variant="label"
            style={styles.figure}
          >
            {t(`impact.teamColumns.${column}`)}
          </Text>
        ))}
      </View>
      {teams.map((team) => (
        <View key={team.id} role="row" style={[styles.row, styles.ruled]}>
          <View role="rowheader" style={styles.name}>
            <TeamName team={team} />
          </View>
          {TEAM_COLUMNS.map((column) => (
            <Text key={column} role="cell" style={styles.figure}>
              {teamFigure(team, column)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ByTeam({ teams }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel title={t('impact.byTeam')}>
      <Text variant="meta">{t('impact.byTeamHint')}</Text>
      {useIsWide() ? (
        <TeamTable teams={teams} />
      ) : (
        teams.map((team) => (
          <View key={team.id} style={styles.ruled}>
            <TeamName team={team} />
            {TEAM_COLUMNS.map((column) => (
              <FigureLine
                key={column}
                label={t(`impact.teamColumns.${column}`)}
                figure={teamFigure(team, column)}
              />
            ))}
          </View>
        ))
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  ruled: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  name: { flex: 3 },
  figure: { flex: 2, textAlign: 'right' },
});
