import { expect, test } from 'vitest';
import { ideaAt } from '../../../test/ideas.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const org = await server.newOrganization();
const admin = await org.addPerson('Admin', { role: 'admin' });
const bo = await org.addPerson('Bo');
const { id } = await ideaAt('relate', admin);
const made = async (path: string, body: object) =>
  (await admin.post(path, body)).id;
const reward = { name: 'Tea', description: '', cost: 1, kind: 'benefit' };
const photo = await mediaClient(server).upload(admin, id, await samplePhoto());

/** For each route: an address, a field, and three values of which it has the first. */
const CHANGES = {
  '/me': ['/me', 'displayName', ['Admin', 'B', 'C']],
  '/admin/organization': ['/admin/organization', 'hourlyCost', [25, 50, 60]],
  '/admin/point-rules': ['/admin/point-rules', 'completed', [30, 40, 50]],
  '/admin/people/{id}': [
    `/admin/people/${bo.id}`,
    'role',
    ['member', 'manager', 'admin'],
  ],
  '/admin/teams/{id}': [
    `/admin/teams/${await org.addTeam('A')}`,
    'name',
    ['A', 'B', 'C'],
  ],
  '/admin/rewards/{id}': [
    `/admin/rewards/${await made('/admin/rewards', reward)}`,
    'stock',
    [null, 2, 3],
  ],
  '/tasks/{id}': [
    `/tasks/${await made(`/ideas/${id}/tasks`, { text: 'A' })}`,
    'text',
    ['A', 'B', 'C'],
  ],
  '/comments/{id}': [
    `/comments/${await made(`/ideas/${id}/comments`, { text: 'A' })}`,
    'text',
    ['A', 'B', 'C'],
  ],
  '/ideas/{id}/media/{mediaId}': [
    `/ideas/${id}/media/${photo.body.id}`,
    'caption',
    [null, 'B', 'C'],
  ],
} as const;

test.each(Object.entries(CHANGES))(
  'PATCH %s refuses to overwrite what its writer has not seen, and may be sent twice',
  async (_, [url, field, [seen, theirs, mine]]) => {
    const change = (value: unknown, expected: unknown) =>
      admin.request('PATCH', url, {
        [field]: value,
        expected: { [field]: expected },
      });
    expect((await change(theirs, seen)).body[field]).toBe(theirs);
    expect((await change(theirs, seen)).status).toBe(200);
    expect(await change(mine, seen)).toMatchObject({
      status: 409,
      body: { code: 'edit_conflict', unmet: [{ code: field }] },
    });
    expect((await change(mine, theirs)).body[field]).toBe(mine);
  },
);

test('every other PATCH names its version in another way', async () => {
  const { paths } = await server.stranger.get('/openapi.json');
  const others = Object.keys(paths).filter(
    (path) =>
      paths[path].patch && !(path in CHANGES) && !path.startsWith('/operator/'),
  );
  // By leaving pending only once, by `expectedUpdatedAt`, and by Upload-Offset.
  expect(others.sort()).toEqual([
    '/admin/redemptions/{id}',
    '/ideas/{id}',
    '/uploads/{id}',
  ]);
});
