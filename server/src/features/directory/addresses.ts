import { TEXT_LIMITS } from '@frontline/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import type { Scope } from '../../platform/scope.ts';

export function domainOf(email: string): string {
  return email.slice(email.indexOf('@') + 1);
}

/** A name to start with: `ana.lima+l2@acme.test` is Ana Lima. */
export function nameFromAddress(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[^._]+/g) ?? [email];
  return words
    .join(' ')
    .replace(/(?<![\p{L}\p{M}\d])\p{Ll}/gu, (initial) => initial.toUpperCase())
    .slice(0, TEXT_LIMITS.name);
}

/** Belongs in every look-up by address. A literal, so that the partial index applies. */
export const holdsAddress = sql<boolean>`not "addressReleased"`;

/**
 * Whoever has an address there joins that organization, and no other may take them first.
 * Reads across organizations, so it needs the owner's rights.
 */
export async function findForeignDomains(
  system: Db,
  orgId: string,
  emails: string[],
): Promise<Set<string>> {
  const rows = await system
    .selectFrom('organization_domains')
    .select('domain')
    .where('domain', '=', sql<string>`any(${emails.map(domainOf)})`)
    .where('orgId', '<>', orgId)
    .execute();
  return new Set(rows.map(({ domain }) => domain));
}

/** The organization's account with this address. */
export function findByAddress(
  { db, orgId }: Scope,
  email: string,
): Promise<
  | { id: string; firstSignedInAt: string | null; provedEmail: string | null }
  | undefined
> {
  return db
    .selectFrom('users')
    .select(['id', 'firstSignedInAt', 'provedEmail'])
    .where('orgId', '=', orgId)
    .where('email', '=', email)
    .where(holdsAddress)
    .executeTakeFirst();
}
