import type { ReactElement, ReactNode } from 'react';
import {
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
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: opacities.pressed },
});
