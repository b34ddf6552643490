import { describe, expect, test } from 'vitest';
import { PIN, plantWithTablet } from '../../../test/access.ts';
import { createAuthenticator } from '../../../test/authenticator.ts';
import type { Client } from '../../../test/client.ts';
import { listen, PATIENTLY } from '../../../test/events.ts';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const SITE = 'https://ideas.example.test';
const server = await startTestServer({ publicUrl: SITE });
const { stranger, clientFor } = server;

/** Adds a passkey, and gives a function that tries it. */
async function addPasskey(client: Client) {
  const device = createAuthenticator(SITE);
  await client.post(
    '/me/passkeys',
    device.create(await client.post('/me/passkeys/options')),
  );
  return async () =>
    stranger.request(
      'POST',
      '/auth/passkey/verify',
      device.get(await stranger.post('/auth/passkey/options')),
    );
}

async function byPasskey(client: Client) {
  return clientFor((await (await addPasskey(client))()).body.token);
}

async function byLink(client: Client) {
  const { code } = await client.post('/me/phone-link', { currentPin: PIN });
  return clientFor((await stranger.post('/auth/card', { code })).token);
}

/** Each route that needs such a role, with the refusal that it gives. */
async function refusalsOf(client: Client, roles: string[]) {
  const codes = {};
  for (const { method, url, access } of server.app.routeTable)
    if (roles.includes(access) && method !== 'HEAD') {
      const path = url.replace(/:\w+/g, crypto.randomUUID());
      codes[`${method} ${url}`] = (
        await client.request(method, path)
      ).body.code;
    }
  return codes;
}
const notForbidden = (codes: object) =>
  Object.entries(codes).filter(([, code]) => code !== 'forbidden');

describe("an admin's sign-in", async () => {
  const { org, admin, cardFor, onTablet } = await plantWithTablet(server);
  const { ana } = await addCrew(org);
  const idea = await ideaAt('relate', ana);
  const comment = await ana.post(`/ideas/${idea.id}/comments`, { text: 'Hi' });
  const boss = await org.addPerson('Boss', { role: 'admin' });
  const { code } = await cardFor(boss.id);
  const byCard = clientFor(
    (await stranger.post('/auth/card', { code, pin: PIN })).token,
  );
  const byPin = await onTablet(boss.email);
  const linked = await byLink(byPin);
  const passkey = await byPasskey(linked);

  test.each([
    ['by PIN', byPin, 'member'],
    ['by a link from it', linked, 'member'],
    ['by a passkey from that', passkey, 'member'],
    ['by a link from the passkey', await byLink(passkey), 'member'],
    ['by card', byCard, 'manager'],
    ['by a passkey from the card', await byPasskey(byCard), 'manager'],
  ])('%s reaches no admin route or power', async (_name, client, role) => {
    const closed = role === 'member' ? ['admin', 'manager'] : ['admin'];
    const codes = await refusalsOf(client, closed);
    expect(codes).toHaveProperty(['POST /admin/sign-in-cards']);
    expect(notForbidden(codes)).toEqual([]);

    const reason = { reason: 'Because' };
    const powers = [
      await client.request('POST', `/ideas/${idea.id}/archive`, reason),
      await client.request(
        'DELETE',
        `/comments/${comment.id}?reason=Because`,
        reason,
      ),
    ];
    expect(powers.map(({ status }) => status)).toEqual([403, 403]);
    const wall = await client.request(
      'POST',
      `/teams/${org.generalTeamId}/wall-links`,
      {},
    );
    expect(wall.status).toBe(role === 'member' ? 403 : 201);
    expect((await client.get('/me')).role).toBe(role);
    expect((await client.patch('/me', { displayName: 'Boss' })).role).toBe(
      role,
    );
    expect((await client.get('/me/access')).isLimited).toBe(true);
  });

  test("by PIN neither hears nor clears the admins' notices", async () => {
    const reward = await admin.post('/admin/rewards', {
      name: 'Coffee',
      description: '',
      cost: 1,
      kind: 'benefit',
    });
    await admin.post('/admin/point-adjustments', {
      userId: ana.id,
      amount: 1,
      reason: 'Because',
    });
    const stream = await listen(server, byPin);
    await ana.post('/redemptions', { rewardId: reward.id });
    await byPin.post('/inbox/read');
    await expect
      .poll(() => stream.events, PATIENTLY)
      .toContainEqual({ type: 'inbox' });
    expect(
      JSON.stringify([stream.events, await byPin.get('/inbox')]),
    ).not.toContain('Coffee');
    const unread = await org
      .scope()
      .db.selectFrom('inbox_entries')
      .select('kind')
      .where('userId', '=', boss.id)
      .where('read', '=', false)
      .execute();
    expect(unread).toEqual([{ kind: 'order_placed' }]);
  });

  test('on a shared device adds no passkey', async () => {
    expect((await byPin.request('POST', '/me/passkeys/options')).status).toBe(
      403,
    );
  });

  test('by mailed code passes all its powers on', async () => {
    const mailed = await org.addPerson('Chief', { role: 'admin' });
    const client = await byPasskey(await byLink(mailed));
    expect((await client.request('GET', '/admin/people')).status).toBe(200);
  });
});

test('a new card removes the passkeys that came from a card, and no others', async () => {
  const { org, addWorker, cardFor } = await plantWithTablet(server);
  const [ana, bo] = [await addWorker(), await org.addPerson('Bo')];
  const [anas, bos] = [await addPasskey(ana.phone), await addPasskey(bo)];
  for (const { id } of [ana, bo]) await cardFor(id);
  expect([(await anas()).body.code, (await bos()).status]).toEqual([
    'passkey_unknown',
    200,
  ]);
});

test('signing out everywhere ends all that the finder of a phone could have made', async () => {
  const { org, tryPin } = await plantWithTablet(server);
  const bo = await org.addPerson('Bo');
  const lost = await byLink(bo);
  const passkey = await addPasskey(lost);
  await lost.put('/me/pin', { pin: PIN });
  const { code } = await lost.post('/me/phone-link', {});

  await bo.post('/auth/signout-everywhere');
  const replies = [
    await lost.request('GET', '/me'),
    await bo.request('GET', '/me'),
    await passkey(),
    await tryPin(bo.email),
    await stranger.request('POST', '/auth/card', { code }),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual([
    'unauthenticated',
    'unauthenticated',
    'passkey_unknown',
    'wrong_code',
    'code_expired',
  ]);
});

test('when an admin does it, the PIN from the card stays, and the person is told', async () => {
  const { admin, addWorker, onTablet } = await plantWithTablet(server);
  const ana = await addWorker();
  await admin.post(`/admin/people/${ana.id}/signout-everywhere`);
  expect((await ana.phone.request('GET', '/me')).status).toBe(401);
  const shared = await onTablet(ana.employeeNumber);
  expect((await shared.get('/inbox')).items[0].kind).toBe('signed_out');
  expect((await admin.get('/admin/actions')).items[0].summary).toBe(
    'Signed out Ana (A001) everywhere',
  );
});
