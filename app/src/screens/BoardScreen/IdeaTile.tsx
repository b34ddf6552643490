import type { BoardCard, TaskSummary } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AvatarRow } from '../../components/AvatarRow';
import { Card } from '../../components/Card';
import { CardPictures } from '../../components/CardPictures';
import { Icon } from '../../components/Icon';
import { IdeaWin } from '../../components/IdeaWin';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { picturesOf } from '../../helpers/cardFacts';
import { colors, radii, spacing, tones } from '../../theme';
import { useTaskWords } from '../IdeaDetailScreen/tasks/useTaskWords';
import { MarkLine } from './MarkLine';
import { marksOf, waitsOf } from './marks';

type Props = { card: BoardCard };

function NextTask({ card, task }: Props & { task: TaskSummary }): ReactElement {
  const { t } = useTranslation();
  const words = useTaskWords();
  const day = words.day(task);
  const holder = task.assignee ?? task.team;
  const isNamedAbove = holder !== null && holder.id === card.waitingOn?.id;
  return (
    <View style={styles.task}>
      <Text variant="label" numberOfLines={2}>
        {t('board.next', { task: task.text })}
      </Text>
      {!isNamedAbove && (
        <Text variant="meta" numberOfLines={1}>
          {words.holder(task)}
        </Text>
      )}
      {day && (
        <Text variant="meta" color={day.color}>
          {day.text}
        </Text>
      )}
    </View>
  );
}

function Progress({ card }: Props): ReactElement {
  const { t } = useTranslation();
  const waits = waitsOf(card);
  const days = { count: card.daysInStep };
  return (
    <>
      <View style={styles.marks}>
        {[...marksOf(card), ...waits].map((mark) => (
          <MarkLine key={mark.icon} {...mark} />
        ))}
        {card.nextTask ? (
          <NextTask card={card} task={card.nextTask} />
        ) : (
          waits.length === 0 && <Text variant="meta">{t('board.noTask')}</Text>
        )}
      </View>
      <View style={styles.foot}>
        <AvatarRow people={card.people} max={3} size={26} />
        <View style={styles.figures}>
          {card.supportCount > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('feed.supporters', { count: card.supportCount })}
              style={styles.figure}
            >
              <Icon name="thumbs-up" size={14} />
              <Text variant="meta">{card.supportCount}</Text>
            </View>
          )}
          <View accessible role="img" aria-label={t('board.daysInStep', days)}>
            <Text variant="label">{t('board.days', days)}</Text>
          </View>
        </View>
      </View>
    </>
  );
}

/** An idea on the board. */
export function IdeaTile({ card }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const [gravest] = marksOf(card);
  const pictures = picturesOf(card);
  return (
    <Card
      testID="board-card"
      onPress={() => navigation.navigate('IdeaDetail', { id: card.id })}
      style={[
        styles.card,
        gravest && { borderColor: tones[gravest.tone].text },
      ]}
    >
      {pictures.length > 0 && (
        <View style={styles.pictures}>
          <CardPictures ideaId={card.id} pictures={pictures} />
        </View>
      )}
      <Text variant="strong" color={colors.indigo} numberOfLines={4}>
        {card.title}
      </Text>
      {card.hasConcern && card.win && gravest && <MarkLine {...gravest} />}
      {card.win ? (
        <IdeaWin win={card.win} people={card.people} />
      ) : (
        <Progress card={card} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  // The pictures reach over an ordinary card's wider padding.
  pictures: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  marks: { gap: spacing.xs },
  task: {
    padding: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
