import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

/** Makes the data folder if need be, closed to other users, and gives its full path. */
export async function prepareDataFolder(path: string): Promise<string> {
  const dataDir = resolve(path);
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use ${dataDir} as the data folder (${code}). Choose another with --data.`,
      { cause },
    );
  }
  return dataDir;
}

/** The operator's token that the data folder keeps. The first call makes it. */
export async function keptOperatorToken(dataDir: string): Promise<string> {
  const path = join(dataDir, 'operator-token');
  const kept = existsSync(path) && (await readFile(path, 'utf8')).trim();
  if (kept) return kept;
  const token = randomBytes(32).toString('base64url');
  await writeFile(path, `${token}\n`, { mode: 0o600, flush: true });
  return token;
}
