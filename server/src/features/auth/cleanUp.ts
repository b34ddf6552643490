import { DAY_MS } from '@frontline/core';
import type { Services } from '../../platform/services.ts';
import { removeExpiredSessions } from '../sessions/sessions.ts';

/** Only frees space: whatever has expired is refused whether or not it is still stored. */
export async function removeExpiredCredentials({
  database: { system },
  clock,
}: Services): Promise<void> {
  const now = clock.now();
  await removeExpiredSessions(system, now);
  await system
    .deleteFrom('passkey_challenges')
    .where('expiresAt', '<', now.toISOString())
    .execute();
  await system
    .deleteFrom('sign_in_cards')
    .where('expiresAt', '<', now.toISOString())
    .execute();
  // The limits on tries look back one day.
  const dayAgo = new Date(now.getTime() - DAY_MS).toISOString();
  await system
    .deleteFrom('pin_tries')
    .where('updatedAt', '<', dayAgo)
    .execute();
  await system
    .deleteFrom('sign_in_codes')
    .where('updatedAt', '<', dayAgo)
    .execute();
}
