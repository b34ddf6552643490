import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addCrew, ideaAt } from '../test/ideas.ts';
import { samplePhoto } from '../test/sampleMedia.ts';
import { startTestServer } from '../test/server.ts';
import { mediaClient } from '../test/uploads.ts';

// These tests walk the server's own table of routes, so a new route is covered as soon as it exists.
const server = await startTestServer();
const routes = server.app.routeTable.filter(({ method }) => method !== 'HEAD');
const nameOf = ({ method, url }) => `${method} ${url}`;

const TUS = { 'tus-resumable': '1.0.0' };

async function startUpload({ headers }, ideaId: string) {
  const metadata = `ideaId ${btoa(ideaId)},step ${btoa('relate')}`;
  const reply = await server.app.inject({
    method: 'POST',
    url: '/uploads',
    headers: {
      ...headers,
      ...TUS,
      'upload-length': '9',
      'upload-metadata': metadata,
    },
  });
  return reply.statusCode === 201
    ? String(reply.headers.location).split('/').at(-1)
    : undefined;
}

/** An organization with one of everything that has an id, named by the word before `:id` in an address. */
async function furnishedOrganization() {
  const org = await server.newOrganization();
  const { ana, bo, cy, di } = await addCrew(org);
  const admin = await org.addPerson('Admin', { role: 'admin' });
  const idea = await ideaAt('verify', ana, { collaborators: [bo] });
  const reward = await admin.post('/admin/rewards', {
    name: 'Coffee',
    description: '',
    cost: 1,
    kind: 'benefit',
  });
  const done = await ideaAt('done', ana, { verifiers: [cy, di] });
  await org
    .scope()
    .db.updateTable('ideas')
    .set({ completedAt: '2020-01-01T00:00:00Z' })
    .where('id', '=', done.id)
    .execute();
  const add = async (person, what, body, { id } = idea) =>
    (await person.post(`/ideas/${id}/${what}`, body)).id;
  const reported = await add(bo, 'comments', { text: 'Rude' });
  await cy.post('/reports', { targetType: 'comment', targetId: reported });
  const ids = {
    readings: await add(ana, 'readings', { phase: 'before', value: 3 }),
    questions: await add(di, 'questions', { text: 'How long?' }),
    concerns: await add(di, 'concerns', { text: 'Sharp edge' }),
    votes: await add(di, 'votes', { vote: 'confirm' }),
    checks: await add(cy, 'checks', { outcome: 'held' }, done),
    reports: reported,
    'shared-devices': (
      await admin.post('/admin/shared-devices', { name: 'Dock' })
    ).id,
    'wall-links': (await admin.post(`/teams/${org.generalTeamId}/wall-links`))
      .id,
    uploads: await startUpload(ana, idea.id),
    organizations: org.id,
    'access-requests': crypto.randomUUID(),
    ideas: idea.id,
    teams: org.generalTeamId,
    rewards: reward.id,
    redemptions: (await ana.post('/redemptions', { rewardId: reward.id })).id,
    comments: (await ana.post(`/ideas/${idea.id}/comments`, { text: 'Hello' }))
      .id,
    tasks: (await ana.post(`/ideas/${idea.id}/tasks`, { text: 'Count them' }))
      .id,
    media: (await mediaClient(server).upload(ana, idea.id, await samplePhoto()))
      .body.id,
    inbox: (await cy.get('/inbox')).items[0].id,
    // Making one takes an authenticator. Its own tests try another person's.
    passkeys: 'not-a-passkey',
    ...Object.fromEntries(
      ['people', 'members', 'collaborators', 'join-requests'].map((word) => [
        word,
        bo.id,
      ]),
    ),
  };
  return { org, ana, admin, idea, ids };
}
const theirs = await furnishedOrganization();
const ours = await furnishedOrganization();

function address(url: string, ids: Record<string, string>) {
  return url.replace(/([\w-]+)\/:\w+/g, (_, word) => {
    if (!ids[word])
      throw new Error(
        `Give furnishedOrganization one of "${word}", so that ${url} can be walked`,
      );
    return `${word}/${ids[word]}`;
  });
}

/** Valid for every route that takes an id, since each ignores the fields that it does not know. */
const ANY_BODY = {
  expectedUpdatedAt: theirs.idea.updatedAt,
  title: 'Taken over',
  name: 'Taken over',
  text: 'Taken over',
  caption: 'Taken over',
  reason: 'Because',
  vote: 'confirm',
  userId: theirs.ids.people,
  status: 'refused',
  emoji: '👍',
  mine: true,
  active: false,
  done: true,
  note: 'Fine now',
  phase: 'before',
  value: 1,
  outcome: 'held',
  savingsEstimate: 1,
};

async function call(client, { method, url }, ids = theirs.ids) {
  if (!url.startsWith('/uploads/'))
    return client.request(
      method,
      `${address(url, ids)}?step=relate`,
      method === 'GET' ? undefined : ANY_BODY,
    );
  const { statusCode } = await server.app.inject({
    method,
    url: address(url, ids),
    headers: {
      ...client.headers,
      ...TUS,
      'upload-offset': '0',
      'content-type': 'application/offset+octet-stream',
    },
    payload: 'a',
  });
  return { status: statusCode };
}

async function everythingOf(orgId: string) {
  const { system } = server.services.database;
  const tables = await sql<{
    name: string;
  }>`select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'orgId' order by 1`.execute(
    system,
  );
  const contents = [];
  for (const { name } of tables.rows) {
    contents.push(
      (
        await sql`select t::text from ${sql.table(name)} t where "orgId" = ${orgId} order by 1`.execute(
          system,
        )
      ).rows,
    );
  }
  return contents;
}

async function statusesOf(client, walked, ids = theirs.ids) {
  const statuses = {};
  for (const route of walked)
    statuses[nameOf(route)] = (await call(client, route, ids)).status;
  return statuses;
}
const all = (walked, status) =>
  Object.fromEntries(walked.map((route) => [nameOf(route), status]));

test('only these routes are open to a stranger', () => {
  const open = routes
    .filter(
      ({ access, url }) =>
        access === 'public' && !/^\/(app|\.well-known)\b/.test(url),
    )
    .map(nameOf);
  expect(open.sort()).toMatchInlineSnapshot(`
    [
      "GET /",
      "GET /demo",
      "GET /files/:folder/:name",
      "GET /health",
      "GET /openapi.json",
      "GET /operator",
      "GET /operator/page.css",
      "GET /operator/page.js",
      "GET /wall",
      "POST /access-requests",
      "POST /auth/card",
      "POST /auth/card/check",
      "POST /auth/code",
      "POST /auth/code/verify",
      "POST /auth/device",
      "POST /auth/domain-check",
      "POST /auth/passkey/options",
      "POST /auth/passkey/verify",
      "POST /auth/pin",
    ]
  `);
});

test('every other route gives a stranger, and a made-up token, 401', async () => {
  const closed = routes.filter(({ access }) => access !== 'public');
  expect(await statusesOf(server.stranger, closed)).toEqual(all(closed, 401));
  expect(await statusesOf(server.clientFor('made-up'), closed)).toEqual(
    all(closed, 401),
  );
});

test("an admin's session is not the operator's token, nor the other way round", async () => {
  const operators = routes.filter(({ access }) => access === 'operator');
  const members = routes.filter(({ access }) => access === 'member');
  expect(await statusesOf(theirs.admin, operators)).toEqual(
    all(operators, 401),
  );
  expect(await statusesOf(server.operator, members)).toEqual(all(members, 401));
});

test('a member reaches no manager or admin route, and a manager no admin route', async () => {
  const admins = routes.filter(({ url }) => url.startsWith('/admin/'));
  const raised = [
    ...admins,
    ...routes.filter(({ access }) => access === 'manager'),
  ];
  expect(raised.map(nameOf)).toContain('GET /dashboard');
  expect(await statusesOf(theirs.ana, raised)).toEqual(all(raised, 403));
  expect(
    await statusesOf(
      await theirs.org.addPerson('Manager', { role: 'manager' }),
      admins,
    ),
  ).toEqual(all(admins, 403));
});

test("another organization's ids give 404 on every route, and nothing changes", async () => {
  const before = await everythingOf(theirs.org.id);
  const withIds = routes.filter(
    ({ access, url }) =>
      !['public', 'operator', 'wall'].includes(access) && url.includes(':'),
  );
  expect(await statusesOf(ours.admin, withIds)).toEqual(all(withIds, 404));

  const { ideas, teams, people, rewards } = theirs.ids;
  const draft = { title: 'Ours', relateText: 'Ours' };
  const edit = { expectedUpdatedAt: ours.idea.updatedAt };
  const mine = `/ideas/${ours.idea.id}`;
  const smuggled = [
    await ours.ana.request('POST', '/ideas', { ...draft, teamId: teams }),
    await ours.ana.request('POST', '/ideas', { ...draft, sourceIdeaId: ideas }),
    await ours.ana.request('PATCH', mine, {
      ...edit,
      places: [{ name: 'There', teamId: teams }],
    }),
    await ours.ana.request('POST', `${mine}/collaborators`, { userId: people }),
    await ours.ana.request('POST', `${mine}/nudges`, { userId: people }),
    await ours.ana.request('POST', `${mine}/comments`, {
      text: 'Hi',
      mentionIds: [people],
    }),
    await ours.ana.request('POST', '/redemptions', { rewardId: rewards }),
    await ours.ana.request('POST', `${mine}/tasks`, {
      text: 'Do',
      teamId: teams,
    }),
    await ours.ana.request('POST', '/ideas', {
      ...draft,
      followsIdeaId: ideas,
    }),
    await ours.ana.request('POST', '/reports', {
      targetType: 'media',
      targetId: theirs.ids.media,
    }),
    await ours.admin.request('POST', '/admin/point-adjustments', {
      userId: people,
      amount: 1,
      reason: 'Ours',
    }),
    await ours.admin.request('GET', `/dashboard/teams?teamId=${teams}`),
    await ours.admin.request('POST', '/admin/sign-in-cards', {
      userIds: [people],
    }),
    await ours.ana.request('GET', `/ideas?teamId=${teams}`),
    await ours.admin.request('GET', `/dashboard?teamId=${teams}`),
    await ours.admin.request('PATCH', `/admin/people/${ours.ana.id}`, {
      teamIds: [teams],
    }),
  ];
  expect(await startUpload(ours.ana, ideas)).toBeUndefined();
  expect(smuggled.map(({ status }) => status)).toEqual(smuggled.map(() => 404));
  expect(await everythingOf(theirs.org.id)).toEqual(before);
});

test('no write route trusts the cache about its caller', async () => {
  const { org, admin, ids } = await furnishedOrganization();
  // Behind the server's back, as on an instance that has not heard of it.
  await org
    .scope()
    .db.updateTable('users')
    .set({ active: false })
    .where('id', '=', admin.id)
    .execute();
  expect((await admin.request('GET', '/me')).status).toBe(200);
  const before = await everythingOf(org.id);
  const body = {
    ...ANY_BODY,
    relateText: 'Ours',
    description: '',
    cost: 1,
    kind: 'benefit',
    rewardId: ids.rewards,
    emails: `new@${org.domain}`,
    step_advanced: 1,
    verified_peer: 1,
    completed: 1,
    amount: 1,
    displayName: 'New hire',
    employeeNumber: '7',
    userIds: [ids.people],
    pin: '483917',
    targetType: 'comment',
    targetId: ids.comments,
  };
  const writes = routes.filter(
    ({ method, access }) =>
      method !== 'GET' && !['public', 'operator'].includes(access),
  );

  const notRefused = [];
  for (const route of writes) {
    const reply = await admin.request(
      route.method,
      address(route.url, { ...ids, passkeys: org.id }),
      body,
    );
    if (reply.body.code !== 'deactivated') notRefused.push(nameOf(route));
  }
  // Uploads and these need a file or a credential to get as far as their transaction, or store only a challenge.
  expect(
    notRefused
      .filter((name) => !/\/media$|\/uploads|\/roster$/.test(name))
      .sort(),
  ).toEqual([
    'POST /me/passkeys',
    'POST /me/passkeys/options',
    'PUT /me/avatar',
  ]);
  expect(await everythingOf(org.id)).toEqual(before);
});

test("no list holds another organization's ids", async () => {
  // The live stream never ends; its own tests check who hears what.
  const lists = routes.filter(
    ({ method, url, access }) =>
      method === 'GET' &&
      !url.includes(':') &&
      url !== '/events' &&
      !['public', 'operator'].includes(access),
  );
  for (const { url } of lists) {
    const { statusCode, body: text } = await server.app.inject({
      url: `${url}?q=labels`,
      headers: ours.admin.headers,
    });
    expect(statusCode, url).toBe(200);
    for (const id of [theirs.org.id, ...Object.values(theirs.ids)])
      expect(text, url).not.toContain(id);
  }
});

test('the OpenAPI document describes the routes and their rules', async () => {
  const { paths } = await server.stranger.get('/openapi.json');
  const { post } = paths['/ideas'];
  expect(
    post.requestBody.content['application/json'].schema.properties.title,
  ).toMatchObject({ minLength: 3, maxLength: 120 });
  expect([post.security, paths['/auth/code'].post.security]).toEqual([
    [{ bearer: [] }],
    [],
  ]);
  expect(Object.keys(post.responses)).toEqual(['201', 'default']);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body is fine when labelled %s',
  async (type) => {
    const headers = { ...ours.ana.headers, 'content-type': type };
    const reply = await server.app.inject({
      method: 'POST',
      url: `/ideas/${ours.idea.id}/seen`,
      headers,
    });
    expect(reply.statusCode).toBe(200);
  },
);
