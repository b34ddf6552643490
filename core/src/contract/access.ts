import * as z from 'zod';
import { westernDigits } from '../rules/amount.ts';
import { TEXT_LIMITS } from '../rules/text.ts';
import { says } from '../words/issues.ts';
import { LANGUAGES } from '../words/languages.ts';
import { boundedList } from './boundedList.ts';
import { idSchema, textSchema, timeSchema } from './common.ts';
import { personSchema } from './person.ts';

export const PIN_LENGTH = 6;
/** A shared device locks after this long without use. */
export const IDLE_LOCK_MS = 120_000;
export const PHONE_LINK_MS = 120_000;
export const MAX_CARDS_AT_ONCE = 1000;

const pinSchema = z
  .string()
  .max(64, { ...says('input.codeMalformed'), abort: true })
  .overwrite((pin) => westernDigits(pin).replace(/\s/g, ''))
  .regex(/^\d{6}$/, says('input.codeMalformed'));

const deviceTokenSchema = z.string().max(200);

/** Read as Crockford's base 32, in which O is 0, and I and L are 1. */
const cardCodeSchema = z
  .string()
  .max(64, { abort: true })
  .overwrite((code) =>
    westernDigits(code)
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replaceAll('O', '0')
      .replace(/[IL]/g, '1'),
  );

/** POST /admin/sign-in-cards */
export const newCardsBodySchema = z.object({
  userIds: boundedList(z.array(idSchema).min(1), MAX_CARDS_AT_ONCE),
});
export type NewCardsBody = z.infer<typeof newCardsBodySchema>;

/** A code that signs in once. It is given only here, and `url` is what its QR code holds. */
export const signInCodeSchema = z.object({
  code: z.string(),
  url: z.string(),
  expiresAt: timeSchema,
});
export type SignInCode = z.infer<typeof signInCodeSchema>;

const holderShape = {
  userId: idSchema,
  displayName: z.string(),
  employeeNumber: z.string().nullable(),
};

export const signInCardSchema = signInCodeSchema.extend({
  ...holderShape,
  email: z.string().nullable(),
  locale: z.enum(LANGUAGES).nullable(),
});
export type SignInCard = z.infer<typeof signInCardSchema>;
export const newCardsSchema = z.object({ items: z.array(signInCardSchema) });

/** GET /admin/sign-in-cards gives active people, first those who have neither signed in nor got a card. */
export const cardHoldersQuerySchema = z.object({
  teamId: idSchema.optional(),
  userId: idSchema.optional(),
});
export type CardHoldersQuery = z.infer<typeof cardHoldersQuerySchema>;

export const cardHolderSchema = z.object({
  ...holderShape,
  hasSignedIn: z.boolean(),
  /** Of a card that still works. */
  cardExpiresAt: timeSchema.nullable(),
});
export type CardHolder = z.infer<typeof cardHolderSchema>;
export const cardHoldersSchema = z.object({
  items: z.array(cardHolderSchema),
  /** How many did not fit. */
  others: z.int(),
});
export type CardHolders = z.infer<typeof cardHoldersSchema>;

/** POST /auth/card/check says whose a code is, and does not use it up. */
export const cardCheckBodySchema = z.object({
  code: cardCodeSchema,
  /** The same `id` may use the code again for a few minutes, in case the reply was lost. */
  id: idSchema.optional(),
});
export type CardCheckBody = z.infer<typeof cardCheckBodySchema>;

export const cardCheckSchema = z.object({
  displayName: z.string(),
  locale: z.enum(LANGUAGES).nullable(),
  /** True for a printed card, and false for a code from Profile. */
  needsPin: z.boolean(),
});
export type CardCheck = z.infer<typeof cardCheckSchema>;

/** POST /auth/card replies with a Session, which is a shared one if there is a `deviceToken`. */
export const cardSignInBodySchema = cardCheckBodySchema.extend({
  pin: pinSchema.optional(),
  deviceToken: deviceTokenSchema.optional(),
});
export type CardSignInBody = z.infer<typeof cardSignInBodySchema>;

/** POST /auth/device says whether a device is still enrolled. */
export const deviceCheckBodySchema = z.object({
  deviceToken: deviceTokenSchema,
});
export const deviceCheckSchema = z.object({
  name: z.string(),
  organizationName: z.string(),
});
export type DeviceCheck = z.infer<typeof deviceCheckSchema>;

/** POST /auth/pin replies with a Session, which POST /auth/keep-alive must keep from ending. */
export const pinSignInBodySchema = deviceCheckBodySchema.extend({
  /** Or the person's address. */
  employeeNumber: textSchema('search', 1, 254),
  pin: pinSchema,
});
export type PinSignInBody = z.infer<typeof pinSignInBodySchema>;

/** POST /me/phone-link replies with a SignInCode. A shared device must give the `currentPin`. */
export const currentPinBodySchema = z.object({
  currentPin: pinSchema.optional(),
});
export type CurrentPinBody = z.infer<typeof currentPinBodySchema>;

/** PUT /me/pin */
export const pinChangeBodySchema = currentPinBodySchema.extend({
  pin: pinSchema,
});
export type PinChangeBody = z.infer<typeof pinChangeBodySchema>;

/** GET /me/access */
export const ownAccessSchema = z.object({
  hasPin: z.boolean(),
  /** This sign-in acts with a lower role than the person has. */
  isLimited: z.boolean(),
  /** Notices are mailed only to an address that a mailed code has reached. */
  getsMail: z.boolean(),
});
export type OwnAccess = z.infer<typeof ownAccessSchema>;

/** GET /admin/shared-devices lists all on one page. */
export const sharedDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  enrolledBy: personSchema,
  createdAt: timeSchema,
  lastUsedAt: timeSchema.nullable(),
});
export type SharedDevice = z.infer<typeof sharedDeviceSchema>;

/** POST /admin/shared-devices. The same `id` again gives that device a new token. */
export const newSharedDeviceBodySchema = z.object({
  id: idSchema.optional(),
  name: textSchema('name', 1, TEXT_LIMITS.name),
});
export type NewSharedDeviceBody = z.infer<typeof newSharedDeviceBodySchema>;

export const newSharedDeviceSchema = z.object({
  id: idSchema,
  token: z.string(),
});
export type NewSharedDevice = z.infer<typeof newSharedDeviceSchema>;
