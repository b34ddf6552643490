import { expect, test } from 'vitest';
import { PIN, plantWithTablet, WRONG_PIN } from '../../../../test/access.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
const { clock } = server;
const MINUTE_MS = 60_000;
const statusOf = async (client) => (await client.request('GET', '/me')).status;

test("a PIN works by number or address, in local digits, and only on the organization's devices", async () => {
  const { org, addWorker, tryPin } = await plantWithTablet(server);
  const other = await plantWithTablet(server);
  const ana = await addWorker();
  const bo = await org.addPerson('Bo');
  await bo.put('/me/pin', { pin: PIN });

  expect((await tryPin(' a٠٠١ ', '٤٨٢٩١٧')).body.user.id).toBe(ana.id);
  expect((await tryPin(bo.email.toUpperCase())).body.user.id).toBe(bo.id);
  expect((await other.tryPin(bo.email)).status).toBe(422);
  expect((await tryPin(bo.email, PIN, bo.token)).status).toBe(401);
  const stored = await org
    .scope()
    .db.selectFrom('pins')
    .select('hash')
    .execute();
  expect(new Set(stored.map(({ hash }) => hash)).size).toBe(2);
});

test('five wrong tries lock a number, simultaneous ones too, whether or not it is anyone’s', async () => {
  const { addWorker, tryPin } = await plantWithTablet(server);
  const ana = await addWorker();
  const guessAt = async (number: string) =>
    (
      await Promise.all(
        Array.from({ length: 12 }, () => tryPin(number, WRONG_PIN)),
      )
    )
      .map(({ status, body }) => `${status} ${body.message}`)
      .sort();
  const replies = await guessAt(ana.employeeNumber);
  expect(replies.filter((reply) => reply.startsWith('422'))).toHaveLength(5);
  expect(await guessAt('A999')).toEqual(replies);

  expect((await tryPin(ana.employeeNumber)).status).toBe(429);
  clock.advance(15 * MINUTE_MS);
  await guessAt(ana.employeeNumber);
  clock.advance(15 * MINUTE_MS);
  expect((await tryPin(ana.employeeNumber)).body.message).toContain('24 hours');
  clock.advance(24 * 60 * MINUTE_MS);
  expect((await tryPin(ana.employeeNumber)).status).toBe(200);
});

test('one PIN cannot be tried on every number, and right ones do not count against a device', async () => {
  const { org, tablet, addWorker, tryPin } = await plantWithTablet(server);
  const ana = await addWorker();
  await tryPin('B1');
  await org
    .scope()
    .db.updateTable('pin_tries')
    .set({ failedAt: JSON.stringify(Array(49).fill(clock.now().getTime())) })
    .where('subject', '=', tablet.id)
    .execute();
  const statuses = [];
  for (const number of [ana.employeeNumber, ana.employeeNumber, 'B2', 'B3'])
    statuses.push((await tryPin(number)).status);
  expect(statuses).toEqual([200, 200, 422, 429]);
});

test('a shared session ends unless the device says that it is in use', async () => {
  const { addWorker, onTablet } = await plantWithTablet(server);
  const shared = await onTablet((await addWorker()).employeeNumber);
  clock.advance(4 * MINUTE_MS);
  await shared.post('/auth/keep-alive');
  clock.advance(4 * MINUTE_MS);
  expect(await statusOf(shared)).toBe(200);
  clock.advance(MINUTE_MS);
  expect((await shared.request('POST', '/auth/keep-alive')).status).toBe(401);
});

test('the next sign-in ends the last one on a device, and so does revoking it', async () => {
  const { admin, tablet, addWorker, onTablet, tryPin } =
    await plantWithTablet(server);
  const [ana, bo] = [await addWorker(), await addWorker()];
  const anas = await onTablet(ana.employeeNumber);
  expect(await statusOf(anas)).toBe(200);
  const bos = await onTablet(bo.employeeNumber);
  expect([await statusOf(anas), await statusOf(bos)]).toEqual([401, 200]);

  await admin.delete(`/admin/shared-devices/${tablet.id}`);
  await admin.delete(`/admin/shared-devices/${tablet.id}`);
  expect([await statusOf(bos), await statusOf(bo.phone)]).toEqual([401, 200]);
  expect((await tryPin(bo.employeeNumber)).status).toBe(401);
  expect((await admin.get('/admin/shared-devices')).items).toEqual([]);
});

test('enrolling again after a lost reply makes no second device', async () => {
  const { admin, tablet, tryPin } = await plantWithTablet(server);
  const { token } = await admin.post('/admin/shared-devices', {
    id: tablet.id,
    name: 'Line 2',
  });
  expect((await admin.get('/admin/shared-devices')).items).toHaveLength(1);
  expect([
    (await tryPin('1')).status,
    (await tryPin('1', PIN, token)).status,
  ]).toEqual([401, 422]);
});

test('a shared session changes the PIN only with the current one', async () => {
  const { admin, addWorker, onTablet, tryPin } = await plantWithTablet(server);
  const ana = await addWorker();
  const shared = await onTablet(ana.employeeNumber);
  const change = async (body: object) =>
    (await shared.request('PUT', '/me/pin', { pin: WRONG_PIN, ...body })).body
      .code;
  expect(await change({})).toBe('pin_needed');
  expect(await change({ currentPin: WRONG_PIN })).toBe('wrong_code');
  expect(await change({ currentPin: PIN })).toBeUndefined();
  expect((await tryPin(ana.employeeNumber, WRONG_PIN)).status).toBe(200);

  await admin.patch(`/admin/people/${ana.id}`, { active: false });
  expect((await tryPin(ana.employeeNumber, WRONG_PIN)).body.code).toBe(
    'deactivated',
  );
});
