import { isolated, type BoardCard } from '@frontline/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { colors, radii, spacing, tones } from '../../theme';
import { marksOf, picturesOf, waitsOf } from '../BoardScreen/cardFacts';
import { WallText } from './WallText';

type Props = { card: BoardCard };

/** Such as "Ana +2". Faces this small could not be told apart. */
function namesOf({ people }: BoardCard): string {
  const [name = ''] = people[0]?.displayName.split(' ') ?? [];
  return isolated(name) + (people.length > 1 ? ` +${people.length - 1}` : '');
}

/** From across a room there is space for one mark and one next move, so each is the gravest. */
export function WallCard({ card }: Props): ReactElement {
  const { t } = useTranslation();
  const [mark] = marksOf(card);
  const [wait] = waitsOf(card);
  const [picture] = picturesOf(card);
  const next =
    card.nextTask && t('board.next', { task: isolated(card.nextTask.text) });
  const markColor = mark && tones[mark.tone].text;
  return (
    <View style={[styles.card, mark && { borderColor: markColor }]}>
      {mark && (
        <View style={[styles.mark, { backgroundColor: markColor }]}>
          <Icon name={mark.icon} size={28} color={colors.onDark} />
          <WallText color={colors.onDark} numberOfLines={1}>
            {mark.label}
          </WallText>
        </View>
      )}
      {picture && (
        <Image
          source={picture.uri}
          accessibilityLabel=""
          style={styles.picture}
        />
      )}
      <View style={[styles.words, !picture && styles.alone]}>
        <WallText
          size="title"
          color={colors.indigo}
          numberOfLines={picture ? 3 : 5}
        >
          {card.title}
        </WallText>
        {(wait ?? next) && (
          <WallText color={wait && tones[wait.tone].text} numberOfLines={2}>
            {wait?.label ?? next}
          </WallText>
        )}
        <View style={styles.foot}>
          <WallText
            color={colors.textMuted}
            numberOfLines={1}
            style={styles.people}
          >
            {namesOf(card)}
          </WallText>
          {card.supportCount > 0 && (
            <View style={styles.support}>
              <Icon name="thumbs-up" size={26} />
              <WallText>{card.supportCount}</WallText>
            </View>
          )}
          <WallText numberOfLines={1}>
            {t('board.days', { count: card.daysInStep })}
          </WallText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  // It takes the room that the words leave.
  picture: { flex: 1, backgroundColor: colors.skeleton },
  words: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  alone: { flex: 1 },
  foot: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  people: { flex: 1 },
  support: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
