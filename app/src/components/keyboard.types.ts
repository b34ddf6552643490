import type { ComponentRef, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

export type ScrollRef = ComponentRef<typeof ScrollView>;

export type FormScrollProps = ScrollViewProps & {
  /** The space to keep between the focused field and the keyboard. */
  clearance: number;
  ref?: Ref<ScrollRef>;
};
