import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import { says } from '../words/issues.ts';
import { LANGUAGES } from '../words/languages.ts';
import { boundedList } from './boundedList.ts';
import {
  emailSchema,
  expectedShape,
  idSchema,
  pageQuerySchema,
  textSchema,
} from './common.ts';
import { notificationSettingsSchema } from './inbox.ts';
import { organizationSchema } from './organizations.ts';
import { personSchema } from './person.ts';

export const roleSchema = z.enum(['member', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const localeSchema = z.enum(LANGUAGES);

/** Text, so that 0042 is not 42. Its case does not matter. */
export const employeeNumberSchema = textSchema('employeeNumber', 1, 40)
  .normalize('NFKC')
  .regex(/^[\p{L}\p{N} ._/#-]*$/u, says('input.employeeNumberMalformed'));

export const personNameSchema = textSchema('name', 1, TEXT_LIMITS.name);

export const userSchema = personSchema.extend({
  orgId: idSchema,
  /** Everyone has an address, an employee number, or both. */
  email: z.string().nullable(),
  employeeNumber: z.string().nullable(),
  /** Null follows the device. */
  locale: localeSchema.nullable(),
  role: roleSchema,
  teamIds: z.array(idSchema),
  active: z.boolean(),
  pointBalance: z.int(),
});
export type User = z.infer<typeof userSchema>;

/** GET /me */
export const meSchema = userSchema.extend({
  organization: organizationSchema,
  teams: z.array(z.object({ id: idSchema, name: z.string() })),
  notificationSettings: notificationSettingsSchema,
});
export type Me = z.infer<typeof meSchema>;

/** PATCH /me. Notification settings that are left out stay as they are. */
export const profileChangeBodySchema = z
  .object({
    displayName: textSchema('ownName', 1, TEXT_LIMITS.name),
    locale: localeSchema.nullable(),
    notificationSettings: notificationSettingsSchema,
  })
  .partial()
  .extend(expectedShape);
export type ProfileChangeBody = z.infer<typeof profileChangeBodySchema>;

export const peopleQuerySchema = pageQuerySchema.extend({
  q: textSchema('search', 0, 254).optional(),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

/** GET /people?q= pages through everyone active, teammates first, and last those who have never signed in. */
export const colleagueSchema = personSchema.extend({
  teamNames: z.array(z.string()),
  isTeammate: z.boolean(),
  hasSignedIn: z.boolean(),
  /** Given only where another active colleague has the same name. */
  email: z.string().nullable(),
  /** Given only for such a namesake who has no address. */
  employeeNumber: z.string().nullable(),
});
export type Colleague = z.infer<typeof colleagueSchema>;

/** GET /admin/people pages through everyone, by name. */
export const accountsQuerySchema = peopleQuerySchema.extend({
  teamId: idSchema.optional(),
});
export type AccountsQuery = z.infer<typeof accountsQuerySchema>;
export const accountSchema = userSchema.extend({
  hasSignedIn: z.boolean(),
  /** The mail server said that the invited address has no mailbox. */
  invitationRefused: z.boolean(),
  /** A roster gave them their address, and nothing has been mailed to it yet. */
  invitationUnsent: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

/** With none, the person is in General. */
const teamIdsSchema = boundedList(z.array(idSchema), 200);

/** POST /admin/accounts adds someone who has no mailbox. */
export const newAccountBodySchema = z.object({
  id: idSchema.optional(),
  displayName: personNameSchema,
  employeeNumber: employeeNumberSchema,
  role: roleSchema.optional(),
  teamIds: teamIdsSchema.optional(),
});
export type NewAccountBody = z.infer<typeof newAccountBodySchema>;

/** PATCH /admin/people/{id}. A new `email` of someone who has not signed in gets their invitation. */
export const accountChangeBodySchema = z
  .object({
    role: roleSchema,
    active: z.boolean(),
    teamIds: teamIdsSchema,
    displayName: personNameSchema,
    employeeNumber: employeeNumberSchema.nullable(),
    email: emailSchema.nullable(),
    /** Needed to replace the address of someone who has signed in, which signs them out. */
    movesSignIn: z.boolean(),
  })
  .partial()
  .extend(expectedShape);
export type AccountChangeBody = z.infer<typeof accountChangeBodySchema>;

/** POST /admin/people. `emails` is pasted text, or its lines. */
export const inviteBodySchema = z.object({
  /** The same `id` again replaces that request's list, role and teams, for whoever has not signed in. */
  id: idSchema.optional(),
  emails: z
    .union(
      [z.string(), boundedList(z.array(z.string()), 10_000)],
      says('input.noEmails'),
    )
    .nonoptional(says('input.noEmails')),
  role: roleSchema.optional(),
  teamIds: teamIdsSchema.optional(),
});
export type InviteBody = z.infer<typeof inviteBodySchema>;

/** What became of one address, or of a line that had none. */
export const inviteResultSchema = z.object({
  /** 0 for a withdrawn address, which is no longer in the list. */
  line: z.int(),
  /** The address, or the text that could not be read as one. */
  text: z.string(),
  outcome: z.enum([
    'invited',
    'has_account',
    'deactivated',
    'duplicate',
    'other_organization',
    'invalid',
    'no_address',
    'withdrawn',
  ]),
  /** The line had other words, which nothing marked as the person's name. */
  nameLeftOut: z.boolean().optional(),
  /** Set when the address has an account here. */
  person: z.object({ id: idSchema, displayName: z.string() }).nullable(),
});
export type InviteResult = z.infer<typeof inviteResultSchema>;
