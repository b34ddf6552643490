import { join } from 'node:path';
import pg from 'pg';
import { expect, test } from 'vitest';
import { apiClient } from '../e2e/support/api.ts';
import { scratchFolder, scratchServer } from '../e2e/support/scratch.ts';
import { runFrontline } from '../e2e/support/serverProcess.ts';
import { scratchPostgres, scratchStore } from './support/services.ts';
import { everyItem, startWorkload } from './support/workload.ts';

/** A database and a user with no special rights, as docs/operations.md sets them up. */
async function ordinaryDatabase(adminUrl: string) {
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query('create role frontline login');
  await admin.query('create role frontline_tenant nologin');
  await admin.query('grant frontline_tenant to frontline');
  await admin.query('create database moved owner frontline');
  await admin.end();
  return Object.assign(new URL(adminUrl), {
    username: 'frontline',
    pathname: 'moved',
  }).href;
}

test('a backup taken under load moves to PostgreSQL and an S3 store, and back', async () => {
  const [postgres, store] = await Promise.all([
    scratchPostgres(),
    scratchStore(),
  ]);
  let place = { dataDir: scratchFolder(), env: {} };
  let server = await scratchServer(place);

  for (const env of [
    { DATABASE_URL: await ordinaryDatabase(postgres.url), ...store.env },
    {},
  ]) {
    const file = join(scratchFolder(), 'backup.tar');
    const workload = await startWorkload(server);
    await workload.progress(150);
    expect(
      await runFrontline(['backup', file, '--data', place.dataDir], place),
    ).toMatchObject({ code: 0 });
    await workload.finish('A backup under load');
    await server.stop();

    place = { dataDir: scratchFolder(), env };
    expect(
      await runFrontline(['restore', file, '--data', place.dataDir], place),
    ).toEqual({
      code: 0,
      // The new store is the moved site's own, and has every file.
      output: expect.stringMatching(/Restored .*\n$/),
    });
    server = await scratchServer(place);

    // The archive is of one moment: the points, the ledger and the files agree with the ideas.
    const author = {
      ...workload.author,
      api: apiClient(server.url, workload.author.token),
    };
    const ideas = await everyItem(author, '/ideas');
    let earned = 0;
    for (const { id } of ideas) {
      const { step, media } = await author.api.get(`/ideas/${id}`);
      earned +=
        { experiment: 5, verify: 10, expand: 15, review: 20, done: 40 }[
          step as string
        ] ?? 0;
      for (const { url } of media) await author.api.get(url);
    }
    const spent = 10 * (await everyItem(author, '/redemptions')).length;
    const ledger = await everyItem(author, '/points');
    expect(spent).toBeGreaterThan(0);
    expect((await author.api.get('/points')).balance).toBe(earned - spent);
    expect(ledger.reduce((sum, { amount }) => sum + amount, 0)).toBe(
      earned - spent,
    );
  }
});
