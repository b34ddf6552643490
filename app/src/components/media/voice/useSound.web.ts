import { useEffect, useRef, useState } from 'react';
import type { Sound } from './useSound.types';

const EVENTS = ['play', 'pause', 'timeupdate', 'ended', 'error'];

export function useSound(uri: string): Sound {
  const element = useRef<HTMLAudioElement>(null);
  const [state, setState] = useState({
    isPlaying: false,
    hasFailed: false,
    seconds: 0,
  });

  useEffect(() => () => element.current?.pause(), []);

  function load(): HTMLAudioElement {
    const known = element.current;
    if (known?.getAttribute('src') === uri && !known.error) return known;
    known?.pause();
    const audio = new Audio(uri);
    for (const name of EVENTS) {
      audio.addEventListener(name, () => {
        if (element.current !== audio) return;
        setState({
          isPlaying: !audio.paused && !audio.error,
          hasFailed: audio.error !== null,
          seconds: audio.ended ? 0 : audio.currentTime,
        });
      });
    }
    element.current = audio;
    return audio;
  }

  return {
    ...state,
    // A failure also comes as an event.
    play: () =>
      void load()
        .play()
        .catch(() => undefined),
    pause: () => element.current?.pause(),
    seek(seconds) {
      load().currentTime = seconds;
      setState((last) => ({ ...last, seconds }));
    },
  };
}
