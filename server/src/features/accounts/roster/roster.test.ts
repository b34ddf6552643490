import { expect, test } from 'vitest';
import { hrSheet } from '../../../../test/hrSheet.ts';
import { outcomes, rosterPlant } from '../../../../test/roster.ts';
import { startTestServer } from '../../../../test/server.ts';
import { signInByAddress } from '../../auth/signIn.ts';

const server = await startTestServer();
const INVITATIONS = '/admin/roster/invitations';

test('a 600-row sheet is previewed, loaded, and loaded again without a change', async () => {
  const { org, admin, load, preview } = await rosterPlant(server);
  const { csv, people } = hrSheet(org.domain);
  const planned = await preview(csv);
  expect(planned).toMatchObject({ created: 600, skipped: 0, headingLine: 3 });
  expect(planned.newTeams).toHaveLength(7);
  expect((await admin.get('/admin/teams')).items).toHaveLength(1);

  const first = await load(csv, { toLine: '303' });
  const rest = await load(csv, { fromLine: '304' });
  expect([first.created, rest.created]).toEqual([300, 300]);
  const again = await load(csv);
  expect(again).toMatchObject({ unchanged: 600, newTeams: [] });
  expect(again.items).toMatchObject(
    people.map(({ team, ...person }) => ({ ...person, teams: [team] })),
  );
  expect((await admin.get('/admin/people?q=00002')).items).toMatchObject([
    { displayName: 'José Muñoz', email: null, locale: 'es' },
  ]);
  expect(await admin.get(INVITATIONS)).toEqual({ count: 150 });
});

test('two loads at once make each person and team once', async () => {
  const { org, admin, load } = await rosterPlant(server);
  const { csv } = hrSheet(org.domain, 30);
  const [one, other] = await Promise.all([load(csv), load(csv)]);
  expect(one.created + other.created).toBe(30);
  expect((await admin.get('/admin/teams')).items).toHaveLength(8);
});

test('invitations are a step of their own, and go once', async () => {
  const { admin, load, at } = await rosterPlant(server);
  const { items } = await load(`ID,Name,Email\n1,Ana,${at('ana')}\n2,Bo,`);
  const path = `/admin/people/${items[0]?.userId}`;
  expect(await admin.get(path)).toMatchObject({ invitationUnsent: true });
  expect(await admin.post(INVITATIONS)).toEqual({ count: 1 });
  expect(await admin.post(INVITATIONS)).toEqual({ count: 0 });
  expect(await admin.get(path)).toMatchObject({ invitationUnsent: false });
});

test('people are matched by number or by address, and an empty cell changes nothing', async () => {
  const { org, admin, load, at } = await rosterPlant(server);
  const cy = await org.addPerson('Cy');
  await load(`ID,Name,Email,Team,Role
    a1,Ana Lima,${at('ana')},Paint,Manager
    0042,Bo Park,,Paint,`);
  const roster = await load(`ID,Name,Email,Team,Role
    A1,Ana Souza,,,
    42,Bo Park,${at('bo')},paint;Dock,Forklift driver
    7,Cy Vega,${cy.email},,member`);
  expect(outcomes(roster)).toEqual([
    'updated',
    'updated unknown_role zeros_kept',
    'updated',
  ]);
  expect(roster.items.map(({ before }) => before)).toEqual([
    { displayName: 'Ana Lima' },
    { email: null, teams: ['Paint'] },
    { displayName: 'Cy', employeeNumber: null },
  ]);
  expect(await cy.get('/me')).toMatchObject({
    employeeNumber: '7',
    displayName: 'Cy Vega',
  });
  const bo = await admin.get(`/admin/people/${roster.items[1]?.userId}`);
  expect([bo.employeeNumber, bo.teamIds.length]).toEqual(['0042', 2]);
});

test('rows that disagree are skipped, and a shared address signs in nobody', async () => {
  const { load, at } = await rosterPlant(server);
  const roster = await load(`ID,Name,Email,Team
    1,Ana,,Paint
    1,Ana,,Dock
    2,Bo,,
    2,Cy,,
    3,Di,${at('desk')},
    4,Ed,${at('desk')},`);
  expect(outcomes(roster)).toEqual([
    'created',
    'skipped duplicate',
    'skipped duplicate',
    'skipped duplicate',
    'created shared_address',
    'created shared_address',
  ]);
  expect(roster.items[0]?.teams).toEqual(['Dock', 'Paint']);
  expect(roster.items[4]?.email).toBeNull();
});

test('a roster gives no account, and no points, to someone else', async () => {
  const { admin, load, at } = await rosterPlant(server);
  const other = await server.newOrganization();
  const { items } = await load(`ID,Name,Email
    1,Ana Lima,\n2,Bo Park,\n3,Cy Vega,${at('cy')}\n4,Di Chen,\n5,Ed Ali,${at('ed')}\n6,Flo Ruiz,${at('flo')}`);
  for (const { userId } of items.slice(0, 2))
    await admin.post('/admin/point-adjustments', {
      userId,
      amount: 50,
      reason: 'Carried over',
    });
  await signInByAddress(server.services, at('cy'));

  const roster = await load(`ID,Name,Email
    1,Ana Lima,${at('stranger')}
    2,New Hire,
    3,Cy Vega,${at('cy2')}
    4,Di Chen,${at('ed')}
    7,Gus Novak,${at('flo')}
    8,Hal Díaz,hal@${other.domain}
    ,Ida Peña,ida@${other.domain}`);
  expect(outcomes(roster)).toEqual([
    'unchanged address_kept',
    'skipped someone_else',
    'unchanged address_kept',
    'skipped two_accounts',
    'skipped someone_else',
    'created address_taken',
    'skipped address_taken',
  ]);
});

test('roles need to be roles, an admin needs an address, and the caller stays one', async () => {
  const { admin, load, at } = await rosterPlant(server);
  const titles = await load(`Name,Email,Role
    Ana,${at('ana')},Administrator\nBo,${at('bo')},Welder\nCy,${at('cy')},Painter`);
  expect(titles.notes).toMatchObject([{ code: 'job_titles' }]);
  expect(titles.items[0]?.role).toBe('member');

  const roles = await load(`ID,Name,Email,Role
    ,Olga,${admin.email},member\n1,Di,,admin\n,Ana,${at('ana')},Administradora`);
  expect(outcomes(roles)).toEqual([
    'unchanged own_role',
    'created admin_needs_address',
    'updated',
  ]);
  expect(JSON.stringify(await admin.get('/admin/actions'))).toContain(
    'from member to admin',
  );
});

test('those who are missing stay active until the admin deactivates them', async () => {
  const { org, admin, load } = await rosterPlant(server);
  const bo = await org.addPerson('Bo');
  const { missing } = await load('ID,Name\n1,Ana');
  const ids = missing.map(({ id }) => id);
  expect([ids.includes(bo.id), ids.includes(admin.id)]).toEqual([true, false]);
  expect(await bo.get('/me')).toMatchObject({ active: true });

  const deactivate = (...userIds: string[]) =>
    admin.request('POST', '/admin/roster/deactivations', { userIds });
  expect((await deactivate(bo.id, admin.id)).body.code).toBe('own_account');
  expect((await deactivate(bo.id)).body).toEqual({ count: 1 });
  expect((await deactivate(bo.id)).body).toEqual({ count: 0 });
  expect((await bo.request('GET', '/me')).status).toBe(403);
  expect(outcomes(await load(`Name,Email\nBo,${bo.email}`))).toEqual([
    'skipped deactivated',
  ]);
});
