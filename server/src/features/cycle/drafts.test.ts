import { expect, test } from 'vitest';
import { addCrew, ideaAt, idsIn } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const org = await server.newOrganization();
const { ana, bo } = await addCrew(org);

test('a draft sent twice at once, or again later, is one draft; so is its submit', async () => {
  const draft = {
    id: crypto.randomUUID(),
    title: '  Labels  ',
    relateText: 'Too far',
  };
  await Promise.all([ana.post('/ideas', draft), ana.post('/ideas', draft)]);
  expect(await ana.post('/ideas', { ...draft, title: 'Other' })).toMatchObject({
    title: 'Labels',
    step: 'draft',
    teamId: org.generalTeamId,
  });
  expect((await bo.request('POST', '/ideas', draft)).status).toBe(409);

  const submitted = await ana.post(`/ideas/${draft.id}/submit`);
  expect(await ana.post(`/ideas/${draft.id}/submit`)).toEqual(submitted);
  expect(submitted.step).toBe('relate');
});

test('only its author sees a draft, even a collaborator-to-be or an admin', async () => {
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const { id } = await ideaAt('draft', ana, {
    collaborators: [bo],
    fields: { title: 'Secret zebra' },
  });
  for (const other of [bo, admin]) {
    for (const path of ['', '/card', '/timeline'])
      expect((await other.request('GET', `/ideas/${id}${path}`)).status).toBe(
        404,
      );
    for (const list of [
      '',
      '?filter=mine',
      '?q=zebra',
      '?step=draft',
      '/similar?q=zebra',
    ])
      expect(await idsIn(other, `/ideas${list}`)).not.toContain(id);
  }
  await ana.post(`/ideas/${id}/tasks`, { text: 'Secret', assigneeId: bo.id });
  expect((await bo.get('/your-turn')).tasks).toEqual([]);
  expect((await bo.get('/inbox')).items).toEqual([]);
  expect(await idsIn(ana, '/ideas?filter=mine')).toContain(id);
});

test('a draft can be discarded, and a submitted idea cannot', async () => {
  const [draft, submitted] = [
    await ideaAt('draft', ana),
    await ideaAt('relate', ana),
  ];
  await ana.delete(`/ideas/${draft.id}`);
  expect((await ana.request('GET', `/ideas/${draft.id}`)).status).toBe(404);
  expect((await ana.request('DELETE', `/ideas/${submitted.id}`)).status).toBe(
    422,
  );
});

test.each([
  [{ title: 'ab' }, 'The title needs at least 3 characters'],
  [{ title: '👍'.repeat(121) }, 'The title can have at most 120 characters'],
  [{ relateText: ' \n ' }, 'The problem is required'],
  [{ relateText: 'a\0b' }, 'The problem has a character that cannot be stored'],
])('bad input is named: %#', async (fields, message) => {
  const reply = await ana.request('POST', '/ideas', {
    title: 'Labels',
    relateText: 'Too far',
    ...fields,
  });
  expect(reply).toMatchObject({ status: 400, body: { message } });
});
