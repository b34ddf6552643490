import { expect, test } from 'vitest';
import { addCrew, edit, ideaAt, idsIn } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
const org = await server.newOrganization();
const { ana, bo } = await addCrew(org);
const teamId = await org.addTeam('Stores');
const write = async (title, relateText, step = 'relate', more = {}) =>
  (await ideaAt(step, ana, { fields: { title, relateText, ...more } })).id;
const search = (q, more = '') =>
  idsIn(bo, `/ideas?q=${encodeURIComponent(q)}${more}`);

const pallets = await write(
  'Pallet wrapper jams',
  'The film tears on cold mornings',
);
const cafe = await write(
  'Café queue',
  'Pallets block the way to the Straße door',
  'experiment',
  { teamId },
);
const chinese = await write('包装机卡住', 'Line 7');
const rival = await (await server.newOrganization()).addPerson('Rival');
await ideaAt('relate', rival, { fields: { title: 'Pallet secrets' } });

test.each([
  ['pallet', [pallets, cafe]],
  ['PALLETS', [pallets, cafe]],
  ['pal', [pallets, cafe]],
  ['plalet', [pallets, cafe]],
  ['wraper jam', [pallets]],
  ['mournengs', [pallets]],
  ['krapper', [pallets]],
  ['the cold film', [pallets]],
  ['cafe', [cafe]],
  ['strasse', [cafe]],
  ['包装', [chinese]],
  ["') | !pallet:* & --\\", [pallets, cafe]],
  ['secrets', []],
  ['%', []],
])('searching for %s', async (q, expected) => {
  expect(await search(q)).toEqual(expected);
});

test('filters narrow a search, or list by themselves', async () => {
  expect(await search('pallet', '&step=experiment')).toEqual([cafe]);
  expect(await search('', `&teamId=${teamId}`)).toEqual([cafe]);
  expect(await search('pallet', '&filter=mine')).toEqual([]);
  expect(await search('pallet', '&filter=verify')).toEqual([]);
});

test('search follows edits, and shows archived ideas only when asked', async () => {
  const id = await write('Loose guard', 'It rattles');
  await edit(ana, id, { title: 'Loose cover' });
  expect([await search('guard'), await search('cover')]).toEqual([[], [id]]);
  await ana.post(`/ideas/${id}/archive`);
  expect([
    await search('cover'),
    await search('cover', '&step=archived'),
  ]).toEqual([[], [id]]);
});

test('pages run through titles and then texts without a gap or a repeat', async () => {
  const ids = [];
  for (let turn = 0; turn < 24; turn++)
    ids.push(
      await (turn % 3
        ? write('Gasket leak', 'Drips')
        : write('Wet floor', 'From a gasket')),
    );
  const first = await bo.get('/ideas?q=gasket');
  const rest = await search('gasket', `&cursor=${first.nextCursor}`);
  expect([...first.items.map(({ id }) => id), ...rest].sort()).toEqual(
    ids.sort(),
  );
  expect(first.items.findIndex(({ title }) => title === 'Wet floor')).toBe(16);
});

test('similar ideas share telling words, not just common ones', async () => {
  const similar = (q) => idsIn(bo, `/ideas/similar?q=${encodeURIComponent(q)}`);
  expect(await similar('The wrapper keeps jamming near the dock')).toEqual([
    pallets,
  ]);
  expect(await similar('On the way to the forklift')).toEqual([]);
});
