import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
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
