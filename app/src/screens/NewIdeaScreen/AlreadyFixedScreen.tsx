import { useEffect, useState, type ReactElement } from 'react';
import { LoadingOrError } from '../../components/LoadingOrError';
import type { ScreenProps } from '../../constants/routes';
import { newId } from '../../helpers/newId';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { FixForm } from './FixForm';

export function AlreadyFixedScreen({
  navigation,
  route,
}: ScreenProps<'AlreadyFixed'>): ReactElement {
  // The form rewrites the route once it has saved, so only the first one counts.
  const [{ draftId, teamId }] = useState(route.params ?? {});
  const [id] = useState(() => draftId ?? newId());
  const { isReady, isSubmitted, error, retry } = useOpenDraft(draftId);
  useEffect(() => {
    if (isSubmitted) navigation.replace('IdeaDetail', { id });
  }, [isSubmitted, id, navigation]);

  if (isReady) return <FixForm id={id} seed={{ teamId }} />;
  return <LoadingOrError query={{ error, refetch: retry }} />;
}
