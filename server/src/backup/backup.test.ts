import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { apiClient } from '../../../e2e/support/api.ts';
import { ideaAt } from '../../../e2e/support/ideas.ts';
import { signIn } from '../../../e2e/support/organization.ts';
import { scratchFolder, scratchServer } from '../../../e2e/support/scratch.ts';
import { expectRefusal, succeed } from '../../test/backupCommands.ts';
import {
  FIXTURE,
  RECORDING,
  expectSameAnswers,
  recordAnswers,
  useEveryFeature,
} from '../../test/backupSample.ts';
import { emptyDatabase } from '../../test/server.ts';

/** An empty folder, with an empty PostgreSQL database when the suite runs on that. */
async function emptySite() {
  return {
    dataDir: scratchFolder(),
    env: { DATABASE_URL: (await emptyDatabase()) ?? '' },
  };
}

test(
  'a backup of a running server restores whole, and the copy goes on working',
  { timeout: 300_000 },
  async () => {
    const source = await emptySite();
    const server = await scratchServer(source);
    const { admin, paths } = await useEveryFeature(server);
    const answers = await recordAnswers(server.url, admin.token, paths);
    const file = join(scratchFolder(), 'backup.tar');
    await succeed('backup', file, source);
    await expectRefusal('backup', file, source, /exists already/);
    await server.stop();

    const copy = { dataDir: scratchFolder() };
    await succeed('restore', file, copy);
    await expectRefusal('restore', file, copy, /already holds data/);
    const restored = await scratchServer(copy);
    await expectSameAnswers(restored.url, admin.token, answers);

    // Points move by a trigger, which the restore had turned off.
    const api = apiClient(restored.url, admin.token);
    const { balance } = await api.get('/points');
    await ideaAt('experiment', { author: { ...admin, api } });
    expect((await api.get('/points')).balance).toBe(balance + 10);
  },
);

test('the backup of the first release restores whole', async () => {
  const site = await emptySite();
  await succeed('restore', FIXTURE, site);
  const { answers, email } = JSON.parse(readFileSync(RECORDING, 'utf8'));
  const server = await scratchServer(site);
  await expectSameAnswers(
    server.url,
    (await signIn(server, email)).token,
    answers,
  );
});
