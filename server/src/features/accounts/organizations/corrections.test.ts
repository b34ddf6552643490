import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ideaAt } from '../../../../test/ideas.ts';
import { signInByCode } from '../../../../test/mail.ts';
import { startTestServer } from '../../../../test/server.ts';
import { signInByAddress } from '../../auth/signIn.ts';

const server = await startTestServer();
const { operator, stranger } = server;

const setUp = (domain: string, adminEmail = `olga@${domain}`) =>
  operator.post('/operator/organizations', {
    name: 'Acme',
    emailDomains: [domain],
    currency: 'EUR',
    hourlyCost: 25,
    adminEmail,
  });
const correct = ({ id }: { id: string }, change: object) =>
  operator.request('PATCH', `/operator/organizations/${id}`, change);
const isKnown = async (email: string) =>
  (await stranger.post('/auth/domain-check', { email })).organizationFound;

test("a typo in the name, the domain and the first admin's address is put right", async () => {
  const org = await setUp('amce.test');
  const change = {
    name: 'Acme Works',
    emailDomains: ['acme.test'],
    adminEmail: 'olga@acme.test',
  };
  await correct(org, change);
  const { body } = await correct(org, change);

  expect(body).toMatchObject({
    name: 'Acme Works',
    emailDomains: ['acme.test'],
    admins: [{ email: 'olga@acme.test', hasSignedIn: false }],
  });
  expect((await operator.get('/operator/organizations')).items).toEqual([body]);
  expect(await isKnown('olga@amce.test')).toBe(false);
  expect((await signInByCode(server, 'olga@acme.test')).user.role).toBe(
    'admin',
  );
});

test('in a running organization a named admin joins the others, and invitations stay', async () => {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Olga', { role: 'admin' });
  await org.addPerson('Invited', { role: 'admin', signedIn: false });
  const gone = await org.addPerson('Gone');
  await admin.patch(`/admin/people/${gone.id}`, { active: false });

  const { body } = await correct(org, {
    emailDomains: [org.domain, 'more.test'],
    adminEmail: gone.email,
  });
  expect(body.admins).toHaveLength(3);
  expect((await gone.request('GET', '/me')).status).toBe(401);
  expect((await admin.get('/me')).organization.emailDomains).toContain(
    'more.test',
  );
});

test('an invited admin who is replaced keeps their points', async () => {
  const org = await server.newOrganization();
  const olga = await org.addPerson('Olga', { role: 'admin', signedIn: false });
  const ana = await org.addPerson('Ana');
  await ideaAt('experiment', ana, { collaborators: [olga] });

  const { body } = await correct(org, { adminEmail: ana.email });
  expect(body.admins).toMatchObject([{ email: ana.email }]);
  const account = await ana.patch(`/admin/people/${olga.id}`, { active: true });
  expect(account.role).toBe('member');
  expect(account.pointBalance).toBeGreaterThan(0);
});

test('a refused correction changes nothing', async () => {
  const org = await setUp('one.test');
  await setUp('two.test');
  const codeOf = async (change: object) =>
    (await correct(org, { name: 'New', ...change })).body.code;
  expect(await codeOf({ emailDomains: ['two.test'] })).toBe('domain_taken');
  expect(await codeOf({ emailDomains: ['gmail.com'] })).toBe('public_domain');
  expect(await codeOf({ adminEmail: 'olga@two.test' })).toBe('address_taken');
  expect(await codeOf({ adminEmail: 'new@two.test' })).toBe('address_taken');
  expect(await codeOf({ expected: { name: 'Earlier' } })).toBe('edit_conflict');
  expect((await correct(org, {})).body).toMatchObject(org);
  expect((await correct({ id: randomUUID() }, {})).status).toBe(404);
});

test("adding a domain ends no other organization's account on a domain that was there before", async () => {
  const agency = await server.newOrganization();
  const admin = await agency.addPerson('Olga', { role: 'admin' });
  await admin.post('/admin/people', { emails: 'kim@later.test' });
  const { user } = await signInByAddress(server.services, 'kim@later.test');
  const org = await setUp('later.test');
  const setActive = (active: boolean) =>
    admin.patch(`/admin/people/${user.id}`, { active });

  await setActive(false);
  await correct(org, { emailDomains: ['later.test', 'latest.test'] });
  expect(await setActive(true)).toMatchObject({ active: true });
});

test('a currency is a real one, and one that was stored wrong can be corrected', async () => {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Olga', { role: 'admin' });
  await org
    .scope()
    .db.updateTable('organizations')
    .set({ currency: 'EUO' })
    .execute();
  const change = (body: object) =>
    admin.request('PATCH', '/admin/organization', body);

  expect((await change({ stallDays: 9 })).body.currency).toBe('EUO');
  expect((await change({ currency: 'USO' })).status).toBe(400);
  const inDong = { currency: 'VND', hourlyCost: 1_250_000.55 };
  expect(
    (await change({ ...inDong, expected: { currency: 'EUO' } })).body,
  ).toMatchObject(inDong);
});

test('an access request is corrected by its id, shown as handled, and dismissed for good', async () => {
  const listed = async () =>
    (await operator.get('/operator/access-requests')).items;
  const first = {
    id: randomUUID(),
    email: 'ana@nwe.test',
    orgName: 'Nwe',
    contact: 'Ana',
  };
  const second = { ...first, email: 'ana@new.test', orgName: 'New' };
  await stranger.post('/access-requests', first);
  await stranger.post('/access-requests', second);
  expect(await listed()).toMatchObject([{ ...second, handled: false }]);

  await setUp('new.test');
  expect(await listed()).toMatchObject([{ handled: true }]);
  await operator.delete(`/operator/access-requests/${first.id}`);
  await stranger.post('/access-requests', second);
  expect(await listed()).toEqual([]);
});
