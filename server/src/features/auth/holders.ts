import type { Language, Role } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import type { Scope } from '../../platform/scope.ts';

/** Someone who holds, or is to get, a way to sign in. */
export interface Holder {
  id: string;
  displayName: string;
  email: string | null;
  provedEmail: string | null;
  employeeNumber: string | null;
  locale: Language | null;
  role: Role;
  active: boolean;
  pointBalance: number;
  firstSignedInAt: string | null;
}

/** Throws 404 if one is missing. */
export async function getHolders(
  { db, orgId }: Scope,
  userIds: string[],
): Promise<Holder[]> {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'employeeNumber', 'locale', 'role'])
    .select(['active', 'pointBalance', 'firstSignedInAt', 'provedEmail'])
    .where('orgId', '=', orgId)
    .where('id', '=', sql<string>`any(${userIds})`)
    .where('withdrawn', '=', false)
    .execute();
  if (rows.length < new Set(userIds).size) throw refusal('not_found.person');
  return rows;
}

export async function getHolder(scope: Scope, userId: string): Promise<Holder> {
  return (await getHolders(scope, [userId]))[0] as Holder;
}

/** For the admin log. */
export function nameOf({ displayName, employeeNumber, email }: Holder): {
  name: string;
  knownAs: string | null;
} {
  return { name: displayName, knownAs: employeeNumber ?? email };
}
