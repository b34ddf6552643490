import { globSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SECRET_KEY } from '../../app/src/helpers/device/secret.web.ts';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { createOrganization } from '../../e2e/support/organization.ts';
import { scratchFolder, scratchServer } from '../../e2e/support/scratch.ts';
import { ROOT } from '../lib/paths.js';
import { PHONE_BUNDLES } from '../lib/phoneBundles.js';
import { capture } from '../lib/run.js';
import { startPhone } from './phone.ts';

const PLATFORMS = ['ios', 'android'] as const;

/** It has no build for Linux on Arm. */
const HERMES_COMPILER = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
}[`${process.platform} ${process.arch}`];

const bundleOf = (platform: string) =>
  globSync(join(PHONE_BUNDLES, '_expo/static/js', platform, '*.js'))[0]!;

test('both release bundles start, and show the Feed of a real server', async () => {
  const server = await scratchServer();
  const { admin } = await createOrganization(server);
  const { title } = await ideaAt('relate', { author: admin });
  const session = { server: server.url, userId: admin.id, token: admin.token };

  for (const platform of PLATFORMS) {
    const { texts, faults } = startPhone(bundleOf(platform), {
      platform,
      server: server.url,
      storage: new Map([['frontline:server', server.url]]),
      keychain: new Map([[SECRET_KEY, JSON.stringify(session)]]),
    });
    const hasEnded = () => faults.length > 0 || texts().includes(title);
    await expect.poll(hasEnded, { timeout: 60_000 }).toBe(true);
    expect(faults, platform).toEqual([]);
    expect(texts(), platform).toEqual(expect.arrayContaining(['Feed', title]));
  }
});

test.skipIf(!HERMES_COMPILER).each(PLATFORMS)(
  'Hermes compiles the bundle for %s',
  async (platform) => {
    // Optimizing takes most of the time, and refuses nothing.
    const compiled = await capture([
      join(
        ROOT,
        'node_modules/hermes-compiler/hermesc',
        HERMES_COMPILER!,
        'hermesc',
      ),
      ...[
        '-O0',
        '-w',
        '-emit-binary',
        '-out',
        join(scratchFolder(), 'index.hbc'),
      ],
      bundleOf(platform),
    ]);
    expect(compiled).toEqual({ ok: true, output: '' });
  },
);
