import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { SECRET_KEY } from '../../app/src/helpers/device/secret.web.ts';
import { findChromium } from '../../scripts/lib/programs.js';
import { apiClient, type Api } from './api.ts';
import { folderMailbox } from './mailbox.ts';
import { createOrganization, type Account, type Site } from './organization.ts';
import { OPERATOR_TOKEN } from './serverProcess.ts';

export { expect };
export { mediaForm } from './api.ts';
export { ideaAt } from './ideas.ts';
export type { Account };

interface Fixtures {
  /** The server's address, its mail, and the operator's client. */
  site: Site & { operator: Api };
  /** An organization that only this test uses. */
  org: Awaited<ReturnType<typeof createOrganization>>;
  /** Opens the app, signed in, in a browser of that person's own. Give `permissions` to use or to deny the camera. */
  open(
    person: Account,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
  /** Makes the test fail on an uncaught error or a breach of the content security policy. */
  watchForFaults(context: BrowserContext): void;
}

interface WorkerFixtures {
  /** Starts when first asked for. The headless shell, which is quicker, has no camera and asks for no permission. */
  fullBrowser(): Promise<Browser>;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  fullBrowser: [
    async ({ playwright, launchOptions }, use) => {
      let launching: Promise<Browser> | undefined;
      await use(
        () =>
          (launching ??= playwright.chromium.launch({
            ...launchOptions,
            executablePath: findChromium(),
          })),
      );
      await (await launching)?.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ site }, use) => use(site.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async site({}, use) {
    const url = process.env.E2E_SERVER_URL!;
    const mail = folderMailbox(process.env.E2E_DATA_DIR!);
    await use({ url, mail, operator: apiClient(url, OPERATOR_TOKEN) });
  },

  org: async ({ site }, use) => use(await createOrganization(site)),

  // eslint-disable-next-line no-empty-pattern -- as above
  async watchForFaults({}, use) {
    const faults: string[] = [];
    await use((context) => {
      context.on('weberror', (fault) =>
        faults.push(String(fault.error().stack ?? fault.error())),
      );
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy'))
          faults.push(message.text());
      });
    });
    expect(faults, 'faults in the page').toEqual([]);
  },

  async context({ context, watchForFaults }, use) {
    watchForFaults(context);
    await use(context);
  },

  async open({ browser, fullBrowser, site, watchForFaults }, use) {
    const contexts: BrowserContext[] = [];
    await use(async ({ id, token }, path = '/app/', options) => {
      const value = JSON.stringify({ server: site.url, userId: id, token });
      const chosen = options?.permissions ? await fullBrowser() : browser;
      const context = await chosen.newContext({
        ...options,
        storageState: {
          cookies: [],
          origins: [
            { origin: site.url, localStorage: [{ name: SECRET_KEY, value }] },
          ],
        },
      });
      contexts.push(context);
      watchForFaults(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
