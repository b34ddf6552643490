import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii } from '../../../theme';
import { Touchable } from '../../Touchable';

type Props = {
  action: 'shoot' | 'record' | 'stop';
  disabled: boolean;
  onPress: () => void;
};

export function Shutter({ action, disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`media.camera.${action}`)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={[styles.core, styles[action]]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.onDark,
    borderRadius: radii.round,
  },
  disabled: { opacity: opacities.disabled },
  core: { width: 68, height: 68, borderRadius: radii.round },
  shoot: { backgroundColor: colors.onDark },
  record: { backgroundColor: colors.accent },
  stop: {
    width: 36,
    height: 36,
    borderRadius: radii.panel,
    backgroundColor: colors.accent,
  },
});
