import { useEvent } from 'expo';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../helpers/media/clock';
import { colors, readableColumn, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { PlayButton, Scrubber } from './playback/Controls';
import { Picture } from './playback/Picture';
import {
  assign,
  usePlace,
  usePlayback,
  type Place,
  type Playback,
  type PlaybackOptions,
} from './playback/usePlayback';

type Props = Omit<PlaybackOptions, 'place' | 'startsMuted'> & {
  whenUnplayable: string;
  autoPlay?: boolean;
  /** In place of `autoPlay`, for a player that takes over from another. */
  place?: Place;
  onRetry?: () => void;
  /** Wraps the picture, without the controls. */
  frame?: (picture: ReactElement) => ReactNode;
  /** Shown between the picture and the controls. */
  above?: (playback: Playback) => ReactNode;
};

/** A video with controls of its own: the system's are too small for gloves and take every swipe. */
export function Player({
  whenUnplayable,
  autoPlay,
  place,
  onRetry,
  frame,
  above,
  ...options
}: Props): ReactElement {
  const { t } = useTranslation();
  const ownPlace = usePlace(autoPlay);
  const playback = usePlayback({ ...options, place: place ?? ownPlace });
  const { player, state, start, end, time } = playback;
  const isMuted = useEvent(player, 'mutedChange')?.muted ?? false;
  const clock = `${formatClock(time - start)} / ${formatClock(end - start)}`;

  return (
    <>
      <Picture {...{ playback, whenUnplayable, onRetry, frame }} />
      {state !== 'unplayable' && (
        <>
          {above?.(playback)}
          <View style={styles.controls}>
            <PlayButton {...playback} />
            <Scrubber {...playback} valueText={clock} />
            <Text variant="meta" color={colors.onDark} style={styles.clock}>
              {clock}
            </Text>
            <IconButton
              icon={isMuted ? 'volume-x' : 'volume-2'}
              label={t(isMuted ? 'media.viewer.unmute' : 'media.viewer.mute')}
              color={colors.onDark}
              onPress={() => assign(player, { muted: !isMuted })}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  clock: { fontVariant: ['tabular-nums'] },
});
