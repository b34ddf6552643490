import { expect, test, vi } from 'vitest';
import { ideaAt } from '../../../test/ideas.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const { sendForm, storedFiles } = mediaClient(server);

const org = await server.newOrganization();
const admin = await org.addPerson('Admin', { role: 'admin' });
const writer = await org.addPerson('Writer');
const jose = await org.addPerson('José Ruiz');
const sam = await org.addPerson('Sam Lee');
for (const name of ['José', 'Sam Lee', 'Sam', '田中', 'محمد', 'Kim'])
  await org.addPerson(name);
const gone = await org.addPerson('Kim Park');
await admin.patch(`/admin/people/${gone.id}`, { active: false });
const url = `/ideas/${(await ideaAt('relate', admin)).id}/comments`;

const namesIn = ({ mentions }) =>
  mentions.map(({ displayName }) => displayName);

test.each([
  ['Ask @jose ruiz, please', ['José Ruiz']],
  ['@José can you look?', ['José']],
  ['確認して＠田中さん', ['田中']],
  ['شكرا @محمد', ['محمد']],
  ['@Sam Lee is two people', []],
  ['@Kim Park has left', []],
  ['@Josélito, kim@Kim and @ Kim', []],
])('%j mentions %j', async (text, names) => {
  expect(namesIn(await writer.post(url, { text }))).toEqual(names);
});

test('a pick settles which namesake is meant', async () => {
  const body = { text: '@Sam Lee', mentionIds: [sam.id] };
  expect((await writer.post(url, body)).mentions).toMatchObject([
    { id: sam.id },
  ]);
});

test('a name that an edit adds is told, once', async () => {
  await jose.post('/inbox/read');
  const { id } = await writer.post(url, { text: 'Who knows?' });
  await writer.patch(`/comments/${id}`, { text: '@José Ruiz knows' });
  await writer.patch(`/comments/${id}`, { text: '@José Ruiz may know' });
  expect((await jose.get('/inbox')).items[0]).toMatchObject({
    kind: 'mentioned',
    count: 1,
    read: false,
  });
});

test.each([
  ['deleting', (id) => writer.delete(`/comments/${id}`)],
  [
    'removing',
    (id) => admin.post(`/admin/comments/${id}/removal`, { reason: 'A face' }),
  ],
])(
  'a comment lists its files, and %s it takes them along',
  async (_, erase) => {
    const comment = await writer.post(url, { text: 'Shared a photo' });
    const { body } = await sendForm(
      writer,
      'POST',
      `/comments/${comment.id}/media`,
      {
        file: await samplePhoto(),
      },
    );
    const newest = async () => (await sam.get(`${url}?order=newest`)).items[0];
    expect((await newest()).media).toMatchObject([{ id: body.id }]);
    const replay = await writer.post(url, {
      id: comment.id,
      text: comment.text,
    });
    expect(replay.media).toHaveLength(1);

    await erase(comment.id);
    expect((await newest()).media).toEqual([]);
    await vi.waitFor(async () => expect(await storedFiles(org.id)).toEqual([]));
  },
);
