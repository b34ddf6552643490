import { VideoView } from 'expo-video';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';
import { Button } from '../../Button';
import { StageNote } from '../Stage';
import type { Playback } from './usePlayback';

type Props = {
  playback: Playback;
  whenUnplayable: string;
  onRetry?: () => void;
  /** Wraps the picture. */
  frame?: (picture: ReactElement) => ReactNode;
};

/** Fills the free space with a video, or with why it does not show. */
export function Picture({
  playback: { player, viewRef, state },
  whenUnplayable,
  onRetry,
  frame = (picture) => picture,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stage}>
      {frame(
        <View style={styles.picture}>
          <VideoView
            ref={viewRef}
            player={player}
            nativeControls={false}
            playsInline
            // Android can zoom and cover only this kind of surface.
            surfaceType="textureView"
            style={styles.video}
          />
        </View>,
      )}
      {state === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.onDark}
          aria-label={t('common.loading')}
          style={styles.picture}
        />
      )}
      {state === 'unplayable' && (
        <StageNote message={whenUnplayable}>
          {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
        </StageNote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
