import { MEDIA_LIMITS } from '@frontline/core';
import { Camera, CameraView } from 'expo-camera';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { VIDEO_BITS_PER_SECOND } from '../../../helpers/media/localMedia';
import { Fitted } from '../Stage';
import type { ViewfinderProps } from './Viewfinder.types';

// Only while filming, so that it can never limit the size of a photo.
const VIDEO_FORMAT = {
  videoQuality: '720p',
  videoBitrate: VIDEO_BITS_PER_SECOND,
} as const;

export function Viewfinder({
  ref,
  mode,
  facing,
  torch,
  onReady,
  onBlocked,
}: ViewfinderProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const isVideo = mode === 'video';
  const [hasSound, setHasSound] = useState(isVideo ? undefined : false);
  const screen = useWindowDimensions();

  useEffect(() => {
    if (!isVideo) return;
    Camera.requestMicrophonePermissionsAsync().then(
      ({ granted }) => setHasSound(granted),
      () => setHasSound(false),
    );
  }, [isVideo]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await camera.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error('The camera gave no photo');
      return { kind: 'photo', uri: photo.uri, mimeType: 'image/jpeg' };
    },
    async record() {
      const video = await camera.current?.recordAsync({
        maxDuration: MEDIA_LIMITS.videoSeconds,
        // It plays everywhere, and without a codec iOS ignores the bitrate.
        codec: 'avc1',
      });
      if (!video) throw new Error('The camera gave no video');
      return { kind: 'video', uri: video.uri, mimeType: 'video/mp4' };
    },
    stop: () => camera.current?.stopRecording(),
  }));

  if (hasSound === undefined) return null;
  // In the shape of the picture, so that the preview crops nothing and the "before" photo lines up.
  const wide = isVideo ? 16 / 9 : 4 / 3;
  return (
    <Fitted aspectRatio={screen.width > screen.height ? wide : 1 / wide}>
      {(size) => (
        <CameraView
          ref={camera}
          mode={isVideo ? 'video' : 'picture'}
          facing={facing}
          enableTorch={torch}
          mute={!hasSound}
          {...(isVideo && VIDEO_FORMAT)}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() =>
            onReady({ hasTorch: facing === 'back', canFlip: true, hasSound })
          }
          onMountError={() => onBlocked('noCamera')}
          style={size}
        />
      )}
    </Fitted>
  );
}
