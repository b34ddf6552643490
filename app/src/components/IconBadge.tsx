import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted disc. */
export function IconBadge({
  icon,
  tone = 'action',
  size = 40,
}: Props): ReactElement {
  const { text, tint } = tones[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
