import {
  canSee,
  DAY_MS,
  isInFeed,
  isInQueueOf,
  isOpenToOrganization,
  isStalled,
  STEPS,
} from '@frontline/core';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/server.ts';
import { stalledAt } from '../idea/conditions.ts';
import { rebuildDerivedData } from '../rebuild/rebuildDerivedData.ts';

const server = await startTestServer();
const PEOPLE = [0, 1, 2, 3, 4, 5];
const TEAMS = [0, 1, 2];
const STALL_DAYS = 7;

const someOf = (maxLength: number) => fc.subarray(PEOPLE, { maxLength });
const plants = fc.record({
  people: fc.array(
    fc.record({
      role: fc.constantFrom('member', 'member', 'member', 'manager', 'admin'),
      signedIn: fc.constantFrom(true, true, true, false),
      teams: fc.subarray(TEAMS, { minLength: 1 }),
    }),
    { minLength: PEOPLE.length, maxLength: PEOPLE.length },
  ),
  ideas: fc.array(
    fc.record({
      step: fc.oneof(fc.constant('verify'), fc.constantFrom(...STEPS)),
      team: fc.constantFrom(...TEAMS),
      author: fc.constantFrom(...PEOPLE),
      collaborators: someOf(2),
      paid: someOf(1),
      confirmers: someOf(2),
      passers: someOf(2),
      sentBack: fc.constantFrom(false, false, false, true),
      verifyResult: fc.constantFrom('Better', 'Better', null),
      ageMs: fc
        .tuple(
          fc.constantFrom(0, STALL_DAYS, 30),
          fc.integer({ min: -1, max: 1 }),
        )
        .map(([days, ms]) => days * DAY_MS + ms),
    }),
    { minLength: 40, maxLength: 40 },
  ),
});

async function build(plant, now: Date) {
  const org = await server.newOrganization();
  const teamIds = [];
  for (const team of TEAMS) teamIds.push(await org.addTeam(`Team ${team}`));
  const people = [];
  for (const { role, teams, signedIn } of plant.people) {
    const placement = { role, teamIds: teams.map((team) => teamIds[team]) };
    const person = await org.addPerson('Someone', { ...placement, signedIn });
    people.push({ ...person, ...placement, hasSignedIn: signedIn });
  }
  const idsOf = (indexes) => indexes.map((index) => people[index].id);
  const ideas = plant.ideas.map((idea) => {
    const time = new Date(now.getTime() - idea.ageMs).toISOString();
    return {
      orgId: org.id,
      id: crypto.randomUUID(),
      title: 'Labels',
      relateText: 'Too far',
      step: idea.step,
      verifyResult: idea.verifyResult,
      teamId: teamIds[idea.team],
      authorId: people[idea.author].id,
      lastActorId: people[idea.author].id,
      collaboratorIds: idsOf(
        idea.collaborators.filter((index) => index !== idea.author),
      ),
      paidUserIds: idsOf(idea.paid),
      confirmerIds: idsOf(idea.confirmers),
      passerIds: idsOf(idea.passers),
      sentBack: idea.sentBack,
      ...(idea.step === 'done' && {
        completedAt: time,
        moraleImpact: 3,
        customerImpact: 3,
      }),
      createdAt: time,
      submittedAt: time,
      updatedAt: time,
      stepChangedAt: time,
      lastActivityAt: time,
    };
  });
  const { db } = org.scope();
  await db.insertInto('ideas').values(ideas).execute();
  await rebuildDerivedData(server.services, org.id);
  return { db, people, ideas };
}

async function allIdsIn(person, url: string) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${url}&cursor=${cursor}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids.sort();
}

const idsOf = (ideas) => ideas.map(({ id }) => id).sort();

test('every list in SQL holds exactly the ideas that the rules of core name', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.noBias(plants), async (plant) => {
      const now = server.clock.now();
      const { db, people, ideas } = await build(plant, now);

      for (const person of people) {
        const judged = ideas.map((idea) => {
          const isOpen = isOpenToOrganization(
            idea,
            people.filter(({ teamIds }) => teamIds.includes(idea.teamId)),
          );
          const needsMyVote = isInQueueOf(person, idea, isOpen);
          outcomes.add(`open ${isOpen}, queued ${needsMyVote}`);
          return { ...idea, needsMyVote };
        });
        for (const filter of ['all', 'mine', 'verify'] as const) {
          const expected = judged.filter((idea) =>
            isInFeed(filter, idea, person),
          );
          const url = `/ideas?filter=${filter}`;
          expect(await allIdsIn(person, url)).toEqual(idsOf(expected));
          if (filter === 'all') continue;
          expect(await allIdsIn(person, `${url}&step=verify`)).toEqual(
            idsOf(expected.filter(({ step }) => step === 'verify')),
          );
        }
        expect((await person.get('/your-turn')).votesOwed).toBe(
          judged.filter(({ needsMyVote }) => needsMyVote).length,
        );
        for (const idea of ideas.filter(({ step }) => step === 'draft')) {
          const { status } = await person.request('GET', `/ideas/${idea.id}`);
          expect(status).toBe(canSee(person.id, idea) ? 200 : 404);
        }
      }

      const stalled = await db
        .selectFrom('ideas')
        .select('id')
        .where(stalledAt(now, sql.lit(STALL_DAYS)))
        .execute();
      expect(idsOf(stalled)).toEqual(
        idsOf(ideas.filter((idea) => isStalled(idea, STALL_DAYS, now))),
      );
    }),
    { seed: 2027, numRuns: 5, endOnFailure: true },
  );
  expect(outcomes.size).toBe(4);
});
