import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { opacities, sizes } from '../theme';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  style?: ViewProps['style'];
  children?: ReactNode;
};

/** The base of every control: large enough for a glove, and it shows a press. */
export function Touchable({
  style,
  role = 'button',
  ...rest
}: Props): ReactElement {
  // On the web, Space presses only a button. Checkboxes, radios, switches and tabs expect it too.
  const spaceKey: object | false = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent<HTMLElement>) {
        if (event.key !== ' ') return;
        event.preventDefault();
        event.currentTarget.click();
      },
    };
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...spaceKey}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: opacities.pressed },
});
