import * as z from 'zod';
import { idSchema } from './common.ts';

/** A person as colleagues see them, wherever a name and face are shown. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;
