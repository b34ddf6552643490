import { setTimeout as sleep } from 'node:timers/promises';
import type { Lock, Locker } from '@tus/server';
import { sql } from 'kysely';
import type { CallerScope } from '../../../platform/scope.ts';
import { findUpload } from './uploads.ts';

/** How long the lock of a killed server stands. */
const LEASE = sql<string>`now() + interval '5 seconds'`;
const RENEW_MS = 1000;
const RETRY_MS = 50;

/**
 * A lease on the upload's row. A request that finds it held asks for it, which ends a holder whose
 * connection has died unnoticed, and is then told of every byte that the holder got. A lease that runs
 * out early does no harm, since a part is recorded only at the offset that the row expects.
 */
function newLock(scope: CallerScope, id: string): Lock {
  const token = crypto.randomUUID();
  const update = scope.db
    .updateTable('uploads')
    .where('orgId', '=', scope.orgId)
    .where('id', '=', id)
    .where('userId', '=', scope.caller.id);
  let renewing: NodeJS.Timeout | undefined;

  const take = () =>
    update
      .set({ lockedBy: token, lockedUntil: LEASE, isLockWanted: false })
      .where(sql<boolean>`("lockedBy" is null or "lockedUntil" < now())`)
      .returning('id')
      .executeTakeFirst();
  const renew = () =>
    update
      .set({ lockedUntil: LEASE })
      .where('lockedBy', '=', token)
      .returning('isLockWanted')
      .executeTakeFirst();

  return {
    async lock(signal, requestRelease) {
      while (!(await take())) {
        const upload = await findUpload(scope, id);
        // The request goes on to its 404.
        if (upload?.userId !== scope.caller.id) return;
        if (!upload.isLockWanted)
          await update.set({ isLockWanted: true }).execute();
        await sleep(RETRY_MS, undefined, { signal });
      }
      renewing = setInterval(async () => {
        const lease = await renew().catch(() => undefined);
        if (!lease || lease.isLockWanted) await requestRelease();
      }, RENEW_MS);
    },

    async unlock() {
      clearInterval(renewing);
      await update
        .set({ lockedBy: null, lockedUntil: null })
        .where('lockedBy', '=', token)
        .execute();
    },
  };
}

export function uploadLocker(scope: CallerScope): Locker {
  return { newLock: (id) => newLock(scope, id) };
}
