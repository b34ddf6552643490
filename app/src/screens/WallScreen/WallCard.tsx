import { isolated, type BoardCard } from '@frontline/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { picturesOf } from '../../helpers/cardFacts';
import { colors, radii, spacing, tones } from '../../theme';
import { marksOf, waitsOf } from '../BoardScreen/marks';
import { taskWords } from '../IdeaDetailScreen/tasks/taskWords';
import { WallText } from './WallText';

type Props = { card: BoardCard };

/** Such as "Ana +2". Faces this small could not be told apart. */
function namesOf({ people }: BoardCard): string {
  const [name = ''] = people[0]?.displayName.split(' ') ?? [];
  return isolated(name) + (people.length > 1 ? ` +${people.length - 1}` : '');
}

/** What holds it up: others, or else a task that is overdue. */
function waitOf(card: BoardCard): { text: string; color: string } | undefined {
  const [wait] = waitsOf(card);
  if (wait) return { text: wait.label, color: tones[wait.tone].text };
  const day = card.nextTask && taskWords().day(card.nextTask);
  return day?.isOverdue ? day : undefined;
}

/** From across a room there is space for one mark and, under a picture, one next move. Each is the gravest. */
export function WallCard({ card }: Props): ReactElement {
  const { t } = useTranslation();
  const [mark] = marksOf(card);
  const wait = waitOf(card);
  const [picture] = picturesOf(card);
  const next = card.nextTask && t('board.next', { task: card.nextTask.text });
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
          numberOfLines={picture || (wait && next) ? 3 : 4}
        >
          {card.title}
        </WallText>
        {wait && (
          <WallText color={wait.color} numberOfLines={2}>
            {wait.text}
          </WallText>
        )}
        {next && !(wait && picture) && (
          <WallText numberOfLines={picture || wait ? 2 : 3}>{next}</WallText>
        )}
        <View style={styles.foot}>
          {/* Away from the days, with which it would read as one number. */}
          {card.supportCount > 0 && (
            <View style={styles.support}>
              <WallText color={colors.action}>{card.supportCount}</WallText>
              <Icon name="thumbs-up" size={26} color={colors.action} />
            </View>
          )}
          <WallText
            color={colors.textMuted}
            numberOfLines={1}
            style={styles.people}
          >
            {namesOf(card)}
          </WallText>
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
