import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatClock } from '../../helpers/media/clock';
import { colors, radii, readableColumn, sizes, spacing } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { dragSurface } from './dragSurface';
import { clampShare, sliderProps } from './sliderProps';
import { StageNote } from './Stage';
import { useDrag } from './useDrag';

/** A video counts as over this close to its end. */
const END_SECONDS = 0.3;
const TICK_MS = 200;

type Props = {
  uri: string;
  /** Given because a browser's recording does not state its duration. */
  durationSeconds: number | null;
  whenUnplayable: string;
  autoPlay?: boolean;
  onRetry?: () => void;
  /** Wraps the picture, without the controls. */
  frame?: (picture: ReactElement) => ReactNode;
};

function seek(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

function mute(player: VideoPlayer, muted: boolean): void {
  player.muted = muted;
}

/** A video with controls of its own: the system's are too small for gloves and take every swipe. */
export function Player({
  uri,
  durationSeconds,
  whenUnplayable,
  autoPlay = false,
  onRetry,
  frame = (picture) => picture,
}: Props): ReactElement {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const status = useEvent(player, 'statusChange')?.status ?? player.status;
  const isPlaying = useEvent(player, 'playingChange')?.isPlaying ?? false;
  const isMuted = useEvent(player, 'mutedChange')?.muted ?? false;
  const [time, setTime] = useState(0);
  const [trackWidth, setTrackWidth] = useState(1);
  const stated = Number.isFinite(player.duration) ? player.duration : 0;
  const duration = durationSeconds ?? stated;
  const share = duration > 0 ? clampShare(time / duration) : 0;

  const startsByItself = useRef(autoPlay);
  useEffect(() => {
    if (status !== 'readyToPlay' || !startsByItself.current) return;
    startsByItself.current = false;
    player.play();
  }, [player, status]);

  // In the browser, the player's own time updates never stop once they are turned on.
  useEffect(() => {
    const timer = setInterval(() => setTime(player.currentTime), TICK_MS);
    return () => clearInterval(timer);
  }, [player]);

  function moveTo(target: number) {
    const seconds = clampShare(target) * duration;
    seek(player, seconds);
    setTime(seconds);
  }
  const scrub = ({ x }: { x: number }) => moveTo(x / trackWidth);
  const drag = useDrag({ onStart: scrub, onMove: scrub });

  function toggle() {
    if (isPlaying) return player.pause();
    if (duration - time < END_SECONDS) moveTo(0);
    player.play();
  }

  const clock = `${formatClock(Math.min(time, duration))} / ${formatClock(duration)}`;
  return (
    <>
      <View style={styles.stage}>
        {frame(
          <View style={styles.picture}>
            <VideoView
              player={player}
              nativeControls={false}
              playsInline
              // Android can zoom and cover only this kind of surface.
              surfaceType="textureView"
              style={styles.video}
            />
          </View>,
        )}
        {status === 'loading' && (
          <ActivityIndicator
            size="large"
            color={colors.onDark}
            aria-label={t('common.loading')}
            style={styles.picture}
          />
        )}
        {status === 'error' && (
          <StageNote message={whenUnplayable}>
            {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
          </StageNote>
        )}
      </View>
      {status !== 'error' && (
        <View style={styles.controls}>
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'media.viewer.pause' : 'media.viewer.play')}
            color={colors.black}
            onPress={toggle}
            style={styles.play}
          />
          <View
            {...drag}
            {...sliderProps({
              label: t('media.viewer.position'),
              share,
              valueText: clock,
              onChange: moveTo,
            })}
            onLayout={({ nativeEvent }) =>
              setTrackWidth(nativeEvent.layout.width)
            }
            style={[styles.slider, dragSurface]}
          >
            <View style={styles.track}>
              <View style={[styles.played, { width: `${share * 100}%` }]} />
              <View style={styles.knob} />
            </View>
          </View>
          <Text variant="meta" color={colors.onDark} style={styles.clock}>
            {clock}
          </Text>
          <IconButton
            icon={isMuted ? 'volume-x' : 'volume-2'}
            label={t(isMuted ? 'media.viewer.unmute' : 'media.viewer.mute')}
            color={colors.onDark}
            onPress={() => mute(player, !isMuted)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
  controls: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  play: { backgroundColor: colors.page },
  slider: { flex: 1, height: sizes.touch, justifyContent: 'center' },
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
  clock: { fontVariant: ['tabular-nums'] },
});
