import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, advance, FIELDS_FOR, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { remindOfStalledIdeas } from '../cycle/reminders.ts';

const server = await startTestServer();

async function setUp(step: 'draft' | 'relate' | 'review' = 'relate') {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const teamId = await org.addTeam('Maintenance');
  const max = await org.addPerson('Max', { teamIds: [teamId] });
  const mia = await org.addPerson('Mia', { teamIds: [teamId] });
  const idea = await ideaAt(step, crew.ana, {
    collaborators: [crew.bo],
    verifiers: [crew.cy, crew.di],
  });
  const url = `/ideas/${idea.id}`;
  return {
    ...crew,
    org,
    teamId,
    max,
    mia,
    idea,
    url,
    ask: async (more: object, asker = crew.ana) =>
      `/tasks/${(await asker.post(`${url}/tasks`, { text: 'Fit a shelf', ...more })).id}`,
    waitingOn: async () => (await crew.ana.get(`${url}/card`)).waitingOn?.name,
  };
}

const dueOf = async (person) => (await person.get('/your-turn')).tasks;

/** The kinds that this person has been told of since the last call. */
async function news(person): Promise<string[]> {
  const { items } = await person.get('/inbox');
  await person.post('/inbox/read');
  return items
    .filter(({ read }) => !read)
    .flatMap(({ kind, otherKinds }) => [kind, ...otherKinds]);
}

test('a team is asked; one of them takes it, promises and finishes; and no points move', async () => {
  const { ana, bo, cy, max, mia, teamId, idea, ask, waitingOn } = await setUp();
  await news(bo);
  const task = await ask({ teamId, dueDate: '2030-01-10' }, cy);
  expect(await waitingOn()).toBe('Maintenance');
  expect(await news(mia)).toEqual(['task_assigned']);
  expect(await dueOf(mia)).toMatchObject([{ team: { name: 'Maintenance' } }]);

  const promise = { promisedDate: '2030-01-12' };
  const taken = await max.post(`${task}/take`, promise);
  expect(taken).toMatchObject({ assigneeId: max.id, teamId, ...promise });
  expect(await dueOf(mia)).toEqual([]);
  expect(await dueOf(max)).toMatchObject([{ taken: true, ...promise }]);
  expect(await waitingOn()).toBe('Maintenance');
  for (const person of [ana, bo, cy])
    expect(await news(person)).toEqual(['task_taken']);
  expect(await max.post(`${task}/take`, {})).toEqual(taken);
  expect(await news(ana)).toEqual([]);

  await max.patch(task, { done: true });
  expect(await news(cy)).toEqual(['task_done']);
  await max.patch(task, { done: true });
  expect(await news(cy)).toEqual([]);
  expect(await waitingOn()).toBeUndefined();
  await advance(ana, idea.id);
  const balances = [ana, bo, max].map(
    async (person) => (await person.get('/points')).balance,
  );
  expect(await Promise.all(balances)).toEqual([5, 5, 0]);
});

test('of two who take a task at once, one has it, and the other may still finish it', async () => {
  const { max, mia, teamId, ask } = await setUp();
  const task = await ask({ teamId });
  const replies = await Promise.all(
    [max, mia].map((person) => person.request('POST', `${task}/take`, {})),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const other = replies[0].status === 409 ? max : mia;
  expect((await other.request('POST', `${task}/decline`, {})).status).toBe(409);
  expect(await other.patch(task, { done: true })).toMatchObject({ done: true });
  expect(await news(other === max ? mia : max)).toContain('task_done');
});

test('a declined task goes back with its reason, and can be given again', async () => {
  const { ana, max, mia, url, ask, waitingOn } = await setUp();
  const task = await ask({ assigneeId: max.id });
  expect(await waitingOn()).toBe('Max');
  const declined = await max.post(`${task}/decline`, { reason: 'Ask Mia' });
  expect(await max.post(`${task}/decline`, {})).toEqual(declined);
  expect((await ana.get(`${url}/tasks`)).items).toMatchObject([
    { assigneeId: null, declined: { by: { id: max.id }, reason: 'Ask Mia' } },
  ]);
  expect(await news(ana)).toEqual(['task_declined']);
  expect(await dueOf(max)).toEqual([]);
  expect(await waitingOn()).toBeUndefined();

  const again = await ana.patch(task, { assigneeId: mia.id });
  expect(again.declined).toBeNull();
  expect(await waitingOn()).toBe('Mia');
});

test('a new holder replaces the old one and their promise', async () => {
  const { ana, bo, max, teamId, ask } = await setUp();
  const task = await ask({ teamId });
  await max.post(`${task}/take`, { promisedDate: '2030-01-12' });
  expect(await ana.patch(task, { text: 'Fit two', teamId })).toMatchObject({
    assigneeId: max.id,
    promisedDate: '2030-01-12',
  });
  expect(await ana.patch(task, { assigneeId: bo.id })).toMatchObject({
    teamId: null,
    taken: false,
    promisedDate: null,
  });
  expect((await ana.patch(task, { teamId })).assigneeId).toBeNull();
});

test('who may give, answer and change a task', async () => {
  const { org, ana, cy, max, mia, teamId, url, ask } = await setUp();
  const boss = await org.addPerson('Boss', {
    role: 'manager',
    teamIds: [teamId],
  });
  const task = await ask({ assigneeId: max.id });
  const give = (person, more = {}) =>
    person.request('POST', `${url}/tasks`, { text: 'More', ...more });
  const replies = [
    await give(boss),
    await give(max),
    await give(ana, { teamId, assigneeId: max.id }),
    await give(ana, { teamId: await org.addTeam('Empty') }),
    await give(ana, { teamId: (await server.newOrganization()).generalTeamId }),
    await mia.request('POST', `${task}/take`, {}),
    await cy.request('POST', `${task}/decline`, {}),
    await max.request('PATCH', task, { text: 'Less', done: true }),
    await max.request('DELETE', task),
  ];
  expect(replies.map(({ status }) => status)).toEqual([
    201, 403, 422, 422, 404, 403, 403, 403, 403,
  ]);
});

test('a draft, which they cannot see, asks nothing of others', async () => {
  const { ana, max, teamId, url } = await setUp('draft');
  for (const holder of [{ teamId }, { assigneeId: max.id }]) {
    const body = { text: 'Early', ...holder };
    expect((await ana.request('POST', `${url}/tasks`, body)).status).toBe(422);
  }
});

test('what a card waits on follows dates, people, archiving and the end', async () => {
  const { org, ana, max, mia, teamId, idea, url, ask, waitingOn } =
    await setUp('review');
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const teams = await ask({ teamId });
  await ask({ assigneeId: max.id, dueDate: '2030-01-01' });
  await ask({ assigneeId: ana.id, dueDate: '2029-01-01' });
  expect(await waitingOn()).toBe('Max');
  await ana.post(`${url}/collaborators`, { userId: max.id });
  expect(await waitingOn()).toBe('Maintenance');
  await max.post(`${teams}/take`, {});
  expect(await waitingOn()).toBeUndefined();
  await max.delete(`${url}/collaborators/${max.id}`);
  expect(await waitingOn()).toBe('Maintenance');

  await ask({ assigneeId: mia.id, dueDate: '2030-01-01' });
  await ana.post(`${url}/archive`);
  expect(await waitingOn()).toBeUndefined();
  expect(await dueOf(mia)).toEqual([]);
  await ana.post(`${url}/restore`);
  expect(await waitingOn()).toBe('Mia');
  await admin.patch(`/admin/people/${mia.id}`, { active: false });
  expect(await waitingOn()).toBe('Maintenance');
  await advance(ana, idea.id, FIELDS_FOR.review);
  expect(await waitingOn()).toBeUndefined();
});

test('"Your turn" has every task, and a promise sets its place', async () => {
  const { max, ask } = await setUp();
  const tasks: string[] = [];
  for (let day = 1; day <= 7; day++)
    tasks.push(
      await ask({
        assigneeId: max.id,
        text: `${day}`,
        dueDate: `2030-01-0${day}`,
      }),
    );
  await max.post(`${tasks[0]}/take`, { promisedDate: '2030-02-01' });
  expect((await dueOf(max)).map(({ text }) => text).join('')).toBe('2345671');
});

test('a stalled idea reminds those that it waits on, once, when they have had time', async () => {
  const { ana, max, mia, teamId, ask } = await setUp();
  async function remindedAfter(days: number) {
    for (const person of [ana, max, mia]) await news(person);
    server.clock.advance(days * DAY_MS);
    await remindOfStalledIdeas(server.services);
    const reminded: string[] = [];
    for (const person of [ana, max, mia])
      if ((await news(person)).includes('stalled'))
        reminded.push(person.displayName);
    return reminded;
  }
  server.clock.advance(6 * DAY_MS);
  const task = await ask({ teamId });
  expect(await remindedAfter(2)).toEqual([]);
  expect(await remindedAfter(6)).toEqual(['Max', 'Mia']);
  expect(await remindedAfter(1)).toEqual([]);

  const promised = new Date(server.clock.now().getTime() + 3 * DAY_MS);
  await max.post(`${task}/take`, {
    promisedDate: promised.toISOString().slice(0, 10),
  });
  expect(await remindedAfter(2)).toEqual([]);
  expect(await remindedAfter(3)).toEqual(['Max']);
});

test('whoever has a task hears when it goes to another, is deleted, or its idea is archived', async () => {
  const { ana, max, mia, teamId, url, ask } = await setUp();
  const task = await ask({ teamId });
  await max.post(`${task}/take`, {});
  for (const person of [max, mia]) await news(person);

  await ana.patch(task, { assigneeId: mia.id });
  expect(await news(max)).toEqual(['task_withdrawn']);
  expect(await news(mia)).toEqual(['task_assigned']);
  await ana.delete(task);
  expect(await news(mia)).toEqual(['task_withdrawn']);

  await ask({ assigneeId: max.id });
  await news(max);
  await ana.post(`${url}/archive`);
  expect([await news(max), await news(mia)]).toEqual([['archived'], []]);
});

test('an idea that waits on a team with nobody left reminds its own people', async () => {
  const { org, ana, max, mia, teamId, ask } = await setUp();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  await ask({ teamId });
  for (const { id } of [max, mia])
    await admin.patch(`/admin/people/${id}`, { active: false });
  await news(ana);
  server.clock.advance(8 * DAY_MS);
  await remindOfStalledIdeas(server.services);
  expect(await news(ana)).toEqual(['stalled']);
});
