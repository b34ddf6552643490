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

export function createMailer({ smtpUrl, mailFrom, dataDir }: Config): Mailer {
  if (smtpUrl) {
    const timeouts = {
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    };
    const smtp = createTransport(
      { url: smtpUrl, ...timeouts },
      { from: mailFrom },
    );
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
