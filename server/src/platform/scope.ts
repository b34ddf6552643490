import type { Actor, Role } from '@frontline/core';
import { sql } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Db } from './database/index.ts';
import {
  isAccountEvent,
  type Envelope,
  type ServerEvent,
} from './events/index.ts';
import type { Services } from './services.ts';
import { prepare, type Params } from './database/prepare.ts';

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
  /** The highest role that this sign-in acts with. `role` is held to it already. */
  maxRole?: Role;
  sharedDeviceId?: string | null;
}

export interface CallerScope extends Scope {
  caller: Caller;
  /** The caller as the database now has them. Throws if they may no longer make this request. */
  recheckCaller(transaction: Db): Promise<Caller>;
}

interface Effects {
  /** Tells `userIds`, or the whole organization, once the write has committed. */
  publish(event: ServerEvent, userIds?: string[]): void;
  afterCommit(effect: () => void): void;
  /** No other write of the organization is under way. See `lockOrganization`. */
  isAlone: boolean;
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

/** Thrown by `lockOrganization` to have the write started again, alone. */
export class MustRunAlone extends Error {}

/** A write that waits for a lock holds a connection, so one organization's writes get only part of the pool. */
const WRITES_AT_ONCE = 6;
/** By the organization's handle on the database. */
const writeQueues = new WeakMap<Db, LimitFunction>();

function writeQueueOf({ db }: Scope): LimitFunction {
  const queue = writeQueues.get(db) ?? pLimit(WRITES_AT_ONCE);
  writeQueues.set(db, queue);
  return queue;
}

// The organization's lock is shared by default, and exclusive for `lockOrganization`.
const takeLock = (name: string) =>
  prepare(
    (_db, { orgId }: Params<{ orgId: string }>) =>
      sql`select ${sql.raw(name)}(hashtextextended(${orgId}, 0))`,
  );
const lockShared = takeLock('pg_advisory_xact_lock_shared');
const lockAlone = takeLock('pg_advisory_xact_lock');

/**
 * Runs `work` in one transaction and releases its side effects only if that commits. A caller is
 * checked again first, and nobody's access changes until it ends. `work` may be run more than once.
 * Inside, use only the scope that `work` is given: the embedded database has one connection.
 */
export async function transact<Outer extends Scope, Result>(
  scope: Outer,
  work: (tx: Outer & Effects) => Promise<Result>,
): Promise<Result> {
  let isAlone = false;
  for (;;) {
    try {
      return await writeQueueOf(scope)(
        attempt<Outer, Result>,
        scope,
        work,
        isAlone,
      );
    } catch (error) {
      const isDeadlock = (error as { code?: string }).code === DEADLOCK;
      if (isDeadlock)
        scope.services.log.warn({ err: error }, 'Two writes deadlocked');
      if (isAlone || !(isDeadlock || error instanceof MustRunAlone))
        throw error;
      isAlone = true;
    }
  }
}

async function attempt<Outer extends Scope & Partial<CallerScope>, Result>(
  scope: Outer,
  work: (tx: Outer & Effects) => Promise<Result>,
  isAlone: boolean,
): Promise<Result> {
  const envelopes: Envelope[] = [];
  const effects: (() => void)[] = [];
  const result = await scope.db.transaction().execute(async (db) => {
    await (isAlone ? lockAlone : lockShared)(db, { orgId: scope.orgId });
    // A statement of its own, so that it sees what committed while the lock was waited for.
    const caller = await scope.recheckCaller?.(db);
    const outcome = await work({
      ...scope,
      db,
      caller,
      isAlone,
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
