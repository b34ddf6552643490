import type { Media, Phase } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import {
  PlayButton,
  Scrubber,
  SpeedButton,
} from '../../../../components/media/playback/Controls';
import { Picture } from '../../../../components/media/playback/Picture';
import { NotPlayable } from '../../../../components/media/playback/StoredVideo';
import {
  usePlace,
  usePlayback,
  type Place,
  type Playback,
  type Range,
} from '../../../../components/media/playback/usePlayback';
import {
  useVideoSource,
  type VideoSource,
} from '../../../../components/media/playback/useVideoSource';
import { BottomBar, TopBar } from '../../../../components/media/Stage';
import { Text } from '../../../../components/Text';
import { formatStopwatch } from '../../../../helpers/readings';
import { colors, inks, spacing } from '../../../../theme';
import { Clock } from './Clock';

/** About what the bars and the clocks take of the window's height. */
const BARS_HEIGHT = 220;

/** Without a range, the whole video. */
export type Side = { video: Media; range: Range | undefined };
type Lane = Side & { source: VideoSource; place: Place };

function useLane(side: Side): Lane {
  return { ...side, source: useVideoSource(side.video), place: usePlace() };
}

type Props = { before: Side; after: Side; onClose: () => void };

/** Plays a before and an after from their marks, each with its clock. */
export function SideBySide({ onClose, ...sides }: Props): ReactElement {
  const { t } = useTranslation();
  const [before, after] = [useLane(sides.before), useLane(sides.after)];
  const missing = [before, after].find(({ source }) => source.uri === null);
  return (
    <>
      <TopBar onClose={onClose} title={t('study.compareTitle')} />
      {missing ? (
        <NotPlayable message={missing.source.whenUnplayable} />
      ) : (
        <Race
          key={before.source.key + after.source.key}
          {...{ before, after }}
        />
      )}
    </>
  );
}

function useLanePlayback({ source, place, range }: Lane): Playback {
  const uri = source.uri ?? '';
  return usePlayback({ ...source, uri, place, range, startsMuted: true });
}

function Race({ before, after }: Record<Phase, Lane>): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [first, second] = [useLanePlayback(before), useLanePlayback(after)];
  const both = [first, second];
  const lengthOf = ({ start, end }: Playback) => end - start;
  const longer = lengthOf(first) >= lengthOf(second) ? first : second;
  const elapsed = longer.time - longer.start;
  // Two wide videos on an upright phone are far larger one above the other.
  const isStacked =
    before.video.width / before.video.height >
    window.width / (window.height - BARS_HEIGHT);

  function seek(seconds: number) {
    for (const one of both) one.seek(one.start + seconds);
  }

  function play() {
    const from = longer.isOver ? 0 : elapsed;
    seek(from);
    for (const one of both) if (from < lengthOf(one)) one.play();
  }

  const lane = (phase: Phase, { source }: Lane, playback: Playback) => (
    <View testID={`lane-${phase}`} style={styles.lane}>
      <View style={styles.label}>
        <Text variant="strong" color={colors.onDark}>
          {t(`readings.phases.${phase}`)}
        </Text>
        <Clock
          seconds={playback.time - playback.start}
          color={playback.isOver ? inks.yellow : undefined}
        />
        <View style={styles.flag}>
          {playback.isOver && <Icon name="flag" color={inks.yellow} />}
        </View>
      </View>
      <Picture
        playback={playback}
        whenUnplayable={source.whenUnplayable}
        onRetry={source.onRetry}
      />
    </View>
  );

  return (
    <>
      <View style={[styles.lanes, !isStacked && styles.row]}>
        {lane('before', before, first)}
        {lane('after', after, second)}
      </View>
      {both.every(({ state }) => state !== 'unplayable') && (
        <BottomBar>
          <View style={styles.controls}>
            <PlayButton
              isPlaying={both.some(({ isPlaying }) => isPlaying)}
              play={play}
              pause={() => both.forEach(({ pause }) => pause())}
            />
            <Scrubber
              start={0}
              end={lengthOf(longer)}
              time={elapsed}
              seek={seek}
              valueText={formatStopwatch(elapsed)}
            />
            <SpeedButton
              rate={first.rate}
              setRate={(rate) => both.forEach(({ setRate }) => setRate(rate))}
            />
          </View>
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row' },
  lane: { flex: 1 },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    padding: spacing.xs,
  },
  flag: { width: 20 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
