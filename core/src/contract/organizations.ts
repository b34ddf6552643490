import * as z from 'zod';
import { isCurrency } from '../rules/currency.ts';
import { says } from '../words/issues.ts';
import { boundedList } from './boundedList.ts';
import {
  expectedShape,
  amountSchema,
  asciiDomain,
  emailSchema,
  idSchema,
  textSchema,
  timeSchema,
} from './common.ts';

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  emailDomains: z.array(z.string()),
  currency: z.string(),
  hourlyCost: z.number(),
  /** Days without a change after which an idea is marked as standing still. */
  stallDays: z.int(),
  /** In 24 hours a person is paid for steps on this many ideas, and for this many votes. */
  paidIdeasPerDay: z.int(),
  paidVotesPerDay: z.int(),
  createdAt: timeSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

const nameSchema = textSchema('name', 1, 120);
// An hour costs hundreds of thousands in rupiah or dong, and millions in rials.
const hourlyCostSchema = amountSchema('hourlyCost', 1_000_000_000);
const currencySchema = z
  .string(says('input.currencyMissing'))
  .trim()
  .length(3, { ...says('input.currencyMalformed'), abort: true })
  .toUpperCase()
  .refine(isCurrency, says('input.currencyUnknown'));

const domainSchema = z
  .string()
  .trim()
  .max(254, { ...says('input.domainTooLong'), abort: true })
  .toLowerCase()
  .overwrite((domain) => asciiDomain(domain.replace(/^@/, '')))
  .regex(z.regexes.domain, {
    error: (issue) =>
      says('input.domainMalformed', { typed: String(issue.input) }).error(
        issue,
      ),
  });

/** POST /operator/organizations */
export const newOrganizationBodySchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  emailDomains: boundedList(
    z.array(domainSchema).min(1, says('input.noDomains')),
    100,
  ),
  currency: currencySchema,
  hourlyCost: hourlyCostSchema,
  adminEmail: emailSchema,
});
export type NewOrganizationBody = z.infer<typeof newOrganizationBodySchema>;

/** PATCH /operator/organizations/{id}. `adminEmail` makes that address an admin. */
export const organizationCorrectionSchema = newOrganizationBodySchema
  .omit({ id: true })
  .partial()
  .extend(expectedShape);
export type OrganizationCorrection = z.infer<
  typeof organizationCorrectionSchema
>;

/** GET /operator/organizations pages through these, newest first. */
export const hostedOrganizationSchema = organizationSchema.extend({
  /** The active ones. */
  admins: z.array(
    z.object({
      email: z.string(),
      hasSignedIn: z.boolean(),
      invitationRefused: z.boolean(),
    }),
  ),
});
export type HostedOrganization = z.infer<typeof hostedOrganizationSchema>;

const dailyLimitSchema = z
  .int(says('input.limitOutOfRange'))
  .min(1, says('input.limitOutOfRange'))
  .max(1000, says('input.limitOutOfRange'));

export const organizationSettingsSchema = z.object({
  currency: currencySchema,
  hourlyCost: hourlyCostSchema,
  stallDays: z
    .int(says('input.daysNotWhole'))
    .min(1, says('input.tooFewDays'))
    .max(365, says('input.tooManyDays')),
  paidIdeasPerDay: dailyLimitSchema,
  paidVotesPerDay: dailyLimitSchema,
});

/** PATCH /admin/organization */
export const organizationChangeBodySchema = organizationSettingsSchema
  .partial()
  .extend(expectedShape);
export type OrganizationChangeBody = z.infer<
  typeof organizationChangeBodySchema
>;

/** POST /access-requests. The same `id` again corrects the request. */
export const accessRequestBodySchema = z.object({
  id: idSchema.optional(),
  email: emailSchema,
  orgName: textSchema('organization', 1, 120),
  contact: textSchema('contact', 1, 200),
});
export type AccessRequestBody = z.infer<typeof accessRequestBodySchema>;

/** GET /operator/access-requests pages through these, newest first. */
export const accessRequestSchema = z.object({
  id: idSchema,
  email: z.string(),
  orgName: z.string(),
  contact: z.string(),
  /** The address now belongs to an organization. */
  handled: z.boolean(),
  createdAt: timeSchema,
});
export type AccessRequest = z.infer<typeof accessRequestSchema>;

export const SETUP_STEPS = ['teams', 'people', 'rewards'] as const;

/** GET /admin/setup */
export const setupSchema = z.object({
  stepsLeft: z.array(z.enum(SETUP_STEPS)),
});
export type Setup = z.infer<typeof setupSchema>;
