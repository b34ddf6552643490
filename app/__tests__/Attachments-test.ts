import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { ffmpeg, sampleVideo } from '../../server/test/sampleMedia.ts';
import { queueUpload } from '../src/effects/uploads/queueUpload';
import { outboxActions } from '../src/reducers/outbox.reducer';
import { uploadActions } from '../src/reducers/uploads.reducer';
import type { AppStore } from '../src/store';
import storedQueue from './fixtures/storedUploads-2.json';
import { goOffline, killApp, startApp, until } from './support/app';
import { network } from './support/network';
import {
  cachedFile,
  cachedPhoto,
  keptFiles,
  wipePhone,
} from './support/phoneFiles';
import { newOrganization, site } from './support/server';
import { allSent, comment } from './support/work';

let ana: Account;
let ideaId: string;
let store: AppStore;

beforeEach(async () => {
  ana = await (await newOrganization()).add('Ana Lima');
  ideaId = (await ideaAt('relate', { author: ana })).id;
  store = await startApp({ as: ana });
});
afterEach(wipePhone);

const comments = async () =>
  (await ana.api.get(`/ideas/${ideaId}/comments`)).items;

/** Adds a photo to the composer, restarts the app, and sends the comment, all offline. */
async function commentWithPhoto() {
  await goOffline(store);
  const form = 'composer';
  const photo = { kind: 'photo', mimeType: '', durationSeconds: null } as const;
  await store.dispatch(
    queueUpload(
      { ideaId, form },
      { ...photo, uri: await cachedPhoto(), caption: '' },
    ),
  );
  store = await startApp();
  const id = comment(store, ideaId, 'Look');
  store.dispatch(
    uploadActions.formSent({ form, parent: { type: 'comment', id } }),
  );
  return id;
}

test('a file waits for its comment', async () => {
  await commentWithPhoto();
  network.goOnline();
  await until(() => keptFiles().length === 0);
  expect(await comments()).toMatchObject([{ media: [{ kind: 'photo' }] }]);
});

test('a file goes with a comment that is withdrawn', async () => {
  const id = await commentWithPhoto();
  store.dispatch(
    outboxActions.commentWithdrawn({ id, ideaId, now: Date.now() }),
  );
  await until(() => keptFiles().length === 0);
  network.goOnline();
  await allSent(store);
  expect(network.requests.join()).not.toMatch(/POST \S+media/);
});

test('reads a stored voice note, a trimmed clip and an abandoned file', async () => {
  await killApp();
  const { id } = await ana.api.post(`/ideas/${ideaId}/comments`, {
    text: 'Hear',
  });
  const text = JSON.stringify(storedQueue)
    .replaceAll('SERVER', site.url)
    .replaceAll('USER', ana.id)
    .replaceAll('IDEA', ideaId)
    .replaceAll('COMMENT', id);
  const voice = await ffmpeg('-f lavfi -i sine -t 2', 'out.m4a');
  const clip = await sampleVideo({ seconds: 4 });
  const folder = new Directory(Paths.document, 'uploads');
  folder.create();
  for (const [key, record] of Object.entries<any>(JSON.parse(text))) {
    await AsyncStorage.setItem(key, JSON.stringify(record));
    const isVoice = record.value.kind === 'audio';
    await new File(cachedFile(isVoice ? voice : clip)).copy(
      new File(folder, record.value.id + (isVoice ? '.m4a' : '')),
    );
  }

  store = await startApp();
  await until(() => keptFiles().length === 0);
  expect(await comments()).toMatchObject([{ media: [{ kind: 'audio' }] }]);
  expect((await ana.api.get(`/ideas/${ideaId}`)).media).toMatchObject([
    { durationSeconds: expect.closeTo(2, 0) },
  ]);
});
