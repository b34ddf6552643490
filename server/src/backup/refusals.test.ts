import {
  createWriteStream,
  existsSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { scratchFolder } from '../../../e2e/support/scratch.ts';
import { expectRefusal } from '../../test/backupCommands.ts';
import { FIXTURE } from '../../test/backupSample.ts';
import { MANIFEST, textEntry, writeArchive } from './archive.ts';
import { writeManifest } from './manifest.ts';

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
