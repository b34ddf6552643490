import { expect, test } from 'vitest';
import {
  addCrew,
  advance,
  balanceOf,
  edit,
  FIELDS_FOR,
  ideaAt,
  idsIn,
  vote,
} from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const queueOf = (person) => idsIn(person, '/ideas?filter=verify');
const inboxKindsOf = async (person) =>
  (await person.get('/inbox')).items.map(({ kind }) => kind);
async function plant() {
  const org = await server.newOrganization();
  return { org, ...(await addCrew(org)) };
}

test('an idea enters the queues with its result, and leaves them with a vote or two confirms', async () => {
  const { ana, bo, cy, di } = await plant();
  const { id } = await ideaAt('experiment', ana);
  await advance(ana, id, FIELDS_FOR.experiment);
  expect(await queueOf(bo)).toEqual([]);
  expect((await vote(bo, id)).status).toBe(422);

  await edit(ana, id, FIELDS_FOR.verify);
  expect([await queueOf(ana), await queueOf(bo)]).toEqual([[], [id]]);
  expect(await inboxKindsOf(bo)).toEqual(['vote_wanted']);
  expect((await bo.get('/your-turn')).votesOwed).toBe(1);

  await vote(bo, id);
  expect([await queueOf(bo), await queueOf(di)]).toEqual([[], [id]]);
  await vote(cy, id);
  expect(await queueOf(di)).toEqual([]);
  expect((await ana.get('/your-turn')).readyIdeas).toMatchObject([{ id }]);
  expect((await vote(di, id, 'reject')).status).toBe(201);
});

test('a reject returns the idea to Experiment, clears the votes, pays, and keeps the attempt', async () => {
  const { ana, bo, cy } = await plant();
  const { id } = await ideaAt('verify', ana);
  await vote(bo, id);
  await vote(cy, id, 'reject', { comment: 'One day is too short' });

  const idea = await ana.get(`/ideas/${id}`);
  expect(idea).toMatchObject({
    step: 'experiment',
    round: 2,
    voting: { votes: [], confirmCount: 0 },
    nextPayout: [],
  });
  expect(idea.attempts).toMatchObject([
    {
      outcome: 'rejected',
      verifyResult: 'Half the walking',
      votes: [{ vote: 'confirm' }, { comment: 'One day is too short' }],
    },
  ]);
  expect(await balanceOf(cy)).toBe(5);

  await advance(ana, id);
  expect((await vote(bo, id, 'confirm', { round: 1 })).status).toBe(409);
  expect((await vote(bo, id, 'confirm', { round: 2 })).status).toBe(201);
});

test('a vote sent again is the same vote, and a second one is refused', async () => {
  const { ana, bo, cy } = await plant();
  const { id } = await ideaAt('verify', ana);
  const confirm = { id: crypto.randomUUID() };
  const [first, again] = await Promise.all([
    vote(bo, id, 'confirm', confirm),
    vote(bo, id, 'confirm', confirm),
  ]);
  expect(again.body).toEqual(first.body);
  expect((await vote(bo, id, 'reject')).status).toBe(409);

  const reject = { id: crypto.randomUUID(), round: 1 };
  expect((await vote(cy, id, 'reject', reject)).body).toEqual(
    (await vote(cy, id, 'reject', reject)).body,
  );
  expect([await balanceOf(bo), await balanceOf(cy)]).toEqual([5, 5]);
});

test('changing the evidence after a confirm starts a new round; changing the title does not', async () => {
  const { ana, bo } = await plant();
  const { id } = await ideaAt('verify', ana);
  await vote(bo, id);
  expect(
    (await edit(ana, id, { title: 'A better title' })).body.voting.confirmCount,
  ).toBe(1);
  const { body } = await edit(ana, id, { verifyResult: 'No walking at all' });
  expect(body).toMatchObject({
    step: 'verify',
    round: 2,
    voting: { confirmCount: 0 },
    attempts: [{ outcome: 'changed', verifyResult: 'Half the walking' }],
  });
  expect(await queueOf(bo)).toEqual([id]);
});

test('nobody votes who is on the idea or has been paid for it', async () => {
  const { ana, bo } = await plant();
  const { id } = await ideaAt('verify', ana, { collaborators: [bo] });
  await bo.delete(`/ideas/${id}/collaborators/${bo.id}`);
  expect([(await vote(ana, id)).status, (await vote(bo, id)).status]).toEqual([
    403, 403,
  ]);
  expect(await queueOf(bo)).toEqual([]);
});

test('a confirmer who joins stops counting and keeps the points', async () => {
  const { ana, bo, cy, di } = await plant();
  const { id } = await ideaAt('verify', ana);
  await vote(bo, id);
  await vote(cy, id);
  const { voting } = await ana.post(`/ideas/${id}/collaborators`, {
    userId: bo.id,
  });
  expect(voting).toMatchObject({
    confirmCount: 1,
    votes: [{ counts: false }, { counts: true }],
  });
  expect((await advance(ana, id)).status).toBe(422);
  expect([await balanceOf(bo), await queueOf(di)]).toEqual([5, [id]]);
});

test('voting opens to the organization while the team has fewer than two peers who have signed in', async () => {
  const { org, ana: outsider } = await plant();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const teamIds = [await org.addTeam('Packing')];
  const author = await org.addPerson('Author', { teamIds });
  await org.addPerson('Peer', { teamIds });
  await org.addPerson('Manager', { teamIds, role: 'manager' });
  await org.addPerson('Invited', { teamIds, signedIn: false });
  const { id, voting } = await ideaAt('verify', author);
  expect(voting).toMatchObject({
    openToOrganization: true,
    tooFewVerifiers: false,
  });
  expect(await queueOf(outsider)).toEqual([id]);

  const secondPeer = await org.addPerson('Second peer', { teamIds });
  expect([await queueOf(outsider), await queueOf(secondPeer)]).toEqual([
    [],
    [id],
  ]);
  expect((await vote(outsider, id)).status).toBe(403);
  expect((await vote(admin, id)).status).toBe(403);

  await admin.patch(`/admin/people/${secondPeer.id}`, { active: false });
  expect(await queueOf(outsider)).toEqual([id]);
  expect((await vote(outsider, id)).status).toBe(201);
});

test('with too few people in the whole organization the idea waits and says so', async () => {
  const org = await server.newOrganization();
  const [ana, bo] = [await org.addPerson('Ana'), await org.addPerson('Bo')];
  const { id, voting } = await ideaAt('verify', ana);
  expect(voting).toMatchObject({
    tooFewVerifiers: true,
    candidates: [{ id: bo.id }],
  });
  await vote(bo, id);
  expect((await advance(ana, id)).body.message).toBe(
    '2 confirmations are needed',
  );
});

test('a verifier can be nudged once a day', async () => {
  const { ana, bo, cy } = await plant();
  const { id } = await ideaAt('verify', ana);
  const nudge = (by, userId) =>
    by.request('POST', `/ideas/${id}/nudges`, { userId });
  expect((await nudge(ana, bo.id)).body.voting.candidates).toContainEqual(
    expect.objectContaining({ id: bo.id, nudgedToday: true }),
  );
  expect([
    (await nudge(ana, bo.id)).status,
    (await nudge(cy, bo.id)).status,
  ]).toEqual([422, 403]);
  server.clock.advance(24 * 3600_000 + 1);
  expect((await nudge(ana, bo.id)).status).toBe(200);
});

test('a vote does not land on a result that changed after the voter read it', async () => {
  const { ana, bo } = await plant();
  const { id, updatedAt } = await ideaAt('verify', ana);
  const { body } = await edit(ana, id, { verifyResult: '500 hours saved' });
  expect(
    (await vote(bo, id, 'confirm', { expectedUpdatedAt: updatedAt })).status,
  ).toBe(409);
  await edit(ana, id, { helpWanted: true });
  expect(
    (await vote(bo, id, 'confirm', { expectedUpdatedAt: body.updatedAt }))
      .status,
  ).toBe(201);
});

test('a new trial after a reject does not bring the rejected result back to the queues', async () => {
  const { ana, bo } = await plant();
  const { id } = await ideaAt('verify', ana);
  await vote(bo, id, 'reject');
  const { body } = await advance(ana, id, { experimentText: 'A whole month' });
  expect(body).toMatchObject({
    step: 'verify',
    verifyResult: null,
    attempts: [{ verifyResult: 'Half the walking' }],
  });
  expect(await queueOf(bo)).toEqual([]);
});
