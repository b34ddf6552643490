import { MEDIA_LIMITS } from '@frontline/core';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withinLimits } from '../../../helpers/device/media/prepare';
import {
  LONGEST_RECORDING_MS,
  type LocalMedia,
} from '../../../helpers/media/localMedia';
import { colors, radii, sizes, spacing } from '../../../theme';
import { ErrorNotice } from '../../ErrorNotice';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import type { BlockedReason } from '../capture/BlockedNotice';
import { Countdown } from '../capture/Countdown';
import { BottomBar, TopBar } from '../Stage';
import { useMicrophone } from './useMicrophone';

const BUTTON = 176;

type Props = {
  /** Is given what the system's Back should do. */
  back: Ref<() => void>;
  onShot: (media: LocalMedia) => void;
  onBlocked: (obstacle: BlockedReason) => void;
  onClose: () => void;
};

/** One big button that starts and stops a voice note. It need not be held. */
export function Recorder({
  back,
  onShot,
  onBlocked,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const microphone = useMicrophone();
  const [activity, setActivity] = useState<'idle' | 'busy' | 'recording'>(
    'idle',
  );
  const [error, setError] = useState<string>();
  const isRecording = activity === 'recording';

  async function start() {
    setError(undefined);
    setActivity('busy');
    const answer = await microphone.start();
    if (answer === 'recording') setActivity(answer);
    else onBlocked(answer);
  }

  async function stop() {
    setActivity('busy');
    const prepared = await microphone
      .stop()
      .then(withinLimits)
      .catch(() => ({ refusal: t('media.camera.failed') }));
    setActivity('idle');
    if ('media' in prepared) onShot(prepared.media);
    else setError(prepared.refusal);
  }

  const stopAtLimit = useEffectEvent(stop);
  useEffect(() => {
    if (!isRecording) return;
    const timer = setTimeout(() => stopAtLimit(), LONGEST_RECORDING_MS);
    return () => clearTimeout(timer);
  }, [isRecording]);

  // Leaving in the middle ends the note and shows it, so that it is not lost.
  const leave = isRecording ? stop : onClose;
  useImperativeHandle(back, () => leave);

  return (
    <>
      <TopBar onClose={leave} title={t('media.kinds.audio')} />
      <View style={styles.stage}>
        <View style={styles.above}>{isRecording && <Countdown />}</View>
        <Touchable
          aria-label={t(`media.camera.${isRecording ? 'stop' : 'record'}`)}
          disabled={activity === 'busy'}
          onPress={isRecording ? stop : start}
          style={styles.button}
        >
          {isRecording ? (
            <View style={styles.stop} />
          ) : (
            <Icon name="mic" size={72} color={colors.onDark} />
          )}
        </Touchable>
        <Text color={colors.onDark} centered>
          {t(isRecording ? 'media.voice.stopHint' : 'media.voice.startHint', {
            seconds: MEDIA_LIMITS.videoSeconds,
          })}
        </Text>
      </View>
      <BottomBar>
        <ErrorNotice error={error} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  above: { minHeight: sizes.floating },
  button: {
    width: BUTTON,
    height: BUTTON,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 6,
    borderColor: colors.onDark,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  stop: {
    width: 56,
    height: 56,
    borderRadius: radii.panel,
    backgroundColor: colors.onDark,
  },
});
