import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import * as z from 'zod';
import type { Config } from '../../../platform/config.ts';
import { refusal } from '../../../platform/http/errors.ts';
import type { Services } from '../../../platform/services.ts';

export const CEREMONY_MS = 5 * 60_000;

export function relyingPartyId({ publicUrl }: Config): string {
  return new URL(publicUrl).hostname;
}

/** iOS presents itself as the site, and Android as the key that signed the app. */
function allowedOrigins(config: Config): string[] {
  const apps = (config.androidApp?.sha256Fingerprints ?? []).map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [
    new URL(config.publicUrl).origin,
    `https://${relyingPartyId(config)}`,
    ...apps,
  ];
}

/** `userId` is whoever is adding a passkey, or null for a sign-in. */
export async function rememberChallenge(
  { database, clock }: Services,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = new Date(clock.now().getTime() + CEREMONY_MS).toISOString();
  await database.system
    .insertInto('passkey_challenges')
    .values({ challenge, userId, expiresAt })
    .execute();
}

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

/** The library throws for any credential that it cannot read or trust. */
async function orRefuse<Result>(
  { log }: Services,
  check: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await check();
  } catch (error) {
    log.debug({ err: error }, 'A passkey was refused');
    throw refusal('passkey_refused');
  }
}

/** Uses up the challenge that the device answered, then runs `verify`, which throws to refuse. */
export async function completeCeremony<Result>(
  services: Services,
  { clientDataJSON, userId }: { clientDataJSON: string; userId: string | null },
  verify: (expectations: Expectations) => Promise<Result>,
): Promise<Result> {
  const { database, clock, config } = services;
  const challenge = await orRefuse(services, () =>
    z.base64url().parse(decodeClientDataJSON(clientDataJSON).challenge),
  );
  await database.system
    .deleteFrom('passkey_challenges')
    .where('challenge', '=', challenge)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', clock.now().toISOString())
    .returning('challenge')
    .executeTakeFirstOrThrow(() => refusal('passkey_expired'));
  return orRefuse(services, () =>
    verify({
      expectedChallenge: challenge,
      expectedOrigin: allowedOrigins(config),
      expectedRPID: relyingPartyId(config),
    }),
  );
}
