import { usePreventRemove } from '@react-navigation/native';

/** The browser's Back closes what covers the screen, and not the screen below it. */
export function useBrowserBack(onBack: () => void): void {
  usePreventRemove(true, onBack);
}
