import { canAdminister, canSeeImpact } from '@frontline/core';
import type { Access } from '../../platform/http/api.ts';
import { refusal } from '../../platform/http/errors.ts';
import {
  scopeOf,
  type Caller,
  type CallerScope,
} from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import {
  deactivated,
  selectSession,
  signInRequired,
  type StoredSession,
} from './queries.ts';

function requireAccess(
  session: StoredSession | undefined,
  access: Access,
  now: Date,
): Caller {
  if (!session || Date.parse(session.expiresAt) <= now.getTime())
    throw signInRequired();
  if (!session.active) throw deactivated();
  if (access === 'admin' && !canAdminister(session.role))
    throw refusal('forbidden.adminsOnly');
  if (access === 'manager' && !canSeeImpact(session.role))
    throw refusal('forbidden.managersOnly');
  return session;
}

async function findSession(
  { accountCache, database }: Services,
  tokenHash: string,
): Promise<StoredSession | undefined> {
  const known = accountCache.get<StoredSession>(tokenHash);
  if (known) return known;
  const remember = accountCache.beginLoad();
  const [session] = await selectSession(database.system, { tokenHash });
  if (session) remember(tokenHash, session, [session.id, session.orgId]);
  return session;
}

/** The scope of a session's holder. Throws 401 for no session, and 403 for someone without that access. */
export async function scopeOfSession(
  services: Services,
  tokenHash: string,
  access: Access = 'member',
): Promise<CallerScope> {
  const check = (session: StoredSession | undefined): Caller =>
    requireAccess(session, access, services.clock.now());
  const caller = check(await findSession(services, tokenHash));
  return {
    ...scopeOf(services, caller.orgId),
    caller,
    recheckCaller: async (transaction) =>
      check((await selectSession(transaction, { tokenHash }))[0]),
  };
}
