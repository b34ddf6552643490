import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { folderMailbox } from './mailbox.ts';
import { startFrontline, type Launch } from './serverProcess.ts';

/** A folder that lasts for one Vitest test. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'frontline-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A `frontline serve` process that lasts for one Vitest test. */
export async function scratchServer({
  dataDir = scratchFolder(),
  port = '0',
  ...launch
}: Launch & { dataDir?: string; port?: string } = {}) {
  const server = await startFrontline(
    ['serve', '--data', dataDir, '--port', port],
    launch,
  );
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return { ...server, dataDir, mail: folderMailbox(dataDir) };
}
