import { phrase } from '@frontline/core';
import publicMailDomains from 'email-providers/all.json' with { type: 'json' };
import { refusal, refuseUnmet } from '../../../platform/http/errors.ts';
import type { Write } from '../../../platform/scope.ts';
import { releaseAddresses } from '../people/releaseAddresses.ts';

/** Makes these the organization's domains. Accounts on a dropped one stay. Needs the owner's rights. */
export async function setDomains(tx: Write, domains: string[]): Promise<void> {
  const { db, orgId } = tx;
  refuseUnmet(
    domains
      .filter((domain) => publicMailDomains.includes(domain))
      .map((domain) => phrase('public_domain', { domain })),
  );
  const earlier = await db
    .deleteFrom('organization_domains')
    .where('orgId', '=', orgId)
    .returning('domain')
    .execute();
  const claimed = await db
    .insertInto('organization_domains')
    .values(domains.toSorted().map((domain) => ({ domain, orgId })))
    .onConflict((taken) => taken.doNothing())
    .returning('domain')
    .execute();
  const taken = domains.find(
    (domain) => !claimed.some((row) => row.domain === domain),
  );
  if (taken) throw refusal('domain_taken', { domain: taken });
  // Freeing an address ends another organization's account, so only a new claim does it.
  await releaseAddresses(
    tx,
    domains.filter((domain) => !earlier.some((row) => row.domain === domain)),
  );
}
