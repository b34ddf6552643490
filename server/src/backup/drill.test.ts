import { createWriteStream, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@frontline/core';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../../e2e/support/scratch.ts';
import { testConfig } from '../../test/config.ts';
import { ideaAt } from '../../test/ideas.ts';
import { samplePhoto } from '../../test/sampleMedia.ts';
import { emptyDatabase, startTestServer } from '../../test/server.ts';
import { mediaClient } from '../../test/uploads.ts';
import { withDatabase } from '../cli/siteData.ts';
import { checkStore } from '../features/media/checkStore.ts';
import { discardFiles } from '../features/media/files.ts';
import { sweepOrphans } from '../features/media/sweep.ts';
import { OWNER_KEY } from '../platform/storage/storage.ts';
import { closeServices, openServices } from '../services.ts';
import { checkBackup } from './checkBackup.ts';
import { restoreBackup } from './restoreBackup.ts';
import { writeBackup } from './writeBackup.ts';

// A database made from the tests' template would count as a copy.
const server = await startTestServer({ databaseUrl: await emptyDatabase() });
const live = server.services;
const { upload, storedFiles } = mediaClient(server);
const media = join(live.config.dataDir, 'media');
const ignore = () => {};

async function backUp() {
  const file = join(scratchFolder(), 'backup.tar');
  let count;
  await writeBackup(
    live.database.system,
    live.storage,
    createWriteStream(file),
    (counted) => (count = counted),
  );
  return { file, count };
}

/** Restores beside the live site, on its store, with a clock by which every file is old. */
async function startDrill(file: string) {
  const databaseUrl = await emptyDatabase();
  const config = testConfig(scratchFolder(), { databaseUrl });
  symlinkSync(media, join(config.dataDir, 'media'));
  const backup = await checkBackup(file, ignore);
  await withDatabase(config, (db) => restoreBackup(backup, db, config, ignore));
  const drill = await openServices(config, {
    now: () => new Date(Date.now() + 2 * DAY_MS),
  });
  onTestFinished(() => closeServices(drill));
  return drill;
}

const problemsOf = ({ database, storage, config }) =>
  checkStore(database.system, storage, config);

test('a drill deletes nothing from the store until it takes it over', async () => {
  const org = await server.newOrganization();
  const ana = await org.addPerson('Ana');
  const { id } = await ideaAt('draft', ana);
  await upload(ana, id, await samplePhoto());
  const older = await storedFiles(org.id);
  const { file, count } = await backUp();
  expect(count).toEqual({ named: 2, missing: 0 });
  await upload(ana, id, await samplePhoto());

  // As release 1.0.0 left it: the drill is the first to see the store.
  rmSync(join(media, OWNER_KEY), { force: true });
  const drill = await startDrill(file);
  async function expectHarmless(problem: RegExp) {
    await sweepOrphans(drill);
    await discardFiles(drill, older);
    expect(await storedFiles(org.id)).toHaveLength(4);
    expect(await problemsOf(drill)).toEqual([expect.stringMatching(problem)]);
  }
  await expectHarmless(/may belong to another/);
  expect(await problemsOf(live)).toEqual([]);
  await expectHarmless(/belongs to another/);

  await drill.storage.takeOver();
  await discardFiles(live, older);
  await sweepOrphans(drill);
  expect((await storedFiles(org.id)).sort()).toEqual(older.sort());

  // The newer photo and its thumbnail went with the take-over.
  expect((await backUp()).count).toEqual({ named: 4, missing: 2 });
  expect((await problemsOf(live)).at(-1)).toMatch(/^2 of 4 files are missing/);
});
