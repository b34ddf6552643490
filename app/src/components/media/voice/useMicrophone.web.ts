import { useEffect, useRef } from 'react';
import {
  closeStream,
  isDenial,
  startRecording,
  type Recording,
} from '../../../helpers/device/media/browserCamera';
import { releaseFile } from '../../../helpers/device/media/files';
import type { Microphone } from './useMicrophone.types';

export function useMicrophone(): Microphone {
  const recording = useRef<Recording>(null);
  const isShown = useRef(false);

  function drop() {
    void recording.current?.file.then(({ uri }) => releaseFile(uri));
    recording.current?.stop();
  }

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
      drop();
    };
  }, []);

  return {
    async start() {
      let stream: MediaStream | undefined;
      try {
        // On plain HTTP a page has no `mediaDevices`.
        const opened = await navigator.mediaDevices.getUserMedia({
          audio: true,
        });
        stream = opened;
        recording.current = startRecording(opened, 'audio');
        void recording.current.file.then(() => closeStream(opened));
      } catch (error) {
        if (stream) closeStream(stream);
        return isDenial(error) ? 'microphone' : 'noMicrophone';
      }
      // The person left while the browser was asking.
      if (!isShown.current) drop();
      return 'recording';
    },
    async stop() {
      const stopped = recording.current;
      if (!stopped) throw new Error('Nothing was recorded');
      recording.current = null;
      stopped.stop();
      return stopped.file;
    },
  };
}
