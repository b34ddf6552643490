import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const { database } = server.services;

test('every table that an organization can reach has row-level security', async () => {
  const { rows } = await sql<{ name: string; fenced: boolean }>`
    select relname as name, relrowsecurity as fenced from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and has_table_privilege('frontline_tenant', oid, 'select, insert, update, delete')`.execute(
    database.system,
  );
  expect(rows.map(({ name }) => name)).toContain('ideas');
  expect(rows.filter(({ fenced }) => !fenced)).toEqual([]);
});

test('a query that forgets its organization still sees and changes only that one', async () => {
  const [ours, theirs] = [
    await server.newOrganization(),
    await server.newOrganization(),
  ];
  const [ana, bo] = [await ours.addPerson('Ana'), await theirs.addPerson('Bo')];
  const idsSeenBy = (org) =>
    org.scope().db.selectFrom('users').select('id').execute();

  const seen = await Promise.all(
    Array.from({ length: 40 }, (_, turn) =>
      idsSeenBy(turn % 2 ? theirs : ours),
    ),
  );
  seen.forEach((rows, turn) =>
    expect(rows).toEqual([{ id: turn % 2 ? bo.id : ana.id }]),
  );

  const intruder = {
    orgId: theirs.id,
    id: crypto.randomUUID(),
    name: 'Intruders',
  };
  await expect(
    ours.scope().db.insertInto('teams').values(intruder).execute(),
  ).rejects.toThrow('row-level security');
});

test('both databases give times, dates, counts and decimals in the form that replies use', async () => {
  const { rows } =
    await sql`select '2026-03-01 08:00:00.12+02'::timestamptz as time, '2026-03-01 08:00:00Z'::timestamptz as whole,
    '2026-03-01'::date as date, count(*), 1234.50::numeric as amount, ${['a']}::text[] as list`.execute(
      database.system,
    );
  expect(rows).toEqual([
    {
      time: '2026-03-01T06:00:00.120Z',
      whole: '2026-03-01T08:00:00.000Z',
      date: '2026-03-01',
      count: 1,
      amount: 1234.5,
      list: ['a'],
    },
  ]);
});
