import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';
import { ROOT } from './paths.js';

/** A fault that the user can mend. It is shown as one line, with no stack. */
export class SetupError extends Error {}

/**
 * @param {string} name
 * @returns {string | undefined} the program's full path, if it is on PATH
 */
export function which(name) {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((path) => {
      try {
        accessSync(path, constants.X_OK);
        return true;
      } catch {
        return false;
      }
    });
}

/** @param {string} folder */
export function putFirstOnPath(folder) {
  process.env.PATH = `${folder}${delimiter}${process.env.PATH}`;
}

/**
 * Runs a program to its end and keeps what it printed.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<{ ok: boolean, output: string }>}
 */
export async function capture([program = '', ...args], options) {
  const child = spawn(program, args, {
    cwd: ROOT,
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [code] = await once(child, 'close');
  return { ok: code === 0, output };
}

/**
 * Runs a program quietly, and shows its output only if it fails.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export async function runQuietly(command, options) {
  const { ok, output } = await capture(command, options);
  if (ok) return;
  console.error(output);
  throw new SetupError(`This failed: ${command.join(' ')}`);
}

/**
 * Gives the terminal to a program, and passes on requests to stop.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<number>} its exit code
 */
export async function handOver([program = '', ...args], options) {
  const child = spawn(program, args, { stdio: 'inherit', ...options });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  const [code] = await once(child, 'exit');
  return code ?? 1;
}

/**
 * Names a slow piece of work, and shows that it is still going. Progress goes
 * to stderr, which leaves stdout to the command itself.
 * @param {string} title
 * @param {() => Promise<unknown>} work
 */
export async function withProgress(title, work) {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  console.error(`${title}…`);
  const ticker = setInterval(() => console.error(`  ${seconds()} s`), 15_000);
  try {
    await work();
    console.error(`  done in ${seconds()} s`);
  } finally {
    clearInterval(ticker);
  }
}
