import type { InviteBody, InviteResult, Role } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import {
  domainOf,
  holdsAddress,
  nameFromAddress,
} from '../../directory/addresses.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { type AddedPerson, addPeople } from './addPerson.ts';
import { type ListEntry, readAddressList } from './addressList.ts';
import { queueInvitations } from './invitationMail.ts';

const MAX_ENTRIES = 1000;
const MAX_NAMED = 5;
const MAX_QUOTED_LENGTH = 300;

function readEntries(emails: InviteBody['emails']): ListEntry[] {
  const pasted = [emails].flat().join('\n');
  // Skip parsing a list that is plainly too long.
  const entries =
    pasted.split('@').length > 5 * MAX_ENTRIES
      ? undefined
      : readAddressList(pasted);
  if (!entries || entries.length > MAX_ENTRIES)
    throw refusal('too_many_addresses', { limit: MAX_ENTRIES });
  if (entries.some(({ kind }) => kind === 'address')) return entries;
  const wrong = entries.find(({ kind }) => kind === 'invalid');
  throw wrong
    ? refusal('no_address.malformed', {
        line: wrong.line,
        text: wrong.text.slice(0, MAX_QUOTED_LENGTH),
      })
    : refusal('no_address.empty');
}

/** A long list is cut short, unless it makes admins. */
function logInvitations(
  tx: CallerWrite,
  people: AddedPerson[],
  role: Role,
): Promise<void> {
  const named = role === 'admin' ? people : people.slice(0, MAX_NAMED);
  return recordAdminAction(tx, 'log.peopleInvited', {
    emails: named.map(({ email }) => email),
    others: people.length - named.length,
    role,
  });
}

/** Whoever has an address there joins that organization, and no other may take them first. */
async function findForeignDomains(
  { services, orgId }: CallerScope,
  emails: string[],
): Promise<Set<string>> {
  const rows = await services.database.system
    .selectFrom('organization_domains')
    .select('domain')
    .where('domain', '=', sql<string>`any(${emails.map(domainOf)})`)
    .where('orgId', '<>', orgId)
    .execute();
  return new Set(rows.map(({ domain }) => domain));
}

/** Gives each new address an account and mails it. Existing accounts stay as they are. */
export async function invitePeople(
  scope: CallerScope,
  { emails, role = 'member', teamIds = [] }: InviteBody,
): Promise<InviteResult[]> {
  const entries = readEntries(emails);
  const firstMentions = new Map<string, ListEntry>();
  for (const entry of entries)
    if (entry.kind === 'address' && !firstMentions.has(entry.text))
      firstMentions.set(entry.text, entry);
  const addresses = [...firstMentions.keys()];
  const foreignDomains = await findForeignDomains(scope, addresses);
  const newcomers = [...firstMentions]
    .filter(([email]) => !foreignDomains.has(domainOf(email)))
    .map(([email, { name }]) => ({
      email,
      displayName: name ?? nameFromAddress(email),
    }));

  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const added = await addPeople(tx, newcomers, { role, teamIds });
    await queueInvitations(tx, added, tx.caller.displayName);
    if (added.length > 0) await logInvitations(tx, added, role);

    const rows = await tx.db
      .selectFrom('users')
      .select(['id', 'email', 'displayName', 'active'])
      .where('orgId', '=', tx.orgId)
      .where('email', '=', sql<string>`any(${addresses})`)
      .where(holdsAddress)
      .execute();
    const accounts = new Map(rows.map((row) => [row.email, row]));
    const invited = new Set(added.map(({ email }) => email));

    function outcomeOf(entry: ListEntry): InviteResult['outcome'] {
      if (entry.kind !== 'address') return entry.kind;
      if (firstMentions.get(entry.text) !== entry) return 'duplicate';
      if (invited.has(entry.text)) return 'invited';
      const account = accounts.get(entry.text);
      if (!account) return 'other_organization';
      return account.active ? 'has_account' : 'deactivated';
    }

    return entries.map((entry) => {
      const account = accounts.get(entry.text);
      return {
        line: entry.line,
        text: entry.text.slice(0, MAX_QUOTED_LENGTH),
        outcome: outcomeOf(entry),
        person: account
          ? { id: account.id, displayName: account.displayName }
          : null,
      };
    });
  });
}
