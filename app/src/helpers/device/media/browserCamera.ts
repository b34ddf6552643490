import { MEDIA_LIMITS } from '@frontline/core';
import { uriOfBlob } from './blobs';
import {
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

/** Plays everywhere as it is. A browser without it records in its own format. */
const PORTABLE_FORMAT = 'video/mp4;codecs=avc1.42E01F,mp4a.40.2';
/** A hidden tab's timers run up to a second late, and the video must still round to the limit. */
const LONGEST_MS = MEDIA_LIMITS.videoSeconds * 1000 - 600;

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

export type Recording = { video: Promise<PickedFile>; stop: () => void };

export function startRecording(stream: MediaStream): Recording {
  const recorder = new MediaRecorder(stream, {
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    audioBitsPerSecond: 64_000,
    ...(MediaRecorder.isTypeSupported(PORTABLE_FORMAT) && {
      mimeType: PORTABLE_FORMAT,
    }),
  });
  const stop = () => recorder.stop();
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => parts.push(data);
  recorder.start();
  const startedAt = performance.now();
  const timer = setTimeout(stop, LONGEST_MS);

  const video = new Promise<PickedFile>((resolve) => {
    // An error stops it too, and what was recorded until then is kept.
    recorder.onstop = () => {
      clearTimeout(timer);
      const mimeType = parts[0]?.type.split(';')[0] ?? '';
      const elapsed = Math.min(performance.now() - startedAt, LONGEST_MS);
      resolve({
        kind: 'video',
        uri: uriOfBlob(new Blob(parts, { type: mimeType })),
        mimeType,
        durationSeconds: elapsed / 1000,
      });
    };
  });
  return { video, stop };
}
