import { refusal } from '../../platform/http/errors.ts';
import type { Services } from '../../platform/services.ts';
import { domainOf, holdsAddress } from '../directory/addresses.ts';

interface EmailMatch {
  orgId: string;
  /** Missing for someone who will join by their domain. */
  userId?: string;
}

/** The organization in which an address has an account, or else the one that owns its domain. */
export async function findOrganizationByEmail(
  { database: { system } }: Services,
  email: string,
): Promise<EmailMatch | undefined> {
  return (
    (await system
      .selectFrom('users')
      .select(['orgId', 'id as userId'])
      .where('email', '=', email)
      .where(holdsAddress)
      .executeTakeFirst()) ??
    (await system
      .selectFrom('organization_domains')
      .select('orgId')
      .where('domain', '=', domainOf(email))
      .executeTakeFirst())
  );
}

/** Without an invitation, or one mailbox could be an idea's author and both of its verifiers. */
export function refuseTaggedAddress(email: string): void {
  if (email.includes('+')) throw refusal('invitation_needed');
}

/** Refuses an address that could not sign in even with the right code. */
export async function requireOrganizationByEmail(
  services: Services,
  email: string,
): Promise<EmailMatch> {
  const match = await findOrganizationByEmail(services, email);
  if (!match) throw refusal('no_organization');
  if (!match.userId) refuseTaggedAddress(email);
  return match;
}
