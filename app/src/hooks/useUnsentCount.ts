import { selectUnsentCount } from '../reducers/outbox.selectors';
import { selectUploads } from '../reducers/uploads.selectors';
import { useAppSelector } from './useStore';

/** How many drafts, comments, readings and files would stay behind on this device at sign-out. */
export function useUnsentCount(): number {
  return useAppSelector(
    (state) => selectUnsentCount(state) + selectUploads(state).length,
  );
}
