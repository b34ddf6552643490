import { roundToCents, type Dashboard } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatMoney, formatNumber, formatPercent } from '../../helpers/format';
import { colors } from '../../theme';
import { styles } from './styles';

type Props = { dashboard: Dashboard; onOpen: () => void };

/** Each figure opens the done ideas that it was counted from. */
export function Figures({ dashboard, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { roi, totalHours, hourlyCost, currency, missingFiguresCount } =
    dashboard;
  const rating = (mean: number | null) =>
    mean === null
      ? '–'
      : t('impact.rating', {
          rating: formatNumber(Math.round(mean * 10) / 10),
        });
  const tiles = [
    [t('impact.completed'), formatNumber(dashboard.completedCount)],
    [t('impact.morale'), rating(dashboard.averageMorale)],
    [t('impact.customer'), rating(dashboard.averageCustomer)],
  ];
  const line = (label: string, amount: number) => (
    <FigureLine
      label={label}
      figure={formatMoney(roundToCents(amount), currency)}
    />
  );

  return (
    <>
      <Card onPress={onOpen} style={styles.headline}>
        <View style={styles.line}>
          <View style={styles.grow}>
            <Text variant="label">{t('impact.roi')}</Text>
            <Text
              variant={roi === null ? 'heading' : 'welcome'}
              role="none"
              color={colors.indigo}
            >
              {roi === null ? t('impact.noRoi') : formatPercent(roi)}
            </Text>
          </View>
          <Icon name="chevron-right" />
        </View>
        {roi === null && (
          <Text variant="meta">
            {t(totalHours === 0 ? 'impact.noHours' : 'impact.noHourlyCost')}
          </Text>
        )}
        {line(t('impact.savings'), dashboard.totalSavings)}
        {line(
          t('impact.invested', {
            hours: formatNumber(totalHours),
            rate: formatMoney(hourlyCost, currency),
          }),
          totalHours * hourlyCost,
        )}
        {missingFiguresCount > 0 && (
          <Text variant="meta">
            {t('impact.missingFigures', { count: missingFiguresCount })}
          </Text>
        )}
      </Card>
      <View style={styles.tiles}>
        {tiles.map(([label, figure]) => (
          <Card key={label} onPress={onOpen} style={styles.tile}>
            <Text variant="heading" role="none">
              {figure}
            </Text>
            <Text variant="meta">{label}</Text>
          </Card>
        ))}
      </View>
    </>
  );
}
