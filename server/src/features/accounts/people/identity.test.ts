import { randomUUID } from 'node:crypto';
import { catalogOf } from '@frontline/core/catalog';
import { expect, test } from 'vitest';
import { createAuthenticator } from '../../../../test/authenticator.ts';
import { PATIENTLY } from '../../../../test/events.ts';
import { ideaAt } from '../../../../test/ideas.ts';
import { mailsTo } from '../../../../test/mail.ts';
import { rosterPlant } from '../../../../test/roster.ts';
import { startTestServer } from '../../../../test/server.ts';
import { signInByAddress } from '../../auth/signIn.ts';
import { createOrganization } from '../organizations/createOrganization.ts';

const server = await startTestServer();
const ANA = { displayName: 'Ana Lima', employeeNumber: 'E-0042' };

const claim = (domain: string) =>
  createOrganization(server.services, {
    name: 'Bakery',
    emailDomains: [domain],
    currency: 'EUR',
    hourlyCost: 30,
    adminEmail: `owner@${domain}`,
  });

test('someone without a mailbox is added once, found by number, and corrected', async () => {
  const { admin, at } = await rosterPlant(server);
  const body = { ...ANA, id: randomUUID() };
  await admin.post('/admin/accounts', body);
  expect(await admin.post('/admin/accounts', body)).toMatchObject({
    ...body,
    email: null,
  });
  const twin = await admin.request('POST', '/admin/accounts', {
    ...ANA,
    employeeNumber: 'e-0042',
  });
  expect([twin.status, twin.body.code]).toEqual([409, 'number_taken']);

  const path = `/admin/people/${body.id}`;
  const refusalOf = async (change: object) =>
    (await admin.request('PATCH', path, change)).body.code;
  expect(await refusalOf({ role: 'admin' })).toBe('admin_needs_address');
  expect(await refusalOf({ employeeNumber: null })).toBe(
    'address_or_number_needed',
  );
  await admin.patch(path, {
    displayName: 'Ana Souza',
    employeeNumber: '0043',
    email: at('a.kqz'),
  });
  for (const q of ['souza', '0043', 'kqz@'])
    expect((await admin.get(`/admin/people?q=${q}`)).items).toMatchObject([
      { id: body.id },
    ]);
  expect(JSON.stringify(await admin.get('/admin/actions'))).toContain(
    'Added Ana Lima (E-0042) as member',
  );

  await admin.delete(`${path}/invitation`);
  await admin.post('/admin/accounts', { ...ANA, employeeNumber: '0043' });
});

test('replacing the address of someone who has signed in is asked for, and signs them out', async () => {
  const { org, admin, at } = await rosterPlant(server);
  const bo = await org.addPerson('Bo');
  const [path, email] = [`/admin/people/${bo.id}`, at('bo.park')];
  expect((await admin.request('PATCH', path, { email })).status).toBe(422);
  expect(await admin.patch(path, { email, movesSignIn: true })).toMatchObject({
    email,
    displayName: 'Bo',
  });
  expect((await bo.request('GET', '/me')).status).toBe(401);
});

test('an admin who borrows an account by its address cannot hide it from its owner', async () => {
  const { org, admin, at } = await rosterPlant(server);
  const bo = await org.addPerson('Bo');
  for (const email of [at('olga2'), bo.email])
    await admin.patch(`/admin/people/${bo.id}`, { email, movesSignIn: true });
  await expect
    .poll(async () => (await mailsTo(server, bo.email)).at(-1)?.text, PATIENTLY)
    .toMatch(/Olga.* changed the address/);
  const { token } = await signInByAddress(server.services, bo.email);
  expect((await server.clientFor(token).get('/inbox')).items).toContainEqual(
    expect.objectContaining({ kind: 'address_changed', read: false }),
  );
});

test('whoever had the earlier address keeps no passkey, PIN or code', async () => {
  const { org, admin, at } = await rosterPlant(server);
  const bo = await org.addPerson('Bo');
  const device = createAuthenticator(server.services.config.publicUrl);
  await bo.post(
    '/me/passkeys',
    device.create(await bo.post('/me/passkeys/options')),
  );
  await bo.put('/me/pin', { pin: '483917' });
  const { code } = await bo.post('/me/phone-link');
  await admin.patch(`/admin/people/${bo.id}`, {
    email: at('bo.park'),
    movesSignIn: true,
  });

  const { token } = await signInByAddress(server.services, at('bo.park'));
  const owner = server.clientFor(token);
  expect([
    (await owner.get('/me/passkeys')).items,
    (await owner.get('/me/access')).hasPin,
  ]).toEqual([[], false]);
  expect(
    (await server.stranger.request('POST', '/auth/card', { code })).status,
  ).toBe(422);
});

test("an invitation is in the inviter's language", async () => {
  const { admin, at } = await rosterPlant(server);
  await admin.patch('/me', { locale: 'es' });
  await admin.post('/admin/people', { emails: at('ana') });
  await expect
    .poll(async () => (await mailsTo(server, at('ana')))[0]?.subject, PATIENTLY)
    .toBe(catalogOf('es')['mail.invitation.subject']);
});

test('a person chooses a language, or follows the device again', async () => {
  const { admin } = await rosterPlant(server);
  expect((await admin.patch('/me', { locale: 'es' })).locale).toBe('es');
  expect((await admin.patch('/me', { displayName: 'Olga B' })).locale).toBe(
    'es',
  );
  expect((await admin.patch('/me', { locale: null })).locale).toBeNull();
});

test('a domain with an umlaut is one domain, however it is spelled', async () => {
  const { admin } = await rosterPlant(server);
  const { items } = await admin.post('/admin/people', {
    emails: 'ana@Bäckerei.test\nana@xn--bckerei-5wa.test',
  });
  expect(items).toMatchObject([
    { outcome: 'invited' },
    { outcome: 'duplicate' },
  ]);
  expect(
    await admin.post('/auth/domain-check', { email: 'ana@bäckerei.test' }),
  ).toEqual({ organizationFound: true });
});

test("a claimed domain frees its people's tasks, and leaves an account that has a number", async () => {
  const { admin, load } = await rosterPlant(server);
  const domain = `${randomUUID()}.test`;
  const { items } = await load(
    `ID,Name,Email\n,Ana,ana@${domain}\n2,Bo,bo@${domain}`,
  );
  const [ana, bo] = items.map(({ userId }) => userId);
  const idea = await ideaAt('potential', admin);
  const tasks = `/ideas/${idea.id}/tasks`;
  await admin.post(tasks, { text: 'Order the bin', assigneeId: ana });

  await claim(domain);
  expect((await admin.get(tasks)).items).toMatchObject([{ assigneeId: null }]);
  expect(await admin.get(`/admin/people/${bo}`)).toMatchObject({
    active: true,
    email: null,
  });
});
