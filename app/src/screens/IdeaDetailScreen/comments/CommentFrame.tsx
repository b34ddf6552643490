import type { Person } from '@frontline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, spacing, tones } from '../../../theme';

type Props = {
  author: Person;
  when: string;
  isNew?: boolean;
  corner?: ReactNode;
  children: ReactNode;
};

export function CommentFrame({
  author,
  when,
  isNew,
  corner,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="article" style={[styles.frame, isNew && styles.new]}>
      <View style={styles.header}>
        <Avatar person={author} size={36} />
        <View style={styles.names}>
          <Text variant="strong">{author.displayName}</Text>
          <Text variant="meta">
            {isNew && (
              <Text variant="label" color={tones.accent.text}>
                {t('comments.new')}
              </Text>
            )}
            {isNew ? ` · ${when}` : when}
          </Text>
        </View>
        {corner}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  new: { borderColor: colors.accent },
  header: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // A right-to-left name stays beside its face.
  names: { flex: 1, alignItems: 'flex-start' },
});
