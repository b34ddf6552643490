// Runs every check, or the stages named on the command line, and adds up the results.
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { TOOLS } from './lib/paths.js';
import { SetupError } from './lib/run.js';
import { STAGES, STAGES_AT_ONCE } from './lib/stages.js';

const REPORTS = join(TOOLS, 'reports');

/** @typedef {{ passed: number, failed: number, skipped: number }} Counts */

/**
 * @param {string} report Playwright's JSON, or Jest's, whose shape Vitest shares
 * @returns {Counts}
 */
function countsIn(report) {
  if (!existsSync(report)) return { passed: 0, failed: 0, skipped: 0 };
  const { stats, ...jest } = JSON.parse(readFileSync(report, 'utf8'));
  return stats
    ? {
        passed: stats.expected,
        failed: stats.unexpected + stats.flaky,
        skipped: stats.skipped,
      }
    : {
        passed: jest.numPassedTests,
        failed: jest.numFailedTests,
        skipped: jest.numPendingTests,
      };
}

/** @param {Counts} counts */
function describe({ passed, failed, skipped }) {
  return `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`;
}

/** @type {Map<unknown, Promise<unknown>>} */
const preparations = new Map();

/** @param {import('./lib/stages.js').Stage} stage */
async function prepare({ needs = [] }) {
  for (const need of needs) {
    if (!preparations.has(need)) preparations.set(need, need());
    await preparations.get(need);
  }
}

/**
 * @param {string} name
 * @param {import('./lib/stages.js').Stage} stage
 */
async function runStage(name, stage) {
  const started = Date.now();
  const report = join(REPORTS, `${name}.json`);
  rmSync(report, { force: true });
  const { ok, output } = await prepare(stage)
    .then(() => stage.run(report))
    .catch((error) => ({
      ok: false,
      output: error instanceof SetupError ? error.message : error.stack,
    }));
  writeFileSync(join(REPORTS, `${name}.log`), output);
  if (!ok || stage.slow) console.log(`\n──── ${name} ────\n${output}`);

  const counts = countsIn(report);
  // A stage that broke outside any test still counts as a failure.
  if (!ok) counts.failed ||= 1;
  const seconds = Math.round((Date.now() - started) / 1000);
  const tests = existsSync(report)
    ? `, ${counts.passed + counts.failed} tests`
    : '';
  console.log(`${ok ? 'ok    ' : 'FAILED'} ${name} (${seconds} s${tests})`);
  return { name, counts };
}

const named = process.argv.slice(2);
if (named.some((name) => !Object.hasOwn(STAGES, name))) {
  console.error(
    `Usage: npm test [-- STAGE…]. The stages are ${Object.keys(STAGES).join(', ')}.`,
  );
  process.exit(named.includes('--help') ? 0 : 1);
}

const waiting = Object.entries(STAGES).filter(([name, { slow }]) =>
  named.length > 0 ? named.includes(name) : !slow,
);
const running = new Set();
/** @type {{ name: string, counts: Counts }[]} */
const results = [];

async function workThroughStages() {
  for (let next; (next = waiting.shift());) {
    running.add(next[0]);
    results.push(await runStage(...next));
    running.delete(next[0]);
  }
}

// The server runs ffmpeg at the lowest priority, where busy cores would starve the video tests.
// With everything else there too, it gets its share.
setPriority(constants.priority.PRIORITY_LOW);

mkdirSync(REPORTS, { recursive: true });
console.log(`Running ${waiting.map(([name]) => name).join(', ')}`);
setInterval(
  () => console.log(`  … ${[...running].join(', ')}`),
  30_000,
).unref();
await Promise.all(Array.from({ length: STAGES_AT_ONCE }, workThroughStages));

/** @param {keyof Counts} kind */
const total = (kind) =>
  results.reduce((sum, { counts }) => sum + counts[kind], 0);
const broken = results.filter(({ counts }) => counts.failed > 0);
if (broken.length > 0) {
  console.log(
    `\nRun again with: npm test -- ${broken.map(({ name }) => name).join(' ')}`,
  );
  process.exitCode = 1;
}
console.log(
  `\n${describe({ passed: total('passed'), failed: total('failed'), skipped: total('skipped') })}`,
);
