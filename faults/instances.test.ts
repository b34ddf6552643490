import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../e2e/support/api.ts';
import { ideaAt } from '../e2e/support/ideas.ts';
import { createOrganization } from '../e2e/support/organization.ts';
import { scratchServer } from '../e2e/support/scratch.ts';
import { startProxy } from './support/proxy.ts';
import {
  scratchMailServer,
  scratchPostgres,
  scratchStore,
} from './support/services.ts';
import { startWorkload } from './support/workload.ts';

const PATIENTLY = { timeout: 60_000 };

/** Two instances that start at the same moment, on an empty database. */
async function startTwo(env: Record<string, string>) {
  const smtp = await scratchMailServer();
  const launch = { env: { ...env, ...smtp.env } };
  const [first, second] = await Promise.all([
    scratchServer(launch),
    scratchServer(launch),
  ]);
  return {
    first,
    second,
    url: await startProxy([first, second]),
    mail: smtp.mail,
  };
}

test('two instances that start together migrate once and both serve', async () => {
  const postgres = await scratchPostgres();
  for (let round = 0; round < 3; round++) {
    const DATABASE_URL = await postgres.createDatabase(`round_${round}`);
    const site = await startTwo({ DATABASE_URL });
    await createOrganization(site);
    expect(await Promise.all([site.first.stop(), site.second.stop()])).toEqual([
      0, 0,
    ]);
  }
});

test('live events, jobs and sign-in limits span the instances', async () => {
  const site = await startTwo((await scratchPostgres()).env);
  const org = await createOrganization(site);
  const [ana, ben] = [await org.add('Ana'), await org.add('Ben')];
  const idea = await ideaAt('relate', { author: ana });

  const listening = new AbortController();
  onTestFinished(() => listening.abort());
  const stream = await fetch(`${site.first.url}/events`, {
    headers: {
      authorization: `Bearer ${ana.token}`,
      accept: 'text/event-stream',
    },
    signal: listening.signal,
  });
  let heard = '';
  stream
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => void (heard += text) }))
    .catch(() => {});
  await expect.poll(() => heard, PATIENTLY).toContain('resync');
  await apiClient(site.second.url, ben.token).post(
    `/ideas/${idea.id}/comments`,
    { text: 'Good one.' },
  );
  await expect.poll(() => heard, PATIENTLY).toContain(idea.id);

  const emails = Array.from(
    { length: 20 },
    (_, index) => `new${index}@${org.domain}`,
  );
  await org.admin.api.post('/admin/people', { emails });
  const mailCounts = () =>
    emails.map((email) => site.mail.mailsTo(email).length);
  await expect.poll(mailCounts, PATIENTLY).toEqual(emails.map(() => 1));

  const stranger = apiClient(site.url);
  const email = `caro@${org.domain}`;
  await stranger.post('/auth/code', { email });
  const code = await site.mail.nextCode(email);
  const wrong = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < 5; attempt++) {
    await stranger.send('POST', '/auth/code/verify', { email, code: wrong });
  }
  expect(
    (await stranger.send('POST', '/auth/code/verify', { email, code })).body
      .token,
  ).toBeUndefined();

  // Both instances know Ben's session by now.
  const statuses = () =>
    Promise.all(
      [site.first, site.second].map(
        async ({ url }) =>
          (await apiClient(url, ben.token).send('GET', '/me')).status,
      ),
    );
  expect(await statuses()).toEqual([200, 200]);
  await org.admin.api.patch(`/admin/people/${ben.id}`, { active: false });
  // The cache keeps a session for ten minutes, so only the event can do this in time.
  await expect.poll(statuses, PATIENTLY).toEqual([403, 403]);
});

test('one of two instances can be killed at any time', async () => {
  const [postgres, store] = await Promise.all([
    scratchPostgres(),
    scratchStore(),
  ]);
  const site = await startTwo({ ...postgres.env, ...store.env });
  const workload = await startWorkload(site);
  await workload.progress(200);
  const { items } = await apiClient(site.first.url, workload.author.token).get(
    '/ideas',
  );
  const { media } = await apiClient(site.first.url, workload.author.token).get(
    `/ideas/${items.at(-1).id}`,
  );

  await site.first.stop('SIGKILL');

  const signedByTheDead = await fetch(new URL(media[0].url, site.url));
  expect(signedByTheDead.status).toBe(200);
  await workload.progress(200);
  await workload.finish('One of two instances killed');
});
