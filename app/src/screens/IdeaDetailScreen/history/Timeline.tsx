import type { TimelineEntry } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetTimelineInfiniteQuery } from '../../../api/ideas';
import type { IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { Panel } from '../../../components/Panel';
import { ShowMore } from '../../../components/ShowMore';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../helpers/format';
import { usePagedList } from '../../../hooks/usePagedList';
import { colors, spacing, type Tone } from '../../../theme';

const looks: Record<TimelineEntry['kind'], [IconName, Tone]> = {
  submitted: ['send', 'info'],
  edited: ['edit-2', 'neutral'],
  advanced: ['arrow-right', 'action'],
  confirmed: ['check', 'success'],
  rejected: ['corner-up-left', 'danger'],
  votes_cleared: ['refresh-cw', 'warning'],
  joined: ['user-plus', 'neutral'],
  left: ['user-minus', 'neutral'],
  removed: ['user-minus', 'neutral'],
  nudged: ['bell', 'neutral'],
  media_added: ['image', 'neutral'],
  media_removed: ['trash-2', 'neutral'],
  copied: ['copy', 'teal'],
  archived: ['archive', 'neutral'],
  restored: ['rotate-ccw', 'neutral'],
  result_sent: ['send', 'action'],
  asked: ['help-circle', 'info'],
  answered: ['message-circle', 'info'],
  concern_raised: ['alert-triangle', 'danger'],
  concern_closed: ['shield', 'success'],
  held: ['check', 'success'],
  slipped: ['trending-down', 'warning'],
  savings_corrected: ['sliders', 'neutral'],
};

function Entry({
  entry,
  isLast,
}: {
  entry: TimelineEntry;
  isLast: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, actor, subject, step, note, points, createdAt } = entry;
  const [icon, tone] = looks[kind];
  const labels: Record<string, string> = {
    ...t('idea.fields', { returnObjects: true }),
    helpWanted: t('people.helpWanted'),
    beforeMediaId: t('feed.before'),
    afterMediaId: t('feed.after'),
  };
  const fields = entry.fields.map((name) => labels[name]).join(', ');
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <IconBadge icon={icon} tone={tone} size={32} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.words}>
        <Text variant="strong">
          {t(`timeline.${kind}`, {
            actor: actor.displayName,
            subject: subject?.displayName ?? '',
            step: step ? t(`steps.${step}`) : '',
            note: note ?? '',
          })}
        </Text>
        {note && kind !== 'copied' ? <Text selectable>“{note}”</Text> : null}
        {fields ? <Text variant="meta">{fields}</Text> : null}
        {points.length > 0 && (
          <Text variant="label" color={colors.success}>
            {points
              .map(({ person, amount }) =>
                t('timeline.paid', { name: person.displayName, amount }),
              )
              .join(' · ')}
          </Text>
        )}
        <Text variant="meta">{formatDateTime(createdAt)}</Text>
      </View>
    </View>
  );
}

type Props = { ideaId: string };

export function Timeline({ ideaId }: Props): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(useGetTimelineInfiniteQuery(ideaId));
  const { items, error } = list;
  return (
    <Panel testID="timeline" title={t('timeline.title')}>
      {!items && !error && <Skeleton count={1} />}
      <View role="list">
        {items?.map((entry, index) => (
          <Entry
            key={entry.id}
            entry={entry}
            isLast={index === items.length - 1}
          />
        ))}
      </View>
      <ShowMore list={list} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
