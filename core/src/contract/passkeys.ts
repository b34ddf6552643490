import * as z from 'zod';
import { idSchema, timeSchema } from './common.ts';

/** GET /me/passkeys lists all of the caller's on one page. */
export const passkeySchema = z.object({
  id: idSchema,
  createdAt: timeSchema,
  lastUsedAt: timeSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

/** POST /me/passkeys/options and POST /auth/passkey/options reply with WebAuthn's JSON options. */
export const passkeyOptionsSchema = z.looseObject({ challenge: z.string() });

const base64url = (max: number) =>
  z.string().max(max, { abort: true }).check(z.base64url());
const bytesSchema = base64url(20_000);
const credentialSchema = z.object({
  id: base64url(1400),
  rawId: bytesSchema,
  type: z.literal('public-key'),
});

/** POST /me/passkeys takes the credential that the device made. */
export const newPasskeyBodySchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: bytesSchema,
    attestationObject: bytesSchema,
  }),
});
export type NewPasskeyBody = z.infer<typeof newPasskeyBodySchema>;

/** POST /auth/passkey/verify takes the device's answer, and replies with a Session. */
export const passkeyAnswerBodySchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: bytesSchema,
    authenticatorData: bytesSchema,
    signature: bytesSchema,
  }),
});
export type PasskeyAnswerBody = z.infer<typeof passkeyAnswerBodySchema>;
