import { isolated, type IdeaCard } from '@frontline/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { picturesOf } from '../helpers/cardFacts';
import { formatNumber, formatRelativeTime } from '../helpers/format';
import { serverUrl } from '../helpers/device/serverAddress';
import { colors, radii, spacing } from '../theme';
import { AvatarRow } from './AvatarRow';
import { CardPictures } from './CardPictures';
import { Icon, type IconName } from './Icon';
import { IdeaNeeds } from './IdeaNeeds';
import { IdeaWin } from './IdeaWin';
import { StepPill } from './StepPill';
import { Text } from './Text';

type Props = {
  idea: IdeaCard;
  /** With a small picture, for a list that is scanned for one idea. */
  compact?: boolean;
  /** The card has a Me too button, which says the count. */
  hidesSupport?: boolean;
};

function Count({
  icon,
  count,
  label,
}: {
  icon: IconName;
  count: number;
  label: string;
}) {
  return (
    count > 0 && (
      <View accessible role="img" aria-label={label} style={styles.count}>
        <Icon name={icon} size={16} />
        <Text variant="meta">{formatNumber(count)}</Text>
      </View>
    )
  );
}

/** What a card says about an idea, in the Feed and in Search. */
export function IdeaSummary({
  idea,
  compact,
  hidesSupport,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { commentCount, supportCount } = idea;
  return (
    <View style={styles.summary}>
      {!compact && (
        <CardPictures ideaId={idea.id} pictures={picturesOf(idea)} />
      )}
      {idea.hasConcern && (
        <View style={styles.concern}>
          <Icon name="alert-triangle" size={18} color={colors.onDark} />
          <Text variant="strong" color={colors.onDark} style={styles.words}>
            {t('feed.concern')}
          </Text>
        </View>
      )}
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="title" numberOfLines={3}>
            {idea.title}
          </Text>
          <Text variant="meta" numberOfLines={2}>
            {isolated(idea.teamName)} ·{' '}
            {formatRelativeTime(idea.lastActivityAt)}
          </Text>
        </View>
        {compact && idea.thumbnailUrl ? (
          <Image
            source={serverUrl(idea.thumbnailUrl)}
            recyclingKey={idea.id}
            accessibilityLabel=""
            style={styles.thumbnail}
          />
        ) : null}
      </View>
      {idea.win && <IdeaWin win={idea.win} people={idea.people} />}
      <IdeaNeeds idea={idea} />
      <View style={styles.marks}>
        <StepPill step={idea.step} />
        {idea.unread && (
          <View style={styles.unread}>
            <Text variant="label" color={colors.onDark}>
              {t('feed.unread')}
            </Text>
          </View>
        )}
        <View style={styles.people}>
          <Count
            icon="thumbs-up"
            count={hidesSupport ? 0 : supportCount}
            label={t('feed.supporters', { count: supportCount })}
          />
          <Count
            icon="message-circle"
            count={commentCount}
            label={t('feed.comments', { count: commentCount })}
          />
          <AvatarRow people={idea.people} max={3} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  top: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: radii.panel,
    backgroundColor: colors.skeleton,
  },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  unread: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  people: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  concern: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.danger,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
