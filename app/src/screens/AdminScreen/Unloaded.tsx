import type { ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

type Props = { query: { error?: unknown; refetch: () => unknown } };

/** Stands in for a screen until its data has arrived. */
export function Unloaded({ query: { error, refetch } }: Props): ReactElement {
  return (
    <Screen>
      {error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
