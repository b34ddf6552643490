import { expect, test } from 'vitest';
import { addCrew, advance, edit, ideaAt, vote } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function plant() {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  return { org, admin, ...(await addCrew(org)) };
}

test('an idea suggests savings with their sum, and none for a worse result', async () => {
  const { ana, bo } = await plant();
  const { id } = await ideaAt('verify', ana);
  const scrap = {
    what: 'Scrap',
    before: 2,
    after: 5,
    unit: 'parts',
    unitCost: 10,
    frequency: { times: 1, per: 'day' },
  };
  const measure = async (more) =>
    (await edit(ana, id, { measurement: { ...scrap, ...more } })).body;
  expect(await measure({ better: 'higher' })).toMatchObject({
    suggestedSavings: 7500,
    savingsSum: { gain: 3, price: 10, times: 1, periods: 250, total: 7500 },
  });
  expect(await measure({})).toMatchObject({
    suggestedSavings: null,
    savingsSum: null,
  });
  await vote(bo, id);
  expect((await measure({ better: 'lower' })).voting.confirmCount).toBe(1);
});

test('an admin corrects savings with a reason, everything follows, and the team cannot undo it', async () => {
  const { admin, ana, bo, cy } = await plant();
  const { id } = await ideaAt('done', ana, {
    verifiers: [bo, cy],
    review: { savingsEstimate: 4_000_000, hoursInvested: 10 },
  });
  const reason = 'Entered in cents';
  const correct = (by, more = {}) =>
    by.request('POST', `/admin/ideas/${id}/savings`, {
      savingsEstimate: 1000,
      reason,
      ...more,
    });
  expect((await correct(ana)).status).toBe(403);
  expect((await correct(admin, { reason: ' ' })).status).toBe(400);
  expect(
    (await correct(admin, { expected: { savingsEstimate: 5 } })).status,
  ).toBe(409);

  await correct(admin);
  expect((await correct(admin)).body).toMatchObject({
    savingsEstimate: 1000,
    savingsCorrection: { by: { id: admin.id }, reason, from: 4_000_000 },
  });
  expect((await admin.get('/dashboard?days=30')).roi).toBe(3);
  expect((await admin.get('/admin/actions')).items).toHaveLength(1);
  expect((await ana.get('/inbox')).items).toMatchObject([
    { kind: 'savings_corrected', detail: reason },
  ]);
  expect((await ana.get(`/ideas/${id}/timeline`)).items.at(-1)).toMatchObject({
    kind: 'savings_corrected',
    note: reason,
  });

  expect((await edit(ana, id, { savingsEstimate: 4_000_000 })).body.code).toBe(
    'savings_corrected',
  );
  expect(
    (await edit(ana, id, { savingsEstimate: 1000, hoursInvested: 12 })).status,
  ).toBe(200);
});

test('an admin cannot undo a colleague’s correction of their own idea, unless they are the only admin left', async () => {
  const { org, admin, bo, cy } = await plant();
  const other = await org.addPerson('Other', { role: 'admin' });
  const { id } = await ideaAt('done', admin, {
    verifiers: [bo, cy],
    review: { savingsEstimate: 4_000_000 },
  });
  const attempt = async (by, savingsEstimate: number) => [
    (await by.get(`/ideas/${id}`)).can.correctSavings,
    (
      await by.request('POST', `/admin/ideas/${id}/savings`, {
        savingsEstimate,
        reason: 'Counted again',
      })
    ).status,
  ];
  expect(await attempt(other, 1000)).toEqual([true, 200]);
  expect(await attempt(admin, 4_000_000)).toEqual([false, 403]);
  await admin.patch(`/admin/people/${other.id}`, { active: false });
  expect(await attempt(admin, 1200)).toEqual([true, 200]);
});

test('a step that pays nothing is told apart from one that has paid before', async () => {
  const { admin, ana } = await plant();
  await admin.patch('/admin/point-rules', { step_advanced: 0 });
  const { id } = await ideaAt('relate', ana);
  expect((await advance(ana, id)).body).toMatchObject({
    awarded: [],
    paidBefore: false,
    unpaidUserIds: [],
  });
});
