import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { DAY_MS } from '@frontline/core';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, test } from 'vitest';
import { askForCode, mailsTo, signInByCode } from '../../../test/mail.ts';
import { onPostgres, startTestServer } from '../../../test/server.ts';
import { removeExpiredCredentials } from './cleanUp.ts';

const MINUTE = 60_000;
const server = await startTestServer();
const { stranger, clock, services } = server;
const org = await server.newOrganization();
const admin = await org.addPerson('Olga', { role: 'admin' });
const at = (name: string) => `${name}@${org.domain}`;

const ask = (email: string, on = server) =>
  on.stranger.request('POST', '/auth/code', { email });
const verify = (email: string, code: string, on = server) =>
  on.stranger.request('POST', '/auth/code/verify', { email, code });
const wrong = (code: string, by = 1) =>
  String((Number(code) + by) % 1e6).padStart(6, '0');

async function guessFiveTimes(email: string) {
  const code = await askForCode(server, email);
  for (let tries = 1; tries <= 5; tries++)
    expect((await verify(email, wrong(code, tries))).status).toBe(422);
  return code;
}

describe('who may sign in', () => {
  test('an address on the domain joins General as a member, however it is typed', async () => {
    const first = await signInByCode(
      server,
      ` Ana@${org.domain.toUpperCase()} `,
    );
    const again = await signInByCode(server, at('ana'));
    expect(first.user).toMatchObject({
      email: at('ana'),
      role: 'member',
      teamIds: [org.generalTeamId],
    });
    expect(again.user.id).toBe(first.user.id);
  });

  test('an unknown domain, or a subdomain, is told so and gets no mail', async () => {
    for (const email of ['ana@nowhere.test', `ana@shop.${org.domain}`]) {
      expect(await stranger.post('/auth/domain-check', { email })).toEqual({
        organizationFound: false,
      });
      expect((await ask(email)).body.code).toBe('no_organization');
      expect(await mailsTo(server, email)).toEqual([]);
    }
  });

  test('a +tag needs an invitation, and then stays intact', async () => {
    const email = at('ana+l2');
    expect((await ask(email)).body.code).toBe('invitation_needed');
    await admin.post('/admin/people', { emails: email });
    expect((await signInByCode(server, email)).user.email).toBe(email);
  });

  test('an invited address outside the domains opens the door to nobody else there', async () => {
    await admin.post('/admin/people', { emails: 'temp@agency.test' });
    expect((await signInByCode(server, 'temp@agency.test')).user.orgId).toBe(
      org.id,
    );
    expect((await ask('other@agency.test')).status).toBe(422);
  });

  test('role, orgId and pointBalance in a body have no effect', async () => {
    const extras = {
      role: 'admin',
      orgId: (await server.newOrganization()).id,
      pointBalance: 900,
    };
    const code = await askForCode(server, at('eve'));
    const { token } = await stranger.post('/auth/code/verify', {
      email: at('eve'),
      code,
      ...extras,
    });
    expect(await server.clientFor(token).patch('/me', extras)).toMatchObject({
      role: 'member',
      orgId: org.id,
      pointBalance: 0,
    });
  });

  test('deactivation ends access at once, and reactivation revives no session', async () => {
    const bo = await signInByCode(server, at('bo'));
    await bo.get('/me');
    await admin.patch(`/admin/people/${bo.user.id}`, { active: false });
    const refusal = { status: 403, body: { code: 'deactivated' } };
    expect(await bo.request('GET', '/me')).toMatchObject(refusal);
    expect(
      await verify(at('bo'), await askForCode(server, at('bo'))),
    ).toMatchObject(refusal);

    await admin.patch(`/admin/people/${bo.user.id}`, { active: true });
    expect((await bo.request('GET', '/me')).status).toBe(401);
    expect((await signInByCode(server, at('bo'))).user.id).toBe(bo.user.id);
  });

  test('signing out ends that session and no other', async () => {
    const phone = await signInByCode(server, at('cy'));
    const desk = await signInByCode(server, at('cy'));
    await phone.post('/auth/signout');
    expect((await phone.request('GET', '/me')).status).toBe(401);
    expect((await desk.request('GET', '/me')).status).toBe(200);
  });
});

describe('a code', () => {
  test('works once, even when sent five times together', async () => {
    const code = await askForCode(server, at('di'));
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map(() =>
        verify(at('di'), `${code.slice(0, 3)} ${code.slice(3)}`),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      200, 422, 422, 422, 422,
    ]);
  });

  test('lives ten minutes', async () => {
    const [early, late] = [
      await askForCode(server, at('ed')),
      await askForCode(server, at('flo')),
    ];
    clock.advance(9 * MINUTE);
    expect((await verify(at('ed'), early)).status).toBe(200);
    clock.advance(MINUTE);
    expect((await verify(at('flo'), late)).body.code).toBe('code_expired');
  });

  test('dies after five wrong tries', async () => {
    const code = await guessFiveTimes(at('gus'));
    expect((await verify(at('gus'), code)).status).toBe(422);
    await signInByCode(server, at('gus'));
  });

  test('gets five tries in all from simultaneous guesses', async () => {
    const code = await askForCode(server, at('hal'));
    const replies = await Promise.all(
      Array.from({ length: 30 }, (_, n) =>
        verify(at('hal'), wrong(code, n + 1)),
      ),
    );
    expect(
      replies.filter(({ body }) => body.code === 'wrong_code'),
    ).toHaveLength(5);
  });

  test("does not reset the address's limit on failures, which spares everyone else", async () => {
    await guessFiveTimes(at('ida'));
    await guessFiveTimes(at('ida'));
    expect(await ask(at('ida'))).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('minutes') },
    });
    await signInByCode(server, at('jo'));

    clock.advance(60 * MINUTE);
    await guessFiveTimes(at('ida'));
    await guessFiveTimes(at('ida'));
    clock.advance(60 * MINUTE);
    await removeExpiredCredentials(services);
    expect((await ask(at('ida'))).body.message).toContain('hours');
    clock.advance(DAY_MS);
    await signInByCode(server, at('ida'));
  });

  test('is mailed at most five times in ten minutes', async () => {
    await Promise.all(Array.from({ length: 12 }, () => ask(at('kim'))));
    expect(await mailsTo(server, at('kim'))).toHaveLength(5);
    clock.advance(10 * MINUTE);
    expect((await ask(at('kim'))).status).toBe(200);
  });

  test('is not stored as it was sent, and nor is a token', async () => {
    const { token } = await signInByCode(server, at('lu'));
    const code = await askForCode(server, at('lu'));
    const { system } = services.database;
    const { codeHash } = await system
      .selectFrom('sign_in_codes')
      .select('codeHash')
      .where('email', '=', at('lu'))
      .executeTakeFirstOrThrow();
    expect(codeHash).not.toContain(code);
    expect(
      JSON.stringify(await system.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(token);
  });
});

if (onPostgres) {
  const second = await startTestServer({
    databaseUrl: services.config.databaseUrl,
  });

  test('two instances share codes and their limits', async () => {
    expect(
      (await verify(at('mo'), await askForCode(server, at('mo')), second))
        .status,
    ).toBe(200);
    expect(
      (await verify(at('mo'), await guessFiveTimes(at('mo')), second)).status,
    ).toBe(422);
  });
}

describe('with a mail server that is down', async () => {
  let isDown = true;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, accept) =>
      accept(isDown ? new Error('Closed') : undefined),
    onData: (stream, _session, done) => stream.resume().on('end', done),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => new Promise<void>((closed) => smtp.close(closed)));
  const { port } = smtp.server.address() as AddressInfo;
  const mailing = await startTestServer({
    smtpUrl: `smtp://127.0.0.1:${port}`,
    logLevel: 'silent',
  });

  test('asking for a code says so, and retries cost nothing', async () => {
    const email = `ana@${(await mailing.newOrganization()).domain}`;
    for (let tries = 0; tries < 6; tries++)
      expect(await ask(email, mailing)).toMatchObject({
        status: 503,
        body: { code: 'mail_unavailable' },
      });
    isDown = false;
    expect((await ask(email, mailing)).status).toBe(200);
  });
});

test('the clean-up removes what has expired and nothing else', async () => {
  await stranger.post('/auth/passkey/options');
  clock.advance(91 * DAY_MS);
  expect((await admin.request('GET', '/me')).status).toBe(401);
  await signInByCode(server, at('new'));
  await removeExpiredCredentials(services);
  const count = async (
    table: 'sessions' | 'sign_in_codes' | 'passkey_challenges',
  ) =>
    (await services.database.system.selectFrom(table).selectAll().execute())
      .length;
  expect([
    await count('sessions'),
    await count('sign_in_codes'),
    await count('passkey_challenges'),
  ]).toEqual([1, 1, 0]);
});
