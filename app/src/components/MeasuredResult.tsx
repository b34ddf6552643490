import { isWorse, type Measurement } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../helpers/format';
import { measurementChart } from '../helpers/measurementChart';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

type Props = { measurement: Measurement };

/** Before and after as two bars. It judges them only if the measurement says which way is better. */
export function MeasuredResult({ measurement }: Props): ReactElement {
  const { t } = useTranslation();
  const { change, bars } = measurementChart(measurement);
  const { what, better, frequency } = measurement;
  const hasWorsened = better !== undefined && isWorse(measurement);
  const notes = [
    hasWorsened && t('measuring.worse'),
    better && t(`measuring.better.${better}`),
    frequency &&
      t('measuring.often', {
        count: frequency.times,
        times: formatNumber(frequency.times),
        period: t(`measuring.per.${frequency.per}`),
      }),
  ].filter(Boolean);
  return (
    <View style={styles.chart}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.words}>
          {what}
        </Text>
        {change ? (
          <Text
            variant="title"
            color={hasWorsened ? colors.warning : colors.action}
          >
            {change}
          </Text>
        ) : null}
      </View>
      {bars.map(({ side, label, reading, percent }) => (
        <View key={side} accessible style={styles.reading}>
          <View style={styles.line}>
            <Text variant="meta">{label}</Text>
            <Text variant="label" style={styles.words}>
              {reading}
            </Text>
          </View>
          <View style={[styles.bar, styles[side], { width: `${percent}%` }]} />
        </View>
      ))}
      {notes.length > 0 && <Text variant="meta">{notes.join(' · ')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.page,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  words: { flexShrink: 1 },
  reading: { gap: 2 },
  bar: { minWidth: 3, height: 10, borderRadius: radii.round },
  before: { backgroundColor: colors.outline },
  after: { backgroundColor: colors.action },
});
