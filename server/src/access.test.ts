import { once } from 'node:events';
import { request } from 'node:http';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { addCrew, advance, balanceOf, ideaAt, vote } from '../test/ideas.ts';
import { onPostgres, startTestServer } from '../test/server.ts';
import { PATIENTLY } from '../test/events.ts';
import { lockOrganization } from './platform/lockOrganization.ts';
import { scopeOf, transact } from './platform/scope.ts';

const server = await startTestServer();
const { databaseUrl } = server.services.config;
const second = onPostgres ? await startTestServer({ databaseUrl }) : server;

/** Sends all of a request but its last byte, and waits until the guard has let it in. */
async function holdBack(sender, method: string, path: string, body: object) {
  const text = JSON.stringify(body);
  const arrived = once(server.app.server, 'request');
  const held = request(server.url + path, {
    method,
    headers: {
      ...sender.headers,
      'content-type': 'application/json',
      'content-length': text.length,
    },
  });
  held.write(text.slice(0, -1));
  const [incoming] = await arrived;
  await expect
    .poll(() => incoming.listenerCount('data'), PATIENTLY)
    .toBeGreaterThan(0);
  return async () => {
    held.end(text.slice(-1));
    const [reply] = await once(held, 'response');
    reply.resume();
    return reply.statusCode;
  };
}

async function plant() {
  const org = await server.newOrganization();
  const olga = await org.addPerson('Olga', { role: 'admin' });
  const piet = await org.addPerson('Piet', { role: 'admin' });
  return { org, olga, piet, ...(await addCrew(org)) };
}

describe('a request that is held back until access has ended', () => {
  test('does not make a demoted admin an admin again, nor change the point rules', async () => {
    const { olga, piet } = await plant();
    const path = `/admin/people/${piet.id}`;
    const rules = { step_advanced: 9999, verified_peer: 5, completed: 30 };
    const held = [
      await holdBack(piet, 'PATCH', path, { role: 'admin', active: true }),
      await holdBack(piet, 'PUT', '/admin/point-rules', rules),
    ];
    await olga.patch(path, { role: 'member' });
    for (const finish of held) expect(await finish()).toBe(403);
    expect((await olga.get(path)).role).toBe('member');
    expect((await olga.get('/admin/point-rules')).step_advanced).toBe(10);
  });

  test('spends no frozen points', async () => {
    const { olga, ana } = await plant();
    await ideaAt('experiment', ana);
    const reward = { name: 'Tea', description: '', cost: 5, kind: 'benefit' };
    const { id: rewardId } = await olga.post('/admin/rewards', reward);
    const finish = await holdBack(ana, 'POST', '/redemptions', { rewardId });
    await olga.patch(`/admin/people/${ana.id}`, { active: false });
    expect(await finish()).toBe(403);
    expect((await olga.get(`/admin/people/${ana.id}`)).pointBalance).toBe(10);
  });

  test('does nothing after its session has been signed out', async () => {
    const { ana } = await plant();
    const finish = await holdBack(ana, 'PATCH', '/me', { displayName: 'X' });
    await ana.post('/auth/signout');
    expect(await finish()).toBe(401);
  });
});

test('a payout reads who is active from the database, not from a cache', async () => {
  const { org, ana, bo } = await plant();
  const { id } = await ideaAt('relate', ana, { collaborators: [bo] });
  await org
    .scope()
    .db.updateTable('users')
    .set({ active: false })
    .where('id', '=', bo.id)
    .execute();
  expect((await advance(ana, id)).body.awarded).toEqual([
    { userId: ana.id, amount: 10 },
  ]);
});

describe.runIf(onPostgres)('with two instances', () => {
  test('no payout lands after its person is deactivated', async () => {
    const { org, olga, ana } = await plant();
    const admin = second.clientFor(olga.token);
    for (let round = 0; round < 12; round++) {
      const partner = await org.addPerson('Partner');
      const path = `/admin/people/${partner.id}`;
      const idea = await ideaAt('relate', ana, { collaborators: [partner] });
      const [, frozen] = await Promise.all([
        ana.post(`/ideas/${idea.id}/advance`, {
          expectedUpdatedAt: idea.updatedAt,
        }),
        admin.patch(path, { active: false }),
      ]);
      expect((await admin.get(path)).pointBalance).toBe(frozen.pointBalance);
    }
  });

  test("writes that wait for their organization leave connections for the others'", async () => {
    const [{ org, ana }, { bo: outsider }] = [await plant(), await plant()];
    const { id } = await ideaAt('relate', ana);
    const [locked, released] = [
      Promise.withResolvers(),
      Promise.withResolvers(),
    ];
    const holder = transact(scopeOf(second.services, org.id), async (tx) => {
      await lockOrganization(tx);
      locked.resolve(true);
      await released.promise;
    });
    await locked.promise;
    const waiting = Array.from({ length: 20 }, () =>
      ana.post(`/ideas/${id}/seen`),
    );
    const blocked = sql`select from pg_locks where not granted and database = (select oid from pg_database where datname = current_database())`;
    await expect
      .poll(
        async () =>
          (await blocked.execute(second.services.database.system)).rows.length,
        PATIENTLY,
      )
      .toBeGreaterThanOrEqual(6);
    expect((await outsider.request('POST', '/inbox/read')).status).toBe(200);
    released.resolve(true);
    await Promise.all([holder, ...waiting]);
  });

  test('moving people between teams while they vote never deadlocks', async () => {
    const { org, olga, ana } = await plant();
    const admin = second.clientFor(olga.token);
    const teamIds = [await org.addTeam('Day'), await org.addTeam('Night')];
    const voters = [];
    for (const name of ['Eve', 'Finn'])
      voters.push(await org.addPerson(name, { teamIds: [teamIds[0]] }));
    const deadlocks = [];
    for (const { services } of [server, second])
      services.log.warn = (...said) => void deadlocks.push(said);

    let paid = 0;
    for (let round = 1; round <= 6; round++) {
      const ideas = [];
      for (let count = 0; count < 4; count++)
        ideas.push(
          await ideaAt('verify', ana, { fields: { teamId: teamIds[0] } }),
        );
      const replies = await Promise.all(
        voters.flatMap((voter) => [
          ...ideas.map(({ id }) => vote(voter, id)),
          admin.request('PATCH', `/admin/people/${voter.id}`, {
            teamIds: [teamIds[round % 2]],
          }),
        ]),
      );
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      paid += 5 * replies.filter(({ status }) => status === 201).length;
    }
    expect(deadlocks).toEqual([]);
    expect((await balanceOf(voters[0])) + (await balanceOf(voters[1]))).toBe(
      paid,
    );
  });
});
