import type { Person } from '@frontline/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, spacing } from '../../../theme';

type Props = {
  author: Person;
  when: string;
  corner?: ReactNode;
  children: ReactNode;
};

export function CommentFrame({
  author,
  when,
  corner,
  children,
}: Props): ReactElement {
  return (
    <View role="article" style={styles.frame}>
      <View style={styles.header}>
        <Avatar person={author} size={36} />
        <View style={styles.names}>
          <Text variant="strong">{author.displayName}</Text>
          <Text variant="meta">{when}</Text>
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
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  header: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  names: { flex: 1 },
});
