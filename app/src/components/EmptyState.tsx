import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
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
      {icon && <IconBadge icon={icon} size={72} />}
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
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  hint: { maxWidth: 360 },
  action: { minWidth: 180, marginTop: spacing.sm },
});
