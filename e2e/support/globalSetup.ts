import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/paths.js';
import { startFrontline } from './serverProcess.ts';

/** One real server for the whole run. Tests keep apart by each having an organization. */
export default async function globalSetup() {
  const dataDir = await mkdtemp(join(tmpdir(), 'frontline-e2e-'));
  const server = await startFrontline(['serve', '--data', dataDir], {
    env: { LOG_LEVEL: 'warn' },
  });
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_DATA_DIR = dataDir;

  return async () => {
    await server.stop();
    await rm(dataDir, { recursive: true });
    await mkdir(join(ROOT, 'test-results'), { recursive: true });
    await writeFile(join(ROOT, 'test-results', 'server.log'), server.output());
  };
}
