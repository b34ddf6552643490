import type { OwnAccess, PinChangeBody } from '@frontline/core';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import {
  transact,
  type CallerScope,
  type Scope,
  type Write,
} from '../../../platform/scope.ts';
import { getHolder } from '../holders.ts';
import { hashPin } from './pinHash.ts';
import { forgetTries, tryPin } from './tries.ts';
import { refuseWeakPin } from './weakPins.ts';

export async function findPinHash(
  { db, orgId }: Scope,
  userId: string,
): Promise<string | null> {
  const row = await db
    .selectFrom('pins')
    .select('hash')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.hash ?? null;
}

export async function getOwnAccess(scope: CallerScope): Promise<OwnAccess> {
  const { id, role } = scope.caller;
  const holder = await getHolder(scope, id);
  return {
    hasPin: (await findPinHash(scope, id)) !== null,
    isLimited: holder.role !== role,
    getsMail: holder.email !== null && holder.email === holder.provedEmail,
  };
}

/** Refuses a PIN that is easy to guess, and gives the hash of any other. */
export async function acceptPin(
  scope: Scope,
  userId: string,
  pin: string,
): Promise<string> {
  refuseWeakPin(pin, (await getHolder(scope, userId)).employeeNumber);
  return hashPin(pin);
}

export async function storePin(
  tx: Write,
  userId: string,
  pin: { hash: string; setOnOwnDevice?: boolean },
): Promise<void> {
  await tx.db
    .insertInto('pins')
    .values({ orgId: tx.orgId, userId, setOnOwnDevice: false, ...pin })
    .onConflict((known) => known.columns(['orgId', 'userId']).doUpdateSet(pin))
    .execute();
  await forgetTries(tx, [userId]);
  tx.publish({ type: 'sessionsChanged' }, [userId]);
}

/** Anyone may walk up to a shared device before it locks, so what outlasts its session asks for the PIN again. */
export async function requirePinIfShared(
  scope: CallerScope,
  pin: string | undefined,
): Promise<void> {
  const { id, sharedDeviceId: deviceId } = scope.caller;
  if (!deviceId) return;
  if (!pin) throw refusal('pin_needed.current');
  const hash = await findPinHash(scope, id);
  if (!(await tryPin(scope, { subject: id, deviceId, pin, hash })))
    throw refusal('wrong_code.currentPin');
}

export async function changePin(
  scope: CallerScope,
  { pin, currentPin }: PinChangeBody,
): Promise<void> {
  const { id, sharedDeviceId } = scope.caller;
  const hash = await acceptPin(scope, id, pin);
  await requirePinIfShared(scope, currentPin);
  await transact(scope, async (tx) => {
    await lockOrganization(tx);
    // A PIN that was changed with the last one is as doubtful as that was.
    await storePin(
      tx,
      id,
      sharedDeviceId ? { hash } : { hash, setOnOwnDevice: true },
    );
  });
}
