import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_CONCERNS_A_DAY } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, ideaAt, vote } from '../../../test/ideas.ts';
import { outcomeOf, whoHeard } from '../../../test/peerReview.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const text = 'The guard no longer closes.';
const note = 'A new hinge is fitted.';

async function plant(step: Parameters<typeof ideaAt>[0]) {
  const org = await server.newOrganization();
  const { ana, bo, cy, di } = await addCrew(org);
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const idea = await ideaAt(step, ana, { verifiers: [bo, cy] });
  const url = `/ideas/${idea.id}`;
  return { org, ana, bo, cy, di, admin, idea, url, raising: `${url}/concerns` };
}

test('the idea’s people and its team’s managers are told, or else the admins', async () => {
  const { org, ana, bo, admin, idea, raising } = await plant('relate');
  const teamIds = [await org.addTeam('Night')];
  const eve = await org.addPerson('Eve', { teamIds });
  const far = await org.addPerson('Far', { role: 'manager', teamIds });
  await org.addPerson('Invited', { role: 'manager', signedIn: false });
  await eve.post(raising, { text });
  expect(
    await whoHeard('concern_raised', idea.id, [ana, bo, eve, far, admin]),
  ).toEqual(['Ana', 'Admin']);

  const manager = await org.addPerson('Manager', { role: 'manager' });
  const { id } = await ideaAt('relate', ana);
  await eve.post(`/ideas/${id}/concerns`, { text });
  expect(
    await whoHeard('concern_raised', id, [ana, manager, far, admin]),
  ).toEqual(['Ana', 'Manager']);
});

test('a reject as unsafe raises one concern, however often it arrives, and no other vote does', async () => {
  const { ana, bo, cy, admin, idea, url } = await plant('verify');
  await vote(cy, idea.id, 'confirm', { unsafe: true });
  expect((await ana.get(url)).concerns).toEqual([]);

  const reject = { id: randomUUID(), unsafe: true, comment: text };
  await Promise.all([1, 2].map(() => vote(bo, idea.id, 'reject', reject)));
  expect(await bo.get(url)).toMatchObject({
    step: 'experiment',
    hasConcern: true,
    concerns: [{ author: { id: bo.id }, text, canClose: true }],
  });
  expect(await whoHeard('concern_raised', idea.id, [ana, cy, admin])).toEqual([
    'Ana',
    'Admin',
  ]);
});

test('it blocks no step, even for someone who opened the idea before it', async () => {
  const { ana, di, idea, url, raising } = await plant('expand');
  await di.post(raising, { text });
  expect(
    await ana.post(`${url}/advance`, { expectedUpdatedAt: idea.updatedAt }),
  ).toMatchObject({ step: 'review', hasConcern: true, concerns: [{ text }] });
});

test('nothing is copied until every concern is closed, and copies under way are warned', async () => {
  const { ana, bo, cy, di, idea, url, raising } = await plant('done');
  const fields = { sourceIdeaId: idea.id };
  const copy = await ideaAt('experiment', cy, { fields });
  const draft = await ideaAt('draft', cy, { fields });
  const first = await di.post(raising, { text });
  const second = await bo.post(raising, { text });
  expect(await whoHeard('concern_raised', idea.id, [cy])).toEqual(['Cy']);
  expect((await cy.get(`/ideas/${copy.id}`)).sourceHasConcern).toBe(true);

  await di.post(`/concerns/${first.id}/close`, { note });
  expect((await cy.get(url)).can.copy).toBe(false);
  const another = { ...fields, title: 'Ours', relateText: 'The same' };
  expect(await outcomeOf(cy, '/ideas', another)).toBe('422 concern_open');
  const submitting = `/ideas/${draft.id}/submit`;
  expect(await outcomeOf(cy, submitting)).toBe('422 concern_open');

  await bo.post(`/concerns/${second.id}/close`, { note });
  expect(await outcomeOf(cy, submitting)).toBe('200');
  expect((await ana.get(`${url}/card`)).hasConcern).toBe(false);
  expect((await cy.get(`/ideas/${copy.id}`)).sourceHasConcern).toBe(false);
  expect(await whoHeard('concern_closed', idea.id, [ana, cy])).toHaveLength(2);
});

test('its raiser or a manager closes it, with a note and once', async () => {
  const { org, ana, di, admin, idea, url, raising } = await plant('relate');
  const manager = await org.addPerson('Manager', { role: 'manager' });
  const body = { id: randomUUID(), text };
  await Promise.all([di.post(raising, body), di.post(raising, body)]);
  const closing = `/concerns/${body.id}/close`;
  expect((await ana.get(url)).concerns).toMatchObject([{ canClose: false }]);
  expect(await outcomeOf(ana, closing, { note })).toBe('403 forbidden');
  expect(await outcomeOf(di, closing, { note: ' ' })).toBe('400 invalid_input');

  const outcomes = await Promise.all(
    [manager, admin].map((one) => outcomeOf(one, closing, { note })),
  );
  expect(outcomes.toSorted()).toEqual(['200', '409 already_settled']);
  await (outcomes[0] === '200' ? manager : admin).post(closing, { note });
  expect(await di.post(raising, body)).toMatchObject({
    closing: { text: note },
  });
  expect(await whoHeard('concern_closed', idea.id, [di])).toEqual(['Di']);
  expect(await ana.get(url)).toMatchObject({ hasConcern: false, concerns: [] });
  expect((await ana.get(`${url}/timeline`)).items.slice(1)).toMatchObject([
    { kind: 'concern_raised', note: text },
    { kind: 'concern_closed', note },
  ]);
});

test('it outlasts its raiser’s account and archiving, and can still be closed', async () => {
  const { ana, bo, di, admin, url, raising } = await plant('relate');
  const { id } = await di.post(raising, { text });
  await admin.patch(`/admin/people/${di.id}`, { active: false });
  await ana.post(`${url}/archive`, {});
  expect(await outcomeOf(bo, raising, { text })).toBe('422 archived');
  expect((await admin.get(url)).concerns).toMatchObject([{ canClose: true }]);
  await admin.post(`/concerns/${id}/close`, { note });
  expect((await ana.post(`${url}/restore`)).hasConcern).toBe(false);
});

test('a draft takes none', async () => {
  const { ana, bo, raising } = await plant('draft');
  expect(await outcomeOf(bo, raising, { text })).toBe('404 not_found');
  expect(await outcomeOf(ana, raising, { text })).toBe('422 draft');
});

test('a reject as unsafe raises one, once, whatever its voter has raised before', async () => {
  const { ana, bo, admin, idea, url, raising } = await plant('verify');
  for (let count = 0; count < 3; count++) await bo.post(raising, { text });
  expect(await outcomeOf(bo, raising, { text })).toBe('422 too_many_concerns');
  await admin.post('/inbox/read');

  const unsafe = { id: randomUUID(), unsafe: true };
  await vote(bo, idea.id, 'reject', unsafe);
  await vote(bo, idea.id, 'reject', unsafe);
  const { step, concerns } = await ana.get(url);
  expect(step).toBe('experiment');
  expect(concerns.map((one) => one.text)).toEqual([text, text, text, null]);
  expect((await admin.get('/inbox')).unreadCount).toBe(1);
});

test('one person raises a limited number in 24 hours', async () => {
  const { di, raising } = await plant('relate');
  for (let count = 0; count < MAX_CONCERNS_A_DAY; count++) {
    const { id } = await di.post(raising, { text });
    await di.post(`/concerns/${id}/close`, { note });
  }
  expect(await outcomeOf(di, raising, { text })).toBe('429 too_many_requests');
  server.clock.advance(DAY_MS);
  expect(await outcomeOf(di, raising, { text })).toBe('201');
});
