import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './paths.js';

/**
 * @param {string} path a file or a folder
 * @param {RegExp} [skip] names to leave out
 * @returns {string[]} every file at or under it, in a fixed order
 */
export function filesUnder(path, skip) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skip));
}

/**
 * Runs `make` unless the stamp shows that it last ran on these same inputs.
 * Content decides, not file times, which a checkout or a copy changes.
 * @param {{ stamp: string, inputs: string[], variant?: string }} target
 * @param {() => Promise<unknown>} make
 */
export async function whenStale({ stamp, inputs, variant = '' }, make) {
  const hash = createHash('sha256').update(variant);
  for (const file of inputs) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await make();
  writeFileSync(stamp, digest);
}
