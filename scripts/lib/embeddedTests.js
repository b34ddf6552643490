// Every server test runs on PostgreSQL, where races can happen and a second connection inside a
// write fails (server/test/oneConnection.ts). This picks the ones that run again on the embedded database.
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { ROOT } from './paths.js';
import { filesUnder } from './stamps.js';

const SOURCE = join(ROOT, 'server', 'src');

/** @type {((test: { path: string, text: string }) => boolean)[]} */
const REASONS = [
  // The platform, backups, migrations, and the walks that reach every route, a new one included.
  ({ path }) => !path.startsWith('features/'),
  // Extensions, collation and dates depend on how PostgreSQL was built.
  ({ path }) => /search|dashboard/i.test(path),
  // Random histories send the most kinds of statement.
  ({ path }) => path.endsWith('.property.test.ts'),
  // It expects the two databases to differ.
  ({ text }) => /\b(onPostgres|isEmbedded)\b/.test(text),
];

/** @returns {string[]} */
export function embeddedTests() {
  return filesUnder(SOURCE)
    .filter((file) => file.endsWith('.test.ts'))
    .filter((file) => {
      const path = relative(SOURCE, file).replaceAll(sep, '/');
      const text = readFileSync(file, 'utf8');
      const usesDatabase = text.includes('/test/server.ts');
      return usesDatabase && REASONS.some((holds) => holds({ path, text }));
    });
}
