import type { Role, SignInCode } from '@frontline/core';
import { randomInt } from 'node:crypto';
import type { Tables } from '../../../platform/database/tables/index.ts';
import type { Write } from '../../../platform/scope.ts';
import { hashToken } from '../../sessions/sessions.ts';

/** Crockford's. Twelve of them are 60 bits, which no allowed rate of requests can search. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 12;

interface Terms {
  kind: Tables['sign_in_cards']['kind'];
  maxRole: Role;
  lifeMs: number;
}

const newCode = (): string =>
  Array.from({ length: LENGTH }, () => ALPHABET[randomInt(32)]).join('');

/** Gives each person a code in place of their last of that kind, and keeps only its hash. */
export async function storeCodes<Person extends { id: string }>(
  { db, orgId, now, services }: Write,
  people: Person[],
  { kind, maxRole, lifeMs }: Terms,
): Promise<[Person, SignInCode][]> {
  const expiresAt = new Date(now.getTime() + lifeMs).toISOString();
  const made = people.map((person) => ({ person, code: newCode() }));
  await db
    .insertInto('sign_in_cards')
    .values(
      made.map(({ person, code }) => ({
        orgId,
        userId: person.id,
        kind,
        codeHash: hashToken(code),
        maxRole,
        expiresAt,
      })),
    )
    .onConflict((last) =>
      last.columns(['orgId', 'userId', 'kind']).doUpdateSet((eb) => ({
        codeHash: eb.ref('excluded.codeHash'),
        maxRole,
        expiresAt,
        attemptHash: null,
        sessionHash: null,
      })),
    )
    .execute();
  return made.map(({ person, code }) => [
    person,
    {
      code: code.replace(/(.{4})(?!$)/g, '$1-'),
      // A browser sends what follows the # to no server, in no request and no Referer.
      url: `${services.config.publicUrl}/app/#card=${code}`,
      expiresAt,
    },
  ]);
}
