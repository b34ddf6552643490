import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../server/src/app.ts';
import type { Services } from '../../server/src/platform/services.ts';
import { closeServices, openServices } from '../../server/src/services.ts';
import { testConfig } from '../../server/test/config.ts';
import { ROOT } from '../../scripts/lib/paths.js';
import { apiClient } from './api.ts';
import { test as base } from './index.ts';
import { folderMailbox } from './mailbox.ts';
import { OPERATOR_TOKEN } from './serverProcess.ts';

interface ClockedServer {
  url: string;
  /** For running a scheduled job now. */
  services: Services;
  skipAhead(ms: number): void;
}

/** For a test in which days pass: its site is the real server, in the test's own process and on a clock that it moves. */
export const test = base.extend<{ server: ClockedServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, use) {
    const dataDir = await mkdtemp(join(tmpdir(), 'frontline-e2e-'));
    let aheadMs = 0;
    const services = await openServices(
      testConfig(dataDir, {
        webDir: join(ROOT, 'app/dist'),
        operatorToken: OPERATOR_TOKEN,
      }),
      { now: () => new Date(Date.now() + aheadMs) },
    );
    const app = await buildApp(services);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    await use({ url, services, skipAhead: (ms) => void (aheadMs += ms) });
    app.server.closeAllConnections();
    await app.close();
    await closeServices(services);
    await rm(dataDir, { recursive: true });
  },

  site: ({ server: { url, services } }, use) =>
    use({
      url,
      mail: folderMailbox(services.config.dataDir),
      operator: apiClient(url, OPERATOR_TOKEN),
    }),
});
