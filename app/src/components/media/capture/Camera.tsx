import { Image } from 'expo-image';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalMedia, CameraMode } from '../../../helpers/media/localMedia';
import {
  prepareMedia,
  withinLimits,
} from '../../../helpers/device/media/prepare';
import { serverUrl } from '../../../helpers/device/serverAddress';
import { colors, radii, sizes, spacing } from '../../../theme';
import { ErrorNotice } from '../../ErrorNotice';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { BottomBar, PillButton, TopBar } from '../Stage';
import { Countdown } from './Countdown';
import { Shutter } from './Shutter';
import { Viewfinder } from './Viewfinder';
import type {
  CameraControls,
  CameraAbilities,
  ViewfinderProps,
} from './Viewfinder.types';

const MODES = ['photo', 'video'] as const;

type Props = Pick<ViewfinderProps, 'mode' | 'facing' | 'onBlocked'> & {
  /** Is given what the system's Back should do. */
  back: Ref<() => void>;
  beforePhotoUri?: string;
  ghostLabel?: string;
  /** Without it the camera takes photos only. */
  onModeChange?: (mode: CameraMode) => void;
  onFlip: () => void;
  onShot: (media: LocalMedia) => void;
  onClose: () => void;
};

export function Camera({
  mode,
  facing,
  back,
  beforePhotoUri,
  ghostLabel,
  onModeChange,
  onFlip,
  onShot,
  onBlocked,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const lens = useRef<CameraControls>(null);
  const setup = `${mode} ${facing}`;
  const [abilities, setAbilities] = useState<CameraAbilities>();
  const [torch, setTorch] = useState(false);
  const [showsBeforePhoto, setShowsBeforePhoto] = useState(true);
  const [activity, setActivity] = useState<'idle' | 'recording' | 'saving'>(
    'idle',
  );
  const [error, setError] = useState<string>();
  const isRecording = activity === 'recording';
  const isIdle = activity === 'idle';
  const hasBeforePhoto = beforePhotoUri !== undefined && mode === 'photo';

  function restart(change: () => void) {
    setAbilities(undefined);
    change();
  }

  function stop() {
    setActivity('saving');
    lens.current?.stop();
  }

  // Leaving in the middle of a video ends it and shows it, so that it is not lost.
  const leave = isRecording ? stop : onClose;
  useImperativeHandle(back, () => leave);

  async function capture() {
    if (!lens.current) return;
    const { takePhoto, record } = lens.current;
    setError(undefined);
    setActivity(mode === 'video' ? 'recording' : 'saving');
    const prepared = await (
      mode === 'video'
        ? record().then(withinLimits)
        : takePhoto().then(prepareMedia)
    ).catch(() => ({ refusal: t('media.camera.failed') }));
    setActivity('idle');
    if ('media' in prepared) onShot(prepared.media);
    else setError(prepared.refusal);
  }

  return (
    <>
      <TopBar onClose={leave}>
        {hasBeforePhoto && (
          <PillButton
            role="switch"
            icon="layers"
            label={ghostLabel ?? t('media.camera.ghost')}
            selected={showsBeforePhoto}
            onPress={() => setShowsBeforePhoto(!showsBeforePhoto)}
          />
        )}
        {abilities?.hasTorch && (
          <PillButton
            role="switch"
            icon={torch ? 'zap' : 'zap-off'}
            label={t('media.camera.torch')}
            selected={torch}
            onPress={() => setTorch(!torch)}
          />
        )}
      </TopBar>
      <View style={styles.stage}>
        <Viewfinder
          key={setup}
          ref={lens}
          {...{ mode, facing, onBlocked }}
          torch={torch && abilities?.hasTorch === true}
          onReady={setAbilities}
        />
        {hasBeforePhoto && showsBeforePhoto && (
          <View testID="ghost" style={styles.ghost}>
            <Image
              source={serverUrl(beforePhotoUri)}
              contentFit="contain"
              accessibilityLabel=""
              style={styles.stage}
            />
          </View>
        )}
      </View>
      <BottomBar>
        <ErrorNotice error={error} />
        {mode === 'video' && abilities?.hasSound === false && (
          <Text variant="meta" color={colors.onDark} centered>
            {t('media.camera.silent')}
          </Text>
        )}
        {isRecording ? (
          <View style={styles.row}>
            <Countdown />
          </View>
        ) : (
          onModeChange && (
            <View
              role="radiogroup"
              aria-label={t('media.camera.mode')}
              style={styles.row}
            >
              {MODES.map((kind) => (
                <PillButton
                  key={kind}
                  role="radio"
                  icon={kind === 'photo' ? 'camera' : 'video'}
                  label={t(`media.kinds.${kind}`)}
                  selected={kind === mode}
                  disabled={!isIdle}
                  onPress={() =>
                    kind !== mode && restart(() => onModeChange(kind))
                  }
                />
              ))}
            </View>
          )
        )}
        <View style={[styles.row, styles.controls]}>
          <View style={styles.side} />
          <Shutter
            action={
              isRecording ? 'stop' : mode === 'video' ? 'record' : 'shoot'
            }
            disabled={!abilities || activity === 'saving'}
            onPress={isRecording ? stop : capture}
          />
          <View style={styles.side}>
            {abilities?.canFlip && isIdle && (
              <IconButton
                icon="refresh-cw"
                label={t('media.camera.flip')}
                color={colors.onDark}
                onPress={() => restart(onFlip)}
                style={styles.flip}
              />
            )}
          </View>
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  ghost: { position: 'absolute', inset: 0, opacity: 0.4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  controls: { gap: spacing.xxl, paddingBottom: spacing.sm },
  side: { width: sizes.floating },
  flip: {
    height: sizes.floating,
    borderRadius: radii.round,
    backgroundColor: colors.onDarkTint,
  },
});
