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
  findForeignDomains,
  holdsAddress,
  nameFromAddress,
} from '../../directory/addresses.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { type AddedPerson, addPeople } from './addPerson.ts';
import { readAddressList } from './addressList.ts';
import { amendInvitations } from './amendInvitations.ts';
import type { ListEntry } from './freeLines.ts';
import { inParts } from './inParts.ts';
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
  const emails = people.slice(0, max).flatMap(({ email }) => email ?? []);
  return { emails, others: people.length - emails.length };
}

async function logInvited(
  tx: CallerWrite,
  people: AddedPerson[],
  role: Role,
): Promise<void> {
  if (people.length === 0) return;
  await recordAdminAction(tx, 'log.peopleInvited', {
    // Every new admin is named.
    ...summarize(people, role === 'admin' ? Infinity : MAX_NAMED),
    role,
  });
}

async function report(
  { db, orgId }: CallerScope,
  requestId: string,
  entries: ListEntry[],
  firstMentions: Map<string, ListEntry>,
): Promise<InviteResult[]> {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'active', 'inviteRequestId'])
    .where('orgId', '=', orgId)
    .where('email', '=', sql<string>`any(${[...firstMentions.keys()]})`)
    .where(holdsAddress)
    .execute();
  const accounts = new Map(rows.map((row) => [row.email, row]));

  function outcomeOf(entry: ListEntry): InviteResult['outcome'] {
    if (entry.kind !== 'address') return entry.kind;
    if (firstMentions.get(entry.text) !== entry) return 'duplicate';
    const account = accounts.get(entry.text);
    if (!account) return 'other_organization';
    if (!account.active) return 'deactivated';
    return account.inviteRequestId === requestId ? 'invited' : 'has_account';
  }

  return entries.map((entry) => {
    const account = accounts.get(entry.text);
    return {
      line: entry.line,
      text: entry.text.slice(0, MAX_QUOTED_LENGTH),
      outcome: outcomeOf(entry),
      ...(entry.nameLeftOut && !entry.name && { nameLeftOut: true }),
      person: account
        ? { id: account.id, displayName: account.displayName }
        : null,
    };
  });
}

/**
 * Gives each new address an account and mails it. Existing accounts stay as they are. A long list
 * is stored in parts, so a request that fails may be partly done: sending it again finishes it.
 */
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
  const foreignDomains = await findForeignDomains(
    scope.services.database.system,
    scope.orgId,
    addresses,
  );
  const newcomers = [...firstMentions]
    .filter(([email]) => !foreignDomains.has(domainOf(email)))
    .map(([email, { name }]) => ({
      email,
      displayName: name ?? nameFromAddress(email),
    }));

  const placement = { role, teamIds };
  const takenOut = await transact(scope, async (tx) => {
    await lockOrganization(tx);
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
    await logInvited(tx, moved, role);
    return withdrawn;
  });
  await inParts(scope, newcomers, async (tx, part) => {
    const added = await addPeople(tx, part, placement, id);
    await queueInvitations(tx, added, tx.caller);
    await logInvited(tx, added, role);
    return added;
  });

  return (await report(scope, id, entries, firstMentions)).concat(
    takenOut.map(({ email }) => ({
      line: 0,
      text: email,
      outcome: 'withdrawn',
      person: null,
    })),
  );
}
