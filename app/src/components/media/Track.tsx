import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme';
import { dragSurface } from './dragSurface';
import { clampShare, sliderProps } from './sliderProps';
import { useDrag } from './useDrag';

const KNOB = 20;

type Props = {
  label: string;
  valueText: string;
  /** Where the knob is. All shares run from 0 to 1. */
  share: number;
  /** The stretch that is filled. */
  filled: [number, number];
  color: string;
  emptyColor: string;
  onChange: (share: number) => void;
};

/** A slider along the length of a recording, which also takes a tap. */
export function Track({
  filled: [from, to],
  color,
  emptyColor,
  ...slider
}: Props): ReactElement {
  const [width, setWidth] = useState(KNOB + 1);
  const move = ({ x }: { x: number }) =>
    slider.onChange(clampShare((x - KNOB / 2) / (width - KNOB)));
  const drag = useDrag({ onStart: move, onMove: move });
  const percent = (share: number) => `${share * 100}%` as const;

  return (
    <View
      {...drag}
      {...sliderProps(slider)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.slider, dragSurface]}
    >
      <View style={[styles.track, { backgroundColor: emptyColor }]}>
        <View
          style={[
            styles.filled,
            { left: percent(from), width: percent(to - from) },
            { backgroundColor: color },
          ]}
        />
        <View
          style={[
            styles.knob,
            { left: percent(slider.share), backgroundColor: color },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touch, justifyContent: 'center' },
  track: {
    height: 6,
    justifyContent: 'center',
    marginHorizontal: KNOB / 2,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
  filled: { position: 'absolute', height: 6, borderRadius: radii.round },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radii.round,
  },
});
