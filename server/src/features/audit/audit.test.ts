import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { signIn } from '../../../../e2e/support/organization.ts';
import {
  scratchFolder,
  scratchServer,
} from '../../../../e2e/support/scratch.ts';
import { runFrontline } from '../../../../e2e/support/serverProcess.ts';
import { FIXTURE, RECORDING } from '../../../test/backupSample.ts';

test('sentences that the first release stored are listed beside coded entries', async () => {
  const dataDir = scratchFolder();
  const restore = await runFrontline(['restore', FIXTURE, '--data', dataDir]);
  expect(restore.code, restore.output).toBe(0);
  const { email } = JSON.parse(readFileSync(RECORDING, 'utf8'));
  const { api } = await signIn(await scratchServer({ dataDir }), email);

  await api.post('/admin/teams', { name: 'Paint' });
  expect((await api.get('/admin/actions')).items.slice(0, 2)).toMatchObject([
    { summary: 'Created the team Paint' },
    { summary: 'Added the reward "Coffee" (10 points, 5 in stock)' },
  ]);
});
