import { DAY_MS, type SignInCard } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import {
  transact,
  type CallerScope,
  type CallerWrite,
} from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { notify } from '../../inbox/notify.ts';
import { MAX_ROLE_OF_CARD } from '../../sessions/reach.ts';
import { endOtherSessionsOf } from '../../sessions/sessions.ts';
import { getHolders, nameOf, type Holder } from '../holders.ts';
import { storeCodes } from './storeCodes.ts';

const CARD_DAYS = 14;
const MAX_NAMED = 20;

/** All that the last card led to, since it may have been in the wrong hands. */
async function endEarlierAccess(
  tx: CallerWrite,
  userIds: string[],
): Promise<void> {
  const { db, orgId } = tx;
  const isTheirs = sql<boolean>`"orgId" = ${orgId} and "userId" = any(${userIds})`;
  await db.deleteFrom('pins').where(isTheirs).execute();
  await db.deleteFrom('sign_in_cards').where(isTheirs).execute();
  await db
    .deleteFrom('passkeys')
    .where(isTheirs)
    .where('maxRole', '<>', 'admin')
    .execute();
  await endOtherSessionsOf(tx, userIds);
}

/** A card for an account that is in use, or has points, gets a line of its own. */
async function logCards(tx: CallerWrite, people: Holder[]): Promise<void> {
  const isNew = (person: Holder) =>
    !person.firstSignedInAt && person.pointBalance === 0;
  const newcomers = people.filter(isNew);
  if (newcomers.length > 0)
    await recordAdminAction(tx, 'log.cardsMade', {
      people: newcomers.slice(0, MAX_NAMED).map(nameOf),
      others: Math.max(0, newcomers.length - MAX_NAMED),
    });
  for (const person of people.filter((person) => !isNew(person)))
    await recordAdminAction(tx, 'log.cardReplaced', {
      ...nameOf(person),
      points: person.pointBalance,
    });
}

/** Whoever holds a card can act as its person, so none is made without their being signed out and told. */
export function makeCards(
  scope: CallerScope,
  userIds: string[],
): Promise<SignInCard[]> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const people = await getHolders(tx, userIds);
    const gone = people.find(({ active }) => !active);
    if (gone)
      throw refusal('deactivated.colleague', { name: gone.displayName });

    await endEarlierAccess(tx, userIds);
    await logCards(tx, people);
    await notify(tx, {
      kind: 'card_made',
      recipientIds: userIds,
      actorId: tx.caller.id,
      ideaId: null,
      title: '',
    });
    const inOrderAsked = people.toSorted(
      (a, b) => userIds.indexOf(a.id) - userIds.indexOf(b.id),
    );
    const made = await storeCodes(tx, inOrderAsked, {
      kind: 'printed',
      maxRole: MAX_ROLE_OF_CARD,
      lifeMs: CARD_DAYS * DAY_MS,
    });
    return made.map(
      ([{ id, displayName, employeeNumber, email, locale }, code]) => ({
        userId: id,
        displayName,
        employeeNumber,
        email,
        locale,
        ...code,
      }),
    );
  });
}
