import { DAY_MS } from '@frontline/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const today = (timeZone = 'UTC') =>
  server.clock.now().toLocaleDateString('sv', { timeZone });

async function plant() {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const crew = await addCrew(org);
  await org
    .scope()
    .db.updateTable('users')
    .set({ employeeNumber: '00123' })
    .where('id', '=', crew.ana.id)
    .execute();
  const download = (path) =>
    server.app.inject({
      url: `/admin/exports/${path}`,
      headers: admin.headers,
    });
  const rowsOf = async (path, delimiter = ',') =>
    parse((await download(path)).body, { bom: true, columns: true, delimiter });
  return { org, admin, download, rowsOf, ...crew };
}

test('an order is in the month that it was settled, with its number and the value that it had', async () => {
  const { admin, ana, rowsOf } = await plant();
  await ideaAt('experiment', ana);
  const reward = await admin.post('/admin/rewards', {
    name: 'Card',
    description: '',
    cost: 10,
    kind: 'gift_card',
    cashValue: 12.5,
  });
  const order = await ana.post('/redemptions', { rewardId: reward.id });
  const ordered = today();
  expect(await rowsOf(`orders.csv?to=${ordered}`)).toMatchObject([
    { Status: 'pending', 'Cash value': '' },
  ]);

  server.clock.advance(3 * DAY_MS);
  await admin.patch(`/admin/rewards/${reward.id}`, { cashValue: 20 });
  await admin.patch(`/admin/redemptions/${order.id}`, {
    status: 'fulfilled',
    note: 'CODE-7788',
  });
  expect(await rowsOf(`orders.csv?to=${ordered}`)).toEqual([]);
  const rows = await rowsOf(`orders.csv?from=${today()}&to=${today()}`);
  expect(rows).toMatchObject([
    {
      Status: 'fulfilled',
      'Employee number': '00123',
      Name: 'Ana',
      Points: '10',
      'Cash value': '12.5',
    },
  ]);
  // A note may hold the gift card's code.
  expect(JSON.stringify(rows)).not.toContain('CODE-7788');
  expect(
    await rowsOf('orders.csv?decimal=,&for=spreadsheet', ';'),
  ).toMatchObject([
    {
      Ordered: expect.stringMatching(/^\d{4}-/),
      'Employee number': '="00123"',
      'Cash value': '12,5',
    },
  ]);
  expect(await rowsOf(`people.csv?to=${ordered}`)).toContainEqual(
    expect.objectContaining({
      Name: 'Ana',
      'Ideas submitted': '1',
      'Points earned': '10',
      'Points spent': '10',
      'Balance now': '0',
    }),
  );
});

test("users' text stays text, and drafts and other organizations stay out", async () => {
  const { ana, download, rowsOf } = await plant();
  const relateText = 'Señal "rota";=1+1\nline two, 日本語';
  await ideaAt('relate', ana, {
    fields: { title: '=HYPERLINK("x")', relateText },
  });
  await ideaAt('draft', ana);
  await ideaAt('relate', (await plant()).ana);
  expect(await rowsOf('ideas.csv')).toMatchObject([
    { Title: `'=HYPERLINK("x")`, Problem: relateText, Author: 'Ana' },
  ]);
  expect((await download('orders.csv')).body).toMatch(
    /^\ufeffOrdered,Settled,.*\r\n$/,
  );
});

test('a program gets the same headings in any language', async () => {
  const { admin } = await plant();
  const inSpanish = async (use) => {
    const { body } = await server.app.inject({
      url: `/admin/exports/people.csv?for=${use}`,
      headers: { ...admin.headers, 'accept-language': 'es' },
    });
    return parse(body, { bom: true })[0][0];
  };
  expect([await inSpanish('program'), await inSpanish('spreadsheet')]).toEqual([
    'Employee number',
    'Número de empleado',
  ]);
});

test("days are the reader's, and a range that cannot be is refused", async () => {
  const { ana, download, rowsOf } = await plant();
  await ideaAt('relate', ana);
  // These two zones are never on the same day.
  const [east, west] = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];
  const countOn = async (day, zone) =>
    (await rowsOf(`ideas.csv?from=${day}&to=${day}&timeZone=${zone}`)).length;
  expect([
    await countOn(today(east), east),
    await countOn(today(east), west),
    await countOn(today(west), west),
  ]).toEqual([1, 0, 1]);
  for (const query of [
    'from=2027-02-01&to=2027-01-01',
    'timeZone=Mars/Base',
    'to=9999-12-31',
    'from=01/02/2027',
  ])
    expect((await download(`ideas.csv?${query}`)).statusCode, query).toBe(400);
});

test('a new organization is told what is left to set up', async () => {
  const org = await server.newOrganization();
  const admin = await org.addPerson('Admin', { role: 'admin' });
  expect((await admin.get('/admin/setup')).stepsLeft).toEqual([
    'teams',
    'people',
    'rewards',
  ]);
  await addCrew(org);
  await org.addTeam('Packing');
  expect((await admin.get('/admin/setup')).stepsLeft).toEqual(['rewards']);
});

test('the admin log keeps the name that its actor had', async () => {
  const { admin } = await plant();
  await admin.post('/admin/teams', { name: 'Paint' });
  await admin.patch('/me', { displayName: 'Somebody else' });
  expect((await admin.get('/admin/actions')).items[0].actor.displayName).toBe(
    'Admin',
  );
});
