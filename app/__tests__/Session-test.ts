import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { authApi } from '../src/api/auth';
import { request } from '../src/api/client';
import { feedApi } from '../src/api/feed';
import { newId } from '../src/helpers/newId';
import {
  parseServerAddress,
  serverUrl,
} from '../src/helpers/device/serverAddress';
import { readToken } from '../src/helpers/device/token';
import { serverChosen, signOutAsked } from '../src/reducers/session.reducer';
import { goOffline, killApp, signInAs, startApp, until } from './support/app';
import { network } from './support/network';
import { newOrganization, site } from './support/server';
import { typeDraft } from './support/work';

const { getFeed, getIdea } = feedApi.endpoints;

async function everythingStored() {
  return JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}
const untilStored = (text: string) =>
  until(async () => (await everythingStored()).includes(text));

describe('with a person', () => {
  let org: Awaited<ReturnType<typeof newOrganization>>;
  let ana: Account;
  beforeEach(async () => {
    org = await newOrganization();
    ana = await org.add('Ana Lima');
  });

  test('a code signs in, and only the keychain holds the token', async () => {
    let store = await startApp();
    const { email } = ana;
    await store.dispatch(authApi.endpoints.sendCode.initiate({ email }));
    const code = await site.mail.nextCode(email);
    await store.dispatch(
      authApi.endpoints.verifyCode.initiate({ email, code }),
    );
    await until(() => store.getState().session.status === 'signedIn');

    const { token } = (await readToken())!;
    expect(await everythingStored()).not.toContain(token);
    network.goOffline();
    store = await startApp();
    expect(store.getState().session).toMatchObject({
      status: 'signedIn',
      token,
      user: { displayName: 'Ana Lima' },
    });
  });

  test('a start shows the saved Feed and idea before any reply', async () => {
    const { id, title, relateText } = await ideaAt('relate', { author: ana });
    let store = await startApp({ as: ana });
    await store.dispatch(getFeed.initiate('all'));
    await store.dispatch(getIdea.initiate(id));
    await untilStored('getFeed');
    await untilStored(relateText);

    network.intercept(() => new Promise(() => {}));
    store = await startApp();
    store.dispatch(getFeed.initiate('all'));
    store.dispatch(getIdea.initiate(id));
    await waitFor(() => {
      const state = store.getState();
      expect(getFeed.select('all')(state).data?.pages[0]?.items).toMatchObject([
        { title },
      ]);
      expect(getIdea.select(id)(state).data).toMatchObject({ relateText });
    });
  });

  test('a reply saved by another release, which may lack newer fields, is dropped unseen', async () => {
    const { id, relateText } = await ideaAt('relate', { author: ana });
    let store = await startApp({ as: ana });
    await store.dispatch(getIdea.initiate(id));
    await untilStored(relateText);
    await killApp();
    const key = (await AsyncStorage.getAllKeys()).find((name) =>
      name.includes(id),
    )!;
    const record = JSON.parse((await AsyncStorage.getItem(key))!);
    record.value.version = '0.9.0';
    await AsyncStorage.setItem(key, JSON.stringify(record));

    network.goOffline();
    store = await startApp();
    expect((await store.dispatch(getIdea.initiate(id))).data).toBeUndefined();
    await until(async () => (await AsyncStorage.getItem(key)) === null);
  });

  test('the cache keeps the twenty ideas opened last', async () => {
    const store = await startApp({ as: ana });
    const idea = await ideaAt('relate', { author: ana });
    network.intercept(async (sent, send) =>
      sent.url.includes('/ideas/') ? Response.json(idea) : send(),
    );
    const ids = Array.from({ length: 25 }, newId);
    for (const id of ids) await store.dispatch(getIdea.initiate(id));
    await untilStored(ids[24]!);
    await waitFor(async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
        key.includes('getIdea'),
      );
      expect(keys.map((key) => key.slice(-38, -2)).sort()).toEqual(
        ids.slice(5).sort(),
      );
    });
  });

  test('signing out ends the session and leaves only unsent work', async () => {
    const { title } = await ideaAt('relate', { author: ana });
    const store = await startApp({ as: ana });
    await store.dispatch(getFeed.initiate('all'));
    await untilStored(title);
    typeDraft(store, { title: 'Not finished' });

    store.dispatch(signOutAsked());
    expect(JSON.stringify(store.getState())).not.toMatch(
      /Ana Lima|Not finished/,
    );
    await until(async () => (await ana.api.send('GET', '/me')).status === 401);
    expect(await readToken()).toBeUndefined();
    expect(await everythingStored()).toContain('Not finished');
    expect(await everythingStored()).not.toMatch(
      new RegExp(`${title}|Ana Lima`),
    );
  });

  test('a late reply to one person reaches neither the screen nor the session of the next', async () => {
    const { id } = await ideaAt('draft', { author: ana });
    const store = await startApp({ as: ana });
    const held: (() => void)[] = [];
    network.intercept(async (sent, send) => {
      if (!sent.url.includes('/ideas')) return send();
      const reply = sent.url.includes(id)
        ? await send()
        : Response.json({}, { status: 401 });
      await new Promise<void>((release) => held.push(release));
      return reply;
    });
    const late = [
      store.dispatch(getIdea.initiate(id)),
      store.dispatch(getFeed.initiate('all')),
    ];
    await until(() => held.length === 2);

    store.dispatch(signOutAsked());
    await signInAs(store, org.admin);
    held.forEach((release) => release());
    await Promise.all(late);
    expect(store.getState().session.status).toBe('signedIn');
    expect(JSON.stringify(store.getState())).not.toContain(id);
  });

  test('a POST needs no body', async () => {
    const { id } = await ideaAt('draft', { author: ana });
    const store = await startApp({ as: ana });
    const submit = request({ method: 'POST', url: `/ideas/${id}/submit` });
    expect(await store.dispatch(submit)).toMatchObject({ step: 'relate' });
  });

  test('deactivation ends an idle session, with the reason', async () => {
    const store = await startApp({ as: ana });
    await org.admin.api.patch(`/admin/people/${ana.id}`, { active: false });
    await until(() => store.getState().session.status === 'signedOut');
    expect(store.getState().session.notice).toMatch(/deactivated/i);
  });

  test('another server never gets the token', async () => {
    const store = await startApp({ as: ana });
    const seen: (string | null)[] = [];
    network.intercept(async (sent, send) => {
      if (sent.url.startsWith(site.url)) return send();
      seen.push(sent.headers.get('authorization'));
      return Response.json({ ok: true });
    });
    store.dispatch(serverChosen('https://other.test'));
    await until(() => seen.length > 0);
    expect(store.getState().session).toMatchObject({
      status: 'signedOut',
      server: 'https://other.test',
    });
    expect(new Set(seen)).toEqual(new Set([null]));
    expect(serverUrl('/media/1')).toBe('https://other.test/media/1');
  });
});

test('only our own server is asked whether we are online', async () => {
  const store = await startApp();
  await goOffline(store);
  network.goOnline();
  await until(() => store.getState().connection.online);
  expect(new Set(network.requests)).toEqual(new Set(['GET /health']));
  const [settings] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(settings.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [' Ideas.Plant.test ', 'https://ideas.plant.test'],
  ['https://ideas.plant.test:443/app/ideas/1?x=1', 'https://ideas.plant.test'],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['https://ideas.plant.test@other.test', null],
  ['javascript:alert(1)', null],
  ['ftp://ideas.plant.test', null],
  ['', null],
])('the server address %j is %j', (typed, origin) => {
  expect(parseServerAddress(typed)).toBe(origin);
});
