import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type { AboveKeyboardProps, FormScrollProps } from './keyboard.types';

/** Scrolls the focused field clear of the keyboard and of a sticky footer. */
export function FormScroll({
  clearance,
  ...props
}: FormScrollProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={clearance}
      {...(props as ScrollViewProps)}
    />
  );
}

/** Rides on top of the keyboard. */
export function AboveKeyboard({
  below,
  ...props
}: AboveKeyboardProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: below }} {...props} />;
}

/** Shrinks to the space that the keyboard leaves. */
export function BesideKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
