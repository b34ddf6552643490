import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import {
  type AboveKeyboardProps,
  type FormScrollProps,
  type ScrollRef,
} from './keyboard.types';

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

/** For use inside `BesideKeyboard`: when the keyboard shrinks it, the focused field stays in view. */
export function ShrinkingScroll(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollRef>(null);
  function showFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const content = scroll.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content,
      (_x, top, _width, height) =>
        scroll.current?.scrollTo({
          y: Math.max(0, top + height + spacing.xl - layout.height),
          animated: false,
        }),
    );
  }
  return <ScrollView ref={scroll} onLayout={showFocusedField} {...props} />;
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
