import { AccessibilityInfo, Platform } from 'react-native';

/**
 * A browser reads out what has the role `alert` or `status`. A phone has to be told. The message
 * waits its turn, or VoiceOver would cut it off with the name of the button that was pressed.
 */
export function announce(message: string): void {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}
