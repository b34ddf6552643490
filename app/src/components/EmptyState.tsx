import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  title: string;
  hint?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void; icon?: IconName };
};

export function EmptyState({ title, hint, icon, action }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={32} color={colors.action} />
        </View>
      )}
      <Text variant="heading" aria-level={2} centered>
        {title}
      </Text>
      {hint ? (
        <Text centered color={colors.textMuted} style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  icon: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.action.tint,
  },
  hint: { maxWidth: 360 },
  action: { minWidth: 180, marginTop: spacing.md },
});
