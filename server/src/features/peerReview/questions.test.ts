import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addCrew,
  balanceOf,
  ideaAt,
  idsIn,
  vote,
} from '../../../test/ideas.ts';
import { entryOf, outcomeOf } from '../../../test/peerReview.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function plant() {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const idea = await ideaAt('verify', crew.ana, { collaborators: [crew.di] });
  const url = `/ideas/${idea.id}`;
  return { org, ...crew, idea, url, asking: `${url}/questions` };
}

test('a verifier asks, hears the answer, is paid nothing, and can still vote', async () => {
  const { ana, bo, di, idea, url, asking } = await plant();
  const { id } = await bo.post(asking, { text: 'On nights too?' });
  expect(await entryOf(di, idea.id)).toMatchObject({
    kind: 'asked',
    detail: 'On nights too?',
  });
  expect((await ana.get(url)).questions).toMatchObject([{ canAnswer: true }]);
  expect((await bo.get(url)).questions).toMatchObject([{ canAnswer: false }]);

  await di.post(`/questions/${id}/answer`, { text: 'Both shifts.' });
  expect(await entryOf(bo, idea.id)).toMatchObject({
    kind: 'answered',
    detail: 'Both shifts.',
  });
  expect(await bo.get(url)).toMatchObject({
    updatedAt: idea.updatedAt,
    questions: [{ answer: { author: { id: di.id }, text: 'Both shifts.' } }],
  });
  expect(await balanceOf(bo)).toBe(0);
  expect(await idsIn(bo, '/ideas?filter=verify')).toEqual([idea.id]);
  expect((await vote(bo, idea.id)).status).toBe(201);
});

test('only someone who could vote asks, and only the idea’s people answer', async () => {
  const { org, ana, bo, cy, idea, url, asking } = await plant();
  const teamIds = [await org.addTeam('Night')];
  const outsider = await org.addPerson('Eve', { teamIds });
  const text = 'Why?';
  expect(await outcomeOf(ana, asking, { text })).toBe('403 own_idea');
  expect(await outcomeOf(outsider, asking, { text })).toBe('403 other_team');
  expect((await outsider.get(url)).peerCan).toMatchObject({ ask: false });
  await vote(cy, idea.id);
  expect(await outcomeOf(cy, asking, { text })).toBe('409 already_voted');

  const answering = `/questions/${(await bo.post(asking, { text })).id}/answer`;
  expect(await outcomeOf(cy, answering, { text })).toBe('403 forbidden');
  const stranger = await (await server.newOrganization()).addPerson('Zed');
  expect(await outcomeOf(stranger, answering, { text })).toBe('404 not_found');
  await ana.post(`${url}/archive`, {});
  expect(await outcomeOf(ana, answering, { text })).toBe('422 archived');
});

test('a question outlives a reject, and is stored and answered once', async () => {
  const { ana, bo, cy, di, idea, url, asking } = await plant();
  const body = { id: randomUUID(), text: 'Why?' };
  await Promise.all([bo.post(asking, body), bo.post(asking, body)]);
  expect(await outcomeOf(cy, asking, body)).toBe('409 id_taken');
  await vote(cy, idea.id, 'reject');
  expect(await outcomeOf(bo, asking, body)).toBe('201');

  const answering = `/questions/${body.id}/answer`;
  const outcomes = await Promise.all(
    [ana, di].map((one) => outcomeOf(one, answering, { text: 'So.' })),
  );
  expect(outcomes.toSorted()).toEqual(['200', '409 already_settled']);
  const answerer = outcomes[0] === '200' ? ana : di;
  await answerer.post(answering, { text: 'So.' });
  const kinds = (await ana.get(`${url}/timeline`)).items.map((it) => it.kind);
  expect(kinds.slice(-3)).toEqual(['asked', 'rejected', 'answered']);
  expect((await ana.get(url)).questions).toMatchObject([{ round: 1 }]);
});

test('a fourth open question waits for an answer', async () => {
  const { ana, bo, asking } = await plant();
  const text = 'Why?';
  const { id } = await bo.post(asking, { text });
  await bo.post(asking, { text });
  await bo.post(asking, { text });
  expect(await outcomeOf(bo, asking, { text })).toBe('422 too_many_questions');
  await ana.post(`/questions/${id}/answer`, { text: 'So.' });
  expect(await outcomeOf(bo, asking, { text })).toBe('201');
});
