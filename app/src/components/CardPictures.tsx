import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

type Props = {
  /** Keeps a recycled card from showing another idea's picture. */
  ideaId: string;
  pictures: { uri: string; label?: string }[];
};

/** The top of a card, from edge to edge: one picture, or Before beside After. */
export function CardPictures({ ideaId, pictures }: Props): ReactElement | null {
  if (pictures.length === 0) return null;
  return (
    <View
      testID="card-pictures"
      style={[styles.strip, pictures.length > 1 && styles.pair]}
    >
      {pictures.map(({ uri, label }, place) => (
        <View key={place} style={styles.frame}>
          <Image
            source={uri}
            recyclingKey={ideaId}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          {label ? (
            <Text variant="label" color={colors.onDark} style={styles.label}>
              {label}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 2,
    aspectRatio: 16 / 9,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    overflow: 'hidden',
    // Inside the card's border.
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  pair: { aspectRatio: 7 / 3 },
  frame: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.skeleton,
  },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.overPicture,
  },
});
