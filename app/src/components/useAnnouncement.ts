import { useEffect } from 'react';
import { announce } from '../helpers/announce';

/** Has a phone's screen reader say `message` when it appears or changes. */
export function useAnnouncement(message: string | false | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
