import { chmodSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../../e2e/support/scratch.ts';
import { prepareDataFolder } from './dataFolder.ts';

/** A folder as release 1.0.0 left it, with `others` beside its own files. Gives each one's mode afterwards. */
async function modesAfterStart(others: string[]) {
  const folder = scratchFolder();
  const folders = ['.', 'database', 'database/base', 'scratch'];
  const files = ['lock', 'database/base/1', ...others];
  for (const name of folders) {
    mkdirSync(join(folder, name), { recursive: true });
    chmodSync(join(folder, name), 0o755);
  }
  for (const name of files) {
    writeFileSync(join(folder, name), '');
    chmodSync(join(folder, name), 0o666);
  }
  await prepareDataFolder(folder);
  return Object.fromEntries(
    [...folders, ...files].map((name) => [
      name,
      (statSync(join(folder, name)).mode & 0o777).toString(8),
    ]),
  );
}

const CLOSED = {
  database: '700',
  'database/base': '700',
  'database/base/1': '600',
  scratch: '700',
  lock: '600',
};

test('an existing data folder is closed to other users', async () => {
  expect(await modesAfterStart([])).toEqual({ ...CLOSED, '.': '700' });
});

test('in a folder shared with other programs, only our own files are closed', async () => {
  expect(await modesAfterStart(['theirs'])).toEqual({
    ...CLOSED,
    '.': '755',
    theirs: '666',
  });
});
