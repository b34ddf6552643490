import { useAppSelector } from './useStore';

/** Whether our own server is in reach. */
export function useOnline(): boolean {
  return useAppSelector((state) => state.connection.online);
}
