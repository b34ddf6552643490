import { once } from 'node:events';
import { connect } from 'node:net';
import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { testConfig } from '../../test/config.ts';
import { smtpReply, startMailServer } from '../../test/mail.ts';
import { createMailer, isMailboxRefused, smtpOptions } from './mail.ts';

const MAIL = { to: 'sender@acme.test', subject: 'Hello', text: 'Hello' };

async function mailServer(options: Parameters<typeof startMailServer>[0]) {
  const smtp = await startMailServer(options);
  onTestFinished(smtp.close);
  return smtp;
}

const send = (smtpUrl: string) =>
  createMailer(testConfig('', { smtpUrl })).send(MAIL);

test.concurrent.for([
  ['onRcptTo', '550 No such user', true],
  [
    'onRcptTo',
    '550 5.1.1 <sender@acme.test>: User unknown in relay recipient table',
    true,
  ],
  ['onRcptTo', '450 4.2.0 Greylisted', false],
  ['onRcptTo', '552 5.2.2 Mailbox full', false],
  ['onRcptTo', '550 5.7.1 Relaying denied', false],
  ['onRcptTo', '553 5.7.1 Sender address rejected', false],
  ['onRcptTo', '550 5.7.1 Service unavailable; Client host blocked', false],
  ['onRcptTo', '550 5.7.23 SPF check failed', false],
  ['onRcptTo', '530 5.7.0 Authentication required', false],
  ['onMailFrom', '550 Not allowed', false],
] as const)(
  '%s replying "%s" is a refused mailbox: %s',
  async ([step, reply, isFinal], { expect }) => {
    const smtp = await startMailServer({
      [step]: (_address, _session, done) => done(smtpReply(reply)),
    });
    const error = await send(smtp.url).catch((thrown) => thrown);
    await smtp.close();
    expect([error.response, isMailboxRefused(error)]).toEqual([reply, isFinal]);
  },
);

async function passwordCatcher() {
  const passwords: unknown[] = [];
  const { port } = await mailServer({
    onAuth({ password }, _session, done) {
      passwords.push(password);
      done(null, { user: 'ideas' });
    },
  });
  return { port, passwords };
}

test.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'a password does not leave this machine without TLS (%s)',
  async (query) => {
    const { port, passwords } = await passwordCatcher();
    // Handed an open connection, the transport never looks up the host that the address names.
    const connection = connect(port, '127.0.0.1');
    await once(connection, 'connect');
    const transport = createTransport({
      ...smtpOptions(`smtp://ideas:secret@mail.example.test:587${query}`),
      getSocket: (_options, use) => use(null, { connection }),
    });
    await expect(
      transport.sendMail({ ...MAIL, from: 'ideas@example.test' }),
    ).rejects.toMatchObject({ code: 'ETLS' });
    expect(passwords).toEqual([]);
  },
);

test('a relay on loopback gets its password without TLS', async () => {
  const { port, passwords } = await passwordCatcher();
  await send(`smtp://ideas:secret@127.0.0.1:${port}`);
  expect(passwords).toEqual(['secret']);
});

test.each([
  ['smtp://ideas:secret@localhost', undefined],
  ['smtp://ideas:secret@[::1]:25', undefined],
  ['smtp://relay.example.test', undefined],
  ['smtp://ideas:secret@127.0.0.1.example.test', true],
])('%s needs TLS: %s', (url, isRequired) => {
  expect(smtpOptions(url).requireTLS).toBe(isRequired);
});
