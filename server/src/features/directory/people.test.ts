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
