import type { Idea } from '@frontline/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetIdeaQuery } from '../../api/feed';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { LoadingOrError } from '../../components/LoadingOrError';
import type { ScreenProps } from '../../constants/routes';
import { toApiError } from '../../helpers/apiError';
import { useDraft } from '../../hooks/useDraft';
import { useOnline } from '../../hooks/useOnline';
import { useBackToFeedAction } from '../../hooks/useBackToFeedAction';
import { IdeaPage } from './IdeaPage';
import { UnsubmittedIdea } from './UnsubmittedIdea';

type Props = ScreenProps<'IdeaDetail'>;

function ServerIdea({ route, navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, focus, thanks } = route.params;
  const [isNew] = useState(Boolean(thanks));
  // The address may be shared or reloaded, and the thanks are for this visit only.
  useEffect(() => {
    if (thanks) navigation.setParams({ thanks: undefined });
  }, [thanks, navigation]);
  const online = useOnline();
  const toFeed = useBackToFeedAction();
  const { data: idea, error, isFetching, refetch } = useGetIdeaQuery(id);
  const [opened, setOpened] = useState<Idea>();
  const [hasAsked, setHasAsked] = useState(false);
  // The cached idea shows at once. A request that is already on its way is joined, not repeated.
  useEffect(() => {
    void refetch().then(() => setHasAsked(true));
  }, [refetch]);
  if (hasAsked && idea && !opened) setOpened(idea);

  const failure = error && !isFetching ? toApiError(error) : undefined;

  // It stays missing while a live update asks again.
  const status = error && toApiError(error).status;
  if (status === 404 || status === 400) {
    return (
      <Screen>
        <EmptyState
          icon="search"
          title={t('idea.missing')}
          hint={t('idea.missingHint')}
          action={toFeed}
        />
      </Screen>
    );
  }
  if (!idea) return <LoadingOrError query={{ error: failure, refetch }} />;
  if (idea.step === 'draft') return <UnsubmittedIdea id={id} texts={idea} />;
  return (
    <IdeaPage
      idea={idea}
      opened={opened}
      focus={focus}
      isNew={isNew}
      refetch={refetch}
      notice={online && <ErrorNotice error={failure} onRetry={refetch} />}
    />
  );
}

export function IdeaDetailScreen(props: Props): ReactElement {
  const { id } = props.route.params;
  const draft = useDraft(id);
  return draft.exists ? (
    <UnsubmittedIdea id={id} texts={draft.fields} />
  ) : (
    <ServerIdea key={id} {...props} />
  );
}
