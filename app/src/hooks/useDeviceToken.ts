import { useAppSelector } from './useStore';

/** This device's token if it is a shared one, and otherwise undefined. */
export function useDeviceToken(): string | undefined {
  return useAppSelector((state) => state.session.deviceToken ?? undefined);
}
