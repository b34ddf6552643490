import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { onPostgres, startTestServer } from '../../../test/server.ts';
import { openDatabase, type Db } from './index.ts';

const server = await startTestServer();
const { config, database } = server.services;

const deadlineOf = async (db: Db) =>
  (await sql`show statement_timeout`.execute(db)).rows[0].statement_timeout;

test.runIf(onPostgres)(
  'a server that has started gives queries a deadline, and a command does not',
  async () => {
    const { db } = (await server.newOrganization()).scope();
    const command = await openDatabase(config);
    onTestFinished(() => command.close());
    expect(
      await Promise.all([db, database.system, command.system].map(deadlineOf)),
    ).toEqual(['15s', '15s', '0']);
  },
);

test.runIf(onPostgres)('a missed deadline counts as an outage', async () => {
  const late = database.system.transaction().execute(async (db) => {
    await sql`set local statement_timeout = 1`.execute(db);
    await sql`select pg_sleep(60)`.execute(db);
  });
  await expect(late).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
