import { randomBytes } from 'node:crypto';
import type { Db } from './database/index.ts';

/** The key of that name, made by whichever instance asks first. */
export async function loadSecret(system: Db, name: string): Promise<string> {
  const { value } = await system
    .insertInto('server_secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
