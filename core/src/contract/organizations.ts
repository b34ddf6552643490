import * as z from 'zod';
import { says } from '../words/issues.ts';
import {
  expectedShape,
  amountSchema,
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
  createdAt: timeSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

const nameSchema = textSchema('name', 1, 120);
const hourlyCostSchema = amountSchema('hourlyCost', 100_000);
const currencySchema = z
  .string(says('input.currencyMissing'))
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, says('input.currencyMalformed'));

const domainSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((domain) => domain.replace(/^@/, ''))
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
  emailDomains: z.array(domainSchema).min(1, says('input.noDomains')).max(100),
  currency: currencySchema,
  hourlyCost: hourlyCostSchema,
  adminEmail: emailSchema,
});
export type NewOrganizationBody = z.infer<typeof newOrganizationBodySchema>;

export const organizationSettingsSchema = z.object({
  currency: currencySchema,
  hourlyCost: hourlyCostSchema,
  stallDays: z
    .int(says('input.daysNotWhole'))
    .min(1, says('input.tooFewDays'))
    .max(365, says('input.tooManyDays')),
});

/** PATCH /admin/organization */
export const organizationChangeBodySchema = organizationSettingsSchema
  .partial()
  .extend(expectedShape);
export type OrganizationChangeBody = z.infer<
  typeof organizationChangeBodySchema
>;

/** POST /access-requests */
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
  createdAt: timeSchema,
});
export type AccessRequest = z.infer<typeof accessRequestSchema>;
