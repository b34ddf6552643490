import * as z from 'zod';
import { idSchema } from './common.ts';

/** GET /teams lists all of the organization's teams on one page. */
export const teamSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  managerIds: z.array(idSchema),
});
export type Team = z.infer<typeof teamSchema>;
