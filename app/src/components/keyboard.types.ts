import type { ComponentRef, Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

export type ScrollRef = ComponentRef<typeof ScrollView>;

export type FormScrollProps = ScrollViewProps & {
  /** The space to keep between the focused field and the keyboard. */
  clearance: number;
  ref?: Ref<ScrollRef>;
};

export type AboveKeyboardProps = ViewProps & {
  /** The height of the bar below it, which the keyboard covers. */
  below: number;
};
