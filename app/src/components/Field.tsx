import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = {
  label: string;
  /** The label is still read out. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
};

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <Text variant="strong" style={styles.label}>
            {label}
          </Text>
          {optional && <Text variant="meta">{t('common.optional')}</Text>}
        </View>
      )}
      {children}
      {error ? (
        <Text variant="label" role="alert" color={colors.danger}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta">{hint}</Text>
      ) : null}
    </View>
  );
}

/** The box that every kind of input is drawn in. */
export const inputBox = StyleSheet.create({
  box: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  focused: {
    borderColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.action}`,
    backgroundColor: colors.page,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
