import { expect, test } from 'vitest';
import { addCrew, advance, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function setUp() {
  const crew = await addCrew(await server.newOrganization());
  const idea = await ideaAt('relate', crew.ana);
  const url = `/ideas/${idea.id}`;
  const say = (person, mine: boolean) =>
    person.request('PUT', `${url}/support`, { mine });
  return { ...crew, idea, url, say };
}

test('the author hears of each supporter once, however often they tap', async () => {
  const { ana, bo, cy, idea, url, say } = await setUp();
  await Promise.all([say(bo, true), say(bo, true), say(cy, true)]);
  const { lastActivityAt } = await ana.get(url);
  expect((await say(bo, false)).body).toEqual({
    supportCount: 1,
    supportedByMe: false,
  });
  await say(bo, false);
  await say(bo, true);
  expect((await ana.get('/inbox')).items).toMatchObject([
    { kind: 'supported', count: 2 },
  ]);
  expect(await bo.get(url)).toMatchObject({
    supportCount: 2,
    supportedByMe: true,
    supporters: [{ id: bo.id }, { id: cy.id }],
    updatedAt: idea.updatedAt,
    lastActivityAt,
  });
  expect((await ana.get(url)).supportedByMe).toBe(false);
});

test('a supporter follows the idea until they take it back', async () => {
  const { ana, bo, cy, idea, url, say } = await setUp();
  await say(bo, true);
  await say(cy, true);
  await say(cy, false);
  await advance(ana, idea.id);
  await ana.post(`${url}/archive`);
  expect((await bo.get('/inbox')).items).toMatchObject([
    { kind: 'archived', otherKinds: ['step_advanced'] },
  ]);
  expect((await cy.get('/inbox')).items).toEqual([]);
});

test('not for one’s own idea, a draft, or an archived idea', async () => {
  const { ana, bo, url, say } = await setUp();
  const draft = `/ideas/${(await ideaAt('draft', ana)).id}/support`;
  expect((await say(ana, true)).status).toBe(403);
  expect((await bo.request('PUT', draft, { mine: true })).status).toBe(404);
  await ana.post(`${url}/archive`);
  expect((await say(bo, true)).status).toBe(422);
});
