import type { InviteBody, InviteResult } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import {
  domainOf,
  findForeignDomains,
  holdsAddress,
  nameFromAddress,
} from '../../directory/addresses.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { type AddedPerson, addPeople } from './addPerson.ts';
import { type ListEntry, readAddressList } from './addressList.ts';
import { amendInvitations } from './amendInvitations.ts';
import { queueInvitations } from './invitationMail.ts';

const MAX_ENTRIES = 1000;
const MAX_CHARACTERS = 300 * MAX_ENTRIES;
const MAX_NAMED = 5;
const MAX_QUOTED_LENGTH = 300;

function readEntries(emails: InviteBody['emails']): ListEntry[] {
  const pasted = [emails].flat().join('\n');
  if (pasted.length > MAX_CHARACTERS)
    throw refusal('too_many_addresses.text', { limit: MAX_CHARACTERS });
  const entries: ListEntry[] = [];
  for (const entry of readAddressList(pasted))
    if (entries.push(entry) > MAX_ENTRIES)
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

/** For the admin log, which cuts a long list short. */
function summarize(people: AddedPerson[], max = MAX_NAMED) {
  const emails = people.slice(0, max).map(({ email }) => email);
  return { emails, others: people.length - emails.length };
}

/** Gives each new address an account and mails it. Existing accounts stay as they are. */
export async function invitePeople(
  scope: CallerScope,
  {
    id = crypto.randomUUID(),
    emails,
    role = 'member',
    teamIds = [],
  }: InviteBody,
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
    const placement = { role, teamIds };
    const { moved, withdrawn } = await amendInvitations(
      tx,
      id,
      new Set(addresses),
      placement,
    );
    if (withdrawn.length > 0)
      await recordAdminAction(
        tx,
        'log.invitationsWithdrawn',
        summarize(withdrawn),
      );
    const added = await addPeople(tx, newcomers, placement, id);
    await queueInvitations(tx, added, tx.caller.displayName);
    const placed = [...moved, ...added];
    if (placed.length > 0)
      await recordAdminAction(tx, 'log.peopleInvited', {
        // Every new admin is named.
        ...summarize(placed, role === 'admin' ? Infinity : MAX_NAMED),
        role,
      });

    const rows = await tx.db
      .selectFrom('users')
      .select(['id', 'email', 'displayName', 'active', 'inviteRequestId'])
      .where('orgId', '=', tx.orgId)
      .where('email', '=', sql<string>`any(${addresses})`)
      .where(holdsAddress)
      .execute();
    const accounts = new Map(rows.map((row) => [row.email, row]));

    function outcomeOf(entry: ListEntry): InviteResult['outcome'] {
      if (entry.kind !== 'address') return entry.kind;
      if (firstMentions.get(entry.text) !== entry) return 'duplicate';
      const account = accounts.get(entry.text);
      if (!account) return 'other_organization';
      if (!account.active) return 'deactivated';
      return account.inviteRequestId === id ? 'invited' : 'has_account';
    }

    const results = entries.map((entry): InviteResult => {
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
    return results.concat(
      withdrawn.map(({ email }) => ({
        line: 0,
        text: email,
        outcome: 'withdrawn',
        person: null,
      })),
    );
  });
}
