import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './paths.js';
import { runQuietly, withProgress } from './run.js';

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockfile) {
  return JSON.parse(readFileSync(lockfile, 'utf8')).packages;
}

function matchesLockfile() {
  // npm writes this record last, so an interrupted install has none.
  const record = join(ROOT, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json')))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional }]) =>
      path in installed ? installed[path]?.version === version : optional,
    );
}

/** Runs `npm ci` unless node_modules already holds what the lockfile names. */
export async function needDependencies() {
  if (matchesLockfile()) return;
  await withProgress('Installing dependencies', () =>
    runQuietly([
      'npm',
      'ci',
      // An outer npm passes its own settings down to this one; flags outrank them.
      '--include=dev',
      '--global=false',
      '--dry-run=false',
      `--prefix=${ROOT}`,
      '--ignore-scripts',
      '--no-audit',
      '--no-fund',
    ]),
  );
}
