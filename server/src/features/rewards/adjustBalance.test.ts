import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, advance, balanceOf, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function plant() {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const adjust = (person, amount, more = {}) =>
    admin.request('POST', '/admin/point-adjustments', {
      userId: person.id,
      amount,
      reason: 'Counted twice',
      ...more,
    });
  const offer = (fields) =>
    admin.post('/admin/rewards', {
      name: 'Coffee',
      description: '',
      cost: 5,
      kind: 'benefit',
      ...fields,
    });
  return { org, admin, adjust, offer, ...(await addCrew(org)) };
}

test('an adjustment is an entry that its person sees and hears of, and is logged', async () => {
  const { admin, adjust, ana } = await plant();
  await ideaAt('experiment', ana);
  const { body: entry } = await adjust(ana, -4);
  expect(entry).toMatchObject({
    reason: 'adjustment',
    amount: -4,
    note: 'Counted twice',
    adjustedBy: { id: admin.id },
  });
  const own = await ana.get('/points');
  expect(own).toMatchObject({
    balance: 6,
    items: expect.arrayContaining([entry]),
  });
  expect(await admin.get(`/admin/people/${ana.id}/points`)).toEqual(own);
  expect((await ana.get('/inbox')).items).toMatchObject([
    { kind: 'points_adjusted', title: 'Counted twice', points: -4 },
  ]);
  expect(JSON.stringify(await admin.get('/admin/actions'))).toContain(
    'Took 4 from the balance of Ana: Counted twice',
  );
});

test('the same id moves points once, and with another amount is refused', async () => {
  const { adjust, ana } = await plant();
  const id = crypto.randomUUID();
  const replies = await Promise.all(
    [1, 2, 3].map(() => adjust(ana, 50, { id })),
  );
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect([(await adjust(ana, 5, { id })).status, await balanceOf(ana)]).toEqual(
    [409, 50],
  );
});

test('no adjustment makes a debt, moves frozen points or lacks a reason', async () => {
  const { admin, adjust, ana } = await plant();
  await adjust(ana, 10);
  const replies = await Promise.all([1, 2, 3].map(() => adjust(ana, -6)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
  expect([
    (await adjust(ana, 0)).status,
    (await adjust(ana, 1, { reason: ' ' })).status,
    await balanceOf(ana),
  ]).toEqual([400, 400, 4]);
  await admin.patch(`/admin/people/${ana.id}`, { active: false });
  expect((await adjust(ana, 1)).body.code).toBe('deactivated');
});

test('an admin adjusts their own balance only as the last active admin', async () => {
  const { org, admin, adjust } = await plant();
  expect((await adjust(admin, 5)).status).toBe(201);
  await org.addPerson('Second', { role: 'admin' });
  expect([(await adjust(admin, 5)).status, await balanceOf(admin)]).toEqual([
    403, 5,
  ]);
});

test('refusing an order from unlimited stock adds nothing to a stock set later', async () => {
  const { admin, adjust, offer, ana } = await plant();
  await adjust(ana, 5);
  const reward = await offer({});
  const order = await ana.post('/redemptions', { rewardId: reward.id });
  await admin.patch(`/admin/rewards/${reward.id}`, { stock: 2 });
  await admin.patch(`/admin/redemptions/${order.id}`, { status: 'refused' });
  expect([
    (await admin.get('/admin/rewards')).items[0].stock,
    await balanceOf(ana),
  ]).toEqual([2, 5]);
});

test("an order shows its buyer's pace and confirmers, and their page their open ideas", async () => {
  const { admin, adjust, offer, ana, bo, cy, di } = await plant();
  await ideaAt('done', ana, { verifiers: [bo, cy] });
  server.clock.advance(2 * DAY_MS);
  const open = await ideaAt('expand', ana, { verifiers: [bo, di] });
  await ideaAt('draft', ana);
  await adjust(ana, 7);
  const { id } = await ana.post('/redemptions', {
    rewardId: (await offer({})).id,
  });
  server.clock.advance(3 * DAY_MS);

  const { pace, earned, confirms } = await admin.get(
    `/admin/redemptions/${id}`,
  );
  expect([pace, earned.adjustments]).toEqual([
    { day: 30, week: 110, month: 110 },
    7,
  ]);
  expect(confirms).toMatchObject({
    ideaCount: 2,
    by: [{ person: { id: bo.id }, count: 2 }, { count: 1 }, { count: 1 }],
  });
  expect(
    (await admin.get(`/admin/people/${ana.id}/ideas`)).items,
  ).toMatchObject([{ id: open.id }]);
});

test('someone who joins ideas only after their confirms is shown with those confirmers too', async () => {
  const { admin, offer, ana, bo, cy, di } = await plant();
  const idea = await ideaAt('expand', ana, { verifiers: [bo, cy] });
  await ana.post(`/ideas/${idea.id}/collaborators`, { userId: di.id });
  await advance(ana, idea.id);
  const rewardId = (await offer({})).id;
  const { id } = await di.post('/redemptions', { rewardId });
  expect((await admin.get(`/admin/redemptions/${id}`)).confirms).toMatchObject({
    ideaCount: 1,
    by: [{ count: 1 }, { count: 1 }],
  });
});
