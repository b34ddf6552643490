import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, advance, edit, ideaAt, vote } from '../../../test/ideas.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const photo = await samplePhoto();
const MB = 2 ** 20;

test('a team that is named as a place is told once, and only when the idea is verified', async () => {
  const org = await server.newOrganization();
  const { ana, bo, cy } = await addCrew(org);
  const teamId = await org.addTeam('Line 2');
  const ed = await org.addPerson('Ed', { teamIds: [teamId] });
  const places = [{ name: 'Line 2', teamId }];
  const { id } = await ideaAt('verify', ana);
  await edit(ana, id, { places });
  expect((await ed.get('/inbox')).items).toEqual([]);

  for (const verifier of [bo, cy]) await vote(verifier, id);
  await advance(ana, id);
  await edit(ana, id, { places: [] });
  await edit(ana, id, { places });
  expect((await ed.get('/inbox')).items).toMatchObject([
    { kind: 'suggested_for_team', count: 1 },
  ]);
});

test('an idea carries its latest attempts and its latest reject, and the rest come in pages', async () => {
  const { ana, bo } = await addCrew(await server.newOrganization());
  const { id } = await ideaAt('verify', ana);
  await vote(bo, id, 'reject');
  await advance(ana, id);
  for (let round = 2; round <= 7; round++) {
    await vote(bo, id);
    await edit(ana, id, { verifyResult: `Result ${round + 1}` });
  }
  const { attempts, voting } = await bo.get(`/ideas/${id}`);
  const first = await bo.get(`/ideas/${id}/attempts`);
  const rest = await bo.get(`/ideas/${id}/attempts?cursor=${first.nextCursor}`);
  expect(attempts).toEqual([...first.items, rest.items[1]]);
  expect(attempts.map(({ round }) => round)).toEqual([7, 6, 5, 4, 3, 1]);
  expect(rest).toMatchObject({
    items: [
      { outcome: 'changed', votes: [{ verifierId: bo.id, round: 2 }] },
      { round: 1 },
    ],
    nextCursor: null,
  });
  expect(voting.pointsForVote).toBe(0);
});

test('of a large team, 50 are asked to vote, those who have signed in first', async () => {
  const org = await server.newOrganization();
  const { ana, bo, cy, di } = await addCrew(org);
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const emails = Array.from({ length: 80 }, (_, n) => `new${n}@${org.domain}`);
  await admin.post('/admin/people', { emails });
  const { id, voting } = await ideaAt('verify', ana);
  expect(voting.openToOrganization).toBe(false);
  expect(
    voting.candidates
      .slice(0, 4)
      .map(({ id }) => id)
      .sort(),
  ).toEqual([bo.id, cy.id, di.id, admin.id].sort());
  const asked = await org
    .scope()
    .db.selectFrom('inbox_entries')
    .select('userId')
    .where('ideaId', '=', id)
    .where('kind', '=', 'vote_wanted')
    .execute();
  expect(asked).toHaveLength(50);
});

test('one text adds only so many words to the vocabulary, and all of them are found', async () => {
  const org = await server.newOrganization();
  const { ana } = await addCrew(org);
  const relateText = Array.from({ length: 1500 }, (_, n) => `w${n}`).join(' ');
  const { id } = await ideaAt('relate', ana, { fields: { relateText } });
  expect(
    await org.scope().db.selectFrom('search_words').select('word').execute(),
  ).toHaveLength(500);
  expect((await ana.get('/ideas?q=w1499')).items).toMatchObject([{ id }]);
});

test('a person keeps at most 100 drafts', async () => {
  const { ana, bo } = await addCrew(await server.newOrganization());
  const create = (person) =>
    person.request('POST', '/ideas', {
      title: 'Labels',
      relateText: 'Too far',
    });
  const drafts = [];
  while (drafts.length < 100) drafts.push((await create(ana)).body.id);
  expect([(await create(ana)).body.code, (await create(bo)).status]).toEqual([
    'too_many_drafts',
    201,
  ]);
  await ana.post(`/ideas/${drafts[0]}/submit`);
  expect((await create(ana)).status).toBe(201);
});

test("a person's drafts, and their day's uploads, take only their share of the store", async () => {
  const org = await server.newOrganization();
  const { ana, bo } = await addCrew(org);
  const { upload, storedFiles } = mediaClient(server);
  /** Attaches a photo, and counts it as a file of this size. Gives the refusal's code. */
  async function attach(person, { id: ideaId }, megabytes: number) {
    const { body } = await upload(person, ideaId, photo);
    if (body.id)
      await org
        .scope()
        .db.updateTable('media')
        .set({ sizeBytes: megabytes * MB })
        .where('id', '=', body.id)
        .execute();
    return body.code;
  }
  const [first, second] = [
    await ideaAt('draft', ana),
    await ideaAt('draft', ana),
  ];
  for (let file = 0; file < 4; file++)
    expect(await attach(ana, first, 100)).toBeUndefined();
  const files = await storedFiles(org.id);
  expect(await attach(ana, second, 1)).toBe('drafts_full');
  expect(await storedFiles(org.id)).toEqual(expect.arrayContaining(files));
  expect(await storedFiles(org.id)).toHaveLength(files.length);
  expect(await attach(bo, await ideaAt('draft', bo), 1)).toBeUndefined();

  for (const { id } of [first, second]) await ana.post(`/ideas/${id}/submit`);
  for (let file = 0; file < 2; file++)
    expect(await attach(ana, second, 1300)).toBeUndefined();
  expect(await attach(ana, second, 1)).toBe('uploads_exceeded');
  server.clock.advance(DAY_MS + 60_000);
  expect(await attach(ana, second, 1)).toBeUndefined();
});
