import type { PasskeyAnswerBody, Session } from '@frontline/core';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import { refusal } from '../../../platform/http/errors.ts';
import { scopeOf, transact } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { startSession } from '../signIn.ts';
import {
  CEREMONY_MS,
  completeCeremony,
  relyingPartyId,
  rememberChallenge,
} from './ceremony.ts';

/** Names no credentials: the device offers its own, so the reply says nothing about any account. */
export async function beginPasskeySignIn(
  services: Services,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(services.config),
    timeout: CEREMONY_MS,
    userVerification: 'required',
  });
  await rememberChallenge(services, options.challenge, null);
  return options;
}

export async function signInByPasskey(
  services: Services,
  answer: PasskeyAnswerBody,
): Promise<Session> {
  const { orgId, userId, publicKey, counter } = await services.database.system
    .selectFrom('passkeys')
    .select(['orgId', 'userId', 'publicKey', 'counter'])
    .where('credentialId', '=', answer.id)
    .executeTakeFirstOrThrow(() => refusal('passkey_unknown'));

  const newCounter = await completeCeremony(
    services,
    { clientDataJSON: answer.response.clientDataJSON, userId: null },
    async (expectations) => {
      const { verified, authenticationInfo } =
        await verifyAuthenticationResponse({
          ...expectations,
          response: { ...answer, clientExtensionResults: {} },
          credential: {
            id: answer.id,
            publicKey: isoBase64URL.toBuffer(publicKey),
            counter,
          },
        });
      if (!verified) throw new Error('The signature is wrong');
      return authenticationInfo.newCounter;
    },
  );

  return transact(scopeOf(services, orgId), async (tx) => {
    // It may have been removed while its answer was checked.
    const { maxRole } = await tx.db
      .updateTable('passkeys')
      .set({ counter: newCounter, lastUsedAt: tx.now.toISOString() })
      .where('orgId', '=', orgId)
      .where('credentialId', '=', answer.id)
      .returning('maxRole')
      .executeTakeFirstOrThrow(() => refusal('passkey_unknown'));
    tx.publish({ type: 'sessionsChanged' }, [userId]);
    return startSession(tx, userId, { maxRole, sharedDeviceId: null });
  });
}
