import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addCrew, advance, FIELDS_FOR, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { MIGRATIONS } from '../../migrations/index.ts';
import { callForChecks } from './callForChecks.ts';

const server = await startTestServer();

test('nobody is asked about an idea that was done before there were checks', async () => {
  const { ana, bo, cy } = await addCrew(await server.newOrganization());
  const earlier = await ideaAt('done', ana, { verifiers: [bo, cy] });
  const underway = await ideaAt('review', ana, { verifiers: [bo, cy] });
  const [backfill] = MIGRATIONS['018-peer-review'].match(/^update .*$/m)!;
  await sql.raw(backfill).execute(server.services.database.system);
  await advance(ana, underway.id, FIELDS_FOR.review);

  server.clock.advance(30 * DAY_MS);
  await callForChecks(server.services);
  expect((await bo.get('/your-turn')).checksOwed).toMatchObject([
    { id: underway.id },
  ]);
  expect(await bo.get(`/ideas/${earlier.id}`)).toMatchObject({
    hold: { askedOfMe: false },
    peerCan: { check: true },
  });
});
