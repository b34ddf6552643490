import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@frontline/core';
import { expect, test } from 'vitest';
import { addCrew, balanceOf, edit, ideaAt } from '../../../test/ideas.ts';
import { entryOf, outcomeOf, whoHeard } from '../../../test/peerReview.ts';
import { startTestServer } from '../../../test/server.ts';
import { rebuildDerivedData } from '../rebuild/rebuildDerivedData.ts';
import { callForChecks } from './callForChecks.ts';

const server = await startTestServer();
const held = { outcome: 'held' };
const slipped = { outcome: 'slipped', comment: 'The holder fell off.' };

async function wait(days: number) {
  server.clock.advance(days * DAY_MS);
  await callForChecks(server.services);
}
const owedBy = async (person) =>
  (await person.get('/your-turn')).checksOwed.map(({ id }) => id);

async function plant() {
  const org = await server.newOrganization();
  const { ana, bo, cy, di } = await addCrew(org);
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const finish = (savingsEstimate: number) =>
    ideaAt('done', ana, {
      collaborators: [di],
      verifiers: [bo, cy],
      review: { savingsEstimate, hoursInvested: 10 },
    });
  const { id } = await finish(1000);
  const url = `/ideas/${id}`;
  const checking = `${url}/checks`;
  return { org, ana, bo, cy, di, admin, finish, id, url, checking };
}

test('thirty days after done peers are asked once, and one unpaid answer ends it', async () => {
  const { ana, bo, cy, di, id, url, checking } = await plant();
  await wait(29);
  expect(await owedBy(bo)).toEqual([]);
  expect(await outcomeOf(bo, checking, held)).toBe('422 check_not_due');

  await bo.post('/inbox/read');
  server.clock.advance(DAY_MS);
  await Promise.all([wait(0), wait(0)]);
  expect(await whoHeard('check_wanted', id, [ana, bo, cy, di])).toEqual([
    'Bo',
    'Cy',
  ]);
  expect(await entryOf(bo, id)).toMatchObject({ count: 1 });
  expect(await owedBy(cy)).toEqual([id]);
  expect((await cy.get(url)).hold.askedOfMe).toBe(true);
  expect(await outcomeOf(di, checking, held)).toBe('403 own_idea');

  const balance = await balanceOf(bo);
  const body = { id: randomUUID(), ...held };
  await Promise.all([bo.post(checking, body), bo.post(checking, body)]);
  expect(await outcomeOf(bo, checking, held)).toBe('422 already_checked');
  expect(await balanceOf(bo)).toBe(balance);
  expect(await owedBy(cy)).toEqual([]);
  expect(await whoHeard('held', id, [ana, di])).toEqual(['Ana', 'Di']);
  expect(await bo.get(url)).toMatchObject({
    hold: { outcome: 'held', checks: [{ author: { id: bo.id } }] },
    peerCan: { check: false, followUp: false },
  });
});

test('five are asked, its confirmers first, and others in place of any who left', async () => {
  const { org, bo, cy, admin, id } = await plant();
  const others = [admin];
  for (const name of ['E', 'F', 'G', 'H', 'I'])
    others.push(await org.addPerson(name));
  await admin.patch(`/admin/people/${cy.id}`, { active: false });
  await wait(30);
  expect(await owedBy(bo)).toEqual([id]);
  expect(await whoHeard('check_wanted', id, others)).toHaveLength(4);
  await wait(30);
  expect(await owedBy(bo)).toEqual([]);
});

test('when a small team stays silent for ten days, other teams are asked, once', async () => {
  const { org, bo, id, checking } = await plant();
  const teamIds = [await org.addTeam('Night')];
  const eve = await org.addPerson('Eve', { teamIds });
  await wait(30);
  await wait(9);
  expect(await owedBy(eve)).toEqual([]);

  await Promise.all([wait(1), wait(0)]);
  expect([await owedBy(bo), await owedBy(eve)]).toEqual([[id], [id]]);
  const fay = await org.addPerson('Fay', { teamIds });
  await wait(10);
  expect(await owedBy(fay)).toEqual([]);
  await eve.post(checking, held);
  expect(await owedBy(bo)).toEqual([]);
});

test('an archived idea is not checked, and one that is long overdue asks nobody', async () => {
  const { ana, bo, finish, id, url, checking } = await plant();
  const late = await finish(1);
  await ana.post(`/ideas/${late.id}/archive`, {});
  await wait(30);
  await ana.post(`${url}/archive`, {});
  expect(await owedBy(bo)).toEqual([]);
  expect(await outcomeOf(bo, checking, held)).toBe('422 archived');
  await ana.post(`${url}/restore`);
  expect(await owedBy(bo)).toEqual([id]);

  await wait(31);
  await ana.post(`/ideas/${late.id}/restore`);
  await wait(0);
  expect(await whoHeard('check_wanted', late.id, [bo])).toEqual([]);
  expect(await outcomeOf(bo, `/ideas/${late.id}/checks`, held)).toBe('201');
});

test('a slip tells the team, and a follow-up is linked both ways once it is submitted', async () => {
  const { ana, bo, di, admin, id, url, checking } = await plant();
  const fields = { followsIdeaId: id };
  await expect(ideaAt('draft', ana, { fields })).rejects.toThrow('not_slipped');
  await wait(30);
  await bo.post(checking, slipped);
  expect(await whoHeard('slipped', id, [ana, di, admin])).toHaveLength(3);

  const followUp = await ideaAt('draft', ana, { fields });
  expect(await bo.get(url)).toMatchObject({
    hold: { outcome: 'slipped', followUps: [] },
    peerCan: { followUp: true },
  });
  expect(await ana.post(`/ideas/${followUp.id}/submit`)).toMatchObject({
    follows: { id },
    source: null,
  });
  expect((await bo.get(url)).hold.followUps).toMatchObject([
    { id: followUp.id, step: 'relate' },
  ]);
});

test('the savings that held follow checks, corrections and archiving, and move no other figure', async () => {
  const { org, ana, bo, cy, admin, finish, id, url, checking } = await plant();
  const other = await finish(250.5);
  await finish(7);
  await wait(30);
  const impact = (query = '') => admin.get(`/dashboard?days=90${query}`);
  const heldSavings = async (query = '') => (await impact(query)).heldSavings;
  const { roi, totalSavings, completedCount } = await impact();

  await bo.post(checking, held);
  await bo.post(`/ideas/${other.id}/checks`, held);
  expect(await heldSavings()).toBe(1250.5);
  await cy.post(`/ideas/${other.id}/checks`, slipped);
  expect(await impact()).toMatchObject({
    heldSavings: 1000,
    heldCount: 1,
    slippedCount: 1,
    ...{ roi, totalSavings, completedCount },
  });
  expect(await heldSavings(`&teamId=${await org.addTeam('Night')}`)).toBe(0);

  await edit(ana, id, { savingsEstimate: 5000 });
  expect(await heldSavings()).toBe(5000);
  await admin.post(`/admin${url}/savings`, {
    savingsEstimate: 900,
    reason: 'Counted twice',
  });
  expect(await heldSavings()).toBe(900);
  await ana.post(`${url}/archive`, {});
  expect(await heldSavings()).toBe(0);
  await ana.post(`${url}/restore`);
  await rebuildDerivedData(server.services, org.id);
  expect(await heldSavings(`&teamId=${org.generalTeamId}`)).toBe(900);

  // The day in which the period starts is read idea by idea.
  server.clock.advance(60 * DAY_MS - 60_000);
  expect(await heldSavings()).toBe(900);
});
