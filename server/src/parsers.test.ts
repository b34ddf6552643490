import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { addCrew, ideaAt } from '../test/ideas.ts';
import { sampleVideo } from '../test/sampleMedia.ts';
import { startTestServer } from '../test/server.ts';
import { readPlayPlan } from './features/media/video/editList.ts';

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

async function planOf(bytes: Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'frontline-boxes-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'video'), bytes);
  return readPlayPlan(join(folder, 'video'));
}

test('any damage to the boxes of an MP4 gives a usable plan, or a RangeError that reads as a damaged file', async () => {
  const video = await sampleVideo();
  const starts = [
    ...video
      .toString('latin1')
      .matchAll(/moov|mvhd|trak|edts|elst|mdia|mdhd|hdlr|mdat/g),
  ].map(({ index }) => index - 4);
  const damage = fc.record({
    at: fc.constantFrom(...starts),
    word: fc.nat(7),
    value: fc.oneof(
      fc.constantFrom(0, 1, 7, 8, 2 ** 24, 2 ** 32 - 1),
      fc.nat(),
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(damage, { minLength: 1, maxLength: 4 }),
      async (faults) => {
        const bytes = Buffer.from(video);
        for (const { at, word, value } of faults)
          bytes.writeUInt32BE(value, at + 4 * word);
        const plan = await planOf(bytes).catch((error) => {
          expect(error).toBeInstanceOf(RangeError);
        });
        if (plan?.end !== undefined) expect(plan.end).toBeGreaterThan(0);
      },
    ),
    seeded(200),
  );
});

test('a file of nothing but empty boxes is given up on', async () => {
  const box = Buffer.from('\0\0\0\x08free', 'latin1');
  await expect(planOf(Buffer.alloc(8_000_000, box))).rejects.toThrow(
    'Too many boxes',
  );
});
