import { randomUUID } from 'node:crypto';
import { MAX_TASKS_ON_IDEA } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, advance, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function setUp() {
  const crew = await addCrew(await server.newOrganization());
  const idea = await ideaAt('relate', crew.ana, { collaborators: [crew.bo] });
  return { ...crew, idea, url: `/ideas/${idea.id}/tasks` };
}
const dueOf = async (person) =>
  (await person.get('/your-turn')).tasks.map(({ text }) => text);

test('a task is added once, tells its assignee, and never blocks a step', async () => {
  const { ana, bo, cy, idea, url } = await setUp();
  const body = {
    id: randomUUID(),
    text: 'Order labels',
    assigneeId: bo.id,
    dueDate: '2026-03-01',
  };
  const [task, replay] = await Promise.all([
    ana.post(url, body),
    ana.post(url, body),
  ]);
  expect(task).toMatchObject({
    ...body,
    done: false,
    assignee: { displayName: 'Bo' },
  });
  expect(replay).toEqual(task);
  expect((await cy.get(url)).items).toEqual([
    { ...task, can: { edit: false, finish: false, answer: false } },
  ]);
  expect((await bo.get('/inbox')).items).toMatchObject([
    {
      kind: 'task_assigned',
      detail: 'Order labels',
      otherKinds: ['added'],
      count: 2,
    },
  ]);
  expect((await advance(ana, idea.id)).status).toBe(200);
});

test('"Your turn" has open tasks, soonest first, and none of an archived idea', async () => {
  const { ana, bo, idea, url } = await setUp();
  const add = (text, dueDate?) =>
    ana.post(url, { text, dueDate, assigneeId: bo.id });
  await add('Whenever');
  await add('Later', '2030-05-01');
  await add('Soon', '2030-04-01');
  await bo.patch(`/tasks/${(await add('Finished')).id}`, { done: true });
  await bo.delete(`/tasks/${(await add('Dropped')).id}`);
  expect(await dueOf(bo)).toEqual(['Soon', 'Later', 'Whenever']);
  expect(await dueOf(ana)).toEqual([]);
  await ana.post(`/ideas/${idea.id}/archive`);
  expect(await dueOf(bo)).toEqual([]);
  expect((await ana.request('POST', url, { text: 'More' })).status).toBe(422);
});

test('a task is changed by the people on the idea and whoever gave it', async () => {
  const { ana, cy, di, url } = await setUp();
  const eve = await (await server.newOrganization()).addPerson('Eve');
  const path = `/tasks/${(await ana.post(url, { text: 'Measure' })).id}`;
  const given = `/tasks/${(await cy.post(url, { text: 'Ask around' })).id}`;
  const replies = await Promise.all([
    cy.request('PATCH', path, { done: true }),
    cy.request('DELETE', path),
    cy.request('PATCH', given, { text: 'Ask the night shift' }),
    ana.request('PATCH', given, { dueDate: '2026-03-01' }),
    di.request('PATCH', given, { text: 'Mine' }),
    ana.request('PATCH', path, { assigneeId: eve.id }),
    ana.request('PATCH', path, { dueDate: '2026-02-30' }),
    eve.request('GET', url),
    eve.request('DELETE', path),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([
    403, 403, 200, 200, 403, 404, 400, 404, 404,
  ]);
});

test('simultaneous changes to different parts of a task both land', async () => {
  const { ana, bo, url } = await setUp();
  const path = `/tasks/${(await ana.post(url, { text: 'Measure' })).id}`;
  await Promise.all([
    ana.patch(path, { text: 'Measure twice' }),
    bo.patch(path, { done: true }),
  ]);
  expect((await ana.get(url)).items).toMatchObject([
    { text: 'Measure twice', done: true },
  ]);
});

test('whoever leaves is freed of open tasks, also of one that is reopened', async () => {
  const { ana, bo, idea, url } = await setUp();
  await ana.post(url, { text: 'Open', assigneeId: bo.id });
  const { id } = await ana.post(url, { text: 'Finished', assigneeId: bo.id });
  await bo.patch(`/tasks/${id}`, { done: true });
  await bo.delete(`/ideas/${idea.id}/collaborators/${bo.id}`);
  expect((await ana.get(url)).items).toMatchObject([
    { assigneeId: null },
    { assigneeId: bo.id },
  ]);
  await ana.patch(`/tasks/${id}`, { done: false });
  expect(await dueOf(bo)).toEqual([]);
});

test('the limit on tasks holds under a rush', async () => {
  const { ana, url } = await setUp();
  const replies = await Promise.all(
    Array.from({ length: MAX_TASKS_ON_IDEA + 3 }, () =>
      ana.request('POST', url, { text: 'One more' }),
    ),
  );
  expect(
    replies.filter(({ body }) => body.code === 'too_many_tasks'),
  ).toHaveLength(3);
  expect((await ana.get(url)).items).toHaveLength(MAX_TASKS_ON_IDEA);
});
