import type { LiveEvent } from '@frontline/core';
import { baseApi, tagTypes, type TagType } from '../../api/baseApi';
import { refreshCard, selectIsListed } from '../../api/cards';
import { feedApi } from '../../api/feed';
import { refreshNaming } from '../../api/naming';
import { toApiError } from '../../helpers/apiError';
import { createBatcher } from '../../helpers/createBatcher';
import type { SessionContext } from '../effect';
import { outdatedBy, type Outdated, type TagKey } from './outdated';
import { PACES } from './paces';
import { pushFromStream } from './streamPush';

type IdeaEvent = Extract<LiveEvent, { type: 'idea' }>;

/** Beyond this many changed ideas at once, fetching the lists again is less work. */
const MAX_CARDS = 10;

function toTag(key: TagKey) {
  const [type, id] = key.split(' ') as [TagType, string?];
  return { type, id };
}

/** Makes the handler of live events, which refetches only what each event changed. */
export function createLiveEventHandler(
  context: SessionContext,
): (event: LiveEvent) => void {
  const { dispatch, getState, onChange, run, signal } = context;

  function invalidate(keys: TagKey[]) {
    dispatch(baseApi.util.invalidateTags(keys.map(toTag)));
  }

  function invalidateNaming(keys: TagKey[]) {
    const tags = keys.map(toTag);
    const idsOf = (type: TagType) =>
      tags.flatMap((tag) => (tag.type === type && tag.id ? [tag.id] : []));
    const types = [...new Set(tags.map(({ type }) => type))];
    return Promise.all(
      types.map((type) => dispatch(refreshNaming(type, idsOf(type)))),
    );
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

  const queueTags = createBatcher(invalidate, PACES.fast, signal);
  const queueSummary = createBatcher(invalidate, PACES.summary, signal);
  const queueUnlikely = createBatcher(invalidate, PACES.unlikely, signal);
  const queueNaming = createBatcher(invalidateNaming, PACES.summary, signal);
  const queueCards = createBatcher(refreshCards, PACES.fast, signal);
  const queueDrafts = createBatcher(refreshDrafts, PACES.summary, signal);

  function queue({ fast, summary, unlikely, naming }: Outdated) {
    const named = naming?.tags.flatMap((tag) =>
      naming.ids.map((id) => `${tag} ${id}` as const),
    );
    if (fast?.length) run(() => queueTags(...fast));
    if (summary?.length) run(() => queueSummary(...summary));
    if (unlikely?.length) run(() => queueUnlikely(...unlikely));
    if (named?.length) run(() => queueNaming(...named));
  }

  // A person's role and teams decide what their lists hold and what they may do.
  onChange(
    ({ session: { user } }) => [user?.role, user?.teamIds].join(),
    () =>
      queue({
        fast: ['Feed', 'Similar', 'YourTurn', 'Idea', 'Inbox', 'Redemptions'],
      }),
  );

  /** Everyone gets every idea's events, so fetch only for ideas that this person may be looking at. */
  function concernsMe({ ideaId, teamId, isPrivate }: IdeaEvent): boolean {
    const state = getState();
    return (
      isPrivate ||
      state.session.user?.teamIds.includes(teamId) ||
      selectIsListed(state, ideaId) ||
      feedApi.endpoints.getIdea.select(ideaId)(state).data !== undefined
    );
  }

  function refreshIdea({ ideaId, change }: IdeaEvent, isConcerned: boolean) {
    // A small team's vote is open to everyone, so any idea may enter a queue that is showing.
    const mayNeedVote =
      change === 'idea' &&
      feedApi.util
        .selectCachedArgsForQuery(getState(), 'getFeed')
        .includes('verify');
    if (isConcerned || mayNeedVote) run(() => queueCards(ideaId));
    if (change === 'idea' || change === 'deleted')
      run(() => queueDrafts(ideaId));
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
    const hasTimedOut = (type: TagType) =>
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
    if (event.type === 'resync') return resync();
    const isConcerned = event.type === 'idea' && concernsMe(event);
    const role = getState().session.user?.role;
    queue(outdatedBy(event, { role, isConcerned }));

    if (event.type === 'idea') refreshIdea(event, isConcerned);
    if (event.type === 'seen') run(() => queueCards(event.ideaId));
    if (event.type === 'inbox' && event.notice) {
      const { ideaId } = event.notice;
      if (ideaId) run(() => queueCards(ideaId));
      pushFromStream(event.notice);
    }
  };
}
