import * as z from 'zod';
import { timeSchema } from './common.ts';

export const passkeySchema = z.object({
  id: z.string(),
  createdAt: timeSchema,
});
export type Passkey = z.infer<typeof passkeySchema>;
