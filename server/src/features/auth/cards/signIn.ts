import type {
  CardCheck,
  CardCheckBody,
  CardSignInBody,
  Session,
} from '@frontline/core';
import type { Db } from '../../../platform/database/index.ts';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { scopeOf, transact } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { recordFirstSignIn } from '../../accounts/people/recordFirstSignIn.ts';
import { deactivated } from '../../sessions/queries.ts';
import { endSession, hashToken } from '../../sessions/sessions.ts';
import { MINUTE_MS } from '../codeLimits.ts';
import { requireDevice, takeOverDevice } from '../devices/deviceUse.ts';
import { getHolder } from '../holders.ts';
import { acceptPin, storePin } from '../pins/pins.ts';
import { startSession } from '../signIn.ts';

/** How long the request that used a card may be repeated. */
const REPEAT_MS = 15 * MINUTE_MS;

const noSuchCard = () => refusal('code_expired.card');

async function requireCard(db: Db, { code, id }: CardCheckBody, now: Date) {
  const card = await db
    .selectFrom('sign_in_cards')
    .selectAll()
    .where('codeHash', '=', hashToken(code))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow(noSuchCard);
  const isRepeat = id !== undefined && card.attemptHash === hashToken(id);
  if (card.sessionHash && !isRepeat) throw noSuchCard();
  return card;
}

export async function checkCard(
  services: Services,
  body: CardCheckBody,
): Promise<CardCheck> {
  const { database, clock } = services;
  const card = await requireCard(database.system, body, clock.now());
  const person = await getHolder(scopeOf(services, card.orgId), card.userId);
  if (!person.active) throw deactivated();
  return {
    displayName: person.displayName,
    locale: person.locale,
    needsPin: card.kind === 'printed',
  };
}

/** Any refusal leaves the card unused. */
export async function signInByCard(
  services: Services,
  body: CardSignInBody,
): Promise<Session> {
  const { id, pin, deviceToken } = body;
  const { database, clock } = services;
  const { orgId, userId, kind } = await requireCard(
    database.system,
    body,
    clock.now(),
  );
  const scope = scopeOf(services, orgId);
  const isShared = deviceToken !== undefined;
  if (isShared && (await requireDevice(services, deviceToken)).orgId !== orgId)
    throw noSuchCard();
  let hash: string | undefined;
  if (kind === 'printed') {
    if (!pin) throw refusal('pin_needed');
    hash = await acceptPin(scope, userId, pin);
  }

  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const card = await requireCard(tx.db, body, tx.now);
    if (card.sessionHash) await endSession(tx, userId, card.sessionHash);
    if (hash) await storePin(tx, userId, { hash, setOnOwnDevice: false });
    if (!(await getHolder(tx, userId)).firstSignedInAt)
      await recordFirstSignIn(tx, userId);
    const reach = isShared
      ? await takeOverDevice(tx, deviceToken)
      : { maxRole: card.maxRole, sharedDeviceId: null };
    const session = await startSession(tx, userId, reach);
    await tx.db
      .updateTable('sign_in_cards')
      .set({
        attemptHash: id ? hashToken(id) : null,
        sessionHash: hashToken(session.token),
        expiresAt: card.sessionHash
          ? card.expiresAt
          : new Date(tx.now.getTime() + REPEAT_MS).toISOString(),
      })
      .where('codeHash', '=', card.codeHash)
      .execute();
    return session;
  });
}
