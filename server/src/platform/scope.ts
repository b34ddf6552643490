import type { Actor } from '@frontline/core';
import type { Db } from './database/index.ts';
import {
  isAccountEvent,
  type Envelope,
  type ServerEvent,
} from './events/index.ts';
import type { Services } from './services.ts';

/** One organization's view of the world, for one request or job. */
export interface Scope {
  services: Services;
  orgId: string;
  db: Db;
  now: Date;
}

export interface Caller extends Actor {
  orgId: string;
  displayName: string;
  /** The organization's setting. */
  stallDays: number;
  tokenHash: string;
}

export interface CallerScope extends Scope {
  caller: Caller;
}

interface Effects {
  /** Tells `userIds`, or the whole organization, once the write has committed. */
  publish(event: ServerEvent, userIds?: string[]): void;
  afterCommit(effect: () => void): void;
}

/** A scope inside a transaction. */
export type Write = Scope & Effects;
export type CallerWrite = CallerScope & Effects;

export function scopeOf(services: Services, orgId: string): Scope {
  return {
    services,
    orgId,
    db: services.database.forOrganization(orgId),
    now: services.clock.now(),
  };
}

const DEADLOCK = '40P01';

const changesAccess = ({ event }: Envelope): boolean => isAccountEvent(event);

/**
 * Runs `work` in one transaction and releases its side effects only if that commits.
 * Inside, use only the scope that `work` is given: the embedded database has one connection.
 */
export async function transact<Outer extends Scope, Result>(
  scope: Outer,
  work: (tx: Outer & Effects) => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt(scope, work);
  } catch (error) {
    // PostgreSQL breaks a deadlock by undoing one side, which then finds the way clear.
    if ((error as { code?: string }).code !== DEADLOCK) throw error;
    return attempt(scope, work);
  }
}

async function attempt<Outer extends Scope, Result>(
  scope: Outer,
  work: (tx: Outer & Effects) => Promise<Result>,
): Promise<Result> {
  const envelopes: Envelope[] = [];
  const effects: (() => void)[] = [];
  const result = await scope.db.transaction().execute(async (db) => {
    const outcome = await work({
      ...scope,
      db,
      publish: (event, userIds) =>
        void envelopes.push({ orgId: scope.orgId, userIds, event }),
      afterCommit: (effect) => void effects.push(effect),
    });
    for (const envelope of envelopes.filter(changesAccess))
      await scope.services.events.sendWithCommit(db, envelope);
    return outcome;
  });
  const told = envelopes.map((envelope) =>
    scope.services.events.publish(envelope),
  );
  for (const effect of effects) effect();
  // Every instance must know of a change to someone's access before the reply says it is made.
  if (envelopes.some(changesAccess)) await Promise.all(told);
  return result;
}
