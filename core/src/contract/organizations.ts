import * as z from 'zod';
import { emailSchema, idSchema, textSchema, timeSchema } from './common.ts';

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

/** POST /access-requests */
export const accessRequestBodySchema = z.object({
  id: idSchema.optional(),
  email: emailSchema,
  orgName: textSchema('The organization', 1, 120),
  contact: textSchema('The contact', 1, 200),
});
export type AccessRequestBody = z.infer<typeof accessRequestBodySchema>;
