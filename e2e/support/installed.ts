import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { runQuietly } from '../../scripts/lib/run.js';
import { apiClient, mediaForm } from './api.ts';
import { ideaAt } from './ideas.ts';
import { createOrganization } from './organization.ts';
import { samplePhoto } from './samplePhoto.ts';
import { scratchFolder, scratchServer } from './scratch.ts';
import { runFrontline } from './serverProcess.ts';

/** Installs a tarball or a git address outside the checkout, and uses the command that it gives. */
export async function expectWorkingInstall(source: string) {
  const prefix = scratchFolder();
  const cwd = scratchFolder();
  await runQuietly(
    [
      'npm',
      'install',
      '--global',
      `--prefix=${prefix}`,
      '--prefer-offline',
      '--no-audit',
      source,
    ],
    { cwd },
  );
  const launch = { command: [join(prefix, 'bin', 'frontline')], cwd };
  expect(
    existsSync(
      join(prefix, 'lib/node_modules', manifest.name, 'node_modules/expo'),
    ),
  ).toBe(false);
  expect((await runFrontline(['--version'], launch)).output.trim()).toBe(
    manifest.version,
  );
  expect((await runFrontline(['--help'], launch)).output).toMatch(
    /serve[^]*demo[^]*backup[^]*restore/,
  );

  const server = await scratchServer(launch);
  const visitor = apiClient(server.url);
  const [, script] = /<script src="([^"]+\/index-[^"]+)"/.exec(
    await visitor.get('/'),
  )!;
  expect(
    (await fetch(server.url + script)).headers.get('content-encoding'),
  ).toBeTruthy();
  expect(await visitor.get('/operator')).toContain('<form');

  const author = (await createOrganization(server)).admin;
  const { id } = await ideaAt('experiment', { author });
  await author.api.post(
    `/ideas/${id}/media`,
    mediaForm(await samplePhoto(), { step: 'relate' }),
  );
  expect((await author.api.get('/points')).balance).toBe(10);
  expect(
    await runFrontline(
      ['backup', 'ideas.tar', '--data', server.dataDir],
      launch,
    ),
  ).toMatchObject({ code: 0 });
}
