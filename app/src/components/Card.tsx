import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { OpenItemContext } from './openItem';
import { Touchable } from './Touchable';

type Props = {
  /** Makes the card one button, which must then hold no other control. */
  onPress?: () => void;
  /** What it stands for. It is outlined while that is open beside its list. */
  itemId?: string | null;
  style?: ViewProps['style'];
  testID?: string;
  children: ReactNode;
};

export function Card({ onPress, itemId, style, ...rest }: Props): ReactElement {
  const openId = use(OpenItemContext);
  const look = [
    styles.card,
    style,
    openId !== undefined && openId === itemId && styles.open,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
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
  open: {
    borderColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.action}`,
    backgroundColor: tones.action.tint,
  },
});
