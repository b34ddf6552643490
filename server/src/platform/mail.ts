import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Config } from './config.ts';

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Under the app's 15 s, so that a sign-in hears of a dead mail server from us.
const SMTP_TIMEOUT_MS = 10_000;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Without `requireTLS`, a server that offers no STARTTLS is sent the password in the clear. */
export function smtpOptions(url: string): {
  url: string;
  requireTLS?: true;
  connectionTimeout: number;
  greetingTimeout: number;
  socketTimeout: number;
} {
  const { username, password, hostname } = new URL(url);
  const sendsSecretAway =
    username + password !== '' && !LOOPBACK.test(hostname);
  return {
    url,
    ...(sendsSecretAway && { requireTLS: true }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

const NO_SUCH_MAILBOX = new Set([501, 550, 551, 553, 556]);
// Many servers keep their objections to the sender, to this machine or to relaying until they hear the recipient.
const ABOUT_US =
  /5\.1\.[78]\b|sender|relay(?! recipient)|authenticat|log ?in|client host|helo|spam|b(lock|lack) ?list|\bspf\b|reverse/i;

/** Whether the mail server refused the recipient for good, so that trying again is pointless. */
export function isMailboxRefused(error: unknown): boolean {
  const {
    command,
    responseCode = 0,
    response = '',
  } = (error ?? {}) as {
    command?: string;
    responseCode?: number;
    response?: string;
  };
  const reason = response.split(/\s/).filter((part) => !part.includes('@'));
  return (
    command === 'RCPT TO' &&
    NO_SUCH_MAILBOX.has(responseCode) &&
    !ABOUT_US.test(reason.join(' '))
  );
}

export function createMailer({ smtpUrl, mailFrom, dataDir }: Config): Mailer {
  if (smtpUrl) {
    const smtp = createTransport(smtpOptions(smtpUrl), { from: mailFrom });
    return { send: async (mail) => void (await smtp.sendMail(mail)) };
  }
  const composer = createTransport(
    { streamTransport: true, buffer: true },
    { from: mailFrom },
  );
  const folder = join(dataDir, 'mail');
  return {
    async send(mail) {
      const { message } = await composer.sendMail(mail);
      const path = join(
        folder,
        `${new Date().toISOString().replaceAll(':', '')}-${crypto.randomUUID()}`,
      );
      await mkdir(folder, { recursive: true, mode: 0o700 });
      // Whoever watches the folder never sees half a mail.
      await writeFile(path, message, { mode: 0o600 });
      await rename(path, `${path}.eml`);
    },
  };
}
