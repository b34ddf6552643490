import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addCrew, ideaAt, idsIn } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function setUp() {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const idea = await ideaAt('relate', crew.ana, { collaborators: [crew.bo] });
  const url = `/ideas/${idea.id}/comments`;
  const count = async () =>
    (await crew.ana.get(`/ideas/${idea.id}`)).commentCount;
  return { org, ...crew, idea, url, count };
}

describe('posting', () => {
  test('lifts the idea in the Feed and leaves its version alone', async () => {
    const { ana, cy, idea, url } = await setUp();
    const later = await ideaAt('relate', ana);
    server.clock.advance(1000);
    const { status, body } = await cy.request('POST', url, {
      text: '  Try line 2  ',
    });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      text: 'Try line 2',
      author: { displayName: 'Cy' },
    });
    expect((await ana.get(url)).items).toEqual([body]);
    expect(await idsIn(ana, '/ideas')).toEqual([idea.id, later.id]);
    expect(await ana.get(`/ideas/${idea.id}`)).toMatchObject({
      updatedAt: idea.updatedAt,
      lastActivityAt: body.createdAt,
      commentCount: 1,
      unread: true,
    });
  });

  test('takes 1,000 emoji, and refuses 1,001 or none', async () => {
    const { ana, url } = await setUp();
    const post = async (text) =>
      (await ana.request('POST', url, { text })).status;
    expect(await post('👍'.repeat(1000))).toBe(201);
    expect(await post('👍'.repeat(1001))).toBe(400);
    expect(await post(' \n ')).toBe(400);
  });

  test.each([false, true])(
    'stores and tells once however often it is sent (mention: %s)',
    async (mention) => {
      const { ana, cy, url, count } = await setUp();
      const comment = {
        id: randomUUID(),
        text: 'Once',
        mentionIds: mention ? [ana.id, ana.id] : [],
      };
      const replies = await Promise.all(
        Array.from({ length: 8 }, () => cy.post(url, comment)),
      );
      for (const reply of replies) expect(reply).toEqual(replies[0]);
      expect(await count()).toBe(1);
      expect((await ana.get('/inbox')).items).toMatchObject([
        { kind: mention ? 'mentioned' : 'commented', count: 1 },
      ]);
    },
  );

  test('refuses an id that is someone else’s', async () => {
    const { ana, cy, url, count } = await setUp();
    const { id } = await ana.post(url, { text: 'Mine' });
    expect((await cy.request('POST', url, { id, text: 'No' })).status).toBe(
      409,
    );
    expect(await count()).toBe(1);
  });

  test('keeps a draft private, and tells nobody of it', async () => {
    const { ana, cy } = await setUp();
    const draft = await ideaAt('draft', ana, { collaborators: [cy] });
    const url = `/ideas/${draft.id}/comments`;
    const { id } = await ana.post(url, { text: '@Cy', mentionIds: [cy.id] });
    await ana.post(url, { text: 'A note to self' });
    for (const refused of [
      cy.request('GET', url),
      cy.request('POST', url, { text: 'Hello' }),
      cy.request('PUT', `/comments/${id}/reaction`, {
        emoji: '👍',
        mine: true,
      }),
    ])
      expect((await refused).status).toBe(404);
    expect((await cy.get('/inbox')).items).toEqual([]);
    await ana.delete(`/ideas/${draft.id}`);
  });

  test('an archived idea takes no change, yet answers a replay', async () => {
    const { ana, idea, url } = await setUp();
    const comment = await ana.post(url, { text: 'Before' });
    await ana.post(`/ideas/${idea.id}/archive`);
    for (const refused of [
      ana.request('POST', url, { text: 'After' }),
      ana.request('PATCH', `/comments/${comment.id}`, { text: 'After' }),
      ana.request('DELETE', `/comments/${comment.id}`),
      ana.request('PUT', `/comments/${comment.id}/reaction`, {
        emoji: '👍',
        mine: true,
      }),
    ])
      expect(await refused).toMatchObject({
        status: 422,
        body: { code: 'archived' },
      });
    expect(await ana.post(url, { id: comment.id, text: 'Before' })).toEqual(
      comment,
    );
  });

  test('another organization’s ideas, comments and people are not found', async () => {
    const { ana, url, count } = await setUp();
    const { id } = await ana.post(url, { text: 'Ours' });
    const eve = await (
      await server.newOrganization()
    ).addPerson('Eve', { role: 'admin' });
    for (const refused of [
      eve.request('GET', url),
      eve.request('POST', url, { text: 'Hello' }),
      eve.request('PATCH', `/comments/${id}`, { text: 'Hello' }),
      eve.request('POST', `/admin/comments/${id}/removal`, { reason: 'No' }),
      ana.request('POST', url, { text: '@Eve', mentionIds: [eve.id] }),
    ])
      expect((await refused).status).toBe(404);
    expect(await count()).toBe(1);
  });
});

test('simultaneous comments are all counted, and page the same both ways', async () => {
  const { ana, bo, cy, url, count } = await setUp();
  const posted = await Promise.all(
    Array.from({ length: 45 }, (_, turn) =>
      [ana, bo, cy][turn % 3]!.post(url, {
        text: `Note ${turn}`,
        mentionIds: turn % 5 ? [] : [bo.id],
      }),
    ),
  );
  async function readAll(order) {
    const times: string[] = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ana.get(`${url}?order=${order}&cursor=${cursor}`);
      expect(page.items.length).toBeLessThanOrEqual(20);
      times.push(...page.items.map(({ createdAt }) => createdAt));
      cursor = page.nextCursor;
    }
    return times;
  }
  const times = posted.map(({ createdAt }) => createdAt).sort();
  expect(new Set(times).size).toBe(45);
  expect(await readAll('oldest')).toEqual(times);
  expect(await readAll('newest')).toEqual(times.toReversed());
  expect(await count()).toBe(45);
});

test('only its author edits a comment, and only the newly mentioned are told', async () => {
  const { ana, cy, di, url } = await setUp();
  const { id } = await ana.post(url, { text: '@Cy', mentionIds: [cy.id] });
  expect(
    (await cy.request('PATCH', `/comments/${id}`, { text: 'No' })).status,
  ).toBe(403);
  const edited = await ana.patch(`/comments/${id}`, {
    text: '@Cy and @Di',
    mentionIds: [cy.id, di.id],
  });
  expect(edited.editedAt).not.toBeNull();
  expect((await ana.get(url)).items).toEqual([edited]);
  for (const person of [cy, di])
    expect((await person.get('/inbox')).items).toMatchObject([
      { kind: 'mentioned', count: 1, detail: '@Cy and @Di' },
    ]);
});

test('a deleted comment leaves the thread and the inbox, and a replay does not bring it back', async () => {
  const { ana, cy, url, count } = await setUp();
  const comment = { id: randomUUID(), text: 'Said in haste' };
  await cy.post(url, comment);
  expect((await ana.request('DELETE', `/comments/${comment.id}`)).status).toBe(
    403,
  );
  await cy.delete(`/comments/${comment.id}`);
  await cy.post(url, comment);
  expect((await ana.get(url)).items).toEqual([]);
  expect(await count()).toBe(0);
  expect(JSON.stringify(await ana.get('/inbox'))).not.toContain('haste');
});

test('an admin removes a comment with a reason, which is recorded and cannot be edited away', async () => {
  const { org, ana, cy, url } = await setUp();
  const admin = await org.addPerson('Ada', { role: 'admin' });
  const { id } = await cy.post(url, { text: 'Rude words' });
  const removal = `/admin/comments/${id}/removal`;
  expect((await ana.request('POST', removal, { reason: 'Rude' })).status).toBe(
    403,
  );
  expect((await admin.request('POST', removal, { reason: ' ' })).status).toBe(
    400,
  );
  await admin.post(removal, { reason: 'Not about the work' });
  expect(
    (await cy.request('PATCH', `/comments/${id}`, { text: 'Again' })).status,
  ).toBe(422);
  expect((await ana.get(url)).items).toMatchObject([
    { text: '', removedReason: 'Not about the work' },
  ]);
  expect((await admin.get('/admin/actions')).items[0].summary).toMatch(
    /comment by Cy.*Not about the work/,
  );
});

test('each person gives each reaction once, and can take it back', async () => {
  const { ana, bo, url } = await setUp();
  const { id } = await ana.post(url, { text: 'Done' });
  const react = (person, emoji, mine = true) =>
    person.put(`/comments/${id}/reaction`, { emoji, mine });
  await Promise.all([
    react(bo, '🎉'),
    react(bo, '👍'),
    react(bo, '👍'),
    react(ana, '👍'),
    react(ana, '❤️'),
  ]);
  await react(ana, '❤️', false);
  expect((await ana.get(url)).items[0].reactions).toEqual([
    { emoji: '👍', count: 2, mine: true },
    { emoji: '🎉', count: 1, mine: false },
  ]);
});
