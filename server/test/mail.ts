import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { TestServer } from './server.ts';

/** What the server has mailed to an address, oldest first. */
export async function mailsTo({ services }: TestServer, email: string) {
  const folder = join(services.config.dataDir, 'mail');
  const names = await readdir(folder).catch(() => []);
  const files = await Promise.all(
    names
      .filter((name) => name.endsWith('.eml'))
      .sort()
      .map((name) => readFile(join(folder, name), 'utf8')),
  );
  return Promise.all(
    files
      .filter((file) => file.split(/\r?\n/).includes(`To: ${email}`))
      .map((file) => simpleParser(file)),
  );
}

export async function askForCode(server: TestServer, email: string) {
  await server.stranger.post('/auth/code', { email });
  const mails = await mailsTo(server, email.trim().toLowerCase());
  return mails.flatMap(({ subject }) => subject?.match(/\d{6}/) ?? []).at(-1)!;
}

export async function signInByCode(server: TestServer, email: string) {
  const code = await askForCode(server, email);
  const { token, user } = await server.stranger.post('/auth/code/verify', {
    email,
    code,
  });
  return { token, user, ...server.clientFor(token) };
}

/** A mail server on loopback, without TLS. Whoever starts it closes it. */
export async function startMailServer(options: SMTPServerOptions = {}) {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) => stream.resume().on('end', done),
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}

/** What a handler of the mail server passes on to give this reply, such as `550 No such user`. */
export function smtpReply(reply: string) {
  return Object.assign(new Error(reply.slice(4)), {
    responseCode: Number(reply.slice(0, 3)),
  });
}
