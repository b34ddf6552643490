import type { FeedFilter, IdeaCard } from '../contract/ideas.ts';
import { canSee, isOnIdea, type Actor } from './permissions.ts';

type Listed = Pick<
  IdeaCard,
  'step' | 'teamId' | 'authorId' | 'collaboratorIds' | 'needsMyVote'
>;

/** Whether the viewer's Feed lists an idea under `filter`. */
export function isInFeed(
  filter: FeedFilter,
  idea: Listed,
  viewer: Pick<Actor, 'id' | 'teamIds'>,
): boolean {
  if (!canSee(viewer.id, idea)) return false;
  switch (filter) {
    case 'all':
      return (
        (viewer.teamIds.includes(idea.teamId) || isOnIdea(viewer.id, idea)) &&
        idea.step !== 'archived'
      );
    case 'mine':
      return isOnIdea(viewer.id, idea);
    case 'verify':
      return idea.needsMyVote;
  }
}
