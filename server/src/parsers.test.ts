import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCrew, ideaAt } from '../test/ideas.ts';
import { startTestServer } from '../test/server.ts';

// Fuzzes the parsers that we wrote. Those of amounts and address lists have theirs beside them.
const server = await startTestServer();
const { ana } = await addCrew(await server.newOrganization());
const { id } = await ideaAt('relate', ana);
const seeded = (numRuns: number) => ({ seed: 2027, numRuns });

test('any cursor gives a page or a 400', async () => {
  const part = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.uuid(),
    fc.integer(),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  );
  const keys = fc.oneof(
    part,
    fc.tuple(part, part),
    fc.tuple(fc.nat(1), fc.tuple(part, part)),
  );
  const lists = [
    '/ideas?',
    '/ideas?q=labels&',
    '/people?',
    '/rewards?',
    ...['timeline', 'attempts', 'comments'].map(
      (list) => `/ideas/${id}/${list}?`,
    ),
  ];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...lists), keys, async (list, key) => {
      const cursor = Buffer.from(JSON.stringify(key)).toString('base64url');
      expect([200, 400]).toContain(
        (await ana.request('GET', `${list}cursor=${cursor}`)).status,
      );
    }),
    seeded(300),
  );
});

test('any search gives a page', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(
      ...`'"\\:*&|!()<>-# %_\u0301ﷺ`,
      'labels',
      'lables',
      'ж'.repeat(30),
      '𝐚',
    ),
  );
  const searches = fc
    .string({ unit, maxLength: 12 })
    .filter((text) => [...text].length <= 150);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('/ideas', '/ideas/similar', '/people'),
      searches,
      async (path, text) => {
        const { items } = await ana.get(
          `${path}?q=${encodeURIComponent(text)}`,
        );
        expect(items).toBeInstanceOf(Array);
      },
    ),
    seeded(200),
  );
});
