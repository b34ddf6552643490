import {
  needsAction,
  STEPS,
  type InboxEntry,
  type InboxKind,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Pill } from '../../components/Pill';
import { StepPill } from '../../components/StepPill';
import { Text } from '../../components/Text';
import { formatRelativeTime } from '../../helpers/format';
import { describeEvent } from '../../helpers/inboxNotice';
import { colors, radii, spacing, type Tone } from '../../theme';

const APPEARANCE: Record<InboxKind, [IconName, Tone]> = {
  added: ['user-plus', 'action'],
  join_requested: ['user-plus', 'accent'],
  mentioned: ['at-sign', 'action'],
  task_assigned: ['check-square', 'action'],
  vote_wanted: ['check-circle', 'accent'],
  nudged: ['check-circle', 'accent'],
  rejected: ['rotate-ccw', 'warning'],
  stalled: ['clock', 'warning'],
  order_placed: ['package', 'accent'],
  order_fulfilled: ['gift', 'success'],
  order_refused: ['gift', 'danger'],
  commented: ['message-circle', 'info'],
  confirmed: ['check', 'success'],
  step_advanced: ['arrow-right', 'teal'],
  points_earned: ['award', 'success'],
  suggested_for_team: ['users', 'teal'],
  copied: ['copy', 'teal'],
  asked: ['help-circle', 'accent'],
  concern_raised: ['alert-triangle', 'danger'],
  check_wanted: ['eye', 'accent'],
  slipped: ['trending-down', 'warning'],
  reported: ['flag', 'danger'],
  answered: ['message-circle', 'accent'],
  concern_closed: ['shield', 'success'],
  held: ['check', 'success'],
  finished: ['flag', 'success'],
  submitted: ['zap', 'action'],
  supported: ['users', 'teal'],
  enough_confirms: ['check-circle', 'success'],
  join_declined: ['user-x', 'neutral'],
  removed: ['user-minus', 'neutral'],
  archived: ['archive', 'neutral'],
  task_taken: ['check-square', 'info'],
  task_done: ['check-square', 'success'],
  task_declined: ['x-square', 'warning'],
  task_withdrawn: ['x-square', 'neutral'],
  points_adjusted: ['sliders', 'info'],
  savings_corrected: ['sliders', 'info'],
  card_made: ['credit-card', 'warning'],
  address_changed: ['at-sign', 'warning'],
  signed_out: ['shield-off', 'warning'],
};

type Props = { entry: InboxEntry; onPress: () => void };

export function EntryCard({ entry, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, actor, points, read } = entry;
  const detail = kind === 'card_made' ? t('inbox.cardHint') : entry.detail;
  // A newer server may send kinds that this release has not heard of.
  const [icon, tone] = APPEARANCE[kind] ?? ['bell', 'neutral'];
  const reached =
    kind === 'step_advanced'
      ? STEPS.find((step) => step === detail)
      : undefined;
  const others = entry.otherKinds
    .filter((other) => other !== 'points_earned')
    .filter((other) => other in APPEARANCE);

  return (
    <Card
      onPress={onPress}
      itemId={entry.ideaId ?? entry.orderId}
      style={[styles.card, !read && styles.unread]}
    >
      <IconBadge icon={icon} tone={read ? 'neutral' : tone} />
      <View style={styles.words}>
        <Text variant={read ? 'body' : 'strong'}>
          {describeEvent({ kind, actorName: actor?.displayName ?? null })}
        </Text>
        {entry.title ? (
          <Text variant="strong" color={colors.indigo} numberOfLines={2}>
            {entry.title}
          </Text>
        ) : null}
        {detail && !reached ? (
          <Text
            color={colors.textMuted}
            numberOfLines={
              ['order_refused', 'card_made'].includes(kind) ? undefined : 3
            }
          >
            {detail}
          </Text>
        ) : null}
        <View style={styles.facts}>
          {reached && <StepPill step={reached} />}
          {points !== 0 && (
            <Pill
              tone={points > 0 ? 'success' : 'warning'}
              icon="award"
              label={t(points > 0 ? 'inbox.earned' : 'inbox.lost', {
                points: t('common.points', { count: Math.abs(points) }),
              })}
            />
          )}
          {others.map((other) => (
            <Pill
              key={other}
              icon={APPEARANCE[other][0]}
              tone={needsAction(other) ? APPEARANCE[other][1] : 'neutral'}
              label={t(`inbox.folded.${other}`)}
            />
          ))}
        </View>
        <Text variant="meta">
          {formatRelativeTime(entry.updatedAt)}
          {entry.count > 1 &&
            ` · ${t('inbox.updates', { count: entry.count })}`}
        </Text>
      </View>
      {!read && (
        <View role="img" aria-label={t('inbox.isUnread')} style={styles.dot} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  unread: { borderColor: colors.action },
  words: { flex: 1, gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: 2,
  },
  dot: {
    width: 12,
    height: 12,
    marginTop: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
