import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../test/backupCommands.ts';
import { emptyDatabase, startTestServer } from '../../test/server.ts';
import { rebuildIfOutdated } from '../features/rebuild/rebuildDerivedData.ts';
import { createSession } from '../features/sessions/sessions.ts';
import { scopeOf, transact } from '../platform/scope.ts';

/** Written by the last release without migration 017. Each photo's caption says what it shows. */
const BACKUP = join(
  import.meta.dirname,
  '../../test/fixtures/evidence-before-017.tar',
);

const dataDir = await mkdtemp(join(tmpdir(), 'frontline-test-'));
afterAll(() => rm(dataDir, { recursive: true }));
const databaseUrl = await emptyDatabase();
await succeed('restore', BACKUP, {
  dataDir,
  env: { DATABASE_URL: databaseUrl ?? '' },
});
const { services, clientFor } = await startTestServer({ dataDir, databaseUrl });
await rebuildIfOutdated(services);

const rows = await services.database.system
  .selectFrom('ideas')
  .selectAll()
  .execute();
const [{ orgId, authorId }] = rows;
const api = clientFor(
  await transact(scopeOf(services, orgId), (tx) => createSession(tx, authorId)),
);
const ideas = {};
for (const { id, title } of rows) ideas[title] = await api.get(`/ideas/${id}`);

function evidenceOf(idea) {
  const pairOf = ({ beforeMediaId, afterMediaId }) =>
    [beforeMediaId, afterMediaId].map(
      (id) => idea.media.find((file) => file.id === id)?.caption ?? null,
    );
  return {
    pair: pairOf(idea),
    earlierPairs: idea.attempts.map(pairOf),
    rounds: Object.fromEntries(
      idea.media.map(({ caption, round }) => [caption, round]),
    ),
    fixed: idea.media
      .filter(({ removable }) => removable !== 'yes')
      .map(({ caption }) => caption),
    sentBack: idea.sentBack,
  };
}

test('pictures are assigned to their attempts, and a pair is what its verifiers saw', () => {
  const done = ideas['Done at the second attempt'];
  expect(evidenceOf(done)).toEqual({
    pair: ['problem', 'second trial'],
    earlierPairs: [['problem', 'rejected']],
    rounds: {
      problem: 1,
      'problem again': 1,
      rejected: 1,
      'second trial': 2,
      'tally sheet': 2,
      team: 2,
    },
    fixed: ['problem', 'problem again', 'second trial'],
    sentBack: false,
  });
  const thumbnailOf = (caption) =>
    done.media.find((file) => file.caption === caption).thumbnailUrl;
  expect(done).toMatchObject({
    rejectedRound: 1,
    thumbnailUrl: thumbnailOf('problem'),
    win: {
      beforeUrl: thumbnailOf('problem'),
      afterUrl: thumbnailOf('second trial'),
    },
  });

  expect(evidenceOf(ideas['Changed after a confirm'])).toMatchObject({
    pair: [null, 'result'],
    earlierPairs: [[null, 'result']],
    fixed: ['trial', 'result'],
  });
  expect(evidenceOf(ideas['Waiting for votes'])).toMatchObject({
    pair: [null, 'trial'],
    fixed: [],
  });
  expect(evidenceOf(ideas['Sent back'])).toMatchObject({
    pair: [null, null],
    earlierPairs: [[null, 'rejected']],
    fixed: [],
  });
  expect(ideas['Sent back'].thumbnailUrl).toBeNull();
});

test('an idea that still has its rejected result is sent back, and not ready to advance', async () => {
  expect(
    Object.keys(ideas)
      .filter((title) => ideas[title].sentBack)
      .sort(),
  ).toEqual(['Sent back', 'Sent back and archived']);
  expect(
    (await api.get('/your-turn')).readyIdeas.map(({ title }) => title),
  ).toEqual(['Commented on', 'Has a new result']);
});

test('an idea that anyone else has acted on counts as answered', () => {
  expect(
    rows.filter(({ answeredAt }) => !answeredAt).map(({ title }) => title),
  ).toEqual(['Waiting for votes']);
});
