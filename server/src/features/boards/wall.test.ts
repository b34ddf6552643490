import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import { listen, PATIENTLY } from '../../../test/events.ts';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { onPostgres, startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const { databaseUrl } = server.services.config;
const otherInstance = onPostgres
  ? await startTestServer({ databaseUrl })
  : server;

async function plant() {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const manager = await org.addPerson('Mara', { role: 'manager' });
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const team = `/teams/${org.generalTeamId}`;
  const link = await manager.post(`${team}/wall-links`, { name: 'Canteen' });
  const wall = server.clientFor(link.token);
  const statusOf = async (token: string) =>
    (await server.clientFor(token).request('GET', `${team}/board`)).status;
  const follow = (instance = server) =>
    listen(instance, wall, `${team}/board/events`);
  return { org, ...crew, manager, admin, team, link, wall, statusOf, follow };
}

test('of the whole route table, a wall link reaches only its own team’s board', async () => {
  const { org, wall, ana, team } = await plant();
  const routes = server.app.routeTable.filter(
    ({ access }) => access !== 'public',
  );
  const reachedWith = async (id: string, skipped?: string) => {
    const reached: string[] = [];
    for (const { method, url } of routes) {
      if (url === skipped) continue;
      const address = url.replace(/:\w+|\*/g, id);
      const { status } = await wall.request(method, address);
      if (status !== 401) reached.push(`${method} ${url} ${status}`);
    }
    return reached.sort();
  };

  // Its own stream never ends, and has its tests below.
  expect(
    await reachedWith(org.generalTeamId, '/teams/:id/board/events'),
  ).toEqual(['GET /teams/:id/board 200', 'HEAD /teams/:id/board 200']);
  for (const id of [
    await org.addTeam('Maintenance'),
    (await server.newOrganization()).generalTeamId,
    (await ideaAt('relate', ana)).id,
    'not-an-id',
  ])
    expect(await reachedWith(id)).toEqual([]);
  expect((await ana.request('GET', `${team}/board/events`)).status).toBe(401);
});

test('a wall reads what a member reads, as nobody', async () => {
  const { ana, wall, team } = await plant();
  await ideaAt('draft', ana, { fields: { title: 'Still private' } });
  await ideaAt('verify', ana);
  const board = await wall.get(`${team}/board`);
  expect(board).toEqual({
    ...(await ana.get(`${team}/board`)),
    can: { leadHuddle: false, manageWalls: false },
  });
  expect(board.columns[2].count).toBe(1);
  expect(JSON.stringify(board)).not.toContain('Still private');
});

test('the token is given once, after the #, and is stored nowhere', async () => {
  const { org, admin, team, link } = await plant();
  expect(new URL(link.url).hash).toBe(`#${link.token}`);
  const listed = await admin.get(`${team}/wall-links`);
  expect(listed.items).toMatchObject([{ name: 'Canteen', works: true }]);
  const log = await admin.get('/admin/actions');
  expect(JSON.stringify(log)).toContain('Made a wall link');
  const rows = await org
    .scope()
    .db.selectFrom('wall_links')
    .selectAll()
    .execute();
  expect(JSON.stringify([listed, log, rows])).not.toContain(link.token);
});

test('a repeated request makes one link, and cannot bring a revoked one back', async () => {
  const { manager, admin, team, link, statusOf } = await plant();
  const repeat = (person) =>
    person.request('POST', `${team}/wall-links`, { id: link.id });
  const tokens = [link.token, (await repeat(manager)).body.token];
  expect(await Promise.all(tokens.map(statusOf))).toEqual([200, 200]);
  expect((await manager.get(`${team}/wall-links`)).items).toHaveLength(1);
  expect((await repeat(admin)).status).toBe(409);

  await admin.delete(`/wall-links/${link.id}`);
  await admin.delete(`/wall-links/${link.id}`);
  expect((await repeat(manager)).status).toBe(410);
  expect(await Promise.all(tokens.map(statusOf))).toEqual([401, 401]);
  expect((await manager.get(`${team}/wall-links`)).items).toEqual([]);
});

test('a team has at most twenty links', async () => {
  const { manager, team } = await plant();
  const make = () => manager.request('POST', `${team}/wall-links`);
  const replies = await Promise.all(Array.from({ length: 20 }, make));
  expect(replies.filter(({ status }) => status === 422)).toHaveLength(1);
});

test('revoking a link ends its stream on every instance, and no other link’s', async () => {
  const { ana, admin, team, link, follow } = await plant();
  const { token } = await admin.post(`${team}/wall-links`);
  const spared = await listen(
    otherInstance,
    server.clientFor(token),
    `${team}/board/events`,
  );
  const streams = [await follow(), await follow(otherInstance)];
  await admin.delete(`/wall-links/${link.id}`);
  await Promise.all(streams.map(({ ended }) => ended));

  await ideaAt('relate', ana);
  await expect.poll(() => spared.events.length, PATIENTLY).toBeGreaterThan(1);
});

test('a link goes dark with its maker, and the list says so', async () => {
  const { manager, admin, team, link, statusOf, follow } = await plant();
  const { ended } = await follow();
  await admin.patch(`/admin/people/${manager.id}`, { active: false });
  await ended;
  expect(await statusOf(link.token)).toBe(401);
  expect((await admin.get(`${team}/wall-links`)).items).toMatchObject([
    { works: false },
  ]);
});

test('a wall hears only that its board has changed, by another team’s task too', async () => {
  const { org, ana, follow } = await plant();
  const teamIds = [await org.addTeam('Packing')];
  const pia = await org.addPerson('Pia', { teamIds });
  const { events } = await follow(otherInstance);
  const heard = (count: number) =>
    expect
      .poll(() => events, PATIENTLY)
      .toEqual(Array(count).fill({ type: 'resync' }));

  await ideaAt('draft', ana);
  const theirs = await ideaAt('relate', pia);
  const tasks = `/ideas/${theirs.id}/tasks`;
  await pia.post(tasks, { text: 'Our own' });
  await pia.post(tasks, { text: 'Help us', teamId: org.generalTeamId });
  await heard(2);
  await pia.post(`/ideas/${theirs.id}/archive`);
  await heard(3);
});

test('a wall is given a picture’s next link long before the last one expires', async () => {
  const { ana, wall, team } = await plant();
  const { id } = await ideaAt('relate', ana);
  await mediaClient(server).upload(ana, id, await samplePhoto());
  const linkNow = async (): Promise<string> =>
    (await wall.get(`${team}/board`)).columns[0].items[0].thumbnailUrl;
  const works = async (link: string) => (await fetch(server.url + link)).ok;
  const first = await linkNow();
  server.clock.advance(DAY_MS);
  const second = await linkNow();
  expect([await works(first), await works(second)]).toEqual([true, true]);
  server.clock.advance(DAY_MS);
  expect([await works(first), await works(second)]).toEqual([false, true]);
});
