import { randomUUID } from 'node:crypto';
import { mkdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import { ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { clearScratch } from './scratch.ts';
import { sweepOrphans } from './sweep.ts';

const server = await startTestServer();
const { upload, sendForm, storedFiles, filesInProgress } = mediaClient(server);
const { services } = server;

test('the sweep deletes only our own day-old files that nothing refers to', async () => {
  const org = await server.newOrganization();
  const ana = await org.addPerson('Ana');
  const file = await samplePhoto();
  await upload(ana, (await ideaAt('draft', ana)).id, file);
  await sendForm(ana, 'PUT', '/me/avatar', { file });
  const notOurs = [`${randomUUID()}/photo.jpg`, 'notes.txt'];
  const kept = [...(await storedFiles(org.id)), ...notOurs];
  for (const key of [`${org.id}/orphan.jpg`, ...notOurs])
    await services.storage.put(key, Readable.from([file]));

  await sweepOrphans(services);
  expect(await storedFiles('')).toHaveLength(6);
  server.clock.advance(DAY_MS + 1000);
  await sweepOrphans(services);
  expect((await storedFiles('')).sort()).toEqual(kept.sort());
});

test("a killed server's uploads are cleared, and a running one's are not", async () => {
  const folder = (name: string) =>
    join(services.config.dataDir, 'scratch', name);
  for (const name of ['old', 'new'])
    await mkdir(folder(name), { recursive: true });
  await utimes(folder('old'), 0, 0);
  await clearScratch(services.config, DAY_MS);
  expect(await filesInProgress()).toEqual(['new']);
});
