import type { PickedFile } from '../../../helpers/media/localMedia';

/** Leaving the screen ends a recording and drops it. */
export type Microphone = {
  /** Gives what stands in the way: a denied `microphone`, or none. */
  start: () => Promise<'recording' | 'microphone' | 'noMicrophone'>;
  stop: () => Promise<PickedFile>;
};
