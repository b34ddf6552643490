import { expect, test } from 'vitest';
import { addCrew, edit, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const org = await server.newOrganization();
const { ana, bo, cy, di } = await addCrew(org);

test('edits to different fields both land, and the later edit to one field is refused by name', async () => {
  const { id, updatedAt } = await ideaAt('relate', ana, {
    collaborators: [bo],
  });
  const send = (person, fields) =>
    person.request('PATCH', `/ideas/${id}`, {
      expectedUpdatedAt: updatedAt,
      ...fields,
    });
  await send(ana, { proposal: 'A shelf' });
  expect((await send(bo, { title: 'Closer labels' })).body).toMatchObject({
    proposal: 'A shelf',
    title: 'Closer labels',
  });

  const refused = await send(bo, { proposal: 'A trolley', helpWanted: true });
  expect(refused).toMatchObject({
    status: 409,
    body: { code: 'edit_conflict', unmet: [{ code: 'proposal' }] },
  });
  expect(await bo.get(`/ideas/${id}`)).toMatchObject({
    proposal: 'A shelf',
    helpWanted: false,
  });
});

test('the version rises with each change, even when the clock goes back, and not without one', async () => {
  const { id, updatedAt } = await ideaAt('relate', ana);
  server.clock.advance(-5000);
  const { body } = await edit(ana, id, { proposal: 'A shelf' });
  server.clock.advance(5000);
  expect(Date.parse(body.updatedAt)).toBe(Date.parse(updatedAt) + 1);
  expect((await edit(ana, id, { proposal: ' A shelf ' })).body.updatedAt).toBe(
    body.updatedAt,
  );
});

test('only its people edit an idea, and only its fields', async () => {
  const { id } = await ideaAt('relate', ana);
  expect((await edit(bo, id, { title: 'Mine now' })).status).toBe(403);
  const { body } = await edit(ana, id, {
    step: 'done',
    authorId: bo.id,
    orgId: bo.id,
    paidSteps: [],
    proposal: 'x',
  });
  expect(body).toMatchObject({
    step: 'relate',
    authorId: ana.id,
    orgId: org.id,
    proposal: 'x',
  });
});

test('a measurement writes the sentence of the result until someone writes their own', async () => {
  const { id } = await ideaAt('experiment', ana);
  const measure = async (after) =>
    (
      await edit(ana, id, {
        measurement: { what: 'Changeover', before: 40, after, unit: 'min' },
      })
    ).body.verifyResult;
  expect(await measure(30)).toBe('Changeover fell from 40 to 30 min (-25%).');
  expect(await measure(20)).toBe('Changeover fell from 40 to 20 min (-50%).');
  await edit(ana, id, { verifyResult: 'Much quicker' });
  expect(await measure(10)).toBe('Much quicker');
});

test('what peers confirmed, the team, and what an earlier step required stay as they are', async () => {
  const { id } = await ideaAt('expand', ana, { verifiers: [cy, di] });
  const refusalOf = async (fields) => (await edit(ana, id, fields)).body.code;
  expect(await refusalOf({ verifyResult: 'Better still' })).toBe(
    'evidence_locked',
  );
  expect(await refusalOf({ teamId: await org.addTeam('Friends') })).toBe(
    'team_locked',
  );
  expect(await refusalOf({ relateText: ' ' })).toBe('relateText');
});

test('a team named at Expand is told, and its copy shows on the original as it moves', async () => {
  const teamId = await org.addTeam('Line 2');
  const ed = await org.addPerson('Ed', { teamIds: [teamId] });
  const { id } = await ideaAt('expand', ana, { verifiers: [cy, di] });
  await edit(ana, id, {
    places: [{ name: 'Line 2 packing', teamId }, { name: 'The yard' }],
  });
  expect((await ed.get('/inbox')).items).toMatchObject([
    { kind: 'suggested_for_team', ideaId: id },
  ]);

  await ideaAt('draft', ed, { fields: { sourceIdeaId: id } });
  const copy = await ideaAt('experiment', ed, { fields: { sourceIdeaId: id } });
  expect(copy.source.id).toBe(id);
  expect((await ana.get(`/ideas/${id}`)).copies).toMatchObject([
    { id: copy.id, step: 'experiment', teamName: 'Line 2' },
  ]);
  expect(
    (await ana.get(`/ideas/${id}/timeline`)).items.map(({ kind }) => kind),
  ).toEqual([
    'submitted',
    'advanced',
    'edited',
    'advanced',
    'confirmed',
    'confirmed',
    'advanced',
    'edited',
    'copied',
  ]);
  await expect(
    ideaAt('draft', ana, { fields: { sourceIdeaId: copy.id } }),
  ).rejects.toThrow('not_verified');
});

test('the same measurement spelled with nulls is no change, and removing it takes its sentence along', async () => {
  const { id } = await ideaAt('experiment', ana);
  const measurement = { what: 'Scrap', before: 4, after: 2, unit: 'kg' };
  const { updatedAt } = (await edit(ana, id, { measurement })).body;
  expect(
    (await edit(ana, id, { measurement: { ...measurement, frequency: null } }))
      .body.updatedAt,
  ).toBe(updatedAt);
  expect(
    (await edit(ana, id, { measurement: null })).body.verifyResult,
  ).toBeNull();
});
