import type { Order } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FigureLine } from '../../../components/FigureLine';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../helpers/format';
import { spacing } from '../../../theme';

const SOURCES = [
  'verifiedIdeas',
  'unverifiedIdeas',
  'votes',
  'adjustments',
] as const;
const PERIODS = ['day', 'week', 'month'] as const;

type Props = { order: Order };

/** Where the buyer's points came from, how fast, and who vouched for them. */
export function BuyerRecord({
  order: { earned, pace, confirms },
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <View style={styles.group}>
        <Text variant="label">{t('admin.orders.earned')}</Text>
        {SOURCES.filter(
          (source) => source !== 'adjustments' || earned.adjustments !== 0,
        ).map((source) => (
          <FigureLine
            key={source}
            label={t(`admin.orders.sources.${source}`)}
            figure={formatNumber(earned[source])}
          />
        ))}
      </View>
      <View style={styles.group}>
        <Text variant="label">{t('admin.orders.pace')}</Text>
        {PERIODS.map((period) => (
          <FigureLine
            key={period}
            label={t(`admin.orders.periods.${period}`)}
            figure={formatNumber(pace[period])}
          />
        ))}
      </View>
      {confirms.by.length > 0 && (
        <View style={styles.group}>
          <Text variant="label">{t('admin.orders.confirmers')}</Text>
          {confirms.by.map(({ person, count }) => (
            <FigureLine
              key={person.id}
              label={person.displayName}
              figure={t('admin.orders.confirmed', {
                count,
                total: confirms.ideaCount,
              })}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
