import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from 'expo-audio';
import { useEffect, useRef } from 'react';
import type { Sound } from './useSound.types';

export function useSound(uri: string): Sound {
  const player = useAudioPlayer(null, { updateInterval: 200 });
  const { playing, currentTime, didJustFinish, error } =
    useAudioPlayerStatus(player);
  const loaded = useRef<string>(null);

  useEffect(() => {
    if (!didJustFinish) return;
    player.pause();
    void player.seekTo(0);
  }, [player, didJustFinish]);

  function load() {
    if (loaded.current !== uri || error) player.replace(uri);
    loaded.current = uri;
  }

  return {
    isPlaying: playing,
    hasFailed: Boolean(error),
    seconds: currentTime,
    play() {
      // Someone who presses Play wants to hear it, whatever the ring switch says.
      setAudioModeAsync({ playsInSilentMode: true }).catch(() => undefined);
      load();
      player.play();
    },
    pause: () => player.pause(),
    seek(seconds) {
      load();
      void player.seekTo(seconds);
    },
  };
}
