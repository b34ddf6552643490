import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useRef } from 'react';
import { releaseFile } from '../../../helpers/device/media/files';
import { SOUND_BITS_PER_SECOND } from '../../../helpers/media/localMedia';
import type { Microphone } from './useMicrophone.types';

/** AAC in an M4A on both phones. */
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: SOUND_BITS_PER_SECOND,
};

// iOS records only in this mode, and should not stay in it.
const allowRecording = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

export function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(SPEECH);
  const unfinished = useRef<string>(null);

  useEffect(
    () => () => {
      if (unfinished.current) releaseFile(unfinished.current);
      allowRecording(false).catch(() => undefined);
    },
    [],
  );

  return {
    async start() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) return 'microphone';
      try {
        await allowRecording(true);
        // Given options, it records into a new file.
        await recorder.prepareToRecordAsync(SPEECH);
        recorder.record();
      } catch {
        return 'noMicrophone';
      }
      unfinished.current = recorder.uri;
      return 'recording';
    },
    async stop() {
      // Stopping resets it.
      const durationSeconds = recorder.getStatus().durationMillis / 1000;
      await recorder.stop();
      await allowRecording(false);
      const { uri } = recorder;
      if (!uri) throw new Error('Nothing was recorded');
      unfinished.current = null;
      return { kind: 'audio', uri, mimeType: 'audio/mp4', durationSeconds };
    },
  };
}
