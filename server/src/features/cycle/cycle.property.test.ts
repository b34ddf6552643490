import {
  CYCLE_STEPS,
  DAY_MS,
  DEFAULT_POINT_RULES,
  PAIR_FIELDS,
} from '@frontline/core';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { FIELDS_FOR, ideaAt, idsIn, vote } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';

const server = await startTestServer();
// Links to files change at midnight, so the test starts just after one.
server.clock.advance(DAY_MS - (Date.now() % DAY_MS));
const { upload } = mediaClient(server);
const photo = await sharp({
  create: { width: 16, height: 16, channels: 3, background: 'grey' },
})
  .jpeg()
  .toBuffer();
const PEOPLE = 6;
const ORDER = [...CYCLE_STEPS, 'done'];

const FIXED = { fixed: { experimentText: 'Moved the labels' } };

const oneOf = (items, pick: number) => items[pick % items.length];
const idAmong = (items, pick: number) =>
  oneOf(items, pick)?.id ?? crypto.randomUUID();
const post =
  (path: string, body = {}) =>
  ({ by, idea }) =>
    by.request('POST', `/ideas/${idea.id}/${path}`, body);

const change =
  (method: string, path: string) =>
  (by, idea, fields = {}) =>
    by.request(method, `/ideas/${idea.id}${path}`, {
      expectedUpdatedAt: idea.updatedAt,
      ...fields,
    });
const advance = change('POST', '/advance');
const edit = change('PATCH', '');

const ACTIONS = {
  advance: ({ by, idea }) =>
    advance(
      by,
      idea,
      idea.step === 'verify'
        ? {}
        : {
            ...FIELDS_FOR[idea.step],
            ...(idea.step === 'experiment' && FIELDS_FOR.verify),
            ...(idea.step === 'expand' && { savingsEstimate: 500 }),
          },
    ),
  advanceEmpty: ({ by, idea }) => advance(by, idea),
  result: ({ by, idea, other }) =>
    edit(by, idea, { verifyResult: `As seen by ${other.displayName}` }),
  confirm: ({ by, idea }) =>
    vote(by, idea.id, 'confirm', { evidenceMark: idea.evidenceMark }),
  reject: ({ by, idea }) => vote(by, idea.id, 'reject'),
  add: ({ by, idea, other }) =>
    by.request('POST', `/ideas/${idea.id}/collaborators`, { userId: other.id }),
  remove: ({ by, idea, other }) =>
    by.request('DELETE', `/ideas/${idea.id}/collaborators/${other.id}`),
  archive: post('archive'),
  restore: post('restore'),
  submitAgain: post('submit', FIXED),
  rejectAsUnsafe: ({ other, idea }) =>
    vote(other, idea.id, 'reject', { unsafe: true }),
  attach: ({ by, idea, pick }) =>
    upload(by, idea.id, photo, { step: oneOf(CYCLE_STEPS.slice(0, 4), pick) }),
  detach: ({ by, idea, pick }) =>
    by.request(
      'DELETE',
      `/ideas/${idea.id}/media/${idAmong(idea.media, pick)}`,
    ),
  choose: ({ by, idea, pick }) =>
    edit(by, idea, {
      [oneOf(PAIR_FIELDS, pick)]: idAmong(idea.media, pick >> 1),
    }),
  reading: ({ by, idea, pick }) =>
    post('readings', { phase: oneOf(['before', 'after'], pick), value: pick })({
      by,
      idea,
    }),
  ask: post('questions', { text: 'On which shift?' }),
  answer: ({ by, idea, pick }) =>
    by.request('POST', `/questions/${idAmong(idea.questions, pick)}/answer`, {
      text: 'Nights',
    }),
  pass: post('passes'),
  concern: post('concerns', { text: 'A sharp edge' }),
  closeConcern: ({ admin, idea, pick }) =>
    admin.request('POST', `/concerns/${idAmong(idea.concerns, pick)}/close`, {
      note: 'Filed down',
    }),
  check: ({ by, idea, pick }) =>
    post('checks', { outcome: oneOf(['held', 'slipped'], pick) })({ by, idea }),
  correctSavings: ({ admin, idea, pick }) =>
    admin.request('POST', `/admin/ideas/${idea.id}/savings`, {
      savingsEstimate: pick,
      reason: 'Counted again',
    }),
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
  submitAgain: 1,
  rejectAsUnsafe: 1,
  attach: 9,
  detach: 4,
  choose: 4,
  reading: 2,
  ask: 4,
  answer: 3,
  pass: 3,
  concern: 1,
  closeConcern: 1,
  check: 2,
  correctSavings: 1,
};
/** No other move may change a balance. */
const MOVES_POINTS = /^(advance|confirm|reject|redeem)/;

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
    pick: fc.nat(99),
  }),
  { minLength: 110, maxLength: 110 },
);

const ONLY_AT = [
  [/^(confirm|reject|ask|pass)/, 'verify'],
  [/^restore/, 'archived'],
  [/^check/, 'done'],
] as const;
const BY_ITS_PEOPLE = /^(advance|result|attach|choose|reading|answer)/;

/** Most random moves are at the wrong step or by the wrong person, and one in five of those is enough. */
function isWorthSending(action: string, idea, by, pick: number): boolean {
  const isFutile =
    ONLY_AT.some(([kind, step]) => kind.test(action) && idea.step !== step) ||
    (BY_ITS_PEOPLE.test(action) &&
      (idea.archived || idea.people.every(({ id }) => id !== by.id)));
  return !isFutile || pick % 5 === 0;
}

function legalSteps(action, before) {
  if (action.startsWith('advance'))
    return [ORDER[ORDER.indexOf(before.step) + 1]];
  if (action.startsWith('reject'))
    return before.step === 'verify' ? ['experiment'] : [];
  return [
    { archive: 'archived', restore: before.archived?.step }[action] ??
      before.step,
  ];
}

/** One query, since most moves are refused and reading the whole idea after each would take most of the time. */
async function readStored({ db }, id: string) {
  const count = (table: string) =>
    sql`(select count(*)::int from ${sql.table(table)} where "orgId" = ideas."orgId")`;
  const { rows } = await sql<{ entryCount: number }>`
    select to_jsonb(ideas) as idea, ${count('point_entries')} as "entryCount",
      array[${sql.join(['idea_events', 'votes', 'attempts', 'media'].map(count))}] as counts
    from ideas where id = ${id}`.execute(db);
  return rows[0]!;
}

const pairOf = (evidence) => PAIR_FIELDS.map((side) => evidence[side]);

/** `chosen` has every file that the team ever named for the pair. */
function expectSoundEvidence(action, before, idea, chosen: Set<string>) {
  const files = pairOf(idea)
    .filter((id) => id !== null)
    .map((id) => idea.media.find((file) => file.id === id));
  expect(new Set(files).size).toBe(files.length);
  for (const { id, step, round } of files) {
    expect(['relate', 'experiment', 'verify']).toContain(step);
    if (step !== 'relate' && !chosen.has(id))
      expect(round).toBeGreaterThan(idea.rejectedRound);
  }
  const isConfirmed = idea.voting.votes.length > 0;
  if (isConfirmed) {
    expect(pairOf(idea)).toEqual(pairOf(before));
    expect(idea.evidenceMark).toBe(before.evidenceMark);
  }
  if (idea.round > before.round) {
    expect(isConfirmed).toBe(false);
    expect(pairOf(idea.attempts[0])).toEqual(pairOf(before));
  }
  if (action.startsWith('reject')) expect(idea.sentBack).toBe(true);
  else if (idea.sentBack !== before.sentBack) {
    expect(idea.sentBack).toBe(false);
    expect(action).toMatch(/^(result|advance|confirm)$/);
  }
}

test('random moves by random people keep steps in order, the pair as peers saw it, and every point accounted for', async () => {
  const reached = new Set();
  const accepted = new Set();
  await fc.assert(
    fc.asyncProperty(fc.noBias(moves), fc.boolean(), async (play, isFixed) => {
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
      const { id } = await ideaAt('draft', people[0]);
      await people[0].post(`/ideas/${id}/submit`, isFixed ? FIXED : {});
      let idea = await admin.get(`/ideas/${id}`);
      const chosen = new Set<string>();
      let stored = await readStored(org.scope(), id);

      for (const { action, by, other, pick } of play) {
        if (!isWorthSending(action, idea, people[by], pick)) continue;
        const before = idea;
        const { status } = await ACTIONS[action]({
          by: people[by],
          other: people[other],
          admin,
          pick,
          idea,
          rewardId,
        });
        expect(status).toBeLessThan(500);
        const storedBefore = stored;
        stored = await readStored(org.scope(), id);
        if (status >= 400) {
          expect(stored).toEqual(storedBefore);
          continue;
        }
        if (!MOVES_POINTS.test(action))
          expect(stored.entryCount).toBe(storedBefore.entryCount);
        idea = await admin.get(`/ideas/${id}`);
        reached.add(idea.step);
        accepted.add(action);
        expect(legalSteps(action, before)).toContain(idea.step);
        if (action === 'choose') chosen.add(idAmong(before.media, pick >> 1));
        expectSoundEvidence(action, before, idea, chosen);
        if (idea.sentBack && idea.step === 'verify')
          expect(await idsIn(people[other], '/ideas?filter=verify')).toEqual(
            [],
          );
        if (idea.hasConcern) expect(idea.can.copy).toBe(false);
        if (before.step === 'review' && idea.step === 'done') {
          // So that a check is due.
          server.clock.advance(31 * DAY_MS);
          idea = await admin.get(`/ideas/${id}`);
        }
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
  expect([...accepted].sort()).toEqual(Object.keys(ACTIONS).sort());
});
