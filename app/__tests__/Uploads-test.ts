import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { signIn, type Account } from '../../e2e/support/organization.ts';
import { client } from '../src/api/client';
import { queueUpload } from '../src/effects/uploads/queueUpload';
import { outboxActions } from '../src/reducers/outbox.reducer';
import { signOutAsked } from '../src/reducers/session.reducer';
import { uploadActions } from '../src/reducers/uploads.reducer';
import {
  selectUploads,
  selectUploadStatus,
} from '../src/reducers/uploads.selectors';
import type { AppStore } from '../src/store';
import storedQueue from './fixtures/storedUploads-1.json';
import { goOffline, killApp, signInAs, startApp, until } from './support/app';
import { lostConnection, network } from './support/network';
import {
  cachedFile,
  cachedPhoto,
  clearCache,
  keptFiles,
  wipePhone,
} from './support/phoneFiles';
import { newOrganization, site } from './support/server';

let org: Awaited<ReturnType<typeof newOrganization>>;
let ana: Account;
let ideaId: string;
let store: AppStore;

beforeEach(async () => {
  org = await newOrganization();
  ana = await org.add('Ana Lima');
  ideaId = (await ideaAt('relate', { author: ana })).id;
  store = await startApp({ as: ana });
});
afterEach(wipePhone);

const isUpload = ({ method, url }: Request) =>
  method === 'POST' && url.endsWith('/media');
const uploadCount = () =>
  network.requests.filter((line) => /^POST .*media$/.test(line)).length;
const onServer = async (id = ideaId) =>
  (await ana.api.get(`/ideas/${id}`)).media;
const statuses = () =>
  selectUploads(store.getState()).map((upload) =>
    selectUploadStatus(store.getState(), upload),
  );
const allSent = () =>
  until(() => statuses().length === 0 && keptFiles().length === 0);
const firstId = () => selectUploads(store.getState())[0]!.id;

async function queue(file: object = {}, target: object = {}) {
  await store.dispatch(
    queueUpload(
      { ideaId, step: 'relate', isDraft: false, ...target },
      {
        kind: 'photo',
        uri: await cachedPhoto(),
        mimeType: 'image/jpeg',
        durationSeconds: null,
        caption: '',
        ...file,
      },
    ),
  );
}

test('a queued photo uploads after the app was killed and its cache cleared', async () => {
  await goOffline(store);
  await queue({ caption: 'The leak' });
  expect(statuses()).toEqual([{ is: 'offline' }]);
  await killApp();
  clearCache();

  network.goOnline();
  store = await startApp();
  await allSent();
  expect(await onServer()).toMatchObject([{ caption: 'The leak', width: 400 }]);
});

test('reads the queue as this release stores it', async () => {
  await killApp();
  const text = JSON.stringify(storedQueue)
    .replaceAll('SERVER', site.url)
    .replaceAll('USER', ana.id)
    .replaceAll('IDEA', ideaId);
  const folder = new Directory(Paths.document, 'uploads');
  folder.create();
  for (const [key, record] of Object.entries<any>(JSON.parse(text))) {
    await AsyncStorage.setItem(key, JSON.stringify(record));
    await new File(await cachedPhoto()).copy(new File(folder, record.value.id));
  }

  store = await startApp();
  await until(() => keptFiles().length === 1);
  expect(await onServer()).toMatchObject([{ caption: 'The leak' }]);
  expect(statuses()).toEqual([
    { is: 'failed', reason: expect.stringContaining('damaged') },
  ]);
});

test('tries again by itself after a lost reply, and makes no second copy', async () => {
  network.intercept(async (request, send) => {
    const reply = await send();
    if (isUpload(request) && uploadCount() === 1) throw lostConnection();
    return reply;
  });
  await queue();
  await allSent();
  expect(uploadCount()).toBe(2);
  expect(await onServer()).toHaveLength(1);
});

test('waits for its draft to reach the server', async () => {
  const id = randomUUID();
  await queue({}, { ideaId: id, isDraft: true });
  expect(statuses()).toEqual([{ is: 'draft' }]);
  const changes = { title: 'Oil under press 2', relateText: 'A puddle.' };
  store.dispatch(outboxActions.draftEdited({ id, changes, now: Date.now() }));
  await allSent();
  expect(await onServer(id)).toHaveLength(1);
});

test('neither a comment nor a photo waits for a video', async () => {
  network.intercept((request, send) =>
    isUpload(request) && uploadCount() === 1 ? new Promise(() => {}) : send(),
  );
  await queue({ kind: 'video' });
  await until(() => uploadCount() === 1);
  await queue();
  const comment = { id: randomUUID(), ideaId, text: 'Look', mentionIds: [] };
  store.dispatch(outboxActions.commentQueued({ ...comment, now: Date.now() }));

  await until(async () => (await onServer()).length === 1);
  await until(
    async () =>
      (await ana.api.get(`/ideas/${ideaId}/comments`)).items.length === 1,
  );
  await until(() => statuses().length === 1);
  expect(statuses()).toMatchObject([{ is: 'sending' }]);
});

test('a file that cannot work keeps its reason, and holds up no other', async () => {
  await queue({ uri: cachedFile('Not a picture') });
  await queue();
  await until(() => keptFiles().length === 1);
  store = await startApp();
  expect(statuses()).toEqual([
    { is: 'unusable', reason: expect.stringContaining('not a photo') },
  ]);
  expect(uploadCount()).toBe(2);
});

test('a file that was refused for want of a place is sent again only by Retry', async () => {
  for (let count = 0; count < 6; count++) await queue();
  await until(() => statuses()[0]?.is === 'failed');
  const [first] = await onServer();
  await ana.api.delete(`/ideas/${ideaId}/media/${first.id}`);
  expect(uploadCount()).toBe(6);

  store.dispatch(uploadActions.uploadRetried(firstId()));
  await allSent();
  expect(await onServer()).toHaveLength(5);
});

test('one person’s file is neither shown nor sent as another’s, and waits for its owner', async () => {
  const ben = await org.add('Ben Cole');
  await goOffline(store);
  await queue();
  store.dispatch(signOutAsked());
  await killApp();
  network.goOnline();

  store = await startApp({ as: ben });
  expect(statuses()).toEqual([]);
  store.dispatch(signOutAsked());
  expect(uploadCount()).toBe(0);
  expect(keptFiles()).toHaveLength(1);

  ana = await signIn(site, ana.email);
  await signInAs(store, ana);
  await allSent();
  expect(await onServer()).toMatchObject([{ uploadedBy: ana.id }]);
});

test('an upload may take any time while it moves, and fails after 15 s of standing still', async () => {
  await goOffline(store);
  await queue();
  let report: ((loaded: number) => void) | undefined;
  const slowLink = client.interceptors.request.use((config) => {
    const { onUploadProgress, signal } = config;
    if (!onUploadProgress) return config;
    report = (loaded) =>
      onUploadProgress({ loaded, progress: loaded / 10 } as never);
    const adapter = () =>
      new Promise<never>((_, reject) =>
        signal?.addEventListener?.('abort', reject),
      );
    return { ...config, adapter };
  });
  network.goOnline();
  await until(() => report !== undefined);
  client.interceptors.request.eject(slowLink);

  jest.useFakeTimers();
  try {
    for (const loaded of [1, 2, 3, 4]) {
      report!(loaded);
      await jest.advanceTimersByTimeAsync(14_000);
    }
    expect(statuses()).toEqual([{ is: 'sending', share: 0.4 }]);
    // Anything that the real server says can start the next try at once, so the failure may not last.
    const seen: object[] = [];
    store.subscribe(() => seen.push(...statuses()));
    await jest.advanceTimersByTimeAsync(1000);
    expect(seen).toContainEqual({
      is: 'failed',
      reason: 'Nothing got through for 15 seconds.',
    });
  } finally {
    jest.useRealTimers();
  }
});
