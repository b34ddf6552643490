import { pino } from 'pino';
import { MIGRATIONS } from './migrations/index.ts';
import { AccountCache } from './platform/accountCache.ts';
import { systemClock, type Clock } from './platform/clock.ts';
import type { Config } from './platform/config.ts';
import { openDatabase } from './platform/database/index.ts';
import { migrate } from './platform/database/migrate.ts';
import { Events } from './platform/events/index.ts';
import { FileLinks } from './platform/fileLinks.ts';
import { Jobs } from './platform/jobs.ts';
import { createMailer } from './platform/mail.ts';
import { loadSecret } from './platform/secrets.ts';
import type { Services } from './platform/services.ts';
import { openStore } from './platform/storage/ownership.ts';

export async function openServices(
  config: Config,
  clock: Clock = systemClock,
): Promise<Services> {
  // A database error's other fields can quote the values of its row.
  const log = pino({
    level: config.logLevel,
    redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true },
  });
  const database = await openDatabase(config);
  try {
    await migrate(database.system, MIGRATIONS);
    const links = new FileLinks(
      await loadSecret(database.system, 'file links'),
      clock,
    );
    const storage = await openStore(database.system, config);
    const jobs = new Jobs(database, log);
    await jobs.start();
    const events = new Events();
    if (config.databaseUrl && !database.isEmbedded)
      await events.joinInstances(config.databaseUrl, database.system, log);
    const accountCache = new AccountCache(events);
    return {
      config,
      log,
      clock,
      database,
      events,
      accountCache,
      jobs,
      links,
      mailer: createMailer(config),
      storage,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function closeServices({
  jobs,
  events,
  database,
}: Services): Promise<void> {
  await jobs.stop();
  await events.close();
  await database.close();
}
