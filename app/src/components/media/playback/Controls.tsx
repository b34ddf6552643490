import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../helpers/format';
import { colors, inks, radii, sizes } from '../../../theme';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { dragSurface } from '../dragSurface';
import { clampShare, sliderProps } from '../sliderProps';
import { useDrag } from '../useDrag';
import type { Playback, Range } from './usePlayback';

const RATES = [1, 0.5, 0.25];

export function PlayButton({
  isPlaying,
  play,
  pause,
}: Pick<Playback, 'isPlaying' | 'play' | 'pause'>): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'media.viewer.pause' : 'media.viewer.play')}
      color={colors.black}
      onPress={isPlaying ? pause : play}
      style={styles.play}
    />
  );
}

/** Each press slows the video further, and the last brings it back to full speed. */
export function SpeedButton({
  rate,
  setRate,
}: Pick<Playback, 'rate' | 'setRate'>): ReactElement {
  const { t } = useTranslation();
  const label = `${formatNumber(rate)}×`;
  return (
    <Touchable
      repeats
      aria-label={t('study.speed', { rate: label })}
      onPress={() => setRate(RATES[RATES.indexOf(rate) + 1] ?? 1)}
      style={styles.speed}
    >
      <Text variant="label" color={colors.onDark} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

type ScrubberProps = Pick<Playback, 'start' | 'end' | 'time' | 'seek'> & {
  valueText: string;
  /** Stretches to show above the track. An open one is still being marked. */
  marks?: (Range & { isOpen?: boolean })[];
};

export function Scrubber({
  start,
  end,
  time,
  seek,
  valueText,
  marks = [],
}: ScrubberProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const length = end - start;
  const shareOf = (seconds: number) =>
    length > 0 ? clampShare((seconds - start) / length) : 0;
  const percent = (seconds: number) => `${shareOf(seconds) * 100}%` as const;
  const moveTo = (share: number) => seek(start + clampShare(share) * length);
  const scrub = ({ x }: { x: number }) => moveTo(x / width);
  const drag = useDrag({ onStart: scrub, onMove: scrub });

  return (
    <View
      {...drag}
      {...sliderProps({
        label: t('media.viewer.position'),
        share: shareOf(time),
        valueText,
        onChange: moveTo,
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.slider, dragSurface]}
    >
      {marks.map((mark, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            mark.isOpen && styles.openMark,
            {
              left: percent(mark.start),
              width: percent(start + mark.end - mark.start),
            },
          ]}
        />
      ))}
      <View style={styles.track}>
        <View style={[styles.played, { width: percent(time) }]} />
        <View style={styles.knob} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  play: { backgroundColor: colors.page },
  speed: {
    minWidth: sizes.floating,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.onDarkTint,
  },
  slider: { flex: 1, height: sizes.touch, justifyContent: 'center' },
  mark: {
    position: 'absolute',
    top: 6,
    height: 8,
    minWidth: 4,
    borderWidth: 1,
    borderColor: colors.black,
    borderRadius: radii.round,
    backgroundColor: inks.cyan,
    pointerEvents: 'none',
  },
  openMark: { backgroundColor: inks.yellow },
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.outline,
    pointerEvents: 'none',
  },
  played: { height: 4, backgroundColor: colors.onDark },
  knob: {
    width: 16,
    height: 16,
    marginHorizontal: -8,
    borderRadius: radii.round,
    backgroundColor: colors.onDark,
  },
});
