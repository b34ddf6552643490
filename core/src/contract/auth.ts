import * as z from 'zod';
import { westernDigits } from '../rules/amount.ts';
import { says } from '../words/issues.ts';
import { emailSchema } from './common.ts';
import { meSchema, roleSchema } from './people.ts';

/** POST /auth/domain-check and POST /auth/code */
export const emailBodySchema = z.object({ email: emailSchema });
export const domainCheckSchema = z.object({ organizationFound: z.boolean() });
export type DomainCheck = z.infer<typeof domainCheckSchema>;

export const CODE_LENGTH = 6;

/** POST /auth/code/verify */
export const verifyCodeBodySchema = emailBodySchema.extend({
  code: z
    .string()
    .max(64, { ...says('input.codeMalformed'), abort: true })
    .overwrite((code) => westernDigits(code).replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, says('input.codeMalformed')),
});
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;

export const sessionSchema = z.object({ token: z.string(), user: meSchema });
export type Session = z.infer<typeof sessionSchema>;

/** GET /demo. Outside the demo it lists nobody. */
export const demoSchema = z.object({
  people: z.array(z.object({ role: roleSchema, displayName: z.string() })),
});
export type Demo = z.infer<typeof demoSchema>;

/** POST /demo/sign-in, which exists only in the demo, replies with a Session. */
export const demoSignInBodySchema = z.object({ role: roleSchema });
