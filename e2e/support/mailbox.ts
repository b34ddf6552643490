import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Mailbox {
  /** The raw text of each mail to this address so far. */
  mailsTo(email: string): string[];
  /** Waits for a sign-in code to this address that no earlier call has given. */
  nextCode(email: string): Promise<string>;
}

/** @param rawMails every mail that the server has sent so far */
export function mailbox(rawMails: () => Iterable<string>): Mailbox {
  const used = new Set<string>();
  const mailsTo = (email: string) =>
    [...rawMails()].filter(
      (mail) =>
        /^To: (?:.*<)?([^\s<>]+)/m.exec(mail)?.[1] === email.toLowerCase(),
    );

  return {
    mailsTo,
    async nextCode(email) {
      for (
        const giveUp = Date.now() + 60_000;
        Date.now() < giveUp;
        await sleep(20)
      ) {
        for (const mail of mailsTo(email)) {
          const code = /^Subject: .*\b(\d{6})\b/m.exec(mail)?.[1];
          if (!code || used.has(mail)) continue;
          used.add(mail);
          return code;
        }
      }
      throw new Error(`No sign-in code reached ${email}.`);
    },
  };
}

/** The mail of a server that has no SMTP_URL. */
export function folderMailbox(dataDir: string): Mailbox {
  const folder = join(dataDir, 'mail');
  const read = new Map<string, string>();
  return mailbox(() => {
    for (const name of existsSync(folder) ? readdirSync(folder).sort() : []) {
      if (!name.endsWith('.eml') || read.has(name)) continue;
      read.set(name, readFileSync(join(folder, name), 'utf8'));
    }
    return read.values();
  });
}
