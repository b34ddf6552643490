import { isolated, type BoardCard } from '@frontline/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AvatarRow } from '../../components/AvatarRow';
import { Icon } from '../../components/Icon';
import { changeOf, picturesOf } from '../../helpers/cardFacts';
import { colors, radii, spacing, tones } from '../../theme';
import { marksOf } from '../BoardScreen/marks';
import { WallText } from './WallText';

const FACES_SHOWN = 3;
/** In a row, this leaves a photo its usual shape. */
const PICTURE_WIDTH = 570;
const BADGE_WIDTH = 280;

type Props = { card: BoardCard; isRow: boolean };

/** A win, or a new idea, with its pictures large. */
export function LargeCard({ card, isRow }: Props): ReactElement {
  const pictures = picturesOf(card);
  const change = changeOf(card.win);
  const result = !change && card.win?.result;
  const hasRoom = isRow && pictures.length === 0;
  const [mark] = marksOf(card);
  const { text, tint } = tones[card.win ? 'success' : 'info'];
  return (
    <View
      style={[
        styles.card,
        isRow ? styles.cardAsRow : styles.upright,
        { backgroundColor: tint },
      ]}
    >
      <View
        style={[
          styles.pictures,
          isRow && { maxWidth: PICTURE_WIDTH * pictures.length || BADGE_WIDTH },
        ]}
      >
        {pictures.map(({ uri, label }, place) => (
          <View key={place} style={styles.frame}>
            <Image
              source={uri}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
            {label && (
              <WallText color={colors.onDark} style={styles.label}>
                {label}
              </WallText>
            )}
          </View>
        ))}
        {pictures.length === 0 && (
          <View style={[styles.badge, { backgroundColor: text }]}>
            <Icon
              name={card.win ? 'award' : 'zap'}
              size={140}
              color={colors.onDark}
            />
          </View>
        )}
      </View>
      <View style={[styles.words, isRow && styles.beside]}>
        {mark && (
          <WallText color={tones[mark.tone].text}>{mark.label}</WallText>
        )}
        {change && (
          <View style={styles.row}>
            <WallText
              size="figure"
              color={card.win?.isWorse ? tones.neutral.text : text}
            >
              {change}
            </WallText>
            <WallText numberOfLines={3} style={styles.rest}>
              {card.win?.what}
            </WallText>
          </View>
        )}
        <WallText
          size={hasRoom ? 'team' : 'heading'}
          color={colors.indigo}
          numberOfLines={result || hasRoom ? 2 : 3}
        >
          {card.title}
        </WallText>
        {result ? (
          <WallText
            size={hasRoom ? 'heading' : 'title'}
            color={text}
            numberOfLines={hasRoom ? 2 : 3}
          >
            {result}
          </WallText>
        ) : null}
        <View style={styles.row}>
          <AvatarRow people={card.people.slice(0, FACES_SHOWN)} size={64} />
          <WallText numberOfLines={2} style={styles.rest}>
            {card.people
              .map(({ displayName }) => isolated(displayName))
              .join(', ')}
          </WallText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
  cardAsRow: { flexDirection: 'row' },
  upright: { width: '100%', maxWidth: 1400, alignSelf: 'center' },
  pictures: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  frame: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.md,
    backgroundColor: colors.skeleton,
  },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.overPicture,
  },
  badge: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  words: { gap: spacing.md, padding: spacing.xl },
  beside: { flex: 0.6, justifyContent: 'center', paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  rest: { flex: 1 },
});
