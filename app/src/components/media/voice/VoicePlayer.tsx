import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../../helpers/device/serverAddress';
import { formatClock } from '../../../helpers/media/clock';
import { colors, radii, spacing } from '../../../theme';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { clampShare } from '../sliderProps';
import { Track } from '../Track';
import { useSound } from './useSound';

type Props = {
  uri: string;
  durationSeconds: number | null;
  /** Tells it from other voice notes, for a screen reader. */
  label: string;
  caption?: string | null;
  /** Buttons for a dark ground. */
  actions?: ReactNode;
};

/** Those that are playing, so that one which starts can silence the other. */
const playing = new Set<() => void>();

/** A voice note, played in its place on the page. */
export function VoicePlayer({
  uri,
  durationSeconds,
  label,
  caption,
  actions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sound = useSound(serverUrl(uri));
  const { isPlaying, hasFailed, seconds } = sound;
  const duration = durationSeconds ?? 0;
  const share = duration > 0 ? clampShare(seconds / duration) : 0;
  const clock = formatClock(isPlaying || seconds > 0 ? seconds : duration);

  const pause = useEffectEvent(sound.pause);
  useEffect(() => {
    if (!isPlaying) return;
    for (const silence of playing) silence();
    const silence = () => pause();
    playing.add(silence);
    return () => void playing.delete(silence);
  }, [isPlaying]);

  return (
    <View testID="voice-note" style={styles.note}>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'media.voice.pause' : 'media.voice.play', {
            label,
          })}
          color={colors.indigo}
          onPress={isPlaying ? sound.pause : sound.play}
          style={styles.play}
        />
        <Track
          label={t('media.voice.position')}
          valueText={clock}
          share={share}
          filled={[0, share]}
          color={colors.onDark}
          emptyColor={colors.outline}
          onChange={(to) => sound.seek(to * duration)}
        />
        <Icon name="mic" size={16} color={colors.onDarkMuted} />
        <Text variant="meta" color={colors.onDark} style={styles.clock}>
          {clock}
        </Text>
      </View>
      {hasFailed && (
        <Text variant="meta" role="alert" color={colors.onDark}>
          {t('media.voice.failed')}
        </Text>
      )}
      {caption || actions ? (
        <View style={styles.footer}>
          <Text variant="meta" color={colors.onDark} style={styles.caption}>
            {caption}
          </Text>
          {actions}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    maxWidth: 420,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.indigo,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  play: { backgroundColor: colors.page },
  clock: { marginRight: spacing.xs, fontVariant: ['tabular-nums'] },
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, padding: spacing.xs },
});
