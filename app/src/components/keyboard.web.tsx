import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { FormScrollProps } from './keyboard.types';

// A browser makes room for its own keyboard.
export {
  ScrollView as ShrinkingScroll,
  View as AboveKeyboard,
  View as BesideKeyboard,
} from 'react-native';

export function FormScroll({
  clearance: _,
  ...props
}: FormScrollProps): ReactElement {
  return <ScrollView {...props} />;
}
