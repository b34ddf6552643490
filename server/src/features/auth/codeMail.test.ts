import { beforeEach, expect, test, vi } from 'vitest';
import { onPostgres, startTestServer } from '../../../test/server.ts';
import type { Mail } from '../../platform/mail.ts';

const server = await startTestServer({ logLevel: 'silent' });
const second = onPostgres
  ? await startTestServer({ databaseUrl: server.services.config.databaseUrl })
  : server;

let mails: Mail[] = [];
/** What the mail server does once it has the mail. */
let afterTaking: () => unknown;
beforeEach(() => {
  mails = [];
  afterTaking = () => undefined;
  for (const { services } of [server, second])
    vi.spyOn(services.mailer, 'send').mockImplementation(async (mail) => {
      mails.push(mail);
      await afterTaking();
    });
});

const ask = (email: string, on = server) =>
  on.stranger.request('POST', '/auth/code', { email });
const verify = async ({ to, subject }: Mail) =>
  (
    await server.stranger.request('POST', '/auth/code/verify', {
      email: to,
      code: subject.slice(0, 6),
    })
  ).status;
const newAddress = async () => `ana@${(await server.newOrganization()).domain}`;
const timeOut = () => Promise.reject(new Error('Timeout'));

test('invented addresses use up a limit that spares accounts, and that newcomers widen', async () => {
  const org = await server.newOrganization();
  const invited = await org.addPerson('Ana', { signedIn: false });
  const at = (name: string) => `${name}@${org.domain}`;
  const replies = await Promise.all(
    Array.from({ length: 110 }, (_, n) =>
      ask(at(`new${n}`), n % 2 ? server : second),
    ),
  );
  expect(mails).toHaveLength(100);
  expect(replies.find(({ status }) => status === 429)?.body.message).toContain(
    'invite you',
  );
  expect((await ask(invited.email)).status).toBe(200);
  expect((await ask(await newAddress())).status).toBe(200);

  expect(await verify(mails[0])).toBe(200);
  const later = [await ask(at('a')), await ask(at('b')), await ask(at('c'))];
  expect(later.map(({ status }) => status)).toEqual([200, 200, 429]);
});

test.each([
  ['never confirms it', timeOut],
  [
    'confirms it after the app has given up',
    () => server.clock.advance(16_000),
  ],
])(
  'a code works when the mail server %s, also after asking again',
  async (_, behaviour) => {
    const email = await newAddress();
    afterTaking = behaviour;
    await ask(email);
    afterTaking = () => undefined;
    await ask(email);
    expect([await verify(mails[0]), await verify(mails[1])]).toEqual([
      200, 422,
    ]);
  },
);

test('a code works, once, while the mail server is still answering', async () => {
  let status = 0;
  afterTaking = async () => (status = await verify(mails[0]));
  await ask(await newAddress());
  expect([status, await verify(mails[0])]).toEqual([200, 422]);
});

test('an earlier code outlives a failed mail, but not a sent one', async () => {
  const [failed, sent] = [await newAddress(), await newAddress()];
  for (const email of [failed, sent, sent]) await ask(email);
  afterTaking = timeOut;
  await ask(failed);
  expect([await verify(mails[0]), await verify(mails[1])]).toEqual([200, 422]);
});

const guessWrong = ({ to, subject }: Mail) =>
  verify({ to, text: '', subject: subject < '5' ? '999999' : '000000' });

test('a code has five tries in all, though it is mailed twice', async () => {
  const email = await newAddress();
  afterTaking = timeOut;
  await ask(email);
  for (let tries = 0; tries < 4; tries++) await guessWrong(mails[0]);
  afterTaking = () => undefined;
  await ask(email);
  await guessWrong(mails[1]);
  expect(await verify(mails[1])).toBe(422);
});

test('a new code has its own five tries', async () => {
  const email = await newAddress();
  for (const turn of [0, 1]) {
    await ask(email);
    for (let tries = 0; tries < 4; tries++) await guessWrong(mails[turn]);
  }
  expect(await verify(mails[1])).toBe(200);
});

test('a code that the mail server refused is not valid', async () => {
  afterTaking = () =>
    Promise.reject({ command: 'RCPT TO', responseCode: 550, response: '550' });
  expect((await ask(await newAddress())).body.code).toBe('mailbox_refused');
  expect(await verify(mails[0])).toBe(422);
});

test('an outage gives no endless guesses at invented addresses, and accounts still sign in', async () => {
  const org = await server.newOrganization();
  const ana = await org.addPerson('Ana', { signedIn: false });
  afterTaking = timeOut;
  await Promise.all(
    Array.from({ length: 21 }, (_, n) => ask(`new${n}@${org.domain}`)),
  );
  await Promise.all(
    mails.slice(0, 20).flatMap((mail) => Array(5).fill(mail).map(guessWrong)),
  );
  await ask(ana.email);
  expect([await verify(mails[20]), await verify(mails[21])]).toEqual([
    429, 200,
  ]);
});
