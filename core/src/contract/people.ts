import * as z from 'zod';
import { idSchema } from './common.ts';
import { notificationSettingsSchema } from './inbox.ts';
import { organizationSchema } from './organizations.ts';
import { personSchema } from './person.ts';

export const roleSchema = z.enum(['member', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = personSchema.extend({
  orgId: idSchema,
  email: z.string(),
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

/** GET /people?q= pages through active colleagues, teammates first. */
export const colleagueSchema = personSchema.extend({
  teamNames: z.array(z.string()),
  isTeammate: z.boolean(),
});
export type Colleague = z.infer<typeof colleagueSchema>;
