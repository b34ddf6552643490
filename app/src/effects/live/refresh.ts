import type { LiveEvent } from '@frontline/core';
import { baseApi, tagTypes } from '../../api/baseApi';
import { refreshCard, selectIsListed } from '../../api/cards';
import { feedApi } from '../../api/feed';
import { toApiError } from '../../helpers/apiError';
import { coalesce } from '../../helpers/coalesce';
import type { SessionContext } from '../effect';
import { pushFromStream } from './streamPush';

type Tag = (typeof tagTypes)[number];
type IdeaEvent = Extract<LiveEvent, { type: 'idea' }>;

const PROMPTLY = { gatherMs: 50, restMs: 300 };
/** For what sums up many ideas: a busy plant changes it all the time. */
const CALMLY = { gatherMs: 300, restMs: 3000 };
/** For the ideas of other teams, which seldom concern this person. */
const RARELY = { gatherMs: 2000, restMs: 30_000 };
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
  Exclude<LiveEvent['type'], 'idea' | 'resync'>,
  Tag[]
> = {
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
  const afar = coalesce(invalidate, RARELY, signal);
  const cards = coalesce(refreshCards, PROMPTLY, signal);
  const drafts = coalesce(refreshDrafts, CALMLY, signal);

  onChange(
    (state) => state.session.user?.teamIds.join(),
    () => run(() => tags('Feed', 'YourTurn')),
  );

  /** Every change in the organization is announced to everyone, and most call for no request. */
  function refreshIdea({ ideaId, teamId, change }: IdeaEvent) {
    run(() => tags(...TAGS_OF_IDEA[change].map((tag) => `${tag} ${ideaId}`)));
    const state = getState();
    const isNear =
      state.session.user?.teamIds.includes(teamId) ||
      selectIsListed(state, ideaId);
    // A small team's vote is open to everyone, so any idea may enter a queue that is showing.
    const mayNeedVote =
      change === 'idea' &&
      feedApi.util
        .selectCachedArgsForQuery(state, 'getFeed')
        .includes('verify');
    if (isNear || mayNeedVote) run(() => cards(ideaId));

    if (change === 'idea' || change === 'deleted') {
      run(() => summaries('Dashboard'));
      run(() => drafts(ideaId));
    }
    if (change === 'idea' || change === 'tasks') {
      run(() => (isNear ? summaries : afar)('YourTurn'));
    }
  }

  /**
   * The stream's first event comes while the first screen is loading. A request that then times out
   * should show its error, and not start another wait.
   */
  async function catchUpOnStart() {
    const { util } = baseApi;
    const running = dispatch(util.getRunningQueriesThunk());
    const results = await Promise.all(running);
    const timedOut = running
      .filter(
        (_, index) => toApiError(results[index]?.error).code === 'timeout',
      )
      .map(({ queryCacheKey }) => queryCacheKey);
    const isSpared = (type: Tag) =>
      util
        .selectInvalidatedBy(getState(), [type])
        .some(({ queryCacheKey }) => timedOut.includes(queryCacheKey));
    await tags(...tagTypes.filter((type) => !isSpared(type)));
  }

  let hasStarted = false;
  function catchUp() {
    run(hasStarted ? () => tags(...tagTypes) : catchUpOnStart);
    hasStarted = true;
    run(() => drafts(...Object.keys(getState().outbox.drafts)));
  }

  return (event) => {
    if (event.type === 'idea') return refreshIdea(event);
    if (event.type === 'resync') return catchUp();
    // A newer server may send events that this release has not heard of.
    run(() => tags(...(TAGS_OF_EVENT[event.type] ?? [])));

    if (event.type === 'inbox' && event.notice) {
      const { ideaId } = event.notice;
      if (ideaId) run(() => cards(ideaId));
      pushFromStream(event.notice);
    }
  };
}
