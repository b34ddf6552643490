import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useGetIdeaQuery } from '../api/feed';
import { toApiError, type ApiError } from '../helpers/apiError';
import { currentDraftId } from '../reducers/outbox.items';
import { selectHasUnsentWork } from '../reducers/outbox.selectors';
import { useOnline } from './useOnline';
import { useAppSelector } from './useStore';

type OpenDraft = {
  /** Once true it stays true, and `useDraft` has the fields to start the form with. */
  isReady: boolean;
  /** It was submitted before the form could open, so there is no draft to edit. */
  isSubmitted: boolean;
  error: ApiError | undefined;
  retry: () => unknown;
};

/** Fetches an existing draft before it is edited, in case another device has changed it. */
export function useOpenDraft(id: string | undefined): OpenDraft {
  const online = useOnline();
  const isOnDevice = useAppSelector(
    (state) =>
      id !== undefined &&
      currentDraftId(state.outbox, id) in state.outbox.drafts,
  );
  const hasUnsentWork = useAppSelector(
    (state) => id !== undefined && selectHasUnsentWork(state, id),
  );
  const [isReady, setReady] = useState(id === undefined || hasUnsentWork);
  const [openedAt] = useState(Date.now);
  const {
    currentData: idea,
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
    isSubmitted: !isOnDevice && idea !== undefined && idea.step !== 'draft',
    error: hasFailed ? toApiError(error) : undefined,
    retry: refetch,
  };
}
