import { hash } from 'node:crypto';
import { DAY_MS } from '@frontline/core';
import * as fc from 'fast-check';
import { sql } from 'kysely';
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
import type { TestOrganization } from '../../../test/organization.ts';
import { startTestServer } from '../../../test/server.ts';
import {
  DERIVED_VERSION,
  rebuildDerivedData,
  rebuildIfOutdated,
} from './rebuildDerivedData.ts';

const server = await startTestServer();
const { system } = server.services.database;

const DERIVED = [
  `select id, "awaitingVotes", "openToOrganization", "readyToAdvance" from ideas order by id`,
  `select * from idea_index order by "ideaId"`,
  `select * from step_counts where count <> 0 order by "teamId", step`,
  `select * from impact_days where count <> 0 or savings <> 0 order by "teamId", day`,
  `select id, "searchName" from users order by id`,
];

async function rowsOf(org: TestOrganization, queries: string[]) {
  const results = [];
  for (const query of queries)
    results.push((await sql.raw(query).execute(org.scope().db)).rows);
  return results;
}

async function spoil(org: TestOrganization) {
  await sql`
    update ideas set "awaitingVotes" = not "awaitingVotes", "openToOrganization" = true, "readyToAdvance" = not "readyToAdvance";
    delete from idea_index;
    delete from search_words;
    update step_counts set count = count + 3;
    update impact_days set savings = savings + 1;
    update users set "searchName" = 'spoilt'`.execute(org.scope().db);
}

const ACTIONS = {
  advance: async ({ author, id }) => {
    const { step } = await author.get(`/ideas/${id}`);
    await advance(author, id, FIELDS_FOR[step]);
  },
  submit: ({ author, id }) => author.request('POST', `/ideas/${id}/submit`),
  retitle: ({ author, id, n }) => edit(author, id, { title: `Püllover ${n}` }),
  result: ({ author, id, n }) =>
    edit(author, id, { verifyResult: n % 3 ? `Saved ${n}` : null }),
  figures: ({ author, id, n }) =>
    edit(author, id, {
      savingsEstimate: n % 3 ? n * 10.25 : null,
      hoursInvested: n,
      moraleImpact: (n % 5) + 1,
    }),
  moveIdea: ({ author, id, teamId }) => edit(author, id, { teamId }),
  confirm: ({ other, id }) => vote(other, id),
  reject: ({ other, id }) => vote(other, id, 'reject'),
  add: ({ author, id, other }) =>
    author.request('POST', `/ideas/${id}/collaborators`, { userId: other.id }),
  remove: ({ author, id, other }) =>
    author.request('DELETE', `/ideas/${id}/collaborators/${other.id}`),
  archive: ({ author, id }) => author.request('POST', `/ideas/${id}/archive`),
  restore: ({ author, id }) => author.request('POST', `/ideas/${id}/restore`),
  movePerson: ({ admin, other, teamId }) =>
    admin.patch(`/admin/people/${other.id}`, { teamIds: [teamId] }),
  setRole: ({ admin, other, n }) =>
    admin.patch(`/admin/people/${other.id}`, {
      role: n % 2 ? 'member' : 'manager',
    }),
  deactivate: ({ admin, other, n }) =>
    n % 4 === 0 && admin.patch(`/admin/people/${other.id}`, { active: false }),
  rename: ({ other, n }) =>
    other.request('PATCH', '/me', { displayName: `José ${n}` }),
  wait: ({ n }) => server.clock.advance((n % 2) * DAY_MS),
};
const STARTS = [
  'draft',
  'relate',
  'verify',
  'verify',
  'review',
  'done',
] as const;

const histories = fc.array(
  fc.record({
    action: fc.constantFrom('advance', 'confirm', ...Object.keys(ACTIONS)),
    idea: fc.nat(STARTS.length - 1),
    other: fc.nat(2),
    team: fc.nat(1),
    n: fc.nat(99),
  }),
  { minLength: 50, maxLength: 50 },
);

test('after any history, what the writes kept equals a rebuild from the rows', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(histories), async (history) => {
      const org = await server.newOrganization();
      const { ana: author, bo, cy, di } = await addCrew(org);
      const admin = await org.addPerson('Admin', { role: 'admin' });
      const teamIds = [org.generalTeamId, await org.addTeam('Night')];
      const ids = [];
      for (const step of STARTS)
        ids.push((await ideaAt(step, author, { verifiers: [bo, cy] })).id);
      for (const { action, idea, other, team, n } of history) {
        await ACTIONS[action]({
          author,
          admin,
          n,
          id: ids[idea],
          other: [bo, cy, di][other],
          teamId: teamIds[team],
        });
      }

      const vocabulary = ['select word from search_words'];
      const kept = await rowsOf(org, DERIVED);
      const [wordsEverUsed] = await rowsOf(org, vocabulary);
      await spoil(org);
      await rebuildDerivedData(server.services, org.id);
      expect(await rowsOf(org, DERIVED)).toEqual(kept);
      const [wordsInUse] = await rowsOf(org, vocabulary);
      expect(wordsInUse).toContainEqual({ word: 'labels' });
      expect(wordsEverUsed).toEqual(expect.arrayContaining(wordsInUse));
    }),
    { seed: 2027, numRuns: 6, endOnFailure: true },
  );
});

test('a start rebuilds what another version made, and only that', async () => {
  const org = await server.newOrganization();
  const { ana, bo } = await addCrew(org);
  const { id } = await ideaAt('verify', ana);
  await spoil(org);

  await rebuildIfOutdated(server.services);
  expect(await idsIn(bo, '/ideas?q=labels')).toEqual([]);

  await system
    .updateTable('derived_version')
    .set({ version: DERIVED_VERSION - 1 })
    .execute();
  await rebuildIfOutdated(server.services);
  expect(await idsIn(bo, '/ideas?q=labels&filter=verify')).toEqual([id]);
  expect(
    await system.selectFrom('derived_version').select('version').execute(),
  ).toEqual([{ version: DERIVED_VERSION }]);
});

test('a change to how data is derived comes with a new DERIVED_VERSION', async () => {
  const org = await server.newOrganization();
  const { ana, bo, cy } = await addCrew(org);
  await ana.patch('/me', { displayName: 'Åsa O’Neil-Ørsted' });
  const fields = {
    relateText: 'Line A-113: BRG6204, M8x1.25, Schlüssel, パレット, إصلاح ٣',
  };
  const review = { savingsEstimate: 1200.5, places: [{ name: 'Dock' }] };
  for (const step of [
    'draft',
    'relate',
    'experiment',
    'verify',
    'done',
  ] as const)
    await ideaAt(step, ana, { verifiers: [bo, cy], fields, review });

  const rows = await rowsOf(org, [
    `select step, "awaitingVotes", "openToOrganization", "readyToAdvance" from ideas order by step`,
    `select step, document from idea_index order by step`,
    `select distinct step, count from step_counts order by step`,
    `select distinct count, savings, hours, morale, customer, "missingFigures" from impact_days`,
    `select "searchName" from users order by 1`,
  ]);
  // Add a line for the new version; never change an earlier one.
  const FINGERPRINTS = { 1: 'c680c22cac3ac382', 2: 'c680c22cac3ac382' };
  expect(hash('sha256', JSON.stringify(rows)).slice(0, 16)).toBe(
    FINGERPRINTS[DERIVED_VERSION],
  );
});
