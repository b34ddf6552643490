import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

/** A passing notice. What needs an answer belongs in an `ErrorNotice`. */
export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({ type: kind, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
