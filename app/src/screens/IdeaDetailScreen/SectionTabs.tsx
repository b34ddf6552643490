import type { Idea } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCommentsInfiniteQuery } from '../../api/comments';
import { useGetTasksQuery } from '../../api/tasks';
import { Segmented } from '../../components/Segmented';
import type { RootParams, ScreenProps } from '../../constants/routes';
import { useMe } from '../../hooks/useMe';

export type Focus = RootParams['IdeaDetail']['focus'];

const FOCUS_OF_SECTION = {
  steps: undefined,
  comments: 'comments',
  team: 'people',
  history: 'history',
} as const;
type Section = keyof typeof FOCUS_OF_SECTION;
const SECTIONS = Object.keys(FOCUS_OF_SECTION) as Section[];

export function sectionOf(focus: Focus): Section {
  if (focus === 'tasks') return 'team';
  return (
    SECTIONS.find((section) => FOCUS_OF_SECTION[section] === focus) ?? 'steps'
  );
}

type Props = {
  idea: Idea;
  section: Section;
  /** When this person had last looked, before this visit. */
  lastSeenAt: string | null | undefined;
};

/** The section is part of the address, so that a link or a reload leads back to it. */
export function SectionTabs({
  idea,
  section,
  lastSeenAt,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'IdeaDetail'>['navigation']>();
  const me = useMe();
  // Both are fetched ahead, so that their tabs open at once, and offline too.
  const comments =
    useGetCommentsInfiniteQuery(idea.id).data?.pages[0]?.items ?? [];
  useGetTasksQuery(idea.id);

  const [readUpTo, setReadUpTo] = useState<string>();
  const newest = comments[0]?.createdAt;
  if (section === 'comments' && readUpTo !== newest) setReadUpTo(newest);
  const since = readUpTo ?? (lastSeenAt === null ? '' : lastSeenAt);
  const hasNew =
    since !== undefined &&
    comments.some(
      ({ authorId, createdAt }) => authorId !== me.id && createdAt > since,
    );

  return (
    <Segmented
      quiet
      label={t('idea.sections')}
      value={section}
      options={SECTIONS.map((value) =>
        value === 'comments' && idea.commentCount > 0
          ? {
              value,
              label: t('idea.commentsTab', { count: idea.commentCount }),
              hasUnread: hasNew,
            }
          : {
              value,
              label: t(`idea.tabs.${value}`),
              hasUnread:
                value === 'team' &&
                idea.can.invite &&
                idea.joinRequests.length > 0,
            },
      )}
      onChange={(chosen) =>
        navigation.setParams({ focus: FOCUS_OF_SECTION[chosen] })
      }
    />
  );
}
