import type { Idea } from '@frontline/core';
import {
  addListener,
  removeListener,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { ideaWritten } from '../../../api/ideas';
import { useAppDispatch } from '../../../hooks/useStore';

export type Refetch = () => Promise<{ data?: Idea; error?: unknown }>;

type SeenVersion = {
  seen: Pick<Idea, 'updatedAt' | 'step'>;
  accept: () => void;
  /** Fetches the idea and accepts it. Resolves to whether the server answered. */
  reload: () => Promise<boolean>;
};

/**
 * The version that an advance is checked against: the one that was opened, written here or
 * reloaded. A live update does not count, since it can land a moment before the press.
 */
export function useSeenVersion(
  idea: Idea,
  opened: Idea | undefined,
  refetch: Refetch,
): SeenVersion {
  const dispatch = useAppDispatch();
  const [accepted, setAccepted] = useState<Idea>();
  const { id } = idea;

  useEffect(() => {
    const ownWrites = {
      actionCreator: ideaWritten,
      effect: ({ payload }: PayloadAction<Idea>) => {
        if (payload.id === id) setAccepted(payload);
      },
    };
    dispatch(addListener(ownWrites));
    return () => void dispatch(removeListener(ownWrites));
  }, [dispatch, id]);

  return {
    seen: accepted ?? opened ?? idea,
    accept: () => setAccepted(idea),
    reload: async () => {
      const { data, error } = await refetch();
      if (!error) setAccepted(data);
      return !error;
    },
  };
}
