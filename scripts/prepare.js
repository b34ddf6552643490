// npm runs this before it packs the project, also for an install from git, and
// after a plain install in a checkout. Only the first two need a package.
import { realpathSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/paths.js';
import { handOver } from './lib/run.js';

const { INIT_CWD = ROOT, npm_command, npm_config_global } = process.env;
const isInstallInCheckout =
  join(realpathSync(INIT_CWD), '/').startsWith(ROOT) &&
  npm_command !== 'pack' &&
  npm_config_global !== 'true';

if (!isInstallInCheckout) {
  process.exitCode = await handOver([
    process.execPath,
    join(ROOT, 'scripts', 'launch.js'),
    'package',
  ]);
}
