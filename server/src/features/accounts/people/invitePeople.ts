import type { InviteBody, InviteResult, Role } from '@frontline/core';
import { sql } from 'kysely';
import { unmetRule } from '../../../platform/http/errors.ts';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { lockOrganization } from '../../directory/organizations.ts';
import { addPeople, type AddedPerson } from './addPerson.ts';
import {
  domainOf,
  holdsAddress,
  nameFromAddress,
} from '../../directory/addresses.ts';
import { readAddressList, type ListEntry } from './addressList.ts';
import { queueInvitations } from './invitationMail.ts';

const MAX_ENTRIES = 1000;
const MAX_NAMED = 5;
const MAX_QUOTED_LENGTH = 300;

function readEntries(emails: InviteBody['emails']): ListEntry[] {
  const pasted = [emails].flat().join('\n');
  // Reading is not worth its time for what is plainly too long.
  const entries =
    pasted.split('@').length > 5 * MAX_ENTRIES
      ? undefined
      : readAddressList(pasted);
  if (!entries || entries.length > MAX_ENTRIES)
    throw unmetRule(
      'too_many_addresses',
      'Paste at most 1,000 lines or addresses at a time',
    );
  if (entries.some(({ kind }) => kind === 'address')) return entries;
  const wrong = entries.find(({ kind }) => kind === 'invalid');
  throw unmetRule(
    'no_address',
    wrong
      ? `Line ${wrong.line}: "${wrong.text.slice(0, MAX_QUOTED_LENGTH)}" is not an address like name@company.com`
      : 'Enter at least one address like name@company.com',
  );
}

/** A long list is cut short, unless it makes admins. */
function describeInvitations(people: AddedPerson[], role: Role): string {
  const named = role === 'admin' ? people : people.slice(0, MAX_NAMED);
  const others = people.length - named.length;
  return `Invited ${named.map(({ email }) => email).join(', ')}${others > 0 ? ` and ${others} more` : ''} as ${role}`;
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
    if (added.length > 0)
      await recordAdminAction(tx, describeInvitations(added, role));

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
