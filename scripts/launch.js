// Every npm script starts here. It uses nothing but Node 20's own modules, so
// that it can set up a fresh clone before the real work begins.
import { dirname, join } from 'node:path';
import { needDependencies } from './lib/dependencies.js';
import { NODE_ADVICE, NODE_PACKAGE, nodeIsRecent } from './lib/nodeVersion.js';
import { ROOT } from './lib/paths.js';
import { fromCondaForge, needFfmpeg } from './lib/programs.js';
import { handOver, putFirstOnPath, SetupError } from './lib/run.js';
import { needWebClient } from './lib/webClient.js';

const FRONTLINE = 'server/src/main.ts';
const SERVING = [needFfmpeg, needWebClient];

/** @type {Record<string, { needs?: (() => Promise<unknown>)[], run: string[] }>} */
const COMMANDS = {
  start: { needs: SERVING, run: [FRONTLINE, 'serve'] },
  demo: { needs: SERVING, run: [FRONTLINE, 'demo'] },
  frontline: { run: [FRONTLINE] },
  phone: { needs: SERVING, run: ['scripts/phone.js'] },
  bench: { needs: SERVING, run: ['bench/main.ts'] },
  test: { run: ['scripts/test.js'] },
  package: { needs: [needWebClient], run: ['scripts/buildPackage.js'] },
};

/** @param {string[]} argv */
async function launch([name = '', ...args]) {
  const command = COMMANDS[name];
  if (!command) throw new SetupError(`There is no command "${name}".`);
  const node = nodeIsRecent
    ? process.execPath
    : await fromCondaForge('node', NODE_PACKAGE, NODE_ADVICE);
  if (!nodeIsRecent) putFirstOnPath(dirname(node));
  await needDependencies();
  if (!args.includes('--help')) {
    for (const need of command.needs ?? []) await need();
  }
  const [script = '', ...fixedArgs] = command.run;
  return handOver([node, join(ROOT, script), ...fixedArgs, ...args]);
}

/** npm hands a request to stop to its shell, and some shells end without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}

if (process.env.npm_lifecycle_event) stopWithParent();
try {
  process.exitCode = await launch(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
