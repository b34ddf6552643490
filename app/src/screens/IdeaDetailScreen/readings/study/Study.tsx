import type { Idea, Media } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { IconButton } from '../../../../components/IconButton';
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
} from '../../../../components/media/playback/usePlayback';
import {
  useVideoSource,
  type VideoSource,
} from '../../../../components/media/playback/useVideoSource';
import { BottomBar, TopBar } from '../../../../components/media/Stage';
import { stepFrame } from '../../../../helpers/media/frames';
import { formatStopwatch } from '../../../../helpers/readings';
import { colors, spacing } from '../../../../theme';
import { CaptureHost } from '../../media/CaptureHost';
import { Clock } from './Clock';
import { CycleMarks } from './CycleMarks';
import { LiftFrame } from './LiftFrame';
import { useCycles, type Cycles } from './useCycles';

/** On a phone on its side, the controls would leave no room for the picture above them. */
const LOW_WINDOW = 500;

type Props = { idea: Idea; video: Media; onClose: () => void };

/** Steps through a video. The idea's people also mark its cycles and lift its frames. */
export function Study(props: Props): ReactElement {
  const { t } = useTranslation();
  const { idea, video, onClose } = props;
  const source = useVideoSource(video, true);
  // Held here, so that the place and an open mark last when the served copy replaces the upload.
  const place = usePlace();
  const cycles = useCycles(idea, video);
  const { key, uri } = source;

  return (
    <CaptureHost>
      {uri === null ? (
        <>
          <TopBar onClose={onClose} title={t('study.title')} />
          <NotPlayable message={source.whenUnplayable} />
        </>
      ) : (
        <Desk key={key} {...props} {...{ source, uri, place, cycles }} />
      )}
    </CaptureHost>
  );
}

type DeskProps = Props & {
  source: VideoSource;
  uri: string;
  place: Place;
  cycles: Cycles;
};

function Desk({
  idea,
  video,
  source,
  uri,
  place,
  cycles,
  onClose,
}: DeskProps): ReactElement {
  const { t } = useTranslation();
  const playback = usePlayback({ ...source, uri, place });
  const { time, state } = playback;
  const { start } = cycles;
  const { width, height } = useWindowDimensions();
  const isLow = width > height && height < LOW_WINDOW;
  const isPlayable = state !== 'unplayable';

  const frameButton = (direction: 1 | -1) => (
    <IconButton
      repeats
      icon={direction > 0 ? 'skip-forward' : 'skip-back'}
      label={t(direction > 0 ? 'study.frameOn' : 'study.frameBack')}
      color={colors.onDark}
      onPress={() => {
        playback.pause();
        playback.seek(stepFrame(playback.now(), video.frameRate, direction));
      }}
      style={styles.frameButton}
    />
  );

  return (
    <>
      <TopBar onClose={onClose} title={t('study.title')}>
        {isPlayable && <LiftFrame {...{ idea, video, playback }} />}
      </TopBar>
      <View style={[styles.desk, isLow && styles.low]}>
        <Picture
          playback={playback}
          whenUnplayable={source.whenUnplayable}
          onRetry={source.onRetry}
        />
        {isPlayable && (
          <ScrollView style={isLow ? styles.beside : styles.below}>
            <BottomBar>
              <View style={styles.line}>
                <Scrubber
                  {...playback}
                  valueText={formatStopwatch(time)}
                  marks={[
                    ...cycles.marked.map(({ clip }) => clip),
                    ...(start === undefined
                      ? []
                      : [{ start, end: Math.max(start, time), isOpen: true }]),
                  ]}
                />
                <Clock seconds={time} />
              </View>
              <View style={styles.transport}>
                <SpeedButton {...playback} />
                {frameButton(-1)}
                <PlayButton {...playback} />
                {frameButton(1)}
                <View style={styles.balance} />
              </View>
              <CycleMarks
                cycles={cycles}
                playback={playback}
                canMark={idea.readings.canLog}
              />
            </BottomBar>
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1 },
  low: { flexDirection: 'row' },
  below: { flexGrow: 0, maxHeight: '70%' },
  beside: { flexGrow: 0, width: 320 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: -spacing.sm,
    paddingLeft: spacing.sm,
  },
  transport: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  frameButton: { width: 64, backgroundColor: colors.onDarkTint },
  balance: { flexShrink: 1, flexBasis: 56 },
});
