import * as z from 'zod';
import {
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

const nameSchema = textSchema('The name', 1, 120);
const hourlyCostSchema = amountSchema('The hourly cost', 100_000);
const currencySchema = z
  .string({ error: 'The currency is required' })
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Give the currency as three letters, like EUR or USD');

const domainSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((domain) => domain.replace(/^@/, ''))
  .regex(z.regexes.domain, {
    error: ({ input }) => `"${String(input)}" is not a domain like company.com`,
  });

/** POST /operator/organizations */
export const newOrganizationBodySchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  emailDomains: z
    .array(domainSchema)
    .min(1, 'Give at least one e-mail domain')
    .max(100),
  currency: currencySchema,
  hourlyCost: hourlyCostSchema,
  adminEmail: emailSchema,
});
export type NewOrganizationBody = z.infer<typeof newOrganizationBodySchema>;

export const organizationSettingsSchema = z.object({
  currency: currencySchema,
  hourlyCost: hourlyCostSchema,
  stallDays: z
    .int('Days are a whole number')
    .min(1, 'Give at least 1 day')
    .max(365, 'Give at most 365 days'),
});

/** PATCH /admin/organization */
export const organizationChangeBodySchema =
  organizationSettingsSchema.partial();
export type OrganizationChangeBody = z.infer<
  typeof organizationChangeBodySchema
>;

/** POST /access-requests */
export const accessRequestBodySchema = z.object({
  id: idSchema.optional(),
  email: emailSchema,
  orgName: textSchema('The organization', 1, 120),
  contact: textSchema('The contact', 1, 200),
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
