import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { runQuietly, withProgress } from './run.js';
import { whenStale } from './stamps.js';
import { APP, appSources, EXPO, EXPO_SETTINGS } from './webClient.js';

export const PHONE_BUNDLES = join(APP, '.expo', 'bundles');

/** Exports the iOS and Android release bundles as the JavaScript that Hermes' compiler is given, if the sources have changed. */
export function needPhoneBundles() {
  const command = [
    ...EXPO,
    ...'export --platform ios --platform android'.split(' '),
    '--no-bytecode',
    '--no-minify',
    `--output-dir=${PHONE_BUNDLES}`,
    `--max-workers=${Math.min(4, Math.ceil(availableParallelism() / 2))}`,
  ];
  return whenStale(
    { stamp: join(PHONE_BUNDLES, '.built'), inputs: appSources() },
    () =>
      withProgress('Building the phone bundles', () =>
        runQuietly(command, {
          cwd: APP,
          env: { ...process.env, ...EXPO_SETTINGS },
        }),
      ),
  );
}
