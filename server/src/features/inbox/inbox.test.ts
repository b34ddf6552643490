import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addCrew, advance, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { transact } from '../../platform/scope.ts';
import { notify } from './notify.ts';

const server = await startTestServer();

async function setUp() {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const idea = await ideaAt('relate', crew.ana, { collaborators: [crew.bo] });
  await crew.bo.post('/inbox/read');
  const say = (person, text, mentioned = []) =>
    person.post(`/ideas/${idea.id}/comments`, {
      text,
      mentionIds: mentioned.map(({ id }) => id),
    });
  return { org, ...crew, idea, say };
}
const unreadOf = async (person) =>
  (await person.get('/inbox')).items.filter(({ read }) => !read);

test('a burst folds into one entry, and nobody is told of their own action', async () => {
  const { ana, bo, cy, idea, say } = await setUp();
  for (const text of ['One', 'Two', 'Three']) await say(ana, text);
  await say(ana, '@Ana', [ana]);
  await say(ana, 'Last');
  expect(await unreadOf(bo)).toMatchObject([
    {
      kind: 'commented',
      ideaId: idea.id,
      title: idea.title,
      actor: { id: ana.id },
      detail: 'Last',
      count: 5,
    },
  ]);
  expect(await unreadOf(ana)).toEqual([]);
  expect(await unreadOf(cy)).toEqual([]);
});

test('later news never hides what needs action', async () => {
  const { ana, bo, cy, idea, say } = await setUp();
  await say(cy, '@Bo can you check?', [bo]);
  await say(ana, 'Chatter');
  await advance(ana, idea.id);
  const [entry, ...others] = await unreadOf(bo);
  expect(others).toEqual([]);
  expect(entry).toMatchObject({
    kind: 'mentioned',
    actor: { id: cy.id },
    detail: '@Bo can you check?',
    points: 5,
  });
  expect(entry.otherKinds).toEqual(
    expect.arrayContaining(['commented', 'step_advanced']),
  );
});

test('an entry is read by itself or by opening its idea, and later news starts another', async () => {
  const { ana, bo, idea, say } = await setUp();
  await say(ana, 'One');
  const [{ id }] = await unreadOf(bo);
  expect((await ana.request('POST', `/inbox/${id}/read`)).status).toBe(404);
  await bo.post(`/inbox/${id}/read`);
  expect((await bo.get('/inbox')).unreadCount).toBe(0);

  await say(ana, 'Two');
  expect(await unreadOf(bo)).toMatchObject([{ detail: 'Two', count: 1 }]);
  expect((await bo.get('/your-turn')).unreadCount).toBe(1);
  await bo.post(`/ideas/${idea.id}/seen`);
  expect(await unreadOf(bo)).toEqual([]);
});

test('orders never fold, and pages lose none of one instant', async () => {
  const { org, cy } = await setUp();
  await transact(org.scope(), async (tx) => {
    for (let order = 0; order < 25; order++)
      await notify(tx, {
        kind: 'order_fulfilled',
        recipientIds: [cy.id, cy.id],
        actorId: null,
        ideaId: null,
        title: `Reward ${order}`,
      });
  });
  const first = await cy.get('/inbox');
  const second = await cy.get(`/inbox?cursor=${first.nextCursor}`);
  expect(first.unreadCount).toBe(25);
  expect(second.nextCursor).toBeNull();
  expect(
    new Set([...first.items, ...second.items].map(({ title }) => title)).size,
  ).toBe(25);
});

test('simultaneous notices and "mark all" neither deadlock nor lose a notice', async () => {
  const { org, ana, bo, cy, di } = await setUp();
  const people = [ana, bo, cy, di];
  const ideaIds = Array.from({ length: 6 }, () => randomUUID());
  await Promise.all([
    ...ideaIds.map(async (ideaId, place) => {
      for (let round = 0; round < 5; round++)
        await transact(org.scope(), async (tx) => {
          for (const { id } of place % 2 ? people : people.toReversed())
            await notify(tx, {
              kind: 'confirmed',
              recipientIds: [id],
              actorId: null,
              ideaId,
              title: 'Rush',
            });
        });
    }),
    ...people.map(async (person) => {
      for (let round = 0; round < 10; round++) await person.post('/inbox/read');
    }),
  ]);
  const entries = await org
    .scope()
    .db.selectFrom('inbox_entries')
    .select('count')
    .where('title', '=', 'Rush')
    .execute();
  expect(entries.reduce((total, { count }) => total + count, 0)).toBe(
    6 * 5 * 4,
  );
});
