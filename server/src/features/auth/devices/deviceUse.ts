import type { DeviceCheck } from '@frontline/core';
import { refusal } from '../../../platform/http/errors.ts';
import type { Write } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { reachOnSharedDevice, type Reach } from '../../sessions/reach.ts';
import { endSessionsOnDevice, hashToken } from '../../sessions/sessions.ts';

const notEnrolled = () => refusal('unauthenticated.device');

export function requireDevice(
  { database }: Services,
  token: string,
): Promise<DeviceCheck & { id: string; orgId: string }> {
  return database.system
    .selectFrom('shared_devices as device')
    .innerJoin('organizations', 'organizations.id', 'device.orgId')
    .select(['device.id', 'device.orgId', 'device.name'])
    .select('organizations.name as organizationName')
    .where('tokenHash', '=', hashToken(token))
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow(notEnrolled);
}

/** Ends the last person's session there, and gives the next one's reach. Call it with the organization locked. */
export async function takeOverDevice(tx: Write, token: string): Promise<Reach> {
  const { id } = await tx.db
    .updateTable('shared_devices')
    .set({ lastUsedAt: tx.now.toISOString() })
    .where('orgId', '=', tx.orgId)
    .where('tokenHash', '=', hashToken(token))
    .where('revokedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(notEnrolled);
  await endSessionsOnDevice(tx, id);
  return reachOnSharedDevice(id);
}
