import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetYourTurnQuery } from '../../api/discovery';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import type { RootNavigation } from '../../constants/routes';
import { formatDay } from '../../helpers/format';
import { spacing } from '../../theme';

// More would push the Feed itself off a phone's screen.
const SHOWN_AT_FIRST = 2;

/** What is waiting for this person: votes, tasks, and ideas that can advance. */
export function YourTurn(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { data: turn } = useGetYourTurnQuery();
  const [expanded, setExpanded] = useState(false);
  if (!turn) return null;

  const rows = [
    turn.votesOwed > 0 && (
      <ListRow
        key="votes"
        icon="check-circle"
        tone="accent"
        title={t('feed.votesOwed', { count: turn.votesOwed })}
        subtitle={t('feed.votesOwedHint')}
        onPress={() => navigation.navigate('VerificationQueue')}
      />
    ),
    ...turn.tasks.map(({ id, text, dueDate, ideaId, ideaTitle }) => (
      <ListRow
        key={id}
        icon="check-square"
        tone="warning"
        title={text}
        subtitleLines={1}
        subtitle={
          dueDate
            ? t('feed.taskDue', { date: formatDay(dueDate), idea: ideaTitle })
            : ideaTitle
        }
        onPress={() =>
          navigation.navigate('IdeaDetail', { id: ideaId, focus: 'tasks' })
        }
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
  ].filter(Boolean);
  if (rows.length === 0) return null;

  const hidden = rows.length - SHOWN_AT_FIRST;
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
      <View>{expanded ? rows : rows.slice(0, SHOWN_AT_FIRST)}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.sm },
});
