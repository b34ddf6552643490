import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/paths.js';

export const OPERATOR_TOKEN = 'operator-token-for-tests-only';

export const FRONTLINE = [process.execPath, join(ROOT, 'server/src/main.ts')];

export interface Launch {
  env?: Record<string, string>;
  cwd?: string;
  /** The `frontline` command; the checkout's by default. */
  command?: string[];
}

/** Starts `frontline`, with none of the developer's own settings. */
export function spawnFrontline(
  args: string[],
  { env, cwd, command = FRONTLINE }: Launch = {},
) {
  const { PATH, TMPDIR, FFMPEG_PATH, NODE_COMPILE_CACHE } = process.env;
  const child = spawn(command[0]!, [...command.slice(1), ...args], {
    cwd,
    env: {
      NODE_ENV: 'production',
      PATH,
      TMPDIR,
      FFMPEG_PATH,
      NODE_COMPILE_CACHE,
      FRONTLINE_OPERATOR_TOKEN: OPERATOR_TOKEN,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (printed += text));
  }
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  return { child, exitCode, output: () => printed };
}

/** Runs a `frontline` command to its end. */
export async function runFrontline(args: string[], launch?: Launch) {
  const { exitCode, output } = spawnFrontline(args, launch);
  return { code: await exitCode, output: output() };
}

/** Starts `frontline serve` or `demo`, on a free port unless one is given, and waits until it answers. */
export async function startFrontline(args: string[], launch?: Launch) {
  const [name = 'serve', ...options] = args;
  const { child, exitCode, output } = spawnFrontline(
    [name, '--port', '0', ...options],
    launch,
  );
  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function watch() {
      const [, found] = /is listening on \S+:(\d+)\n/.exec(output()) ?? [];
      if (!found) return;
      child.stdout.off('data', watch);
      resolve(found);
    });
    exitCode.then(() => reject(new Error(output())), reject);
  });
  return {
    port,
    pid: child.pid!,
    url: `http://localhost:${port}`,
    output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
