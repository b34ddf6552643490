import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Avatar, type AvatarPerson } from './Avatar';
import { Text } from './Text';

type Props = { people: readonly AvatarPerson[]; max?: number; size?: number };

export function AvatarRow({ people, max = 4, size = 30 }: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={people.map((person) => person.displayName).join(', ')}
      style={styles.row}
    >
      {people.slice(0, max).map((person, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlap]}>
          <Avatar person={person} size={size} />
        </View>
      ))}
      {people.length > max && (
        <Text variant="meta" style={styles.more}>
          +{people.length - max}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  ring: { borderWidth: 2, borderColor: colors.page, borderRadius: radii.round },
  overlap: { marginLeft: -6 },
  more: { marginLeft: spacing.xs },
});
