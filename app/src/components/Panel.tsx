import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

type Props = ViewProps & {
  title?: string;
  /** Shown opposite the title: a count or a quiet button. */
  action?: ReactNode;
};

export function Panel({
  title,
  action,
  style,
  children,
  ...rest
}: Props): ReactElement {
  return (
    <View style={[styles.panel, style]} {...rest}>
      {title ? (
        <View style={styles.header}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            style={styles.title}
          >
            {title}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  title: { flexShrink: 1 },
  // A button is taller than the title, and must not push the content down.
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
