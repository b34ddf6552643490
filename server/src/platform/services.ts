import type { FastifyBaseLogger } from 'fastify';
import type { AccountCache } from './accountCache.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Database } from './database/index.ts';
import type { Events } from './events/index.ts';
import type { FileLinks } from './fileLinks.ts';
import type { Jobs } from './jobs.ts';
import type { Mailer } from './mail.ts';
import type { Store } from './storage/ownership.ts';

/** What features need from the world outside. */
export interface Services {
  config: Config;
  log: FastifyBaseLogger;
  clock: Clock;
  database: Database;
  events: Events;
  accountCache: AccountCache;
  jobs: Jobs;
  mailer: Mailer;
  storage: Store;
  links: FileLinks;
}
