import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { expectWorkingInstall } from '../e2e/support/installed.ts';
import { scratchFolder } from '../e2e/support/scratch.ts';
import { ROOT } from './lib/paths.js';
import { capture, runQuietly } from './lib/run.js';

test('npm pack gives a frontline command that works outside the checkout', async () => {
  const folder = scratchFolder();
  await runQuietly(['npm', 'pack', `--pack-destination=${folder}`]);
  await expectWorkingInstall(join(folder, readdirSync(folder)[0]));
});

test.each([['frontline.js'], ['launch.js', 'start']])(
  'on an old Node with no micromamba, %s says what to install',
  async (script, ...args) => {
    const poseAsOld = `Object.defineProperty(process.versions, 'node', { value: '20.0.0' })`;
    // A copy has no .tools folder, in which the launcher would find a newer Node.
    const copy = join(scratchFolder(), 'scripts');
    cpSync(join(ROOT, 'scripts'), copy, { recursive: true });
    const { ok, output } = await capture(
      [
        process.execPath,
        `--import=data:text/javascript,${poseAsOld}`,
        join(copy, script),
        ...args,
      ],
      { env: { PATH: '' } },
    );
    expect(output).toMatch(/^Frontline Ideas needs Node\.js 24 or later.*\n$/);
    expect(ok).toBe(false);
  },
);
