import { randomUUID } from 'node:crypto';
import { apiClient, mediaForm, type Api } from '../../e2e/support/api.ts';
import { ideaAt, STEP_FIELDS } from '../../e2e/support/ideas.ts';
import { addReward } from '../../e2e/support/rewards.ts';
import { OPERATOR_TOKEN } from '../../e2e/support/serverProcess.ts';
import { createAuthenticator } from '../../server/test/authenticator.ts';
import { network } from './support/network';
import { openClients, QUERY_NAMES } from './support/openClients';
import { newOrganization, site } from './support/server';

jest.mock('../src/effects/live/paces', () => {
  const atOnce = { delayMs: 10, intervalMs: 0 };
  return { PACES: { fast: atOnce, summary: atOnce, unlikely: atOnce } };
});

const PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const photoForm = () => mediaForm(PHOTO, { step: 'relate' });
const stranger = { api: apiClient(site.url) };
const operator = { api: apiClient(site.url, OPERATOR_TOKEN) };

let clients: Awaited<ReturnType<typeof openClients>>;

const tried = new Set<string>();

/** Writes from another device, with `ids` in the route's gaps, and waits for the open apps to follow. */
async function write(
  { api }: { api: Api },
  route: string,
  ids: string[] = [],
  body?: unknown,
) {
  const [method, pattern] = route.split(' ') as [string, string];
  const path = ids.reduce((text, id) => text.replace(/\{\w+\}/, id), pattern);
  const reply = await api[method.toLowerCase() as 'post'](path, body);
  tried.add(route);
  await clients.expectFresh(route);
  return reply;
}

/** What the open apps fetched because of a write. The fresh app asks for each query once. */
async function refetchedAfter(...args: Parameters<typeof write>) {
  const before = network.requests.length;
  await write(...args);
  return network.requests
    .slice(before)
    .filter((line, at, all) => all.indexOf(line) < at);
}

/** A plant with one of everything, in which a member, a manager and an admin hold every query open. */
async function openPlant() {
  const org = await newOrganization();
  const { admin } = org;
  const [ana, ben, cleo] = [
    await org.add('Ana Lima'),
    await org.add('Ben Okoro'),
    await org.add('Cleo Park'),
  ];
  const mia = await org.add('Mia Manager', { role: 'manager' });
  const finishing = await ideaAt('review', {
    author: ana,
    verifiers: [ben, mia],
  });
  const idea = await ideaAt('verify', { author: ben, collaborators: [ana] });
  await ben.api.post(`/ideas/${idea.id}/comments`, {
    text: 'Please look',
    mentionIds: [admin.id],
  });
  await ben.api.post(`/ideas/${idea.id}/tasks`, {
    text: 'Paint it',
    assigneeId: ben.id,
  });
  const reward = await addReward(admin, { cost: 5 });
  const order = await ana.api.post('/redemptions', { rewardId: reward.id });
  const {
    orgId,
    teamIds: [generalId],
  } = await ana.api.get('/me');

  const once = [undefined];
  const queries = {
    getMe: once,
    getTeams: once,
    getPasskeys: once,
    getYourTurn: once,
    getInbox: once,
    getFeed: ['all', 'mine', 'verify'],
    searchIdeas: [{ doneWithinDays: 30 }, { q: 'board' }],
    getSimilarIdeas: ['Shadow board'],
    getIdea: [idea.id, finishing.id],
    getComments: [idea.id],
    getTasks: [idea.id],
    getAttempts: [idea.id],
    getTimeline: [idea.id],
    findColleagues: [''],
    getPoints: once,
    getRewards: once,
    getMyOrders: once,
    getMyOrder: [order.id],
    getDashboard: [{ teamId: '', days: 30 }],
    getAccounts: [{}],
    getAccount: [ana.id],
    getTeamSummaries: once,
    getAllRewards: once,
    getOrders: ['pending'],
    getOrder: [order.id],
    getPointRules: once,
    getAdminActions: once,
    getReadings: [idea.id],
    getBoard: [generalId],
    getBoardCards: [{ teamId: generalId, step: 'verify' }],
    getWallLinks: [generalId],
    getReports: once,
    getTeamFigures: [{ teamId: '', days: 30 }],
    getPointsOfPerson: [ana.id],
    getIdeasOfPerson: [ana.id],
    getSetup: once,
    getUninvited: once,
    getOwnAccess: once,
    getCardHolders: [{ teamId: generalId }],
    getSharedDevices: once,
    // A huddle keeps the order that it opened with.
    getAgenda: [],
    // Asked only before anyone has signed in.
    getDemo: [],
  };
  expect(Object.keys(queries).sort()).toEqual(QUERY_NAMES.sort());
  clients = await openClients([ana, mia, admin]);
  await clients.hold(queries);
  return {
    ...org,
    orgId,
    generalId,
    ana,
    ben,
    cleo,
    mia,
    idea,
    finishing,
    reward,
    order,
  };
}
type Plant = Awaited<ReturnType<typeof openPlant>>;

async function talk({ admin, ana, ben, mia, idea: { id } }: Plant) {
  const text = 'Look at this';
  const mention = { text, mentionIds: [ana.id, mia.id] };
  const first = await write(ben, 'POST /ideas/{id}/comments', [id], mention);
  await write(ben, 'PATCH /comments/{id}', [first.id], { text: 'Or this' });
  await write(mia, 'PUT /comments/{id}/reaction', [first.id], {
    emoji: '👍',
    mine: true,
  });
  await write(ben, 'DELETE /comments/{id}', [first.id]);
  const second = await write(ben, 'POST /ideas/{id}/comments', [id], mention);
  await write(admin, 'POST /admin/comments/{id}/removal', [second.id], {
    reason: 'Off topic',
  });
  await write(ana, 'POST /ideas/{id}/seen', [id]);
  const [entry] = (await mia.api.get('/inbox')).items;
  await write(mia, 'POST /inbox/{id}/read', [entry.id]);
  await write(admin, 'POST /inbox/read');

  const task = await write(ben, 'POST /ideas/{id}/tasks', [id], {
    text,
    assigneeId: ana.id,
  });
  await write(ben, 'PATCH /tasks/{id}', [task.id], { text: 'Count them' });
  await write(ben, 'DELETE /tasks/{id}', [task.id]);
  const photo = await write(ben, 'POST /ideas/{id}/media', [id], photoForm());
  await write(ben, 'PATCH /ideas/{id}/media/{mediaId}', [id, photo.id], {
    caption: 'Before',
  });
  await write(ben, 'DELETE /ideas/{id}/media/{mediaId}', [id, photo.id], {});
}

async function goAndSee({
  admin,
  ana,
  ben,
  cleo,
  mia,
  generalId,
  idea: { id },
}: Plant) {
  const text = 'Look at this';
  const reading = await write(ben, 'POST /ideas/{id}/readings', [id], {
    phase: 'before',
    value: 4,
  });
  await write(ben, 'DELETE /readings/{id}', [reading.id]);
  const question = await write(cleo, 'POST /ideas/{id}/questions', [id], {
    text,
  });
  await write(ben, 'POST /questions/{id}/answer', [question.id], { text });
  const concern = await write(cleo, 'POST /ideas/{id}/concerns', [id], {
    text,
  });
  await write(mia, 'POST /concerns/{id}/close', [concern.id], { note: text });
  await write(mia, 'POST /ideas/{id}/passes', [id], {});
  await write(mia, 'PUT /ideas/{id}/support', [id], { mine: true });
  const vote = await write(cleo, 'POST /ideas/{id}/votes', [id], {
    vote: 'confirm',
  });
  await write(cleo, 'POST /votes/{id}/media', [vote.id], photoForm());

  const task = await write(ben, 'POST /ideas/{id}/tasks', [id], {
    text,
    teamId: generalId,
  });
  await write(mia, 'POST /tasks/{id}/take', [task.id], {});
  await write(mia, 'POST /tasks/{id}/decline', [task.id], {});
  const comment = await write(ben, 'POST /ideas/{id}/comments', [id], { text });
  await write(ben, 'POST /comments/{id}/media', [comment.id], photoForm());
  await write(cleo, 'POST /reports', [], {
    targetType: 'comment',
    targetId: comment.id,
  });
  await write(admin, 'POST /admin/reports/{id}/dismissal', [comment.id]);

  const link = await write(
    admin,
    'POST /teams/{id}/wall-links',
    [generalId],
    {},
  );
  await write(admin, 'DELETE /wall-links/{id}', [link.id]);
  await write(ben, 'POST /teams/{id}/huddles', [generalId], {});
  await write(admin, 'POST /admin/point-adjustments', [], {
    userId: ana.id,
    amount: 3,
    reason: text,
  });
}

async function workWithoutMail({ admin, ana, cleo, domain }: Plant) {
  const [employeeNumber, pin] = ['0042', '483917'];
  await write(ana, 'PUT /me/pin', [], { pin });
  await write(ana, 'POST /me/phone-link', [], {});
  const { id } = await write(admin, 'POST /admin/accounts', [], {
    displayName: 'Dev Shah',
    employeeNumber,
  });
  const {
    items: [{ code }],
  } = await write(admin, 'POST /admin/sign-in-cards', [], { userIds: [id] });
  await write(stranger, 'POST /auth/card/check', [], { code });
  await write(stranger, 'POST /auth/card', [], { code, pin });
  const device = await write(admin, 'POST /admin/shared-devices', [], {
    name: 'Dock',
  });
  const deviceToken = device.token;
  await write(stranger, 'POST /auth/device', [], { deviceToken });
  const { token } = await write(stranger, 'POST /auth/pin', [], {
    deviceToken,
    employeeNumber,
    pin,
  });
  await write({ api: apiClient(site.url, token) }, 'POST /auth/keep-alive');
  await write(admin, 'DELETE /admin/shared-devices/{id}', [device.id]);
  await write(admin, 'POST /admin/people/{id}/signout-everywhere', [id]);
  await write(cleo, 'POST /auth/signout-everywhere');

  const sheet = new FormData();
  sheet.set(
    'file',
    new Blob([
      `Name,E-mail,Team\nEli Cohen,eli@${domain},Stores\nAna Lima,${ana.email},Stores`,
    ]),
  );
  await write(admin, 'POST /admin/roster', [], sheet);
  await write(admin, 'POST /admin/roster/invitations');
  await write(admin, 'POST /admin/roster/deactivations', [], { userIds: [id] });
}

async function workOnIdeas({
  admin,
  ana,
  ben,
  cleo,
  mia,
  idea: { id },
  finishing,
}: Plant) {
  const seen = async (ideaId: string) => ({
    expectedUpdatedAt: (await ana.api.get(`/ideas/${ideaId}`)).updatedAt,
  });
  await write(cleo, 'POST /ideas/{id}/join-requests', [id]);
  await write(ben, 'DELETE /ideas/{id}/join-requests/{userId}', [id, cleo.id]);
  await write(ben, 'POST /ideas/{id}/collaborators', [id], { userId: mia.id });
  await write(ben, 'DELETE /ideas/{id}/collaborators/{userId}', [id, mia.id]);
  await write(ben, 'POST /ideas/{id}/nudges', [id], { userId: mia.id });
  await write(mia, 'POST /ideas/{id}/votes', [id], { vote: 'confirm' });
  await write(ben, 'PATCH /ideas/{id}', [id], {
    ...(await seen(id)),
    title: 'Shadow board for spanners',
  });
  await write(cleo, 'POST /ideas/{id}/votes', [id], {
    vote: 'reject',
    comment: 'It did not hold',
  });
  await write(ben, 'POST /ideas/{id}/advance', [id], {
    ...(await seen(id)),
    ...STEP_FIELDS.experiment,
    experimentText: 'Hung it lower.',
  });

  const paint = await write(admin, 'POST /admin/teams', [], { name: 'Paint' });
  const fields = {
    title: 'A board for Paint',
    relateText: 'The same here.',
    teamId: paint.id,
  };
  const draft = await write(ana, 'POST /ideas', [], fields);
  await write(ana, 'DELETE /ideas/{id}', [draft.id]);
  const copy = await cleo.api.post('/ideas', {
    ...fields,
    sourceIdeaId: finishing.id,
  });
  await write(cleo, 'POST /ideas/{id}/submit', [copy.id]);
  await write(cleo, 'PATCH /ideas/{id}', [copy.id], {
    ...(await seen(copy.id)),
    title: 'A rail for Paint',
  });
  await write(ana, 'POST /ideas/{id}/archive', [finishing.id], {});
  await write(ana, 'POST /ideas/{id}/restore', [finishing.id]);
  await write(ana, 'POST /ideas/{id}/advance', [finishing.id], {
    ...(await seen(finishing.id)),
    ...STEP_FIELDS.review,
  });
  await write(admin, 'POST /admin/ideas/{id}/savings', [finishing.id], {
    savingsEstimate: 10,
    reason: 'Typo',
  });
}

async function administer({
  admin,
  ana,
  ben,
  cleo,
  mia,
  generalId,
  reward,
  order,
}: Plant) {
  await write(admin, 'PATCH /admin/organization', [], {
    hourlyCost: 50,
    currency: 'EUR',
  });
  await write(admin, 'PUT /admin/point-rules', [], {
    step_advanced: 20,
    verified_peer: 7,
    completed: 40,
  });
  await write(admin, 'PATCH /admin/point-rules', [], { verified_peer: 9 });
  await write(admin, 'PATCH /admin/teams/{id}', [generalId], {
    name: 'Everyone',
  });
  const team = await write(admin, 'POST /admin/teams', [], { name: 'Weld' });
  await write(admin, 'PUT /admin/teams/{id}/members/{userId}', [
    team.id,
    mia.id,
  ]);
  await write(admin, 'DELETE /admin/teams/{id}/members/{userId}', [
    generalId,
    mia.id,
  ]);
  await write(admin, 'PATCH /admin/people/{id}', [cleo.id], {
    role: 'manager',
  });
  await write(admin, 'PATCH /admin/people/{id}', [ana.id], { role: 'manager' });

  await write(admin, 'POST /admin/rewards', [], {
    name: 'Lunch',
    description: '',
    cost: 9,
    kind: 'benefit',
  });
  await write(admin, 'PATCH /admin/rewards/{id}', [reward.id], { cost: 4 });
  await write(ben, 'POST /redemptions', [], { rewardId: reward.id });
  await write(admin, 'PATCH /admin/redemptions/{id}', [order.id], {
    status: 'refused',
  });
}

async function comeAndGo({ admin, ana, ben, domain }: Plant) {
  await write(ben, 'PATCH /me', [], { displayName: 'Ben Adeyemi' });
  await write(ben, 'PUT /me/avatar', [], photoForm());
  await write(ben, 'DELETE /me/avatar');
  await write(ben, 'POST /auth/signout');
  await write(admin, 'PATCH /admin/people/{id}', [ben.id], { active: false });

  const email = `new@${domain}`;
  const { items: invited } = await write(admin, 'POST /admin/people', [], {
    emails: [`nwe@${domain}`, `unwanted@${domain}`],
  });
  const [mistyped, unwanted] = invited.map(({ person }: any) => person.id);
  await write(admin, 'PATCH /admin/people/{id}', [mistyped], { email });
  await write(admin, 'POST /admin/people/{id}/invitation', [unwanted]);
  await write(admin, 'DELETE /admin/people/{id}/invitation', [unwanted]);
  await write(stranger, 'POST /auth/domain-check', [], { email });
  await write(stranger, 'POST /auth/code', [], { email });
  await write(stranger, 'POST /auth/code/verify', [], {
    email,
    code: await site.mail.nextCode(email),
  });

  const device = createAuthenticator(site.url);
  const toEnrol = await write(ana, 'POST /me/passkeys/options', [], {});
  const passkey = await write(
    ana,
    'POST /me/passkeys',
    [],
    device.create(toEnrol),
  );
  const toSignIn = await write(stranger, 'POST /auth/passkey/options', [], {});
  await write(stranger, 'POST /auth/passkey/verify', [], device.get(toSignIn));
  await write(ana, 'DELETE /me/passkeys/{id}', [passkey.id]);
}

async function operate({ domain, orgId, cleo }: Plant) {
  const adminEmail = `boss@other-${domain}`;
  const id = randomUUID();
  await write(stranger, 'POST /access-requests', [], {
    id,
    email: adminEmail,
    orgName: 'Other Works',
    contact: 'The boss',
  });
  await write(operator, 'POST /operator/organizations', [], {
    name: 'Other Works',
    emailDomains: [`other-${domain}`],
    currency: 'USD',
    hourlyCost: 25,
    adminEmail,
  });
  await write(operator, 'DELETE /operator/access-requests/{id}', [id]);
  await write(operator, 'PATCH /operator/organizations/{id}', [orgId], {
    name: 'Renamed Works',
    adminEmail: cleo.email,
  });
}

// Several plants, since one admin would pass the limit on requests a minute. Each is one test,
// because the end of a test cuts the streams, and reconnecting refreshes everything.
test.each([
  ['talk and ideas', [talk, workOnIdeas]],
  ['peer review and help', [goAndSee]],
  ['cards and the roster', [workWithoutMail]],
  ['administration', [administer, operate, comeAndGo]],
])(
  'after each write of %s, an open app equals a fresh one',
  async (_, parts) => {
    const plant = await openPlant();
    for (const part of parts) await part(plant);
  },
  300_000,
);

test('those are all the write routes', async () => {
  const { paths } = await stranger.api.get('/openapi.json');
  const writeRoutes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods)
      .filter((method) => !['get', 'head'].includes(method))
      .map((method) => `${method.toUpperCase()} ${path}`),
  );
  // A check takes 30 days, which the browser's journey has. An upload by tus ends in the same write as a form's.
  const untried = writeRoutes.filter(
    (route) => !tried.has(route) && !/\/(checks|uploads)\b/.test(route),
  );
  expect(untried).toEqual([]);
});

test("a colleague's new name is fetched only where it shows", async () => {
  const org = await newOrganization();
  const [ana, ben] = [await org.add('Ana Lima'), await org.add('Ben Okoro')];
  const anas = await ideaAt('relate', { author: ana });
  const bens = await ideaAt('relate', { author: ben });
  for (const [{ api }, { id }] of [
    [ana, anas],
    [ben, bens],
  ])
    await api.post(`/ideas/${id}/comments`, { text: 'Mine' });
  clients = await openClients([ana]);
  await clients.hold({
    getComments: [anas.id, bens.id],
    getFeed: ['mine'],
    getPoints: [undefined],
  });

  expect(
    await refetchedAfter(ben, 'PATCH /me', [], { displayName: 'Ben Adeyemi' }),
  ).toEqual([`GET /ideas/${bens.id}/comments?order=newest`]);
});

test('an open idea is fetched once for a change', async () => {
  const org = await newOrganization();
  const [ana, ben] = [await org.add('Ana Lima'), await org.add('Ben Okoro')];
  const { id, updatedAt } = await ideaAt('relate', { author: ben });
  clients = await openClients([ana]);
  await clients.hold({ getIdea: [id] });

  expect(
    await refetchedAfter(ben, 'PATCH /ideas/{id}', [id], {
      expectedUpdatedAt: updatedAt,
      title: 'A rail for spanners',
    }),
  ).toEqual([`GET /ideas/${id}`]);
});
