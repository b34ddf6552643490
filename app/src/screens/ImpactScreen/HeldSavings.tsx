import {
  DAYS_UNTIL_CHECK,
  type Dashboard,
  type DashboardQuery,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { Text } from '../../components/Text';
import { formatMoney, formatNumber } from '../../helpers/format';
import { colors } from '../../theme';
import { styles } from './styles';

type Props = { dashboard: Dashboard; days: DashboardQuery['days'] };

/** How much of the period's estimated savings peers found still at work. */
export function HeldSavings({ dashboard, days }: Props): ReactElement {
  const { t } = useTranslation();
  const { heldSavings, totalSavings, currency } = dashboard;
  const { heldCount, slippedCount, completedCount } = dashboard;
  const uncheckedCount = completedCount - heldCount - slippedCount;
  const counts = [
    [t('impact.heldCount'), heldCount],
    [t('impact.slippedCount'), slippedCount],
    [t('impact.uncheckedCount'), uncheckedCount],
  ] as const;
  const share = totalSavings > 0 ? heldSavings / totalSavings : 0;
  return (
    <Card testID="held-savings" style={styles.held}>
      <Text variant="label">{t('impact.held')}</Text>
      {days <= DAYS_UNTIL_CHECK ? (
        <Text variant="meta">{t('impact.heldTooEarly')}</Text>
      ) : (
        <>
          <Text variant="page" role="none" color={colors.success}>
            {formatMoney(heldSavings, currency)}
          </Text>
          <View style={[styles.bar, styles.whole]}>
            <View
              style={[styles.bar, styles.part, { width: `${share * 100}%` }]}
            />
          </View>
          <Text variant="meta">
            {t('impact.heldShare', {
              total: formatMoney(totalSavings, currency),
            })}
          </Text>
          {counts.map(([label, count]) => (
            <FigureLine
              key={label}
              label={label}
              figure={formatNumber(count)}
            />
          ))}
        </>
      )}
    </Card>
  );
}
