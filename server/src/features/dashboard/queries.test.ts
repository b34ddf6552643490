import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, edit, ideaAt, idsIn } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const MINUTE_MS = 60_000;

async function plant() {
  const org = await server.newOrganization({ hourlyCost: 25 });
  const { ana, bo, cy } = await addCrew(org);
  const manager = await org.addPerson('Manager', { role: 'manager' });
  const finish = (review, fields = {}) =>
    ideaAt('done', ana, { verifiers: [bo, cy], review, fields });
  return { org, ana, manager, finish };
}

test('savings of 1000 for 10 hours at 25 are a return of 300%', async () => {
  const { ana, manager, finish } = await plant();
  await finish({ savingsEstimate: 1000, hoursInvested: 10 });
  await ideaAt('verify', ana);
  await ideaAt('draft', ana);
  const dashboard = await manager.get('/dashboard?days=30');
  expect(dashboard).toMatchObject({
    roi: 3,
    completedCount: 1,
    averageMorale: 4,
    averageCustomer: 3,
    missingFiguresCount: 0,
  });
  expect(dashboard.ideasByStep).toEqual({
    relate: 0,
    experiment: 0,
    verify: 1,
    expand: 0,
    review: 0,
    done: 1,
    archived: 0,
  });
  expect(dashboard.trend.map(({ savings }) => savings)).toEqual([
    0, 0, 0, 0, 0, 1000,
  ]);
});

test('an idea done five minutes inside the period counts, and five minutes outside does not', async () => {
  const { manager, finish } = await plant();
  const { id } = await finish({ savingsEstimate: 100, hoursInvested: 1 });
  const counted = async (days) => [
    (await manager.get(`/dashboard?days=${days}`)).completedCount,
    await idsIn(manager, `/ideas?doneWithinDays=${days}`),
  ];
  server.clock.advance(30 * DAY_MS - 5 * MINUTE_MS);
  expect(await counted(30)).toEqual([1, [id]]);
  server.clock.advance(10 * MINUTE_MS);
  expect([await counted(30), await counted(90), await counted(365)]).toEqual([
    [0, []],
    [1, [id]],
    [1, [id]],
  ]);
  expect(await manager.get('/dashboard?teamId=&days=30')).toMatchObject({
    roi: null,
    averageMorale: null,
  });
});

test('totals follow the team, later corrections and archiving; missing figures count as 0', async () => {
  const { org, ana, manager, finish } = await plant();
  const teamId = await org.addTeam('Stores');
  const stores = await finish(
    { savingsEstimate: 0.1, moraleImpact: 5 },
    { teamId },
  );
  const general = await finish({ savingsEstimate: 999_999, hoursInvested: 2 });
  expect(await manager.get(`/dashboard?teamId=${teamId}`)).toMatchObject({
    completedCount: 1,
    totalSavings: 0.1,
    roi: null,
    missingFiguresCount: 1,
  });

  await edit(ana, general.id, { savingsEstimate: 0.2 });
  expect(await manager.get('/dashboard')).toMatchObject({
    completedCount: 2,
    totalSavings: 0.3,
    totalHours: 2,
    averageMorale: 4.5,
  });
  await ana.post(`/ideas/${stores.id}/archive`);
  expect(await manager.get('/dashboard')).toMatchObject({
    totalSavings: 0.2,
    missingFiguresCount: 0,
    ideasByStep: { done: 1, archived: 1 },
  });
  expect((await manager.request('GET', '/dashboard?days=7')).body.message).toBe(
    'The period is 30, 90 or 365 days',
  );
});
