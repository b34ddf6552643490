import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/server.ts';

const demo = await startTestServer({ demo: true });
const real = await startTestServer();
const signIn = async (role) =>
  demo.clientFor((await demo.stranger.post('/demo/sign-in', { role })).token);

test('one tap signs in as each role, to a plant with ideas at every step', async () => {
  const { people } = await demo.stranger.get('/demo');
  expect(people.map(({ role }) => role)).toEqual([
    'member',
    'manager',
    'admin',
  ]);
  for (const person of people)
    expect(await (await signIn(person.role)).get('/me')).toMatchObject(person);

  const {
    ideasByStep: { archived, ...underway },
    roi,
  } = await (await signIn('manager')).get('/dashboard');
  expect([archived, Math.min(...Object.values<number>(underway))]).toEqual([
    0, 1,
  ]);
  expect(roi).toBeGreaterThan(0);
  const member = await signIn('member');
  expect((await member.get('/your-turn')).votesOwed).toBe(2);
  const latest = (await member.get('/ideas')).items[0];
  expect(Date.parse(latest.lastActivityAt)).toBeLessThan(Date.now());
});

test('the plant has a win, a request to another team, a concern, support and checks', async () => {
  const manager = await signIn('manager');
  const { items } = await manager.get('/ideas');
  expect(items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        win: expect.objectContaining({
          percentChange: -37.5,
          afterUrl: expect.any(String),
        }),
      }),
      expect.objectContaining({
        waitingOn: expect.objectContaining({ name: 'Maintenance' }),
        supportCount: 2,
      }),
      expect.objectContaining({ hasConcern: true }),
      expect.objectContaining({ sentBack: true }),
    ]),
  );
  expect((await manager.get('/dashboard?days=365')).heldSavings).toBe(5500);
  expect(
    (await (await signIn('member')).get('/your-turn')).checksOwed,
  ).toHaveLength(1);
});

test('the first team’s board has a request, an overdue task and an unanswered idea', async () => {
  const member = await signIn('member');
  const [team] = (await member.get('/me')).teams;
  const { columns, requests } = await member.get(`/teams/${team.id}/board`);
  const cards = columns.flatMap(({ items }) => items);
  const today = demo.clock.now().toISOString().slice(0, 10);
  expect(requests.items).toHaveLength(1);
  expect(
    cards.filter(({ nextTask }) => nextTask?.dueDate < today),
  ).toHaveLength(1);
  expect(cards.filter(({ unanswered }) => unanswered)).toHaveLength(1);
  const admin = await signIn('admin');
  expect((await admin.get('/admin/reports')).items).toHaveLength(1);
});

test('a real server has none of the shortcuts', async () => {
  expect(await real.stranger.get('/demo')).toEqual({ people: [] });
  expect(
    (await real.stranger.request('POST', '/demo/sign-in', { role: 'admin' }))
      .status,
  ).toBe(404);
  expect(
    await real.services.database.system
      .selectFrom('users')
      .selectAll()
      .execute(),
  ).toEqual([]);
});
