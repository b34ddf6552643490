import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useGetIdeaQuery } from '../api/feed';
import { toApiError, type ApiError } from '../helpers/apiError';
import { selectHasUnsentWork } from '../reducers/outbox.selectors';
import { useOnline } from './useOnline';
import { useAppSelector } from './useStore';

type OpenDraft = {
  /** Once true it stays true, and `useDraft` has the fields to start the form with. */
  isReady: boolean;
  error: ApiError | undefined;
  retry: () => unknown;
};

/** Fetches an existing draft before it is edited, in case another device has changed it. */
export function useOpenDraft(id: string | undefined): OpenDraft {
  const online = useOnline();
  const isOnDevice = useAppSelector(
    (state) => id !== undefined && id in state.outbox.drafts,
  );
  const hasUnsentWork = useAppSelector(
    (state) => id !== undefined && selectHasUnsentWork(state, id),
  );
  const [isReady, setReady] = useState(id === undefined || hasUnsentWork);
  const [openedAt] = useState(Date.now);
  const {
    error,
    isFetching,
    startedTimeStamp = 0,
    refetch,
  } = useGetIdeaQuery(isReady || id === undefined ? skipToken : id, {
    refetchOnMountOrArgChange: true,
  });

  const isAnswered = !isFetching && startedTimeStamp >= openedAt;
  if (!isReady && isOnDevice && (isAnswered || !online)) setReady(true);

  const hasFailed = !isReady && isAnswered && error !== undefined;
  return {
    isReady,
    error: hasFailed ? toApiError(error) : undefined,
    retry: refetch,
  };
}
