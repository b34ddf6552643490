import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { colors, fontFamily, spacing, typography } from '../../theme';

const HEIGHT = 190;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 24;
const LETTER_WIDTH = 7.5;
const DATE_WIDTH = 60;

const labelStyle = {
  fill: colors.textMuted,
  fontSize: typography.caption.fontSize,
  fontFamily,
};

/** Round whole numbers from 0 to at least `highest`, in no more than four steps. */
function axisTicks(highest: number): number[] {
  const rough = Math.max(highest / 4, 1);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step =
    magnitude * ([1, 2, 5].find((unit) => unit * magnitude >= rough) ?? 10);
  const steps = Math.max(Math.ceil(highest / step), 1);
  return Array.from({ length: steps + 1 }, (_, index) => index * step);
}

type Props = {
  bars: { label: string; value: number }[];
  format: (value: number) => string;
  /** The same figures in words, for a screen reader. */
  description: string;
};

export function BarChart({ bars, format, description }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const ticks = axisTicks(Math.max(...bars.map(({ value }) => value)));
  const top = Math.max(...ticks);
  const left = format(top).length * LETTER_WIDTH + spacing.sm;
  const slot = (width - left) / bars.length;
  const labelEvery = Math.ceil(DATE_WIDTH / slot);
  const heightOf = (value: number) => (value / top) * (PLOT_BOTTOM - PLOT_TOP);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {slot > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => {
            const y = PLOT_BOTTOM - heightOf(tick);
            return (
              <Fragment key={tick}>
                <Line
                  x1={left}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={tick === 0 ? colors.outline : colors.border}
                />
                <Text
                  {...labelStyle}
                  x={left - spacing.sm}
                  y={y + 4}
                  textAnchor="end"
                >
                  {format(tick)}
                </Text>
              </Fragment>
            );
          })}
          {bars.map(({ label, value }, index) => {
            const x = left + index * slot;
            const isLabelled =
              index % labelEvery === 0 && x + 0.7 * DATE_WIDTH <= width;
            return (
              <Fragment key={index}>
                <Rect
                  x={x + 0.15 * slot}
                  y={PLOT_BOTTOM - heightOf(value)}
                  width={0.7 * slot}
                  height={heightOf(value)}
                  rx={3}
                  fill={colors.action}
                />
                {isLabelled && (
                  <>
                    <Line
                      x1={x}
                      x2={x}
                      y1={PLOT_BOTTOM}
                      y2={PLOT_BOTTOM + 6}
                      stroke={colors.outline}
                    />
                    <Text {...labelStyle} x={x} y={HEIGHT - 4}>
                      {label}
                    </Text>
                  </>
                )}
              </Fragment>
            );
          })}
        </Svg>
      )}
    </View>
  );
}
