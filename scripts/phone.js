// Starts the server and Expo's development server, both open to the local network.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Command } from 'commander';
import { availablePort, lanAddress } from '../server/src/cli/network.ts';
import { dataOption, portOption } from '../server/src/cli/options.ts';
import { expoAccountSettings, hasExpoAccount } from './lib/expoAccount.js';
import { ROOT } from './lib/paths.js';
import { handOver } from './lib/run.js';
import { APP, EXPO } from './lib/webClient.js';

const program = new Command('npm run phone --')
  .description('Serve the app to a phone on the same network.')
  .option(
    '--host <address>',
    "this machine's address on that network",
    lanAddress(),
  )
  .addOption(portOption)
  .addOption(dataOption)
  .option('--dev-client', 'open in your own development build, not in Expo Go')
  .parse();
const { host, port: wantedPort, data, devClient } = program.opts();
if (!host)
  program.error(
    'This machine is on no network. Join the same Wi-Fi as the phone.',
  );

const port = await availablePort(wantedPort, host).catch((error) =>
  program.error(error.message),
);
const server = spawn(
  process.execPath,
  [
    join(ROOT, 'server/src/main.ts'),
    'serve',
    `--host=${host}`,
    `--port=${port}`,
    `--data=${data}`,
  ],
  {
    stdio: ['ignore', 'pipe', 'inherit'],
    // A line for each request would push Expo's QR code off the screen.
    env: { LOG_LEVEL: 'warn', ...process.env },
  },
);
server.stdout.pipe(process.stdout);
const stopEarly = () => process.exit(1);
server.once('exit', stopEarly);
process.on('exit', () => server.kill());
await once(server.stdout, 'data');
server.off('exit', stopEarly);

if (!devClient && !hasExpoAccount()) {
  console.log(
    'Expo Go on an iPhone needs an Expo account: run `npx expo login` first. Android and browsers need none.',
  );
}

process.exitCode = await handOver(
  [...EXPO, 'start', devClient ? '--dev-client' : '--go'],
  {
    cwd: APP,
    env: {
      ...process.env,
      ...expoAccountSettings({ devClient }),
      EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  },
);
server.kill();
