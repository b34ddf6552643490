import {
  CONFIRMS_NEEDED,
  mayGiveTask,
  type BoardCard,
  type Idea,
} from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetIdeaQuery } from '../../api/feed';
import { AvatarRow } from '../../components/AvatarRow';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { CardPictures } from '../../components/CardPictures';
import { IdeaWin } from '../../components/IdeaWin';
import { Pill } from '../../components/Pill';
import { StepPill } from '../../components/StepPill';
import { Text } from '../../components/Text';
import { useIsWide } from '../../components/useIsWide';
import type { RootNavigation } from '../../constants/routes';
import { picturesOf } from '../../helpers/cardFacts';
import { useMe } from '../../hooks/useMe';
import { spacing } from '../../theme';
import { marksOf, waitsOf } from '../BoardScreen/marks';
import { TaskSheet } from '../IdeaDetailScreen/tasks/TaskSheet';
import { LatestComments, OpenTasks } from './FollowUp';
import { NoteSheet } from './NoteSheet';

type Props = { card: BoardCard };

function asItStands(planned: BoardCard, idea: Idea): BoardCard {
  const hasResult = idea.step === 'verify' && idea.verifyResult !== null;
  return {
    ...planned,
    ...idea,
    confirmsMissing: hasResult
      ? Math.max(0, CONFIRMS_NEEDED - idea.voting.confirmCount)
      : 0,
    daysInStep: idea.step === planned.step ? planned.daysInStep : 0,
  };
}

/** One idea before the team. The agenda's card shows at once, and then follows the idea live. */
export function HuddleCard({ card: planned }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useNavigation<RootNavigation>();
  const wide = useIsWide();
  const { currentData: idea } = useGetIdeaQuery(planned.id);
  const [sheet, setSheet] = useState<'task' | 'note'>();
  const close = () => setSheet(undefined);
  const card = idea ? asItStands(planned, idea) : planned;

  return (
    <View style={[styles.parts, wide && styles.beside]}>
      <Card style={wide && styles.idea}>
        <CardPictures ideaId={card.id} pictures={picturesOf(card)} />
        <Text variant={wide ? 'page' : 'heading'} aria-level={3}>
          {card.title}
        </Text>
        <View style={styles.marks}>
          <StepPill step={card.step} />
          {[...marksOf(card), ...waitsOf(card)].map((mark) => (
            <Pill key={mark.icon} {...mark} />
          ))}
        </View>
        {card.win ? (
          <IdeaWin win={card.win} people={card.people} />
        ) : (
          <>
            {idea && <Text numberOfLines={4}>{idea.relateText}</Text>}
            <View style={styles.marks}>
              <AvatarRow people={card.people} />
              <Text variant="meta" style={styles.byline}>
                {t('idea.byline', {
                  team: card.teamName,
                  name: card.people[0]?.displayName ?? '',
                })}
                {'\n'}
                {t('board.daysInStep', { count: card.daysInStep })}
              </Text>
            </View>
          </>
        )}
        {card.supportCount > 0 && (
          <Text variant="meta">
            {t('feed.supporters', { count: card.supportCount })}
          </Text>
        )}
      </Card>
      <View style={[styles.parts, wide && styles.followUp]}>
        <ButtonRow>
          {mayGiveTask(me, card) && (
            <Button
              variant="secondary"
              icon="check-square"
              label={t('huddle.giveTask')}
              onPress={() => setSheet('task')}
            />
          )}
          {card.step !== 'archived' && (
            <Button
              variant="secondary"
              icon="edit-3"
              label={t('huddle.leaveNote')}
              onPress={() => setSheet('note')}
            />
          )}
        </ButtonRow>
        <OpenTasks card={card} />
        <LatestComments card={card} />
        <Button
          variant="quiet"
          label={t('huddle.openIdea')}
          onPress={() => navigation.navigate('IdeaDetail', { id: card.id })}
        />
      </View>
      {sheet === 'task' && <TaskSheet idea={card} onClose={close} />}
      {sheet === 'note' && <NoteSheet ideaId={card.id} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: spacing.md },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  idea: { flex: 4 },
  followUp: { flex: 3 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  byline: { flex: 1, minWidth: 140 },
});
