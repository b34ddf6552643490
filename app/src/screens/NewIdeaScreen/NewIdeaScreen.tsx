import { useState, type ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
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
  return (
    <Screen>
      {error ? <ErrorNotice error={error} onRetry={retry} /> : <Skeleton />}
    </Screen>
  );
}
