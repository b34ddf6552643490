import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetIdeaQuery } from '../../api/feed';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../constants/routes';
import { useMe } from '../../hooks/useMe';
import { printStory, StoryPreview } from './paper';
import { storyMarkup } from './story';

export function StoryScreen({
  route,
  navigation,
}: ScreenProps<'Story'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const { currency } = useMe().organization;
  const { currentData: idea, error, refetch } = useGetIdeaQuery(id);
  const [state, setState] = useState<'ready' | 'printing' | 'failed'>('ready');
  const story = useMemo(
    () => (idea?.step === 'done' ? storyMarkup(idea, currency) : null),
    [idea, currency],
  );

  if (!idea)
    return (
      <Screen>
        {error ? (
          <ErrorNotice error={error} onRetry={refetch} />
        ) : (
          <Skeleton count={1} />
        )}
      </Screen>
    );
  if (!story) {
    return (
      <Screen>
        <EmptyState
          icon="file-text"
          title={t(idea.archived ? 'story.archived' : 'story.notDone')}
          hint={
            idea.archived
              ? t(
                  idea.archived.step === 'done'
                    ? 'story.archivedDone'
                    : 'story.archivedEarly',
                  { name: idea.archived.by.displayName },
                )
              : t('story.notDoneHint')
          }
          action={{
            label: t('queue.open'),
            onPress: () => navigation.popTo('IdeaDetail', { id }),
          }}
        />
      </Screen>
    );
  }

  const print = () => {
    setState('printing');
    printStory(story).then(
      () => setState('ready'),
      () => setState('failed'),
    );
  };
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={state === 'failed' && t('story.failed')} />
          <Button
            icon="printer"
            label={t('story.print')}
            busy={state === 'printing'}
            onPress={print}
          />
        </>
      }
    >
      <StoryPreview story={story} title={idea.title} />
    </Screen>
  );
}
