import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { FormScrollProps } from './keyboard.types';

// In a browser the whole page makes room for the keyboard: see helpers/device/page.web.ts.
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
