import { selectUnsentCount } from '../reducers/outbox.selectors';
import { useAppSelector } from './useStore';

/** How many drafts and comments would stay behind on this device at sign-out. */
export function useUnsentCount(): number {
  return useAppSelector(selectUnsentCount);
}
