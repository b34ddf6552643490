import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addCrew, balanceOf, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { transact } from '../../platform/scope.ts';
import {
  chargeForOrder,
  payForStep,
  payForVote,
  refundOrder,
} from './ledger.ts';

const server = await startTestServer();
const org = await server.newOrganization();
const { ana, bo } = await addCrew(org);
const { id: ideaId } = await ideaAt('experiment', ana);
const write = (work) => transact(org.scope(), work);

test('the database refuses to pay a step twice, even to someone else', async () => {
  const again = write((tx) =>
    payForStep(tx, ideaId, 'relate', [
      { reason: 'step_advanced', shares: [{ userId: bo.id, amount: 10 }] },
    ]),
  );
  await expect(again).rejects.toThrow('step_pays_once');
});

test('the database refuses to pay a fourth vote', async () => {
  await expect(
    write((tx) =>
      payForVote(tx, { ideaId, userId: bo.id, amount: 5, ordinal: 3 }),
    ),
  ).rejects.toThrow('check constraint');
});

test('the database refuses a debt and a second refund', async () => {
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const reward = await admin.post('/admin/rewards', {
    name: 'Coffee',
    description: '',
    cost: 10,
    kind: 'benefit',
  });
  const order = await ana.post('/redemptions', { rewardId: reward.id });
  const unpaid = { ...order, id: crypto.randomUUID(), orgId: org.id };
  await org.scope().db.insertInto('redemptions').values(unpaid).execute();
  await expect(write((tx) => chargeForOrder(tx, unpaid))).rejects.toThrow(
    'balance_not_negative',
  );

  await write((tx) => refundOrder(tx, order));
  await expect(write((tx) => refundOrder(tx, order))).rejects.toThrow(
    'order_moves_once',
  );
  expect(await balanceOf(ana)).toBe(10);
});

test('not even the owner rewrites the ledger or sets a balance', async () => {
  const { system } = server.services.database;
  await expect(
    sql`update point_entries set amount = 1000`.execute(system),
  ).rejects.toThrow('append-only');
  await expect(sql`delete from point_entries`.execute(system)).rejects.toThrow(
    'append-only',
  );
  await expect(
    sql`update users set "pointBalance" = 1000`.execute(system),
  ).rejects.toThrow('only through the ledger');
});
