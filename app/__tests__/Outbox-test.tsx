import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { useGetFeedInfiniteQuery } from '../src/api/feed';
import { newId } from '../src/helpers/newId';
import { useDraft } from '../src/hooks/useDraft';
import { useFeed } from '../src/hooks/useFeed';
import { useOpenDraft } from '../src/hooks/useOpenDraft';
import { useOutboxComments } from '../src/hooks/useOutboxComments';
import { useSavedText } from '../src/hooks/useSavedFields';
import { signOutAsked } from '../src/reducers/session.reducer';
import stored from './fixtures/storedWork-1.json';
import storedSecond from './fixtures/storedWork-2.json';
import storedThird from './fixtures/storedWork-3.json';
import { goOffline, signInAs, startApp, until } from './support/app';
import { network } from './support/network';
import { hookIn } from './support/render';
import { newOrganization, site } from './support/server';
import { allSent, comment, queueOf, typeDraft } from './support/work';

const BIN = { title: 'Move the scrap bin', relateText: 'It is a long walk.' };

async function commentsOn(ideaId: string, reader: Account) {
  const { items } = await reader.api.get(`/ideas/${ideaId}/comments`);
  return items.map(({ text }: any) => text);
}

/** Stores a fixture's records, with these values for its `$NAMES`. */
async function putOnDevice(records: object, values: Record<string, string>) {
  const filled = JSON.stringify(records).replace(
    /\$([A-Z]+)/g,
    (_, name) => values[name]!,
  );
  for (const [key, value] of Object.entries(JSON.parse(filled))) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
}

let org: Awaited<ReturnType<typeof newOrganization>>;
let ana: Account;
beforeEach(async () => {
  org = await newOrganization();
  ana = await org.add('Ana Lima');
});

describe('a draft', () => {
  test('stays on the device until it is complete, then follows each change', async () => {
    const store = await startApp({ as: ana });
    const id = newId();
    const draft = await hookIn(store, () => useDraft(id));

    await act(() => draft.current.save({ title: BIN.title }));
    expect(draft.current.status).toBe('local');
    await act(() => draft.current.save({ ...BIN, proposal: ' Wheels ' }));
    expect(draft.current.status).toBe('waiting');
    await waitFor(() => expect(draft.current.status).toBe('sent'));
    await act(() => draft.current.save({ proposal: '' }));
    await waitFor(() => expect(draft.current.status).toBe('sent'));
    expect(await ana.api.get(`/ideas/${id}`)).toMatchObject({
      ...BIN,
      step: 'draft',
      proposal: null,
    });

    expect(await draft.current.submit()).toBe('submitted');
    expect((await ana.api.get(`/ideas/${id}`)).step).toBe('relate');
  });

  test('submitted offline survives a restart, and shows in the Feed once', async () => {
    let store = await startApp({ as: ana });
    await goOffline(store);
    const id = typeDraft(store, BIN);
    const draft = await hookIn(store, () => useDraft(id));
    expect(await draft.current.submit()).toBe('waiting');

    store = await startApp();
    const feed = await hookIn(store, () => useFeed('all'));
    expect(feed.current.items).toEqual([{ id, onDevice: true }]);
    network.goOnline();
    await waitFor(() =>
      expect(feed.current.items).toMatchObject([{ id, step: 'relate' }]),
    );
  });

  test('that is refused needs attention, and goes once it is edited', async () => {
    const store = await startApp({ as: ana });
    const id = typeDraft(store, { ...BIN, teamId: newId() });
    const draft = await hookIn(store, () => useDraft(id));
    expect(await draft.current.submit()).toBe('attention');
    await waitFor(() => expect(draft.current.refusal).toMatch(/team/i));

    await act(() => draft.current.save({ teamId: null }));
    expect(await draft.current.submit()).toBe('submitted');
  });

  test('opens as another device left it, and leaves when submitted there', async () => {
    const { id } = await ideaAt('draft', { author: ana, fields: BIN });
    const store = await startApp({ as: ana });
    const opened = await hookIn(store, () => ({
      ...useOpenDraft(id),
      ...useDraft(id),
    }));
    await waitFor(() => expect(opened.current.isReady).toBe(true));
    expect(opened.current).toMatchObject({ fields: BIN, status: 'sent' });

    await ana.api.post(`/ideas/${id}/submit`);
    await waitFor(() => expect(opened.current.exists).toBe(false));
  });

  test('never overwrites the idea that it has become elsewhere', async () => {
    const store = await startApp({ as: ana });
    const id = typeDraft(store, BIN);
    await allSent(store);
    await goOffline(store);
    typeDraft(store, { title: 'A later thought' }, id);
    await ana.api.post(`/ideas/${id}/submit`);
    network.goOnline();

    await waitFor(() =>
      expect(queueOf(store)[0]?.refusal).toMatch(/already submitted/),
    );
    expect((await ana.api.get(`/ideas/${id}`)).title).toBe(BIN.title);
    expect(store.getState().outbox.drafts[id]?.fields.title).toBe(
      'A later thought',
    );
  });

  test('being typed does not re-render the Feed', async () => {
    // Offline from the start, so that no refresh of the list can be under way.
    network.goOffline();
    const store = await startApp({ as: ana });
    await goOffline(store);
    const id = typeDraft(store, { title: 'M' });
    const useCounted = jest.fn(() => ({
      ...useFeed('all'),
      hasFailed: useGetFeedInfiniteQuery('all').isError,
    }));
    const feed = await hookIn(store, useCounted);
    await waitFor(() => expect(feed.current.hasFailed).toBe(true));

    useCounted.mockClear();
    for (const title of ['Mo', 'Mov', 'Move'])
      await act(() => typeDraft(store, { title }, id));
    expect(useCounted).not.toHaveBeenCalled();
    expect(feed.current.items).toHaveLength(1);
  });
});

describe('a comment', () => {
  test('that is refused parks its idea alone, with Edit, Retry and Discard', async () => {
    const [closed, open] = [
      await ideaAt('relate', { author: ana }),
      await ideaAt('relate', { author: ana }),
    ];
    const store = await startApp({ as: ana });
    const comments = await hookIn(store, () =>
      useOutboxComments(closed.id, []),
    );
    await ana.api.post(`/ideas/${closed.id}/archive`, {});
    const [a, b] = ['A', 'B', 'C'].map((text) =>
      comment(store, closed.id, text),
    );
    comment(store, open.id, 'Elsewhere');

    await waitFor(async () =>
      expect(await commentsOn(open.id, ana)).toEqual(['Elsewhere']),
    );
    await waitFor(() =>
      expect(comments.current.unsent.map(({ status }) => status)).toEqual([
        'attention',
        'attention',
        'attention',
      ]),
    );
    expect(comments.current.unsent[2]?.refusal).toMatch(/archived/i);

    await ana.api.post(`/ideas/${closed.id}/restore`);
    await act(() => comments.current.withdraw(b!));
    await act(() => comments.current.edit(a!, 'A, edited'));
    await allSent(store);
    expect(await commentsOn(closed.id, ana)).toEqual(['A, edited', 'C']);
    await waitFor(() =>
      expect(comments.current.unsent.map(({ status }) => status)).toEqual([
        'sent',
        'sent',
      ]),
    );
  });

  test("is not taken for sent when a guest network's login page answers", async () => {
    const idea = await ideaAt('relate', { author: ana });
    const store = await startApp({ as: ana });
    network.intercept(
      async () =>
        new Response('<h1>Accept the terms</h1>', {
          headers: { 'content-type': 'text/html' },
        }),
    );
    comment(store, idea.id, 'Still here');
    await until(() => !store.getState().connection.online);
    expect(queueOf(store)).toHaveLength(1);

    network.intercept(undefined);
    await allSent(store);
    expect(await commentsOn(idea.id, ana)).toEqual(['Still here']);
  });
});

describe('the device', () => {
  test("keeps each person's typed text to them, across restarts", async () => {
    let store = await startApp({ as: ana });
    const typed = await hookIn(store, () => useSavedText('comment:1'));
    await act(() => typed.current[1]('Half a thought'));

    store = await startApp();
    expect(
      (await hookIn(store, () => useSavedText('comment:1'))).current[0],
    ).toBe('Half a thought');

    store.dispatch(signOutAsked());
    await signInAs(store, await org.add('Ben Okoro'));
    expect(
      (await hookIn(store, () => useSavedText('comment:1'))).current[0],
    ).toBe('');
  });

  test('drops its cache to save a draft when it is full', async () => {
    let store = await startApp({ as: ana });
    await hookIn(store, () => useFeed('all'));
    const hasCache = async () =>
      (await AsyncStorage.getAllKeys()).some((key) => key.includes(':cache:'));
    await until(hasCache);
    await goOffline(store);

    const setItem = jest.mocked(AsyncStorage.setItem);
    const write = setItem.getMockImplementation()!;
    setItem.mockImplementation(async (key, text) => {
      if (await hasCache()) throw new Error('database or disk is full');
      return write(key, text);
    });
    const id = typeDraft(store, BIN);
    store = await startApp().finally(() => setItem.mockImplementation(write));
    expect(store.getState().outbox.drafts[id]?.fields).toMatchObject(BIN);
  });

  test('that cannot be read still opens the app, and loses nothing', async () => {
    const id = typeDraft(await startApp({ as: ana }), { title: 'Ladder st' });
    const getAllKeys = jest.mocked(AsyncStorage.getAllKeys);
    const read = getAllKeys.getMockImplementation()!;
    getAllKeys.mockRejectedValue(new Error('disk I/O error'));
    const blind = await startApp().finally(() =>
      getAllKeys.mockImplementation(read),
    );
    expect(blind.getState().session.status).toBe('signedIn');
    typeDraft(blind, { title: 'Another' });

    const { drafts } = (await startApp()).getState().outbox;
    expect(drafts[id]?.fields.title).toBe('Ladder st');
  });

  // Never change the fixture. A new format gets a new fixture, and this one must still open.
  test('opens and sends what the first release stored', async () => {
    const idea = await ideaAt('relate', { author: ana });
    const ids = {
      SERVER: site.url,
      USER: ana.id,
      IDEA: idea.id,
      HALF: newId(),
      READY: newId(),
      GONE: newId(),
      FIRST: newId(),
      PARKED: newId(),
    };
    await ana.api.post('/ideas', { id: ids.GONE, ...BIN });
    await putOnDevice(stored, ids);
    const newer = `frontline:draft:${site.url}:${ana.id}:newer`;
    await AsyncStorage.setItem(newer, '{"format":2,"value":{}}');

    const store = await startApp({ as: ana });
    await waitFor(() =>
      expect(queueOf(store)).toMatchObject([
        { id: ids.PARKED, refusal: 'This idea is archived' },
      ]),
    );
    expect(await commentsOn(idea.id, ana)).toEqual(['Tried it on nights 👍']);
    expect(await ana.api.get(`/ideas/${ids.READY}`)).toMatchObject({
      step: 'relate',
      title: 'Label the valves',
    });
    expect((await ana.api.send('GET', `/ideas/${ids.GONE}`)).status).toBe(404);
    expect(store.getState().outbox.drafts[ids.HALF]?.fields.title).toBe(
      'Ladder st',
    );
    expect(store.getState().savedFields[`comment:${idea.id}`]).toEqual({
      text: 'And on days',
    });
    expect(await AsyncStorage.getItem(newer)).toBe('{"format":2,"value":{}}');
  });

  test('opens a stored follow-up, and takes a stored fix to Verify once, although a reply is lost', async () => {
    const ids = {
      SERVER: site.url,
      USER: ana.id,
      FIX: newId(),
      FOLLOWING: newId(),
      SLIPPED: newId(),
    };
    await putOnDevice(storedThird, ids);
    const lost = network.loseReply(/submit$/);

    const store = await startApp({ as: ana });
    await lost;
    await until(() => queueOf(store).length === 0);
    expect(await ana.api.get(`/ideas/${ids.FIX}`)).toMatchObject({
      step: 'verify',
      experimentText: 'Hung a holder. It took a minute.',
      experimentDate: '2026-03-02',
      verifyResult: 'Nobody walks for tape.',
    });
    expect((await ana.api.get('/points')).balance).toBe(20);
    expect(Object.values(store.getState().outbox.drafts)).toMatchObject([
      { fields: { followsIdeaId: ids.SLIPPED } },
    ]);
  });

  test('opens and sends stored withdrawals, edits and two versions', async () => {
    const idea = await ideaAt('relate', { author: ana });
    const post = async (text: string) =>
      (await ana.api.post(`/ideas/${idea.id}/comments`, { text })).id;
    const ids = {
      SERVER: site.url,
      USER: ana.id,
      IDEA: idea.id,
      CLASHING: newId(),
      FILE: newId(),
      EDITED: await post('Tried it on nihgts'),
      DELETED: await post('Wrong idea'),
    };
    await putOnDevice(storedSecond, ids);

    const store = await startApp({ as: ana });
    await until(() => queueOf(store).length === 0);
    expect(await commentsOn(idea.id, ana)).toEqual(['Tried it on nights']);
    expect(network.requests).toContain(
      `DELETE /ideas/${idea.id}/media/${ids.FILE}`,
    );
    expect(
      (await hookIn(store, () => useDraft(ids.CLASHING))).current,
    ).toMatchObject({
      submitPause: 'changedElsewhere',
      clashes: [
        {
          original: 'Label valves',
          theirs: 'Tag valves',
          mine: 'Label the valves',
        },
      ],
    });
  });
});
