import { unmetRule } from '../../platform/http/errors.ts';
import type { Services } from '../../platform/services.ts';
import { domainOf, holdsAddress } from '../directory/addresses.ts';

interface Home {
  orgId: string;
  /** Missing for someone who will join by their domain. */
  userId?: string;
}

/** The organization in which an address has an account, or else the one that owns its domain. */
export async function findHome(
  { database: { system } }: Services,
  email: string,
): Promise<Home | undefined> {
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

/** Refuses an address that could not sign in even with the right code. */
export async function requireHome(
  services: Services,
  email: string,
): Promise<Home> {
  const home = await findHome(services, email);
  if (!home)
    throw unmetRule('no_organization', 'Your organization is not set up yet');
  // Otherwise one mailbox could be an idea's author and both of its verifiers.
  if (!home.userId && email.includes('+'))
    throw unmetRule(
      'invitation_needed',
      'An address with a + needs an invitation. Use your plain address, or ask your admin.',
    );
  return home;
}
