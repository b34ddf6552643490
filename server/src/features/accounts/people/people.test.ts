import { randomUUID } from 'node:crypto';
import type { Account, Colleague, InviteResult } from '@frontline/core';
import { describe, expect, test, vi } from 'vitest';
import type { Client } from '../../../../test/client.ts';
import { ideaAt } from '../../../../test/ideas.ts';
import { mailsTo, signInByCode } from '../../../../test/mail.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();

async function setUp() {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Olga', { role: 'admin' });
  return { org, admin, at: (name: string) => `${name}@${org.domain}` };
}

async function allPages<Item>(client: Client, path: string) {
  const items: Item[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await client.get(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

describe('inviting', () => {
  test('reports on each line, and changes no existing account', async () => {
    const { org, admin, at } = await setUp();
    const other = await setUp();
    await other.admin.post('/admin/people', { emails: 'shared@agency.test' });
    const gone = await org.addPerson('Gone');
    await admin.patch(`/admin/people/${gone.id}`, { active: false });
    const emails = [
      'Who',
      `Ana Lima <${at('a')}>`,
      at('A'),
      admin.email,
      gone.email,
      'bo@',
      other.at('new'),
      other.admin.email,
      'shared@agency.test',
    ];

    const { items } = await admin.post('/admin/people', {
      emails,
      role: 'manager',
    });
    expect(items.map(({ outcome }: InviteResult) => outcome)).toEqual([
      'no_address',
      'invited',
      'duplicate',
      'has_account',
      'deactivated',
      'invalid',
      'other_organization',
      'other_organization',
      'other_organization',
    ]);
    expect(items[7].person).toBeNull();
    expect((await admin.get('/admin/people')).items).toMatchObject([
      { displayName: 'Ana Lima', role: 'manager', hasSignedIn: false },
      { displayName: 'Gone', active: false },
      { displayName: 'Olga', role: 'admin' },
    ]);
  });

  test('sent twice at once, makes one account and one mail', async () => {
    const { org, admin, at } = await setUp();
    const teamIds = [await org.addTeam('Packing')];
    await Promise.all(
      [1, 2].map(() =>
        admin.post('/admin/people', { emails: at('bo'), teamIds }),
      ),
    );
    await vi.waitFor(
      async () =>
        expect(await mailsTo(server, at('bo'))).toMatchObject([
          { text: expect.stringContaining('Olga has invited you') },
        ]),
      20_000,
    );
    expect((await signInByCode(server, at('bo'))).user.teamIds).toEqual(
      teamIds,
    );
    expect((await admin.get('/admin/actions')).items).toMatchObject([
      { summary: `Invited ${at('bo')} as member` },
    ]);
  });

  test.each([
    ['', 'no_address'],
    ['ana@acme', 'no_address'],
    ['a@acme.test\n'.repeat(1001), 'too_many_addresses'],
  ])('refuses a list that it cannot use (%#)', async (emails, code) => {
    const { admin } = await setUp();
    expect(
      await admin.request('POST', '/admin/people', { emails }),
    ).toMatchObject({ status: 422, body: { code } });
  });
});

describe('changing an account', () => {
  test('someone left without a team is in General', async () => {
    const { org, admin } = await setUp();
    const ana = await org.addPerson('Ana', {
      teamIds: [await org.addTeam('Packing')],
    });
    await admin.patch(`/admin/people/${ana.id}`, { teamIds: [] });
    expect((await ana.get('/me')).teamIds).toEqual([org.generalTeamId]);
  });

  test('a new role holds from the next request', async () => {
    const { org, admin } = await setUp();
    const ana = await org.addPerson('Ana', { role: 'admin' });
    await ana.get('/admin/people');
    await admin.patch(`/admin/people/${ana.id}`, { role: 'member' });
    expect((await ana.request('GET', '/admin/people')).status).toBe(403);
  });

  test("another organization's person or team is 404, and nothing changes", async () => {
    const { org, admin, at } = await setUp();
    const other = await setUp();
    const ana = await org.addPerson('Ana');
    const teamIds = [other.org.generalTeamId];
    const replies = [
      await admin.request('PATCH', `/admin/people/${other.admin.id}`, {
        active: false,
      }),
      await admin.request('PATCH', `/admin/people/${ana.id}`, {
        role: 'admin',
        teamIds,
      }),
      await admin.request('POST', '/admin/people', {
        emails: at('bo'),
        teamIds,
      }),
      await admin.request('GET', `/admin/people?teamId=${teamIds[0]}`),
      await admin.request(
        'DELETE',
        `/admin/teams/${teamIds[0]}/members/${ana.id}`,
      ),
    ];
    expect(replies.map(({ status }) => status)).toEqual([
      404, 404, 404, 404, 404,
    ]);
    expect((await admin.get('/admin/people')).items).toMatchObject([
      { role: 'member' },
      { role: 'admin' },
    ]);
    expect((await admin.get('/admin/actions')).items).toEqual([]);
  });

  test.each([{ role: 'manager' }, { active: false }])(
    'the last admin is refused %j',
    async (change) => {
      const { admin } = await setUp();
      expect(
        await admin.request('PATCH', `/admin/people/${admin.id}`, change),
      ).toMatchObject({ status: 422, body: { code: 'last_admin' } });
    },
  );

  test('of eight admins who step down at once, one stays', async () => {
    const { org, admin } = await setUp();
    const admins = [admin];
    while (admins.length < 8)
      admins.push(await org.addPerson('Admin', { role: 'admin' }));
    const replies = await Promise.all(
      admins.map((person, index) =>
        person.request(
          'PATCH',
          `/admin/people/${person.id}`,
          index % 2 ? { role: 'member' } : { active: false },
        ),
      ),
    );
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(7);
  });
});

test('a vote opens to everyone and closes again as teammates arrive and leave', async () => {
  const { org, admin, at } = await setUp();
  const teamIds = [await org.addTeam('Packing')];
  const author = await org.addPerson('Ana', { teamIds });
  const bo = await org.addPerson('Bo', { teamIds });
  const outsider = await org.addPerson('Di');
  await ideaAt('verify', author);
  const isOpen = async () =>
    (await outsider.get('/ideas?filter=verify')).items.length === 1;

  await admin.post('/admin/people', { emails: at('cy'), teamIds });
  expect(await isOpen()).toBe(true);
  await signInByCode(server, at('cy'));
  expect(await isOpen()).toBe(false);
  for (const [leave, comeBack] of [
    [{ active: false }, { active: true }],
    [{ role: 'manager' }, { role: 'member' }],
    [{ teamIds: [] }, { teamIds }],
  ]) {
    await admin.patch(`/admin/people/${bo.id}`, leave);
    expect(await isOpen()).toBe(true);
    await admin.patch(`/admin/people/${bo.id}`, comeBack);
    expect(await isOpen()).toBe(false);
  }
});

test('a newcomer is named after their address', async () => {
  const { admin, at } = await setUp();
  const { items } = await admin.post('/admin/people', {
    emails: at('émile.müller-roth+l2'),
  });
  expect(items[0].person.displayName).toBe('Émile Müller-Roth');
});

test('notification settings change one at a time', async () => {
  const { admin } = await setUp();
  await admin.patch('/me', { notificationSettings: { nudged: false } });
  const me = await admin.patch('/me', {
    notificationSettings: { stalled: false },
  });
  expect(me).toMatchObject({
    displayName: 'Olga',
    notificationSettings: { nudged: false, stalled: false },
  });
});

describe('finding people', () => {
  test('ignores case, accents and word order, and takes no wildcard', async () => {
    const { org, admin } = await setUp();
    await (
      await org.addPerson('New')
    ).patch('/me', { displayName: 'José Søren Müller' });
    const found = async (q: string) =>
      (await admin.get(`/people?q=${encodeURIComponent(q)}`)).items.length;
    for (const q of ['jose', 'MULLER, Jo', ' søren ', 'person2@'])
      expect(await found(q), q).toBe(1);
    for (const q of ['%', '_', 'jose olga']) expect(await found(q), q).toBe(0);
  });

  test('pages through teammates and then the others, each once, without the deactivated', async () => {
    const { org, admin } = await setUp();
    const teamIds = [await org.addTeam('Packing')];
    for (let n = 0; n < 20; n++) await org.addPerson('字'.repeat(80));
    for (let n = 0; n < 25; n++) await org.addPerson('Ana', { teamIds });
    const gone = await org.addPerson('Gone');
    await admin.patch(`/admin/people/${gone.id}`, { active: false });

    const colleagues = await allPages<Colleague>(admin, '/people?q=');
    expect(colleagues.map(({ isTeammate }) => isTeammate)).toEqual([
      ...Array(21).fill(true),
      ...Array(25).fill(false),
    ]);
    expect(new Set(colleagues.map(({ id }) => id)).size).toBe(46);
    expect(await allPages<Account>(admin, '/admin/people?q=')).toHaveLength(47);
    expect(
      await allPages<Account>(admin, `/admin/people?teamId=${teamIds[0]}`),
    ).toHaveLength(25);
  });
});

describe('teams', () => {
  test('have one name each, and a repeated create makes one', async () => {
    const { org, admin } = await setUp();
    const body = { id: randomUUID(), name: 'Packing' };
    expect(await admin.post('/admin/teams', body)).toEqual(
      await admin.post('/admin/teams', body),
    );
    expect(
      (await admin.request('POST', '/admin/teams', { name: ' PACKING ' }))
        .status,
    ).toBe(409);
    expect(
      (
        await admin.request('PATCH', `/admin/teams/${org.generalTeamId}`, {
          name: 'packing',
        })
      ).status,
    ).toBe(409);
    await admin.patch(`/admin/teams/${body.id}`, { name: 'Dispatch' });
    expect((await admin.get('/teams')).items).toMatchObject([
      { name: 'Dispatch' },
      { name: 'General' },
    ]);
  });

  test('show a newcomer at once, although their list is cached', async () => {
    const { admin, at } = await setUp();
    const size = async () =>
      (await admin.get('/admin/teams')).items[0].activeMemberCount;
    expect(await size()).toBe(1);
    await admin.post('/admin/people', { emails: at('bo') });
    expect(await size()).toBe(2);
    await signInByCode(server, at('cy'));
    expect(await size()).toBe(3);
  });

  test('are managed by their members who are managers', async () => {
    const { org, admin } = await setUp();
    const team = await org.addTeam('Assembly');
    const mia = await org.addPerson('Mia', { role: 'manager' });
    for (const { id } of [mia, admin, mia])
      await admin.put(`/admin/teams/${team}/members/${id}`);
    expect((await mia.get('/me')).teamIds).toEqual([team, org.generalTeamId]);
    expect((await admin.get('/admin/teams')).items[0]).toMatchObject({
      managerIds: [mia.id],
      activeMemberCount: 2,
    });
    await admin.delete(`/admin/teams/${team}/members/${mia.id}`);
    expect((await admin.get('/admin/teams')).items[0]).toMatchObject({
      managerIds: [],
      activeMemberCount: 1,
    });
  });
});
