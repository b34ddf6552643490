import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { useGetCommentsInfiniteQuery } from '../src/api/comments';
import { readEndedTokens, readToken } from '../src/helpers/device/token';
import { useOutboxComments } from '../src/hooks/useOutboxComments';
import { usePagedList } from '../src/hooks/usePagedList';
import { outboxActions } from '../src/reducers/outbox.reducer';
import { selectWithdrawals } from '../src/reducers/outbox.selectors';
import { signOutAsked } from '../src/reducers/session.reducer';
import { FeedScreen } from '../src/screens/FeedScreen/FeedScreen';
import type { AppStore } from '../src/store';
import { goOffline, killApp, signInAs, startApp, until } from './support/app';
import { lostConnection, network } from './support/network';
import { node } from './support/nodeGlobals';
import { keptFiles, wipePhone } from './support/phoneFiles';
import { hookIn, renderScreen } from './support/render';
import { newOrganization } from './support/server';
import {
  allSent,
  attachPhoto,
  comment,
  queueOf,
  submitDraft,
  typeDraft,
} from './support/work';

jest.mock('../src/helpers/wait', () => ({
  ...jest.requireActual('../src/helpers/wait'),
  backoffMs: () => 5,
}));

const {
  commentEdited,
  commentWithdrawn,
  draftDiscarded,
  mediaWithdrawn,
  saveQueued,
} = outboxActions;
const BIN = { title: 'Move the scrap bin', relateText: 'It is a long walk.' };

let org: Awaited<ReturnType<typeof newOrganization>>;
let ana: Account;
let ideaId: string;
let store: AppStore;

beforeAll(async () => {
  org = await newOrganization();
  ana = await org.add('Ana Lima');
});
beforeEach(async () => {
  ideaId = (await ideaAt('relate', { author: ana })).id;
});
afterEach(wipePhone);

/** A request that gets no reply during its test. Left open, its timeout would keep Jest waiting. */
const hanging: (() => void)[] = [];
const hang = () =>
  new Promise<never>((_, reject) =>
    hanging.push(() => reject(lostConnection())),
  );
afterEach(async () => {
  await killApp();
  for (const drop of hanging.splice(0)) drop();
});

const target = (id: string) => ({ id, ideaId, now: Date.now() });
const thread = async (): Promise<string[]> =>
  (await org.admin.api.get(`/ideas/${ideaId}/comments`)).items.map(
    ({ text }: any) => text,
  );
const fault = (status: number) =>
  Response.json({ code: 'server_error', message: 'A fault' }, { status });

/** Lets the matching requests arrive, and loses their replies. Resolves after the first. */
function loseReplies(matches: (request: Request) => boolean) {
  return new Promise<void>((resolve) =>
    network.intercept(async (request, send) => {
      const reply = await send();
      if (!matches(request)) return reply;
      resolve();
      throw lostConnection();
    }),
  );
}

function reconnect() {
  network.intercept(undefined);
  network.goOnline();
}

const isPost = ({ method }: Request) => method === 'POST';

const kinds = {
  comment: {
    queue: async () => comment(store, ideaId, 'Wrong idea'),
    withdrawal: commentWithdrawn,
    isOnServer: async () => (await thread()).length > 0,
  },
  photo: {
    queue: () => attachPhoto(store, ideaId),
    withdrawal: mediaWithdrawn,
    isOnServer: async () =>
      (await org.admin.api.get(`/ideas/${ideaId}`)).media.length > 0,
  },
  draft: {
    queue: async () => {
      const id = typeDraft(store, BIN);
      store.dispatch(saveQueued(target(id)));
      return id;
    },
    withdrawal: draftDiscarded,
    isOnServer: async (id: string) =>
      (await ana.api.send('GET', `/ideas/${id}`)).status === 200,
  },
};

describe.each(Object.entries(kinds))(
  'a withdrawn %s stays withdrawn',
  (_, kind) => {
    const withdraw = (id: string) =>
      store.dispatch(kind.withdrawal(target(id)));

    async function expectGone(id: string) {
      await allSent(store);
      expect(await kind.isOnServer(id)).toBe(false);
      expect(store.getState().uploads.items).toEqual({});
      expect(keptFiles()).toEqual([]);
    }

    async function queueAndLoseReply() {
      const arrived = loseReplies(isPost);
      const id = await kind.queue();
      await arrived;
      expect(await kind.isOnServer(id)).toBe(true);
      return id;
    }

    beforeEach(async () => {
      store = await startApp({ as: ana });
    });

    test('while it waits', async () => {
      await goOffline(store);
      const id = await kind.queue();
      withdraw(id);
      reconnect();
      await expectGone(id);
      expect(
        network.requests.filter((line) => line.startsWith('POST')),
      ).toEqual([]);
    });

    test('while it is on its way, and arrives last', async () => {
      let late: Request | undefined;
      network.intercept(async (request, send) => {
        if (!isPost(request)) return send();
        const { url, method, headers } = request;
        late = new Request(url, {
          method,
          headers,
          body: await request.arrayBuffer(),
        });
        return hang();
      });
      const id = await kind.queue();
      await until(() => late !== undefined);
      withdraw(id);
      await allSent(store);
      expect((await node.fetch(late!)).status).toBe(410);
      await expectGone(id);
    });

    test('after its reply was lost', async () => {
      const id = await queueAndLoseReply();
      withdraw(id);
      await expectGone(id);
    });

    test('when the network then drops and the app restarts', async () => {
      const id = await queueAndLoseReply();
      await goOffline(store);
      withdraw(id);
      store = await startApp();
      reconnect();
      await expectGone(id);
    });

    test('when the reply to the withdrawal is lost, and the app restarts', async () => {
      const id = await queueAndLoseReply();
      const arrived = loseReplies(({ method }) => method !== 'GET');
      withdraw(id);
      await arrived;
      await until(async () => !(await kind.isOnServer(id)));
      store = await startApp();
      reconnect();
      await expectGone(id);
    });

    test('when the app ended before it had removed its own record', async () => {
      const id = await queueAndLoseReply();
      await goOffline(store);
      store = await startApp();
      const before = await AsyncStorage.multiGet(
        await AsyncStorage.getAllKeys(),
      );
      withdraw(id);
      await until(async () =>
        (await AsyncStorage.getAllKeys()).some((key) =>
          /:(discard|delete\w+):/.test(key),
        ),
      );
      await killApp();
      await AsyncStorage.multiSet(before as [string, string][]);
      store = await startApp();
      reconnect();
      await expectGone(id);
      expect(store.getState().outbox.drafts).toEqual({});
    });
  },
);

describe('signing out ends the session on the server', () => {
  let ben: Account;
  const isSignOut = ({ url }: Request) => url.endsWith('/signout');
  async function expectEnded() {
    await until(async () => (await readEndedTokens()).length === 0);
    expect((await ben.api.send('GET', '/me')).status).toBe(401);
  }
  async function signOut() {
    store.dispatch(signOutAsked());
    await until(async () => (await readEndedTokens()).length === 1);
  }

  let count = 0;
  beforeEach(async () => {
    ben = await org.add(`Ben ${++count}`);
    store = await startApp({ as: ben });
  });

  test('from offline, after a restart, with the token used for nothing else', async () => {
    await goOffline(store);
    await signOut();
    store = await startApp();
    expect(store.getState().session.status).toBe('signedOut');
    expect(await readToken()).toBeUndefined();
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain(ben.token);

    await signInAs(store, ana);
    const uses = new Set<string>();
    network.intercept((request, send) => {
      if (request.headers.get('authorization')?.includes(ben.token))
        uses.add(new URL(request.url).pathname);
      return send();
    });
    network.goOnline();
    await expectEnded();
    expect([...uses]).toEqual(['/auth/signout']);
    expect(store.getState().session.user?.id).toBe(ana.id);
  });

  test('when the app closes while the request is on its way', async () => {
    network.intercept((request, send) =>
      isSignOut(request) ? hang() : send(),
    );
    await signOut();
    await until(() => network.requests.includes('POST /auth/signout'));
    reconnect();
    store = await startApp();
    await expectEnded();
  });

  test('when the reply is lost', async () => {
    const arrived = loseReplies(isSignOut);
    await signOut();
    await arrived;
    reconnect();
    await expectEnded();
  });
});

test('a cancelled photo is gone before its draft is submitted', async () => {
  store = await startApp({ as: ana });
  ideaId = typeDraft(store, BIN);
  store.dispatch(saveQueued(target(ideaId)));
  await allSent(store);
  const arrived = loseReplies(isPost);
  const id = await attachPhoto(store, ideaId, { isDraft: true });
  await arrived;
  await goOffline(store);
  store.dispatch(mediaWithdrawn(target(id)));
  submitDraft(store, ideaId);

  let failures = 3;
  let published: unknown;
  network.intercept(async (request, send) => {
    if (request.method === 'DELETE' && failures-- > 0) return fault(503);
    const reply = await send();
    if (request.url.endsWith('/submit')) published = await reply.clone().json();
    return reply;
  });
  network.goOnline();
  await allSent(store);
  expect(published).toMatchObject({ step: 'relate', media: [] });
});

test('a withdrawal that comes too late is reported on the Feed until it is dismissed', async () => {
  ({ store } = await renderScreen(FeedScreen, { as: ana }));
  const arrived = loseReplies(({ url }) => url.endsWith('/submit'));
  const id = typeDraft(store, BIN);
  submitDraft(store, id);
  await arrived;
  network.goOffline();
  store.dispatch(draftDiscarded(target(id)));
  reconnect();

  await screen.findByText('Your draft was not discarded');
  await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(selectWithdrawals(store.getState())).toEqual([]);
});

describe('a comment', () => {
  const edit = (id: string, text: string) =>
    store.dispatch(commentEdited({ id, text, mentionIds: [] }));

  beforeEach(async () => {
    store = await startApp({ as: ana });
  });

  test('edited after its reply was lost is corrected, once', async () => {
    const arrived = loseReplies(isPost);
    const id = comment(store, ideaId, 'On nihgts');
    await arrived;
    edit(id, 'On nights');
    store = await startApp();
    reconnect();
    await allSent(store);
    expect(await thread()).toEqual(['On nights']);
  });

  test('edited while it is on its way is corrected', async () => {
    network.intercept(async (request, send) => {
      const reply = await send();
      if (isPost(request) && queueOf(store)[0]) {
        network.intercept(undefined);
        edit(id, 'On nights');
      }
      return reply;
    });
    const id = comment(store, ideaId, 'On nihgts');
    await allSent(store);
    expect(await thread()).toEqual(['On nights']);
  });

  test('edited here and on another phone replaces nothing until Retry', async () => {
    const arrived = loseReplies(isPost);
    const id = comment(store, ideaId, 'On nihgts');
    await arrived;
    await ana.api.patch(`/comments/${id}`, { text: 'On days' });
    edit(id, 'On nights');
    reconnect();
    await until(() => queueOf(store)[0]?.refusal?.includes('On days') === true);
    expect(await thread()).toEqual(['On days']);

    store.dispatch(outboxActions.ideaRetried(ideaId));
    await allSent(store);
    expect(await thread()).toEqual(['On nights']);
  });

  test('that always gets a 500 is parked, and the next one goes', async () => {
    network.intercept(async (request, send) =>
      isPost(request) && (await request.clone().text()).includes('Cursed')
        ? fault(500)
        : send(),
    );
    const id = comment(store, ideaId, 'Cursed');
    comment(store, ideaId, 'Next');
    await until(() => queueOf(store).length === 1);
    expect(queueOf(store)).toMatchObject([
      { id, refusal: expect.stringMatching(/keeps failing/) },
    ]);
    expect(await thread()).toEqual(['Next']);
  });

  test.each([500, 503])(
    'is not parked while the whole server gives %i',
    async (status) => {
      network.intercept(async (request, send) =>
        request.url.endsWith('/health') ? send() : fault(status),
      );
      comment(store, ideaId, 'First');
      comment(store, ideaId, 'Second');
      await until(
        () =>
          network.requests.filter((line) => line.startsWith('POST')).length >
          12,
      );
      expect(queueOf(store)).toMatchObject([
        { refusal: null },
        { refusal: null },
      ]);
      reconnect();
      await allSent(store);
      expect(await thread()).toEqual(['First', 'Second']);
    },
  );

  test('that was sent is not pinned above a thread that no longer starts with it', async () => {
    const id = comment(store, ideaId, 'Old');
    await allSent(store);
    await ana.api.delete(`/comments/${id}`);
    await org.admin.api.post(`/ideas/${ideaId}/comments`, { text: 'Newer' });
    const shown = await hookIn(store, () =>
      useOutboxComments(
        ideaId,
        usePagedList(useGetCommentsInfiniteQuery(ideaId)).items,
      ),
    );
    await waitFor(() =>
      expect(shown.current).toMatchObject({
        unsent: [],
        listed: [{ text: 'Newer' }],
      }),
    );
  });
});
