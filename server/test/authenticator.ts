import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

type Cbor = Parameters<typeof isoCBOR.encode>[0];
const sha256 = (data: string | Buffer) =>
  createHash('sha256').update(data).digest();
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

/** A device that holds one ES256 passkey, as the WebAuthn specification lays it out. */
export function createAuthenticator(
  origin: string,
  { verifiesUser = true } = {},
) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const credentialId = randomBytes(32);
  const identity = {
    id: text(credentialId),
    rawId: text(credentialId),
    type: 'public-key' as const,
    clientExtensionResults: {},
  };
  const clientData = (type: string, challenge: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (rpId: string, flags = 0) =>
    Buffer.concat([
      sha256(rpId),
      Buffer.of(PRESENT | (verifiesUser ? VERIFIED : 0) | flags, 0, 0, 0, 0),
    ]);

  return {
    create({ challenge, rp }: { challenge: string; rp: { id?: string } }) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const key = new Map<number, Cbor>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x!, 'base64url')],
        [-3, Buffer.from(y!, 'base64url')],
      ]);
      const authData = Buffer.concat([
        header(rp.id!, HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.of(0, credentialId.length),
        credentialId,
        isoCBOR.encode(key),
      ]);
      const attestation = new Map<string, Cbor>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authData],
      ]);
      return {
        ...identity,
        response: {
          clientDataJSON: text(clientData('webauthn.create', challenge)),
          attestationObject: text(isoCBOR.encode(attestation)),
        },
      };
    },

    get({ challenge, rpId }: { challenge: string; rpId?: string }) {
      const data = clientData('webauthn.get', challenge);
      const authData = header(rpId!);
      const signature = sign(
        'sha256',
        Buffer.concat([authData, sha256(data)]),
        privateKey,
      );
      return {
        ...identity,
        response: {
          clientDataJSON: text(data),
          authenticatorData: text(authData),
          signature: text(signature),
        },
      };
    },
  };
}
