import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { embeddedTests } from './embeddedTests.js';
import { ROOT, TOOLS } from './paths.js';
import { needPhoneBundles } from './phoneBundles.js';
import { startPostgres } from './postgres.js';
import {
  needChromium,
  needFfmpeg,
  needPostgres,
  needSeaweed,
  wantOtherBrowsers,
} from './programs.js';
import { capture } from './run.js';
import { APP, EXPO_SETTINGS, needWebClient } from './webClient.js';

/**
 * @typedef {object} Stage
 * @property {(() => Promise<unknown>)[]} [needs] programs to find or install first
 * @property {(report: string) => ReturnType<typeof capture>} run a test runner writes its JSON to `report`
 * @property {boolean} [slow] runs only when it is named
 */

const cores = availableParallelism();

/** More work is started than there are cores, since tests spend much of their time waiting. */
export const STAGES_AT_ONCE = cores >= 4 ? 3 : 2;
const workers = Math.min(4, Math.ceil(cores / 2));
/** The browser tests start last, after the build, and take longest. */
const browserWorkers = Math.min(6, cores);

/** The tests start Node hundreds of times. With this, it compiles each file once. */
const NODE_COMPILE_CACHE = join(TOOLS, 'compile-cache');

/**
 * @param {string} line a program of node_modules and its arguments
 * @param {{ args?: string[], cwd?: string, env?: Record<string, string> }} [options]
 */
function npx(line, { args = [], cwd = ROOT, env } = {}) {
  return capture(['npx', '--no', '--', ...line.split(' '), ...args], {
    cwd,
    env: { ...process.env, ...EXPO_SETTINGS, NODE_COMPILE_CACHE, ...env },
  });
}

/**
 * @param {string} folder
 * @param {string} report
 * @param {{ args?: string[], env?: Record<string, string> }} [options]
 */
function vitest(folder, report, { args = [], env } = {}) {
  return npx(
    `vitest run --maxWorkers=${workers} --reporter=default --reporter=json`,
    {
      args: [`--outputFile.json=${report}`, ...args],
      cwd: join(ROOT, folder),
      env,
    },
  );
}

/** @type {Record<string, Stage>} the longest first, so that none is left to run alone */
export const STAGES = {
  browser: {
    needs: [needChromium, wantOtherBrowsers, needFfmpeg, needWebClient],
    run: (report) =>
      npx(`playwright test --workers=${browserWorkers} --reporter=list,json`, {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
      }),
  },
  server: {
    needs: [needFfmpeg, needSeaweed, needPostgres],
    async run(report) {
      const postgres = await startPostgres({ durable: false });
      try {
        return await vitest('server', report, {
          env: { TEST_DATABASE_URL: postgres.url },
        });
      } finally {
        await postgres.close();
      }
    },
  },
  app: {
    needs: [needFfmpeg],
    run: (report) =>
      npx(`jest --maxWorkers=${workers} --json`, {
        args: [`--outputFile=${report}`],
        cwd: APP,
      }),
  },
  embedded: {
    needs: [needFfmpeg, needSeaweed],
    run: (report) =>
      vitest('server', report, {
        args: embeddedTests(),
        env: { TEST_DATABASE_URL: '' },
      }),
  },
  bundles: {
    needs: [needFfmpeg, needPhoneBundles],
    run: (report) => vitest('scripts', report, { args: ['--project=bundles'] }),
  },
  package: {
    needs: [needFfmpeg, needWebClient],
    run: (report) => vitest('scripts', report, { args: ['--project=package'] }),
  },
  lint: {
    run: () =>
      npx('eslint --max-warnings=0 --cache', {
        args: [`--cache-location=${join(TOOLS, 'eslint-cache')}`],
      }),
  },
  types: { run: () => npx('tsc --build core server app .') },
  unused: { run: () => npx('knip') },
  format: { run: () => npx('prettier --check --cache .') },
  core: { run: (report) => vitest('core', report) },
  faults: {
    slow: true,
    needs: [needFfmpeg, needSeaweed, needPostgres],
    run: (report) => vitest('faults', report),
  },
};
