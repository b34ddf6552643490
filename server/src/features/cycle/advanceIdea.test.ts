import { describe, expect, test } from 'vitest';
import {
  addCrew,
  advance,
  balanceOf,
  FIELDS_FOR,
  ideaAt,
  vote,
} from '../../../test/ideas.ts';
import { onPostgres, startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
async function plant() {
  const org = await server.newOrganization();
  return { org, ...(await addCrew(org)) };
}

test('submitting pays nothing, and leaving Relate with a collaborator pays 5 each', async () => {
  const { ana, bo } = await plant();
  const idea = await ideaAt('relate', ana, { collaborators: [bo] });
  expect(await balanceOf(ana)).toBe(0);
  expect(idea.nextPayout).toEqual([
    { userId: ana.id, amount: 5 },
    { userId: bo.id, amount: 5 },
  ]);

  const { body } = await advance(bo, idea.id, FIELDS_FOR.experiment);

  expect(body).toMatchObject({
    step: 'experiment',
    experimentDate: '2026-03-01',
    awarded: idea.nextPayout,
  });
  expect([await balanceOf(ana), await balanceOf(bo)]).toEqual([5, 5]);
});

test('a version works once', async () => {
  const { ana } = await plant();
  const { id, updatedAt } = await ideaAt('relate', ana);
  const send = () =>
    ana.request('POST', `/ideas/${id}/advance`, {
      expectedUpdatedAt: updatedAt,
    });
  expect((await send()).status).toBe(200);
  expect(await send()).toMatchObject({
    status: 409,
    body: { message: 'This idea was updated, reload' },
  });
});

test('refusals come in order: permission, a stale version, then every unmet rule', async () => {
  const { ana, bo } = await plant();
  const { id, createdAt } = await ideaAt('experiment', ana);
  const stale = { expectedUpdatedAt: createdAt };
  expect((await bo.request('POST', `/ideas/${id}/advance`, stale)).status).toBe(
    403,
  );
  expect(
    (await ana.request('POST', `/ideas/${id}/advance`, stale)).status,
  ).toBe(409);
  const { status, body } = await advance(ana, id, { proposal: 'Not kept' });
  expect(status).toBe(422);
  expect(body.unmet.map(({ code }) => code)).toEqual([
    'experimentText',
    'experimentDate',
  ]);
  expect(await ana.get(`/ideas/${id}`)).toMatchObject({
    step: 'experiment',
    proposal: null,
  });
});

test('one confirm is not enough, and confirms do not move the version', async () => {
  const { ana, bo } = await plant();
  const { id, updatedAt } = await ideaAt('verify', ana);
  await vote(bo, id);
  const refused = await ana.request('POST', `/ideas/${id}/advance`, {
    expectedUpdatedAt: updatedAt,
  });
  expect(refused).toMatchObject({
    status: 422,
    body: { message: '2 confirmations are needed' },
  });
});

test('a result swapped in with the advance does not ride on the confirms of the old one', async () => {
  const { ana, bo, cy } = await plant();
  const { id } = await ideaAt('verify', ana);
  await vote(bo, id);
  await vote(cy, id);
  expect(
    (await advance(ana, id, { verifyResult: 'Ten times better' })).status,
  ).toBe(422);
  expect((await advance(ana, id)).body).toMatchObject({
    step: 'expand',
    verifyResult: 'Half the walking',
  });
});

test('reaching done writes the step and the bonus as two entries, the remainders to the author', async () => {
  const { org, ana, bo, cy, di } = await plant();
  const verifiers = [await org.addPerson('Ed'), await org.addPerson('Flo')];
  const idea = await ideaAt('done', ana, {
    collaborators: [bo, cy, di],
    verifiers,
  });
  const lastStepOf = async (person) =>
    (await person.get('/points')).items
      .filter(({ step }) => step === 'review')
      .map(({ amount }) => amount)
      .sort();

  expect([await lastStepOf(ana), await lastStepOf(bo)]).toEqual([
    [4, 9],
    [2, 7],
  ]);
  expect((await ana.get('/points')).items[0]).toMatchObject({
    ideaId: idea.id,
    ideaTitle: idea.title,
  });
  expect(idea.earnings.map(({ amount }) => amount)).toEqual([
    29, 17, 17, 17, 5, 5,
  ]);
  expect((await advance(ana, idea.id)).status).toBe(422);
});

test("a deactivated author's points are frozen, and the remainder goes to the earliest collaborator", async () => {
  const { org, ana, bo, cy, di } = await plant();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const { id } = await ideaAt('relate', ana, { collaborators: [bo, cy, di] });
  await admin.patch(`/admin/people/${ana.id}`, { active: false });
  expect((await advance(di, id)).body.awarded).toEqual([
    { userId: bo.id, amount: 4 },
    { userId: cy.id, amount: 3 },
    { userId: di.id, amount: 3 },
  ]);
});

test('a loop of advance and reject between two friends stops paying', async () => {
  const { ana, bo } = await plant();
  const { id } = await ideaAt('verify', ana);
  for (let turn = 0; turn < 6; turn++) {
    expect((await vote(bo, id, 'reject')).body.pointsEarned).toBe(
      turn < 3 ? 5 : 0,
    );
    expect((await advance(ana, id)).body.awarded).toEqual([]);
  }
  expect([await balanceOf(ana), await balanceOf(bo)]).toEqual([20, 15]);
});

test('new point rules apply from now on', async () => {
  const { org, ana } = await plant();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const { id } = await ideaAt('experiment', ana);
  await admin.put('/admin/point-rules', {
    step_advanced: 0,
    verified_peer: 1,
    completed: 2,
  });
  expect((await advance(ana, id, FIELDS_FOR.experiment)).body).toMatchObject({
    step: 'verify',
    awarded: [],
  });
  expect(await balanceOf(ana)).toBe(10);
  const fractional = { step_advanced: 1.5, verified_peer: 1, completed: 2 };
  expect(
    (await admin.request('PUT', '/admin/point-rules', fractional)).status,
  ).toBe(400);
});

describe(`at the same moment, on ${onPostgres ? 'PostgreSQL' : 'PGlite'}`, () => {
  test('20 advances move one step and pay once', async () => {
    const { ana, bo } = await plant();
    const { id, updatedAt } = await ideaAt('relate', ana, {
      collaborators: [bo],
    });
    const body = { expectedUpdatedAt: updatedAt, ...FIELDS_FOR.experiment };
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, turn) =>
        (turn % 2 ? ana : bo).request('POST', `/ideas/${id}/advance`, body),
      ),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(19).fill(409),
    ]);
    expect((await ana.get(`/ideas/${id}`)).step).toBe('experiment');
    expect([await balanceOf(ana), await balanceOf(bo)]).toEqual([5, 5]);
  });

  test('a confirm, a reject and an advance leave a legal state', async () => {
    const { org, ana, bo, cy, di } = await plant();
    const ed = await org.addPerson('Ed');
    for (let race = 0; race < 12; race++) {
      const { id, updatedAt } = await ideaAt('verify', ana);
      await vote(bo, id);
      await vote(cy, id);
      const runners = {
        advanced: () =>
          ana.request('POST', `/ideas/${id}/advance`, {
            expectedUpdatedAt: updatedAt,
          }),
        rejected: () => vote(di, id, 'reject'),
        confirmed: () => vote(ed, id),
      };
      const entries =
        race % 2 ? Object.entries(runners) : Object.entries(runners).reverse();
      const status = Object.fromEntries(
        await Promise.all(
          entries.map(async ([name, run]) => [name, (await run()).status]),
        ),
      );
      const idea = await ana.get(`/ideas/${id}`);

      const outcome = [
        status.advanced,
        status.rejected,
        idea.step,
        idea.voting.confirmCount >= 2,
        idea.paidSteps.includes('verify'),
      ];
      expect([
        [200, 422, 'expand', true, true],
        [409, 201, 'experiment', false, false],
      ]).toContainEqual(outcome);
      expect(idea.earnings.some(({ person }) => person.id === ed.id)).toBe(
        status.confirmed === 201,
      );
    }
  });

  test('people who pay each other on many ideas all get paid', async () => {
    const { ana, bo } = await plant();
    const pairs = Array.from({ length: 10 }, (_, turn) =>
      turn % 2 ? [ana, bo] : [bo, ana],
    );
    const ideas = await Promise.all(
      pairs.map(([author, friend]) =>
        ideaAt('verify', author, { collaborators: [friend] }),
      ),
    );
    expect(ideas.map(({ step }) => step)).toEqual(Array(10).fill('verify'));
    expect([await balanceOf(ana), await balanceOf(bo)]).toEqual([100, 100]);
  });
});
