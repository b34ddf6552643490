import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

type Props = {
  /** Makes the card one button, which must then hold no other control. */
  onPress?: () => void;
  style?: ViewProps['style'];
  testID?: string;
  children: ReactNode;
};

export function Card({ onPress, style, ...rest }: Props): ReactElement {
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={[styles.card, style]}
      {...rest}
    />
  ) : (
    <View style={[styles.card, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
});
