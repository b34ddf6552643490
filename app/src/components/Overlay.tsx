import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Modal, Platform, StyleSheet, TextInput, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay.types';

/**
 * A `Modal` on iOS is a presented view controller. iOS drops one that opens while another, or the
 * photo picker, is closing, and leaves one behind that closes together with its child. A view
 * that is added to the window needs no presenting, so it can come and go at any moment.
 */
function WindowLayer({ label, onBack, children }: OverlayProps): ReactElement {
  // A keyboard left open would go on typing into the field behind.
  const [fieldBehind] = useState(() => TextInput.State.currentlyFocusedInput());
  useLayoutEffect(() => fieldBehind?.blur(), [fieldBehind]);

  return (
    // Touches would otherwise bubble to the controls that this is rendered inside. The view that
    // takes them stays outside the layer, since iOS scrolls nothing inside a view that holds a touch.
    <View onStartShouldSetResponder={() => true} style={styles.anchor}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View
          testID="overlay"
          aria-label={label}
          collapsable={false}
          onAccessibilityEscape={onBack}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </FullWindowOverlay>
    </View>
  );
}

/** Android stacks and removes dialogs in any order. */
function Dialog({
  label,
  fades,
  onBack,
  children,
}: OverlayProps): ReactElement {
  return (
    <Modal
      testID="overlay"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fades ? 'fade' : 'none'}
      aria-label={label}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}

/**
 * The one way to cover the screen: it hosts every sheet, the camera and the viewer, for as long
 * as it is mounted. Its children stay where they are in React's tree, and so keep their context.
 */
export const Overlay = Platform.OS === 'ios' ? WindowLayer : Dialog;

const styles = StyleSheet.create({ anchor: { position: 'absolute' } });
