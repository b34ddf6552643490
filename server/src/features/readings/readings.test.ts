import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_READINGS_ON_IDEA } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, advance, edit, ideaAt, vote } from '../../../test/ideas.ts';
import { sampleVideo } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const { upload } = mediaClient(server);

async function setUp(step: 'draft' | 'relate' | 'verify' = 'relate') {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const idea = await ideaAt(step, crew.ana, { collaborators: [crew.bo] });
  const path = `/ideas/${idea.id}`;
  return { ...crew, org, idea, path, url: `${path}/readings` };
}

const before = (value: number, more = {}) => ({
  phase: 'before',
  value,
  ...more,
});
const after = (value: number, more = {}) => ({
  phase: 'after',
  value,
  ...more,
});
const refusalOf = async (
  person,
  method: string,
  url: string,
  body?: object,
) => {
  const reply = await person.request(method, url, body);
  return [reply.status, reply.body.code];
};
const standings = async (person, url: string) =>
  Object.fromEntries(
    (await person.get(url)).items.map(({ value, standing }) => [
      value,
      standing,
    ]),
  );

test('readings by two people give means, days and people, and one sent twice counts once', async () => {
  const { ana, bo, cy, idea, path, url } = await setUp();
  expect(await cy.get(url)).toMatchObject({
    items: [],
    before: { count: 0, mean: null },
  });
  const body = before(0.1, { id: randomUUID() });
  const [first, replay] = await Promise.all([
    ana.post(url, body),
    ana.post(url, body),
  ]);
  expect(replay).toEqual(first);
  await bo.post(url, before(0.2));
  await bo.post(url, before(0.3));
  server.clock.advance(DAY_MS);
  await ana.post(url, after(0));

  const figures = {
    before: { count: 3, mean: 0.2 },
    after: { count: 1, mean: 0 },
    days: 2,
    people: 2,
  };
  const page = await cy.get(url);
  expect(page).toMatchObject({ ...figures, nextCursor: null });
  expect(page.items[0]).toMatchObject({
    value: 0,
    takenBy: { displayName: 'Ana' },
    canWithdraw: false,
  });
  expect(await cy.get(path)).toMatchObject({
    updatedAt: idea.updatedAt,
    readings: { total: 4, series: [figures], canLog: false },
  });
  expect(await refusalOf(bo, 'POST', url, body)).toEqual([409, 'id_taken']);
});

test('only the people of a submitted, open idea log readings', async () => {
  const { ana, cy, path, url } = await setUp('draft');
  const refusal = (person) => refusalOf(person, 'POST', url, before(1));
  expect(await refusal(ana)).toEqual([422, 'readings_on_draft']);
  expect((await cy.request('GET', url)).status).toBe(404);
  await ana.post(`${path}/submit`);
  expect(await refusal(cy)).toEqual([403, 'forbidden']);
  const { id } = await ana.post(url, before(1));
  await ana.post(`${path}/archive`, {});
  expect(await refusal(ana)).toEqual([422, 'archived']);
  expect(await refusalOf(ana, 'DELETE', `/readings/${id}`)).toEqual([
    422,
    'archived',
  ]);
});

test('units are never averaged together, however they are spelled', async () => {
  const { ana, path, url } = await setUp();
  for (const unit of ['Defects', 'defects', 'DEFECTS'])
    await ana.post(url, before(3, { unit }));
  await ana.post(url, before(40, { unit: 'seconds' }));
  await ana.post(url, after(20, { unit: 's', method: 'stopwatch' }));

  const timed = { unit: 's', before: { mean: 40 }, after: { mean: 20 } };
  expect(await ana.get(url)).toMatchObject(timed);
  expect((await ana.get(path)).readings.series).toMatchObject([
    timed,
    { unit: 'Defects', before: { count: 3, mean: 3 }, after: { count: 0 } },
  ]);
  for (const unit of ['', 'kg', 'm']) await ana.post(url, before(1, { unit }));
  expect(await refusalOf(ana, 'POST', url, before(1, { unit: 'ft' }))).toEqual([
    422,
    'too_many_units',
  ]);
});

test('a late reading keeps its time and its own day, within the life of the idea', async () => {
  const { ana, idea, url } = await setUp();
  server.clock.advance(3 * DAY_MS);
  const now = server.clock.now().getTime();
  const midnight = now - (now % DAY_MS) - DAY_MS;
  // A shift in Chicago runs across midnight in UTC.
  for (const time of [midnight - 60_000, midnight + 60_000]) {
    const takenAt = new Date(time).toISOString();
    expect(
      await ana.post(url, before(1, { takenAt, utcOffset: -360 })),
    ).toMatchObject({ takenAt });
  }
  expect((await ana.get(url)).days).toBe(1);

  const keptTime = async (takenAt: string) =>
    Date.parse((await ana.post(url, before(1, { takenAt }))).takenAt);
  expect(await keptTime('1970-01-01T00:00:00Z')).toBeGreaterThanOrEqual(
    Date.parse(idea.createdAt),
  );
  expect(await keptTime('2999-01-01T00:00:00Z')).toBeLessThanOrEqual(
    server.clock.now().getTime(),
  );
});

test('a reject drops the afters of its trial, also those that arrive later, and keeps the befores', async () => {
  const { ana, bo, cy, idea, url } = await setUp('verify');
  await ana.post(url, before(10));
  await ana.post(url, after(9));
  await vote(cy, idea.id, 'reject', { comment: 'No better' });
  await bo.post(url, after(8, { round: 1 }));
  await bo.post(url, before(12, { round: 1 }));
  await ana.post(url, after(5));
  expect(await ana.post(url, after(3, { round: 7 }))).toMatchObject({
    round: 2,
  });

  expect(await standings(cy, url)).toMatchObject({
    9: 'rejected',
    8: 'rejected',
  });
  expect(await cy.get(url)).toMatchObject({
    before: { count: 2, mean: 11 },
    after: { count: 2, mean: 4 },
  });
});

test('a confirm fixes the readings, until a changed result clears the confirms', async () => {
  const { ana, cy, di, idea, path, url } = await setUp('verify');
  const seen = await ana.post(url, after(4));
  await vote(cy, idea.id);
  const withdrawSeen = () => refusalOf(ana, 'DELETE', `/readings/${seen.id}`);
  expect(await withdrawSeen()).toEqual([403, 'forbidden']);
  const late = await ana.post(url, after(2, { takenAt: seen.takenAt }));
  expect(late).toMatchObject({ standing: 'since_confirm', canWithdraw: true });
  expect((await di.get(path)).readings).toMatchObject({
    isFixed: true,
    series: [{ after: { count: 1, mean: 4 } }],
  });

  await edit(ana, idea.id, { verifyResult: 'A third of the walking' });
  expect((await di.get(url)).after).toEqual({ count: 2, mean: 3 });

  for (const verifier of [cy, di]) await vote(verifier, idea.id);
  expect((await advance(ana, idea.id)).status).toBe(200);
  await ana.post(url, after(100));
  expect((await di.get(url)).after).toEqual({ count: 2, mean: 3 });
  expect(await withdrawSeen()).toEqual([403, 'forbidden']);
});

test('a reading is withdrawn for good by its taker, or by the others once the taker is gone', async () => {
  const { ana, bo, cy, org, path, url } = await setUp();
  const withdraw = async (person, id: string) =>
    (await person.request('DELETE', `/readings/${id}`)).status;
  const [own, left] = [
    await bo.post(url, before(1)),
    await bo.post(url, before(2)),
  ];
  expect([await withdraw(ana, own.id), await withdraw(cy, own.id)]).toEqual([
    403, 403,
  ]);
  expect([await withdraw(bo, own.id), await withdraw(bo, own.id)]).toEqual([
    200, 404,
  ]);

  const overtaken = randomUUID();
  await withdraw(bo, overtaken);
  for (const id of [own.id, overtaken])
    expect(await refusalOf(bo, 'POST', url, before(1, { id }))).toEqual([
      410,
      'removed',
    ]);

  const admin = await org.addPerson('Ada', { role: 'admin' });
  await admin.patch(`/admin/people/${bo.id}`, { active: false });
  expect(await withdraw(cy, left.id)).toBe(403);
  expect(await withdraw(ana, left.id)).toBe(200);
  expect((await ana.get(path)).readings).toMatchObject({
    total: 0,
    series: [],
  });
});

test('a cycle in a video is a reading of its length, once, and outlives the video', async () => {
  const { ana, bo, cy, idea, path, url } = await setUp('verify');
  const file = await sampleVideo({ seconds: 3 });
  const { body: video } = await upload(ana, idea.id, file, { step: 'verify' });
  const cycle = (start: number, end: number, mediaId = video.id) =>
    after(99, { unit: 'kg', clip: { mediaId, start, end } });

  expect(await ana.post(url, cycle(0.1, 0.4))).toMatchObject({
    value: 0.3,
    unit: 's',
    method: 'video',
  });
  await bo.post(url, cycle(0.35, 1));
  await bo.post(url, cycle(1, 2));
  expect((await cy.get(path)).readings.cycles).toEqual({
    before: null,
    after: cycle(0.35, 1).clip,
  });

  const other = await ideaAt('relate', ana);
  for (const [to, body, code] of [
    [url, cycle(1.1, 2.1), 'cycle_marked'],
    [url, cycle(2.5, 2.5), 'clip_outside_video'],
    [url, cycle(2, 5), 'clip_outside_video'],
    [url, cycle(0, 1, randomUUID()), 'not_found'],
    [`/ideas/${other.id}/readings`, cycle(0, 1), 'not_found'],
  ] as const)
    expect((await ana.request('POST', to, body)).body.code).toBe(code);

  await vote(cy, idea.id, 'reject', { comment: 'No better' });
  expect(await ana.post(url, cycle(2, 3))).toMatchObject({
    standing: 'rejected',
  });

  await ana.delete(`${path}/media/${video.id}`);
  expect((await cy.get(url)).items).toMatchObject(
    Array(4).fill({ method: 'video', clip: null }),
  );
});

test('an idea holds a bounded number of readings, which come in pages under the means of all', async () => {
  const { ana, idea, url } = await setUp();
  const { id } = await ana.post(url, before(2));
  const { system } = server.services.database;
  const row = await system
    .selectFrom('readings')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await system
    .insertInto('readings')
    .values(
      Array.from({ length: MAX_READINGS_ON_IDEA - 2 }, () => ({
        ...row,
        id: randomUUID(),
      })),
    )
    .execute();
  await system
    .updateTable('ideas')
    .set({ readingCount: MAX_READINGS_ON_IDEA - 1 })
    .where('id', '=', idea.id)
    .execute();

  const replies = await Promise.all(
    [1, 2].map(() => ana.request('POST', url, before(2))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);

  const ids: string[] = [];
  let cursor = '';
  do {
    const page = await ana.get(`${url}?cursor=${cursor}`);
    expect(page.before).toEqual({ count: MAX_READINGS_ON_IDEA, mean: 2 });
    ids.push(...page.items.map((reading) => reading.id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([ids.length, new Set(ids).size]).toEqual([
    MAX_READINGS_ON_IDEA,
    MAX_READINGS_ON_IDEA,
  ]);
});
