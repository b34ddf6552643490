import * as z from 'zod';
import { parseJson } from '../parseJson';
import { deleteSecret, readSecret, writeSecret } from './secret';

/** The token names its server and person, so it can never be paired with someone else's work. */
const storedToken = z.object({
  server: z.string(),
  userId: z.string(),
  token: z.string(),
});
type StoredToken = z.infer<typeof storedToken>;

export async function readToken(): Promise<StoredToken | undefined> {
  return parseJson(storedToken, await readSecret());
}

export function saveToken(stored: StoredToken): Promise<void> {
  return writeSecret(JSON.stringify(stored));
}

/** Leaves a newer token alone: another browser tab may have signed in meanwhile. */
export async function clearToken(token: string): Promise<void> {
  if ((await readToken())?.token === token) await deleteSecret();
}
