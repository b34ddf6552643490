import type { LiveEvent } from '@frontline/core';
import { baseApi, tagTypes } from '../api/baseApi';
import { refreshCard } from '../api/cards';
import { feedApi } from '../api/feed';
import { coalesce } from '../helpers/coalesce';
import type { SessionContext } from './effect';
import { pushFromStream } from './streamPush';

type Tag = (typeof tagTypes)[number];
type IdeaEvent = Extract<LiveEvent, { type: 'idea' }>;

const PROMPTLY = { gatherMs: 50, restMs: 300 };
/** For what sums up many ideas: a busy plant changes it all the time. */
const CALMLY = { gatherMs: 300, restMs: 3000 };
/** Beyond this many changed ideas at once, fetching the lists again is less work. */
const MOST_CARDS = 10;

const TAGS_OF_IDEA: Record<IdeaEvent['change'], Tag[]> = {
  idea: ['Idea', 'Timeline', 'Tasks'],
  media: ['Idea', 'Timeline'],
  comments: ['Idea', 'Comments'],
  tasks: ['Tasks'],
  deleted: ['Idea'],
};

const TAGS_OF_EVENT: Record<
  Exclude<LiveEvent['type'], 'idea'>,
  readonly Tag[]
> = {
  resync: tagTypes,
  inbox: ['Inbox', 'YourTurn'],
  points: ['Points', 'Redemptions', 'Me'],
  rewards: ['Rewards', 'Redemptions'],
  me: ['Me', 'Teams', 'Organization'],
};

/** Gives the function that turns each live event into the least fetching that covers it. */
export function refresherFor(
  context: SessionContext,
): (event: LiveEvent) => void {
  const { dispatch, getState, onChange, run, signal } = context;

  /** A key is a tag, or a tag and an idea's id. */
  function invalidate(keys: string[]) {
    const tags = keys.map((key) => {
      const [type, id] = key.split(' ') as [Tag, string?];
      return { type, id };
    });
    dispatch(baseApi.util.invalidateTags(tags));
  }

  function refreshCards(ids: string[]) {
    return ids.length > MOST_CARDS
      ? invalidate(['Feed'])
      : Promise.all(ids.map((id) => dispatch(refreshCard(id))));
  }

  /** The same person may have changed, submitted or discarded these on another device. */
  function refreshDrafts(ids: string[]) {
    const options = { subscribe: false, forceRefetch: true };
    for (const id of ids) {
      if (!getState().outbox.drafts[id]?.sent) continue;
      void dispatch(feedApi.endpoints.getIdea.initiate(id, options));
    }
  }

  const tags = coalesce(invalidate, PROMPTLY, signal);
  const summaries = coalesce(invalidate, CALMLY, signal);
  const cards = coalesce(refreshCards, PROMPTLY, signal);
  const drafts = coalesce(refreshDrafts, CALMLY, signal);

  onChange(
    (state) => state.session.user?.teamIds.join(),
    () => run(() => tags('Feed', 'YourTurn')),
  );

  function refreshIdea({ ideaId, change }: IdeaEvent) {
    run(() => tags(...TAGS_OF_IDEA[change].map((tag) => `${tag} ${ideaId}`)));
    run(() => cards(ideaId));
    if (change === 'tasks') run(() => summaries('YourTurn'));
    if (change === 'idea' || change === 'deleted') {
      run(() => summaries('YourTurn', 'Queue', 'Dashboard'));
      run(() => drafts(ideaId));
    }
  }

  return (event) => {
    if (event.type === 'idea') return refreshIdea(event);
    // A newer server may send events that this release has not heard of.
    run(() => tags(...(TAGS_OF_EVENT[event.type] ?? [])));
    if (event.type === 'resync') {
      run(() => drafts(...Object.keys(getState().outbox.drafts)));
    }
    if (event.type === 'inbox' && event.notice) pushFromStream(event.notice);
  };
}
