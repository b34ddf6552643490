import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addCrew, balanceOf, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { MIGRATIONS } from '../../migrations/index.ts';

const server = await startTestServer();

/** One step pays 100 points here. */
async function shop(fields = {}) {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  await admin.put('/admin/point-rules', {
    step_advanced: 100,
    verified_peer: 5,
    completed: 30,
  });
  const reward = await admin.post('/admin/rewards', {
    name: 'Cinema',
    description: 'Two seats',
    cost: 50,
    kind: 'gift_card',
    stock: 3,
    ...fields,
  });
  async function addBuyer(role = 'member') {
    const buyer = await org.addPerson('Buyer', { role });
    await ideaAt('experiment', buyer);
    return buyer;
  }
  return {
    org,
    admin,
    reward,
    addBuyer,
    order: (buyer, more = {}) =>
      buyer.request('POST', '/redemptions', { rewardId: reward.id, ...more }),
    settle: (by, id, status, note = undefined) =>
      by.request('PATCH', `/admin/redemptions/${id}`, { status, note }),
    stock: async () => (await admin.get('/admin/rewards')).items[0].stock,
  };
}
const succeeded = (replies) =>
  replies.filter(({ status }) => status < 300).length;

test('an order takes points and stock, and a refusal returns both at the price paid', async () => {
  const { admin, reward, addBuyer, order, settle, stock } = await shop();
  const ana = await addBuyer();
  const { body } = await order(ana);
  expect([body.status, await balanceOf(ana), await stock()]).toEqual([
    'pending',
    50,
    2,
  ]);

  await admin.patch(`/admin/rewards/${reward.id}`, { cost: 80 });
  await settle(admin, body.id, 'refused', 'The cinema closed');

  expect([await balanceOf(ana), await stock()]).toEqual([100, 3]);
  expect((await ana.get('/points')).items[0]).toMatchObject({
    reason: 'refund',
    amount: 50,
    rewardName: 'Cinema',
  });
  expect((await ana.get('/redemptions')).items).toMatchObject([
    { status: 'refused', note: 'The cinema closed' },
  ]);
  expect((await ana.get('/inbox')).items).toMatchObject([
    { kind: 'order_refused' },
  ]);
  expect((await (await addBuyer()).get('/redemptions')).items).toEqual([]);
  expect((await settle(admin, body.id, 'fulfilled')).status).toBe(409);
});

test('an order is refused for too few points, a changed cost or a retired reward', async () => {
  const { admin, reward, addBuyer, order } = await shop({ cost: 130 });
  const ana = await addBuyer();
  expect(await order(ana)).toMatchObject({
    status: 422,
    body: { message: 'You need 30 more points' },
  });
  await admin.patch(`/admin/rewards/${reward.id}`, { cost: 90 });
  expect((await order(ana, { expectedCost: 50 })).status).toBe(409);
  await admin.patch(`/admin/rewards/${reward.id}`, { active: false });
  expect([
    (await order(ana)).status,
    (await ana.get('/rewards')).items,
    await balanceOf(ana),
  ]).toEqual([422, [], 100]);
});

test('a retried order is one order', async () => {
  const { addBuyer, order, stock } = await shop({ stock: undefined });
  const ana = await addBuyer();
  const id = crypto.randomUUID();
  const replies = await Promise.all([
    order(ana, { id }),
    order(ana, { id }),
    order(ana, { id }),
  ]);
  expect([succeeded(replies), await balanceOf(ana), await stock()]).toEqual([
    3,
    50,
    null,
  ]);
});

test('of 20 orders at once with points for one, one succeeds', async () => {
  const { admin, addBuyer, order, reward } = await shop({
    cost: 60,
    stock: null,
  });
  const other = await admin.post('/admin/rewards', {
    name: 'Lunch',
    description: '',
    cost: 60,
    kind: 'benefit',
  });
  const ana = await addBuyer();
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, turn) =>
      order(ana, { rewardId: turn % 2 ? reward.id : other.id }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    201,
    ...Array(19).fill(422),
  ]);
  expect(await balanceOf(ana)).toBe(40);
});

test('the last item goes to exactly one of 20 buyers', async () => {
  const { addBuyer, order, stock } = await shop({ stock: 1 });
  const buyers = await Promise.all(
    Array.from({ length: 20 }, () => addBuyer()),
  );
  expect([
    succeeded(await Promise.all(buyers.map((buyer) => order(buyer)))),
    await stock(),
  ]).toEqual([1, 0]);
  expect(
    (await Promise.all(buyers.map(balanceOf))).filter(
      (balance) => balance !== 100,
    ),
  ).toEqual([50]);
});

test('two admins refusing one order refund it once, to a deactivated person too', async () => {
  const { admin, addBuyer, order, settle, stock, org } = await shop();
  const [ana, second] = [await addBuyer(), await addBuyer('admin')];
  const { id } = (await order(ana)).body;
  await admin.patch(`/admin/people/${ana.id}`, { active: false });
  expect(
    succeeded(
      await Promise.all([
        settle(admin, id, 'refused'),
        settle(second, id, 'refused'),
      ]),
    ),
  ).toBe(1);
  const { pointBalance } = await org
    .scope()
    .db.selectFrom('users')
    .select('pointBalance')
    .where('id', '=', ana.id)
    .executeTakeFirstOrThrow();
  expect([pointBalance, await stock()]).toEqual([100, 3]);
});

test('an admin fulfils their own order only as the last active admin', async () => {
  const { admin, addBuyer, order, settle } = await shop();
  const buyer = await addBuyer('admin');
  const { id } = (await order(buyer)).body;
  expect((await buyer.get('/admin/redemptions')).items[0].canFulfil).toBe(
    false,
  );
  expect((await settle(buyer, id, 'fulfilled')).status).toBe(403);
  await buyer.patch(`/admin/people/${admin.id}`, { active: false });
  expect((await settle(buyer, id, 'fulfilled')).body.status).toBe('fulfilled');
});

test("an order shows where the buyer's points came from", async () => {
  const { org, admin, order } = await shop();
  const { ana, bo, cy } = await addCrew(org);
  await ideaAt('expand', ana, { verifiers: [bo, cy] });
  await ideaAt('experiment', ana);
  await ana.post(
    `/ideas/${(await ideaAt('review', ana, { verifiers: [bo, cy] })).id}/archive`,
  );
  await ideaAt('expand', bo, { verifiers: [ana, cy] });
  await order(ana);
  expect(
    (await admin.get('/admin/redemptions?status=pending')).items,
  ).toMatchObject([
    {
      person: { email: ana.email },
      earned: { verifiedIdeas: 300, unverifiedIdeas: 500, votes: 5 },
    },
  ]);
});

test('notices from before they named their order are given it by the migration', async () => {
  const { admin, addBuyer, order, settle } = await shop();
  const ana = await addBuyer();
  const [first, second] = [(await order(ana)).body, (await order(ana)).body];
  await settle(admin, first.id, 'fulfilled');
  server.clock.advance(1000);
  await settle(admin, second.id, 'refused');
  await sql
    .raw(
      `alter table inbox_entries drop "orderId", drop "mailedAt"; ${MIGRATIONS['013-order-notices']}`,
    )
    .execute(server.services.database.system);
  expect((await ana.get('/inbox')).items).toMatchObject([
    { orderId: second.id },
    { orderId: first.id },
  ]);
});
