import {
  createWriteStream,
  existsSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { apiClient } from '../../../e2e/support/api.ts';
import { ideaAt } from '../../../e2e/support/ideas.ts';
import { signIn } from '../../../e2e/support/organization.ts';
import { scratchFolder, scratchServer } from '../../../e2e/support/scratch.ts';
import { runFrontline } from '../../../e2e/support/serverProcess.ts';
import {
  FIXTURE,
  RECORDING,
  expectSameAnswers,
  recordAnswers,
  useEveryFeature,
} from '../../test/backupSample.ts';
import { emptyDatabase } from '../../test/server.ts';
import { MANIFEST, textEntry, writeArchive } from './archive.ts';
import { writeManifest } from './manifest.ts';

/** An empty folder, with an empty PostgreSQL database when the suite runs on that. */
async function emptySite() {
  return {
    dataDir: scratchFolder(),
    env: { DATABASE_URL: (await emptyDatabase()) ?? '' },
  };
}

type Place = { dataDir: string; env?: Record<string, string> };

async function succeed(command: string, file: string, { dataDir, env }: Place) {
  const { code, output } = await runFrontline(
    [command, file, '--data', dataDir],
    { env },
  );
  expect(code, output).toBe(0);
}

async function expectRefusal(
  command: string,
  file: string,
  { dataDir, env }: Place,
  reason: RegExp,
) {
  const { code, output } = await runFrontline(
    [command, file, '--data', dataDir],
    { env },
  );
  expect(output.trimEnd().split('\n').at(-1)).toMatch(reason);
  expect(code).toBe(1);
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

describe('a restore changes nothing when the archive', () => {
  async function expectUntouched(content: Buffer | string, reason: RegExp) {
    const folder = scratchFolder();
    writeFileSync(join(folder, 'backup.tar'), content);
    const dataDir = join(folder, 'data');
    await expectRefusal(
      'restore',
      join(folder, 'backup.tar'),
      { dataDir },
      reason,
    );
    expect(existsSync(dataDir)).toBe(false);
  }

  test('is something else', () =>
    expectUntouched('Dear diary', /is not a Frontline Ideas backup/));

  test('is cut short', () =>
    expectUntouched(
      readFileSync(FIXTURE).subarray(0, -2048),
      /damaged or cut short/,
    ));

  test('has one changed byte', () => {
    const bytes = readFileSync(FIXTURE);
    bytes[bytes.indexOf('tables/users/') + 520] ^= 1;
    return expectUntouched(bytes, /damaged or cut short/);
  });

  test.each([{ format: 2 }, { migrations: ['999-future'] }])(
    'is newer: %o',
    async (change) => {
      const file = join(scratchFolder(), 'newer.tar');
      async function* entries() {
        yield textEntry(
          MANIFEST,
          JSON.stringify({ ...JSON.parse(writeManifest([])), ...change }),
        );
      }
      await writeArchive(entries(), createWriteStream(file));
      await expectUntouched(readFileSync(file), /newer release/);
    },
  );
});

test('a mistyped folder gives no backup', async () => {
  const folder = scratchFolder();
  await expectRefusal(
    'backup',
    join(folder, 'backup.tar'),
    { dataDir: join(folder, 'typo') },
    /There is no data in/,
  );
  expect(readdirSync(folder)).toEqual([]);
});
