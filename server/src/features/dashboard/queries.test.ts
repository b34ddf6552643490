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

test.each(['America/Los_Angeles', 'Asia/Calcutta', 'UTC'])(
  "the trend's spans are whole days in %s, and hold what was done in them",
  async (timeZone) => {
    const { manager, finish } = await plant();
    const doneAt = [];
    // Every few hours, so that some fall between the reader's midnight and UTC's.
    for (let turn = 0; turn < 6; turn++) {
      doneAt.push((await finish({ savingsEstimate: 1 })).completedAt);
      server.clock.advance(4 * 60 * MINUTE_MS);
    }
    for (let day = 0; day < 6; day++) {
      const { trend, completedCount } = await manager.get(
        `/dashboard?timeZone=${timeZone}`,
      );
      expect(completedCount).toBe(6);
      for (const { from, to, completedCount } of trend.slice(1)) {
        expect(new Date(from).toLocaleTimeString('sv', { timeZone })).toBe(
          '00:00:00',
        );
        expect(completedCount).toBe(
          doneAt.filter((time) => time >= from && time < to).length,
        );
      }
      server.clock.advance(DAY_MS);
    }
  },
);

test('by team: who took part, ideas per person, days to done and ideas standing still', async () => {
  const { org, ana, manager, finish } = await plant();
  await org.addTeam('Empty');
  await ideaAt('relate', ana);
  await ideaAt('draft', ana);
  await finish({});
  const figures = async (days) =>
    (await manager.get(`/dashboard/teams?days=${days}`)).items;
  const [{ peopleCount }] = await figures(30);
  const general = {
    name: 'General',
    participation: 3 / peopleCount,
    ideasPerPerson: 2 / peopleCount,
    medianDaysToDone: expect.closeTo(0),
  };
  expect(await figures(30)).toMatchObject([{ ...general, stalledCount: 0 }]);

  server.clock.advance(31 * DAY_MS);
  expect(await figures(90)).toMatchObject([{ ...general, stalledCount: 1 }]);
  expect(await figures(30)).toMatchObject([
    {
      participation: 0,
      ideasPerPerson: 0,
      medianDaysToDone: null,
      stalledCount: 1,
    },
  ]);
  expect((await ana.request('GET', '/dashboard/teams')).status).toBe(403);
});
