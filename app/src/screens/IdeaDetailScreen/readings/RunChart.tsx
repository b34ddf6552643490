import { PHASES, type Series } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { sliderProps } from '../../../components/media/sliderProps';
import { Text } from '../../../components/Text';
import { formatDateTime, formatNumber } from '../../../helpers/format';
import { formatReading } from '../../../helpers/readings';
import { colors, spacing, tones } from '../../../theme';
import type { ShownReading } from './useReadings';

const HEIGHT = 132;
/** Room for the ring round a dot at the edge. */
const INSET = 12;
export const PHASE_COLORS = { before: colors.textMuted, after: colors.action };

type Props = {
  series: Series;
  /** Last taken first, in any unit. */
  readings: ShownReading[];
};

/** The readings in the order that they were taken, with each phase's mean. A tap or a key picks one. */
export function RunChart({ series, readings }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [pickedId, setPickedId] = useState<string>();
  const drawn = readings.filter(
    ({ unit, standing, unsent }) =>
      unit === series.unit && standing !== 'rejected' && !unsent?.refusal,
  );
  const picked = drawn.find(({ id }) => id === pickedId) ?? drawn[0];
  if (!picked || drawn.length < 2) return null;

  const ordered = PHASES.flatMap((phase) =>
    drawn.filter((reading) => reading.phase === phase).reverse(),
  );
  const values = [
    ...ordered.map(({ value }) => value),
    ...PHASES.flatMap((phase) => series[phase].mean ?? []),
  ];
  // From zero, so that a small difference looks small.
  const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
  const last = ordered.length - 1;
  const gap = (width - 2 * INSET) / last;
  const yOf = (value: number) =>
    HEIGHT - INSET - ((value - low) / (high - low || 1)) * (HEIGHT - 2 * INSET);
  const points = ordered.map((reading, index) => ({
    reading,
    x: INSET + index * gap,
    y: yOf(reading.value),
  }));
  const pick = (index: number) =>
    setPickedId(ordered[Math.max(0, Math.min(last, Math.round(index)))]?.id);
  const ring = points.find(({ reading }) => reading === picked);
  const words = {
    phase: t(`readings.phases.${picked.phase}`),
    value: formatReading(picked.value, picked.unit),
    name: picked.takenBy.displayName,
    time: formatDateTime(picked.takenAt),
  };

  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        <View aria-hidden style={styles.axis}>
          <Text variant="caption">{formatNumber(high)}</Text>
          <Text variant="caption">{formatNumber(low)}</Text>
        </View>
        <View
          {...sliderProps({
            label: t('readings.chart.label'),
            share: ordered.indexOf(picked) / last,
            step: 1 / last,
            valueText: t('readings.chart.spoken', words),
            onChange: (share) => pick(share * last),
          })}
          // Unlike a drag, this gives way to the page's scrolling.
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) =>
            pick((nativeEvent.locationX - INSET) / gap)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <Svg aria-hidden width={width} height={HEIGHT} style={styles.svg}>
              {[high, 0].map((value, index) => (
                <Line
                  key={index}
                  {...{ x1: 0, x2: width, y1: yOf(value), y2: yOf(value) }}
                  stroke={colors.border}
                />
              ))}
              {ring && (
                <Circle
                  cx={ring.x}
                  cy={ring.y}
                  r={11}
                  fill={tones.accent.tint}
                  stroke={colors.accent}
                />
              )}
              {PHASES.map((phase) => (
                <Run
                  key={phase}
                  color={PHASE_COLORS[phase]}
                  meanY={
                    series[phase].mean === null ? null : yOf(series[phase].mean)
                  }
                  radius={Math.max(1.5, Math.min(4.5, gap / 2))}
                  points={points.filter(
                    ({ reading }) => reading.phase === phase,
                  )}
                />
              ))}
            </Svg>
          )}
        </View>
      </View>
      <View aria-hidden style={styles.caption}>
        <Text variant="label">{t('readings.chart.point', words)}</Text>
        <Text variant="meta">{t('readings.chart.whoAndWhen', words)}</Text>
      </View>
    </View>
  );
}

type RunProps = {
  points: { reading: ShownReading; x: number; y: number }[];
  meanY: number | null;
  radius: number;
  color: string;
};

/** One phase. A reading that is not in the mean is hollow. */
function Run({ points, meanY, radius, color }: RunProps): ReactElement | null {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  return (
    <>
      {meanY !== null && (
        <Line
          {...{ x1: first.x - INSET, x2: last.x + INSET, y1: meanY, y2: meanY }}
          stroke={color}
          strokeDasharray="4 4"
        />
      )}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
      {points.map(({ reading, x, y }) => (
        <Circle
          key={reading.id}
          {...{ cx: x, cy: y, r: radius }}
          fill={reading.standing === 'counts' ? color : colors.page}
          stroke={color}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
  plot: { flex: 1, height: HEIGHT },
  svg: { position: 'absolute', pointerEvents: 'none' },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
