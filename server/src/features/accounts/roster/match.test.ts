import { expect, test } from 'vitest';
import { outcomes, rosterPlant } from '../../../../test/roster.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();

/** A plant whose people, loaded from `rows`, all have points. */
async function paidPlant(rows: (at: (name: string) => string) => string) {
  const plant = await rosterPlant(server);
  const { items } = await plant.load(`ID,Name,Email\n${rows(plant.at)}`);
  const ids = items.map(({ userId }) => userId);
  for (const userId of ids)
    await plant.admin.post('/admin/point-adjustments', {
      userId,
      amount: 50,
      reason: 'Carried over',
    });
  return { ...plant, ids };
}

test("a relative, a new hire or a slid address does not get someone's points", async () => {
  const { load, at } = await paidPlant(
    (at) => `1,María García,
      2,Juan de la Cruz,
      3,Ana Lima,${at('ana.lima')}
      ,Bo Park,${at('bo.park')}
      005,Cy Vega,
      6,Di Chen,
      ,Eali,${at('eali')}`,
  );
  const roster = await load(`ID,Name,Email
    1,José García,
    2,Rosa de León,
    3,Bob Stone,
    4,Gus Novak,${at('bo.park')}
    5,Hal Díaz,
    6,"CHEN WU, DI",
    7,Ed Ali,${at('eali')}`);
  expect(outcomes(roster)).toEqual([
    ...Array<string>(5).fill('skipped someone_else'),
    'updated',
    'updated',
  ]);
});

test('someone known only by address is not added again by number', async () => {
  const { admin, load, ids } = await paidPlant(
    (at) => `,Ana Lima,${at('ana')}\n2,José García,`,
  );
  const rows = 'ID,Name\n1,"LIMA, ANA"\n3,José García';
  const roster = await load(rows);
  expect(outcomes(roster)).toEqual(['skipped same_name', 'created']);
  expect(roster.missing.map(({ id }) => id)).not.toContain(ids[0]);

  await admin.patch(`/admin/people/${ids[0]}`, { employeeNumber: '1' });
  expect((await load(rows)).items[0]?.userId).toBe(ids[0]);
});

test('the preview points out a namesake under another number', async () => {
  const { preview } = await paidPlant(() => 'T-2,José García,');
  expect(outcomes(await preview('ID,Name\n3,José García'))).toEqual([
    'created same_name',
  ]);
});

test('a name that was changed here stays until HR changes theirs', async () => {
  const { org, admin, load, ids } = await paidPlant(() => '1,JOSE MUNOZ,');
  const bo = await org.addPerson('Robert Park');
  await admin.patch(`/admin/people/${ids[0]}`, { displayName: 'Pepe' });
  await bo.patch('/me', { displayName: 'Bo' });
  const namesAfter = async (name: string) =>
    (
      await load(`ID,Name,Email\n1,${name},\n2,Robert Park,${bo.email}`)
    ).items.map(({ displayName }) => displayName);
  expect(await namesAfter('JOSE MUNOZ')).toEqual(['Pepe', 'Bo']);
  expect(await namesAfter('José Muñoz Ruiz')).toEqual([
    'José Muñoz Ruiz',
    'Bo',
  ]);
  expect(await namesAfter('José')).toEqual(['José Muñoz Ruiz', 'Bo']);
});

test('those whom the sheet marks as having left are not added, and count as missing', async () => {
  const { load, ids } = await paidPlant(() => '1,Ana Lima,');
  const roster = await load(`ID,Name,Employment Status,Rol
    1,Ana Lima,Terminated,
    2,Bo Park,BAJA,
    3,Cy Vega,Inactive,
    3,Cy Vega,On leave,Supervisor`);
  expect(outcomes(roster)).toEqual([
    ...Array<string>(3).fill('skipped has_left'),
    'created',
  ]);
  expect(roster.items[3]?.role).toBe('manager');
  expect(roster.missing.map(({ id }) => id)).toContain(ids[0]);
});
