import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../platform/config.ts';
import { storageFailure } from './files.ts';

type Settings = Pick<Config, 'dataDir'>;

// Not the system's temporary folder, which is often held in memory.
const scratchRoot = ({ dataDir }: Settings): string => join(dataDir, 'scratch');

/** Gives `work` a folder for files in progress, and removes it whatever happens. */
export async function withScratch<Result>(
  config: Settings,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const root = scratchRoot(config);
  const folder = await mkdir(root, { recursive: true })
    .then(() => mkdtemp(join(root, 'work-')))
    .catch((error: unknown) => {
      throw storageFailure(error);
    });
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Removes what a killed server left, if it has lain there for `ageMs`. */
export async function clearScratch(
  config: Settings,
  ageMs: number,
): Promise<void> {
  const root = scratchRoot(config);
  for (const name of await readdir(root).catch(() => [])) {
    const folder = join(root, name);
    const facts = await stat(folder).catch(() => undefined);
    if (facts && Date.now() - facts.mtimeMs >= ageMs) {
      await rm(folder, { recursive: true, force: true });
    }
  }
}
