import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@frontline/core';
import { describe, expect, test, vi } from 'vitest';
import { mailsTo, signInByCode } from '../../../../test/mail.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
const { operator, stranger } = server;

function setUp(domain: string, fields = {}) {
  return operator.request('POST', '/operator/organizations', {
    name: 'Acme',
    emailDomains: [domain],
    currency: 'EUR',
    hourlyCost: 25,
    adminEmail: `olga.berg@${domain}`,
    ...fields,
  });
}

async function isKnown(domain: string) {
  return (await stranger.post('/auth/domain-check', { email: `x@${domain}` }))
    .organizationFound;
}

describe('setting up an organization', () => {
  test('gives it a General team and an admin, who is mailed and can sign in', async () => {
    const { status, body } = await setUp('acme.test', {
      emailDomains: [' @ACME.test', 'acme.test', 'acme-works.test'],
      currency: 'eur',
    });
    expect(status).toBe(201);
    expect(body).toMatchObject({ currency: 'EUR', stallDays: 7 });
    expect(body.emailDomains.toSorted()).toEqual([
      'acme-works.test',
      'acme.test',
    ]);
    await vi.waitFor(
      async () =>
        expect(
          (await mailsTo(server, 'olga.berg@acme.test'))[0]?.text,
        ).toContain('you are its admin'),
      20_000,
    );

    const admin = await signInByCode(server, 'olga.berg@acme.test');
    expect(admin.user).toMatchObject({
      role: 'admin',
      displayName: 'Olga Berg',
      teams: [{ name: 'General' }],
      organization: body,
    });
    expect(await admin.get('/me')).toEqual(admin.user);
    expect((await admin.get('/teams')).items).toHaveLength(1);
  });

  test('is for the operator alone', async () => {
    const admin = await (
      await server.newOrganization()
    ).addPerson('Olga', { role: 'admin' });
    expect(
      (await admin.request('POST', '/operator/organizations', {})).status,
    ).toBe(401);
    expect(
      (await admin.request('GET', '/operator/access-requests')).status,
    ).toBe(401);
  });

  test.each(['gmail.com', 'Outlook.com', 'gmx.de', 'proton.me', 'icloud.com'])(
    'refuses the public domain %s',
    async (domain) => {
      expect(await setUp(domain)).toMatchObject({
        status: 422,
        body: { code: 'public_domain' },
      });
    },
  );

  test('gives a domain to one of several who ask at once', async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4].map((n) =>
        setUp('wanted.test', { adminEmail: `a${n}@wanted.test` }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      201, 409, 409, 409,
    ]);
  });

  test("leaves nothing behind when the admin's address is taken", async () => {
    await setUp('first.test');
    const reply = await setUp('second.test', {
      adminEmail: 'olga.berg@first.test',
    });
    expect(reply).toMatchObject({
      status: 409,
      body: { code: 'address_taken' },
    });
    expect(await isKnown('second.test')).toBe(false);
  });

  test('frees the addresses on its domain that another organization holds but does not use', async () => {
    const host = await (
      await server.newOrganization()
    ).addPerson('Olga', { role: 'admin' });
    await host.post('/admin/people', {
      emails: 'kim@beta.test',
      role: 'admin',
    });
    await host.post('/admin/people', { emails: 'lu@beta.test, mo@beta.test' });
    const lu = await signInByCode(server, 'lu@beta.test');
    const mo = await signInByCode(server, 'mo@beta.test');
    await host.patch(`/admin/people/${lu.user.id}`, { active: false });
    const gamma = await setUp('gamma.test', { adminEmail: 'jo@beta.test' });

    const beta = await setUp('beta.test', { adminEmail: 'kim@beta.test' });
    const homeOf = async (name: string) =>
      (await signInByCode(server, `${name}@beta.test`)).user.orgId;
    expect(await homeOf('kim')).toBe(beta.body.id);
    expect(await homeOf('lu')).toBe(beta.body.id);
    expect(await homeOf('mo')).toBe(mo.user.orgId);
    expect(await homeOf('jo')).toBe(gamma.body.id);
    expect(
      await host.request('PATCH', `/admin/people/${lu.user.id}`, {
        active: true,
      }),
    ).toMatchObject({ status: 422, body: { code: 'address_released' } });
    expect(
      (await host.post('/admin/people', { emails: 'kim@beta.test' })).items,
    ).toMatchObject([{ outcome: 'other_organization' }]);
  });

  test('sent twice with one id, happens once', async () => {
    const id = randomUUID();
    const first = await setUp('twice.test', { id });
    expect((await setUp('other.test', { id })).body).toEqual(first.body);
    expect(await isKnown('other.test')).toBe(false);
  });

  test('names a domain that it cannot read', async () => {
    const { status, body } = await setUp('x.test', {
      emailDomains: ['https://x.test/'],
    });
    expect([status, body.message]).toEqual([
      400,
      '"https://x.test/" is not a domain like company.com',
    ]);
  });
});

describe('access requests', () => {
  const ask = (email: string, fields = {}) =>
    stranger.request('POST', '/access-requests', {
      email,
      orgName: 'New Works',
      contact: 'Ana',
      ...fields,
    });

  test('reach the operator once, however often they are sent', async () => {
    const [first] = await Promise.all([
      ask('Ana@new.test'),
      ask('ana@new.test'),
      ask('ana@new.test'),
    ]);
    expect((await operator.get('/operator/access-requests')).items).toEqual([
      first.body,
    ]);
  });

  test("are not shown to someone who reuses another's id", async () => {
    const { body } = await ask('bo@new.test');
    expect((await ask('cy@new.test', { id: body.id })).status).toBe(409);
  });

  test('are limited for each address and day', async () => {
    for (const contact of 'abcde') await ask('di@new.test', { contact });
    expect((await ask('di@new.test')).status).toBe(429);
    server.clock.advance(DAY_MS);
    expect((await ask('di@new.test')).status).toBe(201);
  });
});

test('an admin changes the settings, and each change is recorded', async () => {
  const admin = await (
    await server.newOrganization()
  ).addPerson('Olga', { role: 'admin' });
  await admin.patch('/admin/organization', {});
  await admin.patch('/admin/organization', {
    currency: 'usd',
    hourlyCost: 31.5,
    stallDays: 7,
  });
  expect((await admin.get('/me')).organization).toMatchObject({
    currency: 'USD',
    hourlyCost: 31.5,
  });
  expect((await admin.get('/admin/actions')).items).toMatchObject([
    {
      actor: { displayName: 'Olga' },
      summary: 'Changed the hourly cost from 25 to 31.5',
    },
    { summary: 'Changed the currency from EUR to USD' },
  ]);
  expect(
    (await admin.request('PATCH', '/admin/organization', { hourlyCost: -1 }))
      .status,
  ).toBe(400);
});
