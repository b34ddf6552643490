import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/server.ts';
import { transact } from '../scope.ts';

const server = await startTestServer();

test('in the tests, a write that uses the outer handle fails on either database', async () => {
  const scope = (await server.newOrganization()).scope();
  await expect(
    transact(scope, () => sql`select`.execute(scope.db)),
  ).rejects.toThrow('second connection');
});
