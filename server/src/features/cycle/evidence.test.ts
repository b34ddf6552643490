import { expect, test } from 'vitest';
import {
  addCrew,
  advance,
  edit,
  FIELDS_FOR,
  ideaAt,
  idsIn,
  vote,
} from '../../../test/ideas.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const { upload, sendForm } = mediaClient(server);
const photo = await samplePhoto();

async function setUp(step: 'experiment' | 'verify' = 'verify') {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const { ana } = crew;
  const { id } = await ideaAt(step, ana);
  const read = () => ana.get(`/ideas/${id}`);
  return {
    ...crew,
    org,
    id,
    read,
    add: async (step: string, fields = {}) =>
      (await upload(ana, id, photo, { step, ...fields })).body.id,
    remove: (mediaId: string, by = ana, body = {}) =>
      by.request('DELETE', `/ideas/${id}/media/${mediaId}`, body),
    pair: async () => {
      const { beforeMediaId, afterMediaId } = await read();
      return [beforeMediaId, afterMediaId];
    },
    isAsked: async () =>
      (await idsIn(crew.di, '/ideas?filter=verify')).includes(id),
    history: async () =>
      (await ana.get(`/ideas/${id}/timeline`)).items.map(({ kind }) => kind),
  };
}

test('the default pair goes by the order of picking, and no later picture takes over', async () => {
  const { add, pair, read } = await setUp();
  await add('relate', { position: '2' });
  const before = await add('relate', { position: '1' });
  const after = await add('experiment');
  await add('experiment');
  await add('verify');
  expect(await pair()).toEqual([before, after]);
  const { media, thumbnailUrl } = await read();
  expect(thumbnailUrl).toBe(media.find(({ id }) => id === before).thumbnailUrl);
});

test('the team chooses either side, or none, and a choice that is removed gives way to the default', async () => {
  const { ana, id, add, remove, pair } = await setUp();
  const [first, second] = [await add('relate'), await add('relate')];
  const [trial, result] = [await add('experiment'), await add('verify')];
  await edit(ana, id, { afterMediaId: result });
  expect(await pair()).toEqual([first, result]);
  await edit(ana, id, { afterMediaId: first });
  expect(await pair()).toEqual([second, first]);
  await edit(ana, id, { beforeMediaId: first });
  expect(await pair()).toEqual([first, trial]);
  await edit(ana, id, { afterMediaId: null });
  await add('verify');
  expect(await pair()).toEqual([first, null]);
  await remove(first);
  expect(await pair()).toEqual([second, null]);
});

test('naming the default keeps it, and sending back an empty side chooses nothing', async () => {
  const { ana, id, add, pair } = await setUp();
  const before = await add('relate', { position: '2' });
  await edit(ana, id, { beforeMediaId: before, afterMediaId: null });
  await add('relate', { position: '1' });
  const after = await add('verify');
  expect(await pair()).toEqual([before, after]);
});

test('the pair is two different files of the idea’s own steps', async () => {
  const { ana, bo, id, add } = await setUp();
  const own = await add('relate');
  const other = await upload(ana, (await ideaAt('relate', ana)).id, photo);
  const cast = (await vote(bo, id)).body;
  const verifiers = await sendForm(bo, 'POST', `/votes/${cast.id}/media`, {
    file: photo,
  });
  for (const fields of [
    { afterMediaId: other.body.id },
    { afterMediaId: verifiers.body.id },
    { beforeMediaId: own, afterMediaId: own },
  ])
    expect((await edit(ana, id, fields)).body.code).toBe('pair');
});

test('a confirm fixes the pair and the files that were there, whatever the clock does', async () => {
  const { org, ana, bo, cy, id, add, remove, pair } = await setUp();
  const before = await add('relate');
  server.clock.advance(-60_000);
  await vote(bo, id);
  server.clock.advance(60_000);
  const late = await add('verify');
  expect(await pair()).toEqual([before, null]);
  expect((await remove(before)).status).toBe(403);

  const { body } = await edit(ana, id, { afterMediaId: late });
  expect(body).toMatchObject({
    voting: { confirmCount: 0 },
    attempts: [
      { outcome: 'changed', beforeMediaId: before, afterMediaId: null },
    ],
  });
  await vote(bo, id);
  await vote(cy, id);
  expect((await advance(ana, id)).body.can.choosePair).toBe(false);
  const unseen = await add('verify');
  expect((await edit(ana, id, { afterMediaId: unseen })).body.code).toBe(
    'evidence_locked',
  );
  const admin = await org.addPerson('Admin', { role: 'admin' });
  await remove(late, admin, { reason: 'Shows a badge' });
  expect(await pair()).toEqual([before, null]);
});

test('a vote does not land on a pair, a caption or readings that its verifier has not seen', async () => {
  const { ana, bo, cy, id, add, remove } = await setUp();
  const url = `/ideas/${id}`;
  const log = () => ana.post(`${url}/readings`, { phase: 'after', value: 3 });
  async function confirmAcross(change: () => Promise<unknown>, by = bo) {
    const { evidenceMark } = await by.get(url);
    await change();
    return (await vote(by, id, 'confirm', { evidenceMark })).status;
  }
  const seen = await add('verify');
  const swapped = await add('verify');
  for (const change of [
    () => remove(seen),
    () => ana.patch(`${url}/media/${swapped}`, { caption: 'After a month' }),
    log,
  ])
    expect(await confirmAcross(change)).toBe(409);

  // Neither a further picture nor a reading since a confirm is evidence.
  expect(await confirmAcross(() => add('verify'))).toBe(201);
  expect(await confirmAcross(log, cy)).toBe(201);
});

test('a rejected attempt keeps its pair, and its files are neither After nor fixed again', async () => {
  const { ana, bo, cy, id, add, remove, pair, read } = await setUp();
  const [before, rejected] = [await add('relate'), await add('verify')];
  await edit(ana, id, { afterMediaId: rejected });
  await vote(cy, id);
  await vote(bo, id, 'reject');
  await add('experiment', { round: '1' });
  expect(await pair()).toEqual([before, null]);

  const after = await add('experiment');
  await advance(ana, id, { verifyResult: 'Measured for a month' });
  await vote(bo, id);
  expect(await pair()).toEqual([before, after]);
  expect((await read()).attempts).toMatchObject([
    { beforeMediaId: before, afterMediaId: rejected },
  ]);
  expect((await remove(after)).status).toBe(403);
  expect((await remove(rejected)).status).toBe(200);
  expect((await read()).attempts[0].afterMediaId).toBeNull();
});

test('after a reject, peers are asked only when the team sends a result again, changed or not', async () => {
  const { ana, bo, id, read, isAsked, history } = await setUp();
  await vote(bo, id, 'reject');
  expect(await ana.get(`/ideas/${id}/card`)).toMatchObject({ sentBack: true });
  expect((await ana.get('/your-turn')).readyIdeas).toEqual([]);

  const { body } = await advance(ana, id);
  expect(body).toMatchObject({
    step: 'verify',
    sentBack: true,
    paidBefore: true,
    can: { nudge: false },
  });
  await edit(ana, id, { title: 'A better title' });
  expect(await isAsked()).toBe(false);
  expect(await history()).not.toContain('result_sent');

  const send = {
    ...FIELDS_FOR.verify,
    expectedUpdatedAt: (await read()).updatedAt,
  };
  expect((await ana.patch(`/ideas/${id}`, send)).sentBack).toBe(false);
  expect(await isAsked()).toBe(true);
  expect((await history()).at(-1)).toBe('result_sent');

  // The same request arrives once more, after another reject.
  await vote(bo, id, 'reject');
  expect((await ana.request('PATCH', `/ideas/${id}`, send)).status).toBe(409);
  await advance(ana, id);
  await edit(ana, id, { verifyResult: null });
  expect([(await read()).sentBack, await isAsked()]).toEqual([true, false]);
});

test('two confirms carry an idea on even if its result was never sent again', async () => {
  const { ana, bo, cy, id } = await setUp();
  await vote(bo, id, 'reject');
  await advance(ana, id);
  await vote(bo, id);
  await vote(cy, id);
  expect((await ana.get('/your-turn')).readyIdeas).toMatchObject([{ id }]);
  expect((await advance(ana, id)).body).toMatchObject({
    step: 'expand',
    sentBack: false,
  });
});

test('archive and restore do not make a new result look rejected', async () => {
  const { ana, bo, id } = await setUp();
  await vote(bo, id, 'reject');
  await edit(ana, id, { verifyResult: 'Measured again' });
  await ana.post(`/ideas/${id}/archive`);
  await ana.post(`/ideas/${id}/restore`);
  expect(
    (await edit(ana, id, { experimentText: 'A whole month' })).body
      .verifyResult,
  ).toBe('Measured again');
});

test('a vote says how it was confirmed, and carries its verifier’s photos into the attempt', async () => {
  const { bo, cy, id, read } = await setUp();
  const sent = { id: crypto.randomUUID(), basis: 'saw' };
  await vote(bo, id, 'confirm', sent);
  const { body: file } = await sendForm(bo, 'POST', `/votes/${sent.id}/media`, {
    file: photo,
  });
  const shown = { basis: 'saw', media: [{ id: file.id }] };
  expect((await vote(bo, id, 'confirm', sent)).body).toMatchObject(shown);
  expect(await read()).toMatchObject({ media: [], voting: { votes: [shown] } });
  await vote(cy, id, 'reject', { basis: 'saw' });
  expect((await read()).attempts[0].votes).toMatchObject([
    shown,
    { basis: null, media: [] },
  ]);
});

test('a copy starts from the confirmed trial, and shows the original’s pair and lessons', async () => {
  const { ana, bo, cy, di, id, add } = await setUp();
  await edit(ana, id, { proposal: 'Take the guard off' });
  const [before, after] = [await add('relate'), await add('verify')];
  await vote(bo, id);
  await vote(cy, id);
  await advance(ana, id);
  await edit(ana, id, FIELDS_FOR.review);
  const { experimentText } = FIELDS_FOR.experiment;
  expect(
    await ideaAt('relate', di, { fields: { sourceIdeaId: id } }),
  ).toMatchObject({
    proposal: experimentText,
    source: {
      experimentText,
      reviewText: FIELDS_FOR.review.reviewText,
      before: { id: before },
      after: { id: after },
    },
  });
});

test('nothing is copied while a concern is open or once it is archived, and the refusal says which', async () => {
  const { ana, bo, cy, di } = await setUp();
  const { id } = await ideaAt('expand', ana, { verifiers: [bo, cy] });
  const fields = {
    title: 'Ours too',
    relateText: 'The same',
    sourceIdeaId: id,
  };
  const refusal = async () =>
    (await di.request('POST', '/ideas', fields)).body.code;
  const draft = await di.post('/ideas', fields);
  const submit = () => di.request('POST', `/ideas/${draft.id}/submit`);

  const concern = await bo.post(`/ideas/${id}/concerns`, {
    text: 'Sharp edge',
  });
  expect((await di.get(`/ideas/${id}`)).can.copy).toBe(false);
  expect([await refusal(), (await submit()).body.code]).toEqual([
    'concern_open',
    'concern_open',
  ]);
  await bo.post(`/concerns/${concern.id}/close`, { note: 'Filed down' });
  expect((await submit()).status).toBe(200);
  await ana.post(`/ideas/${id}/archive`);
  expect(await refusal()).toBe('archived');
});
