import { DAY_MS, MAX_REPORTS_A_DAY } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const { upload } = mediaClient(server);

async function setUp() {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const idea = await ideaAt('relate', crew.ana);
  return {
    ...crew,
    admin,
    idea,
    comment: async (): Promise<string> =>
      (await crew.ana.post(`/ideas/${idea.id}/comments`, { text: 'Rude' })).id,
    listed: async () => (await admin.get('/admin/reports')).items,
    notices: async () =>
      (await admin.get('/inbox')).items.filter(
        ({ kind }) => kind === 'reported',
      ),
  };
}

const report = (person, targetId: string, more = {}) =>
  person.request('POST', '/reports', {
    targetType: 'comment',
    targetId,
    ...more,
  });

test('admins hear once of a reported comment, and see it until it is removed', async () => {
  const { ana, bo, cy, admin, comment, listed, notices } = await setUp();
  const id = await comment();
  await report(bo, id, { reason: 'Insulting' });
  await Promise.all([report(bo, id), report(cy, id), report(cy, id)]);
  expect(await notices()).toMatchObject([{ detail: 'Insulting', count: 1 }]);
  expect(await listed()).toMatchObject([
    {
      id,
      comment: { text: 'Rude' },
      reportCount: 2,
      reports: [
        { reporter: { id: bo.id }, reason: 'Insulting' },
        { reporter: { id: cy.id }, reason: null },
      ],
    },
  ]);
  expect((await ana.get('/inbox')).items).toEqual([]);
  await admin.post(`/admin/comments/${id}/removal`, { reason: 'Insulting' });
  expect(await listed()).toEqual([]);
});

test('a dismissed report stays closed until the comment changes or someone else reports it', async () => {
  const { ana, bo, cy, admin, comment, listed } = await setUp();
  const id = await comment();
  const dismiss = () => admin.post(`/admin/reports/${id}/dismissal`);
  await report(bo, id);
  await dismiss();
  await dismiss();
  await report(bo, id);
  expect(await listed()).toEqual([]);
  await report(cy, id);
  expect(await listed()).toMatchObject([{ reportCount: 1 }]);
  await dismiss();
  await ana.patch(`/comments/${id}`, { text: 'Ruder' });
  await report(bo, id);
  expect(await listed()).toMatchObject([{ comment: { text: 'Ruder' } }]);
});

test('a picture is reported, on an archived idea too, but not from outside', async () => {
  const { ana, bo, admin, idea, listed } = await setUp();
  const { id } = (await upload(ana, idea.id, await samplePhoto())).body;
  await ana.post(`/ideas/${idea.id}/archive`);
  const eve = await (await server.newOrganization()).addPerson('Eve');
  expect((await report(eve, id, { targetType: 'media' })).status).toBe(404);
  await report(bo, id, { targetType: 'media' });
  expect(await listed()).toMatchObject([{ media: { id }, comment: null }]);
  await admin.delete(`/ideas/${idea.id}/media/${id}`, { reason: 'A face' });
  expect(await listed()).toEqual([]);
});

test('a person’s reports are bounded by the day, and the list is paged', async () => {
  const { bo, cy, di, admin, comment } = await setUp();
  const ids: string[] = [];
  while (ids.length < 2 * MAX_REPORTS_A_DAY + 2) ids.push(await comment());
  const [first, second] = [ids.slice(0, 11), ids.slice(11)];
  const replies = await Promise.all(first.map((id) => report(bo, id)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  server.clock.advance(DAY_MS);
  for (const id of first) expect((await report(bo, id)).status).toBe(200);
  for (const [place, id] of second.entries())
    await report(place % 2 ? cy : di, id);

  const page = await admin.get('/admin/reports');
  const rest = await admin.get(`/admin/reports?cursor=${page.nextCursor}`);
  const listedIds = [...page.items, ...rest.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(ids.sort());
});

test('a report that is settled, in any way, is read for every admin', async () => {
  const { ana, bo, admin, idea, comment, notices } = await setUp();
  const [kept, removed, deleted] = [
    await comment(),
    await comment(),
    await comment(),
  ];
  const photo = (await upload(ana, idea.id, await samplePhoto())).body.id;
  for (const id of [kept, removed, deleted]) await report(bo, id);
  await report(bo, photo, { targetType: 'media' });
  const unread = async () => (await notices()).filter(({ read }) => !read);

  await admin.post(`/admin/reports/${kept}/dismissal`);
  expect(await unread()).toHaveLength(3);
  await admin.post(`/admin/comments/${removed}/removal`, { reason: 'Rude' });
  await ana.delete(`/comments/${deleted}`);
  expect(await unread()).toHaveLength(1);
  await ana.delete(`/ideas/${idea.id}/media/${photo}`);
  expect(await unread()).toEqual([]);
});
