import type { LiveEvent } from '@frontline/core';
import { baseApi, tagTypes } from '../../api/baseApi';
import { refreshCard, selectIsListed } from '../../api/cards';
import { feedApi } from '../../api/feed';
import { toApiError } from '../../helpers/apiError';
import { createBatcher } from '../../helpers/createBatcher';
import type { SessionContext } from '../effect';
import { pushFromStream } from './streamPush';

type Tag = (typeof tagTypes)[number];
type IdeaEvent = Extract<LiveEvent, { type: 'idea' }>;

const FAST_PACE = { delayMs: 50, intervalMs: 300 };
/** For the dashboard and Your turn, which nearly every event in a busy plant changes. */
const SUMMARY_PACE = { delayMs: 300, intervalMs: 3000 };
/** For the ideas of other teams, which seldom concern this person. */
const OTHER_TEAMS_PACE = { delayMs: 2000, intervalMs: 30_000 };
/** Beyond this many changed ideas at once, fetching the lists again is less work. */
const MAX_CARDS = 10;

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

/** Makes the handler of live events, which refetches only what each event changed. */
export function createLiveEventHandler(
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
    return ids.length > MAX_CARDS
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

  const queueTags = createBatcher(invalidate, FAST_PACE, signal);
  const queueSummaryTags = createBatcher(invalidate, SUMMARY_PACE, signal);
  const queueOtherTeamsTags = createBatcher(
    invalidate,
    OTHER_TEAMS_PACE,
    signal,
  );
  const queueCards = createBatcher(refreshCards, FAST_PACE, signal);
  const queueDrafts = createBatcher(refreshDrafts, SUMMARY_PACE, signal);

  onChange(
    (state) => state.session.user?.teamIds.join(),
    () => run(() => queueTags('Feed', 'YourTurn')),
  );

  /** Everyone gets every idea's events, so fetch only for ideas that this person may be looking at. */
  function refreshIdea({ ideaId, teamId, change }: IdeaEvent) {
    run(() =>
      queueTags(...TAGS_OF_IDEA[change].map((tag) => `${tag} ${ideaId}`)),
    );
    const state = getState();
    const concernsMe =
      state.session.user?.teamIds.includes(teamId) ||
      selectIsListed(state, ideaId);
    // A small team's vote is open to everyone, so any idea may enter a queue that is showing.
    const mayNeedVote =
      change === 'idea' &&
      feedApi.util
        .selectCachedArgsForQuery(state, 'getFeed')
        .includes('verify');
    if (concernsMe || mayNeedVote) run(() => queueCards(ideaId));

    if (change === 'idea' || change === 'deleted') {
      run(() => queueSummaryTags('Dashboard'));
      run(() => queueDrafts(ideaId));
    }
    if (change === 'idea' || change === 'tasks') {
      run(() =>
        (concernsMe ? queueSummaryTags : queueOtherTeamsTags)('YourTurn'),
      );
    }
  }

  /**
   * The stream's first event comes while the first screen is loading. A request that then times out
   * should show its error, and not start another wait.
   */
  async function resyncOnStart() {
    const { util } = baseApi;
    const running = dispatch(util.getRunningQueriesThunk());
    const results = await Promise.all(running);
    const timedOut = running
      .filter(
        (_, index) => toApiError(results[index]?.error).code === 'timeout',
      )
      .map(({ queryCacheKey }) => queryCacheKey);
    const hasTimedOut = (type: Tag) =>
      util
        .selectInvalidatedBy(getState(), [type])
        .some(({ queryCacheKey }) => timedOut.includes(queryCacheKey));
    await queueTags(...tagTypes.filter((type) => !hasTimedOut(type)));
  }

  let hasResynced = false;
  function resync() {
    run(hasResynced ? () => queueTags(...tagTypes) : resyncOnStart);
    hasResynced = true;
    run(() => queueDrafts(...Object.keys(getState().outbox.drafts)));
  }

  return (event) => {
    if (event.type === 'idea') return refreshIdea(event);
    if (event.type === 'resync') return resync();
    // A newer server may send events that this release has not heard of.
    run(() => queueTags(...(TAGS_OF_EVENT[event.type] ?? [])));

    if (event.type === 'inbox' && event.notice) {
      const { ideaId } = event.notice;
      if (ideaId) run(() => queueCards(ideaId));
      pushFromStream(event.notice);
    }
  };
}
