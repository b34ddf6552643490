import { uriOfBlob } from './blobs';
import {
  LONGEST_RECORDING_MS,
  SOUND_BITS_PER_SECOND,
  VIDEO_BITS_PER_SECOND,
  type CameraMode,
  type PickedFile,
} from '../../media/localMedia';

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

const SIZES = {
  photo: { width: { ideal: 2048 }, height: { ideal: 1536 } },
  video: { width: { ideal: 1280 }, height: { ideal: 720 } },
};

/** These play everywhere as they are. A browser without them records in its own format. */
const PORTABLE_FORMATS = {
  video: 'video/mp4;codecs=avc1.42E01F,mp4a.40.2',
  audio: 'audio/mp4;codecs=mp4a.40.2',
};

export const isDenial = (error: unknown): boolean =>
  error instanceof DOMException &&
  ['NotAllowedError', 'SecurityError'].includes(error.name);

/** Asks for the microphone separately, so that refusing it only takes the sound away. */
export async function openStream(
  mode: CameraMode,
  facingMode: 'user' | 'environment',
): Promise<MediaStream> {
  const { mediaDevices } = navigator;
  const stream = await mediaDevices.getUserMedia({
    video: { ...SIZES[mode], facingMode },
  });
  if (mode === 'video') {
    const sound = await mediaDevices
      .getUserMedia({ audio: true })
      .catch(() => null);
    for (const track of sound?.getTracks() ?? []) stream.addTrack(track);
  }
  return stream;
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export async function hasSeveralCameras(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(({ kind }) => kind === 'videoinput').length > 1;
}

export type Recording = { file: Promise<PickedFile>; stop: () => void };

export function startRecording(
  stream: MediaStream,
  kind: 'video' | 'audio',
): Recording {
  const portable = PORTABLE_FORMATS[kind];
  const recorder = new MediaRecorder(stream, {
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    audioBitsPerSecond: SOUND_BITS_PER_SECOND,
    ...(MediaRecorder.isTypeSupported(portable) && {
      mimeType: portable,
    }),
  });
  const stop = () => recorder.stop();
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => parts.push(data);
  recorder.start();
  const startedAt = performance.now();
  const timer = setTimeout(stop, LONGEST_RECORDING_MS);

  const file = new Promise<PickedFile>((resolve) => {
    // An error stops it too, and what was recorded until then is kept.
    recorder.onstop = () => {
      clearTimeout(timer);
      const mimeType = parts[0]?.type.split(';')[0] ?? '';
      const elapsed = Math.min(
        performance.now() - startedAt,
        LONGEST_RECORDING_MS,
      );
      resolve({
        kind,
        uri: uriOfBlob(new Blob(parts, { type: mimeType })),
        mimeType,
        durationSeconds: elapsed / 1000,
      });
    };
  });
  return { file, stop };
}
