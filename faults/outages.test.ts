import { expect, test } from 'vitest';
import { apiClient, mediaForm } from '../e2e/support/api.ts';
import { ideaAt } from '../e2e/support/ideas.ts';
import { createOrganization } from '../e2e/support/organization.ts';
import { samplePhoto } from '../e2e/support/samplePhoto.ts';
import { scratchServer } from '../e2e/support/scratch.ts';
import {
  scratchMailServer,
  scratchPostgres,
  scratchStore,
} from './support/services.ts';
import { startWorkload } from './support/workload.ts';

const PATIENTLY = { timeout: 120_000, interval: 250 };

test('the server rides out crashes of PostgreSQL', async () => {
  const postgres = await scratchPostgres();
  const server = await scratchServer({ env: postgres.env });
  const workload = await startWorkload(server);

  for (let round = 0; round < 3; round++) {
    await workload.progress(60 + round * 7);
    await postgres.crash();
    expect((await apiClient(server.url).send('GET', '/health')).status).toBe(
      503,
    );
    await workload.failures(60);
    await postgres.start();
  }

  await workload.finish('3 crashes of PostgreSQL');
  expect(
    [...workload.errors].filter((error) => !error.startsWith('503')),
  ).toEqual([]);
  expect(server.isRunning()).toBe(true);
  await workload.org.add('Eli Afterwards');
});

test('while the store is down only uploads fail, and they recover', async () => {
  const store = await scratchStore();
  const server = await scratchServer({ env: store.env });
  const author = (await createOrganization(server)).admin;
  const { id } = await ideaAt('relate', { author });
  const workload = await startWorkload(server);
  await workload.progress(60);

  await store.stop();
  const upload = mediaForm(await samplePhoto(), { step: 'relate' });
  expect(
    await author.api.send('POST', `/ideas/${id}/media`, upload),
  ).toMatchObject({ status: 503 });
  await author.api.post(`/ideas/${id}/comments`, {
    text: 'The rest still works.',
  });
  expect((await author.api.get(`/ideas/${id}`)).media).toEqual([]);
  await store.start();

  await workload.progress(60);
  await workload.finish('The store killed');
  expect(
    [...workload.errors].filter((error) => !error.startsWith('503')),
  ).toEqual([]);
});

test('while the mail server is down sign-in says so, and other mail waits', async () => {
  const smtp = await scratchMailServer();
  const server = await scratchServer({ env: smtp.env });
  const org = await createOrganization({ ...server, mail: smtp.mail });
  const invited = `invited@${org.domain}`;

  await smtp.stop();
  const asked = await apiClient(server.url).send('POST', '/auth/code', {
    email: `ana@${org.domain}`,
  });
  expect(asked).toMatchObject({
    status: 503,
    body: { message: expect.stringMatching(/mail/i) },
  });
  await org.admin.api.post('/admin/people', { emails: [invited] });
  // The invitation has to meet the outage: a failed job is logged with its name.
  await expect.poll(server.output, PATIENTLY).toContain('"job":');
  await smtp.start();

  await org.add('Ana');
  await expect
    .poll(() => smtp.mail.mailsTo(invited), PATIENTLY)
    .toHaveLength(1);
});
