import type { IdeaCard } from '@frontline/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../helpers/format';
import { serverUrl } from '../helpers/device/serverAddress';
import { colors, radii, spacing } from '../theme';
import { AvatarRow } from './AvatarRow';
import { Icon } from './Icon';
import { IdeaMarks } from './IdeaMarks';
import { Pill } from './Pill';
import { StepPill } from './StepPill';
import { Text } from './Text';

type Props = { idea: IdeaCard };

/** What a card says about an idea, in the Feed and in Search. */
export function IdeaSummary({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="title" numberOfLines={3}>
            {idea.title}
          </Text>
          <Text variant="meta" numberOfLines={2}>
            {idea.teamName} · {formatRelativeTime(idea.lastActivityAt)}
          </Text>
        </View>
        {idea.thumbnailUrl ? (
          <Image
            source={serverUrl(idea.thumbnailUrl)}
            recyclingKey={idea.id}
            accessibilityLabel=""
            style={styles.thumbnail}
          />
        ) : null}
      </View>
      {(idea.needsMyVote || idea.helpWanted || idea.stalled) && (
        <View style={styles.marks}>
          {idea.needsMyVote && (
            <Pill
              tone="action"
              icon="check-circle"
              label={t('feed.needsVote')}
            />
          )}
          <IdeaMarks idea={idea} />
        </View>
      )}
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
          {idea.commentCount > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('feed.comments', { count: idea.commentCount })}
              style={styles.comments}
            >
              <Icon name="message-circle" size={16} />
              <Text variant="meta">{idea.commentCount}</Text>
            </View>
          )}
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
  comments: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
