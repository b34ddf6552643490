import { DAY_MS } from '@frontline/core';
import { describe, expect, test } from 'vitest';
import { addCrew, edit, FIELDS_FOR, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function plant() {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const maintenance = await org.addTeam('Maintenance');
  const mo = await org.addPerson('Mo', { teamIds: [maintenance] });
  const team = `/teams/${org.generalTeamId}`;
  const verifiers = [crew.cy, crew.di];
  const add = (step, title: string, author = crew.ana) =>
    ideaAt(step, author, { verifiers, fields: { title } });
  return { org, ...crew, mo, maintenance, team, add };
}

const titles = (list) => list.items.map(({ title }) => title);
const day = (offset: number) =>
  new Date(+server.clock.now() + offset * DAY_MS).toISOString().slice(0, 10);

describe('the board', () => {
  test('has the team’s submitted ideas by step, and its wins', async () => {
    const { ana, bo, mo, team, add } = await plant();
    await add('draft', 'A draft');
    await add('relate', 'Another team’s', mo);
    await ana.post(`/ideas/${(await add('relate', 'Archived')).id}/archive`);
    await add('relate', 'Fresh');
    const waiting = await add('verify', 'Waiting');
    await bo.post(`/ideas/${waiting.id}/votes`, { vote: 'confirm' });
    await add('done', 'First win');
    await add('done', 'Second win');

    const board = await ana.get(`${team}/board`);
    expect(board.columns.map((c) => [c.step, c.count, titles(c)])).toEqual([
      ['relate', 1, ['Fresh']],
      ['experiment', 0, []],
      ['verify', 1, ['Waiting']],
      ['expand', 0, []],
      ['review', 0, []],
    ]);
    expect(board.columns[2].items[0].confirmsMissing).toBe(1);
    expect(titles(board.wins)).toEqual(['Second win', 'First win']);
    expect(board.wins.items[0].win.result).toBe(FIELDS_FOR.verify.verifyResult);
    expect(titles({ items: board.newest })).toEqual(['Waiting', 'Fresh']);
    expect(board.can).toEqual({ leadHuddle: true, manageWalls: false });
    expect((await mo.get(`${team}/board`)).can.leadHuddle).toBe(false);
  });

  test('lifts a concern, then what stands still, and marks silence after two days', async () => {
    const { ana, bo, team, add } = await plant();
    const moved = await add('relate', 'Moved');
    const still = await add('relate', 'Still');
    await bo.post(`/ideas/${still.id}/comments`, { text: 'Good one' });
    await ana.post(`/ideas/${moved.id}/comments`, { text: 'Anyone?' });
    const column = async () => (await ana.get(`${team}/board`)).columns[0];
    server.clock.advance(2 * DAY_MS - 60_000);
    expect((await column()).items[0].unanswered).toBe(false);

    server.clock.advance(6 * DAY_MS);
    await edit(ana, moved.id, { proposal: 'A shelf' });
    const unsafe = await add('relate', 'Unsafe');
    await bo.post(`/ideas/${unsafe.id}/concerns`, { text: 'No guard' });
    expect((await column()).items).toMatchObject([
      { title: 'Unsafe', hasConcern: true, daysInStep: 0 },
      { title: 'Still', stalled: true, unanswered: false, daysInStep: 7 },
      { title: 'Moved', stalled: false, unanswered: true, daysInStep: 7 },
    ]);
  });

  test('shows a task on the idea’s card, and on the board of those asked', async () => {
    const { ana, mo, maintenance, team, add } = await plant();
    const { id } = await add('experiment', 'Leaking valve');
    const tasks = `/ideas/${id}/tasks`;
    await ana.post(tasks, { text: 'Some day' });
    const task = await ana.post(tasks, {
      text: 'Fit the seal',
      teamId: maintenance,
      dueDate: day(3),
    });
    expect((await ana.get(`${team}/board`)).columns[1].items).toMatchObject([
      {
        nextTask: { text: 'Fit the seal' },
        waitingOn: { name: 'Maintenance' },
      },
    ]);
    const asked = async () =>
      (await mo.get(`/teams/${maintenance}/board`)).requests.items;
    expect(await asked()).toMatchObject([{ ideaTitle: 'Leaking valve' }]);
    await mo.patch(`/tasks/${task.id}`, { done: true });
    expect(await asked()).toEqual([]);
  });

  test('reaches every idea of a long column once, from the board’s own cursor too', async () => {
    const { ana, bo, team, add } = await plant();
    const ids: string[] = [];
    for (let n = 0; n < 33; n++) ids.push((await add('relate', `No. ${n}`)).id);
    await bo.post(`/ideas/${ids.at(-1)}/concerns`, { text: 'No guard' });
    ids.unshift(ids.pop()!);

    const cards = `${team}/board/cards?step=relate`;
    const [first] = (await ana.get(`${team}/board`)).columns;
    expect(first.count).toBe(33);
    for (let page of [first, await ana.get(cards)]) {
      const seen = [...page.items];
      while (page.nextCursor) {
        page = await ana.get(`${cards}&cursor=${page.nextCursor}`);
        seen.push(...page.items);
      }
      expect(seen.map(({ id }) => id)).toEqual(ids);
    }
  });

  test('pages through the wins', async () => {
    const { ana, team, add } = await plant();
    for (let n = 1; n <= 7; n++) await add('done', `Win ${n}`);
    const { wins } = await ana.get(`${team}/board`);
    expect([wins.count, wins.items.length]).toEqual([7, 6]);
    const rest = `${team}/board/cards?step=done&cursor=${wins.nextCursor}`;
    expect(titles(await ana.get(rest))).toEqual(['Win 1']);
  });
});

describe('a huddle', () => {
  const topics = ({ items }) =>
    items.map(({ topic, card }) => `${topic}: ${card.title}`);

  test('goes from new to stuck, due, votes and wins, with each idea once', async () => {
    const { org, ana, bo, mo, team, add } = await plant();
    const answered = async (step, title) => {
      const idea = await add(step, title);
      await bo.post(`/ideas/${idea.id}/comments`, { text: 'Good one' });
      return idea;
    };
    const give = (by, { id }, task) =>
      by.post(`/ideas/${id}/tasks`, { text: 'Do it', ...task });
    const stalled = await answered('experiment', 'Stalled');
    await add('done', 'Old win');
    server.clock.advance(5 * DAY_MS);
    await add('relate', 'Unanswered');
    const due = await answered('experiment', 'Due');
    const later = await answered('experiment', 'Due later');
    await answered('verify', 'Needs votes');
    await ana.post(`${team}/huddles`);
    server.clock.advance(3 * DAY_MS);
    await give(ana, stalled, { dueDate: day(-1) });
    await give(ana, due, { dueDate: day(0) });
    await give(ana, later, { dueDate: day(1) });
    await give(mo, await add('relate', 'Not ours', mo), { dueDate: day(0) });
    await give(mo, await add('relate', 'Asks us', mo), {
      teamId: org.generalTeamId,
    });
    await add('draft', 'A draft');
    await add('done', 'Win');
    await add('verify', 'New');

    expect(topics(await ana.get(`${team}/huddle`))).toEqual([
      'new: New',
      'stuck: Stalled',
      'stuck: Unanswered',
      'due: Due',
      'due: Asks us',
      'votes: Needs votes',
      'wins: Win',
    ]);
    expect(topics(await ana.get(`${team}/huddle?today=${day(1)}`))).toContain(
      'due: Due later',
    );
  });

  test('has an idea as due by its soonest open task, or by the promise made for it', async () => {
    const { ana, mo, team, add } = await plant();
    const { id } = await add('done', 'Win');
    server.clock.advance(1000);
    await ana.post(`${team}/huddles`);
    const due = async () => topics(await ana.get(`${team}/huddle`));
    const task = await ana.post(`/ideas/${id}/tasks`, {
      text: 'Paint it',
      assigneeId: mo.id,
      dueDate: day(-1),
    });
    expect(await due()).toEqual(['due: Win']);
    await mo.post(`/tasks/${task.id}/take`, { promisedDate: day(2) });
    expect(await due()).toEqual([]);
    server.clock.advance(2 * DAY_MS);
    expect(await due()).toEqual(['due: Win']);
    await mo.patch(`/tasks/${task.id}`, { done: true });
    expect(await due()).toEqual([]);
  });

  test('keeps what arrived meanwhile for next time, which nothing moves back or ahead', async () => {
    const { ana, bo, mo, team, add } = await plant();
    await add('relate', 'Before');
    server.clock.advance(1000);
    const { asOf, lastTime } = await ana.get(`${team}/huddle`);
    expect(lastTime).toBeNull();
    server.clock.advance(1000);
    await add('relate', 'During');

    const finish = (person, body) =>
      person.request('POST', `${team}/huddles`, body);
    expect((await finish(mo, { asOf })).status).toBe(403);
    const id = crypto.randomUUID();
    for (const body of [{ id, asOf }, { id }, { asOf: '2020-01-01T00:00:00Z' }])
      expect((await finish(ana, body)).status).toBe(200);
    const next = await bo.get(`${team}/huddle`);
    expect([next.lastTime, topics(next)]).toEqual([asOf, ['new: During']]);

    await finish(ana, { asOf: '2999-01-01T00:00:00Z' });
    server.clock.advance(1000);
    await add('relate', 'After');
    expect(topics(await bo.get(`${team}/huddle`))).toEqual(['new: After']);
  });

  test('says which topic it cut short', async () => {
    const { ana, team, add } = await plant();
    for (let n = 0; n < 11; n++) await add('relate', `No. ${n}`);
    server.clock.advance(8 * DAY_MS);
    const { items, shortened } = await ana.get(`${team}/huddle`);
    expect([items.length, shortened]).toEqual([10, ['stuck']]);
  });
});
