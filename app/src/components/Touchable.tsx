import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { opacities, sizes } from '../theme';
import { shieldTap } from './tapShield';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  /** Each of several quick taps is meant, as on Next or Zoom in. Only for what does no harm twice. */
  repeats?: boolean;
  style?: ViewProps['style'];
  children?: ReactNode;
};

/** The base of every control: large enough for a glove, it shows a press, and a double tap counts once. */
export function Touchable({
  style,
  role = 'button',
  repeats = false,
  onPress,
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
      onPress={(event) => {
        if (!repeats) shieldTap(event);
        onPress?.(event);
      }}
      {...spaceKey}
      {...rest}
    />
  );
}

/** The space around a sheet, which closes it. The keyboard and screen readers have its Close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  function press(event: GestureResponderEvent) {
    shieldTap(event);
    onPress();
  }
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={press}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: opacities.pressed },
});
