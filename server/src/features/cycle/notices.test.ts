import { expect, test } from 'vitest';
import {
  addCrew,
  advance,
  edit,
  FIELDS_FOR,
  ideaAt,
  vote,
} from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function plant() {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  return { org, admin, ...(await addCrew(org)) };
}

/** Every kind of notice that the person has not read about the idea. */
async function heardBy(person, id: string) {
  const { items } = await person.get('/inbox');
  const entry = items.find(({ ideaId, read }) => ideaId === id && !read);
  return entry ? [entry.kind, ...entry.otherKinds] : [];
}

test('a team’s managers hear of a new idea, also of one that moves to them, but not of a draft', async () => {
  const { org, ana, bo } = await plant();
  const teamId = await org.addTeam('Packing');
  const own = await org.addPerson('Own', { role: 'manager' });
  const other = await org.addPerson('Other', {
    role: 'manager',
    teamIds: [teamId],
  });
  const { id } = await ideaAt('draft', ana);
  expect(await heardBy(own, id)).toEqual([]);
  await ana.post(`/ideas/${id}/submit`);
  expect([
    await heardBy(own, id),
    await heardBy(other, id),
    await heardBy(bo, id),
  ]).toEqual([['submitted'], [], []]);
  await edit(ana, id, { teamId });
  expect(await heardBy(other, id)).toEqual(['submitted']);
});

test('an idea is answered by the first act of anyone but its author', async () => {
  const { org, ana, bo, cy } = await plant();
  const { id } = await ideaAt('relate', ana, { collaborators: [cy] });
  const answeredAt = async () =>
    (
      await org
        .scope()
        .db.selectFrom('ideas')
        .select('answeredAt')
        .executeTakeFirstOrThrow()
    ).answeredAt;
  await ana.post(`/ideas/${id}/comments`, { text: 'Anyone?' });
  await bo.post(`/ideas/${id}/seen`);
  expect(await answeredAt()).toBeNull();
  await bo.post(`/ideas/${id}/join-requests`);
  const first = await answeredAt();
  expect(first).not.toBeNull();
  await advance(cy, id);
  expect(await answeredAt()).toBe(first);
});

test('people hear when they are declined or removed, but not when they withdraw or leave', async () => {
  const { ana, bo, cy, di } = await plant();
  const { id } = await ideaAt('relate', ana, { collaborators: [bo] });
  for (const asker of [cy, di]) await asker.post(`/ideas/${id}/join-requests`);
  await di.delete(`/ideas/${id}/join-requests/${di.id}`);
  for (const asker of [cy, di])
    await ana.delete(`/ideas/${id}/join-requests/${asker.id}`);
  await ana.delete(`/ideas/${id}/collaborators/${bo.id}`);
  expect([await heardBy(cy, id), await heardBy(di, id)]).toEqual([
    ['join_declined'],
    [],
  ]);
  expect(await heardBy(bo, id)).toContain('removed');
});

test('its people hear of enough confirms, and the verifiers of every round that it is done', async () => {
  const { ana, bo, cy, di } = await plant();
  const { id } = await ideaAt('verify', ana);
  await vote(di, id, 'reject');
  await advance(ana, id, FIELDS_FOR.verify);
  await vote(bo, id);
  expect(await heardBy(ana, id)).not.toContain('enough_confirms');
  await vote(cy, id);
  expect(await heardBy(ana, id)).toContain('enough_confirms');
  await advance(ana, id);
  await advance(ana, id);
  expect(await heardBy(bo, id)).not.toContain('finished');
  await advance(ana, id, FIELDS_FOR.review);
  for (const verifier of [bo, cy, di])
    expect(await heardBy(verifier, id)).toContain('finished');
});

test('its people, verifiers and followers hear that it is archived', async () => {
  const { admin, ana, bo, cy, di } = await plant();
  const { id } = await ideaAt('verify', ana, { collaborators: [bo] });
  await vote(cy, id);
  await di.request('PUT', `/ideas/${id}/support`, { mine: true });
  await admin.post(`/ideas/${id}/archive`, { reason: 'The line has closed' });
  for (const person of [ana, bo, cy, di])
    expect(await heardBy(person, id)).toContain('archived');
});

test('a request to join a full idea goes to its people, and without its author to an admin who can make room', async () => {
  const { org, admin, ana, bo, cy } = await plant();
  const collaborators = [];
  for (let count = 0; count < 9; count++)
    collaborators.push(await org.addPerson(`Helper ${count}`));
  const { id } = await ideaAt('relate', ana, { collaborators });
  await bo.post(`/ideas/${id}/join-requests`);
  expect([await heardBy(ana, id), await heardBy(admin, id)]).toEqual([
    ['join_requested'],
    [],
  ]);

  await admin.patch(`/admin/people/${ana.id}`, { active: false });
  expect(await heardBy(admin, id)).toEqual(['join_requested']);
  await cy.post(`/ideas/${id}/join-requests`);
  await admin.delete(`/ideas/${id}/join-requests/${cy.id}`);
  expect(await admin.get(`/ideas/${id}`)).toMatchObject({
    joinRequests: [{ id: bo.id }],
    can: { answerRequests: true, invite: false, removePeople: true },
  });
  await admin.delete(`/ideas/${id}/collaborators/${collaborators[0].id}`);
  const joined = await collaborators[1].post(`/ideas/${id}/collaborators`, {
    userId: bo.id,
  });
  expect(joined.collaboratorIds).toContain(bo.id);
});

test('a request to join reaches the admins when nobody active is left, whether it came before or after', async () => {
  const { admin, ana, bo, cy } = await plant();
  const orphaned = await ideaAt('relate', ana);
  const deserted = await ideaAt('relate', ana, { collaborators: [cy] });
  await admin.patch(`/admin/people/${ana.id}`, { active: false });
  for (const { id } of [orphaned, deserted])
    await bo.post(`/ideas/${id}/join-requests`);
  expect(await heardBy(admin, deserted.id)).toEqual([]);
  await cy.delete(`/ideas/${deserted.id}/collaborators/${cy.id}`);
  for (const { id } of [orphaned, deserted]) {
    expect(await heardBy(admin, id)).toEqual(['join_requested']);
    await admin.post(`/ideas/${id}/collaborators`, { userId: bo.id });
  }
});
