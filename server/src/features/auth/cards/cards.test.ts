import { DAY_MS } from '@frontline/core';
import { expect, test, vi } from 'vitest';
import { PIN, plantWithTablet, WRONG_PIN } from '../../../../test/access.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
const { stranger, clientFor, clock } = server;
const use = (body: object) =>
  stranger.request('POST', '/auth/card', { pin: PIN, ...body });
const statusOf = async (token: string) =>
  (await clientFor(token).request('GET', '/me')).status;

test('a card works once, however it is typed, and only its hash is stored', async () => {
  const { org, hire, cardFor } = await plantWithTablet(server);
  const ana = await hire();
  const { code } = await cardFor(ana.id);
  const stored = await org
    .scope()
    .db.selectFrom('sign_in_cards')
    .selectAll()
    .execute();
  expect(JSON.stringify(stored)).not.toContain(code.replaceAll('-', ''));
  expect(await stranger.post('/auth/card/check', { code })).toEqual({
    displayName: 'Ana',
    locale: null,
    needsPin: true,
  });

  const typed = code
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o')
    .replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const replies = await Promise.all([
    use({ code: typed }),
    use({ code: typed }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  const { token, user } = replies.find(({ status }) => status === 200).body;
  expect(user).toMatchObject({ id: ana.id, email: null });
  clock.advance(DAY_MS);
  expect(await statusOf(token)).toBe(200);
});

test('a refused PIN leaves the card unused, and a lost reply can be repeated for a while', async () => {
  const { hire, cardFor } = await plantWithTablet(server);
  const { code } = await cardFor((await hire()).id);
  for (const pin of [
    '111111',
    '123456',
    '654321',
    '121212',
    '789012',
    '482482',
  ])
    expect((await use({ code, pin })).body.code).toBe('weak_pin');
  expect((await use({ code, pin: undefined })).body.code).toBe('pin_needed');

  const id = crypto.randomUUID();
  const lost = await use({ code, id });
  const again = await use({ code, id });
  expect([
    await statusOf(lost.body.token),
    await statusOf(again.body.token),
  ]).toEqual([401, 200]);
  expect((await use({ code, id: crypto.randomUUID() })).status).toBe(422);
  clock.advance(16 * 60_000);
  expect((await use({ code, id })).status).toBe(422);
});

test('a card ends when it is replaced, expires or its person is deactivated', async () => {
  const { admin, hire, cardFor } = await plantWithTablet(server);
  const [ana, bo] = [await hire(), await hire()];
  const [first, second, bos] = [
    await cardFor(ana.id),
    await cardFor(ana.id),
    await cardFor(bo.id),
  ];
  expect((await use(first)).body.code).toBe('code_expired');
  await admin.patch(`/admin/people/${bo.id}`, { active: false });
  expect((await use(bos)).body.code).toBe('deactivated');
  clock.advance(14 * DAY_MS);
  expect((await use(second)).body.code).toBe('code_expired');
});

test('a new card ends the PIN and the sessions, lifts the lock, and is logged and shown', async () => {
  const { admin, addWorker, cardFor, tryPin } = await plantWithTablet(server);
  const ana = await addWorker();
  const { code } = await cardFor(ana.id);
  expect((await ana.phone.request('GET', '/me')).status).toBe(401);
  expect((await tryPin(ana.employeeNumber)).status).toBe(422);
  await Promise.all([1, 2, 3, 4].map(() => tryPin(ana.employeeNumber)));
  expect((await tryPin(ana.employeeNumber)).status).toBe(429);

  const { token } = (await use({ code, pin: WRONG_PIN })).body;
  expect((await tryPin(ana.employeeNumber, WRONG_PIN)).status).toBe(200);
  expect((await clientFor(token).get('/inbox')).items[0]).toMatchObject({
    kind: 'card_made',
    actor: { id: admin.id },
  });
  expect((await admin.get('/admin/actions')).items[0].summary).toBe(
    'Made a new sign-in card for Ana (A001), whose balance was 0',
  );
});

test('someone with an address is mailed about a card, whatever their settings say', async () => {
  const send = vi.spyOn(server.services.mailer, 'send').mockResolvedValue();
  const { org, cardFor } = await plantWithTablet(server);
  const bo = await org.addPerson('Bo');
  await bo.patch('/me', { notificationSettings: { card_made: false } });
  await cardFor(bo.id);
  await expect
    .poll(
      () => send.mock.calls.find(([{ to }]) => to === bo.email)?.[0].subject,
      { timeout: 20_000 },
    )
    .toContain('sign-in card');
  send.mockRestore();
});

test("the list puts first those who need a card, and another organization's ids make none", async () => {
  const { org, admin, hire, cardFor } = await plantWithTablet(server);
  const [ana, bo] = [await hire(), await hire()];
  await cardFor(ana.id);
  const outsider = await (await server.newOrganization()).addPerson('Cy');
  const mixed = { userIds: [bo.id, outsider.id] };
  expect(
    (await admin.request('POST', '/admin/sign-in-cards', mixed)).status,
  ).toBe(404);
  expect(
    await admin.get(`/admin/sign-in-cards?teamId=${org.generalTeamId}`),
  ).toMatchObject({
    items: [
      { userId: bo.id, hasSignedIn: false, cardExpiresAt: null },
      { userId: ana.id, cardExpiresAt: expect.any(String) },
      { userId: admin.id, hasSignedIn: true },
    ],
    others: 0,
  });
});

test("on a shared device a card gives a shared session, but not on another organization's", async () => {
  const { admin, tablet, hire, cardFor } = await plantWithTablet(server);
  const other = await plantWithTablet(server);
  const { code } = await cardFor((await hire('manager')).id);
  expect((await use({ code, deviceToken: other.tablet.token })).status).toBe(
    422,
  );
  const { token, user } = (await use({ code, deviceToken: tablet.token })).body;
  expect(user.role).toBe('member');
  await admin.delete(`/admin/shared-devices/${tablet.id}`);
  expect(await statusOf(token)).toBe(401);
});

test('a phone link asks a shared device for the PIN, and works once, for two minutes', async () => {
  const { addWorker, onTablet } = await plantWithTablet(server);
  const ana = await addWorker();
  const shared = await onTablet(ana.employeeNumber);
  const ask = async (currentPin?: string) =>
    (await shared.request('POST', '/me/phone-link', { currentPin })).body;
  expect([(await ask()).code, (await ask(WRONG_PIN)).code]).toEqual([
    'pin_needed',
    'wrong_code',
  ]);

  const { code } = await ask(PIN);
  // A link sets no PIN, even if one is sent.
  const { token } = (await use({ code, pin: WRONG_PIN })).body;
  expect((await use({ code })).status).toBe(422);
  const late = await ask(PIN);
  clock.advance(2 * 60_000);
  expect((await use({ code: late.code })).body.code).toBe('code_expired');
  clock.advance(DAY_MS);
  expect(await statusOf(token)).toBe(200);
});
