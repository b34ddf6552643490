import type { Notice } from '@frontline/core';

/** How notices reach the person. No vendor is involved; one would be another implementation. */
export type PushChannel = {
  /** The channel's id for this device, or null if it refuses. The app then works without notices. */
  register(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  onMessage(listener: (notice: Notice) => void): () => void;
};

type LocalPushChannel = PushChannel & { deliver(notice: Notice): void };

/** Stores nothing anywhere. Its messages are those handed to `deliver`, which is also how tests fire one. */
export function createLocalPushChannel(): LocalPushChannel {
  const listeners = new Set<(notice: Notice) => void>();
  return {
    register: async () => 'local',
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliver: (notice) => listeners.forEach((listener) => listener(notice)),
  };
}
