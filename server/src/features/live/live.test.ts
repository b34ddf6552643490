import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { listen, PATIENTLY } from '../../../test/events.ts';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { onPostgres, startTestServer } from '../../../test/server.ts';
import { buildApp } from '../../app.ts';
import { createSession } from '../sessions/sessions.ts';
import { MAX_STREAMS_PER_PERSON } from './audience.ts';

const server = await startTestServer();
const second = onPostgres
  ? await startTestServer({ databaseUrl: server.services.config.databaseUrl })
  : undefined;

async function setUp() {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const idea = await ideaAt('relate', crew.ana, { collaborators: [crew.bo] });
  const say = (text, mentionIds = []) =>
    crew.ana.post(`/ideas/${idea.id}/comments`, { text, mentionIds });
  return {
    org,
    ...crew,
    idea,
    say,
    commented: { type: 'idea', ideaId: idea.id, change: 'comments' },
  };
}

describe.each([
  { name: 'on the instance that made the change', listener: server },
  ...(second ? [{ name: 'on another instance', listener: second }] : []),
])('$name', ({ listener }) => {
  test('an event reaches only those who may see it', async () => {
    const { ana, bo, cy, idea, say, commented } = await setUp();
    const elsewhere = await setUp();
    const [anas, bos, cys, strangers] = await Promise.all(
      [ana, bo, cy, elsewhere.ana].map((person) => listen(listener, person)),
    );
    expect(bos.response.headers['content-type']).toBe('text/event-stream');

    const draft = await ideaAt('draft', ana);
    await ana.post(`/ideas/${draft.id}/comments`, { text: 'Private' });
    await say('Public');
    await elsewhere.say('Last');
    await Promise.all(
      [anas, bos, cys].map((stream) => stream.hears(commented)),
    );
    await strangers.hears(elsewhere.commented);

    await anas.hears({ ideaId: draft.id });
    await bos.hears({
      notice: {
        kind: 'commented',
        ideaId: idea.id,
        title: idea.title,
        actorName: 'Ana',
      },
    });
    expect(JSON.stringify([bos.events, cys.events])).not.toContain(draft.id);
    expect(JSON.stringify([anas.events, cys.events])).not.toContain(
      'commented',
    );
    expect(JSON.stringify(strangers.events)).not.toContain(idea.id);
  });

  test('everyone hears of a new name, and only today’s admins of the log', async () => {
    const { org, ana, bo } = await setUp();
    const admin = await org.addPerson('Ada', { role: 'admin' });
    const [anas, bos] = [
      await listen(listener, ana),
      await listen(listener, bo),
    ];
    await admin.patch(`/admin/people/${bo.id}`, { role: 'admin' });
    await bos.hears({ type: 'admin' });
    await admin.patch('/me', { displayName: 'Adaeze' });
    await anas.hears({ type: 'people', userIds: [admin.id] });
    expect(anas.events).not.toContainEqual({ type: 'admin' });
  });

  test('deactivation ends the stream, and that person is told nothing more', async () => {
    const { org, bo, say } = await setUp();
    const admin = await org.addPerson('Ada', { role: 'admin' });
    const stream = await listen(listener, bo);
    await admin.patch(`/admin/people/${bo.id}`, { active: false });
    await say('Plain');
    await say('@Bo', [bo.id]);
    await stream.ended;
    expect(JSON.stringify(stream.events)).not.toMatch(/comment|mentioned/);
    const entries = await org
      .scope()
      .db.selectFrom('inbox_entries')
      .select('kinds')
      .where('userId', '=', bo.id)
      .execute();
    expect(entries).toEqual([{ kinds: ['added'] }]);
    expect(
      (await fetch(`${listener.url}/events`, { headers: bo.headers })).status,
    ).toBe(403);
  });

  test('signing out ends that session’s stream and no other, and colleagues are not told', async () => {
    const { org, bo, cy, say, commented } = await setUp();
    const tablet = server.clientFor(await createSession(org.scope(), bo.id));
    const [phones, tablets, cys] = [
      await listen(listener, bo),
      await listen(listener, tablet),
      await listen(listener, cy),
    ];
    await bo.post('/auth/signout');
    await phones.ended;
    await say('Still there?');
    await tablets.hears(commented);
    await cys.hears(commented);
    expect(cys.events).not.toContainEqual({ type: 'people', userIds: [bo.id] });
  });
});

test('a stream needs a session', async () => {
  expect((await server.stranger.request('GET', '/events')).status).toBe(401);
});

test('one stream too many ends the oldest', async () => {
  const { bo, say, commented } = await setUp();
  const oldest = await listen(server, bo);
  const others = await Promise.all(
    Array.from({ length: MAX_STREAMS_PER_PERSON }, () => listen(server, bo)),
  );
  await oldest.ended;
  await say('Hello');
  await Promise.all(others.map((stream) => stream.hears(commented)));
});

test('a reader that stops reading is dropped', async () => {
  const { org, bo } = await setUp();
  const stream = await listen(server, bo);
  stream.response.pause();
  const notice = {
    kind: 'commented',
    ideaId: null,
    title: 'x'.repeat(6000),
    actorName: null,
  } as const;
  const sent = 4000;
  for (let count = 0; count < sent; count++) {
    void server.services.events.publish({
      orgId: org.id,
      userIds: [bo.id],
      event: { type: 'inbox', notice },
    });
    await new Promise(setImmediate);
  }
  stream.response.resume();
  await stream.ended;
  expect(stream.events.length).toBeLessThan(sent);
});

test.runIf(onPostgres)(
  'streams resync after the instances were cut off from each other',
  async () => {
    const { bo } = await setUp();
    const stream = await listen(server, bo);
    // The relay's own connections, which do nothing but listen and check that they are alive.
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query in ('listen frontline_events', 'select')`.execute(
      server.services.database.system,
    );
    await expect
      .poll(
        () => stream.events.filter(({ type }) => type === 'resync'),
        PATIENTLY,
      )
      .toHaveLength(2);
  },
);

test('closing the server ends its streams', async () => {
  const { bo } = await setUp();
  const app = await buildApp(server.services);
  const stream = await listen(
    { url: await app.listen({ host: '127.0.0.1', port: 0 }) },
    bo,
  );
  await app.close();
  await stream.ended;
  expect(stream.response.complete).toBe(true);
});
