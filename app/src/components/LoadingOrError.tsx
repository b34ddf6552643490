import type { ReactElement } from 'react';
import { ErrorNotice } from './ErrorNotice';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

type Props = { query: { error?: unknown; refetch: () => unknown } };

/** Stands in for a screen until its data has arrived. */
export function LoadingOrError({
  query: { error, refetch },
}: Props): ReactElement {
  return (
    <Screen>
      {error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
