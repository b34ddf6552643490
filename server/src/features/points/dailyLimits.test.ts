import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import {
  addCrew,
  advance,
  balanceOf,
  FIELDS_FOR,
  ideaAt,
} from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function plantWith(limits) {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  await admin.patch('/admin/organization', limits);
  return { admin, ...(await addCrew(org)) };
}

test('of 15 ideas advanced at once, ten pay, and archiving them makes no room', async () => {
  const { ana } = await plantWith({});
  const ideas = [];
  for (let count = 0; count < 15; count++)
    ideas.push(await ideaAt('relate', ana));
  const advanced = await Promise.all(
    ideas.map(async ({ id }) => (await advance(ana, id)).body),
  );
  expect(advanced.map(({ step }) => step)).toEqual(
    ideas.map(() => 'experiment'),
  );
  expect(advanced.flatMap(({ awarded }) => awarded)).toHaveLength(10);

  for (const { id } of ideas) await ana.post(`/ideas/${id}/archive`);
  await ideaAt('experiment', ana);
  expect(await balanceOf(ana)).toBe(100);
});

test('past the limit the idea says so first, the others keep their shares, and a day later it pays again', async () => {
  const { ana, bo, cy } = await plantWith({ paidIdeasPerDay: 1 });
  const first = await ideaAt('experiment', ana);
  const second = await ideaAt('relate', ana, { collaborators: [bo] });
  const bosShare = [{ userId: bo.id, amount: 5 }];
  expect(second).toMatchObject({
    nextPayout: bosShare,
    pastDailyLimit: [ana.id],
  });
  expect((await advance(ana, second.id)).body.awarded).toEqual(bosShare);
  // An idea that has paid them today goes on paying.
  await advance(ana, first.id, FIELDS_FOR.experiment);
  expect(await balanceOf(ana)).toBe(20);

  server.clock.advance(DAY_MS);
  await ideaAt('experiment', ana, { collaborators: [cy] });
  expect(await balanceOf(ana)).toBe(25);
});

test('someone who worked on an idea unpaid cannot leave and verify it', async () => {
  const { ana, bo } = await plantWith({ paidIdeasPerDay: 1 });
  await ideaAt('experiment', bo);
  const idea = await ideaAt('verify', ana, { collaborators: [bo] });
  await bo.delete(`/ideas/${idea.id}/collaborators/${bo.id}`);
  const reply = await bo.request('POST', `/ideas/${idea.id}/votes`, {
    vote: 'confirm',
  });
  expect([await balanceOf(bo), reply.body.code]).toEqual([10, 'own_idea']);
});

test('votes past the limit count, unpaid, also when sent at once', async () => {
  const { ana, cy } = await plantWith({ paidVotesPerDay: 2 });
  const ideas = [];
  for (let count = 0; count < 5; count++)
    ideas.push(await ideaAt('verify', ana));
  const [last, ...others] = ideas;
  const votes = await Promise.all(
    others.map(({ id }) => cy.post(`/ideas/${id}/votes`, { vote: 'confirm' })),
  );
  expect(votes.map(({ pointsEarned }) => pointsEarned).sort()).toEqual([
    0, 0, 5, 5,
  ]);
  expect((await cy.get(`/ideas/${last.id}`)).voting).toMatchObject({
    pointsForVote: 0,
    pastDailyLimit: true,
  });
  await cy.post(`/ideas/${last.id}/votes`, { vote: 'confirm' });
  expect([
    (await ana.get(`/ideas/${last.id}`)).voting.confirmCount,
    await balanceOf(cy),
  ]).toEqual([1, 10]);
});
