import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../../test/server.ts';
import type { Job } from './jobs.ts';
import { transact } from './scope.ts';

const server = await startTestServer();
const { jobs } = server.services;

test('a job enqueued in a write runs only if the write commits', async () => {
  const org = await server.newOrganization();
  const job: Job<{ word: string }> = { name: 'say' };
  const said: string[] = [];
  await jobs.work(job, async ({ word }) => void said.push(word));

  const failing = transact(org.scope(), async (tx) => {
    await jobs.enqueue(tx.db, job, { word: 'lost' });
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  await transact(org.scope(), (tx) =>
    jobs.enqueue(tx.db, job, { word: 'kept' }),
  );
  jobs.wake(job);

  await expect.poll(() => said, { timeout: 30_000 }).toEqual(['kept']);
});

test('changed options reach a queue that exists', async () => {
  const { system } = server.services.database;
  const withLimit = (retryLimit: number) => ({
    name: 'tuned',
    options: { retryLimit },
  });
  await jobs.work(withLimit(80), async () => undefined);
  await jobs.work(withLimit(3), async () => undefined);
  await jobs.enqueueMany(system, withLimit(3), [{ data: {} }, { data: {} }]);

  const { rows } =
    await sql`select retry_limit from pgboss.job where name = 'tuned'`.execute(
      system,
    );
  expect(rows).toEqual([{ retry_limit: 3 }, { retry_limit: 3 }]);
});
