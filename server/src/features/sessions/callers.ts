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
import { cappedRole } from './reach.ts';

function hasExpired({ expiresAt }: StoredSession, now: Date): boolean {
  return Date.parse(expiresAt) <= now.getTime();
}

function requireAccess(
  session: StoredSession | undefined,
  access: Access,
  now: Date,
): Caller {
  if (!session || hasExpired(session, now)) throw signInRequired();
  if (!session.active) throw deactivated();
  const role = cappedRole(session.role, session.maxRole);
  if (access === 'admin' && !canAdminister(role))
    throw refusal('forbidden.adminsOnly');
  if (access === 'manager' && !canSeeImpact(role))
    throw refusal('forbidden.managersOnly');
  return role === session.role ? session : { ...session, role };
}

async function findSession(
  { accountCache, database, clock }: Services,
  tokenHash: string,
): Promise<StoredSession | undefined> {
  const known = accountCache.get<StoredSession>(tokenHash);
  // A shared session may have been kept alive since it was read.
  if (known && !hasExpired(known, clock.now())) return known;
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
