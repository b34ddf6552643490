import type { NewPasskeyBody, Passkey } from '@frontline/core';
import {
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import { refusal } from '../../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../../platform/scope.ts';
import { maxRoleOf } from '../../sessions/reach.ts';
import { getHolder } from '../holders.ts';
import {
  CEREMONY_MS,
  completeCeremony,
  relyingPartyId,
  rememberChallenge,
} from './ceremony.ts';

const PASSKEY_COLUMNS = ['id', 'createdAt', 'lastUsedAt'] as const;
// ES256, Ed25519 and RS256: between them, every phone and browser.
const supportedAlgorithmIDs = [-7, -8, -257];

function selectOwn({ db, orgId, caller }: CallerScope) {
  return db
    .selectFrom('passkeys')
    .where('orgId', '=', orgId)
    .where('userId', '=', caller.id);
}

export function listPasskeys(scope: CallerScope): Promise<Passkey[]> {
  return selectOwn(scope)
    .select(PASSKEY_COLUMNS)
    .orderBy('createdAt')
    .execute();
}

function refuseSharedDevice({ caller }: CallerScope): void {
  if (caller.sharedDeviceId) throw refusal('forbidden.sharedDevice');
}

export async function beginEnrolment(
  scope: CallerScope,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  refuseSharedDevice(scope);
  const { id, email, employeeNumber, displayName } = await getHolder(
    scope,
    scope.caller.id,
  );
  const options = await generateRegistrationOptions({
    rpName: 'Frontline Ideas',
    rpID: relyingPartyId(scope.services.config),
    userID: new TextEncoder().encode(id),
    userName: email ?? employeeNumber ?? displayName,
    userDisplayName: displayName,
    timeout: CEREMONY_MS,
    supportedAlgorithmIDs,
    excludeCredentials: await selectOwn(scope)
      .select('credentialId as id')
      .execute(),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await rememberChallenge(scope.services, options.challenge, id);
  return options;
}

/** We ask for none, and checking a certificate would fetch whatever addresses it names. */
function refuseCertificates(attestationObject: string): void {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(attestationObject),
  );
  if (
    !['none', 'packed'].includes(attestation.get('fmt')) ||
    attestation.get('attStmt').get('x5c')
  )
    throw new Error('The credential carries a certificate');
}

export async function addPasskey(
  scope: CallerScope,
  made: NewPasskeyBody,
): Promise<Passkey> {
  refuseSharedDevice(scope);
  const { services, orgId, caller, now } = scope;
  const { clientDataJSON, attestationObject } = made.response;
  const credential = await completeCeremony(
    services,
    { clientDataJSON, userId: caller.id },
    async (expectations) => {
      refuseCertificates(attestationObject);
      const { registrationInfo } = await verifyRegistrationResponse({
        ...expectations,
        supportedAlgorithmIDs,
        response: { ...made, clientExtensionResults: {} },
      });
      if (registrationInfo?.credential.id !== made.id)
        throw new Error('The credential is not the one that was signed');
      return registrationInfo.credential;
    },
  );
  return transact(scope, (tx) => {
    tx.publish({ type: 'sessionsChanged' }, [caller.id]);
    return tx.db
      .insertInto('passkeys')
      .values({
        orgId,
        userId: caller.id,
        id: crypto.randomUUID(),
        credentialId: credential.id,
        publicKey: isoBase64URL.fromBuffer(credential.publicKey),
        counter: credential.counter,
        maxRole: maxRoleOf(caller),
        createdAt: now.toISOString(),
      })
      .onConflict((known) => known.doNothing())
      .returning(PASSKEY_COLUMNS)
      .executeTakeFirstOrThrow(() => refusal('passkey_exists'));
  });
}

export async function removePasskey(
  scope: CallerScope,
  id: string,
): Promise<void> {
  await transact(scope, async (tx) => {
    const { db, orgId, caller } = tx;
    await db
      .deleteFrom('passkeys')
      .where('orgId', '=', orgId)
      .where('userId', '=', caller.id)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(() => refusal('not_found.passkey'));
    tx.publish({ type: 'sessionsChanged' }, [caller.id]);
  });
}
