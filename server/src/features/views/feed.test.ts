import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import {
  addCrew,
  advance,
  edit,
  FIELDS_FOR,
  ideaAt,
  idsIn,
  vote,
} from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { remindOfStalledIdeas } from '../cycle/reminders.ts';

const server = await startTestServer();

test('All is my teams and the ideas that I am on, newest activity first, in pages; Mine is my ideas in any team', async () => {
  const org = await server.newOrganization();
  const teams = [
    await org.addTeam('A'),
    await org.addTeam('B'),
    await org.addTeam('C'),
  ];
  const ana = await org.addPerson('Ana', { teamIds: teams.slice(0, 2) });
  const bo = await org.addPerson('Bo');
  const inMyTeams = [];
  for (let turn = 0; turn < 23; turn++) {
    server.clock.advance(1000);
    inMyTeams.unshift(
      (await ideaAt('relate', bo, { fields: { teamId: teams[turn % 2] } })).id,
    );
  }
  const elsewhere = await ideaAt('relate', bo, {
    collaborators: [ana],
    fields: { teamId: teams[2] },
  });
  await ideaAt('relate', bo, { fields: { teamId: teams[2] } });
  const oldest = inMyTeams.pop();
  await bo.post(`/ideas/${oldest}/comments`, { text: 'Still a problem' });

  const first = await ana.get('/ideas');
  const second = await ana.get(`/ideas?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([
    oldest,
    elsewhere.id,
    ...inMyTeams,
  ]);
  expect([first.items.length, second.nextCursor]).toEqual([20, null]);
  expect(await idsIn(ana, '/ideas?filter=mine')).toEqual([elsewhere.id]);
  expect((await ana.request('GET', '/ideas?cursor=nonsense')).status).toBe(400);
});

test('an idea of mine is listed once, whichever team it moves to', async () => {
  const org = await server.newOrganization();
  const ana = await org.addPerson('Ana');
  const { id } = await ideaAt('relate', ana);
  for (const teamId of [await org.addTeam('Other'), org.generalTeamId]) {
    expect((await edit(ana, id, { teamId })).status).toBe(200);
    expect(await idsIn(ana, '/ideas')).toEqual([id]);
  }
});

test("a done idea's card has its win, and says when the result was worse", async () => {
  const { ana, bo, cy } = await addCrew(await server.newOrganization());
  const { id } = await ideaAt('verify', ana);
  await edit(ana, id, {
    measurement: { what: 'Scrap', before: 2, after: 5, unit: 'kg' },
  });
  expect((await bo.get(`/ideas/${id}/card`)).win).toBeNull();
  for (const peer of [bo, cy]) await vote(peer, id);
  for (const fields of [{}, {}, FIELDS_FOR.review])
    await advance(ana, id, fields);
  expect((await bo.get(`/ideas/${id}/card`)).win).toMatchObject({
    what: 'Scrap',
    percentChange: 150,
    isWorse: true,
  });
});

test("a card is new until I look, and again after someone else's change", async () => {
  const { ana, bo } = await addCrew(await server.newOrganization());
  const { id } = await ideaAt('relate', ana);
  const isNewTo = async (person) =>
    (await person.get(`/ideas/${id}/card`)).unread;
  expect([await isNewTo(ana), await isNewTo(bo)]).toEqual([false, true]);
  await bo.post(`/ideas/${id}/seen`);
  expect(await isNewTo(bo)).toBe(false);
  await edit(ana, id, { helpWanted: true });
  expect((await bo.get('/ideas')).items).toMatchObject([
    { unread: true, helpWanted: true },
  ]);
});

test('an idea that stands still is marked, and whoever can move it is reminded once', async () => {
  const { ana, bo } = await addCrew(await server.newOrganization());
  const [own, waiting] = [
    await ideaAt('experiment', ana),
    await ideaAt('verify', ana),
  ];
  async function remindersAfter(days) {
    for (const person of [ana, bo])
      for (const { id } of [own, waiting])
        await person.post(`/ideas/${id}/seen`);
    server.clock.advance(days * DAY_MS);
    await remindOfStalledIdeas(server.services);
    return [
      (await ana.get('/inbox')).unreadCount,
      (await bo.get('/inbox')).unreadCount,
    ];
  }

  expect(await remindersAfter(6)).toEqual([0, 0]);
  expect((await ana.get(`/ideas/${own.id}`)).stalled).toBe(false);
  expect(await remindersAfter(1.1)).toEqual([1, 1]);
  expect((await bo.get('/inbox')).items[0]).toMatchObject({
    kind: 'stalled',
    ideaId: waiting.id,
  });
  expect((await ana.get(`/ideas/${own.id}`)).stalled).toBe(true);
  expect(await remindersAfter(8)).toEqual([0, 0]);
  await edit(ana, own.id, { proposal: 'Moving again' });
  expect(await remindersAfter(8)).toEqual([1, 0]);
});

test('teammates who share a Feed each get their own marks, and every change at once', async () => {
  const org = await server.newOrganization();
  const { ana, bo } = await addCrew(org);
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const { id } = await ideaAt('verify', ana);
  const cardOf = async (person) => (await person.get('/ideas')).items[0];
  expect([await cardOf(ana), await cardOf(bo)]).toMatchObject([
    { unread: false, needsMyVote: false },
    { unread: true, needsMyVote: true },
  ]);

  await edit(ana, id, { title: 'Renamed' });
  expect((await cardOf(bo)).title).toBe('Renamed');
  await ana.patch('/me', { displayName: 'Ana Ruiz' });
  expect((await cardOf(bo)).people[0].displayName).toBe('Ana Ruiz');
  await admin.patch(`/admin/teams/${org.generalTeamId}`, { name: 'Everyone' });
  expect(await cardOf(bo)).toEqual({
    ...(await bo.get(`/ideas/${id}/card`)),
    teamName: 'Everyone',
  });
});
