import { expect, test } from 'vitest';
import {
  addCrew,
  advance,
  balanceOf,
  edit,
  ideaAt,
  idsIn,
  vote,
} from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const org = await server.newOrganization();
const { ana, bo, cy, di } = await addCrew(org);
const admin = await org.addPerson('Admin', { role: 'admin' });
const add = (by, id, person) =>
  by.request('POST', `/ideas/${id}/collaborators`, { userId: person.id });

test('anyone on an idea adds people; the author removes them, and they may leave', async () => {
  const { id } = await ideaAt('relate', ana, { collaborators: [bo] });
  const remove = async (by, person) =>
    (await by.request('DELETE', `/ideas/${id}/collaborators/${person.id}`))
      .status;
  expect([
    (await add(di, id, di)).status,
    (await add(admin, id, di)).status,
  ]).toEqual([403, 403]);
  await add(bo, id, cy);
  expect((await add(bo, id, cy)).body.collaboratorIds).toEqual([bo.id, cy.id]);
  expect(await idsIn(cy, '/ideas?filter=mine')).toContain(id);
  expect([
    await remove(bo, cy),
    await remove(ana, ana),
    await remove(ana, cy),
    await remove(bo, bo),
  ]).toEqual([403, 422, 200, 200]);
  expect(await idsIn(cy, '/ideas?filter=mine')).not.toContain(id);
});

test('an idea holds ten people, however many are added at once', async () => {
  const { id } = await ideaAt('relate', ana);
  const crowd = await Promise.all(
    Array.from({ length: 12 }, (_, index) => org.addPerson(`Helper ${index}`)),
  );
  const replies = await Promise.all(
    crowd.map((person) => add(ana, id, person)),
  );
  expect(replies.filter(({ body }) => body.code === 'full')).toHaveLength(3);
  expect((await ana.get(`/ideas/${id}`)).people).toHaveLength(10);
});

test('a request to join is seen by the idea’s people, who accept or decline it', async () => {
  const { id } = await ideaAt('relate', ana, { collaborators: [bo] });
  const askersSeenBy = async (person) =>
    (await person.get(`/ideas/${id}`)).joinRequests.map((asker) => asker.id);
  expect((await cy.post(`/ideas/${id}/join-requests`)).can.askToJoin).toBe(
    false,
  );
  await di.post(`/ideas/${id}/join-requests`);
  expect([(await askersSeenBy(bo)).length, await askersSeenBy(di)]).toEqual([
    2,
    [di.id],
  ]);
  expect(
    (await di.request('DELETE', `/ideas/${id}/join-requests/${cy.id}`)).status,
  ).toBe(403);

  await add(bo, id, cy);
  expect(await ana.delete(`/ideas/${id}/join-requests/${di.id}`)).toMatchObject(
    { joinRequests: [], collaboratorIds: [bo.id, cy.id] },
  );
});

test('an admin may add someone once nobody active is left, and nobody adds a deactivated person', async () => {
  const leaver = await org.addPerson('Leaver');
  const { id } = await ideaAt('relate', leaver);
  await admin.patch(`/admin/people/${leaver.id}`, { active: false });
  expect((await add(admin, id, bo)).status).toBe(200);
  expect((await advance(bo, id)).body.awarded).toEqual([
    { userId: bo.id, amount: 10 },
  ]);
  expect(
    (await add(ana, (await ideaAt('relate', ana)).id, leaver)).status,
  ).toBe(422);
});

test('an archived idea is read-only and keeps its points; whoever archived it restores it, unpaid', async () => {
  const author = await org.addPerson('Author');
  const { id } = await ideaAt('verify', author, { collaborators: [bo] });
  const post = (by, action, body = undefined) =>
    by.request('POST', `/ideas/${id}/${action}`, body);
  expect([
    (await post(bo, 'archive')).status,
    (await post(admin, 'archive')).status,
  ]).toEqual([403, 422]);
  expect(
    (await post(admin, 'archive', { reason: 'A duplicate' })).body.archived,
  ).toMatchObject({ step: 'verify', reason: 'A duplicate' });

  const refused = [
    await edit(author, id, { title: 'New' }),
    await advance(author, id),
    await vote(cy, id),
    await add(author, id, di),
    await post(cy, 'comments', { text: 'Hi' }),
  ];
  expect(refused.map(({ body }) => body.code)).toEqual(
    Array(5).fill('archived'),
  );
  expect(await idsIn(cy, '/ideas?filter=verify')).not.toContain(id);

  expect((await post(author, 'restore')).status).toBe(403);
  expect((await post(admin, 'restore')).body).toMatchObject({
    step: 'verify',
    archived: null,
  });
  expect(await idsIn(cy, '/ideas?filter=verify')).toContain(id);
  expect(await balanceOf(author)).toBe(10);
});

test('an admin restores what a deactivated person archived, and can make room on it', async () => {
  const leavers = [await org.addPerson('First'), await org.addPerson('Second')];
  const { id } = await ideaAt('relate', leavers[0], {
    collaborators: [leavers[1]],
  });
  await leavers[0].post(`/ideas/${id}/archive`);
  for (const leaver of leavers)
    await admin.patch(`/admin/people/${leaver.id}`, { active: false });
  expect((await admin.post(`/ideas/${id}/restore`)).step).toBe('relate');
  expect(
    (await admin.delete(`/ideas/${id}/collaborators/${leavers[1].id}`))
      .collaboratorIds,
  ).toEqual([]);
});
