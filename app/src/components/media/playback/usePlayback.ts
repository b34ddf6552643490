import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  lacksPicture,
  type ShownVideo,
} from '../../../helpers/device/video/picture';

/** Often enough to stop within a frame or two of a mark. */
const TICK_MS = 40;
/** A video counts as over this close to its end. */
const END_SECONDS = 0.05;
const STALL_MS = 3000;

export type Range = { start: number; end: number };

/** Where a video stands. It outlives a player, so that another file of the same video goes on from there. */
export type Place = {
  get: () => { time: number; wantsPlay: boolean; rate: number };
  set: (change: Partial<ReturnType<Place['get']>>) => void;
};

export function usePlace(autoPlay = false): Place {
  const [place] = useState<Place>(() => {
    let value = { time: 0, wantsPlay: autoPlay, rate: 1 };
    return {
      get: () => value,
      set(change) {
        value = { ...value, ...change };
      },
    };
  });
  return place;
}

export type PlaybackOptions = {
  /** Must not change: give the component a new `key` for another file. */
  uri: string;
  place: Place;
  /** Given because a browser's recording does not state its duration. */
  durationSeconds: number | null;
  /** Plays only this stretch. */
  range?: Range;
  startsMuted?: boolean;
  /** It has waited long for its data. */
  onStall?: () => void;
};

export type Playback = Range &
  ShownVideo & {
    state: 'idle' | 'loading' | 'readyToPlay' | 'unplayable';
    isPlaying: boolean;
    isOver: boolean;
    time: number;
    rate: number;
    play: () => void;
    pause: () => void;
    seek: (seconds: number) => void;
    setRate: (rate: number) => void;
    /** Fresher than `time` while it plays. */
    now: () => number;
  };

/** The player is changed by assignment, which a component may not do to what a hook gave it. */
export function assign(
  player: VideoPlayer,
  change: Partial<Pick<VideoPlayer, 'currentTime' | 'muted' | 'playbackRate'>>,
): void {
  Object.assign(player, change);
}

export function usePlayback({
  uri,
  place,
  durationSeconds,
  range,
  startsMuted = false,
  onStall,
}: PlaybackOptions): Playback {
  const player = useVideoPlayer(uri, (created) => {
    created.muted = startsMuted;
  });
  const viewRef = useRef<VideoView>(null);
  const status = useEvent(player, 'statusChange')?.status ?? player.status;
  const isPlaying = useEvent(player, 'playingChange')?.isPlaying ?? false;
  const [isBlack, setBlack] = useState(false);
  const stated = Number.isFinite(player.duration) ? player.duration : 0;
  const { start, end } = range ?? { start: 0, end: durationSeconds ?? stated };
  const within = (seconds: number) =>
    Math.max(start, end > 0 ? Math.min(end, seconds) : seconds);
  const [time, setTime] = useState(() => within(place.get().time));
  const [rate, showRate] = useState(() => place.get().rate);
  /** A phone goes on reporting its old time until a seek is through. */
  const timeBeforeSeek = useRef<number>(undefined);
  const isPlaced = useRef(false);

  function show(seconds: number) {
    place.set({ time: seconds });
    setTime(seconds);
  }

  function now(): number {
    const { currentTime } = player;
    if (currentTime === timeBeforeSeek.current) return place.get().time;
    timeBeforeSeek.current = undefined;
    return within(currentTime);
  }

  function seek(seconds: number) {
    const target = within(seconds);
    timeBeforeSeek.current = player.currentTime;
    assign(player, { currentTime: target });
    show(target);
  }

  const isAtEnd = (seconds: number) => end > 0 && end - seconds < END_SECONDS;

  function play() {
    const from = within(place.get().time);
    if (isAtEnd(from)) seek(start);
    else if (!isPlaced.current && from > 0) seek(from);
    isPlaced.current = true;
    place.set({ wantsPlay: true });
    player.play();
    // Only now, since a rate above zero starts a paused player on iOS.
    assign(player, { playbackRate: place.get().rate });
  }

  function pause() {
    place.set({ wantsPlay: false });
    player.pause();
    if (isPlaying) show(now());
  }

  function setRate(playbackRate: number) {
    place.set({ rate: playbackRate });
    showRate(playbackRate);
    if (isPlaying) assign(player, { playbackRate });
  }

  useEventListener(player, 'statusChange', (change) => {
    if (change.status !== 'readyToPlay') return;
    if (lacksPicture({ player, viewRef })) {
      player.pause();
      return setBlack(true);
    }
    if (isPlaced.current) return;
    if (place.get().wantsPlay) return play();
    isPlaced.current = true;
    if (time > 0) seek(time);
  });

  const follow = useEffectEvent(() => {
    const seconds = now();
    if (!range || seconds < end) return show(seconds);
    pause();
    seek(end);
  });
  // In the browser, the player's own time updates never stop once they are turned on.
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(follow, TICK_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  useEventListener(player, 'playToEnd', () => {
    place.set({ wantsPlay: false });
    show(end);
  });

  const rewind = useEffectEvent(() => isPlaced.current && seek(start));
  useEffect(() => void rewind(), [range?.start, range?.end]);

  const stall = useEffectEvent(() => onStall?.());
  const isWaiting = status === 'idle' || status === 'loading';
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(stall, STALL_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return {
    ...{ player, viewRef, start, end, isPlaying, rate },
    ...{ play, pause, seek, setRate, now },
    time: within(time),
    state: status === 'error' || isBlack ? 'unplayable' : status,
    isOver: isAtEnd(time),
  };
}
