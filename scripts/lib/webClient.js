import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { ROOT } from './paths.js';
import { runQuietly, withProgress } from './run.js';
import { filesUnder, whenStale } from './stamps.js';

export const APP = join(ROOT, 'app');
export const WEB_CLIENT = join(APP, 'dist');

export const EXPO = ['node', join(ROOT, 'node_modules', 'expo', 'bin', 'cli')];

/** Keeps Expo's command line from calling its maker's servers. */
export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const TREE_SHAKING = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

const NOT_SOURCE =
  /^(\..*|node_modules|dist|android|ios|__tests__|__mocks__|.*\.test\.ts|.*\.tsbuildinfo)$/;
const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|ico)$/;

/** Every file that can change a build of the app. */
export function appSources() {
  return [
    APP,
    join(ROOT, 'core', 'src'),
    join(ROOT, 'package-lock.json'),
  ].flatMap((path) => filesUnder(path, NOT_SOURCE));
}

/** @param {string} file */
async function precompress(file) {
  const content = await readFile(file);
  const [brotli, gzipped] = await Promise.all([
    promisify(brotliCompress)(content, {
      params: { [constants.BROTLI_PARAM_LGWIN]: 24 },
    }),
    promisify(gzip)(content, { level: 9 }),
  ]);
  await writeFile(`${file}.br`, brotli);
  await writeFile(`${file}.gz`, gzipped);
}

/** @param {boolean} fast */
async function exportClient(fast) {
  await runQuietly(
    [...EXPO, 'export', '--platform', 'web', ...(fast ? ['--no-minify'] : [])],
    {
      cwd: APP,
      env: { ...process.env, ...EXPO_SETTINGS, ...(!fast && TREE_SHAKING) },
    },
  );
  // Loaded late: the launcher imports this file before dependencies are installed.
  await (await import('./serviceWorker.js')).writeServiceWorker(WEB_CLIENT);
  if (fast) return;
  await Promise.all(
    filesUnder(WEB_CLIENT)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
}

/**
 * Exports the app for browsers into app/dist, if its sources have changed.
 * @param {{ fast?: boolean }} [options] a fast build is readable and uncompressed
 */
export function needWebClient({ fast = false } = {}) {
  return whenStale(
    {
      stamp: join(WEB_CLIENT, '.built'),
      inputs: appSources(),
      variant: fast ? 'fast' : 'release',
    },
    () => withProgress('Building the browser client', () => exportClient(fast)),
  );
}
