import { screen } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { padded, sampleVideo } from '../../server/test/sampleMedia.ts';
import { queueUpload } from '../src/effects/uploads/queueUpload';
import { outboxActions } from '../src/reducers/outbox.reducer';
import { selectUploads } from '../src/reducers/uploads.selectors';
import { FeedScreen } from '../src/screens/FeedScreen/FeedScreen';
import type { AppStore } from '../src/store';
import { goOffline, killApp, startApp, until } from './support/app';
import { lostConnection, network } from './support/network';
import { node } from './support/nodeGlobals';
import { cachedFile, keptFiles, wipePhone } from './support/phoneFiles';
import { renderScreen } from './support/render';
import { newOrganization, site } from './support/server';
import { allSent } from './support/work';

const MB = 1_000_000;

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

const onServer = async () => (await ana.api.get(`/ideas/${ideaId}`)).media;
const tusHeaders = () => ({
  'Tus-Resumable': '1.0.0',
  Authorization: `Bearer ${store.getState().session.token}`,
});
const chunkCount = () =>
  network.requests.filter((line) => line.startsWith('PATCH /uploads')).length;

async function queueVideo(bytes: number) {
  const uri = cachedFile(padded(await sampleVideo(), bytes));
  return store.dispatch(
    queueUpload(
      { ideaId, step: 'relate', isDraft: false },
      { kind: 'video', uri, mimeType: '', durationSeconds: 1, caption: 'Slow' },
    ),
  );
}

/** Lets the first chunk arrive, and no other. */
async function stallAfterFirstChunk() {
  network.intercept((_, send) =>
    chunkCount() > 1 ? new Promise(() => {}) : send(),
  );
  await until(() => chunkCount() > 1);
}

test('a link that is cut after every 2 MB costs at most a fifth more, even if each cut loses its whole chunk', async () => {
  let sent = 0;
  let sinceCut = 0;
  network.intercept(async (request, send) => {
    const { byteLength } = await request.clone().arrayBuffer();
    sent += byteLength;
    sinceCut += byteLength;
    if (sinceCut <= 2 * MB) return send();
    sinceCut = 0;
    throw lostConnection();
  });
  await queueVideo(30 * MB);
  await until(() => keptFiles().length === 0, 150_000);
  expect(await onServer()).toMatchObject([{ kind: 'video', caption: 'Slow' }]);
  expect(sent).toBeLessThanOrEqual(1.2 * 30 * MB);
}, 180_000);

test('goes on after a restart from where the server has it, and bears a lost last reply', async () => {
  const stalled = stallAfterFirstChunk();
  await queueVideo(1.2 * MB);
  await stalled;
  await killApp();

  const offsets: (string | null)[] = [];
  network.intercept(async (request, send) => {
    const reply = await send();
    if (request.method !== 'PATCH') return reply;
    offsets.push(request.headers.get('Upload-Offset'));
    throw lostConnection();
  });
  store = await startApp();
  await until(() => keptFiles().length === 0);
  expect(offsets).toEqual(['1048576']);
  expect(await onServer()).toHaveLength(1);
});

test('starts again by itself when the server has lost its parts, as after a restore', async () => {
  network.intercept(async (request, send) => {
    if (request.method === 'PATCH' && chunkCount() === 2)
      await node.fetch(request.url, {
        method: 'DELETE',
        headers: tusHeaders(),
      });
    return send();
  });
  await queueVideo(1.2 * MB);
  await until(() => keptFiles().length === 0);
  expect(await onServer()).toHaveLength(1);
});

test('a withdrawn upload leaves no part on the server', async () => {
  const stalled = stallAfterFirstChunk();
  const id = await queueVideo(3 * MB);
  await stalled;
  network.intercept(undefined);
  const ask = () =>
    fetch(`${site.url}/uploads/${id}`, {
      method: 'HEAD',
      headers: tusHeaders(),
    });
  expect((await ask()).ok).toBe(true);

  store.dispatch(outboxActions.mediaWithdrawn({ id, ideaId, now: Date.now() }));
  await allSent(store);
  expect((await ask()).ok).toBe(false);
  expect(keptFiles()).toEqual([]);
});

test('a file for an idea that was archived is refused before its bytes, and the Feed says so', async () => {
  await goOffline(store);
  await queueVideo(3 * MB);
  await org.admin.api.post(`/ideas/${ideaId}/archive`, { reason: 'Twice' });
  network.goOnline();
  await until(() => selectUploads(store.getState())[0]?.refusal !== null);
  expect(chunkCount()).toBe(0);

  await renderScreen(FeedScreen);
  await screen.findByText('Not attached to its idea');
  expect(screen.getByText(/archived/)).toBeOnTheScreen();
});
