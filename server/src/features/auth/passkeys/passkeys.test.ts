import { expect, test } from 'vitest';
import { createAuthenticator } from '../../../../test/authenticator.ts';
import { startTestServer } from '../../../../test/server.ts';

const SITE = 'https://ideas.example.test';
const fingerprint = Array(32).fill('AB').join(':');
const server = await startTestServer({
  publicUrl: SITE,
  appleAppIds: ['ABCDE12345.app.frontlineideas'],
  androidApp: {
    packageName: 'app.frontlineideas',
    sha256Fingerprints: [fingerprint],
  },
});
const { stranger } = server;
const org = await server.newOrganization();

async function enrol(device = createAuthenticator(SITE)) {
  const person = await org.addPerson('Ana');
  const reply = await person.request(
    'POST',
    '/me/passkeys',
    device.create(await person.post('/me/passkeys/options')),
  );
  const answer = async () =>
    device.get(await stranger.post('/auth/passkey/options'));
  return { person, reply, answer };
}

const verify = (answer: object) =>
  stranger.request('POST', '/auth/passkey/verify', answer);

test.each([
  ['the site and iOS', SITE],
  [
    'Android',
    `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`,
  ],
])('a passkey made on %s signs its owner in', async (_name, origin) => {
  const { person, answer } = await enrol(createAuthenticator(origin));
  const { body } = await verify(await answer());
  expect((await server.clientFor(body.token).get('/me')).id).toBe(person.id);
  expect((await person.get('/me/passkeys')).items).toMatchObject([
    { lastUsedAt: expect.any(String) },
  ]);
});

test('another site, or a device that did not check its user, cannot enrol', async () => {
  for (const device of [
    createAuthenticator('https://other.example.test'),
    createAuthenticator(SITE, { verifiesUser: false }),
  ])
    expect((await enrol(device)).reply.body.code).toBe('passkey_refused');
});

test("one person's challenge does not enrol another", async () => {
  const [ana, bo] = [await org.addPerson('Ana'), await org.addPerson('Bo')];
  const made = createAuthenticator(SITE).create(
    await ana.post('/me/passkeys/options'),
  );
  expect((await bo.request('POST', '/me/passkeys', made)).status).toBe(422);
});

test('an answer works once, and for five minutes', async () => {
  const { answer } = await enrol();
  const repeated = await answer();
  const replies = await Promise.all([verify(repeated), verify(repeated)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);

  const late = await answer();
  server.clock.advance(5 * 60_000);
  expect((await verify(late)).body.code).toBe('passkey_expired');
});

test('a wrong signature or unreadable data is refused with 422', async () => {
  const { answer } = await enrol();
  const { signature } = (await answer()).response;
  for (const damage of [
    { signature },
    { clientDataJSON: 'AAAA' },
    { authenticatorData: '' },
  ]) {
    const fresh = await answer();
    const { status, body } = await verify({
      ...fresh,
      response: { ...fresh.response, ...damage },
    });
    expect([status, body.code]).toEqual([422, 'passkey_refused']);
  }
});

test('only its owner can remove a passkey, and then it signs nobody in', async () => {
  const { person, reply, answer } = await enrol();
  const path = `/me/passkeys/${reply.body.id}`;
  expect(
    (await (await org.addPerson('Bo')).request('DELETE', path)).status,
  ).toBe(404);
  await person.delete(path);
  expect((await verify(await answer())).body.code).toBe('passkey_unknown');
});

test("a deactivated person's passkey gets 403", async () => {
  const { person, answer } = await enrol();
  const admin = await org.addPerson('Olga', { role: 'admin' });
  await admin.patch(`/admin/people/${person.id}`, { active: false });
  expect((await verify(await answer())).status).toBe(403);
});

test('the association files come from the settings', async () => {
  expect(await stranger.get('/.well-known/apple-app-site-association')).toEqual(
    { webcredentials: { apps: ['ABCDE12345.app.frontlineideas'] } },
  );
  expect(await stranger.get('/.well-known/assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'app.frontlineideas',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});
