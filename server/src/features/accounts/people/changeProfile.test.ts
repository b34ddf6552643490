import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
const org = await server.newOrganization();

test('of simultaneous renames from one name, one is stored', async () => {
  const ana = await org.addPerson('Ana');
  const replies = await Promise.all(
    ['Anna', 'Anne', 'Annie', 'Anita'].map((displayName) =>
      ana.request('PATCH', '/me', {
        displayName,
        expected: { displayName: 'Ana' },
      }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 409, 409, 409,
  ]);
});

test('two phones that turn off different mails do not clash', async () => {
  const bo = await org.addPerson('Bo');
  const expected = { notificationSettings: {} };
  for (const kind of ['mentioned', 'added'])
    await bo.patch('/me', {
      notificationSettings: { [kind]: false },
      expected,
    });
  expect((await bo.get('/me')).notificationSettings).toEqual({
    mentioned: false,
    added: false,
  });
});
