import { useState, type ReactElement } from 'react';
import { LoadingOrError } from '../../components/LoadingOrError';
import type { ScreenProps } from '../../constants/routes';
import { newId } from '../../helpers/newId';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { DraftForm } from './DraftForm';

export function NewIdeaScreen({ route }: ScreenProps<'NewIdea'>): ReactElement {
  // The form rewrites the route once it has saved, so only the first one counts.
  const [{ draftId, camera = false }] = useState(route.params ?? {});
  const [id] = useState(() => draftId ?? newId());
  const { isReady, error, retry } = useOpenDraft(draftId);

  if (isReady) return <DraftForm id={id} startWithCamera={camera} />;
  return <LoadingOrError query={{ error, refetch: retry }} />;
}
