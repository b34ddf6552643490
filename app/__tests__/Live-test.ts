import type { FeedFilter } from '@frontline/core';
import { waitFor } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { feedApi } from '../src/api/feed';
import { itemsOf } from '../src/api/paging';
import type { AppStore } from '../src/store';
import { goOffline, startApp, until } from './support/app';
import { network } from './support/network';
import { newOrganization } from './support/server';

const { getFeed } = feedApi.endpoints;
const FILTERS = ['all', 'mine', 'verify'] as const;

let org: Awaited<ReturnType<typeof newOrganization>>;
let ana: Account;
let ben: Account;
beforeEach(async () => {
  org = await newOrganization();
  ana = await org.add('Ana Lima');
  ben = await org.add('Ben Okoro');
});

const cardsOf = (store: AppStore, filter: FeedFilter) =>
  itemsOf(getFeed.select(filter)(store.getState()).data!);
const asked = (pattern: RegExp) =>
  network.requests.filter((line) => pattern.test(line));

/** Ana's app with all three lists open, once the stream's first catch-up is over. */
async function watchFeed() {
  network.goOffline();
  const store = await startApp({ as: ana });
  await goOffline(store);
  await Promise.all(
    FILTERS.map((filter) => store.dispatch(getFeed.initiate(filter))),
  );
  network.goOnline();
  await until(() =>
    FILTERS.every(
      (filter) => getFeed.select(filter)(store.getState()).isSuccess,
    ),
  );
  network.requests = [];
  return store;
}

const matchesServer = (store: AppStore) =>
  waitFor(async () => {
    for (const filter of FILTERS) {
      const { items } = await ana.api.get(`/ideas?filter=${filter}`);
      const brief = ({ id, step, commentCount }: any) => ({
        filter,
        id,
        step,
        commentCount,
      });
      expect(cardsOf(store, filter).map(brief)).toEqual(items.map(brief));
    }
  });

test('a comment moves its card to the top, and no other card changes', async () => {
  const older = await ideaAt('relate', { author: ben });
  await ideaAt('relate', { author: ben });
  const store = await watchFeed();
  const [untouched] = cardsOf(store, 'all');

  await ben.api.post(`/ideas/${older.id}/comments`, { text: 'News' });
  await waitFor(() =>
    expect(cardsOf(store, 'all')[0]).toMatchObject({
      id: older.id,
      commentCount: 1,
    }),
  );
  expect(cardsOf(store, 'all')[1]).toBe(untouched);
  expect(new Set(asked(/ideas/))).toEqual(
    new Set([`GET /ideas/${older.id}/card`]),
  );
});

test('patched lists stay equal to those of the server through the life of ideas', async () => {
  const store = await watchFeed();
  const team = await org.admin.api.post('/admin/teams', { name: 'Paint' });
  const cleo = await org.add('Cleo Park', { teamIds: [team.id] });

  const ours = await ideaAt('verify', { author: ben });
  await matchesServer(store);
  const theirs = await ideaAt('verify', { author: cleo });
  const draft = await ideaAt('draft', { author: ana });
  await matchesServer(store);

  for (const happen of [
    () => ben.api.post(`/ideas/${ours.id}/comments`, { text: 'Please look' }),
    () => ana.api.post(`/ideas/${ours.id}/votes`, { vote: 'confirm' }),
    () =>
      cleo.api.post(`/ideas/${theirs.id}/collaborators`, { userId: ana.id }),
    () => cleo.api.delete(`/ideas/${theirs.id}/collaborators/${ana.id}`),
    () => ben.api.post(`/ideas/${ours.id}/archive`, {}),
    () => ben.api.post(`/ideas/${ours.id}/restore`),
    () => ana.api.delete(`/ideas/${draft.id}`),
    () =>
      org.admin.api.patch(`/admin/people/${ana.id}`, { teamIds: [team.id] }),
  ]) {
    await happen();
    await matchesServer(store);
  }
});

test("talk on another team's idea costs no request", async () => {
  const team = await org.admin.api.post('/admin/teams', { name: 'Paint' });
  const cleo = await org.add('Cleo Park', { teamIds: [team.id] });
  const theirs = await ideaAt('relate', { author: cleo });
  const store = await watchFeed();
  await cleo.api.post(`/ideas/${theirs.id}/comments`, { text: 'Ours alone' });
  await ideaAt('relate', { author: ben });
  await matchesServer(store);
  expect(asked(new RegExp(theirs.id))).toEqual([]);
});

test('a burst costs fewer requests than it has events', async () => {
  const idea = await ideaAt('relate', { author: ben });
  const store = await watchFeed();
  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      ben.api.post(`/ideas/${idea.id}/comments`, { text: `${index}` }),
    ),
  );
  await until(() => cardsOf(store, 'all')[0]?.commentCount === 30);
  expect(asked(/card/).length).toBeLessThan(20);
});

test('what happened while offline arrives after reconnecting', async () => {
  const store = await watchFeed();
  await goOffline(store);
  await ideaAt('experiment', { author: ben, collaborators: [ana] });
  network.goOnline();
  await matchesServer(store);
  await until(() => store.getState().session.user?.pointBalance === 5);
});

test('where a proxy blocks the stream, lists still catch up', async () => {
  network.intercept(async (request, send) =>
    request.url.endsWith('/events')
      ? new Response(null, { status: 502 })
      : send(),
  );
  const store = await watchFeed();
  await ideaAt('relate', { author: ben });
  await matchesServer(store);
});
