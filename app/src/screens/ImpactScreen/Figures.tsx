import { roundToCents, type Dashboard } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useRuler } from '../../components/useRuler';
import { formatMoney, formatNumber, formatPercent } from '../../helpers/format';
import { colors, spacing } from '../../theme';
import { formatRating } from './formatRating';
import { styles } from './styles';

const NARROWEST_TILE = 104;
const AROUND_TILE_TEXT = 2 * spacing.md + spacing.xs;

type Props = { dashboard: Dashboard; onOpen: () => void };

/** Each figure opens the done ideas that it was counted from. */
export function Figures({ dashboard, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { roi, totalHours, hourlyCost, currency, missingFiguresCount } =
    dashboard;
  const tiles = [
    [t('impact.completed'), formatNumber(dashboard.completedCount)],
    [t('impact.morale'), formatRating(dashboard.averageMorale)],
    [t('impact.customer'), formatRating(dashboard.averageCustomer)],
  ] as const;
  const { ruler, widths } = useRuler(
    tiles.flatMap(([label]) => label.split(' ')),
    { variant: 'meta' },
  );
  const flexBasis = Math.max(
    NARROWEST_TILE,
    Math.max(...widths) + AROUND_TILE_TEXT,
  );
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
          <Text variant="label" style={styles.grow}>
            {t('impact.roi')}
          </Text>
          <Icon name="chevron-right" />
        </View>
        <Text
          variant={roi === null ? 'heading' : 'welcome'}
          role="none"
          color={colors.indigo}
          style={styles.roi}
        >
          {roi === null ? t('impact.noRoi') : formatPercent(roi)}
        </Text>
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
        {ruler}
        {tiles.map(([label, figure]) => (
          <Card
            key={label}
            onPress={onOpen}
            style={[styles.tile, { flexBasis }]}
          >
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
