import { expect, test } from 'vitest';
import {
  addCrew,
  balanceOf,
  ideaAt,
  idsIn,
  vote,
} from '../../../test/ideas.ts';
import { samplePhoto } from '../../../test/sampleMedia.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
const { upload } = mediaClient(server);
const photo = await samplePhoto();
const fixed = { experimentText: 'Hung the labels by the press' };

async function setUp() {
  const crew = await addCrew(await server.newOrganization());
  const { id } = await ideaAt('draft', crew.ana, { collaborators: [crew.bo] });
  const submit = (body: object, by = crew.ana) =>
    by.request('POST', `/ideas/${id}/submit`, body);
  return { ...crew, id, submit };
}

test('what is already fixed goes through its steps to Verify, and pays as they do, once', async () => {
  const { ana, bo, cy, id, submit } = await setUp();
  const replies = await Promise.all([submit({ fixed }), submit({ fixed })]);
  for (const { body } of replies)
    expect(body).toMatchObject({
      ...fixed,
      step: 'verify',
      verifyResult: fixed.experimentText,
      experimentDate: server.clock.now().toISOString().slice(0, 10),
      paidSteps: ['relate', 'experiment'],
    });
  expect(
    (await ana.get(`/ideas/${id}/timeline`)).items.map(
      ({ kind, step }) => step ?? kind,
    ),
  ).toEqual(['submitted', 'experiment', 'verify']);
  expect(await idsIn(cy, '/ideas?filter=verify')).toEqual([id]);
  expect(await idsIn(cy, '/ideas?q=press')).toEqual([id]);

  await vote(cy, id, 'reject');
  expect((await submit({ fixed })).body).toMatchObject({
    step: 'experiment',
    sentBack: true,
  });
  expect([await balanceOf(ana), await balanceOf(bo)]).toEqual([10, 10]);
});

test.each(['before', 'after'])(
  'its photos become the pair when they arrive %s it',
  async (when) => {
    const { ana, id, submit } = await setUp();
    if (when === 'after') await submit({ fixed });
    const after = await upload(ana, id, photo, { step: 'experiment' });
    const before = await upload(ana, id, photo, { step: 'relate' });
    expect((await submit({ fixed })).body).toMatchObject({
      beforeMediaId: before.body.id,
      afterMediaId: after.body.id,
    });
  },
);

test('a measurement writes its result', async () => {
  const { submit } = await setUp();
  const measurement = { what: 'Walking', before: 4, after: 1, unit: 'min' };
  expect(
    (await submit({ fixed: { ...fixed, measurement } })).body,
  ).toMatchObject({
    verifyResult: 'Walking fell from 4 to 1 min (-75%).',
    resultIsGenerated: true,
  });
});

test('a refusal leaves the draft as it was, and a plain submit is not taken for this one', async () => {
  const { ana, id, submit } = await setUp();
  const draft = await ana.get(`/ideas/${id}`);
  const stale = { fixed, expectedUpdatedAt: draft.createdAt };
  expect((await submit(stale)).status).toBe(409);
  expect((await submit({ fixed: { experimentText: ' ' } })).status).toBe(400);
  expect(await ana.get(`/ideas/${id}`)).toEqual(draft);

  await submit({});
  expect((await submit({ fixed })).body.code).toBe('already_submitted');
  expect(await balanceOf(ana)).toBe(0);
});
