import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { writeServiceWorker } from '../scripts/lib/serviceWorker.js';
import { WEB_CLIENT } from '../scripts/lib/webClient.js';
import { serveClient } from '../server/src/web/client.ts';
import { expect, test } from './support/index.ts';

test.use({ serviceWorkers: 'allow' });

test('a new release takes over an untouched page, and asks on one in use', async ({
  page,
}, info) => {
  const folder = info.outputPath('client');
  await cp(WEB_CLIENT, folder, {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  const original = await readFile(join(folder, 'index.html'), 'utf8');
  async function release(number: number) {
    await writeFile(
      join(folder, 'index.html'),
      original.replace('<body', `<body data-release="${number}"`),
    );
    await rm(join(folder, 'sw.js'));
    await writeServiceWorker(folder);
  }
  const expectRelease = (number: number) =>
    expect(page.locator('body')).toHaveAttribute('data-release', `${number}`, {
      timeout: 60_000,
    });

  const server = Fastify({ forceCloseConnections: true });
  await serveClient(server.withTypeProvider(), folder);
  try {
    await release(1);
    await page.goto(await server.listen({ host: '127.0.0.1', port: 0 }));
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await release(2);
    await page.reload();
    await expectRelease(2);

    await page.getByLabel('Work e-mail').click();
    await release(3);
    await page.evaluate(
      async () => void (await navigator.serviceWorker.ready).update(),
    );
    await expect(page.getByText('A new version is ready')).toBeVisible();
    await expectRelease(2);
    await page.getByRole('button', { name: 'Reload' }).click();
    await expectRelease(3);
  } finally {
    await server.close();
  }
});
