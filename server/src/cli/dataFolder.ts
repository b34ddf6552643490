import { randomBytes } from 'node:crypto';
import { chmodSync, existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

const OUR_NAMES = [
  'database',
  'database.new',
  'media',
  'mail',
  'scratch',
  'lock',
  'operator-token',
  'backup-address',
];

function closeToOthers(path: string): void {
  try {
    const { mode } = statSync(path);
    if (mode & 0o077) chmodSync(path, mode & 0o7700);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    // Another instance may be at work in the folder.
    if (code === 'ENOENT') return;
    console.error(`${path} could not be closed to other users (${code}).`);
  }
}

/** A slip such as `--data /var/lib` must not lock other programs out, so only what is ours is touched. */
function closeDataFolder(dataDir: string): void {
  const names = readdirSync(dataDir).filter((name) => name !== 'lost+found');
  const ours = names.filter((name) => OUR_NAMES.includes(name));
  const isSticky = statSync(dataDir).mode & 0o1000;
  if (ours.length === names.length && !isSticky) closeToOthers(dataDir);
  for (const name of ours) closeToOthers(join(dataDir, name));

  // Release 1.0.0 wrote these files with mode 666.
  const database = join(dataDir, 'database');
  if (!existsSync(database)) return;
  for (const name of readdirSync(database, {
    recursive: true,
    encoding: 'utf8',
  }))
    closeToOthers(join(database, name));
}

/** Makes the data folder if need be, closes it to other users, and gives its full path. */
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
  // Windows has no such modes.
  if (process.platform !== 'win32') closeDataFolder(dataDir);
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
