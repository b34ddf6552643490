import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signIn } from '../../../e2e/support/organization.ts';
import { scratchFolder, scratchServer } from '../../../e2e/support/scratch.ts';
import { succeed } from '../../test/backupCommands.ts';
import { emptyDatabase } from '../../test/server.ts';

/** Written by the last release without migration 017. Each photo's caption says what it shows. */
const BACKUP = join(
  import.meta.dirname,
  '../../test/fixtures/evidence-before-017.tar',
);
const AUTHOR = 'olga.admin@plant-790b52b0.test';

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

test('evidence that was stored without its attempt is assigned to one', async () => {
  const site = {
    dataDir: scratchFolder(),
    env: { DATABASE_URL: (await emptyDatabase()) ?? '' },
  };
  await succeed('restore', BACKUP, site);
  const { api } = await signIn(await scratchServer(site), AUTHOR);
  const ideas = {};
  for (const { id, title } of (await api.get('/ideas?filter=mine')).items)
    ideas[title] = await api.get(`/ideas/${id}`);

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
  expect(
    Object.keys(ideas)
      .filter((title) => ideas[title].sentBack)
      .sort(),
  ).toEqual(['Sent back', 'Sent back and archived']);
  expect(
    (await api.get('/your-turn')).readyIdeas.map(({ title }) => title),
  ).toEqual(['Commented on', 'Has a new result']);
});
