import * as z from 'zod';
import { parseJson } from '../parseJson';
import { deleteSecret, readSecret, SECRET_KEY, writeSecret } from './secret';

export const ENDED_TOKENS_KEY = 'frontline.endedSessions';

/** The token names its server and person, so it can never be paired with someone else's work. */
const storedToken = z.object({
  server: z.string(),
  userId: z.string(),
  token: z.string(),
});
type StoredToken = z.infer<typeof storedToken>;

const endedToken = z.object({
  server: z.string(),
  token: z.string(),
  endedAt: z.number(),
});
export type EndedToken = z.infer<typeof endedToken>;

/** The tokens of people who have signed out, until their server has been told. */
export async function readEndedTokens(): Promise<EndedToken[]> {
  return (
    parseJson(z.array(endedToken), await readSecret(ENDED_TOKENS_KEY)) ?? []
  );
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, because each rewrites the whole list. */
export function changeEndedTokens(
  change: (ended: EndedToken[]) => EndedToken[],
): Promise<void> {
  const changed = lastChange.then(async () => {
    const ended = change(await readEndedTokens());
    if (ended.length === 0) await deleteSecret(ENDED_TOKENS_KEY);
    else await writeSecret(ENDED_TOKENS_KEY, JSON.stringify(ended));
  });
  lastChange = changed.catch(() => undefined);
  return changed;
}

export async function readToken(): Promise<StoredToken | undefined> {
  const stored = parseJson(storedToken, await readSecret(SECRET_KEY));
  // The app may have been closed halfway through signing out.
  const hasEnded = (await readEndedTokens()).some(
    ({ token }) => token === stored?.token,
  );
  return hasEnded ? undefined : stored;
}

export function saveToken(stored: StoredToken): Promise<void> {
  return writeSecret(SECRET_KEY, JSON.stringify(stored));
}

/** Leaves a newer token alone: another browser tab may have signed in meanwhile. */
export async function clearToken(token: string): Promise<void> {
  // A token that is being signed out must reach the list of ended ones first.
  await lastChange;
  const stored = parseJson(storedToken, await readSecret(SECRET_KEY));
  if (stored?.token === token) await deleteSecret(SECRET_KEY);
}
