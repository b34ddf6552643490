import type { Idea } from '@frontline/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMarkIdeaSeenMutation } from '../../api/ideas';
import { useOnline } from '../../hooks/useOnline';

/** Tells the server that this person has looked, also at what arrives while they do. */
export function useMarkSeen(
  { id, lastActivityAt }: Idea,
  isFresh: boolean,
): void {
  const [markSeen] = useMarkIdeaSeenMutation();
  const online = useOnline();
  const isLooking = useIsFocused() && online && isFresh;
  useEffect(() => {
    if (isLooking) void markSeen({ ideaId: id });
  }, [id, lastActivityAt, isLooking, markSeen]);
}
