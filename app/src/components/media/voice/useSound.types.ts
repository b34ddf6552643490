export type Sound = {
  isPlaying: boolean;
  hasFailed: boolean;
  seconds: number;
  /** Nothing is fetched before the first time. After a failure it fetches again. */
  play: () => void;
  pause: () => void;
  seek: (seconds: number) => void;
};
