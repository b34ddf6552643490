import { expect, test } from 'vitest';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

test("a change to one person empties that person's cached entries, and nobody else's", async () => {
  const org = await server.newOrganization();
  const { ana, bo } = await addCrew(org);
  await ideaAt('relate', ana, { collaborators: [bo] });
  const namesOnCard = async () =>
    (await ana.get('/ideas')).items[0].people.map(
      ({ displayName }) => displayName,
    );
  expect(await namesOnCard()).toEqual(['Ana', 'Bo']);

  // Behind the server's back, so that a reload of Ana's entry would show.
  await org
    .scope()
    .db.updateTable('users')
    .set({ displayName: 'Reloaded' })
    .where('id', '=', ana.id)
    .execute();
  await bo.patch('/me', { displayName: 'Bo Berg' });
  expect(await namesOnCard()).toEqual(['Ana', 'Bo Berg']);
});

test('namesakes show their addresses, and whoever has never signed in comes last on any page', async () => {
  const org = await server.newOrganization();
  const teamIds = [await org.addTeam('Stores')];
  const me = await org.addPerson('Me');
  await org.addPerson('Aaron', { signedIn: false });
  const namesakes = [
    await org.addPerson('Zoe Lee'),
    await org.addPerson('Zoé Lee', { teamIds }),
  ];
  for (let place = 10; place < 30; place++)
    await org.addPerson(`Other ${place}`, { teamIds });

  const first = await me.get('/people');
  const rest = await me.get(`/people?cursor=${first.nextCursor}`);
  const people = [...first.items, ...rest.items];
  expect(people).toHaveLength(24);
  expect(people.at(-1)).toMatchObject({
    displayName: 'Aaron',
    hasSignedIn: false,
    isTeammate: true,
  });
  expect(people.flatMap(({ email }) => email ?? [])).toEqual(
    namesakes.map(({ email }) => email),
  );
});

test('namesakes without an address show their numbers, and nobody else does', async () => {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  for (const [employeeNumber, displayName] of [
    'José García',
    'Jose Garcia',
    'Ana Ruiz',
  ].entries())
    await admin.post('/admin/accounts', {
      displayName,
      employeeNumber: `00${employeeNumber}`,
    });
  const { items } = await admin.get('/people');
  expect(
    items.flatMap(({ employeeNumber }) => employeeNumber ?? []).sort(),
  ).toEqual(['000', '001']);
});
