import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetYourTurnQuery } from '../../api/discovery';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useIsSplit } from '../../components/useIsWide';
import type { RootNavigation } from '../../constants/routes';
import { spacing } from '../../theme';
import { DueTaskRow } from '../IdeaDetailScreen/tasks/DueTaskRow';

// More would push the Feed itself off a phone's screen.
const SHOWN_ABOVE_FEED = 2;
const SHOWN_BESIDE_FEED = 8;

/** What is waiting for this person: tasks, checks of done ideas, and ideas that can advance. */
export function YourTurn(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { data: turn } = useGetYourTurnQuery();
  const [expanded, setExpanded] = useState(false);
  const shownAtFirst = useIsSplit() ? SHOWN_BESIDE_FEED : SHOWN_ABOVE_FEED;
  if (!turn) return null;

  const rows = [
    ...turn.tasks.map((task) => (
      <DueTaskRow
        key={task.id}
        task={task}
        holder={
          task.team && !task.assignee
            ? t('tasks.askedOf', { team: task.team.name })
            : undefined
        }
        onPress={() =>
          navigation.navigate('IdeaDetail', { id: task.ideaId, focus: 'tasks' })
        }
      />
    )),
    ...turn.checksOwed.map(({ id, title }) => (
      <ListRow
        key={id}
        icon="eye"
        tone="accent"
        title={t('feed.checkOwed')}
        subtitle={title}
        subtitleLines={1}
        onPress={() => navigation.navigate('IdeaDetail', { id })}
      />
    )),
    ...turn.readyIdeas.map(({ id, title }) => (
      <ListRow
        key={id}
        icon="chevrons-right"
        title={t('feed.ready')}
        subtitle={title}
        subtitleLines={1}
        onPress={() => navigation.navigate('IdeaDetail', { id })}
      />
    )),
  ];
  if (rows.length === 0) return null;

  const hidden = rows.length - shownAtFirst;
  return (
    <Panel
      title={t('feed.yourTurn')}
      style={styles.panel}
      action={
        hidden > 0 && (
          <Button
            variant="quiet"
            label={
              expanded
                ? t('feed.showFewer')
                : t('feed.showAll', { count: hidden })
            }
            onPress={() => setExpanded(!expanded)}
          />
        )
      }
    >
      <View>{expanded ? rows : rows.slice(0, shownAtFirst)}</View>
      {expanded && turn.hasMoreTasks && (
        <Text variant="meta">{t('tasks.moreToCome')}</Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.sm },
});
