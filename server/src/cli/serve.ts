import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listenForBackups } from '../backup/backupListener.ts';
import type { Config } from '../platform/config.ts';
import { startServer } from '../server.ts';
import { keptOperatorToken, prepareDataFolder } from './dataFolder.ts';
import { defaultPublicUrl, holdPort } from './network.ts';
import { readSettings } from './settings.ts';

const SHUTDOWN_LIMIT_MS = 30_000;

/** Starts the server. A request to stop lets the requests in flight finish first. */
async function startUntilStopped(
  releasePort: () => Promise<void>,
  config: Config,
) {
  const starting = startServer(config, releasePort);
  let stopping = false;
  const stop = async () => {
    // Ctrl+C arrives more than once: from the terminal, and passed on by npm.
    if (stopping) return;
    stopping = true;
    setTimeout(() => {
      console.error('Some requests did not finish in time. Stopping anyway.');
      process.exit(1);
    }, SHUTDOWN_LIMIT_MS);
    await (await starting).close();
    process.exit(0);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, stop);
  return starting;
}

export async function serve(options: {
  host: string;
  port: number;
  data: string;
}): Promise<void> {
  const { host } = options;
  const settings = readSettings(process.env);
  const { port, release } = await holdPort(options.port, host);
  const dataDir = await prepareDataFolder(options.data);
  const publicUrl = settings.publicUrl ?? defaultPublicUrl(host, port);
  const operatorToken =
    settings.operatorToken ?? (await keptOperatorToken(dataDir));
  const { url, services } = await startUntilStopped(release, {
    ...settings,
    host,
    port,
    dataDir,
    publicUrl,
    operatorToken,
    demo: false,
  });
  if (services.database.isEmbedded) await listenForBackups(services);

  const lines = [
    `Frontline Ideas is listening on ${url}`,
    `Open ${publicUrl}/app/`,
    settings.smtpUrl
      ? `Mail goes through ${new URL(settings.smtpUrl).host}.`
      : `SMTP_URL is not set, so mail is not sent. Each mail, sign-in codes included, is a file in ${join(dataDir, 'mail')}`,
  ];
  const organization = await services.database.system
    .selectFrom('organizations')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!organization) {
    lines.push(
      '',
      'Set up your organization here:',
      // A token that came from a setting stays out of whatever records this output.
      settings.operatorToken
        ? `  ${publicUrl}/operator (it asks for FRONTLINE_OPERATOR_TOKEN)`
        : `  ${publicUrl}/operator#token=${operatorToken}`,
    );
  }
  console.log(`\n${lines.join('\n')}\n`);
}

/** The demo takes no setting that could reach real data or send real mail. */
export async function demo(options: { port: number }): Promise<void> {
  const host = '127.0.0.1';
  const { FFMPEG_PATH, FRONTLINE_WEB_DIR, LOG_LEVEL = 'warn' } = process.env;
  const settings = readSettings({ FFMPEG_PATH, FRONTLINE_WEB_DIR, LOG_LEVEL });
  const { port, release } = await holdPort(options.port, host);
  const dataDir = await mkdtemp(join(tmpdir(), 'frontline-demo-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
  const publicUrl = defaultPublicUrl(host, port);
  const { url } = await startUntilStopped(release, {
    ...settings,
    host,
    port,
    dataDir,
    publicUrl,
    operatorToken: randomBytes(32).toString('base64url'),
    demo: true,
  });
  console.log(`
The Frontline Ideas demo is listening on ${url}
Open ${publicUrl}/app/ and choose a person.
The plant and its people are sample data. Nothing is kept when the demo stops.
`);
}
