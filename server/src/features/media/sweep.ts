import { DAY_MS, idSchema } from '@frontline/core';
import { scopeOf } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { namedKeys } from './compareFiles.ts';
import { removeAbandonedUploads } from './resumable/uploads.ts';

/**
 * Deletes abandoned uploads, and the files that no row refers to, which a crash or an outage leaves.
 * A younger file may belong to an upload or a restore that is under way.
 */
export async function sweepOrphans(services: Services): Promise<void> {
  const { storage, clock } = services;
  await removeAbandonedUploads(services);
  if (!(await storage.isOurs())) return;
  const before = clock.now().getTime() - DAY_MS;
  // A store lists its files folder by folder, so one organization's keys are held at a time.
  let known: { orgId: string; keys: Set<string> | undefined } | undefined;

  for await (const { key, modifiedAt } of storage.list()) {
    if (modifiedAt.getTime() > before) continue;
    const [orgId = ''] = key.split('/');
    if (known?.orgId !== orgId)
      known = { orgId, keys: await keysInUse(services, orgId) };
    if (known.keys && !known.keys.has(key)) await storage.delete(key);
  }
}

/** Undefined for a folder that is no organization's: a server on the wrong database must delete nothing. */
async function keysInUse(
  services: Services,
  orgId: string,
): Promise<Set<string> | undefined> {
  if (!idSchema.safeParse(orgId).success) return undefined;
  const { db } = scopeOf(services, orgId);
  const organization = await db
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', orgId)
    .executeTakeFirst();
  if (!organization) return undefined;
  // Not among the named files, since a part that is missing is only sent again.
  const parts = await db.selectFrom('upload_parts').select('key').execute();
  return new Set([...(await namedKeys(db)), ...parts.map(({ key }) => key)]);
}
