import Toast from 'react-native-toast-message';
import { announce } from './announce';

export type ToastKind = 'success' | 'error' | 'info';
export type ToastAction = { label: string; onPress: () => void };

const TIME_TO_ACT_MS = 8000;

/** A message that disappears by itself. An error that the person must act on belongs in an `ErrorNotice`. */
export function showToast(
  message: string,
  kind: ToastKind = 'success',
  action?: ToastAction,
): void {
  Toast.show({
    type: kind,
    text1: message,
    props: { action },
    ...(action && { visibilityTime: TIME_TO_ACT_MS }),
  });
  announce(message);
}

export function hideToast(): void {
  Toast.hide();
}
