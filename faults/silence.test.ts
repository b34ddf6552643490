import { expect, test } from 'vitest';
import { apiClient } from '../e2e/support/api.ts';
import { ideaAt } from '../e2e/support/ideas.ts';
import { createOrganization } from '../e2e/support/organization.ts';
import { scratchServer } from '../e2e/support/scratch.ts';
import { scratchPostgres } from './support/services.ts';
import { stallingLink } from './support/stallingLink.ts';

test('a database connection that dies in silence fails its request and frees its locks', async () => {
  const link = await stallingLink((await scratchPostgres()).env.DATABASE_URL);
  const server = await scratchServer({ env: link.env });
  const author = (await createOrganization(server)).admin;
  const path = `/ideas/${(await ideaAt('relate', { author })).id}/comments`;
  const comment = { id: crypto.randomUUID(), text: 'Said once.' };
  const send = async () =>
    (await author.api.send('POST', path, comment)).status;

  // The worst moment: the transaction holds all its locks, and nobody knows if it committed.
  link.stallAt('commit\0');
  expect(await send()).toBe(503);

  // The same write waits for those locks.
  expect(await send()).toBe(201);
  expect((await author.api.get(path)).items).toMatchObject([comment]);
});

test('a deactivated person cannot order on an instance that has not heard of it', async () => {
  const { env } = await scratchPostgres();
  const link = await stallingLink(env.DATABASE_URL);
  const [first, deaf] = await Promise.all([
    scratchServer({ env }),
    scratchServer({ env: link.env }),
  ]);
  const org = await createOrganization(first);
  const ben = await org.add('Ben');
  await ideaAt('experiment', { author: ben });
  const reward = await org.admin.api.post('/admin/rewards', {
    name: 'Coffee',
    description: 'One cup',
    kind: 'benefit',
    cost: 1,
    stock: 5,
  });
  const order = () =>
    apiClient(deaf.url, ben.token).send('POST', '/redemptions', {
      rewardId: reward.id,
    });
  // The instance now remembers Ben's session.
  expect((await order()).status).toBe(201);

  expect(link.stallListeners()).toBe(1);
  await org.admin.api.patch(`/admin/people/${ben.id}`, { active: false });

  expect((await order()).status).toBe(403);
  expect((await org.admin.api.get('/rewards')).items).toMatchObject([
    { stock: 4 },
  ]);
});
