// npm runs this before it packs the project, which an install from git does too,
// and also after a plain install in a checkout, which needs no package.
import { mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/paths.js';
import { handOver } from './lib/run.js';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';

/**
 * To install from git, npm first runs `npm install` in a temporary clone, and
 * wrongly passes `--global` on to it. That turns the package's global folder
 * into a link to the clone, which is about to be deleted. This puts the folder
 * back. It is still empty, because `bundleDependencies` in package.json makes
 * npm unpack this package before its dependencies.
 */
function undoGlobalLink() {
  const folder = join(
    env.npm_config_global_prefix ?? '',
    process.platform === 'win32' ? '' : 'lib',
    'node_modules',
    env.npm_package_name ?? '',
  );
  unlinkSync(folder);
  mkdirSync(folder);
}

const calledInCheckout = join(
  realpathSync(env.INIT_CWD ?? ROOT),
  '/',
).startsWith(ROOT);

if (env._PACOTE_NO_PREPARE_) {
  if (isGlobal) undoGlobalLink();
} else if (!calledInCheckout || isGlobal || env.npm_command === 'pack') {
  process.exitCode = await handOver([
    process.execPath,
    join(ROOT, 'scripts', 'launch.js'),
    'package',
  ]);
}
