import { randomUUID } from 'node:crypto';
import type { InviteResult } from '@frontline/core';
import { afterAll, expect, test } from 'vitest';
import { listen, PATIENTLY } from '../../../../test/events.ts';
import { ideaAt } from '../../../../test/ideas.ts';
import { smtpReply, startMailServer } from '../../../../test/mail.ts';
import { startTestServer } from '../../../../test/server.ts';
import { signInByAddress } from '../../auth/signIn.ts';

const offered: string[] = [];
const smtp = await startMailServer({
  onRcptTo({ address }, _session, done) {
    offered.push(address);
    done(
      address.startsWith('typo') ? smtpReply('550 No such user') : undefined,
    );
  },
});
afterAll(smtp.close);
const server = await startTestServer({ smtpUrl: smtp.url });
const triesTo = (email: string) => offered.filter((to) => to === email).length;
const signIn = (email: string) => signInByAddress(server.services, email);

async function setUp() {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Olga', { role: 'admin' });
  async function invite(email: string, role = 'member') {
    const { items } = await admin.post('/admin/people', {
      emails: email,
      role,
    });
    return `/admin/people/${items[0].person.id}`;
  }
  return { org, admin, invite, at: (name: string) => `${name}@${org.domain}` };
}

test('a refused invitation is tried once and shown, and a corrected one is sent', async () => {
  const { admin, invite, at } = await setUp();
  const path = await invite(at('typo'));
  await expect
    .poll(() => admin.get(path), PATIENTLY)
    .toMatchObject({ invitationRefused: true });

  const correction = { email: at('ana'), expected: { email: at('typo') } };
  await admin.patch(path, correction);
  expect(await admin.patch(path, correction)).toMatchObject({
    email: at('ana'),
    displayName: 'Ana',
    invitationRefused: false,
  });
  await expect.poll(() => triesTo(at('ana')), PATIENTLY).toBe(1);
  expect(triesTo(at('typo'))).toBe(1);
  expect(path).toContain((await signIn(at('ana'))).user.id);
});

test("an invitation cannot move to anyone else's address", async () => {
  const { admin, invite, at } = await setUp();
  const other = await setUp();
  await other.invite('temp@agency.test');
  const path = await invite(at('ana'));
  for (const email of [admin.email, other.at('new'), 'temp@agency.test'])
    expect(await admin.request('PATCH', path, { email })).toMatchObject({
      status: 409,
      body: { code: 'address_taken' },
    });
});

test('an invitation is sent again once, however often that is asked', async () => {
  const { admin, invite, at } = await setUp();
  const path = await invite(at('ana'));
  await Promise.all([1, 2].map(() => admin.post(`${path}/invitation`)));
  await invite(at('last'));
  await expect.poll(() => triesTo(at('last')), PATIENTLY).toBe(1);
  expect(triesTo(at('ana'))).toBe(2);
});

test('a withdrawn invitation is gone, and its address is free', async () => {
  const { admin, invite } = await setUp();
  const other = await setUp();
  const email = 'kim@agency.test';
  const path = await invite(email, 'admin');
  await admin.delete(`${path}/invitation`);
  await admin.delete(`${path}/invitation`);

  expect((await admin.get('/admin/people')).items).toHaveLength(1);
  expect((await admin.request('PATCH', path, { active: true })).status).toBe(
    404,
  );
  await expect(signIn(email)).rejects.toMatchObject({
    code: 'no_organization',
  });
  await other.invite(email);
  expect((await signIn(email)).user.orgId).toBe(other.org.id);
});

test('a used invitation cannot be corrected, sent or withdrawn', async () => {
  const { admin, invite, at } = await setUp();
  const path = await invite(at('ana'));
  await signIn(at('ana'));
  for (const { body } of [
    await admin.request('PATCH', path, { email: at('bo') }),
    await admin.request('POST', `${path}/invitation`),
    await admin.request('DELETE', `${path}/invitation`),
  ])
    expect(body.code).toBe('invitation_used');
});

test("a first sign-in reaches an admin's open screen", async () => {
  const { admin, invite, at } = await setUp();
  await invite(at('ana'));
  const stream = await listen(server, admin);
  const { user } = await signIn(at('ana'));
  await stream.hears({ type: 'people', userIds: [user.id] });
});

test('an invited admin counts only once they have signed in', async () => {
  const { admin, invite, at } = await setUp();
  await invite(at('ana'), 'admin');
  const stepDown = () =>
    admin.request('PATCH', `/admin/people/${admin.id}`, { role: 'member' });
  expect((await stepDown()).body.code).toBe('last_admin');
  await signIn(at('ana'));
  expect((await stepDown()).status).toBe(200);
});

test('a request sent again reports what it invited, and stores a correction', async () => {
  const { org, admin, at } = await setUp();
  const first = { id: randomUUID(), emails: ['ana', 'bo', 'cyy'].map(at) };
  const reply = await admin.post('/admin/people', first);
  expect(await admin.post('/admin/people', first)).toEqual(reply);
  await signIn(at('bo'));

  const teamIds = [await org.addTeam('Packing')];
  const { items } = await admin.post('/admin/people', {
    id: first.id,
    emails: ['ana', 'cy'].map(at),
    role: 'manager',
    teamIds,
  });
  expect(
    items.map(({ text, outcome }: InviteResult) => [text, outcome]),
  ).toEqual([
    [at('ana'), 'invited'],
    [at('cy'), 'invited'],
    [at('cyy'), 'withdrawn'],
  ]);
  expect((await admin.get('/admin/people')).items).toMatchObject([
    { displayName: 'Ana', role: 'manager', teamIds },
    { displayName: 'Bo', role: 'member' },
    { displayName: 'Cy', role: 'manager', teamIds },
    { displayName: 'Olga' },
  ]);
});

test('an invitation that has earned points is not withdrawn, and the log shows where they move', async () => {
  const { admin, at } = await setUp();
  const id = randomUUID();
  const { items } = await admin.post('/admin/people', {
    id,
    emails: at('anna'),
  });
  const [{ person }] = items;
  const path = `/admin/people/${person.id}`;
  await ideaAt('experiment', admin, { collaborators: [person] });

  await admin.post('/admin/people', { id, emails: at('bo') });
  expect((await admin.request('DELETE', `${path}/invitation`)).body.code).toBe(
    'invitation_has_points',
  );
  const { pointBalance } = await admin.patch(path, { email: at('ana') });
  expect(JSON.stringify(await admin.get('/admin/actions'))).toContain(
    `${at('ana')}, with its balance of ${pointBalance}`,
  );
});

test('a list that is too long is refused before it is read', async () => {
  const { admin } = await setUp();
  const { body } = await admin.request('POST', '/admin/people', {
    emails: '< '.repeat(150_001),
  });
  expect(body.message).toContain('300,000 characters');
});

test("a long list is stored whole, and another organization's invitation does not wait for it", async () => {
  const [big, small] = [await setUp(), await setUp()];
  const emails = Array.from({ length: 450 }, (_, n) => big.at(`person.${n}`));
  const { items } = await big.admin.post('/admin/people', { emails });
  expect(items).toMatchObject(
    emails.map((text) => ({ text, outcome: 'invited' })),
  );

  await small.invite(small.at('ana'));
  await expect.poll(() => triesTo(small.at('ana')), PATIENTLY).toBe(1);
  expect(triesTo(big.at('person.199'))).toBe(0);
});

test('a sign-in code for a dead mailbox is a refusal, not an outage', async () => {
  const { at } = await setUp();
  expect(
    await server.stranger.request('POST', '/auth/code', { email: at('typo') }),
  ).toMatchObject({ status: 422, body: { code: 'mailbox_refused' } });
});
