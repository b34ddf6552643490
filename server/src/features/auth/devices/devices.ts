import type {
  NewSharedDevice,
  NewSharedDeviceBody,
  SharedDevice,
} from '@frontline/core';
import { randomBytes, randomUUID } from 'node:crypto';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import {
  transact,
  type CallerScope,
  type Scope,
} from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { lookUpPeople } from '../../directory/people.ts';
import { endSessionsOnDevice, hashToken } from '../../sessions/sessions.ts';

const MAX_DEVICES = 500;

function selectDevices({ db, orgId }: Scope) {
  return db.selectFrom('shared_devices').where('orgId', '=', orgId);
}

function findDevice(scope: Scope, id: string) {
  return selectDevices(scope)
    .select(['name', 'enrolledBy', 'revokedAt'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function listDevices(scope: Scope): Promise<SharedDevice[]> {
  const rows = await selectDevices(scope)
    .select(['id', 'name', 'enrolledBy', 'createdAt', 'lastUsedAt'])
    .where('revokedAt', 'is', null)
    .orderBy('name')
    .orderBy('createdAt')
    .execute();
  const people = await lookUpPeople(
    scope,
    rows.map(({ enrolledBy }) => enrolledBy),
  );
  return rows.map((row) => ({
    ...row,
    enrolledBy: people.person(row.enrolledBy),
  }));
}

export function enrolDevice(
  scope: CallerScope,
  { id = randomUUID(), name }: NewSharedDeviceBody,
): Promise<NewSharedDevice> {
  return transact(scope, async (tx) => {
    const { db, orgId, caller, now } = tx;
    await lockOrganization(tx);
    const earlier = await findDevice(tx, id);
    if (earlier && earlier.enrolledBy !== caller.id)
      throw refusal('id_taken.sharedDevice');
    if (earlier?.revokedAt) throw refusal('removed.sharedDevice');
    if (!earlier && (await listDevices(tx)).length >= MAX_DEVICES)
      throw refusal('too_many_devices', { limit: MAX_DEVICES });
    if (earlier?.name !== name)
      await recordAdminAction(tx, 'log.deviceEnrolled', { name });

    const token = randomBytes(32).toString('base64url');
    const device = { name, tokenHash: hashToken(token) };
    await db
      .insertInto('shared_devices')
      .values({
        orgId,
        id,
        ...device,
        enrolledBy: caller.id,
        createdAt: now.toISOString(),
      })
      .onConflict((repeat) =>
        repeat.columns(['orgId', 'id']).doUpdateSet(device),
      )
      .execute();
    return { id, token };
  });
}

export function revokeDevice(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const device = await findDevice(tx, id);
    if (!device) throw refusal('not_found.sharedDevice');
    if (device.revokedAt) return;
    await tx.db
      .updateTable('shared_devices')
      .set({ revokedAt: tx.now.toISOString() })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await endSessionsOnDevice(tx, id);
    await recordAdminAction(tx, 'log.deviceRevoked', { name: device.name });
  });
}
