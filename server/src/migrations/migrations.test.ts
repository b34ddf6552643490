import { describeMeasurement } from '@frontline/core';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addCrew, ideaAt } from '../../test/ideas.ts';
import { startTestServer } from '../../test/server.ts';
import { MIGRATIONS } from './index.ts';

const server = await startTestServer();

const reading = fc.oneof(
  fc.constantFrom(0, 1, -2, 1e-7, 1e12, 0.1),
  fc.integer({ min: -100_000, max: 100_000 }).map((n) => n / 100),
);
const measurements = fc.record({
  what: fc.constantFrom(
    'Walking',
    'Scrap (5%).',
    'Wait fell from 1 to 2',
    '歩行😀',
  ),
  before: reading,
  after: reading,
  unit: fc.constantFrom('', 'min', '%', '5 kg (net)'),
});

test('results stored before the flag are marked as generated only if they are their sentence', async () => {
  const org = await server.newOrganization();
  const { id: ideaId } = await ideaAt('verify', (await addCrew(org)).ana);
  const rows = (
    await fc.sample(measurements, { seed: 2027, numRuns: 200 })
  ).flatMap((measurement) => {
    const sentence = describeMeasurement(measurement);
    const other = describeMeasurement({ ...measurement, after: 77.7 });
    return [sentence, `${sentence} It held.`, other, 'Better', null].map(
      (verifyResult) => ({
        verifyResult,
        measurement: JSON.stringify(measurement),
        resultIsGenerated: verifyResult === sentence,
      }),
    );
  });
  const { system } = server.services.database;
  await system
    .insertInto('attempts')
    .values(
      rows.map((row, round) => ({
        ...row,
        orgId: org.id,
        ideaId,
        round,
        outcome: 'changed',
        endedAt: new Date().toISOString(),
      })),
    )
    .execute();

  await sql
    .raw(
      `alter table ideas drop "resultIsGenerated"; alter table attempts drop "resultIsGenerated";
      ${MIGRATIONS['009-generated-results']}`,
    )
    .execute(system);
  expect(
    await system
      .selectFrom('attempts')
      .select(['verifyResult', 'resultIsGenerated'])
      .orderBy('round')
      .execute(),
  ).toEqual(rows.map(({ measurement: _, ...row }) => row));
});
