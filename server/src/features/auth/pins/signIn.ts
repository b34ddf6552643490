import {
  westernDigits,
  type PinSignInBody,
  type Session,
} from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { scopeOf, transact, type Scope } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { findByAddress } from '../../directory/addresses.ts';
import { hashToken } from '../../sessions/sessions.ts';
import { requireDevice, takeOverDevice } from '../devices/deviceUse.ts';
import { startSession } from '../signIn.ts';
import { findPinHash } from './pins.ts';
import { tryPin } from './tries.ts';

async function findPerson(
  scope: Scope,
  typed: string,
): Promise<{ id: string } | undefined> {
  return (
    (await scope.db
      .selectFrom('users')
      .select('id')
      .where('orgId', '=', scope.orgId)
      .where(sql<boolean>`lower("employeeNumber") = lower(${typed})`)
      .executeTakeFirst()) ?? (await findByAddress(scope, typed))
  );
}

/** A number that is nobody's gets the same replies as one with a wrong PIN, the lock included. */
export async function signInByPin(
  services: Services,
  { deviceToken, employeeNumber, pin }: PinSignInBody,
): Promise<Session> {
  const device = await requireDevice(services, deviceToken);
  const scope = scopeOf(services, device.orgId);
  const typed = employeeNumber.normalize('NFKC').toLowerCase();
  const western = westernDigits(typed);
  const person =
    (await findPerson(scope, typed)) ?? (await findPerson(scope, western));
  const hash = person ? await findPinHash(scope, person.id) : null;
  const subject = person?.id ?? hashToken(western);
  const isRight = await tryPin(scope, {
    subject,
    deviceId: device.id,
    pin,
    hash,
  });
  if (!person || !isRight) throw refusal('wrong_code.pin');

  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    // A new card may have ended this PIN while it was being checked.
    if ((await findPinHash(tx, person.id)) !== hash)
      throw refusal('wrong_code.pin');
    return startSession(tx, person.id, await takeOverDevice(tx, deviceToken));
  });
}
