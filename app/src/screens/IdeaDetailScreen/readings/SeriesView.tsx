import { PHASES, SECONDS, seriesOf, type Series } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Text } from '../../../components/Text';
import { formatMean } from '../../../helpers/readings';
import { spacing } from '../../../theme';
import { PHASE_COLORS, RunChart } from './RunChart';
import type { ShownReading } from './useReadings';

type Props = { series: Series[]; readings: ShownReading[]; firstUnit?: string };

/** The means and the run chart, of one unit at a time. */
export function SeriesView({
  series,
  readings,
  firstUnit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(firstUnit);
  const units = [...new Set([...series, ...readings].map(({ unit }) => unit))];
  const unit = units.find((one) => one === chosen) ?? units[0] ?? '';
  const shown = series.find((one) => one.unit === unit) ?? seriesOf(unit, []);
  const nameOf = (one: string) =>
    one === SECONDS ? t('readings.seconds') : one || t('readings.plainCount');

  return (
    <>
      {units.length > 1 && (
        <ChoiceChips
          hideLabel
          label={t('readings.unit')}
          options={units.map((one) => ({ value: one, label: nameOf(one) }))}
          value={unit}
          onChange={setChosen}
        />
      )}
      <View style={styles.means}>
        {PHASES.map((phase) => {
          const { count, mean } = shown[phase];
          return (
            <View key={phase} accessible style={styles.mean}>
              <Text variant="label" color={PHASE_COLORS[phase]}>
                {t(`readings.phases.${phase}`)}
              </Text>
              {mean !== null && (
                <Text variant="title" color={PHASE_COLORS[phase]}>
                  {formatMean(mean, unit)}
                </Text>
              )}
              <Text variant="meta">
                {count > 0
                  ? t('readings.meanOf', { count })
                  : t('readings.none')}
              </Text>
            </View>
          );
        })}
      </View>
      <RunChart series={shown} readings={readings} />
    </>
  );
}

const styles = StyleSheet.create({
  means: { flexDirection: 'row', gap: spacing.md },
  mean: { flex: 1 },
});
