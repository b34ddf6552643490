import * as z from 'zod';
import { TEXT_LIMITS } from '../rules/text.ts';
import { expectedShape, idSchema, textSchema } from './common.ts';

/** GET /teams lists all of the organization's teams on one page. */
export const teamSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  /** Its active members who have the manager's role. */
  managerIds: z.array(idSchema),
});
export type Team = z.infer<typeof teamSchema>;

/** GET /admin/teams */
export const teamSummarySchema = teamSchema.extend({
  /** The team that holds whoever has no other. */
  isGeneral: z.boolean(),
  activeMemberCount: z.int(),
});
export type TeamSummary = z.infer<typeof teamSummarySchema>;

export const teamNameBodySchema = z.object({
  name: textSchema('name', 1, TEXT_LIMITS.name),
});
export type TeamNameBody = z.infer<typeof teamNameBodySchema>;

/** PATCH /admin/teams/{id} */
export const teamChangeBodySchema = teamNameBodySchema.extend(expectedShape);
export type TeamChangeBody = z.infer<typeof teamChangeBodySchema>;

/** POST /admin/teams */
export const newTeamBodySchema = teamNameBodySchema.extend({
  id: idSchema.optional(),
});
export type NewTeamBody = z.infer<typeof newTeamBodySchema>;
