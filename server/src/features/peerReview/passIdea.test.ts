import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import {
  addCrew,
  balanceOf,
  edit,
  ideaAt,
  idsIn,
  vote,
} from '../../../test/ideas.ts';
import { entryOf, outcomeOf, whoHeard } from '../../../test/peerReview.ts';
import { startTestServer } from '../../../test/server.ts';
import { remindOfStalledIdeas } from '../cycle/reminders.ts';

const server = await startTestServer();
const QUEUE = '/ideas?filter=verify';

async function plant() {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const { id } = await ideaAt('verify', crew.ana);
  const url = `/ideas/${id}`;
  return { org, ...crew, id, url, passing: `${url}/passes` };
}

test('whoever passed is unpaid, leaves the queue, and is not nudged or reminded', async () => {
  const { ana, bo, cy, di, id, url, passing } = await plant();
  await bo.post(passing, {});
  await bo.post(passing, {});
  expect(await idsIn(bo, QUEUE)).toEqual([]);
  expect(await bo.get('/your-turn')).toMatchObject({
    votesOwed: 0,
    unreadCount: 0,
  });
  expect(await balanceOf(bo)).toBe(0);
  expect(await bo.get(url)).toMatchObject({
    passedByMe: true,
    peerCan: { pass: false },
    can: { confirm: true },
  });
  expect(await outcomeOf(ana, `${url}/nudges`, { userId: bo.id })).toBe(
    '404 not_found',
  );
  server.clock.advance(8 * DAY_MS);
  await remindOfStalledIdeas(server.services);
  expect(await whoHeard('stalled', id, [bo, cy, di])).toEqual(['Cy', 'Di']);
});

test('a pass lasts for its round', async () => {
  const { ana, bo, cy, id, passing } = await plant();
  await bo.post(passing, { round: 1 });
  await vote(cy, id);
  await edit(ana, id, { verifyResult: 'A third of the walking' });
  expect(await outcomeOf(bo, passing, { round: 1 })).toBe('409 idea_updated');
  expect(await idsIn(bo, QUEUE)).toEqual([id]);
});

test('a team that passes hands the idea to the organization, who are asked once', async () => {
  const { org, bo, cy, di, id, passing } = await plant();
  const teamIds = [await org.addTeam('Night')];
  const eve = await org.addPerson('Eve', { teamIds });
  const fay = await org.addPerson('Fay', { teamIds });
  expect(await outcomeOf(eve, passing)).toBe('403 other_team');
  await bo.post(passing, {});
  expect(await idsIn(eve, QUEUE)).toEqual([]);

  await cy.post(passing, {});
  await di.post(passing, {});
  expect(await entryOf(eve, id)).toMatchObject({
    kind: 'vote_wanted',
    actor: null,
    count: 1,
  });
  expect(await entryOf(bo, id)).toMatchObject({ count: 1 });
  for (const outsider of [eve, fay]) {
    expect(await idsIn(outsider, QUEUE)).toEqual([id]);
    expect((await vote(outsider, id)).status).toBe(201);
  }
});

test('when everyone has passed, the team can still call on them', async () => {
  const { ana, bo, cy, di, id, url, passing } = await plant();
  expect(await outcomeOf(ana, passing)).toBe('403 own_idea');
  for (const peer of [bo, cy, di]) await peer.post(passing, {});
  expect((await ana.get(url)).voting.tooFewVerifiers).toBe(false);
  await ana.post(`${url}/nudges`, { userId: bo.id });
  await vote(bo, id);
  await vote(cy, id);
  expect((await ana.get(url)).unmet).toEqual([]);
});
