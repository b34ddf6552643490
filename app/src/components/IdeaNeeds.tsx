import type { IdeaCard } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Need = [applies: boolean, icon: IconName, tone: Tone, label: string];
type Props = { idea: IdeaCard };

/** What an idea is waiting for, as its card says it. */
export function IdeaNeeds({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { waitingOn } = idea;
  const needs: Need[] = [
    [idea.needsMyVote, 'check-circle', 'action', t('feed.needsVote')],
    [
      idea.sentBack && idea.step !== 'archived',
      'corner-up-left',
      'warning',
      t('feed.sentBack'),
    ],
    [
      waitingOn !== null,
      'tool',
      'info',
      t('feed.waitingOn', { name: waitingOn?.name ?? '' }),
    ],
    [idea.helpWanted, 'user-plus', 'action', t('people.helpWanted')],
    [idea.stalled, 'clock', 'neutral', t('idea.stalled')],
  ];
  const open = needs.filter(([applies]) => applies);
  if (open.length === 0) return null;
  return (
    <View style={styles.needs}>
      {open.map(([, icon, tone, label]) => (
        <View key={icon} style={styles.need}>
          <Icon name={icon} size={16} color={tones[tone].text} />
          <Text variant="label" color={tones[tone].text} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  needs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  need: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
