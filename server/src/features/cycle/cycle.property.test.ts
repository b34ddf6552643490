import { CYCLE_STEPS, DEFAULT_POINT_RULES } from '@frontline/core';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  advance,
  edit,
  FIELDS_FOR,
  ideaAt,
  vote,
} from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const PEOPLE = 6;
const ORDER = [...CYCLE_STEPS, 'done'];

const ACTIONS = {
  advance: ({ by, idea }) =>
    advance(
      by,
      idea.id,
      idea.step === 'verify'
        ? {}
        : {
            ...FIELDS_FOR[idea.step],
            ...(idea.step === 'experiment' && FIELDS_FOR.verify),
          },
    ),
  advanceEmpty: ({ by, idea }) => advance(by, idea.id),
  result: ({ by, idea, other }) =>
    edit(by, idea.id, { verifyResult: `As seen by ${other.displayName}` }),
  confirm: ({ by, idea }) => vote(by, idea.id),
  reject: ({ by, idea }) => vote(by, idea.id, 'reject'),
  add: ({ by, idea, other }) =>
    by.request('POST', `/ideas/${idea.id}/collaborators`, { userId: other.id }),
  remove: ({ by, idea, other }) =>
    by.request('DELETE', `/ideas/${idea.id}/collaborators/${other.id}`),
  archive: ({ by, idea }) => by.request('POST', `/ideas/${idea.id}/archive`),
  restore: ({ by, idea }) => by.request('POST', `/ideas/${idea.id}/restore`),
  redeem: ({ by, rewardId }) =>
    by.request('POST', '/redemptions', { rewardId }),
};
const WEIGHTS = {
  advance: 12,
  advanceEmpty: 2,
  result: 2,
  confirm: 12,
  reject: 1,
  add: 2,
  remove: 1,
  archive: 1,
  restore: 6,
  redeem: 2,
};

// Half the moves are by the author, or few ideas would ever get far.
const person = fc.nat(PEOPLE - 1);
const moves = fc.array(
  fc.record({
    action: fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([name, weight]) =>
        Array(weight).fill(name),
      ),
    ),
    by: fc.oneof(fc.constant(0), person),
    other: person,
  }),
  { minLength: 80, maxLength: 80 },
);

function legalSteps(action, before) {
  if (action.startsWith('advance'))
    return [ORDER[ORDER.indexOf(before.step) + 1]];
  if (action === 'reject')
    return before.step === 'verify' ? ['experiment'] : [];
  return [
    { archive: 'archived', restore: before.archived?.step }[action] ??
      before.step,
  ];
}

test('random moves by random people keep steps in order and every point accounted for', async () => {
  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(fc.noBias(moves), async (play) => {
      const org = await server.newOrganization();
      const admin = await org.addPerson('Admin', { role: 'admin' });
      const people = await Promise.all(
        Array.from({ length: PEOPLE }, (_, index) =>
          org.addPerson(`Person ${index}`),
        ),
      );
      const { id: rewardId } = await admin.post('/admin/rewards', {
        name: 'Coffee',
        description: '',
        cost: 7,
        kind: 'benefit',
      });
      let idea = await admin.get(
        `/ideas/${(await ideaAt('relate', people[0])).id}`,
      );

      for (const { action, by, other } of play) {
        const before = idea;
        const { status } = await ACTIONS[action]({
          by: people[by],
          other: people[other],
          idea,
          rewardId,
        });
        idea = await admin.get(`/ideas/${idea.id}`);
        reached.add(idea.step);
        expect(status).toBeLessThan(500);
        if (status >= 400) expect(idea).toEqual(before);
        else expect(legalSteps(action, before)).toContain(idea.step);
        if (before.step === 'verify' && idea.step === 'expand') {
          const outsiders = before.voting.votes.filter(({ verifierId }) =>
            before.people.every(({ id }) => id !== verifierId),
          );
          expect(outsiders.length).toBeGreaterThanOrEqual(2);
        }
      }

      const entries = await org
        .scope()
        .db.selectFrom('point_entries')
        .selectAll()
        .execute();
      const sum = (matching) =>
        entries
          .filter(matching)
          .reduce((total, { amount }) => total + amount, 0);
      for (const { id, get } of people) {
        const { balance } = await get('/points');
        expect(balance).toBe(sum(({ userId }) => userId === id));
        expect(balance).toBeGreaterThanOrEqual(0);
        expect(
          sum(
            ({ userId, reason }) => userId === id && reason === 'verified_peer',
          ),
        ).toBeLessThanOrEqual(15);
      }
      for (const step of CYCLE_STEPS) {
        const paid = sum(
          (entry) => entry.reason === 'step_advanced' && entry.step === step,
        );
        expect(paid).toBe(
          idea.paidSteps.includes(step) ? DEFAULT_POINT_RULES.step_advanced : 0,
        );
      }
      expect(sum(({ reason }) => reason === 'completed')).toBe(
        idea.completedAt ? DEFAULT_POINT_RULES.completed : 0,
      );
    }),
    { seed: 2027, numRuns: 8, endOnFailure: true },
  );
  expect([...reached].sort()).toEqual([...ORDER, 'archived'].sort());
});
