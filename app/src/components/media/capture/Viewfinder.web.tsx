import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  closeStream,
  hasSeveralCameras,
  isDenial,
  openStream,
  startRecording,
  type Recording,
} from '../../../helpers/device/media/browserCamera';
import { paintJpeg } from '../../../helpers/device/media/canvas';
import type { ViewfinderProps } from './Viewfinder.types';

// expo-camera cannot record in a browser.
export function Viewfinder({
  ref,
  mode,
  facing,
  torch,
  onReady,
  onBlocked,
}: ViewfinderProps): ReactElement {
  const preview = useRef<HTMLVideoElement>(null);
  const recording = useRef<Recording>(null);
  const [stream, setStream] = useState<MediaStream>();
  const track = stream?.getVideoTracks()[0];
  // Older Firefox lacks the method.
  const hasTorch = track?.getCapabilities?.().torch === true;
  const reportBlocked = useEffectEvent(onBlocked);

  useEffect(() => {
    let isShown = true;
    const opening = openStream(
      mode,
      facing === 'back' ? 'environment' : 'user',
    );
    opening.then(
      (opened) => {
        if (!isShown || !preview.current) return;
        preview.current.srcObject = opened;
        setStream(opened);
      },
      (error) =>
        isShown && reportBlocked(isDenial(error) ? 'camera' : 'noCamera'),
    );
    return () => {
      isShown = false;
      opening.then(closeStream, () => undefined);
    };
  }, [mode, facing]);

  useEffect(() => {
    if (!hasTorch) return;
    // Ignore a torch that fails: the person can see that, and the camera still works.
    track?.applyConstraints({ advanced: [{ torch }] }).catch(() => undefined);
  }, [track, hasTorch, torch]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = preview.current;
      if (!video) throw new Error('The camera is closed');
      const size = { width: video.videoWidth, height: video.videoHeight };
      const uri = await paintJpeg(video, size, 0.95);
      return { kind: 'photo', uri, mimeType: 'image/jpeg' };
    },
    async record() {
      if (!stream) throw new Error('The camera is closed');
      recording.current = startRecording(stream, 'video');
      return recording.current.file;
    },
    stop: () => recording.current?.stop(),
  }));

  async function reportReady() {
    const hasSound = Boolean(stream?.getAudioTracks().length);
    onReady({ hasTorch, hasSound, canFlip: await hasSeveralCameras() });
  }

  return (
    <video
      ref={preview}
      autoPlay
      muted
      playsInline
      aria-hidden
      onLoadedData={reportReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
